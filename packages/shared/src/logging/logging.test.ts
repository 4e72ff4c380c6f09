import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { workoutSchema } from '../contracts';
import { derivePersonalRecords } from '../training';
import { set, times, workout } from '../training/test-logs';
import { weight } from '../units';
import {
  addExercises,
  addSet,
  bestsUpTo,
  draftEditing,
  draftFromPlanDay,
  draftRepeating,
  emptyDraft,
  enterValue,
  findRow,
  noteTick,
  rampTo,
  readField,
  readRow,
  recordSets,
  replaceExercise,
  reviewDraft,
  setRows,
  stopClock,
  tickFilledSets,
  tickSet,
  workoutFromDraft,
} from '.';

const START = { id: 'today', date: '2027-01-05', startedAt: '2027-01-05T12:00:00.000Z' };
const after = (minutes) => Date.parse(START.startedAt) + minutes * 60_000;
const logOf = (...workouts) => ({ workouts, custom: [] });
const at = (setKey) => ({ exerciseKey: 0, setKey });

const begin = (name, lastSets = []) =>
  addExercises(emptyDraft(START), [name], logOf(workout('2027-01-01', { [name]: lastSets })));
const type = (draft, setKey, fields) =>
  Object.entries(fields).reduce(
    (typed, [field, text]) => enterValue(typed, at(setKey), field, readField(field, text, 'kg')),
    draft,
  );
const tick = (draft, setKey) =>
  tickSet(draft, at(setKey), readRow(findRow(draft, at(setKey)).row).numbers);
const offers = (draft) =>
  setRows(draft.exercises[0]).map((row) => `${row.offeredKg ?? '?'}×${row.offeredCount ?? '?'}`);
const saved = (draft, nowMs = after(60)) => workoutFromDraft(stopClock(draft, nowMs), nowMs);

it.each([
  [100, 'kg', 20, '20×10 40×5 60×3 80×2'],
  [315, 'lb', 45, '45×10 125×5 190×3 250×2'],
  [30, 'kg', 20, '20×10 25×2'],
  [20, 'kg', 20, ''],
  [25, 'kg', 0, '10×5 15×3 20×2'],
] as const)('a ramp to %d %s on a bar of %d is "%s"', (work, units, bar, expected) => {
  const ramp = rampTo(weight.toStored(work, units), units, bar);
  expect(
    ramp.map(({ weightKg, reps }) => `${weight.shown(weightKg, units)}×${reps}`).join(' '),
  ).toBe(expected);
});

describe('a row offers', () => {
  it("last time's set, under any name of the lift, with warm-ups matched apart", () => {
    const log = logOf(
      workout('2027-01-06', { 'Bench Press': [set(1, 1)] }),
      workout('2027-01-04', { 'Bench Press': [set(2, 2, { done: false })] }),
      workout('2027-01-03', {
        'bench press (barbell)': [set(60, 8, { warmup: true }), set(100, 5)],
      }),
    );
    const draft = addExercises(emptyDraft(START), ['Bench Press'], log);
    expect(offers(draft)).toEqual(['60×8', '100×5']);
    expect(offers(addSet(draft, 0, { warmup: true }))).toEqual(['60×8', '60×8', '100×5']);
    expect(saved(tick(draft, 1)).exercises).toEqual([
      { name: 'Bench Press', muscleGroups: ['chest'], sets: [{ weightKg: 100, reps: 5 }] },
    ]);
  });

  it('a new working weight on the sets that shared the old one', () => {
    const draft = begin('Squat', [set(100, 5), set(100, 4), set(80, 8)]);
    expect(offers(type(draft, 0, { weightKg: '102,5' })).slice(1)).toEqual(['102.5×4', '80×8']);
  });

  it('the row above when there is no last time, and never a miss', () => {
    const first = type(begin('Squat'), 0, { weightKg: '60', reps: '5' });
    expect(offers(addSet(first, 0))).toEqual(['?×?', '60×5']);
    expect(offers(begin('Squat', [set(200, 1), set(210, 0)]))).toEqual(['200×1', '210×1']);
  });

  it("the plan's sets and least reps or seconds", () => {
    const planned = (name, reps) =>
      draftFromPlanDay(START, { label: 'A', exercises: [{ name, sets: 2, reps }] }, logOf());
    expect(offers(planned('Squat', '8-12'))).toEqual(['?×8', '?×8']);
    expect(saved(tick(planned('Plank', '45 s'), 0)).exercises[0].sets).toEqual([
      { weightKg: 0, reps: 0, seconds: 45 },
    ]);
  });

  it("a repeated workout's own numbers", () => {
    const heavy = workout('2027-01-01', { Squat: times(2, set(140, 3)) });
    const light = workout('2027-01-03', { Squat: [set(90, 10)] });
    expect(offers(draftRepeating(START, heavy, logOf(light, heavy)))).toEqual(['140×3', '140×3']);
  });
});

describe('a tick', () => {
  const reading = (draft) => readRow(setRows(draft.exercises[0])[0]);

  it('needs a weight only for a weighted lift, and takes zero as one', () => {
    expect(reading(type(begin('Squat'), 0, { reps: '5' })).problem).toBe('Enter the weight.');
    expect(reading(type(begin('Push-Up'), 0, { reps: '20' })).numbers).toEqual(set(0, 20));
    const unloaded = type(begin('Squat', [set(60, 5)]), 0, { weightKg: '0' });
    expect(reading(JSON.parse(JSON.stringify(unloaded))).numbers).toEqual(set(0, 5));
  });

  it("never logs last time's number in place of unreadable text", () => {
    const draft = type(begin('Squat', [set(60, 5)]), 0, { weightKg: '1,000' });
    expect(reading(draft).problem).toMatch(/ambiguous/);
    expect(reviewDraft(draft, 'kg').problems).toEqual([
      expect.stringMatching(/^Squat, set 1: 1,000/),
    ]);
  });

  it('leaves every other set and exercise as the same object', () => {
    const draft = addExercises(begin('Squat', times(2)), ['Deadlift'], logOf());
    const { exercises } = tick(draft, 0);
    expect(exercises[0].sets[1]).toBe(draft.exercises[0].sets[1]);
    expect(exercises[1]).toBe(draft.exercises[1]);
  });

  it('marks the very set that becomes the PR', () => {
    const sets = fc.array(
      fc.record({
        weightKg: fc.nat(200),
        reps: fc.nat(14),
        warmup: fc.boolean(),
        done: fc.boolean(),
      }),
    );
    const lifts = fc.dictionary(fc.constantFrom('Squat', 'Back Squat', 'Assisted Pull-Up'), sets);
    const property = fc.property(lifts, lifts, (earlier, later) => {
      const [before, now] = [workout('2027-01-01', earlier), workout('2027-01-02', later)];
      const bests = bestsUpTo(derivePersonalRecords([before]), now.date);
      const records = derivePersonalRecords([before, now]).filter(
        (one) => one.workoutId === now.id,
      );
      expect(recordSets(draftEditing(now, logOf()), bests).map(({ est1RM }) => est1RM)).toEqual(
        records.map(({ est1RM }) => est1RM),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('finishing', () => {
  const oneSet = tick(begin('Squat', times(3, set(100, 5))), 0);

  it('drops untouched rows, and keeps a filled one whether or not it is counted', () => {
    const draft = type(oneSet, 1, { reps: '6' });
    expect(reviewDraft(draft, 'kg').unticked).toEqual(['Squat, set 2']);
    expect(saved(draft).exercises[0].sets).toEqual([set(100, 5), set(100, 6, { done: false })]);
    expect(saved(tickFilledSets(draft)).exercises[0].sets).toEqual([set(100, 5), set(100, 6)]);
  });

  it('queries an unlikely value typed into a set that was already ticked, once', () => {
    const draft = type(oneSet, 0, { weightKg: '2000' });
    expect(reviewDraft(draft, 'kg').unlikely).toEqual([expect.stringContaining('2,000 kg')]);
    expect(reviewDraft(tick(draft, 0), 'kg').unlikely).toEqual([]);
  });

  it('keeps what was lifted when the exercise is replaced', () => {
    expect(saved(replaceExercise(oneSet, 0, 'Front Squat', logOf())).exercises).toMatchObject([
      { name: 'Front Squat', sets: [set(100, 5)] },
    ]);
  });

  it('ends a workout left open overnight at its last tick, on the day it started', () => {
    expect(saved(noteTick(oneSet, after(50)), after(1400))).toMatchObject({
      date: '2027-01-05',
      endedAt: '2027-01-05T12:50:00.000Z',
    });
  });

  it('starts a workout laid out the day before at its first tick', () => {
    expect(noteTick(oneSet, after(1440)).startedAt).toBe('2027-01-06T12:00:00.000Z');
  });

  it("puts Monday's workout, entered on Tuesday, on Monday", () => {
    expect(saved({ ...oneSet, date: '2027-01-04' })).toMatchObject({
      date: '2027-01-04',
      startedAt: '2027-01-04T12:00:00.000Z',
      endedAt: undefined,
    });
  });
});

it('saves a workout that was opened for editing exactly as it was', () => {
  const amount = fc.double({ min: 0, max: 9000, noNaN: true });
  const anySet = fc.record(
    {
      weightKg: amount,
      reps: fc.nat(500),
      seconds: amount,
      distanceKm: amount,
      rpe: fc.nat(10),
      warmup: fc.constant(true),
      done: fc.constant(false),
    },
    { requiredKeys: ['weightKg', 'reps'] },
  );
  const names = fc.constantFrom('squat', 'Plank', 'Sandbag Toss');
  const more = { endedAt: '2027-01-01T11:02:03.456Z', importId: 'strong', title: 'A', notes: 'B' };
  const property = fc.property(fc.dictionary(names, fc.array(anySet, { minLength: 1 })), (sets) => {
    const before = workout('2027-01-01', sets, more);
    const draft = draftEditing(before, logOf(workout('2026-12-01', { squat: times(9) })));
    const { updatedAt } = before;
    expect(reviewDraft(draft, 'lb')).toEqual({ problems: [], unlikely: [], unticked: [] });
    expect(workoutSchema.parse({ ...workoutFromDraft(draft, after(0)), updatedAt })).toEqual(
      before,
    );
  });
  fc.assert(property, { seed: 1 });
});

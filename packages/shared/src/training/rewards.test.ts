import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shiftDay } from '../dates';
import { badgeStandings, currentStreak, deriveRewards, digestWorkout, liftHistories } from '.';
import { set, workout } from './test-logs';

// The clocks change in Los Angeles on the 10th.
const day = (offset) => shiftDay('2024-03-06', offset);
const bench = (offset, weightKg = 100, more?) =>
  workout(day(offset), { 'Bench Press': [set(weightKg, 5)] }, more);
const benchOn = (...offsets) => offsets.map((offset) => bench(offset));
const weighIn = (offset) => ({ date: day(offset), weightKg: 80, measurements: [] });
const formCheck = (status, score?) => ({
  id: 'a',
  createdAt: '2024-03-06T09:00:00.000Z',
  date: day(0),
  liftType: 'squat',
  status,
  score,
});
const goal = (done) => ({ id: 'g', updatedAt: '2024-03-06T09:00:00.000Z', text: 'Squat', done });

const pointsFor = (sources) => deriveRewards(sources).pointEvents.map((event) => event.points);
const badgesFor = (sources, earned?) =>
  deriveRewards(sources, earned).badges.map((badge) => badge.code);

describe('points', () => {
  it.each([
    ['a new account', {}, []],
    ['a first bench', { workouts: [bench(0)] }, [25, 10]],
    ['an empty workout', { workouts: [workout(day(0), {}), workout(day(1), { Squat: [] })] }, []],
    ['cardio', { cardio: [{ id: 'c', date: day(0) }] }, [5]],
    ['two body entries on one date', { bodyEntries: [weighIn(0), weighIn(0)] }, [3]],
    ['an empty body entry', { bodyEntries: [{ date: day(0), measurements: [] }] }, []],
    ['a ticked goal', { goals: [goal(true)] }, [20]],
    ['an unticked goal', { goals: [goal(false)] }, []],
    ['a finished form check', { analyses: [formCheck('done', 68)] }, [15]],
    ['a failed form check', { analyses: [formCheck('failed')] }, []],
  ])('for %s', (_case, sources, expected) => {
    expect(pointsFor(sources)).toEqual(expected);
  });

  it('follow a corrected typo', () => {
    expect(pointsFor({ workouts: [bench(0, 1000), bench(1, 105)] })).toEqual([25, 10, 10]);
    expect(pointsFor({ workouts: [bench(0, 100), bench(1, 105)] })).toEqual([25, 10, 25, 10]);
  });

  it('take imported history as a baseline that earns nothing', () => {
    const importId = 'import';
    const imported = {
      workouts: Array.from({ length: 12 }, (_, i) => bench(i - 12, 100 + i, { importId })),
      cardio: [{ id: 'c', date: day(-3), importId }],
      bodyEntries: [{ ...weighIn(-3), importId }],
    };
    expect(deriveRewards(imported)).toMatchObject({ points: 0, badges: [] });

    const after = deriveRewards({ ...imported, workouts: [...imported.workouts, bench(0, 90)] });
    expect(after).toMatchObject({ points: 10, badges: [] });
    expect(after.personalRecords.map((record) => record.imported)).toEqual(Array(12).fill(true));
  });
});

describe('badges', () => {
  it('count a rest-day weigh-in toward the streak, across a clock change', () => {
    const workouts = benchOn(0, 1, 2, 4, 5, 6);
    expect(badgesFor({ workouts })).not.toContain('seven-day-streak');
    expect(badgesFor({ workouts, bodyEntries: [weighIn(3)] })).toContain('seven-day-streak');
  });

  it('come with the tenth workout', () => {
    const workouts = benchOn(0, 2, 4, 6, 8, 10, 12, 14, 16, 18, 20);
    expect(badgesFor({ workouts: workouts.slice(0, 9) })).toEqual(['first-pr']);
    expect(deriveRewards({ workouts }).badges[0]).toMatchObject({
      code: 'ten-workouts',
      earnedAt: workouts[9].startedAt,
    });
  });

  it('come with a first form check, and with a score of 90', () => {
    expect(badgesFor({ analyses: [formCheck('failed')] })).toEqual([]);
    expect(badgesFor({ analyses: [formCheck('done', 89)] })).toEqual(['first-form-check']);
    expect(badgesFor({ analyses: [formCheck('done', 90)] })).toContain('score-90');
  });

  it('stay when their cause is deleted, and are not earned again', () => {
    const { badges } = deriveRewards({ workouts: [bench(0)] });
    expect(deriveRewards({}, badges).badges).toEqual(badges);
    expect(deriveRewards({ workouts: [bench(9)] }, badges).badges).toEqual(badges);
  });

  it('show the progress toward each', () => {
    const analyses = [formCheck('done', 68)];
    const { pointEvents, badges } = deriveRewards({ workouts: benchOn(0, 2, 3), analyses });
    const standings = badgeStandings({ pointEvents, analyses }, badges, day(3));
    expect(standings.map((badge) => [badge.reached, badge.target, badge.earnedOn])).toEqual([
      [1, 1, day(0)],
      [3, 10, undefined],
      [1, 1, day(0)],
      [2, 7, undefined],
      [68, 90, undefined],
    ]);
  });
});

it.each([
  [3, 2],
  [5, 4],
  [6, 4],
  [7, 0],
])('a streak over days 2 to 5 is, on day %d, %d long', (today, expected) => {
  const sources = { workouts: benchOn(0, 2, 3, 4, 5), bodyEntries: [weighIn(5)] };
  expect(currentStreak(deriveRewards(sources).pointEvents, day(today))).toBe(expected);
});

describe('any history', () => {
  const anySet = fc.record({
    weightKg: fc.nat(8).map((plates) => plates * 20),
    reps: fc.nat(14),
    warmup: fc.constantFrom(false, false, true),
  });
  const anyName = fc.constantFrom('Bench Press', 'bench press ', 'Squat', 'Assisted Dip', 'Yoke X');
  const anySets = fc.dictionary(anyName, fc.array(anySet, { maxLength: 4 }));
  const anyWorkouts = fc
    .array(fc.tuple(fc.nat(9), anySets), { minLength: 1, maxLength: 14 })
    .map((list) => list.map(([offset, sets], i) => workout(day(offset), sets, { id: `w${i}` })));
  const holds = (property) => fc.assert(property, { seed: 5, numRuns: 150 });

  it('earns the same in any order, and from stored digests', () => {
    const withShuffle = anyWorkouts.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
    holds(
      fc.property(withShuffle, ([workouts, shuffled]) => {
        const stored = JSON.parse(JSON.stringify(shuffled.map(digestWorkout)));
        expect(deriveRewards({ workouts: stored })).toEqual(deriveRewards({ workouts }));
        expect(liftHistories(shuffled)).toEqual(liftHistories(workouts));
      }),
    );
  });

  it('earns the same, once, after an edit and its reversal', () => {
    holds(
      fc.property(anyWorkouts, anySets, ([first, ...rest], sets) => {
        const before = structuredClone(deriveRewards({ workouts: [first, ...rest] }));
        deriveRewards({ workouts: [workout(first.date, sets, { id: first.id }), ...rest] });
        const restored = { ...first, updatedAt: '2030-01-01T00:00:00.000Z' };
        expect(deriveRewards({ workouts: [...rest, restored] })).toEqual(before);
        expect(new Set(before.pointEvents.map(({ id }) => id)).size).toBe(
          before.pointEvents.length,
        );
      }),
    );
  });

  it("has each lift's last PR as its best", () => {
    holds(
      fc.property(anyWorkouts, (workouts) => {
        const { personalRecords } = deriveRewards({ workouts });
        expect(
          new Map(liftHistories(workouts).map(({ name, best }) => [name, best.est1RM])),
        ).toEqual(new Map(personalRecords.map(({ lift, est1RM }) => [lift, est1RM])));
      }),
    );
  });
});

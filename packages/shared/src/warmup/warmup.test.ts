import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { warmupRoutineSchema } from '../contracts';
import {
  addDrills,
  balanceSteps,
  countdownLeft,
  skipStep,
  STANDARD_WARMUPS,
  startCountdown,
  stepAt,
  togglePause,
  totalSeconds,
  WARMUP_LIFTS,
  warmupFor,
  warmupRoutine,
} from '.';

const updatedAt = '2027-01-08T10:00:00.000Z';
const { deadlift, squat } = STANDARD_WARMUPS;

describe('a routine', () => {
  it.each(WARMUP_LIFTS)('for %s takes 300 s', (lift) => {
    expect(totalSeconds(warmupFor(lift, []))).toBe(300);
  });

  it("is the lifter's own once saved, for that lift alone", () => {
    const own = { ...warmupRoutine('deadlift', [{ name: 'Row', seconds: 300 }]), updatedAt };
    expect(warmupFor('deadlift', [own])).toEqual(own.steps);
    expect(warmupFor('deadlift', [{ ...own, lift: 'Deadlift' }])).toEqual(own.steps);
    expect(warmupFor('squat', [own])).toBe(squat);
  });

  it('keeps the times that were chosen, and takes from the longest of the others', () => {
    const steps = [
      { seconds: 150, priority: 1 },
      { seconds: 40, priority: 2 },
      { seconds: 80, priority: 0 },
      { seconds: 40, priority: 0 },
    ];
    expect(balanceSteps(steps).map(({ seconds }) => seconds)).toEqual([150, 40, 70, 40]);
  });

  it('takes a drill once, ahead of the lift itself', () => {
    const drills = [{ name: 'Goblet Squat' }, { name: 'knee-to-wall ankle rock' }];
    const steps = addDrills(addDrills(squat, drills), drills);
    expect(steps).toHaveLength(squat.length + 1);
    expect(steps.slice(-2).map(({ name }) => name)).toEqual(['Goblet Squat', 'Empty-Bar Squat']);
  });

  it('still totals 300 s whatever is done to it', () => {
    const step = fc.record({ seconds: fc.integer({ min: 1, max: 300 }), priority: fc.nat(3) });
    const edits = fc.array(step, { minLength: 1, maxLength: 30, size: 'max' });
    const property = fc.property(edits, fc.nat(40), (edited, count) => {
      const balanced = balanceSteps(edited.map((one) => ({ ...one, name: 'Step' })));
      const drills = Array.from({ length: count }, (_, at) => ({ name: `Drill ${at}` }));
      const routine = { ...warmupRoutine('row', addDrills(balanced, drills)), updatedAt };
      expect(totalSeconds(balanced)).toBe(300);
      expect(warmupRoutineSchema.safeParse(routine).error).toBeUndefined();
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('the countdown', () => {
  const started = startCountdown(deadlift, 0);

  it('has 180 s left after the phone was locked for 120 s', () => {
    expect(countdownLeft(JSON.parse(JSON.stringify(started)), 120_000)).toBe(180);
    expect(stepAt(deadlift, 180)).toMatchObject({ index: 3, secondsLeft: 35 });
  });

  it('runs from the first step to completion, even if the clock is set back', () => {
    expect(stepAt(deadlift, countdownLeft(started, -9000))).toMatchObject({ secondsLeft: 45 });
    expect(stepAt(deadlift, countdownLeft(started, 299_900))).toMatchObject({ index: 6 });
    expect(stepAt(deadlift, countdownLeft(started, 300_000))).toBeUndefined();
  });

  it('stands still while paused', () => {
    const paused = togglePause(started, 10_000);
    expect(countdownLeft(paused, 900_000)).toBe(290);
    expect(countdownLeft(togglePause(paused, 900_000), 905_000)).toBe(285);
  });

  it('skips to the start of the next step, running or paused', () => {
    expect(countdownLeft(skipStep(started, 10_400), 10_400)).toBe(255);
    expect(countdownLeft(skipStep(togglePause(started, 10_400), 70_000), 99_000)).toBe(255);
  });
});

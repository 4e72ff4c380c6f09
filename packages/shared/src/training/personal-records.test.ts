import { describe, expect, it } from 'vitest';
import { weight } from '../units';
import { derivePersonalRecords, estimateOneRepMax, liftHistories, workoutTotals } from '.';
import { set, workout } from './test-logs';

/** One workout a day, each with the given sets of one exercise. */
const daily = (name, ...days) =>
  days.map((sets, day) => workout(`2024-03-0${day + 1}`, { [name]: sets }));
const estimates = (workouts, custom?) =>
  derivePersonalRecords(workouts, custom).map((record) => weight.shown(record.est1RM, 'kg'));

describe('the estimated 1RM', () => {
  it.each([
    [100, 5, 116.667],
    [200, 1, 206.667],
    [100, 12, 140],
  ])('of %d × %d is %d', (weightKg, reps, expected) => {
    expect(estimateOneRepMax(weightKg, reps)).toBeCloseTo(expected, 2);
  });

  it.each([
    [100, 13],
    [210, 0],
    [0, 10],
  ])('of %d × %d does not exist', (weightKg, reps) => {
    expect(estimateOneRepMax(weightKg, reps)).toBeNull();
  });
});

describe('personal records', () => {
  it.each([
    ['a first lift', [[set(100, 5)]], [116.7]],
    ['a ramp in one workout', [[set(60, 5), set(100, 5), set(140, 5)]], [163.3]],
    ['a heavier set with a lower estimate', [[set(80, 10)], [set(100, 2)]], [106.7]],
    ['200 lb after 100 kg', [[set(100, 5)], [set(weight.toStored(200, 'lb'), 5)]], [116.7]],
    ['a tie within 0.01 kg', [[set(100, 5)], [set(100.005, 5)]], [116.7]],
    ['a small real gain', [[set(100, 5)], [set(100.5, 5)]], [116.7, 117.25]],
    ['a miss', [[set(200, 1)], [set(210, 0)]], [206.7]],
    ['a warm-up', [[set(100, 5, { warmup: true })]], []],
    ['an unticked set', [[set(100, 5, { done: false })]], []],
    ['13 reps', [[set(100, 13)]], []],
  ])('judges %s', (_case, days, expected) => {
    expect(estimates(daily('Bench Press', ...days))).toEqual(expected);
  });

  it('makes none of assisted or bodyweight sets', () => {
    expect(estimates(daily('Assisted Dip', [set(40, 8)], [set(60, 8)]))).toEqual([]);
    expect(estimates(daily('Push-up', [set(0, 10)]))).toEqual([]);
  });

  it("follows the load kind of the lifter's own exercise", () => {
    const own = { id: 'c', name: 'Band Nordic', muscleGroups: ['legs'], loadKind: 'assisted' };
    const workouts = daily('band  nordic', [set(30, 6)]);
    expect(estimates(workouts)).toEqual([36]);
    expect(estimates(workouts, [own])).toEqual([]);
  });

  it('takes aliases as one lift and variants as others', () => {
    const workouts = [
      workout('2024-03-01', { 'bench press ': [set(100, 5)] }),
      workout('2024-03-02', {
        'Bench Press (Barbell)': [set(90, 5)],
        'Incline Bench Press': [set(60, 5)],
        'Bench Press (Dumbbell)': [set(30, 5)],
      }),
    ];
    expect(estimates(workouts)).toEqual([116.7, 70, 35]);
  });

  it('makes one of a lift that a workout has twice', () => {
    const twice = workout('2024-03-01', {
      'Bench Press': [set(90, 5)],
      'bench press': [set(100, 5)],
    });
    expect(estimates([twice])).toEqual([116.7]);
    expect(liftHistories([twice])[0].sessions).toMatchObject([{ weightKg: 100 }]);
  });

  it('judges a backdated workout on its own date', () => {
    const backdated = workout('2024-02-01', { Squat: [set(150, 5)] }, { updatedAt: '2024-04-01' });
    expect(estimates([...daily('Squat', [set(140, 5)]), backdated])).toEqual([175]);
  });
});

describe("a lift's history", () => {
  it('has the heaviest real single beside the estimate', () => {
    const [squat] = liftHistories(
      daily('Squat', [set(200, 1), set(210, 0)], [set(150, 5), set(205, 1, { done: false })]),
    );
    expect(weight.shown(squat.best.est1RM, 'kg')).toBe(206.7);
    expect(squat.heaviestSingle).toEqual({ weightKg: 200, date: '2024-03-01' });
    expect(squat.sessions.map((session) => session.weightKg)).toEqual([200, 150]);
  });

  it('keeps a single that was not the best set of its day', () => {
    const [squat] = liftHistories(daily('Squat', [set(180, 8), set(200, 1)]));
    expect(squat).toMatchObject({ best: { weightKg: 180 }, heaviestSingle: { weightKg: 200 } });
  });
});

it('totals counted sets, with no load for assistance', () => {
  const mixed = workout('2024-03-01', {
    Squat: [set(60, 5, { warmup: true }), set(100, 5), set(100, 5, { done: false }), set(140, 0)],
    'Assisted Dip': [set(40, 8)],
    Plank: [set(0, 0, { seconds: 60 })],
  });
  expect(workoutTotals(mixed)).toEqual({ sets: 3, reps: 13, volumeKg: 500 });
});

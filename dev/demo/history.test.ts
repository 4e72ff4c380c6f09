import { CLIENT_RECORD_SCHEMAS, findExercise, liftHistories } from '@midfoot/shared';
import { expect, it } from 'vitest';
import { generateHistory, historyRecords } from './history';

const today = '2027-01-08';
const year = generateHistory({ years: 1, seed: 1, today });

it('makes valid records of catalogue exercises, each with its own id', () => {
  const records = historyRecords(year);
  for (const { recordType, ...record } of records) {
    expect(CLIENT_RECORD_SCHEMAS[recordType].safeParse(record).error).toBeUndefined();
  }
  expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
  const planned = year.plan[0].days.flatMap((day) => day.exercises);
  expect(planned.filter(({ name }) => findExercise(name)?.name !== name)).toEqual([]);
});

it('makes the same history from the same seed, and another from another', () => {
  expect(generateHistory({ years: 1, seed: 1, today })).toEqual(year);
  expect(generateHistory({ years: 1, seed: 2, today }).bodyEntry).not.toEqual(year.bodyEntry);
});

it('fills ten years with about 2,500 workouts and 50,000 sets of human strength', () => {
  const { workout } = generateHistory({ years: 10, seed: 1, today });
  const sets = workout.flatMap(({ exercises }) => exercises.flatMap((exercise) => exercise.sets));
  expect(workout.length / 2500).toBeCloseTo(1, 1);
  expect(sets.length / 50_000).toBeCloseTo(1, 1);
  expect(liftHistories(workout)[0].best.est1RM).toBeLessThan(400);
});

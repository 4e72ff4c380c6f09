import fc from 'fast-check';
import { expect, it } from 'vitest';
import { challengesOn, challengeValue, findChallenge } from '.';
import { dayFromNumber, isWithin, shiftDay } from '../dates';

it('always has six challenges running, each followed at once by its successor', () => {
  const property = fc.property(
    fc.integer({ min: 18_000, max: 25_000 }).map(dayFromNumber),
    (day) => {
      const running = challengesOn(day);
      expect(new Set(running.map(({ metric, period }) => metric + period)).size).toBe(6);
      running.forEach((challenge, at) => {
        const dayAfter = shiftDay(challenge.endDate, 1);
        expect(isWithin(day, challenge.startDate, challenge.endDate)).toBe(true);
        expect(findChallenge(challenge.id)).toEqual(challenge);
        expect(challengesOn(dayAfter)[at].startDate).toBe(dayAfter);
      });
    },
  );
  fc.assert(property, { seed: 1 });
});

it('knows no challenge that starts on another day', () => {
  expect(['workouts-week-2027-01-05', 'workouts-month-2027-02-30', ''].map(findChallenge)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

it('totals every kind of cardio inside the dates, and nothing imported', () => {
  const cardioEntry = [
    { date: '2027-01-03', type: 'run', distanceKm: 9 },
    { date: '2027-01-04', type: 'run', distanceKm: 0.1 },
    { date: '2027-01-05', type: 'row' },
    { date: '2027-01-06', type: 'run', distanceKm: 7, importId: 'old' },
    { date: '2027-01-10', type: 'bike', distanceKm: 0.2 },
  ];
  expect(challengeValue(findChallenge('cardioKm-week-2027-01-04'), { cardioEntry })).toBe(0.3);
});

it('counts neither an empty workout nor a failed form check', () => {
  const day = { date: '2027-01-05', startedAt: '2027-01-05T10:00:00.000Z', liftType: 'squat' };
  const logs = {
    workout: [
      { ...day, id: 'a', exercises: [] },
      {
        ...day,
        id: 'b',
        exercises: [{ name: 'Squat', muscleGroups: [], sets: [{ weightKg: 100, reps: 5 }] }],
      },
    ],
    formAnalysis: ['failed', 'done', 'done'].map((status, id) => ({ ...day, id, status })),
  };
  expect(challengeValue(findChallenge('workouts-month-2027-01-01'), logs)).toBe(1);
  expect(challengeValue(findChallenge('formChecks-month-2027-01-01'), logs)).toBe(2);
});

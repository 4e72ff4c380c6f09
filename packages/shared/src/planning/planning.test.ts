import { expect, it } from 'vitest';
import { z } from 'zod';
import {
  addToPlanDay,
  assignWeekday,
  followPlanEdit,
  readPrescription,
  scheduledDay,
  scheduleForPlan,
  WEEKDAYS,
} from '.';

const updatedAt = '2027-01-08T10:00:00.000Z';
const planOf = (...labels) => ({
  id: 'plan',
  days: labels.map((label) => ({ label, exercises: [{ name: 'Squat', sets: 3, reps: '5' }] })),
});
const saved = (edits, at = updatedAt) => edits.map((edit) => ({ ...edit, updatedAt: at }));
const weekOf = (schedule, ...plans) =>
  WEEKDAYS.map((weekday) => {
    const scheduled = scheduledDay(weekday, schedule, plans);
    return scheduled ? (scheduled.day?.label ?? '.') : '?';
  }).join('');

it.each(['A......', 'A..B...', 'A.B.C..', 'AB.CD..', 'ABC.DE.', 'ABCDEF.', 'ABCDEFG'])(
  'spreads a plan over the week as %s',
  (week) => {
    const plan = planOf(...week.replaceAll('.', ''));
    expect(weekOf(saved(scheduleForPlan(plan)), plan)).toBe(week);
  },
);

it('gives each weekday one UUID, whatever it holds', () => {
  const ids = scheduleForPlan(planOf('A', 'B')).map(({ id }) => z.uuid().parse(id));
  expect(new Set(ids).size).toBe(7);
  expect(WEEKDAYS.map((weekday) => assignWeekday(weekday, 'free').id)).toEqual(ids);
});

it('follows days that are renamed, swap names or are removed', () => {
  const plan = planOf('A', 'B', 'C', 'D');
  const schedule = saved(scheduleForPlan(plan));
  const edits = followPlanEdit(schedule, plan, new Map(Object.entries({ A: 'B', B: 'A', D: 'D' })));
  const after = [...schedule, ...saved(edits, '2027-01-09T10:00:00.000Z')];
  expect(edits).toHaveLength(3);
  expect(weekOf(after, planOf('B', 'A', 'D', 'C'))).toBe('BA.?D..');
});

it("frees a deleted plan's weekdays, rather than taking another plan's day of that name", () => {
  const schedule = saved(scheduleForPlan(planOf('A', 'B')));
  expect(weekOf(schedule, { ...planOf('A', 'B'), id: 'other' })).toBe('?..?...');
});

it('finds a day that was scheduled by its label alone', () => {
  const schedule = saved([{ id: 'monday', weekday: 1, rest: false, planDayLabel: 'A' }]);
  expect(scheduledDay(1, schedule, [planOf('A')]).day.exercises).toHaveLength(1);
  expect(scheduledDay(1, schedule, []).day).toEqual({ label: 'A', exercises: [] });
});

it('adds to one day only what it lacks', () => {
  const { days } = addToPlanDay(planOf('A', 'B'), 'B', [
    { name: 'Back Squat', sets: 2, reps: '3' },
    { name: 'Ankle Rock', sets: 2, reps: '10', reason: 'Stiff ankles' },
  ]);
  expect(days[0].exercises).toHaveLength(1);
  expect(days[1].exercises.slice(1)).toEqual([{ name: 'Ankle Rock', sets: 2, reps: '10' }]);
});

it.each([
  ['5', { reps: 5 }],
  ['8–12', { reps: 8 }],
  ['10 each side', { reps: 10 }],
  ['12 steps', { reps: 12 }],
  ['30-45s', { seconds: 30 }],
  ['1.5 min', { seconds: 90 }],
  ['1:15', { seconds: 75 }],
  ['40 m', {}],
  ['AMRAP', {}],
])('reads the prescription "%s"', (text, least) => {
  expect(readPrescription(text)).toEqual(least);
});

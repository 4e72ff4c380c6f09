import {
  assignWeekday,
  shiftDay,
  SINGLETON_ID,
  WEEKDAYS,
  type Goal,
  type Plan,
  type RecordOf,
  type WireRecord,
} from '@midfoot/shared';
import { chanceFrom } from './chance';
import { atHour, diaryDays } from './diary';
import { bodyEntriesOn, cardioOn } from './entries';
import { PROGRAMME } from './programme';
import { workoutsOn } from './workouts';

const HISTORY_TYPES = [
  'profile',
  'plan',
  'scheduleDay',
  'goal',
  'workout',
  'cardioEntry',
  'bodyEntry',
] as const;

export type History = { [Type in (typeof HISTORY_TYPES)[number]]: RecordOf[Type][] };

const GOALS: [text: string, doneDaysAgo?: number][] = [
  ['Squat 125 kg', 86],
  ['Run 10 km without stopping', 131],
  ['Bench 100 kg'],
  ['Deadlift 180 kg'],
  ['Run 5 km in under 25 minutes'],
];

interface HistoryOptions {
  years: number;
  seed: number;
  today: string;
}

/** A believable lifter's records up to yesterday, by record type: about 250 workouts a year. */
export function generateHistory({ years, seed, today }: HistoryOptions): History {
  const days = diaryDays(years, seed, today);
  const chance = chanceFrom(String(seed));
  const createdAt = atHour(days[0]?.date ?? shiftDay(today, -1), 6);
  const record = (subject: string) => ({ id: chance.uuid(subject), updatedAt: createdAt });

  const plan: Plan = {
    ...record('plan'),
    goal: 'Strength and size',
    daysPerWeek: PROGRAMME.length,
    days: PROGRAMME.map(({ label, exercises }) => ({
      label,
      exercises: exercises.map(({ name, sets, reps }) => ({ name, sets, reps: String(reps) })),
    })),
    createdAt,
  };
  const goals = GOALS.map(([text, doneDaysAgo]): Goal => {
    const goal = { ...record(text), text, done: false, createdAt };
    if (doneDaysAgo === undefined || doneDaysAgo > days.length) return goal;
    const doneOn = shiftDay(today, -doneDaysAgo);
    const doneAt = atHour(doneOn, 18);
    return { ...goal, updatedAt: doneAt, done: true, doneOn, doneAt };
  });

  return {
    profile: [
      {
        id: SINGLETON_ID,
        updatedAt: createdAt,
        displayName: 'Sam',
        level: 'intermediate',
        disciplines: ['Powerlifting', 'Running'],
        goals: ['Get stronger'],
        units: 'kg',
        bodyWeight: 78,
        createdAt,
      },
    ],
    plan: [plan],
    scheduleDay: WEEKDAYS.map((weekday) => {
      const planned = PROGRAMME.find((day) => day.weekday === weekday);
      const assignment = planned ? { planId: plan.id, planDayLabel: planned.label } : 'rest';
      return { ...assignWeekday(weekday, assignment), updatedAt: createdAt };
    }),
    goal: goals,
    workout: days.flatMap(workoutsOn),
    cardioEntry: days.flatMap(cardioOn),
    bodyEntry: days.flatMap(bodyEntriesOn),
  };
}

/** A history as `PUT /records` takes it. */
export const historyRecords = (history: History): WireRecord[] =>
  HISTORY_TYPES.flatMap((recordType) =>
    history[recordType].map((record) => ({ recordType, ...record })),
  );

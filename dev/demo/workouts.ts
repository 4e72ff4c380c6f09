import { findExercise, type Workout, type WorkoutSet } from '@midfoot/shared';
import { atHour, type DiaryDay } from './diary';
import { PROGRAMME, type Prescription } from './programme';

// A block is five weeks of rising loads, ending in heavy singles, then a deload.
const BLOCK_WEEKS = 6;
const weeksToPeak = (day: DiaryDay) => day.weeksAgo % BLOCK_WEEKS;
const isDeload = (day: DiaryDay) => weeksToPeak(day) === BLOCK_WEEKS - 1;

function loadable(weightKg: number): number {
  const step = weightKg < 25 ? 1 : 2.5;
  return Math.round(weightKg / step) * step;
}

function setsFor(lift: Prescription, isMain: boolean, day: DiaryDay): WorkoutSet[] {
  // Gains come quickly at first, then ever more slowly.
  const maxKg = lift.firstMaxKg * (1 + 0.26 * Math.log1p(2 * day.yearsIn));
  const effort = isDeload(day) ? 0.86 : 0.98 - weeksToPeak(day) * (isMain ? 0.014 : 0.005);
  const weightKg = loadable((maxKg * effort) / (1 + lift.reps / 30));

  const count = isDeload(day) ? lift.sets - 1 : lift.sets;
  const lastReps = lift.reps + Math.round(day.chance.between(lift.name, -1.4, 0.9));
  const work = Array.from({ length: count }, (_, index): WorkoutSet => {
    if (index < count - 1 || isDeload(day)) return { weightKg, reps: lift.reps };
    return { weightKg, reps: lastReps, ...(isMain && { rpe: 9 - weeksToPeak(day) / 2 }) };
  });
  if (!isMain) return work;

  const warmups = [0.45, 0.65, 0.85].map((share, index) => ({
    weightKg: Math.max(20, Math.round((weightKg * share) / 5) * 5),
    reps: 6 - index * 2,
    warmup: true,
  }));
  const single = { weightKg: loadable(maxKg * 0.95), reps: 1, rpe: 9 };
  return [...warmups, ...(weeksToPeak(day) === 0 ? [single] : []), ...work];
}

export function workoutsOn(day: DiaryDay): Workout[] {
  const { date, weekday, weeksAgo, chance } = day;
  const planned = PROGRAMME.find((candidate) => candidate.weekday === weekday);
  if (!planned || (weeksAgo > 1 && chance.happens('a missed workout', 0.01))) return [];

  const startHour = chance.between('start', 15.5, 17);
  const endedAt = atHour(date, startHour + chance.between('length', 0.9, 1.3));
  return [
    {
      id: chance.uuid('workout'),
      updatedAt: endedAt,
      date,
      startedAt: atHour(date, startHour),
      endedAt,
      title: planned.label,
      ...(isDeload(day) && { notes: 'Deload week.' }),
      exercises: planned.exercises.map((lift, position) => ({
        name: lift.name,
        muscleGroups: findExercise(lift.name)?.muscleGroups ?? [],
        sets: setsFor(lift, position === 0, day),
      })),
    },
  ];
}

import type { Workout, WorkoutSet } from '../contracts';

export const set = (weightKg: number, reps: number, more?: Partial<WorkoutSet>): WorkoutSet => ({
  weightKg,
  reps,
  ...more,
});

export const times = (count: number, one = set(50, 10)) => Array.from({ length: count }, () => one);

/** A workout for tests, at 10:00 UTC, with its date for an id. */
export const workout = (
  date: string,
  setsByExercise: Record<string, WorkoutSet[]>,
  more?: Partial<Workout>,
): Workout => ({
  id: date,
  updatedAt: `${date}T11:00:00.000Z`,
  date,
  startedAt: `${date}T10:00:00.000Z`,
  exercises: Object.entries(setsByExercise).map(([name, sets]) => ({
    name,
    muscleGroups: [],
    sets,
  })),
  ...more,
});

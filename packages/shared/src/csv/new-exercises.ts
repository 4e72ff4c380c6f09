import { findExercise, liftKey } from '../catalogue';
import {
  type CustomExercise,
  MUSCLE_GROUPS,
  type Workout,
  type WorkoutExercise,
} from '../contracts';
import { suggestEquipment, suggestLoadKind } from './names/suggest-traits';

/** An exercise that an import would add to the lifter's own, as far as the file suggests it. */
export type NewExercise = Pick<CustomExercise, 'name' | 'muscleGroups' | 'equipment' | 'loadKind'>;

/** The exercises in neither the catalogue nor the lifter's own, the most used first. */
export function findNewExercises(
  workouts: readonly Workout[],
  custom: readonly CustomExercise[],
): { exercise: NewExercise; setCount: number }[] {
  const own = new Set(custom.map(({ name }) => liftKey(name)));
  const unknown = new Map<string, WorkoutExercise>();
  for (const exercise of workouts.flatMap(({ exercises }) => exercises)) {
    const key = liftKey(exercise.name);
    if (own.has(key) || findExercise(exercise.name)) continue;
    const gathered = unknown.get(key) ?? { ...exercise, sets: [] };
    gathered.sets.push(...exercise.sets);
    unknown.set(key, gathered);
  }
  return [...unknown.values()]
    .map(({ name, muscleGroups, sets }) => ({
      exercise: {
        name,
        muscleGroups: MUSCLE_GROUPS.filter((group) => muscleGroups.includes(group)),
        equipment: suggestEquipment(name),
        loadKind: suggestLoadKind(name, sets),
      },
      setCount: sets.length,
    }))
    .sort((a, b) => b.setCount - a.setCount);
}

/** Gives each use of one of the lifter's own exercises that exercise's name and muscle groups. */
export function withOwnExercises(
  workouts: readonly Workout[],
  own: readonly NewExercise[],
): Workout[] {
  const byKey = new Map(
    own.map(({ name, muscleGroups }) => [liftKey(name), { name, muscleGroups }]),
  );
  return workouts.map((workout) => ({
    ...workout,
    exercises: workout.exercises.map((exercise) => ({
      ...exercise,
      ...byKey.get(liftKey(exercise.name)),
    })),
  }));
}

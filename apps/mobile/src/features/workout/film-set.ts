import { findExercise, rowCount, rowWeightKg, type SetRow } from '@midfoot/shared';
import { router } from 'expo-router';

/** Opens a new form check over the workout, with the set's lift, weight and reps filled in. */
export function filmSet(exerciseName: string, row: SetRow): void {
  const loadKg = rowWeightKg(row);
  const reps = row.measure === 'reps' ? rowCount(row) : undefined;
  router.push({
    pathname: '/analysis/new',
    params: {
      lift: findExercise(exerciseName)?.liftType ?? 'other',
      ...(loadKg !== undefined && { loadKg }),
      ...(reps !== undefined && { reps }),
      from: 'workout',
    },
  });
}

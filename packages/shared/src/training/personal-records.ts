import type { PersonalRecord, Workout } from '../contracts';
import { liftOf, type CustomExercises } from './lifts';
import { digestWorkout, inTrainingOrder, type WorkoutDigest } from './workouts';

const TIE_KG = 0.01;

/** Whether an estimate beats the best before it by more than a tie. */
export const beatsBest = (est1RM: number, bestKg: number) => est1RM - bestKg > TIE_KG;

/** Every PR, from the earliest: at most one for each lift in a workout. */
export function derivePersonalRecords(
  workouts: readonly (Workout | WorkoutDigest)[],
  custom?: CustomExercises,
): PersonalRecord[] {
  const records: PersonalRecord[] = [];
  const standing = new Map<string, PersonalRecord>();

  for (const workout of workouts.map(digestWorkout).sort(inTrainingOrder)) {
    workout.bestSets.forEach(({ name, weightKg, reps, est1RM }, position) => {
      const lift = liftOf(name, custom);
      if (lift.loadKind !== 'weighted') return;
      const best = standing.get(lift.key);
      if (!beatsBest(est1RM, best?.est1RM ?? 0)) return;

      if (best?.workoutId === workout.id) {
        Object.assign(best, { weightKg, reps, est1RM });
        return;
      }
      const record: PersonalRecord = {
        id: `pr:${workout.id}:${position}`,
        updatedAt: workout.at,
        lift: lift.name,
        weightKg,
        reps,
        est1RM,
        date: workout.date,
        workoutId: workout.id,
        imported: workout.imported,
      };
      records.push(record);
      standing.set(lift.key, record);
    });
  }
  return records;
}

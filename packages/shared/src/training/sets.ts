import type { WorkoutSet } from '../contracts';

const MOST_REPS_FOR_ESTIMATE = 12;

/** Epley's formula. `null` without a load, or outside 1 to 12 reps. */
export function estimateOneRepMax(weightKg: number, reps: number): number | null {
  return weightKg > 0 && reps >= 1 && reps <= MOST_REPS_FOR_ESTIMATE
    ? weightKg * (1 + reps / 30)
    : null;
}

/** A ticked work set that was not a miss. A hold or a carry has time or distance for its reps. */
export const isCountedSet = (set: WorkoutSet) =>
  set.done !== false && !set.warmup && Boolean(set.reps || set.seconds || set.distanceKm);

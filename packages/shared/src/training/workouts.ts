import type { Workout, WorkoutExercise, WorkoutSet } from '../contracts';
import { chronologically } from '../dates';
import { liftOf, type CustomExercises } from './lifts';
import { estimateOneRepMax, isCountedSet } from './sets';

/** An exercise's counted set with the highest estimate. */
export interface BestSet {
  /** As it was logged. */
  name: string;
  weightKg: number;
  reps: number;
  est1RM: number;
  /** The exercise's heaviest counted set of one rep, or 0. */
  singleKg: number;
}

/** The little that PRs, points and badges need of a workout. */
export interface WorkoutDigest {
  id: string;
  date: string;
  startedAt: string;
  /** The end, or the start of a workout that has none. */
  at: string;
  imported: boolean;
  countedSets: number;
  bestSets: BestSet[];
}

function bestSetOf({ name, sets }: WorkoutExercise): BestSet | undefined {
  let best: BestSet | undefined;
  let singleKg = 0;
  for (const set of sets) {
    const { weightKg, reps } = set;
    const est1RM = isCountedSet(set) ? estimateOneRepMax(weightKg, reps) : null;
    if (est1RM === null) continue;
    if (reps === 1) singleKg = Math.max(singleKg, weightKg);
    if (!best || est1RM > best.est1RM) best = { name, weightKg, reps, est1RM, singleKg };
    else best.singleKg = singleKg;
  }
  return best;
}

// An edit replaces a record, so a workout's identity is its version.
const digests = new WeakMap<Workout, WorkoutDigest>();

export function digestWorkout(workout: Workout | WorkoutDigest): WorkoutDigest {
  if ('bestSets' in workout) return workout;
  const known = digests.get(workout);
  if (known) return known;

  const digest: WorkoutDigest = {
    id: workout.id,
    date: workout.date,
    startedAt: workout.startedAt,
    at: workout.endedAt ?? workout.startedAt,
    imported: workout.importId !== undefined,
    countedSets: 0,
    bestSets: [],
  };
  for (const exercise of workout.exercises) {
    for (const set of exercise.sets) if (isCountedSet(set)) digest.countedSets += 1;
    const best = bestSetOf(exercise);
    if (best) digest.bestSets.push(best);
  }
  digests.set(workout, digest);
  return digest;
}

type Started = Pick<Workout, 'id' | 'date' | 'startedAt'>;

/** Sorts workouts from the earliest, the same way on every device. */
export const inTrainingOrder = (a: Started, b: Started) =>
  chronologically(a.date, b.date) ||
  chronologically(a.startedAt, b.startedAt) ||
  chronologically(a.id, b.id);

export const hasCountedSet = (workout: Workout) => digestWorkout(workout).countedSets > 0;

export interface WorkoutTotals {
  sets: number;
  reps: number;
  /** Weight × reps. An assisted set's weight is help, not load, and adds nothing. */
  volumeKg: number;
}

/** The totals of a workout's counted sets. */
export function workoutTotals(
  workout: { exercises: readonly { name: string; sets: readonly WorkoutSet[] }[] },
  custom?: CustomExercises,
): WorkoutTotals {
  const totals = { sets: 0, reps: 0, volumeKg: 0 };
  for (const exercise of workout.exercises) {
    const assisted = liftOf(exercise.name, custom).loadKind === 'assisted';
    for (const set of exercise.sets) {
      if (!isCountedSet(set)) continue;
      totals.sets += 1;
      totals.reps += set.reps;
      if (!assisted) totals.volumeKg += set.weightKg * set.reps;
    }
  }
  return totals;
}

/** The same over many workouts, with the number of them that have a counted set. */
export const trainingTotals = (workouts: readonly Workout[], custom?: CustomExercises) => ({
  workouts: workouts.filter(hasCountedSet).length,
  ...workoutTotals({ exercises: workouts.flatMap((workout) => workout.exercises) }, custom),
});

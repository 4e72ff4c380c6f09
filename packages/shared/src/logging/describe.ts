import type { LoadKind, Units, Workout, WorkoutSet } from '../contracts';
import { formatClock } from '../dates';
import { describeGroups, muscleGroupsOf, type CustomExercises } from '../training';
import { countOf, distance, weight } from '../units';

/** Weight is added to the body, or taken off it. */
export const LOAD_SIGNS: Record<LoadKind, string> = {
  weighted: '',
  bodyweight: '+',
  timed: '+',
  assisted: '−',
};

/** "100 kg × 5", "12 reps", "−20 kg × 8" or "1:00". `brief` leaves the weight's unit out. */
export function describeSet(set: WorkoutSet, kind: LoadKind, units: Units, brief = false): string {
  const amount = brief ? weight.shown(set.weightKg, units) : weight.format(set.weightKg, units);
  const extras = [
    set.distanceKm && distance.format(set.distanceKm, units),
    set.seconds && formatClock(set.seconds),
  ].filter(Boolean);
  const showsReps = set.reps > 0 || extras.length === 0;
  const showsLoad = set.weightKg > 0 || (kind === 'weighted' && showsReps);
  const reps = showsLoad ? set.reps : countOf(set.reps, 'rep');
  const effort = [...(showsReps ? [reps] : []), ...extras].join(', ');
  return showsLoad ? `${LOAD_SIGNS[kind]}${amount} × ${effort}` : effort;
}

/** The lifter's own name for a workout, or else what it trained. */
export function workoutTitle(
  workout: Pick<Workout, 'title' | 'exercises'>,
  custom?: CustomExercises,
): string {
  if (workout.title?.trim()) return workout.title;
  const groups = [
    ...new Set(workout.exercises.flatMap((exercise) => muscleGroupsOf(exercise, custom))),
  ];
  return describeGroups(groups) || 'Workout';
}

export const workoutMinutes = ({ startedAt, endedAt }: Pick<Workout, 'startedAt' | 'endedAt'>) =>
  endedAt ? Math.max(0, Date.parse(endedAt) - Date.parse(startedAt)) / 60_000 : undefined;

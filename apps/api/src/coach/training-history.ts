import {
  estimateOneRepMax,
  findExercise,
  inFilmingOrder,
  isCountedSet,
  type FormAnalysis,
  type Workout,
} from '@midfoot/shared';
import type { PlanBrief } from '../ai';
import { isDone } from './done-analyses';

const MOST_LIFTS = 12;

type BestSet = PlanBrief['recentLifts'][number];
type Fault = PlanBrief['recurringFaults'][number];

const strength = ({ weightKg, reps }: BestSet) => estimateOneRepMax(weightKg, reps) ?? weightKg;

/** The best set of each catalogue lift, the most practised lift first. */
export function recentLifts(workouts: readonly Workout[]): BestSet[] {
  const setsByLift = new Map<string, BestSet[]>();
  for (const logged of workouts.flatMap((workout) => workout.exercises)) {
    const exercise = findExercise(logged.name);
    if (exercise?.loadKind !== 'weighted' && exercise?.loadKind !== 'bodyweight') continue;
    const { name } = exercise;
    const sets = setsByLift.get(name) ?? [];
    sets.push(
      ...logged.sets.filter(isCountedSet).map(({ weightKg, reps }) => ({ name, weightKg, reps })),
    );
    setsByLift.set(name, sets);
  }
  return [...setsByLift.values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_LIFTS)
    .flatMap((sets) => sets.sort((a, b) => strength(b) - strength(a) || b.reps - a.reps)[0] ?? []);
}

/** Checks that the lifter has failed at least twice, and failed when they were last seen. */
export function recurringFaults(analyses: readonly FormAnalysis[]): Fault[] {
  const failedBefore = new Set<string>();
  const recurring = new Map<string, Fault>();
  for (const { liftType, measurement, correctives } of analyses
    .filter(isDone)
    .sort(inFilmingOrder)) {
    for (const { id, title, result } of measurement.checks) {
      const key = `${liftType} ${id}`;
      if (result === 'not-seen') continue;
      if (result === 'pass') recurring.delete(key);
      else if (!failedBefore.has(key)) failedBefore.add(key);
      else
        recurring.set(key, { liftType, title, correctives: correctives.map(({ name }) => name) });
    }
  }
  return [...recurring.values()];
}

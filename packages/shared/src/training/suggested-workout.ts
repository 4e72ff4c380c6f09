import type { Level, MuscleGroup, PlanDay, Workout } from '../contracts';
import { liftOf, muscleGroupsOf, type CustomExercises } from './lifts';
import { BALANCED_SETS, describeGroups, MOST_GROUPS_NAMED } from './muscles';
import { isCountedSet } from './sets';
import { inTrainingOrder } from './workouts';

const STAPLES: Record<MuscleGroup, [beginner: string, experienced: string]> = {
  legs: ['Goblet Squat', 'Squat'],
  chest: ['Dumbbell Bench Press', 'Bench Press'],
  back: ['Dumbbell Row', 'Barbell Row'],
  shoulders: ['Dumbbell Shoulder Press', 'Overhead Press'],
  biceps: ['Dumbbell Curl', 'Barbell Curl'],
  triceps: ['Dumbbell Triceps Extension', 'Triceps Pushdown'],
  core: ['Crunch', 'Hanging Leg Raise'],
};
const LARGEST_FIRST = Object.keys(STAPLES) as MuscleGroup[];

const WORKOUTS_RECALLED = 30;

/** Enough to balance each group. A workout for many groups does half, and leaves half for later. */
export const setsPerGroup = (groups: readonly MuscleGroup[]) =>
  BALANCED_SETS.least / (groups.length > MOST_GROUPS_NAMED ? 2 : 1);

interface Lifter {
  level: Level;
  workouts: readonly Workout[];
  custom?: CustomExercises;
}

/** One exercise for each group: the one that the lifter last led with for it, or else a staple. */
export function workoutForGroups(groups: readonly MuscleGroup[], lifter: Lifter): PlanDay {
  const { level, workouts, custom } = lifter;
  const recent = [...workouts]
    .sort((a, b) => inTrainingOrder(b, a))
    .slice(0, WORKOUTS_RECALLED)
    .flatMap((workout) => workout.exercises)
    .map((exercise) => ({ ...exercise, reps: exercise.sets.filter(isCountedSet).at(-1)?.reps }));
  const ordered = LARGEST_FIRST.filter((group) => groups.includes(group));

  const exercises = ordered.map((group) => {
    const own = recent.find((one) => one.reps && muscleGroupsOf(one, custom).join() === group);
    return {
      name: own ? liftOf(own.name, custom).name : STAPLES[group][level === 'beginner' ? 0 : 1],
      sets: setsPerGroup(groups),
      reps: String(own?.reps ?? 10),
    };
  });
  return { label: describeGroups(groups), exercises };
}

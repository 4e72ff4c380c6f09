import { findExercise, liftKey } from '../catalogue';
import {
  MUSCLE_GROUPS,
  type CustomExercise,
  type LoadKind,
  type MuscleGroup,
  type WorkoutExercise,
} from '../contracts';

/** What a logged exercise name stands for. */
export interface Lift {
  /** The same for every spelling and alias of one lift. */
  key: string;
  name: string;
  loadKind: LoadKind;
  /** Missing for a name that is neither in the catalogue nor one of the lifter's own. */
  muscleGroups?: readonly MuscleGroup[];
}

export type CustomExercises = readonly CustomExercise[];

const NO_CUSTOM: CustomExercises = [];

// Years of logs repeat a few dozen names many thousands of times.
const MOST_NAMES_REMEMBERED = 2000;
const remembered = new WeakMap<CustomExercises, Map<string, Lift>>();

export function liftOf(loggedName: string, custom: CustomExercises = NO_CUSTOM): Lift {
  let lifts = remembered.get(custom);
  const known = lifts?.get(loggedName);
  if (known) return known;

  const exercise = findExercise(loggedName, custom);
  const name = exercise?.name ?? loggedName.trim();
  const lift: Lift = {
    key: liftKey(name),
    name,
    loadKind: exercise?.loadKind ?? 'weighted',
    muscleGroups: exercise?.muscleGroups,
  };
  if (!lifts || lifts.size >= MOST_NAMES_REMEMBERED) {
    lifts = new Map();
    remembered.set(custom, lifts);
  }
  lifts.set(loggedName, lift);
  return lift;
}

/** A known exercise's own groups, or else those that the workout gives it. */
export function muscleGroupsOf(
  exercise: Pick<WorkoutExercise, 'name' | 'muscleGroups'>,
  custom?: CustomExercises,
): readonly MuscleGroup[] {
  return (
    liftOf(exercise.name, custom).muscleGroups ??
    MUSCLE_GROUPS.filter((group) =>
      exercise.muscleGroups.some((given) => given.toLowerCase() === group),
    )
  );
}

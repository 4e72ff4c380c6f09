import { MUSCLE_GROUPS, type MuscleGroup, type Workout } from '../contracts';
import { shiftDay } from '../dates';
import { capitalize, listOf } from '../units';
import { liftOf, muscleGroupsOf, type CustomExercises } from './lifts';
import { datedWithin } from './series';
import { isCountedSet } from './sets';

/** Sets in seven days. Both ends are balanced. */
export const BALANCED_SETS = { least: 4, most: 20 } as const;

export type MuscleStatus = 'neglected' | 'balanced' | 'overworked';

export function muscleStatus(weeklySets: number): MuscleStatus {
  if (weeklySets < BALANCED_SETS.least) return 'neglected';
  return weeklySets > BALANCED_SETS.most ? 'overworked' : 'balanced';
}

export const MOST_GROUPS_NAMED = 3;

/** "Chest and triceps" or, for many groups, "Upper body" or "Full body". */
export function describeGroups(groups: readonly MuscleGroup[]): string {
  if (groups.length <= MOST_GROUPS_NAMED) return capitalize(listOf(groups));
  return groups.includes('legs') ? 'Full body' : 'Upper body';
}

export interface MuscleVolume {
  group: MuscleGroup;
  sets: number;
  /** Most sets first. */
  exercises: { name: string; sets: number }[];
}

/** The counted sets of these workouts, for each of the seven groups. */
export function muscleVolume(
  workouts: readonly Pick<Workout, 'exercises'>[],
  custom?: CustomExercises,
): MuscleVolume[] {
  const performed = workouts.flatMap((workout) =>
    workout.exercises.map((exercise) => ({
      name: liftOf(exercise.name, custom).name,
      groups: muscleGroupsOf(exercise, custom),
      sets: exercise.sets.filter(isCountedSet).length,
    })),
  );
  return MUSCLE_GROUPS.map((group) => {
    const setsByName = new Map<string, number>();
    for (const { name, groups, sets } of performed) {
      if (sets && groups.includes(group)) setsByName.set(name, (setsByName.get(name) ?? 0) + sets);
    }
    const exercises = Array.from(setsByName, ([name, sets]) => ({ name, sets })).sort(
      (a, b) => b.sets - a.sets || a.name.localeCompare(b.name),
    );
    return { group, sets: exercises.reduce((total, { sets }) => total + sets, 0), exercises };
  });
}

export interface MuscleWeek extends MuscleVolume {
  status: MuscleStatus;
}

/** Each group's volume over today and the six days before. */
export function muscleWeek(
  workouts: readonly Pick<Workout, 'date' | 'exercises'>[],
  today: string,
  custom?: CustomExercises,
): MuscleWeek[] {
  const recent = datedWithin(workouts, shiftDay(today, -6), today);
  return muscleVolume(recent, custom).map((volume) => ({
    ...volume,
    status: muscleStatus(volume.sets),
  }));
}

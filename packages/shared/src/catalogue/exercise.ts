import type { CustomExercise, Equipment, LiftType, LoadKind, MuscleGroup } from '../contracts';

export interface Exercise {
  name: string;
  /** Primary groups only: a set counts once for each. */
  muscleGroups: MuscleGroup[];
  equipment: Equipment;
  loadKind: LoadKind;
  aliases: readonly string[];
  /** The form-check rubric that fits it, if one does. */
  liftType?: LiftType;
  /** The id of the lifter's own record, when the exercise is not from the catalogue. */
  customId?: string;
}

type Traits = Partial<Pick<Exercise, 'loadKind' | 'liftType'>>;
type AliasesByName = Record<string, string[]>;

const usualLoad = (equipment: Equipment): LoadKind =>
  ['bodyweight', 'pull-up bar', 'band'].includes(equipment) ? 'bodyweight' : 'weighted';

/**
 * Declares exercises that train the same groups, by equipment. An alias is only needed for other
 * words: spelling, word order, shorthand and naming the equipment are all understood without one.
 */
export function family(
  muscleGroups: MuscleGroup[],
  members: Partial<Record<Equipment, AliasesByName>>,
  traits: Traits = {},
): Exercise[] {
  return (Object.entries(members) as [Equipment, AliasesByName][]).flatMap(([equipment, named]) =>
    Object.entries(named).map(([name, aliases]) => ({
      name,
      muscleGroups,
      equipment,
      loadKind: usualLoad(equipment),
      aliases,
      ...traits,
    })),
  );
}

export const fromCustom = (custom: CustomExercise): Exercise => ({
  name: custom.name,
  muscleGroups: custom.muscleGroups,
  equipment: custom.equipment,
  loadKind: custom.loadKind,
  aliases: [],
  customId: custom.id,
});

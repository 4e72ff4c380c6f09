import { termsOf } from '../../catalogue/vocabulary';
import {
  EQUIPMENT,
  type Equipment,
  type LoadKind,
  type MuscleGroup,
  type WorkoutSet,
} from '../../contracts';
import { inEnglish } from './translations';

// These are first answers for an exercise that the catalogue lacks. The lifter sees and can change
// them before anything is saved.

/** The first that fits wins, so that a leg raise is core and a leg curl is legs. */
const GROUP_CLUES: [MuscleGroup | undefined, RegExp][] = [
  [undefined, /\b(wrist|forearm|neck (curl|extension)|stretch|mobility|warm up)/],
  ['core', /\b(ab|abdominal|core|crunch|plank|situp|twist|oblique|(leg|knee) raise)\b/],
  ['triceps', /\b(tricep|skull|pushdown|jm press)\b/],
  [
    'legs',
    /\b(squat|lunge|leg|calf|calve|glute|hip|quad|hamstring|thigh|deadlift|nordic|stepup|jump)\b/,
  ],
  [
    'shoulders',
    /\b(shoulder|delt|deltoid|(lateral|front) raise|(overhead|military) press|upright|reverse fly|face pull)\b/,
  ],
  ['back', /\b(row|pulldown|pullup|chinup|lat|shrug|hyperextension)\b/],
  ['biceps', /\b(bicep|curl)\b/],
  ['chest', /\b(chest|bench|pec|fly|pushup|crossover)\b/],
  ['triceps', /\bdip\b/],
  ['back', /\bback\b/],
];

function groupIn(text: string) {
  const terms = termsOf(inEnglish(text) ?? text).join(' ');
  return GROUP_CLUES.find(([, clue]) => clue.test(terms));
}

/** By the category that the lifter filed it under in FitNotes, or else by its name. */
export function suggestMuscleGroups(name: string, category: string): MuscleGroup[] {
  const [group] = groupIn(category) ?? groupIn(name) ?? [];
  return group ? [group] : [];
}

export function suggestEquipment(name: string): Equipment {
  const terms = termsOf(name);
  return EQUIPMENT.find((equipment) => terms.includes(equipment)) ?? 'other';
}

export function suggestLoadKind(name: string, sets: readonly WorkoutSet[]): LoadKind {
  if (termsOf(inEnglish(name) ?? name).includes('assisted')) return 'assisted';
  if (sets.some((set) => set.seconds) && !sets.some((set) => set.reps)) return 'timed';
  return sets.some((set) => set.weightKg) ? 'weighted' : 'bodyweight';
}

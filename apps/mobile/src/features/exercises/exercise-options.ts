import { EQUIPMENT, MUSCLE_GROUPS, type LoadKind } from '@midfoot/shared';
import { wordOption, type Option } from '@/components';

export const MUSCLE_OPTIONS = MUSCLE_GROUPS.map(wordOption);
export const EQUIPMENT_OPTIONS = EQUIPMENT.map(wordOption);
export const LOAD_OPTIONS: Option<LoadKind>[] = [
  { value: 'weighted', label: 'Weight and reps' },
  { value: 'bodyweight', label: 'Bodyweight reps' },
  { value: 'assisted', label: 'Assisted reps' },
  { value: 'timed', label: 'Time' },
];

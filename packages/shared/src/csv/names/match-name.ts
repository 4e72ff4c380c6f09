import { type Exercise, findExercise } from '../../catalogue';
import { inEnglish } from './translations';

export interface NameMatch {
  exercise: Exercise | undefined;
  /** What the name said that the catalogue's name does not. */
  note?: string;
}

const PER_SIDE = /\b(each|per) (side|hand|dumbbell)\b/i;

/** The catalogue exercise that another app's name means. Any word left over means no match. */
export function matchName(name: string): NameMatch {
  const plain = name.replace(PER_SIDE, '').replace(/\bwith bar\b/i, 'barbell');
  const exercise = findExercise(plain) ?? findExercise(inEnglish(plain) ?? plain);
  const perSide = PER_SIDE.exec(name)?.[0];
  return exercise && perSide
    ? { exercise, note: `Logged ${perSide.toLowerCase()}.` }
    : { exercise };
}

import type { Exercise } from '../../catalogue';
import type { WorkoutSet } from '../../contracts';
import { fold } from '../cells/text';
import { quote, type Row } from './row';

const NAMED_KIND = /^(|d|f|drop.*|fail.*|normal|work.*)$/;
const WARM_UP = /^(w$|warm|aufwarm|echauff|calenta|aquec|riscald|разм)/;

/**
 * What the set's number or type says. Strong writes a letter or a word in place of the number, in
 * the phone's language: `letter` and `word` are ones that we can't read.
 */
export function readMark(cell: string): 'numbered' | 'warm-up' | 'work' | 'letter' | 'word' {
  if (/^\d/.test(cell)) return 'numbered';
  const mark = fold(cell);
  if (WARM_UP.test(mark)) return 'warm-up';
  if (NAMED_KIND.test(mark)) return 'work';
  return mark.length === 1 ? 'letter' : 'word';
}

/** The figures of a set. Its weight may be negative, and a time or distance zero. */
export function readSet(row: Row): WorkoutSet {
  const set: WorkoutSet = {
    weightKg: row.measure('weight', 'weight') ?? 0,
    reps: row.count('reps', 1_000_000) ?? 0,
  };
  const [seconds, distanceKm] = [row.time('seconds'), row.measure('distance', 'distance')];
  const rpe = row.figure('rpe');
  if (rpe !== undefined) {
    if (rpe >= 0 && rpe <= 10) set.rpe = rpe;
    else row.noteIncomplete(`RPE ${quote(row.cell('rpe'))} is left off: the scale ends at 10.`);
  }
  if (seconds !== undefined) set.seconds = seconds;
  if (distanceKm !== undefined) set.distanceKm = distanceKm;
  return set;
}

/** A pull-up needs no weight and a plank no reps, so there "n/a" is as good as an empty cell. */
export function noteMissingFigures(row: Row, set: WorkoutSet, exercise?: Exercise): void {
  if (set.seconds || set.distanceKm) return;
  if (!set.weightKg && (!exercise || exercise.loadKind === 'weighted')) row.expectFigure('weight');
  if (!set.reps) row.expectFigure('reps');
}

import type { WorkoutSet } from '../contracts';
import { readPrescription } from '../planning';
import {
  numberIn,
  type DraftExercise,
  type DraftSet,
  type SetAddress,
  type SetField,
  type SetNumbers,
  type WorkoutDraft,
} from './draft';
import { fieldProblem } from './set-fields';

/** A set with what its row shows around it. */
export interface SetRow {
  set: DraftSet;
  /** Warm-ups and work sets are numbered apart, from 1. */
  number: number;
  measure: DraftExercise['measure'];
  previous?: WorkoutSet;
  /** What a tick logs for a field that was left blank: the weight, and the reps or seconds. */
  offeredKg?: number;
  offeredCount?: number;
}

export const rowWeightKg = (row: SetRow) => numberIn(row.set.weightKg) ?? row.offeredKg;

export const rowCount = (row: SetRow) => numberIn(row.set[row.measure]) ?? row.offeredCount;

/** "set 2" or "warm-up 1". */
export const rowName = ({ set, number }: Pick<SetRow, 'set' | 'number'>) =>
  `${set.warmup ? 'warm-up' : 'set'} ${number}`;

/**
 * Each row offers last time's matching set, or else the row above. Sets that shared a weight last
 * time share one again, so a new working weight is typed only once.
 */
export function setRows(exercise: DraftExercise): SetRow[] {
  const { measure, loadKind } = exercise;
  const prescribed = readPrescription(exercise.prescription ?? '');
  const lane = (warmup: boolean) => ({
    before: exercise.previous.filter((set) => Boolean(set.warmup) === warmup),
    rows: [] as SetRow[],
  });
  const lanes = { warmup: lane(true), work: lane(false) };

  return exercise.sets.map((set) => {
    const { before, rows } = set.warmup ? lanes.warmup : lanes.work;
    const previous = before[rows.length];
    const above = rows.at(-1);
    const followsAbove = above && (!previous || previous.weightKg === above.previous?.weightKg);
    const row: SetRow = {
      set,
      number: rows.length + 1,
      measure,
      previous,
      offeredKg:
        (followsAbove ? rowWeightKg(above) : previous?.weightKg) ??
        (loadKind === 'weighted' ? undefined : 0),
      // A miss is never offered again.
      offeredCount:
        previous?.[measure] || (above && rowCount(above)) || prescribed[measure] || undefined,
    };
    rows.push(row);
    return row;
  });
}

export function findRow(draft: WorkoutDraft, { exerciseKey, setKey }: SetAddress) {
  const exercise = draft.exercises.find(({ key }) => key === exerciseKey);
  const row = exercise && setRows(exercise).find(({ set }) => set.key === setKey);
  return exercise && row && { exercise, row };
}

const WHEN_BLANK = {
  weightKg: 'Enter the weight.',
  reps: 'Enter the reps.',
  seconds: 'Enter the time, in seconds.',
};

export type RowReading =
  | { numbers: SetNumbers; problem?: never; field?: never }
  | { numbers?: never; problem: string; field: SetField };

/** The numbers that a tick would log, or the field that stands in its way. */
export function readRow(row: SetRow): RowReading {
  const numbers: SetNumbers = { weightKg: rowWeightKg(row), [row.measure]: rowCount(row) };
  for (const field of ['weightKg', row.measure] as const) {
    const problem =
      fieldProblem(field, row.set[field]) ?? (numbers[field] === undefined && WHEN_BLANK[field]);
    if (problem) return { problem, field };
  }
  return { numbers };
}

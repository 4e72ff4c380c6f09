import type { LoadKind, WorkoutSet } from '../contracts';

export type SetField = 'weightKg' | 'reps' | 'seconds';

/** A field's stored value, or text that could not be read as one, which is kept as typed. */
export type FieldValue = number | string;

export type SetNumbers = Partial<Record<SetField, number>>;

export interface DraftSet extends Partial<Record<SetField, FieldValue>> {
  /** Unique within its exercise. */
  key: number;
  done: boolean;
  warmup?: boolean;
  rpe?: number;
  distanceKm?: number;
  /** The lifter has stood by these numbers, so they are not queried again until one changes. */
  confirmed?: boolean;
}

export interface DraftExercise {
  /** Unique within its workout. */
  key: number;
  name: string;
  muscleGroups: string[];
  loadKind: LoadKind;
  /** What a set counts, beside its weight. */
  measure: 'reps' | 'seconds';
  /** The plan's reps, as written there. */
  prescription?: string;
  notes?: string;
  sets: DraftSet[];
  /** What was done, and noted, the time before. */
  previous: WorkoutSet[];
  previousNotes?: string;
}

/** A workout as it is being logged or edited. It is plain JSON. */
export interface WorkoutDraft {
  id: string;
  date: string;
  startedAt: string;
  /** The day that `startedAt` belongs to. Once `date` differs, the workout is backdated. */
  startedOn: string;
  /** Given by the lifter or by an earlier save. Without it, an open workout is timed. */
  durationMin?: number;
  lastTickAtMs?: number;
  title?: string;
  notes?: string;
  importId?: string;
  exercises: DraftExercise[];
}

export interface SetAddress {
  exerciseKey: number;
  setKey: number;
}

/** Whether the lifter has ticked this set or put anything into it. */
export const isTouched = (set: DraftSet) =>
  set.done || [set.weightKg, set.reps, set.seconds, set.rpe].some((value) => value !== undefined);

/** Whether throwing the draft away would lose something that the lifter entered. */
export const holdsEntries = (draft: WorkoutDraft) =>
  Boolean(draft.notes) || draft.exercises.some(({ sets, notes }) => notes || sets.some(isTouched));

export function draftProgress(draft: WorkoutDraft) {
  const sets = draft.exercises.flatMap((exercise) => exercise.sets);
  return { done: sets.filter((set) => set.done).length, total: sets.length };
}

export const numberIn = (value: FieldValue | undefined) =>
  typeof value === 'number' ? value : undefined;

/** A set as it is stored. */
export function loggedSet(set: DraftSet): WorkoutSet {
  return {
    weightKg: numberIn(set.weightKg) ?? 0,
    reps: numberIn(set.reps) ?? 0,
    seconds: numberIn(set.seconds),
    distanceKm: set.distanceKm,
    rpe: set.rpe,
    warmup: set.warmup || undefined,
    done: set.done ? undefined : false,
  };
}

export const isBackdated = (draft: WorkoutDraft) => draft.date !== draft.startedOn;

import { WORKOUT_LIMITS } from '../contracts';
import { localDay } from '../dates';
import {
  isBackdated,
  type DraftExercise,
  type DraftSet,
  type FieldValue,
  type SetAddress,
  type SetField,
  type SetNumbers,
  type WorkoutDraft,
} from './draft';
import { changing, inserting, moving, nextKey, without } from './keyed-lists';

// Every edit keeps the identity of what it does not touch, so that only the changed row redraws.

export const editExercise = (
  draft: WorkoutDraft,
  key: number,
  change: (exercise: DraftExercise) => Partial<DraftExercise>,
): WorkoutDraft => ({
  ...draft,
  exercises: changing(draft.exercises, key, (exercise) => ({ ...exercise, ...change(exercise) })),
});

export const removeExercise = (draft: WorkoutDraft, key: number): WorkoutDraft => ({
  ...draft,
  exercises: without(draft.exercises, key),
});

export const insertExercise = (
  draft: WorkoutDraft,
  index: number,
  exercise: DraftExercise,
): WorkoutDraft => ({
  ...draft,
  exercises: inserting(draft.exercises, index, { ...exercise, key: nextKey(draft.exercises) }),
});

export const moveExercise = (draft: WorkoutDraft, from: number, to: number): WorkoutDraft => ({
  ...draft,
  exercises: moving(draft.exercises, from, to),
});

export const editSet = (draft: WorkoutDraft, at: SetAddress, changes: Partial<DraftSet>) =>
  editExercise(draft, at.exerciseKey, ({ sets }) => ({
    sets: changing(sets, at.setKey, (set) => ({ ...set, ...changes })),
  }));

export const enterValue = (
  draft: WorkoutDraft,
  at: SetAddress,
  field: SetField,
  value: FieldValue | undefined,
) => editSet(draft, at, { [field]: value, confirmed: false });

export const tickSet = (draft: WorkoutDraft, at: SetAddress, numbers: SetNumbers) =>
  editSet(draft, at, { ...numbers, done: true, confirmed: true });

export const removeSet = (draft: WorkoutDraft, at: SetAddress) =>
  editExercise(draft, at.exerciseKey, ({ sets }) => ({ sets: without(sets, at.setKey) }));

/** Without an `index`, a work set goes last and a warm-up ahead of the first work set. */
export const addSet = (
  draft: WorkoutDraft,
  exerciseKey: number,
  set: Partial<DraftSet> = {},
  index?: number,
) =>
  editExercise(draft, exerciseKey, ({ sets }) => {
    if (sets.length >= WORKOUT_LIMITS.setsPerExercise) return {};
    const firstWork = sets.findIndex(({ warmup }) => !warmup);
    const usual = set.warmup && firstWork >= 0 ? firstWork : sets.length;
    return { sets: inserting(sets, index ?? usual, { done: false, ...set, key: nextKey(sets) }) };
  });

/** After this long with no tick, an open workout is taken to have been left, not trained. */
export const IDLE_MS = 2 * 3_600_000;

/** Notes a tick's time. A workout that was laid out long before really starts at its first set. */
export function noteTick(draft: WorkoutDraft, nowMs: number): WorkoutDraft {
  const startsNow =
    draft.lastTickAtMs === undefined &&
    !isBackdated(draft) &&
    nowMs - Date.parse(draft.startedAt) > IDLE_MS;
  if (!startsNow) return { ...draft, lastTickAtMs: nowMs };
  const date = localDay(nowMs);
  const startedAt = new Date(nowMs).toISOString();
  return { ...draft, date, startedOn: date, startedAt, lastTickAtMs: nowMs };
}

import type { Units, Workout } from '../contracts';
import { daysBetween } from '../dates';
import { isBackdated, isTouched, loggedSet, type DraftExercise, type WorkoutDraft } from './draft';
import { IDLE_MS } from './edits';
import { readRow, rowName, setRows, type SetRow } from './set-rows';
import { unlikelySet } from './unlikely';

/** Entered or changed since the lifter last stood by it. */
const isPending = ({ set }: SetRow) => isTouched(set) && !set.confirmed;

/** What has to be settled before a draft is saved. Each line names its set. */
export function reviewDraft(draft: WorkoutDraft, units: Units) {
  const review = { problems: [] as string[], unlikely: [] as string[], unticked: [] as string[] };
  for (const exercise of draft.exercises) {
    for (const row of setRows(exercise).filter(isPending)) {
      const place = `${exercise.name}, ${rowName(row)}`;
      const { numbers, problem, field } = readRow(row);
      if (!row.set.done) review.unticked.push(place);
      if (numbers) {
        const doubt = unlikelySet(numbers, units, row.offeredKg);
        if (doubt && row.set.done) review.unlikely.push(`${place}: ${doubt}`);
      } else if (row.set.done || typeof row.set[field] === 'string') {
        review.problems.push(`${place}: ${problem}`);
      }
    }
  }
  return review;
}

/** Ticks the sets that were filled in but left unticked. */
export const tickFilledSets = (draft: WorkoutDraft): WorkoutDraft => ({
  ...draft,
  exercises: draft.exercises.map((exercise) => ({
    ...exercise,
    sets: setRows(exercise).map((row) => (isPending(row) ? { ...row.set, done: true } : row.set)),
  })),
});

const unlessBlank = (text: string | undefined) => text?.trim() || undefined;

const loggedExercise = (exercise: DraftExercise) => ({
  name: exercise.name,
  muscleGroups: exercise.muscleGroups,
  notes: unlessBlank(exercise.notes),
  sets: setRows(exercise)
    .filter(({ set }) => isTouched(set))
    .map((row) => loggedSet({ ...row.set, ...(isPending(row) && readRow(row).numbers) })),
});

/** Fixes an open workout's length. One that was left open ends at its last tick. */
export function stopClock(draft: WorkoutDraft, nowMs: number): WorkoutDraft {
  // The time spent typing in an earlier day's workout is not its length.
  if (draft.durationMin !== undefined || isBackdated(draft)) return draft;
  const startMs = Date.parse(draft.startedAt);
  const { lastTickAtMs = startMs } = draft;
  const endMs = nowMs - lastTickAtMs > IDLE_MS ? lastTickAtMs : nowMs;
  return { ...draft, durationMin: Math.max(0, endMs - startMs) / 60_000 };
}

/** The record for a draft. Untouched rows are dropped; filled ones stay, ticked or not. */
export function workoutFromDraft(draft: WorkoutDraft, nowMs: number): Omit<Workout, 'updatedAt'> {
  const { id, date, durationMin, importId } = draft;
  const daysMoved = daysBetween(draft.startedOn, date);
  const movedMs = Date.parse(draft.startedAt) + daysMoved * 86_400_000;
  const startMs = daysMoved > 0 ? Math.min(movedMs, nowMs) : movedMs;
  const after = (minutes: number) => new Date(startMs + Math.round(minutes * 60_000)).toISOString();
  return {
    id,
    date,
    startedAt: after(0),
    endedAt: durationMin === undefined ? undefined : after(durationMin),
    title: unlessBlank(draft.title),
    notes: unlessBlank(draft.notes),
    exercises: draft.exercises
      .map(loggedExercise)
      .filter(({ sets, notes }) => sets.length || notes),
    importId,
  };
}

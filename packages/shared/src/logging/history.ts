import { liftKey } from '../catalogue';
import type { CardioEntry, FormAnalysis, LiftType, Workout } from '../contracts';
import { chronologically } from '../dates';

export type LogEntry = Workout | CardioEntry;

export const isWorkout = (entry: LogEntry): entry is Workout => 'exercises' in entry;

/** Workouts and cardio in one list, newest first, as each of the two already is. */
export const mergeLog = (workouts: readonly Workout[], cardio: readonly CardioEntry[]) =>
  [...workouts, ...cardio].sort((a, b) => chronologically(b.date, a.date));

const wordsIn = (entry: LogEntry) =>
  (isWorkout(entry)
    ? [entry.title, entry.notes, ...entry.exercises.flatMap(({ name, notes }) => [name, notes])]
    : [entry.type, 'cardio', entry.notes]
  )
    .join(' ')
    .toLowerCase();

/** The entries whose name, exercises or notes hold every word of the query. */
export function searchLog(entries: readonly LogEntry[], query: string): readonly LogEntry[] {
  const wanted = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (!wanted.length) return entries;
  return entries.filter((entry) => {
    const words = wordsIn(entry);
    return wanted.every((word) => words.includes(word));
  });
}

/** The same holder when it has no such exercise, so that only what changed is saved. */
export function renameExerciseIn<Holder extends { exercises: { name: string }[] }>(
  holder: Holder,
  from: string,
  to: string,
): Holder {
  const isRenamed = ({ name }: { name: string }) => liftKey(name) === liftKey(from);
  if (!holder.exercises.some(isRenamed)) return holder;
  const exercises = holder.exercises.map((one) => (isRenamed(one) ? { ...one, name: to } : one));
  return { ...holder, exercises };
}

/** The first cue still to be ticked in a lift's latest form check. `analyses` are newest first. */
export function topCue(analyses: readonly FormAnalysis[], liftType: LiftType) {
  const latest = analyses.find((one) => one.liftType === liftType && one.status === 'done');
  const cue = latest?.cues.find(({ checked }) => !checked);
  return latest && cue && { text: cue.text, analysisId: latest.id };
}

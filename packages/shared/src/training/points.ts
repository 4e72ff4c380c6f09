import {
  LIFT_LABELS,
  type BodyEntry,
  type CardioEntry,
  type FormAnalysis,
  type Goal,
  type PersonalRecord,
  type PointEvent,
  type PointSource,
  type Workout,
} from '../contracts';
import { chronologically } from '../dates';
import type { CustomExercises } from './lifts';
import { derivePersonalRecords } from './personal-records';
import { digestWorkout, type WorkoutDigest } from './workouts';

export const POINT_RULES: Record<PointSource, { points: number; reason: string }> = {
  personalRecord: { points: 25, reason: 'New PR' },
  goal: { points: 20, reason: 'Goal done' },
  formCheck: { points: 15, reason: 'Form check completed' },
  workout: { points: 10, reason: 'Workout logged' },
  cardio: { points: 5, reason: 'Cardio logged' },
  bodyEntry: { points: 3, reason: 'Body entry' },
};

export type AnalysisDigest = Pick<
  FormAnalysis,
  'id' | 'createdAt' | 'date' | 'liftType' | 'status' | 'score'
>;

/** The records that rewards come from, in any order. A list that is left out is empty. */
export interface RewardSources {
  workouts?: readonly (Workout | WorkoutDigest)[];
  cardio?: readonly Pick<CardioEntry, 'id' | 'date' | 'importId'>[];
  bodyEntries?: readonly Pick<BodyEntry, 'date' | 'weightKg' | 'measurements' | 'importId'>[];
  goals?: readonly Goal[];
  analyses?: readonly AnalysisDigest[];
  customExercises?: CustomExercises;
}

/** `key` is the source record's id, or the date for body entries. */
function pointEvent(
  source: PointSource,
  key: string,
  // Cardio and body entries have a day and no time.
  { date, at = `${date}T12:00:00.000Z` }: { date: string; at?: string },
  subject?: string,
): PointEvent {
  const { points, reason } = POINT_RULES[source];
  return {
    id: `${source}:${key}`,
    updatedAt: at,
    source,
    reason: subject ? `${reason}: ${subject}` : reason,
    points,
    at,
    date,
  };
}

/** The lifter's day on which a goal was ticked. */
export const goalDoneOn = (goal: Goal) =>
  goal.doneOn ?? (goal.doneAt ?? goal.updatedAt).slice(0, 10);

export const inEarningOrder = (a: PointEvent, b: PointEvent) =>
  chronologically(a.date, b.date) || chronologically(a.at, b.at) || chronologically(a.id, b.id);

/** One event for each record that earns points, from the earliest. */
export function derivePointEvents(
  sources: RewardSources,
  personalRecords: readonly PersonalRecord[] = derivePersonalRecords(
    sources.workouts ?? [],
    sources.customExercises,
  ),
): PointEvent[] {
  const { workouts = [], cardio = [], bodyEntries = [], goals = [], analyses = [] } = sources;
  const measuredDays = new Set(
    bodyEntries
      .filter((entry) => !entry.importId && (entry.weightKg ?? entry.measurements.length))
      .map((entry) => entry.date),
  );

  return [
    ...workouts
      .map(digestWorkout)
      .filter((workout) => !workout.imported && workout.countedSets > 0)
      .map((workout) => pointEvent('workout', workout.id, workout)),
    ...personalRecords
      .filter((record) => !record.imported)
      .map(({ id, date, updatedAt: at, lift }) =>
        pointEvent('personalRecord', id, { date, at }, lift),
      ),
    ...cardio
      .filter((entry) => !entry.importId)
      .map((entry) => pointEvent('cardio', entry.id, entry)),
    ...[...measuredDays].map((date) => pointEvent('bodyEntry', date, { date })),
    ...goals
      .filter((goal) => goal.done)
      .map((goal) =>
        pointEvent('goal', goal.id, { date: goalDoneOn(goal), at: goal.doneAt }, goal.text),
      ),
    ...analyses
      .filter((analysis) => analysis.status === 'done')
      .map(({ id, date, createdAt: at, liftType }) =>
        pointEvent('formCheck', id, { date, at }, LIFT_LABELS[liftType]),
      ),
  ].sort(inEarningOrder);
}

export const totalPoints = (events: readonly PointEvent[]) =>
  events.reduce((total, event) => total + event.points, 0);

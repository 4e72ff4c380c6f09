import Papa from 'papaparse';
import {
  BODY_SITES,
  type BodyEntry,
  type CardioEntry,
  type Units,
  type Workout,
  type WorkoutExercise,
  type WorkoutSet,
} from '../contracts';
import { chronologically } from '../dates';
import { bodyValue } from '../training';
import { bodyLength, capitalize, distance, type Quantity, weight } from '../units';
import { guardText } from './cells/text';

type Column<Line> = [heading: string, cell: (line: Line) => string | number | undefined];

const text = (typed: string | undefined) => typed && guardText(typed);

/** The stored figure, which is what reads back, and beside it the figure that the lifter sees. */
function measure<Line>(
  name: string,
  quantity: Quantity,
  units: Units,
  stored: (line: Line) => number | undefined,
): Column<Line>[] {
  const exact: Column<Line> = [`${name} (${quantity.unit('kg')})`, stored];
  const shown = (line: Line) => {
    const value = stored(line);
    return value && quantity.shown(value, units);
  };
  return units === 'kg' ? [exact] : [exact, [`${name} (${quantity.unit(units)})`, shown]];
}

function toCsv<Line>(lines: Line[], columns: Column<Line>[]): string {
  const rows = lines.map((line) => columns.map(([, cell]) => cell(line)));
  // Excel reads a file as UTF-8 only after a byte-order mark.
  return `\uFEFF${Papa.unparse([columns.map(([heading]) => heading), ...rows])}\r\n`;
}

const oldestFirst = <Entry extends { date: string; startedAt?: string }>(
  entries: readonly Entry[],
) =>
  [...entries].sort((a, b) =>
    chronologically(a.date + (a.startedAt ?? ''), b.date + (b.startedAt ?? '')),
  );

interface SetLine {
  workout: Workout;
  exercise: WorkoutExercise | undefined;
  exerciseAt: number;
  set: WorkoutSet | undefined;
  setAt: number;
}

const orBlank = <Item>(items: Item[]) => (items.length ? items : [undefined]);

/** A row for each set. Notes stand once, on the first row of their workout or exercise. */
export function workoutsCsv(workouts: readonly Workout[], units: Units): string {
  const lines = oldestFirst(workouts).flatMap((workout) =>
    orBlank(workout.exercises).flatMap((exercise, exerciseAt) =>
      orBlank(exercise?.sets ?? []).map((set, setAt) => ({
        workout,
        exercise,
        exerciseAt,
        set,
        setAt,
      })),
    ),
  );
  return toCsv<SetLine>(lines, [
    ['Date', ({ workout }) => workout.date],
    ['Workout', ({ workout }) => text(workout.title)],
    ['Exercise #', ({ exercise, exerciseAt }) => exercise && exerciseAt + 1],
    ['Exercise', ({ exercise }) => text(exercise?.name)],
    ['Set', ({ set, setAt }) => set && setAt + 1],
    ...measure<SetLine>('Weight', weight, units, ({ set }) => set?.weightKg),
    ['Reps', ({ set }) => set?.reps],
    ['RPE', ({ set }) => set?.rpe],
    ['Seconds', ({ set }) => set?.seconds],
    ['Distance (km)', ({ set }) => set?.distanceKm],
    ['Set Type', ({ set }) => (set?.warmup ? 'warm-up' : undefined)],
    ['Done', ({ set }) => (set?.done === undefined ? undefined : set.done ? 'yes' : 'no')],
    ['Muscle Groups', ({ exercise }) => text(exercise?.muscleGroups.join(' | '))],
    ['Exercise Notes', ({ exercise, setAt }) => (setAt ? undefined : text(exercise?.notes))],
    [
      'Workout Notes',
      (line) => (line.exerciseAt || line.setAt ? undefined : text(line.workout.notes)),
    ],
    ['Started At', ({ workout }) => workout.startedAt],
    ['Ended At', ({ workout }) => workout.endedAt],
    ['Midfoot ID', ({ workout }) => text(workout.id)],
  ]);
}

export const cardioCsv = (entries: readonly CardioEntry[], units: Units) =>
  toCsv(oldestFirst(entries), [
    ['Date', (entry) => entry.date],
    ['Cardio Type', (entry) => entry.type],
    ['Duration (min)', (entry) => entry.durationMin],
    ...measure<CardioEntry>('Distance', distance, units, (entry) => entry.distanceKm),
    ['Average Heart Rate', (entry) => entry.avgHr],
    ['Notes', (entry) => text(entry.notes)],
    ['Midfoot ID', (entry) => text(entry.id)],
  ]);

export const bodyCsv = (entries: readonly BodyEntry[], units: Units) =>
  toCsv(oldestFirst(entries), [
    ['Date', (entry) => entry.date],
    ...measure<BodyEntry>('Body Weight', weight, units, (entry) => entry.weightKg),
    ...BODY_SITES.flatMap((site) =>
      measure<BodyEntry>(capitalize(site), bodyLength, units, (entry) => bodyValue(entry, site)),
    ),
    ['Midfoot ID', (entry) => text(entry.id)],
  ]);

import {
  type Workout,
  WORKOUT_LIMITS,
  type WorkoutExercise,
  type WorkoutSet,
} from '../../contracts';
import { type Row, SkippedRow } from './row';

/** What a workout record can hold. */
export const MOST = {
  name: 120,
  title: 200,
  notes: WORKOUT_LIMITS.noteLength,
  exercises: WORKOUT_LIMITS.exercises,
  sets: WORKOUT_LIMITS.setsPerExercise,
  setsInAll: 1500,
};

export function readExerciseName(row: Row): string {
  const name = row.text('exercise').trim();
  return name && name.length <= MOST.name ? name : row.refuse('exercise', 'is too long');
}

/** A workout that is being put together from rows, which may come in any order. */
export class WorkoutDraft {
  private readonly exercises = new Map<string, WorkoutExercise>();
  private setCount = 0;

  constructor(readonly workout: Workout) {}

  /** The exercise that rows with this key belong to. */
  exercise(key: string, start: () => Omit<WorkoutExercise, 'sets'>): WorkoutExercise {
    let exercise = this.exercises.get(key);
    if (!exercise) {
      if (this.exercises.size === MOST.exercises) {
        throw new SkippedRow(`A workout holds at most ${MOST.exercises} exercises.`);
      }
      exercise = { ...start(), sets: [] };
      this.exercises.set(key, exercise);
      this.workout.exercises.push(exercise);
    }
    return exercise;
  }

  addSet(exercise: WorkoutExercise, set: WorkoutSet): void {
    if (exercise.sets.length === MOST.sets || this.setCount === MOST.setsInAll) {
      throw new SkippedRow(
        `A workout holds at most ${MOST.setsInAll} sets, and ${MOST.sets} of one exercise.`,
      );
    }
    exercise.sets.push(set);
    this.setCount += 1;
  }
}

/** Adds a line to the notes, unless it is there: apps repeat a note on every row. */
export function addNote(owner: { notes?: string }, note: string | undefined, row: Row): void {
  if (!note || note === owner.notes || `\n${owner.notes ?? ''}\n`.includes(`\n${note}\n`)) return;
  owner.notes = row.fit(owner.notes ? `${owner.notes}\n${note}` : note, MOST.notes);
}

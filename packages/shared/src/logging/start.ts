import {
  WORKOUT_LIMITS,
  type PlanDay,
  type PlanExercise,
  type Workout,
  type WorkoutExercise,
  type WorkoutSet,
} from '../contracts';
import { readPrescription } from '../planning';
import { inTrainingOrder, liftOf, muscleGroupsOf, type CustomExercises } from '../training';
import { workoutMinutes } from './describe';
import { isTouched, type DraftExercise, type DraftSet, type WorkoutDraft } from './draft';
import { editExercise } from './edits';
import { nextKey } from './keyed-lists';

export interface TrainingLog {
  /** Newest first. */
  workouts: readonly Workout[];
  custom: CustomExercises;
}

type Started = Pick<WorkoutDraft, 'id' | 'date' | 'startedAt'>;

const wasDone = (set: WorkoutSet) => set.done !== false;

/** The exercise as it was last done before this workout. */
function lastTime(name: string, before: Started, { workouts, custom }: TrainingLog) {
  const { key } = liftOf(name, custom);
  for (const workout of workouts) {
    if (workout.id === before.id || inTrainingOrder(workout, before) > 0) continue;
    const found = workout.exercises.find(
      (exercise) => liftOf(exercise.name, custom).key === key && exercise.sets.some(wasDone),
    );
    if (found) return found;
  }
  return undefined;
}

function measureOf(sets: readonly Partial<WorkoutSet>[]) {
  if (sets.some((set) => set.reps)) return 'reps';
  return sets.some((set) => set.seconds) ? 'seconds' : undefined;
}

const blankSets = (like: readonly { warmup?: boolean }[]): DraftSet[] =>
  like.map(({ warmup }, key) => ({ key, done: false, warmup }));

/** An exercise with an untouched row for each set of the plan, or else of last time. */
function freshExercise(
  key: number,
  { name, sets, reps }: Pick<PlanExercise, 'name'> & Partial<PlanExercise>,
  last: WorkoutExercise | undefined,
  custom: CustomExercises,
): DraftExercise {
  const lift = liftOf(name, custom);
  const previous = last?.sets.filter(wasDone) ?? [];
  const rows = sets
    ? [...previous.filter((set) => set.warmup), ...Array.from({ length: sets }, () => ({}))]
    : previous;
  return {
    key,
    name: lift.name,
    muscleGroups: [...muscleGroupsOf(last ?? { name, muscleGroups: [] }, custom)],
    loadKind: lift.loadKind,
    measure:
      measureOf(previous) ??
      (lift.loadKind === 'timed' || readPrescription(reps ?? '').seconds ? 'seconds' : 'reps'),
    prescription: reps,
    sets: blankSets(rows.length ? rows : [{}]),
    previous,
    previousNotes: last?.notes,
  };
}

export const emptyDraft = (start: Started): WorkoutDraft => ({
  ...start,
  startedOn: start.date,
  exercises: [],
});

export const draftFromPlanDay = (start: Started, day: PlanDay, log: TrainingLog): WorkoutDraft => ({
  ...emptyDraft(start),
  title: day.label,
  exercises: day.exercises.map((planned, key) =>
    freshExercise(key, planned, lastTime(planned.name, start, log), log.custom),
  ),
});

/** The same exercises and sets again, with that workout's numbers on offer. */
export const draftRepeating = (start: Started, past: Workout, log: TrainingLog): WorkoutDraft => ({
  ...emptyDraft(start),
  title: past.title,
  exercises: past.exercises.map((exercise, key) =>
    freshExercise(key, { name: exercise.name }, exercise, log.custom),
  ),
});

/** A saved workout, opened for editing. Saved again untouched, it is the same workout. */
export function draftEditing(workout: Workout, log: TrainingLog): WorkoutDraft {
  const { id, date, startedAt, title, notes, importId } = workout;
  return {
    ...emptyDraft({ id, date, startedAt }),
    ...{ title, notes, importId },
    durationMin: workoutMinutes(workout),
    exercises: workout.exercises.map((exercise, key) => {
      const { name } = exercise;
      const fresh = freshExercise(key, { name }, lastTime(name, workout, log), log.custom);
      return {
        ...fresh,
        ...exercise,
        measure: measureOf(exercise.sets) ?? fresh.measure,
        sets: exercise.sets.map((set, at) => ({
          ...set,
          key: at,
          done: wasDone(set),
          confirmed: true,
        })),
      };
    }),
  };
}

export function addExercises(
  draft: WorkoutDraft,
  names: readonly string[],
  log: TrainingLog,
): WorkoutDraft {
  const firstKey = nextKey(draft.exercises);
  const added = names.map((name, at) =>
    freshExercise(firstKey + at, { name }, lastTime(name, draft, log), log.custom),
  );
  return { ...draft, exercises: [...draft.exercises, ...added].slice(0, WORKOUT_LIMITS.exercises) };
}

/** Swaps in another exercise. The plan's sets, and whatever was entered, stay. */
export const replaceExercise = (draft: WorkoutDraft, key: number, name: string, log: TrainingLog) =>
  editExercise(draft, key, ({ sets, notes, prescription, measure }) => ({
    ...freshExercise(key, { name, reps: prescription }, lastTime(name, draft, log), log.custom),
    ...(prescription && { sets }),
    ...(sets.some(isTouched) && { sets, measure }),
    notes,
  }));

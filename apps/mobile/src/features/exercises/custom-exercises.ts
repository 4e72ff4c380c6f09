import { liftKey, renameExerciseIn, replaceExercise, type CustomExercise } from '@midfoot/shared';
import { toastUndo } from '@/components';
import { editOpenWorkout, trainingLog } from '@/features/workout/open-workout';
import {
  deleteRecord,
  getRecord,
  getRecords,
  saveRecord,
  saveRecords,
  type Unstamped,
} from '@/sync';

/** Logs and plans know an exercise by its name, so they have to follow it to keep its history. */
function renameEverywhere(from: string, to: string) {
  const workouts = getRecords('workout').flatMap((workout) => {
    const renamed = renameExerciseIn(workout, from, to);
    return renamed === workout ? [] : renamed;
  });
  const plans = getRecords('plan').flatMap((plan) => {
    const days = plan.days.map((day) => renameExerciseIn(day, from, to));
    return days.every((day, index) => day === plan.days[index]) ? [] : { ...plan, days };
  });
  saveRecords('workout', workouts);
  saveRecords('plan', plans);
}

export function saveCustomExercise(exercise: Unstamped<'customExercise'>): void {
  const former = getRecord('customExercise', exercise.id);
  saveRecord('customExercise', exercise);
  if (!former) return;
  if (former.name !== exercise.name) renameEverywhere(former.name, exercise.name);
  editOpenWorkout((open) =>
    open.exercises
      .filter(({ name }) => liftKey(name) === liftKey(former.name))
      .reduce((draft, { key }) => replaceExercise(draft, key, exercise.name, trainingLog()), open),
  );
}

export function deleteCustomExercise(exercise: CustomExercise): void {
  deleteRecord('customExercise', exercise.id);
  toastUndo('Exercise deleted. Your logs keep it', () => saveRecord('customExercise', exercise));
}

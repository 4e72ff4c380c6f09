import {
  addSet,
  asWarmupLift,
  editExercise,
  findExercise,
  insertExercise,
  isTouched,
  removeExercise,
  replaceExercise,
  type DraftExercise,
} from '@midfoot/shared';
import { choose, toastUndo, type Choice } from '@/components';
import { pickExercises } from '@/features/exercises/pick-exercises';
import { startWarmup } from '@/features/warmup/running-warmup';
import type { EditorControls } from './editor-controls';
import { trainingLog } from './open-workout';

export async function showExerciseMenu(
  exercise: DraftExercise,
  index: number,
  { edit, live }: EditorControls,
): Promise<void> {
  const { key, name, notes, measure, sets } = exercise;
  const warmupLift = asWarmupLift(findExercise(name)?.liftType);
  const change = (changes: Partial<DraftExercise>) => () =>
    edit((draft) => editExercise(draft, key, () => changes));

  const replace = () =>
    pickExercises({
      single: true,
      onPick: ([other = name]) =>
        edit((draft) => replaceExercise(draft, key, other, trainingLog())),
    });

  function remove() {
    edit((draft) => removeExercise(draft, key));
    toastUndo(`${name} removed`, () => edit((draft) => insertExercise(draft, index, exercise)));
  }

  const choices: (Choice<() => void> | false)[] = [
    {
      label: 'Add warm-up set',
      icon: 'flame-outline',
      value: () => edit((draft) => addSet(draft, key, { warmup: true })),
    },
    live &&
      warmupLift !== undefined && {
        label: 'Start 5-minute warm-up',
        icon: 'timer-outline',
        value: () => startWarmup(warmupLift),
      },
    notes === undefined && {
      label: 'Add note',
      icon: 'create-outline',
      value: change({ notes: '' }),
    },
    !sets.some(isTouched) && {
      label: measure === 'reps' ? 'Log time, not reps' : 'Log reps, not time',
      icon: 'hourglass-outline',
      value: change({ measure: measure === 'reps' ? 'seconds' : 'reps' }),
    },
    { label: 'Replace exercise', icon: 'swap-horizontal', value: replace },
    { label: 'Remove exercise', icon: 'trash-outline', kind: 'destructive', value: remove },
  ];
  const act = await choose({ title: name, choices: choices.filter((choice) => choice !== false) });
  act?.();
}

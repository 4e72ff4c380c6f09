import {
  addSet,
  asWarmupLift,
  editExercise,
  estimateOneRepMax,
  findExercise,
  insertExercise,
  isCountedSet,
  isTouched,
  rampTo,
  removeExercise,
  replaceExercise,
  rowWeightKg,
  setRows,
  weight,
  type DraftExercise,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { choose, toastUndo, type Choice } from '@/components';
import { pickExercises } from '@/features/exercises/pick-exercises';
import { getPlateKit } from '@/features/plates/plate-kit';
import { startWarmup } from '@/features/warmup/running-warmup';
import { getUnits } from '@/sync';
import type { EditorControls } from './editor-controls';
import { trainingLog } from './open-workout';

const hasRecords = ({ loadKind, previous }: DraftExercise) =>
  loadKind === 'weighted' &&
  previous.some((set) => isCountedSet(set) && estimateOneRepMax(set.weightKg ?? 0, set.reps ?? 0));

/** Offered until the exercise has a warm-up or a ticked set. */
function rampChoice(exercise: DraftExercise, { edit }: EditorControls): Choice<() => void> | false {
  const { key, name, sets, loadKind, measure } = exercise;
  const [first] = setRows(exercise);
  const isUnderWay = sets.some(({ warmup, done }) => warmup || done);
  if (!first || isUnderWay || loadKind !== 'weighted' || measure !== 'reps') return false;
  const workKg = rowWeightKg(first) ?? 0;
  const bar = findExercise(name)?.equipment === 'barbell' ? getPlateKit().bar : 0;
  const ramp = rampTo(workKg, getUnits(), bar);
  return (
    ramp.length > 0 && {
      label: `Warm up to ${weight.format(workKg, getUnits())}`,
      icon: 'trending-up',
      value: () => edit((draft) => ramp.reduce((grown, set) => addSet(grown, key, set), draft)),
    }
  );
}

export async function showExerciseMenu(
  exercise: DraftExercise,
  index: number,
  controls: EditorControls,
): Promise<void> {
  const { edit, live } = controls;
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
    rampChoice(exercise, controls),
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
    live &&
      hasRecords(exercise) && {
        label: 'See history and PRs',
        icon: 'trophy-outline',
        value: () => router.push({ pathname: '/lift', params: { name } }),
      },
    { label: 'Replace exercise', icon: 'swap-horizontal', value: replace },
    { label: 'Remove exercise', icon: 'trash-outline', kind: 'destructive', value: remove },
  ];
  const act = await choose({ title: name, choices: choices.filter((choice) => choice !== false) });
  act?.();
}

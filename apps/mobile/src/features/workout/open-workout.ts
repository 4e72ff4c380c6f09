import {
  draftFromPlanDay,
  draftRepeating,
  emptyDraft,
  type PlanDay,
  type TrainingLog,
  type Workout,
  type WorkoutDraft,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { choose } from '@/components';
import { newId } from '@/platform/ids';
import { today } from '@/platform/today';
import { draftValue, getRecords, useAccountData, useDeviceValue } from '@/sync';
import { stopRest } from './rest';

export const openWorkout = draftValue<WorkoutDraft>('workout');

/** Changes with every keystroke in the workout, so it belongs in a small component. */
export const useOpenWorkout = () => useDeviceValue(openWorkout);

export const useHasOpenWorkout = () => useAccountData(() => openWorkout.get() !== undefined);

export type EditDraft = (change: (draft: WorkoutDraft) => WorkoutDraft) => void;

export const editOpenWorkout: EditDraft = (change) => {
  const draft = openWorkout.get();
  if (draft) openWorkout.set(change(draft));
};

export function closeOpenWorkout(): void {
  openWorkout.set(undefined);
  stopRest();
}

export const trainingLog = (): TrainingLog => ({
  workouts: getRecords('workout'),
  custom: getRecords('customExercise'),
});

export const showOpenWorkout = () => router.navigate('/workout/open');

interface WorkoutSource {
  planDay?: PlanDay;
  repeat?: Workout;
  /** An earlier day, to log a workout after the fact. */
  date?: string;
}

function newDraft({ planDay, repeat, date = today() }: WorkoutSource): WorkoutDraft {
  const start = { id: newId(), date, startedAt: new Date().toISOString() };
  const startedOn = today();
  if (planDay) return { ...draftFromPlanDay(start, planDay, trainingLog()), startedOn };
  if (repeat) return { ...draftRepeating(start, repeat, trainingLog()), startedOn };
  return { ...emptyDraft(start), startedOn };
}

const askAboutOpenWorkout = () =>
  choose({
    title: 'A workout is already open',
    message: 'Finish it first to keep its sets.',
    choices: [
      { value: 'resume', label: 'Resume workout', kind: 'primary' },
      { value: 'replace', label: 'Discard it and start', kind: 'destructive' },
    ],
  });

/** Opens a new workout, empty without a source. It asks first if that would lose an open one. */
export async function startWorkout(source: WorkoutSource = {}): Promise<void> {
  const open = openWorkout.get();
  const answer = open?.exercises.length || open?.notes ? await askAboutOpenWorkout() : 'replace';
  if (answer === 'replace') {
    stopRest();
    openWorkout.set(newDraft(source));
  }
  if (answer) showOpenWorkout();
}

import {
  holdsEntries,
  isBackdated,
  recordSets,
  stopClock,
  workoutFromDraft,
  type WorkoutDraft,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { Button, confirm, EmptyState, goBack, Screen } from '@/components';
import { haptic } from '@/platform/haptics';
import { saveRecord, useAccountData } from '@/sync';
import { afterTick, getBestsToBeat } from './after-tick';
import {
  closeOpenWorkout,
  editOpenWorkout,
  openWorkout,
  startWorkout,
  useOpenWorkout,
} from './open-workout';
import { OpenWorkoutStats } from './open-workout-stats';
import { useRest } from './rest';
import { RestBar } from './rest-bar';
import { RestLengthButton } from './rest-length-button';
import { settleDraft } from './settle-draft';
import { WorkoutEditor } from './workout-editor';

async function discard(draft: WorkoutDraft) {
  const agreed = await confirm({
    title: 'Discard this workout?',
    message: holdsEntries(draft)
      ? 'Its sets will not be saved.'
      : 'No set has been ticked, so there is nothing to save.',
    action: 'Discard',
    cancel: 'Keep going',
    destructive: true,
  });
  if (agreed) goBack();
  return agreed;
}

async function finish(draft: WorkoutDraft) {
  if (!holdsEntries(draft)) return discard(draft);
  const settled = await settleDraft(draft);
  if (!settled) return false;
  const nowMs = Date.now();
  saveRecord('workout', workoutFromDraft(stopClock(settled, nowMs), nowMs));
  haptic('success');
  router.replace(`/workout/${draft.id}?finished=1`);
  return true;
}

export function OpenWorkoutScreen() {
  const draft = useOpenWorkout();
  // The tick is painted first, and the timer that it starts a frame later.
  const rest = useDeferredValue(useRest());
  const bests = useAccountData(getBestsToBeat);
  const [leaving, setLeaving] = useState(false);

  async function closeBy(ending: (draft: WorkoutDraft) => Promise<boolean>) {
    const current = openWorkout.get();
    if (!current || !(await ending(current))) return;
    setLeaving(true);
    closeOpenWorkout();
  }

  if (!draft) {
    return (
      <Screen title="Workout">
        {!leaving && (
          <EmptyState
            icon="barbell-outline"
            title="No workout is open"
            message="Finished workouts are in your log."
            action={{ label: 'Start workout', onPress: startWorkout }}
          />
        )}
      </Screen>
    );
  }

  const live = !isBackdated(draft);
  return (
    <WorkoutEditor
      draft={draft}
      edit={editOpenWorkout}
      live={live}
      onTick={afterTick}
      records={recordSets(draft, bests)}
      title={draft.title || 'Workout'}
      actions={
        <>
          <RestLengthButton />
          <Button compact label="Finish" onPress={() => closeBy(finish)} />
        </>
      }
      above={<OpenWorkoutStats draft={draft} live={live} />}
      below={<Button kind="destructive" label="Discard workout" onPress={() => closeBy(discard)} />}
      footer={rest && <RestBar rest={rest} />}
    />
  );
}

import { draftEditing, workoutFromDraft, type Workout } from '@midfoot/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button, goBack, useDiscardGuard } from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { saveRecord, useRecord } from '@/sync';
import { trainingLog } from './open-workout';
import { settleDraft } from './settle-draft';
import { WorkoutEditor } from './workout-editor';
import { WorkoutFields } from './workout-fields';

function EditWorkout({ workout }: { workout: Workout }) {
  const [untouched] = useState(() => draftEditing(workout, trainingLog()));
  const [draft, edit] = useState(untouched);
  const allowLeaving = useDiscardGuard(draft !== untouched);

  async function save() {
    const settled = await settleDraft(draft);
    if (!settled) return;
    if (settled !== untouched) saveRecord('workout', workoutFromDraft(settled, Date.now()));
    allowLeaving();
    goBack();
  }

  return (
    <WorkoutEditor
      draft={draft}
      edit={edit}
      live={false}
      title="Edit workout"
      actions={<Button compact label="Save" onPress={save} />}
      above={<WorkoutFields draft={draft} edit={edit} />}
    />
  );
}

export function EditWorkoutScreen() {
  const workout = useRecord('workout', useLocalSearchParams<{ id: string }>().id);
  return workout ? <EditWorkout workout={workout} /> : <NotFoundScreen what="workout" />;
}

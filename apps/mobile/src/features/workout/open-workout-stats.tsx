import {
  describeDay,
  draftProgress,
  formatClock,
  loggedSet,
  weight,
  workoutTotals,
  type WorkoutDraft,
} from '@midfoot/shared';
import { useDeferredValue, useState } from 'react';
import { Button, Column, IconButton, Inline, ProgressBar, Sheet, Stat } from '@/components';
import { useClock } from '@/platform/clock';
import { useToday } from '@/platform/today';
import { useRecords, useUnits } from '@/sync';
import { editOpenWorkout } from './open-workout';
import { WorkoutFields } from './workout-fields';

function Elapsed({ startedAt }: { startedAt: string }) {
  const seconds = useClock((nowMs) => Math.floor((nowMs - Date.parse(startedAt)) / 1000));
  return <Stat label="Elapsed" value={formatClock(seconds)} />;
}

export function OpenWorkoutStats({ draft, live }: { draft: WorkoutDraft; live: boolean }) {
  const units = useUnits();
  const today = useToday();
  const [showsDetails, setShowsDetails] = useState(false);
  // A tick or a keystroke is painted first, and the totals a frame later.
  const counted = useDeferredValue(draft);
  const { done, total } = draftProgress(counted);
  const exercises = counted.exercises.map(({ name, sets }) => ({
    name,
    sets: sets.map(loggedSet),
  }));
  const { volumeKg } = workoutTotals({ exercises }, useRecords('customExercise'));

  return (
    <Column>
      {/* Columns of one width, so that the running clock does not nudge its neighbours. */}
      <Inline gap="none">
        <Column grow>
          {live ? (
            <Elapsed startedAt={draft.startedAt} />
          ) : (
            <Stat label="Date" value={describeDay(draft.date, today)} />
          )}
        </Column>
        <Column grow>
          <Stat label="Sets" value={done} unit={`of ${total}`} />
        </Column>
        <Column grow>
          <Stat label="Volume" {...weight.figure(volumeKg, units, 0)} />
        </Column>
        <IconButton
          icon="create-outline"
          tone="soft"
          label="Edit name, date and notes"
          onPress={() => setShowsDetails(true)}
        />
      </Inline>
      <ProgressBar label="Sets done" share={done / total} tone="good" height={3} />
      {showsDetails && (
        <Sheet title="Workout details" onClose={() => setShowsDetails(false)}>
          <WorkoutFields draft={draft} edit={editOpenWorkout} />
          <Button label="Done" onPress={() => setShowsDetails(false)} />
        </Sheet>
      )}
    </Column>
  );
}

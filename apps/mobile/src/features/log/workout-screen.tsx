import {
  formatDay,
  formatMinutes,
  weight,
  workoutMinutes,
  workoutTitle,
  workoutTotals,
} from '@midfoot/shared';
import { router, useLocalSearchParams } from 'expo-router';
import {
  BelowFold,
  Button,
  Column,
  Inline,
  Screen,
  Section,
  Stat,
  Stats,
  Text,
} from '@/components';
import { usePersonalRecords } from '@/features/rewards/use-rewards';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useDeletable } from '@/features/shell/use-deletable';
import { startWorkout } from '@/features/workout/open-workout';
import { useRecords, useUnits } from '@/sync';
import { Confetti } from './confetti';
import { LoggedExercise } from './logged-exercise';
import { PointsEarned, RecordsSet } from './workout-rewards';

const EXERCISES_IN_VIEW = 3;

/** A saved workout. Straight after Finish it is also the summary. */
export function WorkoutScreen() {
  const { id, finished } = useLocalSearchParams<{ id: string; finished?: string }>();
  const [workout, remove] = useDeletable('workout', id, 'Workout deleted');
  const units = useUnits();
  const custom = useRecords('customExercise');
  const records = usePersonalRecords().filter((one) => one.workoutId === id && !one.imported);
  if (!workout) return <NotFoundScreen what="workout" />;

  const { sets, volumeKg } = workoutTotals(workout, custom);
  const minutes = workoutMinutes(workout);
  return (
    <Screen
      title="Workout"
      width="form"
      // Nothing is in the header: a double tap on Finish or Save would land on it.
      footer={
        <Inline wrap>
          <Button
            kind="secondary"
            icon="create-outline"
            label="Edit"
            aria-label="Edit workout"
            onPress={() => router.push(`/workout/${id}/edit`)}
          />
          {finished ? (
            <Button grow label="Done" onPress={() => router.dismissTo('/train?view=log')} />
          ) : (
            <Button
              grow
              icon="repeat"
              label="Repeat workout"
              onPress={() => startWorkout({ repeat: workout })}
            />
          )}
        </Inline>
      }
    >
      {!!finished && <PointsEarned workout={workout} records={records.length} />}
      <Column gap="xs">
        <Text role="heading" aria-level={2} kind="title">
          {workoutTitle(workout, custom)}
        </Text>
        <Text kind="small" tone="faint">
          {formatDay(workout.date, 'EEEE d MMMM yyyy')}
          {workout.importId ? ' · Imported' : ''}
        </Text>
        {workout.notes ? <Text tone="soft">{workout.notes}</Text> : null}
      </Column>
      <Stats>
        {!!minutes && <Stat label="Duration" value={formatMinutes(Math.max(1, minutes))} />}
        <Stat label="Sets" value={sets} />
        <Stat label="Volume" {...weight.figure(volumeKg, units, 0)} />
      </Stats>
      {records.length > 0 && <RecordsSet records={records} />}
      <Section title="Exercises">
        {workout.exercises.map((exercise, index) => (
          <BelowFold key={index} when={index >= EXERCISES_IN_VIEW}>
            <LoggedExercise exercise={exercise} />
          </BelowFold>
        ))}
      </Section>
      {!finished && <Button kind="destructive" label="Delete workout" onPress={remove} />}
      {!!finished && records.length > 0 && <Confetti />}
    </Screen>
  );
}

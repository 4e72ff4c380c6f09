import { weekdayOf } from '@midfoot/shared';
import { router } from 'expo-router';
import { Button, Card, Column, Inline, Text } from '@/components';
import { useScheduledDay } from '@/features/plans/plan-actions';
import { showOpenWorkout, startWorkout, useHasOpenWorkout } from '@/features/workout/open-workout';
import { useToday } from '@/platform/today';
import { useRecords } from '@/sync';

/** Today's plan day, until a workout of that name has been logged. */
function useDayToTrain() {
  const today = useToday();
  const day = useScheduledDay(weekdayOf(today))?.day;
  const workouts = useRecords('workout');
  const isDone = workouts.some(({ date, title }) => date === today && title === day?.label);
  return isDone ? undefined : day;
}

export function StartActions() {
  const isOpen = useHasOpenWorkout();
  const planDay = useDayToTrain();
  return (
    <Column>
      {planDay && !isOpen && (
        <Card>
          <Column gap="xs">
            <Text kind="caps" tone="faint">
              On today’s schedule
            </Text>
            <Text kind="title">{planDay.label}</Text>
            <Text kind="small" tone="soft" numberOfLines={2}>
              {planDay.exercises.map(({ name }) => name).join(', ')}
            </Text>
          </Column>
          <Button
            icon="play"
            label="Start today’s workout"
            onPress={() => startWorkout({ planDay })}
          />
        </Card>
      )}
      <Inline wrap>
        {isOpen ? (
          <Button grow label="Resume workout" onPress={showOpenWorkout} />
        ) : (
          <Button
            grow
            kind={planDay ? 'secondary' : 'primary'}
            label={planDay ? 'Empty workout' : 'Start workout'}
            onPress={startWorkout}
          />
        )}
        <Button
          grow
          kind="secondary"
          label="Log cardio"
          onPress={() => router.push('/cardio/new')}
        />
      </Inline>
    </Column>
  );
}

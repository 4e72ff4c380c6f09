import { countOf, listOf, WEEKDAY_NAMES } from '@midfoot/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { Button, Column, Inline, Screen, Text } from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useDeletable } from '@/features/shell/use-deletable';
import { startWorkout } from '@/features/workout/open-workout';
import { putOnSchedule, useScheduledWeek } from './plan-actions';
import { PlanDays } from './plan-days';

export function PlanScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [plan, remove] = useDeletable('plan', id, 'Plan deleted');
  const week = useScheduledWeek();
  if (!plan) return <NotFoundScreen what="plan" />;

  const weekdays = WEEKDAY_NAMES.filter((_, at) => week[at]?.plan === plan);
  const isScheduled = plan.days.every((day) => week.some((scheduled) => scheduled?.day === day));
  return (
    <Screen
      title="Plan"
      width="form"
      footer={
        <Inline wrap>
          <Button
            grow={isScheduled}
            kind="secondary"
            icon="create-outline"
            label="Edit"
            aria-label="Edit plan"
            onPress={() => router.push(`/plan/${id}/edit`)}
          />
          {!isScheduled && (
            <Button grow label="Put on my schedule" onPress={() => putOnSchedule(plan)} />
          )}
        </Inline>
      }
    >
      <Column gap="xs">
        <Text role="heading" aria-level={2} kind="title">
          {plan.goal}
        </Text>
        <Text tone="soft">
          {countOf(plan.daysPerWeek, 'day')} a week
          {weekdays.length > 0 && ` · ${listOf(weekdays.map((name) => name.slice(0, 3)))}`}
        </Text>
      </Column>
      <PlanDays
        days={plan.days}
        actionFor={(planDay) => (
          <Button
            compact
            kind="secondary"
            label="Start"
            aria-label={`Start ${planDay.label}`}
            onPress={() => startWorkout({ planDay })}
          />
        )}
      />
      <Button kind="destructive" label="Delete plan" onPress={remove} />
    </Screen>
  );
}

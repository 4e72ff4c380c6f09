import { countOf } from '@midfoot/shared';
import { router } from 'expo-router';
import { Button, Card, Column, EmptyState, Inline, Scroll, Section, Tag, Text } from '@/components';
import { useRecords } from '@/sync';
import { useScheduledWeek } from './plan-actions';

export function PlansView() {
  const plans = useRecords('plan');
  const week = useScheduledWeek();
  return (
    <Scroll>
      <Inline wrap>
        <Button
          grow
          icon="sparkles"
          label="Generate"
          onPress={() => router.push('/plan/generate')}
        />
        <Button
          grow
          kind="secondary"
          label="Write a plan"
          onPress={() => router.push('/plan/new')}
        />
      </Inline>
      {plans.length ? (
        <Section title="Your plans">
          {plans.map((plan) => (
            <Card key={plan.id} onPress={() => router.push(`/plan/${plan.id}`)}>
              <Column gap="xs">
                <Text kind="heading" numberOfLines={2}>
                  {plan.goal}
                </Text>
                <Text kind="small" tone="soft">
                  {plan.days.map(({ label }) => label).join(' · ')}
                </Text>
              </Column>
              <Inline wrap>
                <Tag label={`${countOf(plan.daysPerWeek, 'day')} a week`} />
                {week.some((scheduled) => scheduled?.plan === plan) && (
                  <Tag tone="good" icon="calendar" label="On your schedule" />
                )}
              </Inline>
            </Card>
          ))}
        </Section>
      ) : (
        <EmptyState
          icon="clipboard-outline"
          title="No plans yet"
          message="Let the coach build one around your goal and equipment, or write your own."
        />
      )}
    </Scroll>
  );
}

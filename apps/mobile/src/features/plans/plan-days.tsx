import { countOf, type PlanDay } from '@midfoot/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Inline, Text } from '@/components';

export function describePlanDay({ exercises }: PlanDay): string {
  const sets = exercises.reduce((total, exercise) => total + exercise.sets, 0);
  return `${countOf(exercises.length, 'exercise')} · ${countOf(sets, 'set')}`;
}

interface PlanDaysProps {
  days: readonly PlanDay[];
  /** A compact button beside a day's name. */
  actionFor?: (day: PlanDay) => ReactNode;
}

/** A card for each day of a plan, saved or not. */
export function PlanDays({ days, actionFor }: PlanDaysProps) {
  return (
    <Column>
      {days.map((day, dayIndex) => (
        <Card key={dayIndex}>
          <Inline>
            <Column gap="none" grow>
              <Text role="heading" aria-level={3} kind="heading">
                {day.label}
              </Text>
              <Text kind="small" tone="faint">
                {describePlanDay(day)}
              </Text>
            </Column>
            {actionFor?.(day)}
          </Inline>
          <Column gap="sm">
            {day.exercises.map(({ name, sets, reps }, index) => (
              <Inline key={index} gap="md" align="flex-start">
                <Text style={styles.name}>{name}</Text>
                <Text tone="soft" style={styles.prescription}>
                  {sets} × {reps}
                </Text>
              </Inline>
            ))}
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  prescription: { maxWidth: '45%', textAlign: 'right' },
});

import {
  daysBetween,
  describeDay,
  oneRepMax,
  weight,
  type LiftHistory,
  type Units,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { Column, Icon, Inline, Row, Text } from '@/components';
import { useToday } from '@/platform/today';
import { useUnits } from '@/sync';

const DAYS_IN_GOLD = 14;

const unbroken = (text: string) => text.replace(' ', '\u00A0');

export const loadAndReps = (set: { weightKg: number; reps: number }, units: Units) =>
  `${weight.format(set.weightKg, units)} × ${set.reps}`;

export function LiftRow({ lift: { name, best, heaviestSingle } }: { lift: LiftHistory }) {
  const units = useUnits();
  const today = useToday();
  const isFresh = daysBetween(best.date, today) < DAYS_IN_GOLD;
  const single =
    heaviestSingle && `Heaviest single ${unbroken(weight.format(heaviestSingle.weightKg, units))}`;
  return (
    <Row
      title={name}
      detail={single ?? loadAndReps(best, units)}
      onPress={() => router.push({ pathname: '/lift', params: { name } })}
      value={
        <Column gap="none" align="flex-end">
          <Inline gap="xs">
            {isFresh && <Icon name="trophy" size={13} tone="gold" />}
            <Text kind="strong" tone={isFresh ? 'gold' : 'ink'}>
              {oneRepMax.format(best.est1RM, units)}
            </Text>
          </Inline>
          <Text kind="small" tone="faint">
            {describeDay(best.date, today)}
          </Text>
        </Column>
      }
    />
  );
}

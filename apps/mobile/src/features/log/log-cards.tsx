import {
  countOf,
  describeDay,
  distance,
  formatClock,
  formatMinutes,
  formatPace,
  weight,
  workoutMinutes,
  workoutTitle,
  workoutTotals,
  type CardioEntry,
  type Workout,
} from '@midfoot/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Column, Icon, IconTile, Inline, Tag, Text, type IconName } from '@/components';
import { CARDIO_KINDS } from '@/features/cardio/cardio-kinds';
import { usePersonalRecords } from '@/features/rewards/use-rewards';
import { useToday } from '@/platform/today';
import { useRecords, useUnits } from '@/sync';

interface LogCardProps {
  icon: IconName;
  title: string;
  date: string;
  tag?: ReactNode;
  summary?: string;
  /** A figure that has no text is left out. */
  figures: [icon: IconName, text: string | null | undefined | 0][];
  href: string;
}

function LogCard({ icon, title, date, tag, summary, figures, href }: LogCardProps) {
  const today = useToday();
  return (
    <Card onPress={() => router.navigate(href)}>
      <Inline gap="md">
        <IconTile name={icon} />
        <Column gap="none" grow>
          <Text kind="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text kind="small" tone="faint">
            {describeDay(date, today)}
          </Text>
        </Column>
        {tag}
      </Inline>
      {summary ? (
        <Text kind="small" tone="soft" numberOfLines={2}>
          {summary}
        </Text>
      ) : null}
      <Inline wrap gap="md">
        {figures.map(([name, text]) =>
          text ? (
            <Inline key={name} gap="xs">
              <Icon name={name} size={14} tone="faint" />
              <Text kind="label">{text}</Text>
            </Inline>
          ) : null,
        )}
      </Inline>
    </Card>
  );
}

export function WorkoutCard({ workout }: { workout: Workout }) {
  const units = useUnits();
  const custom = useRecords('customExercise');
  const records = usePersonalRecords().filter(
    ({ workoutId, imported }) => workoutId === workout.id && !imported,
  ).length;
  const { sets, volumeKg } = workoutTotals(workout, custom);
  const minutes = Math.round(workoutMinutes(workout) ?? 0);
  return (
    <LogCard
      icon="barbell-outline"
      title={workoutTitle(workout, custom)}
      date={workout.date}
      tag={records > 0 && <Tag tone="gold" icon="trophy" label={countOf(records, 'PR')} />}
      summary={workout.exercises.map(({ name }) => name).join(', ')}
      figures={[
        ['time-outline', minutes && formatMinutes(minutes)],
        ['barbell-outline', volumeKg && weight.format(volumeKg, units, 0)],
        ['layers-outline', countOf(sets, 'set')],
      ]}
      href={`/workout/${workout.id}`}
    />
  );
}

export function CardioCard({ entry }: { entry: CardioEntry }) {
  const units = useUnits();
  const { icon, title } = CARDIO_KINDS[entry.type];
  return (
    <LogCard
      icon={icon}
      title={title}
      date={entry.date}
      summary={entry.notes}
      figures={[
        ['time-outline', entry.durationMin && formatClock(entry.durationMin * 60)],
        ['navigate-outline', entry.distanceKm && distance.format(entry.distanceKm, units)],
        ['speedometer-outline', formatPace(entry, units)],
        ['heart-outline', entry.avgHr && `${entry.avgHr} bpm`],
      ]}
      href={`/cardio/${entry.id}`}
    />
  );
}

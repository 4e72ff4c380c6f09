import {
  AI_ESTIMATE,
  BADGE_CODES,
  currentStreak,
  daysBetween,
  formatDay,
  formatNumber,
  formScores,
  LIFT_LABELS,
  scoreBand,
  totalPoints,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Inline, scoreTone, Text, type IconName } from '@/components';
import { useBadges, usePointEvents } from '@/features/rewards/use-rewards';
import { useToday } from '@/platform/today';
import { useRecords } from '@/sync';
import { space, type Tone } from '@/theme';

interface TileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  unit?: string;
  detail: string;
  href: string;
}

function Tile({ icon, tone, label, value, unit, detail, href }: TileProps) {
  return (
    <Card
      aria-label={`${label}: ${[value, unit, detail].filter(Boolean).join(', ')}`}
      onPress={() => router.navigate(href)}
      style={styles.tile}
    >
      <Inline justify="space-between" gap="xs">
        <Text kind="caps" tone="faint" style={styles.label}>
          {label}
        </Text>
        <Icon name={icon} size={16} tone={tone ?? 'faint'} />
      </Inline>
      <Column gap="none">
        <Inline wrap align="baseline" style={styles.figure}>
          <Text kind="display">{value}</Text>
          {unit ? (
            <Text kind="label" tone={tone}>
              {unit}
            </Text>
          ) : null}
        </Inline>
        <Text kind="small" tone="soft">
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

export function PointsTile() {
  const events = usePointEvents();
  const badges = useBadges();
  const streak = currentStreak(events, useToday());
  return (
    <Tile
      icon="trophy"
      tone={badges.length ? 'gold' : undefined}
      label="Points"
      value={formatNumber(totalPoints(events))}
      detail={
        streak > 1 ? `${streak}-day streak` : `${badges.length} of ${BADGE_CODES.length} badges`
      }
      href="/rewards"
    />
  );
}

export function FormScoreTile() {
  const today = useToday();
  const latest = formScores(useRecords('formAnalysis')).at(-1);
  const tile = { icon: 'videocam', label: 'Form score' } as const;
  if (!latest)
    return <Tile {...tile} value="–" detail="Film your first lift" href="/analysis/new" />;
  return (
    <Tile
      {...tile}
      tone={scoreTone(latest.value)}
      value={String(latest.value)}
      unit={latest.estimated ? AI_ESTIMATE : scoreBand(latest.value)}
      detail={`${LIFT_LABELS[latest.liftType]} · ${formatDay(latest.date, daysBetween(latest.date, today) < 365 ? 'd MMM' : 'MMM yyyy')}`}
      href={`/analysis/${latest.analysisId}`}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  label: { flexShrink: 1 },
  figure: { columnGap: space.xs, rowGap: 0 },
});

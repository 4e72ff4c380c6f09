import type { AnalysisStatus } from '@midfoot/shared';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, Column, Icon, Inline, ProgressBar, Text } from '@/components';
import { space, usePalette } from '@/theme';

const STEPS = [
  { status: 'uploading', name: 'Uploading', detail: 'Sending your clip' },
  { status: 'queued', name: 'Queued', detail: 'Waiting its turn' },
  { status: 'analyzing', name: 'Analyzing', detail: 'Measuring and scoring each rep' },
] as const;

interface StatusCardProps {
  status: AnalysisStatus;
  /** The weight and reps. */
  set?: string;
  /** The share of the clip that has been sent. */
  share?: number;
  /** Nothing is moving, for want of a connection or after a failure. */
  stalled?: boolean;
}

/** Where an unfinished analysis stands among its steps. */
export function StatusCard({ status, set, share, stalled }: StatusCardProps) {
  const palette = usePalette();
  const current = STEPS.findIndex((step) => step.status === status);
  const mark = (index: number) => {
    if (index < current) return <Icon name="checkmark-circle" size={24} tone="good" />;
    if (index > current) return <Icon name="ellipse-outline" size={24} tone="faint" />;
    if (stalled) return <Icon name="pause-circle" size={24} tone="caution" />;
    return <ActivityIndicator aria-hidden color={palette.accent} />;
  };
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Text kind="caps" tone="faint">
          Step {current + 1} of {STEPS.length}
        </Text>
        <Inline justify="space-between" align="baseline">
          <Text role="heading" aria-level={2} aria-live="polite" kind="display">
            {STEPS[current]?.name}
          </Text>
          {share !== undefined && (
            <Text kind="heading" tone="accent" tabular>
              {Math.round(share * 100)}%
            </Text>
          )}
        </Inline>
        {set ? <Text tone="soft">{set}</Text> : null}
      </Column>
      {share !== undefined && <ProgressBar label="Upload progress" share={share} />}
      {STEPS.map(({ name, detail }, index) => (
        <Inline key={name} gap="md">
          <View style={styles.mark}>{mark(index)}</View>
          <Text tone={index === current ? 'ink' : 'faint'} style={styles.step}>
            {detail}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  mark: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center' },
  step: { flex: 1 },
});

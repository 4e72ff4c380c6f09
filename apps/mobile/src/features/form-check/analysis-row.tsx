import {
  AI_ESTIMATE,
  describeDay,
  describeFilmedSet,
  dotted,
  faultsOf,
  isEstimated,
  LIFT_LABELS,
  NO_LIFT_DETECTED,
  type FormAnalysis,
} from '@midfoot/shared';
import { StyleSheet } from 'react-native';
import { Card, Column, ScoreGauge, Tag, Text } from '@/components';
import { StoredPicture } from '@/features/media/picture';
import { useToday } from '@/platform/today';
import { useUnits } from '@/sync';
import { space } from '@/theme';

function headline(analysis: FormAnalysis): string | undefined {
  const { status, error, measurement } = analysis;
  if (measurement?.looksLike) return 'Looks like another lift';
  if (status === 'failed') return error === NO_LIFT_DETECTED ? error : 'Open it to retry';
  if (status !== 'done') return undefined;
  if (isEstimated(analysis)) return AI_ESTIMATE;
  const [worst] = faultsOf(measurement);
  return worst ? `Work on: ${worst.title.toLowerCase()}` : 'No faults seen';
}

function Outcome({ analysis: { status, score } }: { analysis: FormAnalysis }) {
  if (status === 'done' && score !== undefined) return <ScoreGauge score={score} />;
  if (status === 'failed') return <Tag label="Failed" tone="bad" />;
  return <Tag label={status === 'queued' ? 'Queued' : 'Analyzing'} tone="accent" />;
}

export function AnalysisRow({
  analysis,
  onPress,
}: {
  analysis: FormAnalysis;
  onPress: () => void;
}) {
  const units = useUnits();
  const today = useToday();
  const unbrokenSet = describeFilmedSet(analysis, units)?.replaceAll(' ', '\u00A0');
  const note = headline(analysis);
  return (
    <Card onPress={onPress} style={styles.card}>
      <StoredPicture path={analysis.thumbPath} icon="videocam-outline" style={styles.thumbnail} />
      <Column gap="none" grow>
        <Text kind="strong">{LIFT_LABELS[analysis.liftType]}</Text>
        <Text kind="small" tone="soft">
          {dotted(describeDay(analysis.date, today), unbrokenSet)}
        </Text>
        {note ? (
          <Text kind="small" tone="faint" numberOfLines={3}>
            {note}
          </Text>
        ) : null}
      </Column>
      <Outcome analysis={analysis} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  thumbnail: { width: 60, height: 68 },
});

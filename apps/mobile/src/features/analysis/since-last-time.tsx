import {
  compareMeasurements,
  describeDay,
  describeScore,
  describeFilmedSet,
  dotted,
  formatChange,
  isSameLift,
  type FormAnalysis,
} from '@midfoot/shared';
import { Row, Rows, Section, Text } from '@/components';
import { CheckChangeRow } from '@/features/compare/check-changes';
import { openCompare } from '@/features/compare/pair';
import { useToday } from '@/platform/today';
import { useRecords, useUnits } from '@/sync';

/** What improved or slipped against the previous check of the same lift. */
export function SinceLastTime({ analysis }: { analysis: FormAnalysis }) {
  const analyses = useRecords('formAnalysis');
  const units = useUnits();
  const today = useToday();
  const previous = analyses
    .slice(analyses.indexOf(analysis) + 1)
    .find((other) => other.status === 'done' && isSameLift(other, analysis));
  if (!previous?.measurement || !analysis.measurement) return null;

  const { checks, scoreChange } = compareMeasurements(previous.measurement, analysis.measurement);
  const changed = checks.filter(({ trend }) => trend !== 'same');
  return (
    <Section title="Since last time">
      <Rows>
        <Row
          title={`Last time: ${describeScore(previous)}`}
          detail={dotted(describeDay(previous.date, today), describeFilmedSet(previous, units))}
          value={
            scoreChange ? (
              <Text kind="heading" tone={scoreChange > 0 ? 'good' : 'caution'}>
                {formatChange(scoreChange)}
              </Text>
            ) : undefined
          }
          onPress={() => openCompare('video', previous.id, analysis.id)}
        />
        {changed.map((change) => (
          <CheckChangeRow key={change.id} change={change} />
        ))}
        {changed.length === 0 && (
          <Row
            title={checks.length ? 'Much the same' : 'Nothing to compare'}
            detail={
              checks.length
                ? 'No check that both videos show has changed.'
                : 'The videos show different checks. Film from the same spot each time.'
            }
          />
        )}
      </Rows>
    </Section>
  );
}

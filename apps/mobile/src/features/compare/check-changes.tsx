import {
  compareMeasurements,
  dotted,
  figureOf,
  isSameLift,
  listOf,
  type CheckChange,
  type FormAnalysis,
} from '@midfoot/shared';
import { Row, Rows, Section, Tag, Text } from '@/components';
import { RESULTS } from '@/features/analysis/check-results';

const TRENDS = {
  improved: { label: 'Improved', tone: 'good', icon: 'arrow-up' },
  slipped: { label: 'Slipped', tone: 'caution', icon: 'arrow-down' },
  same: { label: 'Same' },
} as const;

function describeChange({ before, after }: CheckChange): string {
  const [was, is] = [before, after].map(({ result }) => RESULTS[result].label);
  return dotted(
    was === is ? `${is} both times` : `${was} → ${is}`,
    !!before.evidence &&
      !!after.evidence &&
      `${figureOf(before.evidence)} → ${figureOf(after.evidence)}`,
  );
}

export function CheckChangeRow({ change }: { change: CheckChange }) {
  return (
    <Row
      title={change.title}
      detail={describeChange(change)}
      value={<Tag {...TRENDS[change.trend]} />}
    />
  );
}

/** Check by check, on only what both videos show. */
export function CheckChanges({ before, after }: { before: FormAnalysis; after: FormAnalysis }) {
  const { checks = [], notCompared = [] } =
    isSameLift(before, after) && before.measurement && after.measurement
      ? compareMeasurements(before.measurement, after.measurement)
      : {};
  const why = isSameLift(before, after)
    ? 'No check shows in both videos. Film from the same spot each time.'
    : 'Checks are compared only between two sets of the same lift.';
  return (
    <Section title="What changed">
      <Rows>
        {checks.map((change) => (
          <CheckChangeRow key={change.id} change={change} />
        ))}
        {checks.length === 0 && <Row title="Nothing to compare" detail={why} />}
      </Rows>
      {notCompared.length > 0 && (
        <Text kind="small" tone="faint">
          Seen in only one video, so not compared:{' '}
          {listOf(notCompared.map(({ title }) => title.toLowerCase()))}.
        </Text>
      )}
    </Section>
  );
}

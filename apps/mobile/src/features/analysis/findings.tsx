import { countOf, faultsOf, figureOf, type MeasuredCheck, type Measurement } from '@midfoot/shared';
import { Icon, Row, Rows, Section, Text } from '@/components';
import { RESULTS } from './check-results';

/** Checks that one change of filming would bring into view share a row. */
function byRemedy(checks: MeasuredCheck[]) {
  const titles = new Map<string, string[]>();
  for (const { title, finding, howToFilm } of checks) {
    const remedy = `${finding} ${howToFilm ?? ''}`;

    titles.set(remedy, [...(titles.get(remedy) ?? []), title]);
  }
  return [...titles];
}

interface FindingsProps {
  measurement: Measurement;
  onShow: (check: MeasuredCheck) => void;
}

/** Every check of the lift. One that was seen leads to its moment in the video. */
export function Findings({ measurement, onShow }: FindingsProps) {
  const faults = faultsOf(measurement);
  const passed = measurement.checks.filter(({ result }) => result === 'pass');
  const unseen = measurement.checks.filter(({ result }) => result === 'not-seen');
  const isScored = measurement.score !== null;
  const show = (check: MeasuredCheck) => (check.evidence ? () => onShow(check) : undefined);
  return (
    <>
      {faults.length > 0 && (
        <Section title={isScored ? 'Where the points went' : 'Faults seen'}>
          <Rows>
            {faults.map((check) => {
              const { label, tone, icon } = RESULTS[check.result];
              return (
                <Row
                  key={check.id}
                  leading={<Icon name={icon} tone={tone} size={22} />}
                  title={check.title}
                  detail={`${label} fault. ${check.finding}`}
                  value={
                    isScored && (
                      <Text kind="heading" tone={tone}>
                        −{check.pointsLost}
                      </Text>
                    )
                  }
                  onPress={show(check)}
                />
              );
            })}
          </Rows>
        </Section>
      )}
      {passed.length > 0 && (
        <Section title={`${countOf(passed.length, 'check')} passed`}>
          <Rows>
            {passed.map((check) => (
              <Row
                key={check.id}
                leading={<Icon name={RESULTS.pass.icon} tone={RESULTS.pass.tone} size={22} />}
                title={check.title}
                value={check.evidence ? figureOf(check.evidence) : undefined}
                onPress={show(check)}
              />
            ))}
          </Rows>
        </Section>
      )}
      {unseen.length > 0 && (
        <Section title="Not seen in this video">
          <Rows>
            {byRemedy(unseen).map(([remedy, titles]) => (
              <Row
                key={remedy}
                leading={<Icon name={RESULTS['not-seen'].icon} tone="faint" size={22} />}
                title={titles.join('\n')}
                detail={remedy}
              />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}

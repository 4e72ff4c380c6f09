import { listOf, NONE_NEEDED, type FormAnalysis } from '@midfoot/shared';
import { Card, Row, Rows, Section } from '@/components';
import { Bullets } from './bullets';

export const RISKS = {
  low: {
    label: 'Low risk',
    tone: 'good',
    icon: 'shield-outline',
    meaning: 'Nothing risky was seen, which is not the same as safe.',
  },
  moderate: {
    label: 'Moderate risk',
    tone: 'caution',
    icon: 'alert-circle',
    meaning: 'Work on this before you add weight.',
  },
  high: {
    label: 'High risk',
    tone: 'bad',
    icon: 'warning',
    meaning: 'Go lighter until this is fixed.',
  },
} as const;

export const notAssessed = ({ measurement }: FormAnalysis) =>
  measurement?.notAssessed.length ? `Not assessed: ${listOf(measurement.notAssessed)}.` : '';

export function Safety({ analysis }: { analysis: FormAnalysis }) {
  const { label, meaning, icon, tone } = RISKS[analysis.riskLevel];
  return (
    <>
      <Section title="Risk level">
        <Rows>
          <Row
            icon={icon}
            tone={tone}
            title={label}
            detail={`${meaning} ${notAssessed(analysis)}`}
          />
        </Rows>
      </Section>
      <Section title="Safety concerns">
        <Card>
          <Bullets items={analysis.safetyConcerns} />
        </Card>
      </Section>
      <Section title="Gear">
        <Rows>
          {analysis.gear.map(({ item, reason }) => (
            <Row
              key={item}
              icon={item === NONE_NEEDED ? undefined : 'bag-handle-outline'}
              title={item}
              detail={reason}
            />
          ))}
        </Rows>
      </Section>
    </>
  );
}

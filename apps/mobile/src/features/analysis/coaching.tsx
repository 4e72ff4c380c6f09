import type { Cue, FormAnalysis } from '@midfoot/shared';
import { Card, CheckRow, Row, Rows, Section, Text } from '@/components';
import { CoachProse } from '@/features/coach';
import { AddCorrectives } from '@/features/plans/add-correctives';
import { saveRecord } from '@/sync';
import { Bullets } from './bullets';

function Checklist({ analysis }: { analysis: FormAnalysis }) {
  const { cues, measurement } = analysis;
  const tick = (ticked: Cue, checked: boolean) =>
    saveRecord('formAnalysis', {
      ...analysis,
      cues: cues.map((cue) => (cue === ticked ? { ...cue, checked } : cue)),
    });
  return (
    <Section title="Technique checklist">
      <Rows>
        {cues.map((cue) => {
          const fault = measurement?.checks.find(({ id }) => id === cue.checkId);
          return (
            <CheckRow
              key={cue.text}
              title={cue.text}
              detail={fault && `From this set: ${fault.title.toLowerCase()}`}
              checked={cue.checked}
              onChange={(checked) => tick(cue, checked)}
            />
          );
        })}
      </Rows>
    </Section>
  );
}

export function Coaching({ analysis }: { analysis: FormAnalysis }) {
  const { summary, suggestions, improvements, observations, correctives } = analysis;
  return (
    <>
      <CoachProse text={summary} tone="soft" />
      <Section title="Suggestions">
        <Card>
          <Bullets numbered items={suggestions} />
        </Card>
      </Section>
      <Section title="Areas to improve">
        <Card>
          <Bullets items={improvements} />
        </Card>
      </Section>
      {observations.length > 0 && (
        <Section title="AI observations">
          <Card>
            <Bullets items={observations} />
            <Text kind="small" tone="faint">
              What the AI saw in a few still frames. These were not measured, and cost no points.
            </Text>
          </Card>
        </Section>
      )}
      <Checklist analysis={analysis} />
      <Section title="Corrective exercises">
        <Rows>
          {correctives.map(({ name, sets, reps, reason }) => (
            <Row
              key={name}
              title={name}
              detail={reason}
              value={sets ? `${sets} × ${reps}` : undefined}
            />
          ))}
        </Rows>
        <AddCorrectives analysis={analysis} />
      </Section>
    </>
  );
}

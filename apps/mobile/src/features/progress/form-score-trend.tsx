import {
  AI_ESTIMATE,
  formScoresByLift,
  LIFT_LABELS,
  scoreBand,
  type FormScore,
  type LiftType,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Chips, liftOption, Row, Rows, Section, Text } from '@/components';
import { TimeChart, useRange } from '@/components/charts';
import { useRecords } from '@/sync';

function ScoreChart({ liftType, scores }: { liftType: LiftType; scores: FormScore[] }) {
  const range = useRange(scores);
  return (
    <>
      <TimeChart
        label={`${LIFT_LABELS[liftType]} form scores`}
        series={scores}
        range={range}
        ceiling={100}
        describe={({ value, estimated }) =>
          `${value}, ${estimated ? AI_ESTIMATE : scoreBand(value)}`
        }
      />
      {scores.some((score) => score.estimated) && (
        <Text kind="small" tone="faint">
          A hollow dot is an AI estimate, not a measured score.
        </Text>
      )}
    </>
  );
}

export function FormScoreTrend() {
  const lifts = formScoresByLift(useRecords('formAnalysis'));
  const [picked, setPicked] = useState<LiftType>();
  const shown = lifts.find(({ liftType }) => liftType === picked) ?? lifts[0];
  return (
    <Section title="Form scores">
      {shown ? (
        <>
          <Chips
            hideLabel
            label="Lift"
            options={lifts.map(({ liftType }) => liftOption(liftType))}
            value={shown.liftType}
            onChange={setPicked}
          />
          <ScoreChart {...shown} />
        </>
      ) : (
        <Rows>
          <Row
            icon="videocam-outline"
            title="No form scores yet"
            detail="Film a lift, and follow its score over time."
            onPress={() => router.push('/analysis/new')}
          />
        </Rows>
      )}
    </Section>
  );
}

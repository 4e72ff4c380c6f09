import {
  AI_ESTIMATE,
  capitalize,
  describeDay,
  describeFilmedSet,
  dotted,
  isEstimated,
  scoreBand,
  type FormAnalysis,
} from '@midfoot/shared';
import { useState } from 'react';
import { Card, Column, Inline, ScoreGauge, scoreTone, Tag, Text } from '@/components';
import { CoachProse } from '@/features/coach';
import { useToday } from '@/platform/today';
import { useUnits } from '@/sync';
import { notAssessed, RISKS } from './safety';
import { Voiceover } from './voiceover';

const VIEWS = { side: 'the side', oblique: 'an angle', front: 'the front', rear: 'behind' };

function basisOf(analysis: FormAnalysis): string {
  if (isEstimated(analysis)) return 'Too little could be measured, so the AI estimated this score.';
  const { view, checks = [] } = analysis.measurement ?? {};
  const seen = checks.filter(({ result }) => result !== 'not-seen');
  return `Measured on ${seen.length} of ${checks.length} checks${view ? `, from ${VIEWS[view]}` : ''}.`;
}

/** The score, its band and the risk level, with what they do and do not rest on. */
export function Verdict({ analysis }: { analysis: FormAnalysis }) {
  const { score = 0, riskLevel, date, voiceoverText } = analysis;
  const units = useUnits();
  const today = useToday();
  const [showsText, setShowsText] = useState(false);
  return (
    <Column gap="sm">
      <Inline gap="lg">
        <ScoreGauge large score={score} />
        <Column gap="none" align="flex-start" grow>
          <Inline wrap style={{ rowGap: 0 }}>
            <Text kind="display" maxFontSizeMultiplier={1.2} tone={scoreTone(score)}>
              {capitalize(scoreBand(score))}
            </Text>
            {isEstimated(analysis) && <Tag icon="sparkles" label={AI_ESTIMATE} />}
            <Tag
              label={RISKS[riskLevel].label}
              tone={riskLevel === 'low' ? undefined : RISKS[riskLevel].tone}
            />
          </Inline>
          <Text tone="soft">
            {dotted(describeFilmedSet(analysis, units), describeDay(date, today))}
          </Text>
          <Voiceover analysis={analysis} onRead={() => setShowsText(true)} />
        </Column>
      </Inline>
      <Text kind="small" tone="faint">
        {basisOf(analysis)} {notAssessed(analysis)}
      </Text>
      {showsText && (
        <Card>
          <CoachProse text={voiceoverText} />
        </Card>
      )}
    </Column>
  );
}

import {
  faultsOf,
  LIFT_LABELS,
  type FormAnalysis,
  type MeasuredCheck,
  type MeasuredRep,
} from '@midfoot/shared';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BelowFold, Button, Column, Inline, Screen, Scroll } from '@/components';
import { openCompare } from '@/features/compare/pair';
import { DeleteButton } from '@/features/media/delete-button';
import { usePlayback } from '@/features/replay/playback';
import { useReducedMotion } from '@/platform/reduced-motion';
import { space, useFits } from '@/theme';
import { Advice } from './advice';
import { Findings } from './findings';
import { LooksLike } from './other-lift';
import { ReplayPanel } from './replay-panel';
import { Verdict } from './verdict';

function NextSteps({ id, compact }: { id: string; compact?: boolean }) {
  const look = { kind: 'secondary', compact, grow: !compact } as const;
  return (
    <Inline wrap={!compact}>
      <Button
        {...look}
        icon="git-compare-outline"
        label="Compare"
        onPress={() => openCompare('video', undefined, id)}
      />
      <Button
        {...look}
        icon="chatbubbles-outline"
        label="Coach chat"
        onPress={() => router.push(`/analysis/${id}/chat`)}
      />
    </Inline>
  );
}

/** A finished analysis. It opens on the costliest fault, or at `atSec` when a link gives one. */
export function AnalysisDetail({ analysis, atSec }: { analysis: FormAnalysis; atSec?: number }) {
  const { id, measurement } = analysis;
  const twoColumns = useFits('columns');
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const animated = !useReducedMotion();
  const page = useRef<ScrollView>(null);
  const replayTop = useRef(0);
  const [check, setCheck] = useState(atSec === undefined ? faultsOf(measurement)[0] : undefined);
  const [drawn, setDrawn] = useState(true);
  const playback = usePlayback(
    atSec ?? check?.evidence?.atSec ?? measurement?.reps[0]?.turnSec ?? 0,
  );

  function revealReplay() {
    if (!twoColumns) page.current?.scrollTo({ y: replayTop.current, animated });
  }

  function show(chosen: MeasuredCheck) {
    setCheck(chosen);
    setDrawn(true);
    if (chosen.evidence) playback.show(chosen.evidence.atSec);
  }

  function playRep({ startSec, endSec }: MeasuredRep) {
    playback.play(startSec, endSec);
    revealReplay();
  }

  const replay = (
    <ReplayPanel
      {...{ analysis, playback, check, drawn }}
      stageHeight={Math.max(240, Math.round(height * (twoColumns ? 0.52 : 0.42)))}
      onDrawn={setDrawn}
      onShow={show}
      onPlayRep={playRep}
    />
  );

  return (
    <Screen
      title={LIFT_LABELS[analysis.liftType]}
      width={twoColumns ? 'dashboard' : 'list'}
      scroll={false}
      actions={
        <Inline>
          {twoColumns && <NextSteps id={id} compact />}
          <DeleteButton type="formAnalysis" id={id} />
        </Inline>
      }
      footer={!twoColumns && <NextSteps id={id} />}
    >
      <Inline gap="none" align="stretch" grow>
        {twoColumns && (
          <Column grow>
            <Scroll>{replay}</Scroll>
          </Column>
        )}
        <Column grow>
          <Scroll ref={page}>
            <Column
              gap="lg"
              onLayout={({ nativeEvent }) => {
                replayTop.current = nativeEvent.layout.height + space.xl;
              }}
              style={!twoColumns && styles.aboveReplay}
            >
              <Verdict analysis={analysis} />
              <LooksLike analysis={analysis} />
            </Column>
            {!twoColumns && replay}
            <BelowFold>
              {measurement && (
                <Findings
                  measurement={measurement}
                  onShow={(chosen) => {
                    show(chosen);
                    revealReplay();
                  }}
                />
              )}
              <Advice analysis={analysis} />
            </BelowFold>
          </Scroll>
        </Column>
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  aboveReplay: { marginBottom: -space.sm },
});

import {
  describeDay,
  describeScore,
  describeFilmedSet,
  dotted,
  formatChange,
  LIFT_LABELS,
  roundTo,
  type FormAnalysis,
} from '@midfoot/shared';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Inline, PictureLabel, Row, Rows, Stepper } from '@/components';
import { usePlayback } from '@/features/replay/playback';
import { Stage } from '@/features/replay/stage';
import { Transport } from '@/features/replay/transport';
import { useToday } from '@/platform/today';
import { useUnits } from '@/sync';
import { corner, space } from '@/theme';
import { SIDES, type Pair } from './pair';
import { SideButton } from './side-button';

const NUDGE_SEC = 0.1;

const firstRepSec = ({ measurement }: FormAnalysis) => measurement?.reps[0]?.startSec ?? 0;

/** Two videos on one timeline, lined up at the start of their first reps. */
export function VideoPair({ pair }: { pair: Pair<FormAnalysis> }) {
  const { left, right } = pair;
  const units = useUnits();
  const today = useToday();
  const { width, height } = useWindowDimensions();
  const [drawn, setDrawn] = useState(true);
  const [nudgeSec, setNudgeSec] = useState(0);
  const playback = usePlayback(Math.min(firstRepSec(left), firstRepSec(right)));

  const leadSec = firstRepSec(right) - firstRepSec(left) + nudgeSec;
  const offsets = { left: Math.max(0, -leadSec), right: Math.max(0, leadSec) };

  /** Moves the right video, while the left one stays on its frame. */
  function nudge(bySec: number) {
    const leftSec = playback.state.getState().atSec + offsets.left;
    playback.show(leftSec - Math.max(0, -(leadSec + bySec)));
    setNudgeSec(roundTo(nudgeSec + bySec, 1));
  }

  return (
    <Column gap="sm">
      <Inline align="flex-start">
        {SIDES.map((side) => (
          <SideButton
            key={side}
            action={`Change ${side} video`}
            title={describeDay(pair[side].date, today)}
            detail={dotted(LIFT_LABELS[pair[side].liftType], describeFilmedSet(pair[side], units))}
            onPress={() => pair.change(side)}
          />
        ))}
      </Inline>
      <Inline>
        {SIDES.map((side) => (
          <Column key={side} grow style={styles.video}>
            <Stage
              analysis={pair[side]}
              playback={playback}
              offsetSec={offsets[side]}
              height={Math.round(Math.min(width * 0.8, height * 0.5))}
              drawn={drawn}
            >
              <PictureLabel text={`Score ${describeScore(pair[side])}`} style={styles.score} />
            </Stage>
          </Column>
        ))}
      </Inline>
      <Column gap="lg">
        <Transport playback={playback} drawn={drawn} onDrawn={setDrawn} />
        <Rows>
          <Row
            title="Offset"
            detail={nudgeSec ? 'Moves the right video' : 'First reps lined up'}
            control={
              <Stepper
                value={`${formatChange(nudgeSec)} s`}
                down={{
                  label: 'Move right video back',
                  disabled: offsets.left > left.durationSec - 1,
                }}
                up={{
                  label: 'Move right video forward',
                  disabled: offsets.right > right.durationSec - 1,
                }}
                onStep={(direction) => nudge(direction * NUDGE_SEC)}
              />
            }
          />
        </Rows>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  video: { overflow: 'hidden', borderRadius: corner.card },
  score: { left: space.sm, top: space.sm, maxWidth: '90%' },
});

import type { FormAnalysis, MeasuredCheck, MeasuredRep } from '@midfoot/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BelowFold, Column, IconButton, PictureLabel, Touchable } from '@/components';
import type { Playback } from '@/features/replay/playback';
import { Stage } from '@/features/replay/stage';
import { Transport } from '@/features/replay/transport';
import { corner, space, themedStyles } from '@/theme';
import { RESULTS } from './check-results';
import { EvidenceCaption } from './evidence-caption';
import { RepStrip } from './rep-strip';

interface ReplayPanelProps {
  analysis: FormAnalysis;
  playback: Playback;
  stageHeight: number;
  /** The check whose joints and figure are picked out. */
  check?: MeasuredCheck;
  drawn: boolean;
  onDrawn: (drawn: boolean) => void;
  onShow: (check: MeasuredCheck) => void;
  onPlayRep: (rep: MeasuredRep) => void;
}

export function ReplayPanel(props: ReplayPanelProps) {
  const { analysis, playback, stageHeight, check, drawn, onDrawn, onShow, onPlayRep } = props;
  const { measurement } = analysis;
  const styles = useStyles();
  const [zoomed, setZoomed] = useState(true);
  const evidence = check?.evidence;
  const tone = check && RESULTS[check.result].tone;
  return (
    <Column>
      <Column gap="none">
        <View style={styles.card}>
          <Stage
            {...{ analysis, playback, drawn, zoomed }}
            height={stageHeight}
            highlight={evidence && tone ? { joints: evidence.joints, tone } : undefined}
          >
            <Touchable
              aria-hidden
              repeatable
              tabIndex={-1}
              onPress={() => playback.toggle()}
              style={StyleSheet.absoluteFill}
            />
            {check && <PictureLabel text={check.title} style={styles.check} />}
            <IconButton
              repeatable
              icon={zoomed ? 'contract-outline' : 'expand-outline'}
              size={18}
              label={zoomed ? 'Show the whole picture' : 'Zoom to the lifter'}
              onPress={() => setZoomed(!zoomed)}
              style={styles.zoom}
            />
          </Stage>
          {evidence && (
            <Touchable feedback="fill" onPress={() => onShow(check)}>
              <EvidenceCaption check={check} evidence={evidence} />
            </Touchable>
          )}
        </View>
        <Transport playback={playback} reps={measurement?.reps} drawn={drawn} onDrawn={onDrawn} />
      </Column>
      {measurement && (
        <BelowFold>
          <RepStrip measurement={measurement} playback={playback} onPlay={onPlayRep} />
        </BelowFold>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { overflow: 'hidden', borderRadius: corner.card, backgroundColor: palette.card },
  check: { top: space.md, left: space.md, maxWidth: '70%' },
  zoom: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    opacity: 0.85,
    backgroundColor: palette.field,
  },
}));

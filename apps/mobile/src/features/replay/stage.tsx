import { framedOnLifter, wholePicture, type FormAnalysis } from '@midfoot/shared';
import { type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Column, Icon, Loading, Text, useWidth } from '@/components';
import { StoredPicture } from '@/features/media/picture';
import { darkPalette, space, themedStyles } from '@/theme';
import { Overlay, type Highlight } from './overlay';
import { usePlaybackState, type Playback } from './playback';
import { ReplayVideo } from './replay-video';
import { useReplay } from './use-replay';

interface Timing {
  playback: Playback;
  /** How far into the video the timeline starts. */
  offsetSec?: number;
}

// Apart from the stage, so that a new frame redraws nothing else.
function LiveOverlay({
  playback,
  offsetSec = 0,
  lastSec,
  ...drawing
}: Timing & { lastSec: number } & Omit<ComponentProps<typeof Overlay>, 'atSec'>) {
  const { fps } = drawing.replay;
  const frame = usePlaybackState(playback, ({ atSec }) =>
    Math.round(Math.min(lastSec * fps - 1, (atSec + offsetSec) * fps)),
  );
  return <Overlay atSec={frame / fps} {...drawing} />;
}

interface StageProps extends Timing {
  analysis: FormAnalysis;
  height: number;
  /** Whether the skeleton and bar path are drawn. */
  drawn: boolean;
  /** `false` shows the picture as it was filmed. */
  zoomed?: boolean;
  highlight?: Highlight;
  /** Laid over the video. */
  children?: ReactNode;
}

const NO_REPS: never[] = [];

/** An analysis's video, framed on the lifter, under its skeleton and bar path. */
export function Stage(props: StageProps) {
  const { analysis, playback, offsetSec = 0, height, drawn, zoomed = true } = props;
  const styles = useStyles();
  const [width, onLayout] = useWidth();
  const { uri, replay, error, retry } = useReplay(analysis);
  const reps = analysis.measurement?.reps ?? NO_REPS;
  const size = { width, height };
  const place =
    replay && zoomed ? framedOnLifter(replay, reps, size) : wholePicture(replay ?? size, size);

  return (
    <View onLayout={onLayout} style={[styles.stage, !!uri && styles.playing, { height }]}>
      {uri && width > 0 ? (
        <>
          <View style={styles.picture}>
            <StoredPicture blurred path={analysis.thumbPath} style={styles.backdrop} />
            <ReplayVideo
              {...{ uri, playback, place, offsetSec }}
              durationSec={analysis.durationSec}
              fps={replay?.fps ?? 30}
            />
            {replay && drawn && (
              <LiveOverlay
                {...{ playback, offsetSec, replay, reps, place }}
                lastSec={analysis.durationSec}
                highlight={props.highlight}
              />
            )}
          </View>
          {props.children}
        </>
      ) : error ? (
        <Column gap="xs" align="center" style={styles.problem}>
          <Icon name="cloud-offline-outline" size={28} tone="faint" />
          <Text kind="small" tone="soft" centered>
            {error.message}
          </Text>
          <Button compact kind="secondary" label="Load video" onPress={retry} />
        </Column>
      ) : (
        <Loading label="Preparing the replay" />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: {
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  playing: { backgroundColor: darkPalette.card },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // Wider than the stage, because a blur fades at its edges.
  backdrop: { position: 'absolute', inset: -space.xxl, opacity: 0.35 },
  problem: { padding: space.md },
}));

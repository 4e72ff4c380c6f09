import type { MeasuredRep } from '@midfoot/shared';
import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';
import { Inline, scoreTone, Text } from '@/components';
import { corner, TOUCH, usePalette } from '@/theme';
import { usePlaybackState, type Playback } from './playback';

function RepMarks({ reps, lengthSec }: { reps: readonly MeasuredRep[]; lengthSec: number }) {
  const palette = usePalette();
  const percent = (seconds: number) => `${Math.max(0, (seconds / lengthSec) * 100)}%` as const;
  return (
    <View style={styles.marks}>
      {reps.map(({ startSec, endSec, score }) => (
        <View
          key={startSec}
          style={[
            styles.mark,
            {
              left: percent(startSec),
              right: percent(lengthSec - endSec),
              backgroundColor: palette[score === null ? 'faint' : scoreTone(score)],
            },
          ]}
        />
      ))}
    </View>
  );
}

/** The timeline, with each rep marked under it in the colour of its score. */
export function Scrubber({
  playback,
  reps,
}: {
  playback: Playback;
  reps?: readonly MeasuredRep[];
}) {
  const palette = usePalette();
  const lengthSec = usePlaybackState(playback, (state) => state.lengthSec);
  // Coarser while playing, when the skeleton needs the time more.
  const atSec = usePlaybackState(playback, (state) =>
    state.playing ? Math.round(state.atSec * 20) / 20 : state.atSec,
  );
  const time = `${atSec.toFixed(2)} s`;
  return (
    <Inline gap="xs">
      <View style={styles.track}>
        {reps && lengthSec > 0 && <RepMarks reps={reps} lengthSec={lengthSec} />}
        <Slider
          accessibilityLabel="Position in the video"
          aria-valuemin={0}
          aria-valuemax={Math.ceil(lengthSec)}
          aria-valuenow={Math.round(atSec)}
          aria-valuetext={time}
          tapToSeek
          disabled={lengthSec === 0}
          value={Math.min(atSec, lengthSec)}
          maximumValue={lengthSec || 1}
          step={Platform.OS === 'android' ? lengthSec / STOPS_ON_ANDROID : undefined}
          onSlidingStart={() => playback.setScrubbing(true)}
          onSlidingComplete={() => playback.setScrubbing(false)}
          onValueChange={(value) => playback.show(value)}
          minimumTrackTintColor={palette.ink}
          maximumTrackTintColor={palette.pressed}
          thumbTintColor={palette.ink}
          style={styles.slider}
        />
      </View>
      <Text aria-hidden kind="small" tone="faint" tabular style={styles.time}>
        {time}
      </Text>
    </Inline>
  );
}

const THUMB_RADIUS = 10;
/** Its own 128 would lie half a second apart in a long clip. */
const STOPS_ON_ANDROID = 600;

const styles = StyleSheet.create({
  track: { flex: 1 },
  slider: { height: TOUCH, minHeight: TOUCH },
  marks: { position: 'absolute', left: THUMB_RADIUS, right: THUMB_RADIUS, top: 35 },
  mark: { position: 'absolute', height: 4, marginHorizontal: 1, borderRadius: corner.round },
  time: { minWidth: 48, textAlign: 'right' },
});

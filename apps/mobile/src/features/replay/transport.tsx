import type { MeasuredRep } from '@midfoot/shared';
import { Column, Icon, IconButton, Inline, Text, Touchable } from '@/components';
import { corner, themedStyles, TOUCH } from '@/theme';
import { usePlaybackState, type Playback } from './playback';
import { Scrubber } from './scrubber';

const SLOWEST = 0.25;

interface TransportProps {
  playback: Playback;
  reps?: readonly MeasuredRep[];
  drawn: boolean;
  onDrawn: (drawn: boolean) => void;
}

/** The timeline and the buttons under a replay. */
export function Transport({ playback, reps, drawn, onDrawn }: TransportProps) {
  const styles = useStyles();
  const playing = usePlaybackState(playback, (state) => state.playing);
  const rate = usePlaybackState(playback, (state) => state.rate);
  const disabled = usePlaybackState(playback, (state) => state.lengthSec === 0);
  const each = { repeatable: true, disabled };
  return (
    <Column gap="xs">
      <Scrubber playback={playback} reps={reps} />
      <Inline gap="none" justify="space-between">
        <Touchable
          {...each}
          aria-label={`Speed: ${rate}×`}
          onPress={() => playback.setRate(rate === SLOWEST ? 1 : rate / 2)}
          style={[styles.side, rate < 1 && styles.on]}
        >
          <Text kind="label" tone={rate < 1 ? 'accent' : 'ink'} maxFontSizeMultiplier={1.3}>
            {rate}×
          </Text>
        </Touchable>
        <Inline gap="md">
          <IconButton
            {...each}
            icon="play-skip-back"
            size={20}
            label="Previous frame"
            onPress={() => playback.step(-1)}
          />
          <Touchable
            {...each}
            aria-label={playing ? 'Pause video' : 'Play video'}
            onPress={() => playback.toggle()}
            style={styles.play}
          >
            <Icon name={playing ? 'pause' : 'play'} size={24} tone="onFill" />
          </Touchable>
          <IconButton
            {...each}
            icon="play-skip-forward"
            size={20}
            label="Next frame"
            onPress={() => playback.step(1)}
          />
        </Inline>
        <Touchable
          {...each}
          role="switch"
          aria-checked={drawn}
          aria-label="Skeleton and bar path"
          onPress={() => onDrawn(!drawn)}
          style={[styles.side, drawn && styles.on]}
        >
          <Icon name={drawn ? 'body' : 'body-outline'} tone={drawn ? 'accent' : 'ink'} />
        </Touchable>
      </Inline>
    </Column>
  );
}

const round = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: corner.round,
} as const;

const useStyles = themedStyles((palette) => ({
  side: { ...round, width: 56, height: TOUCH, backgroundColor: palette.field },
  on: { backgroundColor: palette.tint.accent },
  play: { ...round, width: 50, height: 50, backgroundColor: palette.ink },
}));

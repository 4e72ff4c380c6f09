import { scoreBand, type ScoreBand } from '@midfoot/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette, type StateTone } from '@/theme';
import { Text } from './text';

const BAND_TONES: Record<ScoreBand, StateTone> = {
  poor: 'bad',
  fair: 'caution',
  good: 'good',
  excellent: 'good',
};

export const scoreTone = (score: number) => BAND_TONES[scoreBand(score)];

const SWEEP = 1.5 * Math.PI;
const RADIUS = 45;

/** The first `share` of a dial that is open at the bottom, on a 100-unit square. */
function dial(share: number): string {
  const at = (angle: number) => `${50 + RADIUS * Math.sin(angle)} ${50 - RADIUS * Math.cos(angle)}`;
  const isLongArc = share * SWEEP > Math.PI ? 1 : 0;
  return `M${at(-SWEEP / 2)}A${RADIUS} ${RADIUS} 0 ${isLongArc} 1 ${at((share - 0.5) * SWEEP)}`;
}

/** A form score on a dial in its band's colour. */
export function ScoreGauge({ score, large }: { score: number; large?: boolean }) {
  const palette = usePalette();
  const size = large ? 116 : 50;
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} of 100, ${scoreBand(score)}`}
      style={[styles.gauge, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={large ? 8 : 9} strokeLinecap="round">
          <Path d={dial(1)} stroke={palette.pressed} />
          <Path d={dial(score / 100)} stroke={palette[scoreTone(score)]} />
        </G>
      </Svg>
      <Text kind={large ? 'hero' : 'strong'} maxFontSizeMultiplier={1}>
        {score}
      </Text>
      {large && (
        <Text kind="tiny" tone="faint" maxFontSizeMultiplier={1} style={styles.scale}>
          of 100
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  scale: { position: 'absolute', bottom: 14 },
});

import type { BadgeCode, BadgeStanding } from '@midfoot/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from '@/components';
import { usePalette } from '@/theme';

const ICONS: Record<BadgeCode, IconName> = {
  'first-form-check': 'videocam',
  'ten-workouts': 'barbell',
  'first-pr': 'trophy',
  'seven-day-streak': 'flame',
  'score-90': 'star',
};

const SIZE = 48;
const RIM = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 2, strokeWidth: 3 };
const RIM_LENGTH = 2 * Math.PI * RIM.r;

/** A medal whose rim closes as the badge comes nearer, and which turns gold once it is earned. */
export function BadgeMedal({ code, reached, target, earnedOn }: BadgeStanding) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.medal}>
      <View style={styles.rim}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RIM} fill={earnedOn ? palette.tint.gold : 'none'} stroke={palette.pressed} />
          <Circle
            {...RIM}
            fill="none"
            stroke={earnedOn ? palette.gold : palette.soft}
            strokeDasharray={[(RIM_LENGTH * reached) / target, RIM_LENGTH]}
          />
        </Svg>
      </View>
      <Icon name={ICONS[code]} tone={earnedOn ? 'gold' : 'faint'} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  rim: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { HAS_NATIVE_DRIVER, Inline, Text } from '@/components';
import { useReducedMotion } from '@/platform/reduced-motion';
import { corner, themedStyles } from '@/theme';

const BEAT_MS = 1200;
/** When in a beat each dot is brightest. */
const PEAKS = [0.25, 0.45, 0.65];

/** Three pulsing dots, beside what the coach is doing. */
export function TypingIndicator({ label }: { label: string }) {
  const styles = useStyles();
  const still = useReducedMotion();
  const [beat] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) return;
    const pulse = Animated.loop(
      Animated.timing(beat, {
        toValue: 1,
        duration: BEAT_MS,
        easing: Easing.linear,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [beat, still]);

  const brightestAt = (peak: number) =>
    beat.interpolate({
      inputRange: [peak - 0.25, peak, peak + 0.25],
      outputRange: [0.35, 1, 0.35],
      extrapolate: 'clamp',
    });

  return (
    <Inline role="status" aria-live="polite" gap="md">
      <Inline gap="xs">
        {PEAKS.map((peak) => (
          <Animated.View key={peak} style={[styles.dot, { opacity: brightestAt(peak) }]} />
        ))}
      </Inline>
      <Text kind="small" tone="faint" style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  dot: { width: 7, height: 7, borderRadius: corner.round, backgroundColor: palette.accent },
  label: { flexShrink: 1 },
}));

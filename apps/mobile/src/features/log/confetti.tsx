import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { HAS_NATIVE_DRIVER } from '@/components';
import { useReducedMotion } from '@/platform/reduced-motion';
import { darkPalette } from '@/theme';

// The light theme's colours are darkened for text, which makes dull confetti.
const COLOURS = [darkPalette.gold, darkPalette.accent, darkPalette.good];

// Multiples of an irrational number scatter evenly, with no random source.
const scatter = (index: number, root: number) => (index * Math.sqrt(root)) % 1;

const PIECES = Array.from({ length: 14 }, () => COLOURS)
  .flat()
  .map((backgroundColor, index) => ({
    backgroundColor,
    left: `${Math.round(scatter(index, 2) * 100)}%` as const,
    fall: [-20 - scatter(index, 3) * 220, 260 + scatter(index, 5) * 340],
    spin: ['0deg', `${Math.round(scatter(index, 7) * 1400 - 700)}deg`],
  }));

/** Falls once over its parent, unless motion is reduced. */
export function Confetti() {
  const reduced = useReducedMotion();
  const [time] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const shower = Animated.timing(time, {
      toValue: 1,
      duration: 2600,
      easing: Easing.out(Easing.sin),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    shower.start();
    return () => shower.stop();
  }, [time]);

  if (reduced) return null;
  const opacity = time.interpolate({ inputRange: [0, 0.75, 1], outputRange: [1, 1, 0] });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      {PIECES.map(({ backgroundColor, left, fall, spin }, index) => {
        const transform = [
          { translateY: time.interpolate({ inputRange: [0, 1], outputRange: fall }) },
          { rotate: time.interpolate({ inputRange: [0, 1], outputRange: spin }) },
        ];
        return (
          <Animated.View
            key={index}
            style={[styles.piece, { left, opacity, transform, backgroundColor }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});

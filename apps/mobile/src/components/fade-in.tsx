import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/platform/reduced-motion';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

/** Brings content in with a short fade and rise, or at once under reduced motion. */
export function FadeIn({ delayMs = 0, style, ...rest }: ViewProps & { delayMs?: number }) {
  const reduced = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(reduced ? 1 : 0));

  useEffect(() => {
    if (reduced) return shown.setValue(1);
    const entrance = Animated.timing(shown, {
      toValue: 1,
      delay: delayMs,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    entrance.start();
    return () => entrance.stop();
  }, [shown, delayMs, reduced]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [12, 0] });
  return (
    <Animated.View style={[style, { opacity: shown, transform: [{ translateY }] }]} {...rest} />
  );
}

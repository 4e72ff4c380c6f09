import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, themedStyles } from '@/theme';
import { isSecondTap, noteFirstTap } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  /** How a press shows: controls shrink, and full-width rows change their fill. */
  feedback?: 'shrink' | 'fill';
  /** For steppers and toggles. Otherwise a double tap counts once. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  onPress,
  feedback = 'shrink',
  repeatable,
  disabled,
  style,
  ...rest
}: TouchableProps) {
  const styles = useStyles();

  function press(event?: GestureResponderEvent) {
    const tap = event?.nativeEvent;
    if (tap && isSecondTap(tap)) return;
    if (tap && !repeatable) noteFirstTap(tap);
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles[feedback],
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  control: { userSelect: 'none' },
  shrink: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  fill: { backgroundColor: palette.pressed },
  disabled: { opacity: DISABLED_OPACITY },
}));

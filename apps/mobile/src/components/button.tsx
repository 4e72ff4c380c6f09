import { ActivityIndicator, View } from 'react-native';
import { corner, space, themedStyles, TOUCH, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_TONES = {
  primary: 'onFill',
  secondary: 'ink',
  plain: 'accent',
  destructive: 'bad',
} as const;
export type ButtonKind = keyof typeof LABEL_TONES;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  /** Shows a spinner, and takes no presses. */
  busy?: boolean;
  /** A small pill for headers and rows. It still takes a full-size touch. */
  compact?: boolean;
  /** Shares an `Inline wrap` with one neighbour, or takes a line when its label needs that. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  compact,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.touch, grow && styles.grow, style]}
      {...rest}
    >
      <View style={[styles.face, compact && styles.compact, styles[kind]]}>
        {busy && <ActivityIndicator aria-hidden size="small" color={palette[tone]} />}
        {icon && !busy && <Icon name={icon} size={compact ? 16 : 19} tone={tone} />}
        <Text
          kind={compact ? 'label' : 'strong'}
          tone={tone}
          centered
          maxFontSizeMultiplier={compact ? 1.3 : 2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says: a verb and its object. */
  label: string;
  tone?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'ink',
  size = 22,
  style,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.touch, styles.iconOnly, style]}
      feedback="fill"
      {...rest}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  touch: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
  iconOnly: { alignItems: 'center', borderRadius: corner.round },
  face: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
  compact: { minHeight: 34, gap: space.xs, paddingHorizontal: 14, borderRadius: corner.round },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.field },
  plain: { paddingHorizontal: space.xs },
  destructive: { backgroundColor: palette.tint.bad },
}));

import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { themedStyles, typeScale, type TextKind, type Tone } from '@/theme';

interface TextProps extends NativeTextProps {
  kind?: TextKind;
  tone?: Tone;
  centered?: boolean;
  /** Digits of one width, for timers and columns of figures. */
  tabular?: boolean;
}

export function Text({
  kind = 'body',
  tone = 'ink',
  centered,
  tabular,
  style,
  ...rest
}: TextProps) {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[kind].fontSize > 20 ? 1.4 : 2}
      style={[
        styles[kind],
        tones[tone],
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

/** Opens a section, or a run of a list's rows. */
export function GroupHeading(props: TextProps) {
  return <Text role="heading" aria-level={2} kind="caps" tone="faint" {...props} />;
}

const styles = StyleSheet.create({
  ...typeScale,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export const useTones = themedStyles((palette) => ({
  ink: { color: palette.ink },
  soft: { color: palette.soft },
  faint: { color: palette.faint },
  onFill: { color: palette.onFill },
  onShade: { color: palette.onShade },
  accent: { color: palette.accent },
  good: { color: palette.good },
  caution: { color: palette.caution },
  bad: { color: palette.bad },
  gold: { color: palette.gold },
}));

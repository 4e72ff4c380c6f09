import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, themedStyles } from '@/theme';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: FlowProps) {
  const flow = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View style={[flow, grow && styles.grow, style]} {...rest} />;
}

export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: FlowProps & { wrap?: boolean }) {
  return (
    <Column gap={gap} align={align} style={[styles.inline, wrap && styles.wrap, style]} {...rest} />
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[useLine().line, { marginLeft: inset }]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

const useLine = themedStyles((palette) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
}));

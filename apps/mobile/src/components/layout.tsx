import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, themedStyles } from '@/theme';

interface FlowProps extends ViewProps {
  gap?: keyof typeof gaps;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

// Most views on a screen are one of these, and a sheet's style costs far less than a new object.
const flow = ({ gap = 'md', align, justify, grow }: FlowProps) => [
  gaps[gap],
  align && aligned[align],
  justify && justified[justify],
  grow && styles.grow,
];

export function Column({ gap, align, justify, grow, style, ...rest }: FlowProps) {
  return <View style={[flow({ gap, align, justify, grow }), style]} {...rest} />;
}

export function Inline({
  gap = 'sm',
  align = 'center',
  justify,
  grow,
  wrap,
  style,
  ...rest
}: FlowProps & { wrap?: boolean }) {
  return (
    <View
      style={[flow({ gap, align, justify, grow }), styles.inline, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[useLine().line, { marginLeft: inset }]} />;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const justified = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

const useLine = themedStyles((palette) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
}));

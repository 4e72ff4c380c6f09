import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, View } from 'react-native';
import { corner, usePalette, type StateTone, type Tone } from '@/theme';
import { useTones } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

/** Decoration only: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 20,
  tone = 'soft',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  const tones = useTones();
  // The font is loaded at start-up, so the library's component, which waits for it, is only a cost.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, tones[tone], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

/** An icon on a small square, tinted when it tells a state. */
export function IconTile({
  name,
  tone,
  size = 36,
}: {
  name: IconName;
  tone?: StateTone;
  size?: number;
}) {
  const palette = usePalette();
  const backgroundColor = tone ? palette.tint[tone] : palette.field;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} tone={tone ?? 'ink'} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.control },
});

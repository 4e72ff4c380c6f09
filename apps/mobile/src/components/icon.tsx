import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { corner, usePalette, type StateTone, type Tone } from '@/theme';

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
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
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
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corner.control,
        backgroundColor: tone ? palette.tint[tone] : palette.field,
      }}
    >
      <Icon name={name} size={size / 2} tone={tone ?? 'ink'} />
    </View>
  );
}

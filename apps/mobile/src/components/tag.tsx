import { StyleSheet, View } from 'react-native';
import { corner, space, usePalette, type StateTone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** A short state in words, backed by its colour. */
export function Tag({ label, tone, icon }: { label: string; tone?: StateTone; icon?: IconName }) {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: tone ? palette.tint[tone] : palette.field }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text kind="tiny" tone={tone ?? 'soft'} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.cell,
  },
});

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, darkPalette, space } from '@/theme';
import { Text } from './text';

/** A few words over a picture, light on dark in either theme. `style` places them. */
export function PictureLabel({ text, style }: { text: string; style: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.label, style]}>
      <Text kind="tiny" maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.cell,
    backgroundColor: darkPalette.scrim,
    pointerEvents: 'none',
  },
  text: { color: darkPalette.ink },
});

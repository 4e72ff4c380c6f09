import { StyleSheet, View } from 'react-native';
import { PictureLabel, Text } from '@/components';
import { corner, darkPalette, space } from '@/theme';

interface FramingGuideProps {
  hint: string;
  recording: boolean;
  /** Seconds until the shot. */
  countdown?: number;
}

/** Drawn over the camera's picture, large enough to read from the bar. */
export function FramingGuide({ hint, recording, countdown }: FramingGuideProps) {
  return (
    <View style={[styles.frame, recording && styles.recording]}>
      {!recording && <PictureLabel text={hint} style={styles.hint} />}
      {countdown !== undefined && (
        <View style={styles.disc}>
          <Text aria-live="polite" kind="hero" maxFontSizeMultiplier={1} style={styles.count}>
            {countdown}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: space.xl,
    borderRadius: corner.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: darkPalette.accent,
    pointerEvents: 'none',
  },
  recording: { margin: 0, borderWidth: 6, borderStyle: 'solid', borderColor: darkPalette.bad },
  hint: { bottom: space.md },
  disc: {
    width: 190,
    height: 190,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: darkPalette.scrim,
  },
  count: { fontSize: 112, lineHeight: 132, color: darkPalette.ink },
});

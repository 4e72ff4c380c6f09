import { formatNumber } from '@midfoot/shared';
import { VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { Button, Section } from '@/components';
import type { LocalMedia } from '@/platform/media-picker';
import { useSilentPlayer } from '@/platform/silent-player';
import { corner, darkPalette } from '@/theme';

export function ClipPreview({ clip, onChange }: { clip: LocalMedia; onChange: () => void }) {
  const player = useSilentPlayer(clip.uri);
  const length = clip.durationSec ? ` · ${formatNumber(clip.durationSec, 0)} seconds` : '';
  return (
    <Section
      title={`Your video${length}`}
      action={
        <Button compact kind="plain" label="Change" aria-label="Change video" onPress={onChange} />
      }
    >
      <View style={styles.frame}>
        <VideoView
          player={player}
          playsInline
          contentFit="contain"
          surfaceType="textureView"
          style={styles.video}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: corner.card, backgroundColor: darkPalette.card },
  video: { width: '100%', height: 280 },
});

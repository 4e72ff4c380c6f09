import type { ProgressPhoto } from '@midfoot/shared';
import type { ViewStyle } from 'react-native';
import { Picture } from '@/features/media/picture';
import { useMediaUri } from '@/sync';
import { corner } from '@/theme';
import { describePhoto } from './poses';

/** A photo, uncropped. Its thumbnail stands in until it has been downloaded. */
export function FullPhoto({ photo, size }: { photo: ProgressPhoto; size: ViewStyle }) {
  const full = useMediaUri(photo.path);
  const thumbnail = useMediaUri(photo.thumbPath);
  return (
    <Picture
      uri={full.data ?? thumbnail.data}
      subject={photo.id}
      label={describePhoto(photo)}
      fit="contain"
      icon="image-outline"
      style={[size, { borderRadius: corner.card }]}
    />
  );
}

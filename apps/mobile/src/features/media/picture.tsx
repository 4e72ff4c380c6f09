import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components';
import { useMediaUri } from '@/sync';
import { corner, themedStyles } from '@/theme';

interface FrameProps {
  /** What a screen reader says. Without it the picture is decoration. */
  label?: string;
  fit?: 'cover' | 'contain';
  blurred?: boolean;
  /** Shown until there is a picture. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Picture({
  uri,
  label = '',
  fit = 'cover',
  blurred,
  icon = 'image-outline',
  style,
  children,
}: FrameProps & { uri: string | undefined }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          accessible={!!label}
          contentFit={fit}
          blurRadius={blurred ? 16 : undefined}
          recyclingKey={uri}
          // The library's own disk cache would outlive a deleted photo or account.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={22} tone="faint" />
      )}
      {children}
    </View>
  );
}

interface StoredPictureProps extends FrameProps {
  path: string | undefined;
  /** Stands in until the picture itself has been downloaded. */
  thumbPath?: string;
}

/** A picture that the server keeps. */
export function StoredPicture({ path, thumbPath, ...frame }: StoredPictureProps) {
  const full = useMediaUri(path);
  const thumbnail = useMediaUri(thumbPath);
  return <Picture uri={full.data ?? thumbnail.data} {...frame} />;
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.control,
    backgroundColor: palette.field,
  },
}));

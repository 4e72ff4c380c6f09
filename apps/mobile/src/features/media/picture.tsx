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
  /** Shown while there is no picture. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Picture({
  uri,
  subject,
  label = '',
  fit = 'cover',
  blurred,
  icon,
  style,
  children,
}: FrameProps & { uri: string | undefined; subject?: string }) {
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
          recyclingKey={subject}
          // The library's own disk cache would outlive a deleted photo or account.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        icon && <Icon name={icon} size={22} tone="faint" />
      )}
      {children}
    </View>
  );
}

/** A picture that the server keeps. */
export function StoredPicture({
  path,
  icon = 'image-outline',
  ...frame
}: FrameProps & { path: string | undefined }) {
  const { data, isLoading } = useMediaUri(path);
  return <Picture uri={data} subject={path} icon={isLoading ? undefined : icon} {...frame} />;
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

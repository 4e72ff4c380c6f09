import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/platform/network';
import { useSpokenAlert } from '@/platform/spoken-alert';
import { corner, space, usePalette, type StateTone } from '@/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface BannerProps {
  title: string;
  message?: string;
  tone?: StateTone;
  icon?: IconName;
  action?: Action;
}

/** A notice that stays in the page: an error, a warning or a piece of news. */
export function Banner({
  title,
  message,
  tone = 'bad',
  icon = 'alert-circle',
  action,
}: BannerProps) {
  const palette = usePalette();
  useSpokenAlert(title);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: palette.tint[tone] }]}
    >
      <Icon name={icon} tone={tone} />
      <Column gap="none" grow style={styles.words}>
        <Text kind="label">{title}</Text>
        {message ? (
          <Text kind="small" tone="soft">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button compact kind="secondary" {...action} />}
    </View>
  );
}

/** Shows only while the device is offline. `message` says what waits, and what is kept. */
export function OfflineBanner({ message }: { message: string }) {
  const online = useOnline();
  return online ? null : (
    <Banner tone="caution" icon="cloud-offline" title="Needs connection" message={message} />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
  },
  words: { paddingVertical: space.md },
});

import { Stack } from 'expo-router';
import { View } from 'react-native';
import { FormCheckWatcher } from '@/features/form-check/form-check-watcher';
import { BadgeAnnouncer } from '@/features/rewards/badge-announcer';
import { useReducedMotion } from '@/platform/reduced-motion';
import { themedStyles, useFits } from '@/theme';
import { SideRail } from './side-rail';
import { StorageAlert } from './storage-alert';

export function SignedInLayout() {
  const styles = useStyles();
  const hasRail = useFits('rail');
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <View style={styles.window}>
      {hasRail && <SideRail />}
      <View role="main" style={styles.main}>
        <Stack screenOptions={{ headerShown: false, animation }} />
        <StorageAlert />
        <BadgeAnnouncer />
        <FormCheckWatcher />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  main: { flex: 1 },
}));

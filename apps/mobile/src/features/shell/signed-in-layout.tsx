import { Stack } from 'expo-router';
import { View } from 'react-native';
import { FormCheckWatcher } from '@/features/form-check/form-check-watcher';
import { BadgeAnnouncer } from '@/features/rewards/badge-announcer';
import { FirstDownloadScreen } from '@/features/account/first-download-screen';
import { useReducedMotion } from '@/platform/reduced-motion';
import { useAccountData } from '@/sync';
import { themedStyles, useFits } from '@/theme';
import { DraftSender } from './draft-sender';
import { SideRail } from './side-rail';
import { StorageAlert } from './storage-alert';

// From iOS 26 a swipe anywhere goes back, which would take over every drag along a chart or replay.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function SignedInLayout() {
  const styles = useStyles();
  const hasRail = useFits('rail');
  const animation = useReducedMotion() ? 'none' : 'default';
  const downloaded = useAccountData(({ data }) => data?.replica.position.caughtUp);
  if (!downloaded) return <FirstDownloadScreen />;
  return (
    <View style={styles.window}>
      {hasRail && <SideRail />}
      <View role="main" style={styles.main}>
        <Stack screenOptions={{ ...SCREEN_OPTIONS, animation }} />
        <StorageAlert />
        <BadgeAnnouncer />
        <FormCheckWatcher />
        <DraftSender />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  main: { flex: 1 },
}));

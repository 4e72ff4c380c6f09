import { router } from 'expo-router';
import { IconButton, Screen, Text } from '@/components';
import { SyncIndicator } from '@/features/settings/sync-indicator';
import { useProfile } from '@/sync';

export function HomeScreen() {
  const profile = useProfile();
  return (
    <Screen
      tab
      title="Home"
      width="dashboard"
      actions={
        <>
          <SyncIndicator />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    >
      <Text tone="soft">Welcome, {profile?.displayName}.</Text>
    </Screen>
  );
}

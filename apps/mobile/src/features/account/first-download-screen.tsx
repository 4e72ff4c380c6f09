import { Banner, Button, Column, FadeIn, Mark, ProgressBar, Screen, Text } from '@/components';
import { syncNow, useSyncStatus } from '@/sync';
import { signOut } from './account-actions';

/** Shown once per device, while an existing account's history arrives. */
export function FirstDownloadScreen() {
  const { downloaded, problem } = useSyncStatus();
  return (
    <Screen width="form">
      <FadeIn delayMs={120} style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Column gap="lg">
          <Mark size={56} />
          <Text role="heading" kind="display">
            Getting your training
          </Text>
          <Text tone="soft">This happens once. After it, your log opens with no connection.</Text>
          <ProgressBar label="Download" share={downloaded} />
          {problem && (
            <>
              <Banner
                tone="caution"
                title={problem}
                action={{ label: 'Retry', onPress: syncNow }}
              />
              <Button kind="secondary" label="Sign out" onPress={signOut} />
            </>
          )}
        </Column>
      </FadeIn>
    </Screen>
  );
}

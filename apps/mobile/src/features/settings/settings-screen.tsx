import { capitalize } from '@midfoot/shared';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useSession } from '@/api';
import { Button, Row, Rows, Screen, Section, Segmented, Text } from '@/components';
import { signOut } from '@/features/account/account-actions';
import { UNIT_OPTIONS } from '@/features/onboarding/profile-questions';
import { saveRecord, useProfile } from '@/sync';
import { useSyncSummary } from './sync-summary';

const open = (page: string) => () => router.navigate(`/settings/${page}`);

export function SettingsScreen() {
  const profile = useProfile();
  const email = useSession(({ session }) => session?.email);
  const sync = useSyncSummary();
  const leaving = useMutation({ mutationFn: signOut });
  if (!profile) return null;

  return (
    <Screen title="Settings" width="form">
      <Rows>
        <Row
          icon="person"
          tone="accent"
          title={profile.displayName}
          detail={`${capitalize(profile.level)} · ${email}`}
          onPress={open('profile')}
        />
      </Rows>
      <Section title="Units">
        <Segmented
          label="Units"
          options={UNIT_OPTIONS}
          value={profile.units}
          onChange={(units) => saveRecord('profile', { ...profile, units })}
        />
      </Section>
      <Section title="Your data">
        <Rows>
          <Row
            icon={sync.icon}
            tone={sync.tone}
            title="Sync"
            detail={sync.text}
            onPress={open('sync')}
          />
          <Row
            icon="download-outline"
            title="Import history"
            detail="From Strong, Hevy or FitNotes"
            onPress={open('import')}
          />
          <Row
            icon="share-outline"
            title="Export"
            detail="Spreadsheets, or all of your data"
            onPress={open('export')}
          />
          <Row
            icon="sparkles-outline"
            title="AI and privacy"
            detail="What is sent, and what never is"
            onPress={open('ai')}
          />
        </Rows>
      </Section>
      <Section title="Account">
        <Rows>
          <Row icon="key-outline" title="Change password" onPress={open('password')} />
          <Row
            icon="trash-outline"
            tone="bad"
            title="Delete account"
            onPress={open('delete-account')}
          />
        </Rows>
      </Section>
      <Button
        kind="secondary"
        icon="log-out-outline"
        label="Sign out"
        busy={leaving.isPending}
        onPress={leaving.mutate}
      />
      <Text kind="small" tone="faint" centered>
        Midfoot {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Column,
  OfflineBanner,
  Row,
  Rows,
  Screen,
  Section,
  Sheet,
  Text,
  TextField,
} from '@/components';
import { deleteAccount } from '@/features/account/account-actions';
import { RequestProblem } from '@/features/shell/request-problem';

function LastConfirmation({ onClose }: { onClose: () => void }) {
  const [typed, setTyped] = useState('');
  const deletion = useMutation({ mutationFn: deleteAccount });
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text tone="soft">This cannot be undone.</Text>
      <TextField
        label="Type DELETE to confirm"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
      <RequestProblem error={deletion.error} />
      <Button
        kind="destructive"
        label="Delete for good"
        disabled={typed.trim() !== 'DELETE'}
        busy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </Sheet>
  );
}

export function DeleteAccountScreen() {
  const [confirming, setConfirming] = useState(false);
  return (
    <Screen title="Delete account" width="form">
      <Text tone="soft">
        Deleting your account erases everything in it, from the server and from this device. Nobody
        can bring it back.
      </Text>
      <Section title="What is erased">
        <Rows>
          <Row
            icon="barbell-outline"
            title="Your training"
            detail="Workouts, cardio, body entries, plans, goals, records and points"
          />
          <Row
            icon="videocam-outline"
            title="Your media"
            detail="Videos, form checks, coach chats, photos and reports"
          />
          <Row
            icon="people-outline"
            title="Your name"
            detail="Your profile, sign-in and place on every leaderboard"
          />
        </Rows>
      </Section>
      <OfflineBanner message="Your account can be deleted once you are back online." />
      <Column gap="sm">
        <Button
          kind="secondary"
          label="Export my data first"
          onPress={() => router.navigate('/settings/export')}
        />
        <Button kind="destructive" label="Delete my account" onPress={() => setConfirming(true)} />
      </Column>
      {confirming && <LastConfirmation onClose={() => setConfirming(false)} />}
    </Screen>
  );
}

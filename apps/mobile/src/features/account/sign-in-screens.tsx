import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '@/api';
import { Banner, Column, Mark, Screen, Text } from '@/components';
import { CredentialsForm } from './credentials-form';

function Welcome({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  return (
    <Screen width="form">
      <Column gap="xl" style={styles.middle}>
        <Mark size={56} />
        <Column gap="sm">
          <Text role="heading" kind="hero">
            {title}
          </Text>
          <Text tone="soft">{message}</Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}

export function SignInScreen() {
  const ended = useSession((state) => state.ended);
  return (
    <Welcome
      title="Midfoot"
      message="Film a lift and get a measured form score. Log every set, with or without a signal."
    >
      {ended === 'refused' && (
        <Banner
          tone="caution"
          icon="time"
          title="Your session has ended"
          message="Sign in again. Anything not yet synced is still on this device."
        />
      )}
      {ended === 'deleted' && (
        <Banner tone="good" icon="checkmark-circle" title="Your account was deleted" />
      )}
      <CredentialsForm way="signin" />
    </Welcome>
  );
}

export function SignUpScreen() {
  return (
    <Welcome
      title="Join Midfoot"
      message="Your videos, photos and training are visible only in your own account."
    >
      <CredentialsForm way="signup" />
    </Welcome>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
  },
});

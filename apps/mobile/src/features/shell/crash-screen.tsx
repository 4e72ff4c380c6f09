import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { EmptyState, Text } from '@/components';
import { space, usePalette } from '@/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { page } = usePalette();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={{ flex: 1, padding: space.lg, backgroundColor: page }}>
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        message="What you logged is still saved."
        action={{ label: 'Try again', onPress: retry }}
      >
        <Text kind="small" tone="faint" centered selectable>
          {error.message}
        </Text>
      </EmptyState>
    </View>
  );
}

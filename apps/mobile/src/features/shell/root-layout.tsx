import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { queryClient } from '@/api';
import { Dialog, iconFont } from '@/components';
import { useAccountStage } from '@/features/account/account-stage';
import { prepareOfflineStart } from '@/platform/offline-start';
import { USUAL_ORIENTATION } from '@/platform/orientation';
import { fontFiles, usePalette } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const palette = usePalette();
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const stage = useAccountStage();
  const ready = stage !== 'starting' && (fontsLoaded || !!fontError);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    prepareOfflineStart();
  }, [ready]);

  if (!ready) return null;
  const base = palette.scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: palette.page } }}>
        <StatusBar style="auto" />
        <Stack
          screenOptions={{ headerShown: false, animation: 'fade', orientation: USUAL_ORIENTATION }}
        >
          <Stack.Protected guard={stage === 'signed-in'}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'signed-out'}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-up" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'onboarding'}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
        <Dialog />
      </ThemeProvider>
    </QueryClientProvider>
  );
}

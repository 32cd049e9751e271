import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { SheetCloseGuard } from '@/components/SheetCloseGuard';
import { ToastHost } from '@/components/ToastHost';
import { navigationTheme, paperTheme, STACK_OPTIONS } from '@/constants/library-themes';
import { startDeletedAccountCleanup } from '@/lib/stores/deleted-account-cleanup';
import { startDeviceMonitoring } from '@/lib/stores/device-store';
import { startSession, useSessionStore } from '@/lib/stores/session-store';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const status = useSessionStore((state) => state.status);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading';

  useEffect(startDeviceMonitoring, []);
  useEffect(startDeletedAccountCleanup, []);
  useEffect(startSession, []);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PaperThemeProvider theme={paperTheme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="light" />
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={status === 'signedIn'}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'restoring'}>
            <Stack.Screen name="restore" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="(signed-out)" />
          </Stack.Protected>
        </Stack>
        <SheetCloseGuard />
        <ToastHost />
      </ThemeProvider>
    </PaperThemeProvider>
  );
}

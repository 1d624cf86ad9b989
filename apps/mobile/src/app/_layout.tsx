import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastViewport, useIsWideWindow, useTheme } from '../design-system/index.ts';
import { useOpenedNotifications } from '../features/background/use-opened-notifications.ts';
import { usePairingRedirect } from '../features/connection/use-pairing-redirect.ts';
import { useDesktopShortcuts } from '../features/desktop/use-desktop-shortcuts.ts';
import { TouchLock } from '../features/voice/touch-lock.tsx';

export default function RootLayout(): ReactNode {
  const { scheme } = useTheme();
  // The sidebar is part of two screens and must appear to stay in position between them.
  const animation = useIsWideWindow() ? 'none' : 'default';
  usePairingRedirect();
  useDesktopShortcuts();
  useOpenedNotifications();
  return (
    <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
      {/* On the web, expo-router's own provider reports zero insets. */}
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {/* From iOS 26, a swipe to the right anywhere would go back, even on a page or a drawing. */}
        <Stack screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }} />
        <ToastViewport />
        <TouchLock />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}

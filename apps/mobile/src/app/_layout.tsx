import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ToastViewport, useTheme } from '../design-system/index.ts';
import { usePairingRedirect } from '../features/connection/use-pairing-redirect.ts';
import { useDesktopShortcuts } from '../features/desktop/use-desktop-shortcuts.ts';

export default function RootLayout(): ReactNode {
  const { colors } = useTheme();
  usePairingRedirect();
  useDesktopShortcuts();
  return (
    <>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
      <ToastViewport />
    </>
  );
}

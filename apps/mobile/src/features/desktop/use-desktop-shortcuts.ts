import { useEffect } from 'react';
import { Platform } from 'react-native';
import { registerShortcuts } from '../../platform/keyboard-shortcuts.ts';
import { useDesktopHost } from '../../services/index.ts';
import { SHORTCUTS } from './shortcuts.ts';

/** Has no effect outside the desktop window, so that a browser tab keeps its own shortcuts. */
export function useDesktopShortcuts(): void {
  const isDesktopWindow = useDesktopHost() !== undefined && Platform.OS === 'web';
  useEffect(() => (isDesktopWindow ? registerShortcuts(SHORTCUTS) : undefined), [isDesktopWindow]);
}

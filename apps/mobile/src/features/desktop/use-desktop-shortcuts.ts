import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDesktopHost } from '../../services/index.ts';
import { SHORTCUTS, usesCommandKey } from './shortcuts.ts';

function handleKeyDown(event: KeyboardEvent): void {
  const hasModifier = usesCommandKey() ? event.metaKey : event.ctrlKey;
  if (!hasModifier || event.altKey || event.shiftKey) return;
  // Digits go by position, because some layouts need Shift to type them.
  const digit = /^Digit(\d)$/.exec(event.code)?.[1];
  const isTerminalControlKey = event.ctrlKey && !digit && document.activeElement?.closest('.xterm');
  const shortcut = SHORTCUTS.find(({ key }) => key === (digit ?? event.key.toUpperCase()));
  if (!shortcut || isTerminalControlKey) return;

  event.preventDefault();
  event.stopPropagation();
  if (!document.querySelector('[aria-modal="true"]')) shortcut.run();
}

/** Has no effect outside the desktop window, so that a browser tab keeps its own shortcuts. */
export function useDesktopShortcuts(): void {
  const isDesktopWindow = useDesktopHost() !== undefined && Platform.OS === 'web';
  useEffect(() => {
    if (!isDesktopWindow) return;
    // Text inputs stop key events from bubbling.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [isDesktopWindow]);
}

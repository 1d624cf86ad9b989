import type { Dispose } from '@voice-coding/protocol';

export interface Shortcut {
  /** Pressed with Command on Apple systems, and with Ctrl elsewhere. */
  key: string;
  label: string;
  run: () => void;
}

export function usesCommandKey(): boolean {
  return navigator.userAgent.includes('Mac');
}

/** For the web build only. */
export function registerShortcuts(shortcuts: readonly Shortcut[]): Dispose {
  function handleKeyDown(event: KeyboardEvent): void {
    const hasModifier = usesCommandKey() ? event.metaKey : event.ctrlKey;
    if (!hasModifier || event.altKey || event.shiftKey) return;
    // Digits go by position, because some layouts need Shift to type them.
    const digit = /^Digit(\d)$/.exec(event.code)?.[1];
    const isTerminalControlKey =
      event.ctrlKey && !digit && document.activeElement?.closest('.xterm');
    const shortcut = shortcuts.find(({ key }) => key === (digit ?? event.key.toUpperCase()));
    if (!shortcut || isTerminalControlKey) return;

    event.preventDefault();
    event.stopPropagation();
    if (!document.querySelector('[aria-modal="true"]')) shortcut.run();
  }

  // Text inputs stop key events from bubbling.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
}

import { useEffectEvent, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/** In mount order. */
const listeners = new Set<(event: KeyboardEvent) => void>();

/**
 * In a browser, calls `onEscape` of the caller that mounted last, from its first commit on.
 * react-native-web's `Modal` drops the key until the passive effects of its second render have run.
 */
export function useEscapeKey(onEscape: () => void): void {
  const handleEscape = useEffectEvent(onEscape);
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    function handleKeyUp({ key }: KeyboardEvent): void {
      if (key === 'Escape' && [...listeners].at(-1) === handleKeyUp) handleEscape();
    }
    listeners.add(handleKeyUp);
    document.addEventListener('keyup', handleKeyUp);
    return () => {
      listeners.delete(handleKeyUp);
      document.removeEventListener('keyup', handleKeyUp);
    };
  }, []);
}

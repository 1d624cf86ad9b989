import type { Dispose } from '@voice-coding/protocol';

/** A phone that shows the app is with its user, so `callback` runs at once. */
export function runWhenUserIsPresent(callback: () => void): Dispose {
  callback();
  return () => undefined;
}

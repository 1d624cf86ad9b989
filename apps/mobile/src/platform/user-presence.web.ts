import { createEmitter } from '@voice-coding/protocol';
import type { Lifecycle } from './lifecycle.ts';

const IDLE_TIMEOUT_MS = 60_000;

/** The user is present for `IDLE_TIMEOUT_MS` after this call and after each input. */
export function trackUserPresence(): Lifecycle['runWhenUserIsPresent'] {
  const inputEmitter = createEmitter();
  let lastInputAt = Date.now();

  function recordInput(): void {
    lastInputAt = Date.now();
    inputEmitter.emit();
  }

  for (const type of ['pointermove', 'pointerdown', 'keydown', 'wheel']) {
    window.addEventListener(type, recordInput, { capture: true, passive: true });
  }

  return (callback) => {
    const unsubscribe = inputEmitter.subscribe(() => {
      unsubscribe();
      callback();
    });
    if (Date.now() - lastInputAt < IDLE_TIMEOUT_MS) inputEmitter.emit();
    return unsubscribe;
  };
}

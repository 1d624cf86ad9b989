import { createEmitter, type Dispose } from '@voice-coding/protocol';

const IDLE_TIMEOUT_MS = 60_000;

const inputEmitter = createEmitter();
let lastInputAt = Date.now();

function recordInput(): void {
  lastInputAt = Date.now();
  inputEmitter.emit();
}

for (const type of ['pointermove', 'pointerdown', 'keydown', 'wheel']) {
  window.addEventListener(type, recordInput, { capture: true, passive: true });
}

/** Runs `callback` once: now if there was input within `IDLE_TIMEOUT_MS`, else at the next input. */
export function runWhenUserIsPresent(callback: () => void): Dispose {
  const unsubscribe = inputEmitter.subscribe(() => {
    unsubscribe();
    callback();
  });
  if (Date.now() - lastInputAt < IDLE_TIMEOUT_MS) inputEmitter.emit();
  return unsubscribe;
}

import {
  addPinAttempt,
  assertUnlocked,
  getLockDeadline,
  getRemainingAttempts,
  NO_PIN_ATTEMPTS,
  type PinAttempts,
} from '@voice-coding/protocol';
import type { ClientContext } from '../client-context.ts';
import { PIN_ATTEMPTS_KEY } from '../storage/document-keys.ts';

/** The app's own attempt limit, because a spoofed host also gets one guess per attempt. */
export interface PinLimiter {
  getLockDeadline: () => number | null;
  getRemainingAttempts: () => number;
  /** Throws a `PairingRefusedError` while locked. */
  assertUnlocked: () => void;
  beginAttempt: () => Promise<void>;
  reset: () => void;
}

export async function loadPinLimiter({ documents, clock }: ClientContext): Promise<PinLimiter> {
  let attempts = (await documents.read<PinAttempts>(PIN_ATTEMPTS_KEY)) ?? NO_PIN_ATTEMPTS;

  return {
    getLockDeadline: () => getLockDeadline(attempts, clock.now()),
    getRemainingAttempts: () => getRemainingAttempts(attempts),
    assertUnlocked: () => assertUnlocked(attempts, clock.now()),
    async beginAttempt() {
      attempts = addPinAttempt(attempts, clock.now());
      documents.write(PIN_ATTEMPTS_KEY, attempts);
      await documents.flush();
    },
    reset() {
      attempts = NO_PIN_ATTEMPTS;
      documents.remove(PIN_ATTEMPTS_KEY);
    },
  };
}

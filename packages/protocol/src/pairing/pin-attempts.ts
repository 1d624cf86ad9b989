import { MAX_PIN_ATTEMPTS, PAIRING_LOCK_MS } from '../limits.ts';
import { PairingRefusedError } from './messages.ts';

/** An attempt counts as a failure from its start, so an abandoned one counts too. Success resets it. */
export interface PinAttempts {
  failureCount: number;
  lockedUntil: number | null;
}

export const NO_PIN_ATTEMPTS: PinAttempts = { failureCount: 0, lockedUntil: null };

export function getLockDeadline({ lockedUntil }: PinAttempts, now: number): number | null {
  return lockedUntil !== null && lockedUntil > now ? lockedUntil : null;
}

export function assertUnlocked(attempts: PinAttempts, now: number): void {
  const deadline = getLockDeadline(attempts, now);
  if (deadline === null) return;
  throw new PairingRefusedError({ error: 'pairing_locked', retryAfterMs: deadline - now });
}

/** Throws a `PairingRefusedError` while locked. An expired lock resets the count. */
export function addPinAttempt(attempts: PinAttempts, now: number): PinAttempts {
  assertUnlocked(attempts, now);
  const failureCount = attempts.lockedUntil === null ? attempts.failureCount + 1 : 1;
  const lockedUntil = failureCount < MAX_PIN_ATTEMPTS ? null : now + PAIRING_LOCK_MS;
  return { failureCount, lockedUntil };
}

export function getRemainingAttempts({ failureCount }: PinAttempts): number {
  return MAX_PIN_ATTEMPTS - failureCount;
}

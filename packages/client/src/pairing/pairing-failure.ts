import type { PairingRefusal } from '@voice-coding/protocol';
import { getOutdatedSide, type OutdatedSide } from '../connection/connection-state.ts';
import type { PinLimiter } from './pin-limiter.ts';

export type PairingFailure =
  /** The PIN does not have 6 digits. No attempt was used. */
  | { reason: 'malformedPin' }
  | { reason: 'wrongPin'; remainingAttempts: number }
  | { reason: 'locked'; lockedUntil: number }
  /** The PIN has expired, or the token has expired or was used. */
  | { reason: 'expired' }
  /** The desktop shows no PIN. */
  | { reason: 'closed' }
  | { reason: 'unreachable' }
  | { reason: 'incompatible'; outdatedSide: OutdatedSide }
  /** One side could not store the pairing, or the peer violated the protocol. */
  | { reason: 'failed' };

/** Reports whichever attempt limit is stricter: the host's or this device's. */
export function toPairingFailure(
  refusal: PairingRefusal,
  limiter: PinLimiter,
  now: number,
): PairingFailure {
  switch (refusal.error) {
    case 'wrong_pin': {
      const lockedUntil = limiter.getLockDeadline();
      if (lockedUntil !== null) return { reason: 'locked', lockedUntil };
      const remainingAttempts = Math.min(refusal.remainingAttempts, limiter.getRemainingAttempts());
      return { reason: 'wrongPin', remainingAttempts };
    }
    case 'pairing_locked':
      return { reason: 'locked', lockedUntil: now + refusal.retryAfterMs };
    case 'pin_expired':
      return { reason: 'expired' };
    case 'pairing_closed':
      return { reason: 'closed' };
    case 'version_mismatch':
      return { reason: 'incompatible', outdatedSide: getOutdatedSide(refusal.v) };
    case 'pairing_failed':
      return { reason: 'failed' };
  }
}

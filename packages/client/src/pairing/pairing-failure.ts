import type { OutdatedSide } from '../connection/connection-state.ts';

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

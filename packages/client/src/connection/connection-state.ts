import { PROTOCOL_VERSION, type HostAddress } from '@voice-coding/protocol';

export type OutdatedSide = 'app' | 'companion';

export type ConnectionState =
  /** The first attempt after a start or a wake, which needs no banner. */
  | { status: 'connecting' }
  | { status: 'connected'; address: HostAddress }
  /** `retryAt` is null while an attempt is in progress. */
  | { status: 'reconnecting'; retryAt: number | null }
  /** A companion with other keys answered and every other address failed. Attempts continue. */
  | { status: 'refused' }
  /** The companion ended this pairing, and the keys are deleted. Final. */
  | { status: 'revoked' }
  /** The next attempt is at `reconnect`, or after 5 minutes. */
  | { status: 'incompatible'; outdatedSide: OutdatedSide };

export function getOutdatedSide(hostVersion: number): OutdatedSide {
  return hostVersion > PROTOCOL_VERSION ? 'app' : 'companion';
}

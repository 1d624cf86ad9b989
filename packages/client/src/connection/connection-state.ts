import { PROTOCOL_VERSION, snapshotSchema, type HostAddress } from '@voice-coding/protocol';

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

/** For a snapshot whose `state` fails its schema. Releases add collections and remove none. */
export function getOutdatedSideOfSnapshot(state: unknown): OutdatedSide {
  const names = Object.keys(state ?? {});
  return Object.keys(snapshotSchema.shape).every((name) => names.includes(name))
    ? 'app'
    : 'companion';
}

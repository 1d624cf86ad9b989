import type { Clock, HostAddress, RandomSource } from '@voice-coding/protocol';
import type { SocketFactory } from './connection/socket-io-socket.ts';
import type { Host } from './hosts/host.ts';
import type { PairingFailure } from './pairing/pairing-failure.ts';
import type { KeyValueStorage } from './storage/key-value-storage.ts';
import type { CollectionStore } from './stores/collection-store.ts';

export interface ClientOptions {
  /** Must accept values of 11 MiB: a queued image, in Base64. */
  storage: KeyValueStorage;
  /** Holds one short value per host. */
  secretStorage: KeyValueStorage;
  /** Displayed in the desktop's list of paired devices. */
  deviceName: string;
  clock: Clock;
  random: RandomSource;
  openSocket: SocketFactory;
  logWarning: (message: string) => void;
}

export type PairingCredential = { pin: string } | { token: string };
export type PairingResult = { ok: true; host: Host } | { ok: false; failure: PairingFailure };

export interface Client {
  /** By host id, in pairing order. */
  hosts: CollectionStore<Host>;
  /** Pairing with a known host replaces its `Host` and keeps its outbox and drafts. Never rejects. */
  pair: (address: HostAddress, credential: PairingCredential) => Promise<PairingResult>;
  /** Returns the end of this device's own PIN lock, or null. */
  getPairingLockDeadline: () => number | null;
  /** Tells the companion if it is connected, and deletes all that is stored for the host. */
  unpair: (hostId: string) => Promise<void>;
  /** Call after a wake or a network change: replaces every socket without a backoff delay. */
  reconnect: () => void;
  /** Closes every socket and waits for pending writes. */
  close: () => Promise<void>;
}

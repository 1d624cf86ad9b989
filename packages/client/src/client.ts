import {
  PairingRefusedError,
  PIN_LENGTH,
  portablePrimitives,
  type HostAddress,
} from '@voice-coding/protocol';
import type { ClientContext, ClientOptions } from './client-context.ts';
import { loadHostRegistry } from './hosts/host-registry.ts';
import type { Host } from './hosts/host.ts';
import { toPairingFailure, type PairingFailure } from './pairing/pairing-failure.ts';
import { initiatePairing, type PairingCredential } from './pairing/pairing-initiator.ts';
import { HostUnreachableError } from './pairing/pairing-socket.ts';
import { loadPinLimiter } from './pairing/pin-limiter.ts';
import { createDocumentStorage } from './storage/document-storage.ts';
import type { CollectionStore } from './stores/collection-store.ts';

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

/** Resolves once storage has been read. The hosts connect in the background. */
export async function createClient(options: ClientOptions): Promise<Client> {
  const { storage, secretStorage, primitives = portablePrimitives, clock, logWarning } = options;
  const documents = createDocumentStorage(storage, logWarning);
  const secrets = createDocumentStorage(secretStorage, logWarning);
  const context: ClientContext = { ...options, primitives, documents, secrets };
  const [registry, limiter] = await Promise.all([
    loadHostRegistry(context),
    loadPinLimiter(context),
  ]);

  async function flushStorage(): Promise<void> {
    await Promise.all([documents.flush(), secrets.flush()]);
  }

  async function pairHost(
    address: HostAddress,
    credential: PairingCredential,
  ): Promise<PairingResult> {
    if ('token' in credential) {
      const pairing = await initiatePairing(context, address, credential);
      return { ok: true, host: await registry.addHost(pairing) };
    }
    const pin = credential.pin.normalize('NFKC').replace(/[\s-]/g, '');
    if (pin.length !== PIN_LENGTH || /\D/.test(pin)) {
      return { ok: false, failure: { reason: 'malformedPin' } };
    }
    limiter.assertUnlocked();
    const pairing = await initiatePairing(context, address, { pin }, limiter.beginAttempt);
    limiter.reset();
    return { ok: true, host: await registry.addHost(pairing) };
  }

  function describeFailure(error: unknown): PairingFailure {
    if (error instanceof PairingRefusedError) {
      return toPairingFailure(error.refusal, limiter, clock.now());
    }
    if (error instanceof HostUnreachableError) return { reason: 'unreachable' };
    logWarning(`pairing failed: ${String(error)}`);
    return { reason: 'failed' };
  }

  return {
    hosts: registry.hosts,
    pair: (address, credential) =>
      pairHost(address, credential).catch((error: unknown) => ({
        ok: false,
        failure: describeFailure(error),
      })),
    getPairingLockDeadline: limiter.getLockDeadline,
    async unpair(hostId) {
      await registry.removeHost(hostId);
      await flushStorage();
    },
    reconnect: () => registry.hosts.getState().forEach((host) => host.reconnect()),
    close() {
      registry.closeHosts();
      return flushStorage();
    },
  };
}

import { createStore } from 'zustand/vanilla';
import type { ClientContext } from '../client-context.ts';
import type { Pairing } from '../pairing/pairing-initiator.ts';
import {
  removeItem,
  setItem,
  type Collection,
  type CollectionStore,
} from '../stores/collection-store.ts';
import type { Host } from './host.ts';
import { openHost, type OpenHost } from './open-host.ts';
import { createPairingRepository } from './pairing-repository.ts';

const UNPAIR_TIMEOUT_MS = 2000;

/** One connected `Host` per stored pairing. */
export interface HostRegistry {
  hosts: CollectionStore<Host>;
  /** Replaces a host with the same id. Throws if `pairing` cannot be stored. */
  addHost: (pairing: Pairing) => Promise<Host>;
  removeHost: (hostId: string) => Promise<void>;
  closeHosts: () => void;
}

export async function loadHostRegistry(context: ClientContext): Promise<HostRegistry> {
  const repository = createPairingRepository(context);
  const hosts = createStore<Collection<Host>>(() => new Map());
  const entries = new Map<string, { host: OpenHost; pairing: Pairing }>();

  async function startHost(pairing: Pairing): Promise<Host> {
    entries.get(pairing.record.id)?.host.close();
    const host = await openHost(context, pairing);
    entries.set(host.id, { host, pairing });
    host.record.subscribe(repository.updateRecord);
    host.connection.subscribe(({ status }) => {
      if (status !== 'revoked') return;
      host.eraseData('received');
      repository.deletePairing(pairing);
    });
    host.reconnect();
    hosts.setState(setItem(hosts.getState(), host.id, host), true);
    return host;
  }

  for (const pairing of await repository.listPairings()) await startHost(pairing);

  return {
    hosts,
    async addHost(pairing) {
      await repository.addPairing(pairing);
      return startHost(pairing);
    },
    async removeHost(hostId) {
      const entry = entries.get(hostId);
      if (!entry) return;
      const { host, pairing } = entry;
      entries.delete(hostId);
      hosts.setState(removeItem(hosts.getState(), hostId), true);
      host.eraseData('all');
      // The companion confirms by closing the socket, and the key is deleted in any case.
      await Promise.allSettled([
        host.channel.request('device.unpair', {}, { timeoutMs: UNPAIR_TIMEOUT_MS }),
      ]);
      host.close();
      repository.deletePairing(pairing);
    },
    closeHosts: () => entries.forEach(({ host }) => host.close()),
  };
}

import { createStore } from 'zustand/vanilla';
import type { ClientContext } from '../client-context.ts';
import { getHostKey, HOSTS_KEY } from '../storage/document-keys.ts';
import {
  removeItem,
  setItem,
  type Collection,
  type CollectionStore,
} from '../stores/collection-store.ts';
import type { HostRecord } from './host-record.ts';
import type { Host } from './host.ts';
import { openHost } from './open-host.ts';

const UNPAIR_TIMEOUT_MS = 2000;

/** The paired hosts, and their records and keys in storage. */
export interface HostRegistry {
  hosts: CollectionStore<Host>;
  /** Replaces a host with the same id. Throws if `secretKey` cannot be stored. */
  addHost: (record: HostRecord, secretKey: string) => Promise<Host>;
  removeHost: (hostId: string) => Promise<void>;
  closeHosts: () => void;
}

export async function loadHostRegistry(context: ClientContext): Promise<HostRegistry> {
  const { documents, secrets, logWarning } = context;
  const hosts = createStore<Collection<Host>>(() => new Map());
  const closeFunctions = new Map<string, () => void>();

  function saveRecords(): void {
    const records = [...hosts.getState().values()]
      .filter(({ connection }) => connection.getState().status !== 'revoked')
      .map(({ record }) => record.getState());
    documents.write(HOSTS_KEY, records);
  }

  // The outbox and drafts stay: a desktop window is revoked by every restart of the companion.
  function deletePairing(hostId: string): void {
    secrets.remove(getHostKey(hostId, 'secret-key'));
    documents.remove(getHostKey(hostId, 'cache'));
    saveRecords();
  }

  async function startHost(record: HostRecord, secretKey: string): Promise<Host> {
    const { close, ...host } = await openHost(context, record, secretKey);
    closeFunctions.set(host.id, close);
    host.record.subscribe(saveRecords);
    host.connection.subscribe(({ status }) => {
      if (status === 'revoked') deletePairing(host.id);
    });
    host.reconnect();
    hosts.setState(setItem(hosts.getState(), host.id, host), true);
    return host;
  }

  for (const record of (await documents.read<HostRecord[]>(HOSTS_KEY)) ?? []) {
    const secretKey = await secrets.read<string>(getHostKey(record.id, 'secret-key'));
    // A backup that is restored to another phone has the records but not the keystore.
    if (secretKey) await startHost(record, secretKey);
    else logWarning(`host ${record.id} has no secret key`);
  }

  return {
    hosts,
    async addHost(record, secretKey) {
      // First, or a revocation of the old pairing could delete the new key.
      closeFunctions.get(record.id)?.();
      secrets.write(getHostKey(record.id, 'secret-key'), secretKey);
      if (!(await secrets.flush())) throw new Error(`the key for host ${record.id} was not stored`);
      const host = await startHost(record, secretKey);
      saveRecords();
      await documents.flush();
      return host;
    },
    async removeHost(hostId) {
      const host = hosts.getState().get(hostId);
      const close = closeFunctions.get(hostId);
      if (!host) return;
      hosts.setState(removeItem(hosts.getState(), hostId), true);
      host.outbox.entries.setState([], true);
      host.drafts.texts.setState(new Map(), true);
      host.attachments.images.setState(new Map(), true);
      // The companion confirms by closing the socket, and the key is deleted in any case.
      await Promise.allSettled([
        host.channel.request('device.unpair', {}, { timeoutMs: UNPAIR_TIMEOUT_MS }),
      ]);
      close?.();
      deletePairing(hostId);
    },
    closeHosts: () => closeFunctions.forEach((close) => close()),
  };
}

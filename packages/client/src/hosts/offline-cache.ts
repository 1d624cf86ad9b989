import type { Snapshot } from '@voice-coding/protocol';
import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import { indexBy, type CollectionStore } from '../stores/collection-store.ts';
import type { HostStores } from '../stores/host-stores.ts';

/** Projects and sessions are displayed offline. Devices and agents show what is new at the next start. */
const CACHED_NAMES = ['projects', 'sessions', 'devices', 'customAgents'] as const;

type CacheDocument = Partial<Pick<Snapshot, (typeof CACHED_NAMES)[number]>>;

/** Fills the cached stores with their last known items, and stores each change to them. */
export async function attachOfflineCache(
  documents: DocumentStorage,
  hostId: string,
  stores: HostStores,
): Promise<void> {
  const key = getHostKey(hostId, 'cache');
  const cached = await documents.read<CacheDocument>(key);

  function saveCache(): void {
    const entries = CACHED_NAMES.map(
      (name) => [name, [...stores[name].getState().values()]] as const,
    );
    documents.write(key, Object.fromEntries(entries));
  }

  for (const name of CACHED_NAMES) {
    const store: CollectionStore<{ id: string }> = stores[name];
    const items: { id: string }[] = cached?.[name] ?? [];
    store.setState(indexBy(items, 'id'), true);
    store.subscribe(saveCache);
  }
}

import type { Snapshot } from '@voice-coding/protocol';
import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import { indexBy } from '../stores/collection-store.ts';
import type { HostStores } from '../stores/host-stores.ts';

type CacheDocument = Pick<Snapshot, 'projects' | 'sessions'>;

/** Fills the stores with the last known projects and sessions, and stores each change to them. */
export async function attachOfflineCache(
  documents: DocumentStorage,
  hostId: string,
  { projects, sessions }: HostStores,
): Promise<void> {
  const key = getHostKey(hostId, 'cache');
  const cached = await documents.read<CacheDocument>(key);
  if (cached) {
    projects.setState(indexBy(cached.projects, 'id'), true);
    sessions.setState(indexBy(cached.sessions, 'id'), true);
  }

  function saveCache(): void {
    documents.write(key, {
      projects: [...projects.getState().values()],
      sessions: [...sessions.getState().values()],
    } satisfies CacheDocument);
  }

  projects.subscribe(saveCache);
  sessions.subscribe(saveCache);
}

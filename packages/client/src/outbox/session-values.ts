import { createStore } from 'zustand/vanilla';
import type { HostChannel } from '../connection/host-channel.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import {
  removeItem,
  setItem,
  type Collection,
  type CollectionStore,
} from '../stores/collection-store.ts';
import type { HostStores } from '../stores/host-stores.ts';

export interface SessionSource {
  channel: HostChannel;
  stores: Pick<HostStores, 'sessions'>;
}

interface SessionValues<Value> {
  values: CollectionStore<Value>;
  /** `null` removes the session's value. */
  setValue: (sessionId: string, value: Value | null) => void;
}

/** One value per session, persisted in the document `key` and deleted with its session. */
export async function loadSessionValues<Value extends Stored, Stored>(
  documents: DocumentStorage,
  key: string,
  { channel, stores: { sessions } }: SessionSource,
  upgradeValue: (stored: Stored) => Value,
): Promise<SessionValues<Value>> {
  const storedValues = await documents.read<[sessionId: string, value: Stored][]>(key);
  const values = createStore<Collection<Value>>(
    () => new Map(storedValues?.map(([sessionId, value]) => [sessionId, upgradeValue(value)])),
  );

  function setValue(sessionId: string, value: Value | null): void {
    values.setState(
      (items) => (value === null ? removeItem(items, sessionId) : setItem(items, sessionId, value)),
      true,
    );
  }

  values.subscribe((items, previousItems) =>
    documents.update<typeof storedValues>(key, (stored) => {
      const mergedItems = new Map(stored);
      for (const [sessionId, value] of items) {
        if (value !== previousItems.get(sessionId)) mergedItems.set(sessionId, value);
      }
      for (const sessionId of previousItems.keys()) {
        if (!items.has(sessionId)) mergedItems.delete(sessionId);
      }
      return mergedItems.size > 0 ? [...mergedItems] : undefined;
    }),
  );
  channel.onEvent((event) => {
    if (event.type === 'session.removed') setValue(event.sessionId, null);
  });
  sessions.unloadedProjectIds.subscribe((projectIds) => {
    if (projectIds.size > 0) return;
    for (const sessionId of values.getState().keys()) {
      if (!sessions.getState().has(sessionId)) setValue(sessionId, null);
    }
  });
  return { values, setValue };
}

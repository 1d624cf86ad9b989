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

/** Ends the `sessionId` at the start of a key. A key that starts with it belongs to no session. */
export const KEY_SEPARATOR = '/';

export interface SessionSource {
  channel: HostChannel;
  stores: Pick<HostStores, 'sessions'>;
}

interface SessionValues<Value> {
  values: CollectionStore<Value>;
  /** `null` removes the value. */
  setValue: (key: string, value: Value | null) => void;
}

/** Values that are persisted in the document `documentKey`, and deleted with their session. */
export async function loadSessionValues<Value extends Stored, Stored>(
  documents: DocumentStorage,
  documentKey: string,
  { channel, stores: { sessions } }: SessionSource,
  upgradeValue: (stored: Stored) => Value,
): Promise<SessionValues<Value>> {
  const storedValues = await documents.read<[key: string, value: Stored][]>(documentKey);
  const values = createStore<Collection<Value>>(
    () => new Map(storedValues?.map(([key, value]) => [key, upgradeValue(value)])),
  );

  function setValue(key: string, value: Value | null): void {
    values.setState(
      (items) => (value === null ? removeItem(items, key) : setItem(items, key, value)),
      true,
    );
  }

  values.subscribe((items, previousItems) =>
    documents.update<typeof storedValues>(documentKey, (stored) => {
      const mergedItems = new Map(stored);
      for (const [key, value] of items) {
        if (value !== previousItems.get(key)) mergedItems.set(key, value);
      }
      for (const key of previousItems.keys()) {
        if (!items.has(key)) mergedItems.delete(key);
      }
      return mergedItems.size > 0 ? [...mergedItems] : undefined;
    }),
  );

  function removeValues(isSessionDeleted: (sessionId: string) => boolean): void {
    for (const key of values.getState().keys()) {
      const [sessionId] = key.split(KEY_SEPARATOR, 1);
      if (sessionId && isSessionDeleted(sessionId)) setValue(key, null);
    }
  }

  channel.onEvent((event) => {
    if (event.type === 'session.removed') removeValues((id) => id === event.sessionId);
  });
  sessions.unloadedProjectIds.subscribe((projectIds) => {
    if (projectIds.size === 0) removeValues((id) => !sessions.getState().has(id));
  });
  return { values, setValue };
}

import { createStore } from 'zustand/vanilla';
import type { HostChannel } from '../connection/host-channel.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import {
  removeItem,
  setItem,
  type Collection,
  type CollectionStore,
} from '../stores/collection-store.ts';

interface SessionValues<Value> {
  values: CollectionStore<Value>;
  /** `null` removes the session's value. */
  setValue: (sessionId: string, value: Value | null) => void;
}

/** One value per session, persisted in the document `key` and deleted with its session. */
export async function loadSessionValues<Value>(
  documents: DocumentStorage,
  key: string,
  channel: HostChannel,
): Promise<SessionValues<Value>> {
  const storedValues = await documents.read<[sessionId: string, value: Value][]>(key);
  const values = createStore<Collection<Value>>(() => new Map(storedValues));

  function setValue(sessionId: string, value: Value | null): void {
    values.setState(
      (items) => (value === null ? removeItem(items, sessionId) : setItem(items, sessionId, value)),
      true,
    );
  }

  values.subscribe((items) => {
    if (items.size > 0) documents.write(key, [...items]);
    else documents.remove(key);
  });
  channel.onEvent((event) => {
    if (event.type === 'session.removed') setValue(event.sessionId, null);
  });
  return { values, setValue };
}

import { createStore } from 'zustand/vanilla';
import type { HostChannel } from '../connection/host-channel.ts';
import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import {
  removeItem,
  setItem,
  type Collection,
  type CollectionStore,
} from '../stores/collection-store.ts';

/** Unsent composer text. Persisted. */
export interface Drafts {
  /** By `sessionId`. */
  texts: CollectionStore<string>;
  /** An empty `text` removes the draft. */
  setDraft: (sessionId: string, text: string) => void;
}

export async function loadDrafts(
  documents: DocumentStorage,
  hostId: string,
  channel: HostChannel,
): Promise<Drafts> {
  const key = getHostKey(hostId, 'drafts');
  const storedDrafts = await documents.read<[sessionId: string, text: string][]>(key);
  const texts = createStore<Collection<string>>(() => new Map(storedDrafts));

  function setDraft(sessionId: string, text: string): void {
    const drafts = texts.getState();
    texts.setState(text ? setItem(drafts, sessionId, text) : removeItem(drafts, sessionId), true);
  }

  texts.subscribe((drafts) => {
    if (drafts.size > 0) documents.write(key, [...drafts]);
    else documents.remove(key);
  });
  channel.onEvent((event) => {
    if (event.type === 'session.removed') setDraft(event.sessionId, '');
  });
  return { texts, setDraft };
}

import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import type { CollectionStore } from '../stores/collection-store.ts';
import { loadSessionValues, type SessionSource } from './session-values.ts';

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
  source: SessionSource,
): Promise<Drafts> {
  const key = getHostKey(hostId, 'drafts');
  const { values, setValue } = await loadSessionValues(
    documents,
    key,
    source,
    (text: string) => text,
  );
  return { texts: values, setDraft: (sessionId, text) => setValue(sessionId, text || null) };
}

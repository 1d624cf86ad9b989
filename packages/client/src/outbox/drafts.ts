import type { CollectionStore } from '../stores/collection-store.ts';

/** Unsent composer text. Persisted. */
export interface Drafts {
  /** By `sessionId`. */
  texts: CollectionStore<string>;
  /** An empty `text` removes the draft. */
  setDraft: (sessionId: string, text: string) => void;
}

import type { ImageAttachment } from '@voice-coding/protocol';
import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import type { CollectionStore } from '../stores/collection-store.ts';
import { loadSessionValues, type SessionSource } from './session-values.ts';

/** The image that `sendMessage` attaches to a session's next message. Persisted. */
export interface Attachments {
  /** By `sessionId`. */
  images: CollectionStore<ImageAttachment>;
  setImage: (sessionId: string, image: ImageAttachment | null) => void;
}

export async function loadAttachments(
  documents: DocumentStorage,
  hostId: string,
  source: SessionSource,
): Promise<Attachments> {
  const key = getHostKey(hostId, 'attachments');
  const { values, setValue } = await loadSessionValues<ImageAttachment>(documents, key, source);
  return { images: values, setImage: setValue };
}

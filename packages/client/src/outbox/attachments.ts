import {
  findAttachmentRefusal,
  type AnnotatedSnapshot,
  type Attachment,
  type AttachmentRefusal,
} from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import type { CollectionStore } from '../stores/collection-store.ts';
import { loadSessionValues, type SessionSource } from './session-values.ts';

/** What `sendMessage` attaches to a session's next message. Persisted. */
export interface Attachments {
  /** By `sessionId`. No list is empty. */
  lists: CollectionStore<Attachment[]>;
  /** Adds nothing if the message would exceed a limit, and returns that limit. */
  addAttachment: (sessionId: string, attachment: Attachment) => AttachmentRefusal | null;
  removeAttachments: (sessionId: string, attachments: readonly Attachment[]) => void;
  /** The `sessionId` of each preparation that has not ended. */
  preparingSessionIds: StoreApi<readonly string[]>;
  /** `sendMessage` refuses the session's messages until `preparation`, which adds attachments, has ended. */
  trackPreparation: <Result>(sessionId: string, preparation: Promise<Result>) => Promise<Result>;
}

/** Format version 1 stores one drawing in place of a list. */
export type StoredAttachments = Attachment[] | AnnotatedSnapshot;

export function upgradeAttachments(stored: StoredAttachments): Attachment[] {
  return Array.isArray(stored) ? stored : [{ kind: 'drawing', ...stored }];
}

export async function loadAttachments(
  documents: DocumentStorage,
  hostId: string,
  source: SessionSource,
): Promise<Attachments> {
  const key = getHostKey(hostId, 'attachments');
  const { values, setValue } = await loadSessionValues(documents, key, source, upgradeAttachments);
  const getList = (sessionId: string): Attachment[] => values.getState().get(sessionId) ?? [];
  const preparingSessionIds = createStore<readonly string[]>(() => []);
  return {
    lists: values,
    preparingSessionIds,
    trackPreparation(sessionId, preparation) {
      preparingSessionIds.setState((ids) => [...ids, sessionId], true);
      return preparation.finally(() =>
        preparingSessionIds.setState(
          (ids) => ids.filter((_id, index) => index !== ids.indexOf(sessionId)),
          true,
        ),
      );
    },
    addAttachment(sessionId, attachment) {
      const list = [...getList(sessionId), attachment];
      const refusal = findAttachmentRefusal(list);
      if (!refusal) setValue(sessionId, list);
      return refusal;
    },
    removeAttachments(sessionId, attachments) {
      const list = getList(sessionId).filter((attachment) => !attachments.includes(attachment));
      setValue(sessionId, list.length > 0 ? list : null);
    },
  };
}

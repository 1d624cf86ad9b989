import type { CommandFailure } from '@voice-coding/protocol';
import { createStore } from 'zustand/vanilla';
import type { HostRecord } from '../pairing/host-record.ts';
import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import { upgradeAttachments, type StoredAttachments } from './attachments.ts';
import type { OutboxEntry } from './outbox-entry.ts';
import type { Outbox } from './outbox.ts';

/** An entry's attachments have their own document, so that they are written once. */
interface StoredEntry extends Omit<OutboxEntry, 'attachments'> {
  /** Absent in format version 1, where `imageRef` marks an entry with a drawing. */
  hasAttachments?: boolean;
  /** The pairing that may resend the entry unasked. Null once another window has written. */
  deviceId: string | null;
}

const ATTACHMENTS_MISSING: CommandFailure = {
  code: 'interrupted',
  message: 'the attachments of this outbox entry are not in storage',
  userMessage: 'The attachments were not saved. Retry sends the text alone.',
};

const OTHER_WRITER: CommandFailure = {
  code: 'interrupted',
  message: 'this outbox entry belongs to another window or an earlier pairing',
  userMessage: 'You wrote this in another window or before pairing again. Retry sends it now.',
};

function subtractEntries<Entry extends { id: string }>(
  entries: readonly Entry[],
  others: readonly { id: string }[],
): Entry[] {
  return entries.filter((entry) => !others.some(({ id }) => id === entry.id));
}

/** Returns the stored entries, in a store that writes every change back. */
export async function loadOutboxEntries(
  documents: DocumentStorage,
  record: HostRecord,
): Promise<Outbox['entries']> {
  const outboxKey = getHostKey(record.id, 'outbox');
  const getAttachmentsKey = ({ id }: OutboxEntry): string => getHostKey(record.id, `image.${id}`);

  async function restoreEntry(storedEntry: StoredEntry): Promise<OutboxEntry> {
    const { deviceId, hasAttachments = storedEntry.imageRef !== undefined, ...entry } = storedEntry;
    const stored = hasAttachments
      ? await documents.read<StoredAttachments>(getAttachmentsKey(entry))
      : undefined;
    if (hasAttachments && !stored) {
      return { ...entry, state: 'notDelivered', failure: ATTACHMENTS_MISSING };
    }
    const attachments = stored && upgradeAttachments(stored);
    const failure = deviceId === record.deviceId ? entry.failure : OTHER_WRITER;
    return { ...entry, attachments, state: failure ? 'notDelivered' : 'queued', failure };
  }

  function saveEntries(entries: readonly OutboxEntry[], previous: readonly OutboxEntry[]): void {
    documents.update<StoredEntry[]>(outboxKey, (stored = []) => {
      const mergedEntries = [
        ...subtractEntries(stored, previous).map((entry) => ({ ...entry, deviceId: null })),
        ...entries.map(({ attachments, ...entry }) => ({
          ...entry,
          hasAttachments: attachments !== undefined,
          deviceId: record.deviceId,
        })),
      ];
      return mergedEntries.length > 0 ? mergedEntries : undefined;
    });
    for (const entry of subtractEntries(entries, previous)) {
      if (entry.attachments) documents.write(getAttachmentsKey(entry), entry.attachments);
    }
    for (const entry of subtractEntries(previous, entries)) {
      if (entry.attachments) documents.remove(getAttachmentsKey(entry));
    }
  }

  const storedEntries = (await documents.read<StoredEntry[]>(outboxKey)) ?? [];
  const restoredEntries = await Promise.all(storedEntries.map(restoreEntry));
  const store = createStore<readonly OutboxEntry[]>(() => restoredEntries);
  store.subscribe(saveEntries);
  return store;
}

import type { CommandFailure, ImageAttachment } from '@voice-coding/protocol';
import { createStore } from 'zustand/vanilla';
import type { HostRecord } from '../hosts/host-record.ts';
import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import type { OutboxEntry } from './outbox-entry.ts';
import type { Outbox } from './outbox.ts';

interface OutboxDocument {
  /** The pairing under which the entries were written. */
  deviceId: string;
  /** Each image has its own document, so that it is written once. */
  entries: Omit<OutboxEntry, 'image'>[];
}

const IMAGE_MISSING: CommandFailure = {
  code: 'interrupted',
  message: 'the image of this outbox entry is not in storage',
  userMessage: 'The drawing was not saved. Retry sends the text alone.',
};

const PAIRING_CHANGED: CommandFailure = {
  code: 'interrupted',
  message: 'this outbox entry was written under another deviceId',
  userMessage: 'You wrote this before pairing again. Retry sends it now.',
};

/** Returns the stored entries, in a store that writes every change back. */
export async function loadOutboxEntries(
  documents: DocumentStorage,
  { id: hostId, deviceId }: HostRecord,
): Promise<Outbox['entries']> {
  const outboxKey = getHostKey(hostId, 'outbox');
  const getImageKey = ({ id }: OutboxEntry): string => getHostKey(hostId, `image.${id}`);
  const stored = await documents.read<OutboxDocument>(outboxKey);

  async function restoreEntry(entry: OutboxEntry): Promise<OutboxEntry> {
    const image = entry.imageRef
      ? await documents.read<ImageAttachment>(getImageKey(entry))
      : undefined;
    if (entry.imageRef && !image) {
      return { ...entry, imageRef: undefined, state: 'notDelivered', failure: IMAGE_MISSING };
    }
    const failure = stored?.deviceId === deviceId ? entry.failure : PAIRING_CHANGED;
    return { ...entry, image, state: failure ? 'notDelivered' : 'queued', failure };
  }

  const restoredEntries = await Promise.all(stored?.entries.map(restoreEntry) ?? []);
  const store = createStore<readonly OutboxEntry[]>(() => restoredEntries);
  store.subscribe((entries, previousEntries) => {
    const document = { deviceId, entries: entries.map(({ image, ...entry }) => entry) };
    if (entries.length > 0) documents.write(outboxKey, document satisfies OutboxDocument);
    else documents.remove(outboxKey);
    for (const entry of entries) {
      const isNew = !previousEntries.some(({ id }) => id === entry.id);
      if (isNew && entry.image) documents.write(getImageKey(entry), entry.image);
    }
    for (const entry of previousEntries) {
      const isRemoved = !entries.some(({ id }) => id === entry.id);
      if (isRemoved && entry.image) documents.remove(getImageKey(entry));
    }
  });
  return store;
}

import type { CommandFailure, ImageAttachment } from '@voice-coding/protocol';
import { createStore } from 'zustand/vanilla';
import type { HostRecord } from '../hosts/host-record.ts';
import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import type { OutboxEntry } from './outbox-entry.ts';
import type { Outbox } from './outbox.ts';

/** An image has its own document, so that it is written once. */
interface StoredEntry extends Omit<OutboxEntry, 'image'> {
  /** The pairing that may resend the entry unasked. Null once another window has written. */
  deviceId: string | null;
}

const IMAGE_MISSING: CommandFailure = {
  code: 'interrupted',
  message: 'the image of this outbox entry is not in storage',
  userMessage: 'The drawing was not saved. Retry sends the text alone.',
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
  const getImageKey = ({ id }: OutboxEntry): string => getHostKey(record.id, `image.${id}`);

  async function restoreEntry({ deviceId, ...entry }: StoredEntry): Promise<OutboxEntry> {
    const image = entry.imageRef
      ? await documents.read<ImageAttachment>(getImageKey(entry))
      : undefined;
    if (entry.imageRef && !image) {
      return { ...entry, imageRef: undefined, state: 'notDelivered', failure: IMAGE_MISSING };
    }
    const failure = deviceId === record.deviceId ? entry.failure : OTHER_WRITER;
    return { ...entry, image, state: failure ? 'notDelivered' : 'queued', failure };
  }

  function saveEntries(entries: readonly OutboxEntry[], previous: readonly OutboxEntry[]): void {
    documents.update<StoredEntry[]>(outboxKey, (stored = []) => {
      const mergedEntries = [
        ...subtractEntries(stored, previous).map((entry) => ({ ...entry, deviceId: null })),
        ...entries.map(({ image, ...entry }) => ({ ...entry, deviceId: record.deviceId })),
      ];
      return mergedEntries.length > 0 ? mergedEntries : undefined;
    });
    for (const entry of subtractEntries(entries, previous)) {
      if (entry.image) documents.write(getImageKey(entry), entry.image);
    }
    for (const entry of subtractEntries(previous, entries)) {
      if (entry.image) documents.remove(getImageKey(entry));
    }
  }

  const storedEntries = (await documents.read<StoredEntry[]>(outboxKey)) ?? [];
  const restoredEntries = await Promise.all(storedEntries.map(restoreEntry));
  const store = createStore<readonly OutboxEntry[]>(() => restoredEntries);
  store.subscribe(saveEntries);
  return store;
}

import { getHostKey } from '../storage/document-keys.ts';
import type { DocumentStorage } from '../storage/document-storage.ts';
import type { CollectionStore } from '../stores/collection-store.ts';
import type { Host } from './host.ts';

/**
 * `received` is what the companion has sent. `all` adds the user's unsent input, which revocation
 * keeps for a new pairing: every restart of the companion revokes its desktop window.
 */
export type ErasureScope = 'received' | 'all';

function isCollectionStore(value: object): value is CollectionStore<unknown> {
  return 'setState' in value;
}

/** Erases the host's data from memory and storage. Call when its caches have stopped writing. */
export function eraseHostData(
  documents: DocumentStorage,
  { id, stores, outbox, drafts, attachments }: Host,
  scope: ErasureScope,
): void {
  // A screen shows messages only for a session that is in the stores.
  for (const store of [...Object.values<object>({ ...stores }), stores.messages.cache]) {
    if (isCollectionStore(store)) store.setState(new Map(), true);
  }
  documents.remove(getHostKey(id, 'cache'));
  documents.remove(getHostKey(id, 'messages'));
  if (scope === 'received') return;

  outbox.entries.setState([], true);
  drafts.texts.setState(new Map(), true);
  attachments.lists.setState(new Map(), true);
  // What remains in these documents is from other windows.
  documents.remove(getHostKey(id, 'drafts'));
  documents.remove(getHostKey(id, 'attachments'));
  documents.update<{ id: string }[]>(getHostKey(id, 'outbox'), (entries = []) => {
    for (const entry of entries) documents.remove(getHostKey(id, `image.${entry.id}`));
    return undefined;
  });
}

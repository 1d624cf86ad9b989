import type { Dispose, Message } from '@voice-coding/protocol';
import { shallow } from 'zustand/vanilla/shallow';
import type { ClientContext } from '../../client-context.ts';
import { getHostKey } from '../../storage/document-keys.ts';
import { removeItem, type Collection, type CollectionStore } from '../collection-store.ts';
import { PAGE_LENGTH } from './message-history.ts';

export const MAX_CACHED_SESSION_COUNT = 10;
/** Per session, in UTF-16 code units. */
export const MAX_CACHED_TEXT_LENGTH = 64 * 1024;
/** Keeps the write away from the start of a readout, and combines the changes of a session switch. */
export const CACHE_WRITE_DELAY_MS = 1000;

/** The latest messages by `sessionId`, least recently used first. */
export type MessageCache = CollectionStore<readonly Message[]>;
export type CacheEntries = Collection<readonly Message[]>;

/** A last message that exceeds `MAX_CACHED_TEXT_LENGTH` by itself is truncated. */
function selectLatestMessages(messages: readonly Message[]): Message[] {
  const selectedMessages: Message[] = [];
  let remainingLength = MAX_CACHED_TEXT_LENGTH;
  for (const message of messages.slice(-PAGE_LENGTH).reverse()) {
    if (message.text.length > remainingLength) {
      if (selectedMessages.length > 0) break;
      return [{ ...message, text: `${message.text.slice(0, remainingLength - 1)}…` }];
    }
    remainingLength -= message.text.length;
    selectedMessages.unshift(message);
  }
  return selectedMessages;
}

/** Returns `entries` itself if its most recent entry already has these messages. */
export function cacheMessages(
  entries: CacheEntries,
  sessionId: string,
  messages: readonly Message[],
): CacheEntries {
  const latestMessages = selectLatestMessages(messages);
  if (shallow([...entries.values()].at(-1), latestMessages)) return entries;
  const otherEntries = removeItem(entries, sessionId);
  if (latestMessages.length === 0) return otherEntries;
  return new Map([...otherEntries].slice(1 - MAX_CACHED_SESSION_COUNT)).set(
    sessionId,
    latestMessages,
  );
}

/**
 * Restores `cache`, stores its changes and evicts the sessions that leave `sessions`. The result
 * writes a pending change, and ends all writing.
 */
export async function persistMessageCache(
  { documents, clock }: ClientContext,
  hostId: string,
  {
    cache,
    sessions,
  }: { cache: MessageCache; sessions: Pick<CollectionStore<unknown>, 'subscribe'> },
): Promise<Dispose> {
  const key = getHostKey(hostId, 'messages');
  let cancelTimer: Dispose | undefined;

  function writePendingChange(): void {
    if (!cancelTimer) return;
    cancelTimer();
    cancelTimer = undefined;
    documents.write(key, [...cache.getState()]);
  }

  function evictRemovedSessions(sessionsById: Collection<unknown>): void {
    const entries = cache.getState();
    const removedIds = [...entries.keys()].filter((sessionId) => !sessionsById.has(sessionId));
    cache.setState(removedIds.reduce(removeItem, entries), true);
  }

  cache.setState(new Map(await documents.read<[string, Message[]][]>(key)), true);
  const disposers = [
    cache.subscribe(() => {
      cancelTimer ??= clock.setTimeout(writePendingChange, CACHE_WRITE_DELAY_MS);
    }),
    sessions.subscribe(evictRemovedSessions),
    writePendingChange,
  ];
  return () => disposers.forEach((dispose) => dispose());
}

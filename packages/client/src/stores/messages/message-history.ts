import type { CommandError, Dispose, Message } from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HostChannel } from '../../connection/host-channel.ts';
import {
  appendPage,
  applyMessageEvent,
  EMPTY_WINDOW,
  MAX_WINDOW_LENGTH,
  prependPage,
  replaceEnd,
  type MessageEvent,
  type MessageWindow,
} from './message-window.ts';

export const PAGE_LENGTH = 50;

/** A message keeps its identity until an event or a reload replaces it. */
export interface MessageHistoryState extends MessageWindow {
  /** False before the first page, and from missed events until the reload. `messages` may be outdated. */
  isSynchronized: boolean;
  isLoading: boolean;
  /** The position that `jumpTo` requested. */
  focusPosition: number | null;
  /** The texts to show within the message at `focusPosition`. */
  focusTerms: readonly string[];
  /** Why the latest page request failed. */
  error: CommandError | null;
}

/** One session's messages. The promises never reject: a failure is stored in `error`. */
export interface MessageHistory {
  store: StoreApi<MessageHistoryState>;
  loadOlder: () => Promise<void>;
  loadNewer: () => Promise<void>;
  /** Replaces the window with the page around `position`, or with the latest page for `null`. */
  jumpTo: (position: number | null, terms?: readonly string[]) => Promise<void>;
  /** Whether another page would displace messages at the opposite end of the window. */
  isFull: () => boolean;
  /** Until the result is disposed, new messages do not displace the oldest, which may be on screen. */
  keepOldest: () => Dispose;
  /** Reloads the window unless it is synchronized or a request is pending within its timeout. */
  synchronize: () => Promise<void>;
}

export interface ManagedMessageHistory extends MessageHistory {
  applyEvent: (event: MessageEvent) => void;
  /** Records that events were missed. The messages stay readable until the next load. */
  invalidate: () => void;
  /** Like `invalidate`, but keeps a pending reload, whose page is read after the `message.gap`. */
  handleGap: () => void;
  /** Returns to the latest page, and shows `cachedMessages` until that is loaded. */
  reset: (cachedMessages?: readonly Message[]) => void;
}

interface PageRange {
  beforePosition?: number;
  limit: number;
}

const INITIAL_STATE: MessageHistoryState = {
  ...EMPTY_WINDOW,
  isSynchronized: false,
  isLoading: false,
  focusPosition: null,
  focusTerms: [],
  error: null,
};
const LATEST_RANGE: PageRange = { limit: PAGE_LENGTH };

export function createMessageHistory(
  channel: HostChannel,
  sessionId: string,
): ManagedMessageHistory {
  const store = createStore(() => INITIAL_STATE);
  /** The events since the pending request was sent. Replacing the array supersedes that request. */
  let concurrentEvents: MessageEvent[] | null = null;
  let reloadRange = LATEST_RANGE;
  /** The messages before this position were kept across missed events, and await their reload. */
  let staleEndPosition = 0;
  let keepsOldest = false;

  /** A page may be older or newer than the events that race with it, so they are applied to it again. */
  async function loadPage(
    range: PageRange,
    mergePage: (window: MessageWindow, page: MessageWindow) => MessageWindow,
    onMerged?: (page: MessageWindow) => Promise<void> | void,
  ): Promise<void> {
    const window = store.getState();
    const events: MessageEvent[] = [];
    concurrentEvents = events;
    store.setState({ isLoading: true, error: null });
    // A late page is still applied. Otherwise a stall would leave the history without events.
    const onTimeout = (error: CommandError): void => {
      if (concurrentEvents === events) store.setState({ error });
    };
    const input = { sessionId, ...range, omit: 'toolOutput' } as const;
    const outcome = await channel.request('message.list', input, { onTimeout }).then(
      (page) => ({ page }),
      (error: unknown) => ({ error: error as CommandError }),
    );
    if (concurrentEvents !== events) return;
    concurrentEvents = null;
    if ('error' in outcome) {
      store.setState({ isLoading: false, error: outcome.error });
      return;
    }
    // A page that fills its range may also be the last one; the next `loadNewer` finds that out.
    const hasNewer = outcome.page.messages.some(
      ({ position }) => position + 1 === range.beforePosition,
    );
    const page = { ...outcome.page, hasNewer };
    const mergedWindow = events.reduce<MessageWindow | null>(
      (result, event) => result && applyMessageEvent(result, event, keepsOldest),
      mergePage(window, page),
    );
    if (!mergedWindow) return replaceWindow(getCurrentRange());
    store.setState({ ...mergedWindow, isSynchronized: true, isLoading: false, error: null });
    await onMerged?.(page);
  }

  /** A long window that ends at the latest message is synchronized as soon as its last page is. */
  function replaceWindow(range: PageRange): Promise<void> {
    reloadRange = range;
    store.setState({ isSynchronized: false });
    const isLong = store.getState().messages.length > PAGE_LENGTH;
    if (range !== LATEST_RANGE || !(isLong || keepsOldest)) {
      staleEndPosition = 0;
      return loadPage(range, (_window, page) => page);
    }
    return loadPage(
      range,
      (window, page) => replaceEnd(window, page, keepsOldest),
      ({ messages }) => {
        const endPosition = (store.getState().messages.at(-1)?.position ?? -1) + 1;
        staleEndPosition = Math.min(messages[0]?.position ?? 0, endPosition);
        return reloadStaleMessages();
      },
    );
  }

  async function reloadStaleMessages(): Promise<void> {
    const limit = staleEndPosition - (store.getState().messages[0]?.position ?? staleEndPosition);
    if (limit <= 0) staleEndPosition = 0;
    if (staleEndPosition === 0 || !canExtendWindow()) return;
    await loadPage({ beforePosition: staleEndPosition, limit }, prependPage, () => {
      staleEndPosition = 0;
    });
  }

  function getCurrentRange(): PageRange {
    const { messages, hasNewer, isSynchronized } = store.getState();
    if (!isSynchronized) return reloadRange;
    const limit = Math.max(messages.length, PAGE_LENGTH);
    const lastMessage = messages.at(-1);
    return hasNewer && lastMessage
      ? { beforePosition: lastMessage.position + 1, limit }
      : LATEST_RANGE;
  }

  function canExtendWindow(): boolean {
    const { isSynchronized, isLoading } = store.getState();
    return isSynchronized && !isLoading;
  }

  function invalidate(): void {
    reloadRange = getCurrentRange();
    concurrentEvents = null;
    store.setState({ isSynchronized: false, isLoading: false });
  }

  return {
    store,
    async loadOlder() {
      const { messages, hasOlder } = store.getState();
      if (!hasOlder || !canExtendWindow()) return;
      await loadPage({ beforePosition: messages[0]?.position, limit: PAGE_LENGTH }, prependPage);
    },
    async loadNewer() {
      const { messages, hasNewer } = store.getState();
      const lastMessage = messages.at(-1);
      if (!lastMessage || !hasNewer || !canExtendWindow()) return;
      const beforePosition = lastMessage.position + 1 + PAGE_LENGTH;
      await loadPage({ beforePosition, limit: PAGE_LENGTH }, appendPage);
    },
    jumpTo(position, focusTerms = []) {
      store.setState({ ...INITIAL_STATE, focusPosition: position, focusTerms });
      const beforePosition = position === null ? undefined : position + PAGE_LENGTH / 2;
      return replaceWindow({ beforePosition, limit: PAGE_LENGTH });
    },
    isFull: () => store.getState().messages.length + PAGE_LENGTH > MAX_WINDOW_LENGTH,
    keepOldest() {
      keepsOldest = true;
      return () => void (keepsOldest = false);
    },
    async synchronize() {
      const { isSynchronized, isLoading, error } = store.getState();
      if (isSynchronized && error && !isLoading) store.setState({ error: null });
      if (isSynchronized) await reloadStaleMessages();
      else if (!isLoading || error) await replaceWindow(reloadRange);
    },
    applyEvent(event) {
      concurrentEvents?.push(event);
      const state = store.getState();
      if (!state.isSynchronized) return;
      const window = applyMessageEvent(state, event, keepsOldest);
      if (window) store.setState(window);
      else void replaceWindow(getCurrentRange());
    },
    invalidate,
    handleGap() {
      // The events so far belong to an earlier subscription, and their successors are missing.
      if (concurrentEvents && !store.getState().isSynchronized) concurrentEvents.length = 0;
      else invalidate();
    },
    reset(messages = []) {
      reloadRange = LATEST_RANGE;
      concurrentEvents = null;
      store.setState({ ...INITIAL_STATE, messages, hasOlder: (messages[0]?.position ?? 0) > 0 });
    },
  };
}

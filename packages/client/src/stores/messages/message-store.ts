import type { Dispose } from '@voice-coding/protocol';
import type { HostChannel } from '../../connection/host-channel.ts';
import {
  createMessageHistory,
  type ManagedMessageHistory,
  type MessageHistory,
  type MessageHistoryState,
} from './message-history.ts';

/** This many closed histories keep following events, so that switching back needs no request. */
export const MAX_CLOSED_HISTORY_COUNT = 4;

export interface MessageStore {
  /** Returns the same object for the same session. It is empty until `openHistory` loads it. */
  getHistory: (sessionId: string) => MessageHistory;
  /** Loads the session's latest messages and keeps them current, also across reconnects. */
  openHistory: (sessionId: string) => Dispose;
  /** Reports the session's latest messages now and after each change, wherever its chat is scrolled. */
  followLatest: (sessionId: string, listener: (state: MessageHistoryState) => void) => Dispose;
}

export function createMessageStore(channel: HostChannel): MessageStore {
  const histories = new Map<string, ManagedMessageHistory>();
  /** The latest messages of the followed sessions whose chat shows older ones. */
  const tailHistories = new Map<ManagedMessageHistory, string>();
  const openHandles = new Set<{ sessionId: string }>();
  /** Least recently closed first. */
  const closedHistories = new Set<ManagedMessageHistory>();

  function getHistory(sessionId: string): ManagedMessageHistory {
    const history = histories.get(sessionId) ?? createMessageHistory(channel, sessionId);
    histories.set(sessionId, history);
    return history;
  }

  function getOpenSessionIds(): Set<string> {
    return new Set(Array.from(openHandles, ({ sessionId }) => sessionId));
  }

  function synchronizeOpenHistories(): void {
    for (const sessionId of getOpenSessionIds()) void histories.get(sessionId)?.synchronize();
    for (const history of tailHistories.keys()) void history.synchronize();
  }

  function closeHistory(history: ManagedMessageHistory): void {
    // A session reopens at its latest message.
    const { hasNewer, focusPosition } = history.store.getState();
    if (hasNewer || focusPosition !== null) history.clear();
    closedHistories.add(history);
    for (const evictedHistory of [...closedHistories].slice(0, -MAX_CLOSED_HISTORY_COUNT)) {
      closedHistories.delete(evictedHistory);
      evictedHistory.clear();
    }
  }

  channel.onEvent((event) => {
    if (event.type === 'message.update' || event.type === 'agent.message') {
      histories.get(event.sessionId)?.applyEvent(event);
      for (const [history, sessionId] of tailHistories) {
        if (sessionId === event.sessionId) history.applyEvent(event);
      }
    } else if (event.type === 'session.removed') {
      histories.get(event.sessionId)?.clear();
      histories.delete(event.sessionId);
    }
  });
  channel.onSnapshot(() => {
    for (const history of [...histories.values(), ...tailHistories.keys()]) history.invalidate();
    synchronizeOpenHistories();
  });
  channel.onConnected(synchronizeOpenHistories);

  function openHistory(sessionId: string): Dispose {
    const history = getHistory(sessionId);
    const handle = { sessionId };
    openHandles.add(handle);
    closedHistories.delete(history);
    void history.synchronize();
    return () => {
      const wasOpen = openHandles.delete(handle);
      if (wasOpen && !getOpenSessionIds().has(sessionId)) closeHistory(history);
    };
  }

  const followTail: MessageStore['followLatest'] = (sessionId, listener) => {
    const history = createMessageHistory(channel, sessionId);
    const unsubscribe = history.store.subscribe(listener);
    tailHistories.set(history, sessionId);
    void history.synchronize();
    return () => {
      unsubscribe();
      tailHistories.delete(history);
    };
  };

  const followLatest: MessageStore['followLatest'] = (sessionId, listener) => {
    const { store } = getHistory(sessionId);
    let closeTail: Dispose | undefined;

    function reportState(state: MessageHistoryState): void {
      if (state.hasNewer || state.focusPosition !== null)
        closeTail ??= followTail(sessionId, listener);
      if (!closeTail) listener(state);
    }

    const disposers = [openHistory(sessionId), store.subscribe(reportState), () => closeTail?.()];
    reportState(store.getState());
    return () => disposers.forEach((dispose) => dispose());
  };

  return { getHistory, openHistory, followLatest };
}

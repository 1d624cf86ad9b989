import type { Dispose } from '@voice-coding/protocol';
import type { HostChannel } from '../../connection/host-channel.ts';
import {
  createMessageHistory,
  type ManagedMessageHistory,
  type MessageHistory,
} from './message-history.ts';

/** This many closed histories keep following events, so that switching back needs no request. */
export const MAX_CLOSED_HISTORY_COUNT = 4;

export interface MessageStore {
  /** Returns the same object for the same session. It is empty until `openHistory` loads it. */
  getHistory: (sessionId: string) => MessageHistory;
  /** Loads the session's latest messages and keeps them current, also across reconnects. */
  openHistory: (sessionId: string) => Dispose;
}

export function createMessageStore(channel: HostChannel): MessageStore {
  const histories = new Map<string, ManagedMessageHistory>();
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
    } else if (event.type === 'session.removed') {
      histories.get(event.sessionId)?.clear();
      histories.delete(event.sessionId);
    }
  });
  channel.onSnapshot(() => {
    for (const history of histories.values()) history.invalidate();
    synchronizeOpenHistories();
  });
  channel.onConnected(synchronizeOpenHistories);

  return {
    getHistory,
    openHistory(sessionId) {
      const history = getHistory(sessionId);
      const handle = { sessionId };
      openHandles.add(handle);
      closedHistories.delete(history);
      void history.synchronize();
      return () => {
        const wasOpen = openHandles.delete(handle);
        if (wasOpen && !getOpenSessionIds().has(sessionId)) closeHistory(history);
      };
    },
  };
}

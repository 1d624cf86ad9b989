import type { Dispose } from '@voice-coding/protocol';
import { createStore } from 'zustand/vanilla';
import type { HostChannel } from '../../connection/host-channel.ts';
import { cacheMessages, type CacheEntries, type MessageCache } from './message-cache.ts';
import {
  createMessageHistory,
  type ManagedMessageHistory,
  type MessageHistory,
  type MessageHistoryState,
} from './message-history.ts';

export interface MessageStore {
  /** Updated when a history is loaded or closed, and when its agent stops or asks. */
  cache: MessageCache;
  /** Returns the same object for the same session. It is empty until `openHistory` loads it. */
  getHistory: (sessionId: string) => MessageHistory;
  /** Shows the session's cached messages, loads the latest ones and keeps them current, also across reconnects. */
  openHistory: (sessionId: string) => Dispose;
  /** Reports the session's latest messages now and after each change, wherever its chat is scrolled. */
  followLatest: (sessionId: string, listener: (state: MessageHistoryState) => void) => Dispose;
}

export function createMessageStore(channel: HostChannel): MessageStore {
  const histories = new Map<string, ManagedMessageHistory>();
  /** The latest messages of the followed sessions whose chat shows older ones. */
  const tailHistories = new Map<ManagedMessageHistory, string>();
  const openHandles = new Set<{ sessionId: string }>();
  const cache = createStore<CacheEntries>(() => new Map());

  function addHistory(sessionId: string): ManagedMessageHistory {
    const history = createMessageHistory(channel, sessionId);
    history.store.subscribe((_state, { isSynchronized: wasSynchronized }) => {
      if (!wasSynchronized) updateCache(sessionId);
    });
    histories.set(sessionId, history);
    return history;
  }

  function getHistory(sessionId: string): ManagedMessageHistory {
    return histories.get(sessionId) ?? addHistory(sessionId);
  }

  function listHistories(sessionId: string): ManagedMessageHistory[] {
    const history = histories.get(sessionId);
    const tails = [...tailHistories].flatMap(([tail, id]) => (id === sessionId ? tail : []));
    return history ? [history, ...tails] : tails;
  }

  function isOpen(sessionId: string): boolean {
    return [...openHandles].some((handle) => handle.sessionId === sessionId);
  }

  function synchronizeOpenHistories(): void {
    for (const { sessionId } of openHandles) void histories.get(sessionId)?.synchronize();
    for (const history of tailHistories.keys()) void history.synchronize();
  }

  function updateCache(sessionId: string): void {
    const state = histories.get(sessionId)?.store.getState();
    if (state?.isSynchronized && !state.hasNewer)
      cache.setState(cacheMessages(cache.getState(), sessionId, state.messages), true);
  }

  channel.onEvent((event) => {
    switch (event.type) {
      case 'message.update':
      case 'agent.message':
        for (const history of listHistories(event.sessionId)) history.applyEvent(event);
        break;
      case 'message.gap':
        for (const history of listHistories(event.sessionId)) history.handleGap();
        synchronizeOpenHistories();
        break;
      case 'turn.end':
      case 'approval.request':
      case 'question.request':
        updateCache(event.sessionId);
        break;
      case 'session.removed':
        histories.get(event.sessionId)?.reset();
        histories.delete(event.sessionId);
        break;
      default:
    }
  });
  channel.onSnapshot(() => {
    for (const history of [...histories.values(), ...tailHistories.keys()]) history.invalidate();
    synchronizeOpenHistories();
  });
  channel.onConnected(synchronizeOpenHistories);

  function openHistory(sessionId: string): Dispose {
    const history = getHistory(sessionId);
    const unsubscribe = channel.subscribeToSession(sessionId);
    if (!isOpen(sessionId)) {
      // The page of an earlier `jumpTo` was requested without a subscription.
      if (history.store.getState().focusPosition !== null) history.invalidate();
      else history.reset(cache.getState().get(sessionId));
    }
    const handle = { sessionId };
    openHandles.add(handle);
    void history.synchronize();
    return () => {
      unsubscribe();
      if (!openHandles.delete(handle) || isOpen(sessionId)) return;
      updateCache(sessionId);
      history.reset();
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

  return { cache, getHistory, openHistory, followLatest };
}

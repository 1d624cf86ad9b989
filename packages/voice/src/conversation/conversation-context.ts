import type { Dispose } from '@voice-coding/protocol';
import type { ReadoutPlayer } from '../playback/readout-player.ts';
import type { ReadoutPart } from '../playback/readout-queue.ts';
import type { ConversationHost, ConversationPorts, Observable } from './ports.ts';

/** What each part of the conversation receives. Subscriptions end with the conversation. */
export interface ConversationContext extends ConversationPorts {
  player: ReadoutPlayer;
  /** Calls `listener` now, and after each change. */
  observe: <Value>(observable: Observable<Value>, listener: (value: Value) => void) => void;
  /** Calls `subscribe` for each present and future host. */
  observeHosts: (subscribe: (host: ConversationHost) => Dispose[]) => void;
  onDispose: (dispose: Dispose) => void;
  sayFeedback: (...parts: ReadoutPart[]) => void;
  sayAnswer: (sentences: readonly string[]) => void;
  sayError: (error: unknown) => void;
  dispose: Dispose;
}

export function createConversationContext(
  ports: ConversationPorts,
  player: ReadoutPlayer,
): ConversationContext {
  const disposers: Dispose[] = [];

  function observe<Value>(observable: Observable<Value>, listener: (value: Value) => void): void {
    disposers.push(observable.subscribe(listener));
    listener(observable.getState());
  }

  function observeHosts(subscribe: (host: ConversationHost) => Dispose[]): void {
    const subscriptions = new Map<ConversationHost, Dispose[]>();
    function setHosts(hosts: ConversationHost[]): void {
      for (const [host, hostDisposers] of subscriptions) {
        if (hosts.includes(host)) continue;
        subscriptions.delete(host);
        for (const dispose of hostDisposers) dispose();
      }
      for (const host of hosts) {
        if (!subscriptions.has(host)) subscriptions.set(host, subscribe(host));
      }
    }
    observe(ports.hosts, (hosts) => setHosts([...hosts.values()]));
    disposers.push(() => setHosts([]));
  }

  function sayFeedback(...parts: ReadoutPart[]): void {
    player.enqueue({ priority: 'feedback', parts });
  }

  return {
    ...ports,
    player,
    observe,
    observeHosts,
    onDispose: (dispose) => void disposers.push(dispose),
    sayFeedback,
    sayAnswer(sentences) {
      const sessionId = ports.screen.visibleSession.getState()?.sessionId;
      player.enqueue({ id: 'answer', priority: 'answer', sessionId, parts: sentences });
    },
    sayError: (error) => sayFeedback({ soundName: 'failed' }, ports.getErrorText(error)),
    dispose() {
      for (const dispose of disposers.splice(0)) dispose();
    },
  };
}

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
    const detachFromHosts = ports.attachToHosts((host) => {
      const hostDisposers = subscribe(host);
      return () => hostDisposers.forEach((dispose) => dispose());
    });
    disposers.push(detachFromHosts);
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

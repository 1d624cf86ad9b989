import type { Dispose, ServerEvent, Session, SessionControls, Turn } from '@voice-coding/protocol';
import type { HostChannel } from '../connection/host-channel.ts';
import { setItem, type CollectionDefinition, type CollectionStore } from './collection-store.ts';
import { controlsCollection } from './controls.ts';
import { sessionCollection } from './sessions.ts';
import { turnCollection } from './turns.ts';

interface SessionStores {
  sessions: CollectionStore<Session>;
  turns: CollectionStore<Turn>;
  controls: CollectionStore<SessionControls>;
}

/** Returns `HostStores['openSession']`. Calls `onLoaded` after each store that it changes. */
export function createSessionLoader(
  channel: HostChannel,
  { sessions, turns, controls }: SessionStores,
  onLoaded: () => void,
): (sessionId: string) => Dispose {
  async function loadSession(sessionId: string): Promise<void> {
    if ([sessions, turns, controls].every((store) => store.getState().has(sessionId))) return;
    const concurrentEvents: ServerEvent[] = [];
    const unsubscribe = channel.onEvent((event) => concurrentEvents.push(event));

    function addMissingItem<Item>(
      store: CollectionStore<Item>,
      { applyEvent }: Pick<CollectionDefinition<Item>, 'applyEvent'>,
      item: Item | undefined,
    ): void {
      if (!item || store.getState().has(sessionId)) return;
      const items = setItem(store.getState(), sessionId, item);
      store.setState(concurrentEvents.reduce(applyEvent, items), true);
      onLoaded();
    }

    // The next connection repeats a failed request.
    const result = await channel.request('session.get', { sessionId }).catch(() => undefined);
    unsubscribe();
    addMissingItem(sessions, sessionCollection, result?.session);
    addMissingItem(turns, turnCollection, result?.turn);
    addMissingItem(controls, controlsCollection, result?.controls);
  }

  channel.onEvent((event) => {
    if (event.type === 'turn.start' && !sessions.getState().has(event.sessionId))
      void loadSession(event.sessionId);
  });

  return (sessionId) => {
    void loadSession(sessionId);
    return channel.onConnected(() => void loadSession(sessionId));
  };
}

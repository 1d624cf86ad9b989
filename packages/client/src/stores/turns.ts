import type { Turn } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const turnCollection: CollectionDefinition<Turn> = {
  readSnapshot: (snapshot) => indexBy(snapshot.turns, 'sessionId'),
  applyEvent(turns, event) {
    switch (event.type) {
      case 'turn.start':
      case 'turn.update':
      case 'turn.end':
        return setItem(turns, event.sessionId, event.turn);
      case 'session.removed':
        return removeItem(turns, event.sessionId);
      default:
        return turns;
    }
  },
};

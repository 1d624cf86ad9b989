import type { Handoff } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const handoffCollection: CollectionDefinition<Handoff> = {
  readSnapshot: (snapshot) => indexBy(snapshot.handoffs, 'sessionId'),
  applyEvent(handoffs, event) {
    switch (event.type) {
      case 'handoff.started':
        return setItem(handoffs, event.sessionId, event.handoff);
      case 'handoff.ended':
      case 'session.removed':
        return removeItem(handoffs, event.sessionId);
      default:
        return handoffs;
    }
  },
};

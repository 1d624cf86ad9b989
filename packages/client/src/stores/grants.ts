import type { Grant } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const grantCollection: CollectionDefinition<Grant> = {
  readSnapshot: (snapshot) => indexBy(snapshot.grants, 'id'),
  applyEvent(grants, event) {
    switch (event.type) {
      case 'grant.added':
        return setItem(grants, event.grant.id, event.grant);
      case 'grant.removed':
        return removeItem(grants, event.grantId);
      case 'session.removed':
        return new Map([...grants].filter(([, grant]) => grant.sessionId !== event.sessionId));
      default:
        return grants;
    }
  },
};

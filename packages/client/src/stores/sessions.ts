import type { Session } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const sessionCollection: CollectionDefinition<Session> = {
  readSnapshot: (snapshot) => indexBy(snapshot.sessions, 'id'),
  applyEvent(sessions, event) {
    switch (event.type) {
      case 'session.update':
        return setItem(sessions, event.sessionId, event.session);
      case 'session.status':
      case 'stats': {
        const { type, sessionId, ...fields } = event;
        const session = sessions.get(sessionId);
        return session ? setItem(sessions, sessionId, { ...session, ...fields }) : sessions;
      }
      case 'session.removed':
        return removeItem(sessions, event.sessionId);
      default:
        return sessions;
    }
  },
};

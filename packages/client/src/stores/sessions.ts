import { SESSION_DIGEST_FIELDS, type Session } from '@voice-coding/protocol';
import { removeItem, setItem } from './collection-store.ts';
import type { PagedDefinition } from './paged-store.ts';

export const sessionCollection: PagedDefinition<Session> = {
  digestFields: SESSION_DIGEST_FIELDS,
  readSnapshot: ({ sessions, sessionDigests, projects }) => ({
    items: sessions,
    digests: sessionDigests,
    // A voice command can name any session.
    preloadedIds: [...sessions.map(({ projectId }) => projectId), ...projects.map(({ id }) => id)],
  }),
  async requestPage(channel, request) {
    const { sessions, nextCursor } = await channel.request('session.list', request);
    return { items: sessions, nextCursor };
  },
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

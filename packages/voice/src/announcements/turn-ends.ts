import type { Dispose, Session } from '@voice-coding/protocol';
import type { ConversationHost } from '../conversation/ports.ts';

/**
 * Reports each session that has just finished or failed. It compares states instead of reading
 * events, so that a turn that ended behind a snapshot counts, and a first snapshot does not.
 */
export function observeTurnEnds(
  host: ConversationHost,
  onTurnEnd: (session: Session) => void,
): Dispose {
  return host.stores.sessions.subscribe((sessions, previousSessions) => {
    for (const session of sessions.values()) {
      const { id, status, unread } = session;
      const hasChanged = (previousSessions.get(id)?.status ?? status) !== status;
      if (hasChanged && unread && (status === 'finished' || status === 'error')) onTurnEnd(session);
    }
  });
}

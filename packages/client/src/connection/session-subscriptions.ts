import type { HostChannel } from './host-channel.ts';

export interface SessionSubscriptions extends Pick<HostChannel, 'subscribeToSession'> {
  getSessionIds: () => string[];
}

/** Calls `onChange` when a session gains its first subscriber or loses its last. */
export function createSessionSubscriptions(
  onChange: (sessionIds: string[]) => void,
): SessionSubscriptions {
  const handles = new Set<{ sessionId: string }>();
  let sessionIds: string[] = [];

  function updateSessionIds(): void {
    const previousCount = sessionIds.length;
    sessionIds = [...new Set(Array.from(handles, ({ sessionId }) => sessionId))];
    if (sessionIds.length !== previousCount) onChange(sessionIds);
  }

  return {
    getSessionIds: () => sessionIds,
    subscribeToSession(sessionId) {
      const handle = { sessionId };
      handles.add(handle);
      updateSessionIds();
      return () => {
        handles.delete(handle);
        updateSessionIds();
      };
    },
  };
}

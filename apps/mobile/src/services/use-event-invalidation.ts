import { useQueryClient } from '@tanstack/react-query';
import type { Host } from '@voice-coding/client';
import type { CommandType, EventType } from '@voice-coding/protocol';
import { useEffect } from 'react';

/** Fetches the session's queries of `commandType` again after each of its events of `eventType`. */
export function useEventInvalidation(
  host: Host,
  sessionId: string,
  eventType: EventType,
  commandType: CommandType,
): void {
  const queryClient = useQueryClient();
  useEffect(() => host.channel.subscribeToSession(sessionId), [host, sessionId]);
  useEffect(
    () =>
      host.channel.onEvent((event, { isReplay }) => {
        // Every query is fetched again after a replay.
        if (isReplay || event.type !== eventType) return;
        if (!('sessionId' in event) || event.sessionId !== sessionId) return;
        const query = { queryKey: [host.id, commandType, { sessionId }] };
        // Invalidation alone would keep a first request that is still in flight.
        void queryClient.cancelQueries(query).then(() => queryClient.invalidateQueries(query));
      }),
    [host, sessionId, eventType, commandType, queryClient],
  );
}

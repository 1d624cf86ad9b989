import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { CommandResult, DiffScope } from '@voice-coding/protocol';
import { useEffect } from 'react';
import { useCommandQuery, useSessionScope } from '../../services/index.ts';

/** Follows the desktop while `isEnabled`, and catches up when it is enabled again. */
export function useChangedFiles(
  scope: DiffScope,
  isEnabled = true,
): UseQueryResult<CommandResult<'git.changes'>> {
  const { host, sessionId } = useSessionScope();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      host.channel.onEvent((event, { isReplay }) => {
        // Every query is fetched again after a replay.
        if (isReplay || event.type !== 'git.changed' || event.sessionId !== sessionId) return;
        const query = { queryKey: [host.id, 'git.changes', { sessionId, scope }] };
        // Invalidation alone would keep a first request that is still in flight.
        void queryClient.cancelQueries(query).then(() => queryClient.invalidateQueries(query));
      }),
    [host, sessionId, scope, queryClient],
  );
  return useCommandQuery(host, 'git.changes', { sessionId, scope }, { enabled: isEnabled });
}

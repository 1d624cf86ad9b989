import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createTaskQueue, type DiffScope } from '@voice-coding/protocol';
import { useState } from 'react';
import { useEventInvalidation, useSessionScope } from '../../services/index.ts';
import { readChangedFiles, type ChangeList } from './read-changed-files.ts';

/** Follows the desktop while `isEnabled`, and catches up when it is enabled again. */
export function useChangedFiles(scope: DiffScope, isEnabled = true): UseQueryResult<ChangeList> {
  const { host, sessionId } = useSessionScope();
  const [requestQueue] = useState(createTaskQueue);
  useEventInvalidation(host, sessionId, 'git.changed', 'git.changes');
  return useQuery({
    enabled: isEnabled,
    queryKey: [host.id, 'git.changes', { sessionId, scope }],
    // Each save cancels the query. A request in flight still stores its list, as the next one's base.
    queryFn: ({ client, queryKey, signal }) =>
      requestQueue.enqueueTask(async () => {
        const baseList = client.getQueryData<ChangeList>(queryKey);
        if (signal.aborted && baseList) return baseList;
        const list = await readChangedFiles(host.channel, { sessionId, scope }, baseList);
        if (signal.aborted) client.setQueryData(queryKey, list);
        return list;
      }),
  });
}

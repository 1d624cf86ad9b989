import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { Host } from '@voice-coding/client';
import type { CommandResult, MessageSearchResult } from '@voice-coding/protocol';
import { useState } from 'react';
import { useHosts } from '../../services/index.ts';

export interface HostSearchResult extends MessageSearchResult {
  host: Host;
}

interface SearchOutcome {
  /** Newest first. */
  results: HostSearchResult[];
  failures: { host: Host; error: unknown; refetch: () => Promise<unknown> }[];
  pendingHosts: Host[];
}

/** `queries` has one entry for each of `hosts`. */
function combineQueries(
  hosts: readonly Host[],
  queries: UseQueryResult<CommandResult<'message.search'>>[],
): SearchOutcome {
  const outcome: SearchOutcome = { results: [], failures: [], pendingHosts: [] };
  for (const [index, host] of hosts.entries()) {
    const query = queries[index];
    if (query?.data) outcome.results.push(...query.data.results.map((row) => ({ ...row, host })));
    else if (query?.error)
      outcome.failures.push({ host, error: query.error, refetch: query.refetch });
    else outcome.pendingHosts.push(host);
  }
  outcome.results.sort((first, second) => second.createdAt - first.createdAt);
  return outcome;
}

/**
 * Searches each paired host separately, so that a slow one delays only its own results.
 * The outcome of the previous query stays until the first host has answered.
 */
export function useMessageSearch(query: string): SearchOutcome | undefined {
  const hosts = useHosts();
  const outcome = useQueries({
    queries: hosts.map((host) => ({
      queryKey: [host.id, 'message.search', { query }],
      queryFn: () => host.channel.request('message.search', { query }),
      gcTime: 0,
    })),
    // Structural sharing keeps the identity of an unchanged result.
    combine: (queries) => combineQueries(hosts, queries),
  });
  const [shownOutcome, setShownOutcome] = useState<SearchOutcome>();
  const { failures, pendingHosts } = outcome;
  const hasAnswer = failures.length + pendingHosts.length < hosts.length;
  if (outcome !== shownOutcome && (hasAnswer || pendingHosts.length === 0))
    setShownOutcome(outcome);
  return shownOutcome;
}

import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Host } from '@voice-coding/client';
import type { CommandInput, CommandResult, MessageSearchResult } from '@voice-coding/protocol';
import { useState } from 'react';
import { useHosts } from '../../services/index.ts';

type SearchPage = CommandResult<'message.search'>;

export interface HostSearchResult extends MessageSearchResult {
  host: Host;
}

interface PageRequest {
  host: Host;
  pageIndex: number;
  input: CommandInput<'message.search'>;
}

interface SearchOutcome {
  query: string;
  /** By page, so that a later page adds nothing above the viewport, and then newest first. */
  results: (HostSearchResult & { pageIndex: number })[];
  failures: { host: Host; error: unknown; refetch: () => Promise<unknown> }[];
  pendingHosts: Host[];
  hasAnswer: boolean;
  hasNextPage: boolean;
}

const getQueryKey = ({ host, input }: PageRequest): unknown[] => [host.id, 'message.search', input];

/** `pages` has one entry for each of `requests`. */
function combinePages(
  query: string,
  requests: PageRequest[],
  pages: UseQueryResult<SearchPage>[],
): SearchOutcome {
  const outcome: SearchOutcome = {
    query,
    results: [],
    failures: [],
    pendingHosts: [],
    hasAnswer: pages.some(({ data }) => data),
    hasNextPage: false,
  };
  for (const [index, { host, pageIndex }] of requests.entries()) {
    const page = pages[index];
    if (page?.data) {
      outcome.results.push(...page.data.results.map((row) => ({ ...row, host, pageIndex })));
      const isLastRequest = requests[index + 1]?.host !== host;
      outcome.hasNextPage ||= isLastRequest && page.data.nextCursor !== undefined;
    } else if (page?.error)
      outcome.failures.push({ host, error: page.error, refetch: page.refetch });
    else outcome.pendingHosts.push(host);
  }
  outcome.results.sort(
    (first, second) => first.pageIndex - second.pageIndex || second.createdAt - first.createdAt,
  );
  return outcome;
}

/**
 * Searches each paired host separately, so that a slow one delays only its own results.
 * The outcome of the previous query stays until the first host has answered.
 */
export function useMessageSearch(query: string): {
  outcome: SearchOutcome | undefined;
  loadNextPage: () => void;
} {
  const queryClient = useQueryClient();
  const [extent, setExtent] = useState({ query, pageCount: 1 });
  const pageCount = extent.query === query ? extent.pageCount : 1;

  /** Each cursor comes from the current previous page, which a refetch can shift. */
  function listRequests(request: PageRequest): PageRequest[] {
    const cursor = queryClient.getQueryData<SearchPage>(getQueryKey(request))?.nextCursor;
    const pageIndex = request.pageIndex + 1;
    if (cursor === undefined || pageIndex === pageCount) return [request];
    return [request, ...listRequests({ ...request, pageIndex, input: { query, cursor } })];
  }

  const requests = useHosts().flatMap((host) =>
    listRequests({ host, pageIndex: 0, input: { query } }),
  );
  const outcome = useQueries({
    queries: requests.map((request) => ({
      queryKey: getQueryKey(request),
      queryFn: () => request.host.channel.request('message.search', request.input),
      gcTime: 0,
    })),
    // Structural sharing keeps the identity of an unchanged result.
    combine: (pages) => combinePages(query, requests, pages),
  });
  const [shownOutcome, setShownOutcome] = useState<SearchOutcome>();
  if (outcome !== shownOutcome && (outcome.hasAnswer || outcome.pendingHosts.length === 0))
    setShownOutcome(outcome);
  return {
    outcome: shownOutcome,
    loadNextPage() {
      if (outcome.hasNextPage) setExtent({ query, pageCount: pageCount + 1 });
    },
  };
}

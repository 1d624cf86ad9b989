import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Host } from '@voice-coding/client';
import type { MessageSearchResult } from '@voice-coding/protocol';
import { useEffect } from 'react';
import { useHosts } from '../../services/index.ts';

export interface HostSearchResult extends MessageSearchResult {
  host: Host;
}

interface SearchOutcome {
  /** Newest first. */
  results: HostSearchResult[];
  failures: { host: Host; error: unknown }[];
}

async function searchHosts(hosts: readonly Host[], query: string): Promise<SearchOutcome> {
  const outcome: SearchOutcome = { results: [], failures: [] };
  await Promise.all(
    hosts.map((host) =>
      host.channel.request('message.search', { query }).then(
        ({ results }) => outcome.results.push(...results.map((result) => ({ ...result, host }))),
        (error: unknown) => outcome.failures.push({ host, error }),
      ),
    ),
  );
  outcome.results.sort((first, second) => second.createdAt - first.createdAt);
  return outcome;
}

/** Searches every paired host. The previous outcome stays until the next one arrives. */
export function useMessageSearch(query: string): { outcome?: SearchOutcome; retry: () => void } {
  const hosts = useHosts();
  const { data, refetch } = useQuery({
    queryKey: ['message.search', query, hosts.map(({ id }) => id)],
    queryFn: () => searchHosts(hosts, query),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  useEffect(() => {
    const disposers = hosts.map(({ channel }) => channel.onConnected(() => void refetch()));
    return () => disposers.forEach((dispose) => dispose());
  }, [hosts, refetch]);
  return { outcome: data, retry: () => void refetch() };
}

import {
  QueryClient,
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isOutcomeUnknown, type Client, type Host } from '@voice-coding/client';
import type { CommandInput, CommandResult, CommandType } from '@voice-coding/protocol';
import { useEffect } from 'react';
import { showToast } from '../design-system/index.ts';
import { getErrorText } from './error-text.ts';
import { observeHosts } from './observe-hosts.ts';

/** The part of a query's result that `ScreenState` shows. */
export interface LoadStatus {
  isSuccess: boolean;
  error: unknown;
  refetch: () => unknown;
}

/**
 * Queries whose key starts with a host's id are fetched again whenever that host connects, and are
 * erased with the host's other data.
 */
export function createQueryClient(client: Client): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A desktop can be reachable on a network without internet access.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', onError: showErrorToast },
    },
  });
  observeHosts(client, (host) => {
    const filter = { queryKey: [host.id] };
    host.onErased(() => void queryClient.resetQueries(filter));
    return host.channel.onConnected(() => void queryClient.invalidateQueries(filter));
  });
  return queryClient;
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'danger');
}

/** Runs a read-only command. The query key is `[host.id, type, input]`. */
export function useCommandQuery<Type extends CommandType>(
  host: Host,
  type: Type,
  input: CommandInput<Type>,
  options: Omit<UseQueryOptions<CommandResult<Type>>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<CommandResult<Type>> {
  return useQuery({
    ...options,
    queryKey: [host.id, type, input],
    queryFn: () => host.channel.request(type, input),
  });
}

/** `useMutation` whose `offline` or `timeout` error is reset when `host` connects again. */
export function useHostMutation<Result, Input>(
  host: Host,
  options: UseMutationOptions<Result, Error, Input>,
): UseMutationResult<Result, Error, Input> {
  const mutation = useMutation(options);
  const { error, reset } = mutation;
  useEffect(
    () => (isOutcomeUnknown(error) ? host.channel.onConnected(reset) : undefined),
    [host, error, reset],
  );
  return mutation;
}

/** A failure is shown as a toast unless `options.onError` is given. */
export function useCommand<Type extends CommandType>(
  host: Host,
  type: Type,
  options: UseMutationOptions<CommandResult<Type>, Error, CommandInput<Type>> = {},
): UseMutationResult<CommandResult<Type>, Error, CommandInput<Type>> {
  return useHostMutation(host, {
    ...options,
    mutationFn: (input) => host.channel.request(type, input),
  });
}

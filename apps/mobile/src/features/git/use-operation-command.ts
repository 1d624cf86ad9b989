import { useMutation } from '@tanstack/react-query';
import { createUuid, type CommandInput, type GitOperation } from '@voice-coding/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';
import {
  getErrorText,
  isOfflineError,
  useIsConnected,
  useServices,
  useSessionScope,
} from '../../services/index.ts';

const OFFLINE_TEXT = 'Your desktop isn’t connected. You can continue once it’s back.';
const UNKNOWN_OUTCOME_TEXT =
  'Your desktop isn’t connected. If this has reached it, it continues there, and the result appears when you reconnect.';

interface OperationCommand<Input> {
  /** Returns the id that the operation will have. */
  submit: (input: Input) => string;
  /** The one that the latest `submit` has started. */
  operation: GitOperation | undefined;
  isPending: boolean;
  /** False without a connection, since a new `submit` would hide the outcome of the previous one. */
  canSubmit: boolean;
  /** Why no operation has started, or can start. */
  errorText: string | undefined;
}

/** Sends a command that starts a git operation. Once that exists, it has the outcome, and not the ack. */
export function useOperationCommand<Type extends 'git.commit' | 'branch.start'>(
  type: Type,
  onRefused?: () => void,
): OperationCommand<CommandInput<Type>> {
  const { host, sessionId } = useSessionScope();
  const { random } = useServices();
  const isConnected = useIsConnected(host);
  const [operationId, setOperationId] = useState<string>();
  const [startedId, setStartedId] = useState<string>();
  const operation = useStore(host.stores.gitOperations, (operations) => {
    const latest = operations.get(sessionId);
    return latest?.id === operationId ? latest : undefined;
  });
  if (operation && operation.id !== startedId) setStartedId(operation.id);
  const { mutate, error, isPending } = useMutation({
    mutationFn: ({ input, commandId }: { input: CommandInput<Type>; commandId: string }) =>
      host.channel.request(type, input, { commandId }),
    onError: () => onRefused?.(),
  });

  function describeError(): string | undefined {
    if (!error || startedId === operationId) return isConnected ? undefined : OFFLINE_TEXT;
    if (!isOfflineError(error)) return getErrorText(error);
    return isConnected ? 'This didn’t reach your desktop. Try again.' : UNKNOWN_OUTCOME_TEXT;
  }

  return {
    submit(input) {
      const commandId = createUuid(random);
      setOperationId(commandId);
      mutate({ input, commandId });
      return commandId;
    },
    operation,
    isPending: isPending || operation?.state === 'running',
    canSubmit: isConnected,
    errorText: describeError(),
  };
}

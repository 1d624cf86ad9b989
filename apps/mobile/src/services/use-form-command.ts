import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';
import { createFormSender, type Host } from '@voice-coding/client';
import type { CommandInput, CommandResult, CommandType } from '@voice-coding/protocol';
import { useState } from 'react';
import { useHostMutation } from './commands.ts';
import { useServices } from './services.ts';

/** `useCommand` for a form whose command must not run twice. See `createFormSender`. */
export function useFormCommand<Type extends CommandType>(
  host: Host,
  type: Type,
  options: UseMutationOptions<CommandResult<Type>, Error, CommandInput<Type>> = {},
): UseMutationResult<CommandResult<Type>, Error, CommandInput<Type>> {
  const { random } = useServices();
  const [sendForm] = useState(() => createFormSender(type, random));
  return useHostMutation(host, {
    ...options,
    mutationFn: (input) => sendForm(host.channel, input),
  });
}

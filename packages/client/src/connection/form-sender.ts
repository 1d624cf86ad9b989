import {
  CommandError,
  createUuid,
  type CommandInput,
  type CommandResult,
  type CommandType,
  type RandomSource,
} from '@voice-coding/protocol';
import type { HostChannel } from './host-channel.ts';

export function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof CommandError && (error.code === 'offline' || error.code === 'timeout');
}

/**
 * Returns a function that submits one form. Unchanged input repeats the `commandId` of an attempt
 * whose outcome is unknown, so it takes effect once. Changed input is a new command, because the
 * companion would answer the old id with the old result.
 */
export function createFormSender<Type extends CommandType>(
  type: Type,
  random: RandomSource,
): (channel: HostChannel, input: CommandInput<Type>) => Promise<CommandResult<Type>> {
  const unsettledIdsByJson = new Map<string, string>();
  return async (channel, input) => {
    const json = JSON.stringify(input);
    const commandId = unsettledIdsByJson.get(json) ?? createUuid(random);
    unsettledIdsByJson.set(json, commandId);
    try {
      const result = await channel.request(type, input, { commandId });
      unsettledIdsByJson.clear();
      return result;
    } catch (error) {
      if (!isOutcomeUnknown(error)) unsettledIdsByJson.delete(json);
      throw error;
    }
  };
}

import type { CommandInput, CommandType } from '@voice-coding/protocol';
import type { HostChannel } from './host-channel.ts';

/**
 * Sends a command whose failure needs no handling: it concerns a subscription, which ends with
 * its socket or its subject and is renewed on the next connection.
 */
export function sendNotification<Type extends CommandType>(
  channel: HostChannel,
  type: Type,
  input: CommandInput<Type>,
): void {
  channel.request(type, input).catch(() => undefined);
}

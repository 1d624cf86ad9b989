import type { CommandInput, Dispose } from '@voice-coding/protocol';
import type { HostChannel } from '../connection/host-channel.ts';
import { sendNotification } from '../connection/send-notification.ts';

/** Keeps a queued message from being delivered until the result is disposed, also across reconnects. */
export function lockPrompt(channel: HostChannel, key: CommandInput<'prompt.lock'>): Dispose {
  const acquireLock = (): void => sendNotification(channel, 'prompt.lock', key);
  const unsubscribe = channel.onConnected(acquireLock);
  acquireLock();
  return () => {
    unsubscribe();
    sendNotification(channel, 'prompt.unlock', key);
  };
}

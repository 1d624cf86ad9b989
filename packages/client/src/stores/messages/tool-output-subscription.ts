import {
  truncateToolOutput,
  type CommandError,
  type CommandInput,
  type Dispose,
} from '@voice-coding/protocol';
import type { HostChannel } from '../../connection/host-channel.ts';
import { sendNotification } from '../../connection/send-notification.ts';

export type ToolOutputState = { output: string } | { error: CommandError };

/** Reports a tool call's output and each change to it, also across reconnects. */
export function subscribeToToolOutput(
  channel: HostChannel,
  key: CommandInput<'toolOutput.subscribe'>,
  listener: (state: ToolOutputState) => void,
): Dispose {
  let output: string | undefined;
  let isDisposed = false;

  function requestOutput(): void {
    channel.request('toolOutput.subscribe', key).catch((error: unknown) => {
      if (output === undefined && !isDisposed) listener({ error: error as CommandError });
    });
  }

  const removeEventListener = channel.onEvent((event) => {
    if (event.type !== 'toolOutput.update' || event.messageId !== key.messageId) return;
    const prefix = event.isDelta ? output : '';
    // The delta belongs to an earlier subscription.
    if (prefix === undefined) return;
    output = truncateToolOutput(prefix + event.text);
    listener({ output });
  });
  const removeConnectedListener = channel.onConnected(requestOutput);
  requestOutput();

  return () => {
    isDisposed = true;
    removeEventListener();
    removeConnectedListener();
    sendNotification(channel, 'toolOutput.unsubscribe', key);
  };
}

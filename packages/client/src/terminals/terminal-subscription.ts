import {
  TERMINAL_ACKNOWLEDGE_LENGTH,
  type Dispose,
  type TerminalKey,
  type TerminalOutput,
} from '@voice-coding/protocol';
import type { HostChannel } from '../connection/host-channel.ts';
import { sendNotification } from '../connection/send-notification.ts';

export interface TerminalSubscription {
  /** Call it after rendering each output's `data`. The companion skips output while too much is unrendered. */
  acknowledge: (dataLength: number) => void;
  /** Requests the screen again, with the whole scrollback. */
  loadOlderLines: () => void;
  dispose: Dispose;
}

/** Delivers the terminal's screen and then its output. Each reconnect starts with a new screen. */
export function subscribeToTerminal(
  channel: HostChannel,
  key: TerminalKey,
  onOutput: (output: TerminalOutput) => void,
): TerminalSubscription {
  let renderedLength = 0;

  function requestScreen(includesOlderLines = false): void {
    sendNotification(channel, 'terminal.subscribe', { ...key, includesOlderLines });
  }

  const removeEventListener = channel.onEvent((event) => {
    if (event.type === 'terminal.output' && event.terminalId === key.terminalId)
      onOutput(event.output);
  });
  const removeConnectedListener = channel.onConnected(requestScreen);
  requestScreen();

  return {
    acknowledge(dataLength) {
      renderedLength += dataLength;
      if (renderedLength < TERMINAL_ACKNOWLEDGE_LENGTH) return;
      sendNotification(channel, 'terminal.acknowledge', { ...key, dataLength: renderedLength });
      renderedLength = 0;
    },
    loadOlderLines: () => requestScreen(true),
    dispose() {
      removeEventListener();
      removeConnectedListener();
      sendNotification(channel, 'terminal.unsubscribe', key);
    },
  };
}

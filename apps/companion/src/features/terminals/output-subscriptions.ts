import {
  MAX_SCROLLBACK_LINES,
  TERMINAL_ACKNOWLEDGE_LENGTH,
  type Clock,
  type Dispose,
  type Terminal,
  type TerminalOutput,
} from '@voice-coding/protocol';
import type { DeviceConnection } from '../../transport/command-registry.ts';
import type { TerminalProcess } from './terminal-process.ts';

/** How far a subscriber may fall behind before it skips ahead. */
const WINDOW_LENGTH = 4 * TERMINAL_ACKNOWLEDGE_LENGTH;
const RECENT_SCROLLBACK_LINE_COUNT = 500;
/** Serializing a screen takes milliseconds, so a flood gets one per interval and one at its end. */
const FLOOD_SCREEN_INTERVAL_MS = 100;
const FLOOD_END_SILENCE_MS = 10;

interface Subscription {
  connection: DeviceConnection;
  unacknowledgedLength: number;
  /** Extends the window, so that a large screen does not itself cause the next one. */
  screenLength: number;
  /** Output was skipped, so the next thing to send is the whole screen. */
  isStale: boolean;
  /** While a screen is being read: the output that follows it. */
  pendingOutputs?: TerminalOutput[];
  cancelResynchronization?: Dispose;
  removeCloseListener: Dispose;
}

/** Streams one terminal to its subscribers. A slow one skips ahead and never slows the process. */
export interface OutputSubscriptions {
  subscribe: (connection: DeviceConnection, includesOlderLines: boolean) => void;
  acknowledge: (connection: DeviceConnection, dataLength: number) => void;
  unsubscribe: (connection: DeviceConnection) => void;
  unsubscribeAll: () => void;
}

export function createOutputSubscriptions(
  { id: terminalId, sessionId }: Terminal,
  terminalProcess: TerminalProcess,
  clock: Clock,
): OutputSubscriptions {
  const subscriptions = new Map<DeviceConnection, Subscription>();
  let outputLength = 0;

  function sendOutput(subscription: Subscription, output: TerminalOutput): void {
    if (output.kind === 'screen') subscription.screenLength = output.data.length;
    if (output.kind !== 'resize') subscription.unacknowledgedLength += output.data.length;
    subscription.connection.sendEvent({ type: 'terminal.output', sessionId, terminalId, output });
  }

  function forwardOutput(subscription: Subscription, output: TerminalOutput): void {
    const dataLength = output.kind === 'resize' ? 0 : output.data.length;
    subscription.isStale ||=
      subscription.unacknowledgedLength + dataLength > WINDOW_LENGTH + subscription.screenLength;
    // One batch can exceed the whole window, in which case no acknowledgement follows.
    if (subscription.isStale) scheduleResynchronization(subscription);
    else sendOutput(subscription, output);
  }

  async function sendScreen(
    subscription: Subscription,
    scrollbackLineCount: number,
  ): Promise<void> {
    const pendingOutputs: TerminalOutput[] = [];
    subscription.pendingOutputs = pendingOutputs;
    subscription.isStale = false;
    const screen = await terminalProcess.readScreen(scrollbackLineCount);
    if (subscriptions.get(subscription.connection) !== subscription) return;
    subscription.pendingOutputs = undefined;
    sendOutput(subscription, screen);
    for (const output of pendingOutputs) forwardOutput(subscription, output);
  }

  function unsubscribe(connection: DeviceConnection): void {
    const subscription = subscriptions.get(connection);
    subscription?.cancelResynchronization?.();
    subscription?.removeCloseListener();
    subscriptions.delete(connection);
  }

  /** Scrollback would be outdated on arrival, so the subscriber stays stale until the flood ends. */
  async function sendFloodScreen(subscription: Subscription): Promise<void> {
    const screen = await terminalProcess.readScreen(0);
    if (subscriptions.get(subscription.connection) !== subscription) return;
    subscription.cancelResynchronization = undefined;
    if (screen.kind === 'screen') sendOutput(subscription, { ...screen, hasOlderLines: false });
    scheduleResynchronization(subscription);
  }

  /** Waits for the subscriber's acknowledgements, so the rate of screens follows its link. */
  function scheduleResynchronization(subscription: Subscription): void {
    const { isStale, cancelResynchronization, unacknowledgedLength } = subscription;
    if (!isStale || cancelResynchronization || unacknowledgedLength >= TERMINAL_ACKNOWLEDGE_LENGTH)
      return;
    const initialOutputLength = outputLength;

    function waitForSilence(maxDelayMs: number): void {
      const previousOutputLength = outputLength;
      subscription.cancelResynchronization = clock.setTimeout(() => {
        const isSilent = outputLength === previousOutputLength;
        if (!isSilent && maxDelayMs > FLOOD_END_SILENCE_MS) {
          waitForSilence(maxDelayMs - FLOOD_END_SILENCE_MS);
        } else if (!isSilent && outputLength - initialOutputLength > WINDOW_LENGTH) {
          void sendFloodScreen(subscription);
        } else {
          subscription.cancelResynchronization = undefined;
          void sendScreen(subscription, RECENT_SCROLLBACK_LINE_COUNT);
        }
      }, FLOOD_END_SILENCE_MS);
    }

    waitForSilence(FLOOD_SCREEN_INTERVAL_MS);
  }

  terminalProcess.onOutput((output) => {
    if (output.kind === 'data') outputLength += output.data.length;
    for (const subscription of subscriptions.values()) {
      if (subscription.pendingOutputs) subscription.pendingOutputs.push(output);
      else forwardOutput(subscription, output);
    }
  });

  return {
    subscribe(connection, includesOlderLines) {
      unsubscribe(connection);
      const removeCloseListener = connection.onClose(() => unsubscribe(connection));
      const subscription = {
        connection,
        unacknowledgedLength: 0,
        screenLength: 0,
        isStale: false,
        removeCloseListener,
      };
      subscriptions.set(connection, subscription);
      const lineCount = includesOlderLines ? MAX_SCROLLBACK_LINES : RECENT_SCROLLBACK_LINE_COUNT;
      void sendScreen(subscription, lineCount);
    },
    acknowledge(connection, dataLength) {
      const subscription = subscriptions.get(connection);
      if (!subscription) return;
      subscription.unacknowledgedLength = Math.max(
        0,
        subscription.unacknowledgedLength - dataLength,
      );
      scheduleResynchronization(subscription);
    },
    unsubscribe,
    unsubscribeAll: () => subscriptions.keys().forEach(unsubscribe),
  };
}

import {
  CommandError,
  truncateToolOutput,
  type CommandInput,
  type Dispose,
} from '@voice-coding/protocol';
import { toPlainText } from '../../terminal-text.ts';
import type { DeviceConnection } from '../../transport/command-registry.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageRepository } from './message-repository.ts';

const MIN_UPDATE_INTERVAL_MS = 100;
/** A command that floods its output takes a fifth of a 400 kbit/s link. */
const MAX_CHARACTERS_PER_MS = 8;
/** This much of the previous output's end is searched for in the next output. */
const ANCHOR_LENGTH = 256;

type ToolCallKey = CommandInput<'toolOutput.subscribe'>;

interface Subscription extends ToolCallKey {
  connection: DeviceConnection;
  sentOutput?: string;
  /** Set during the interval after an update. */
  cancelTimer?: Dispose;
  removeCloseListener: Dispose;
}

/** Returns a text for which `truncateToolOutput(previous + text)` is `next`, or else undefined. */
export function findAppendedText(previous: string, next: string): string | undefined {
  if (next.startsWith(previous)) return next.slice(previous.length);
  const anchor = previous.slice(-ANCHOR_LENGTH);
  for (
    let index = next.lastIndexOf(anchor);
    index > 0;
    index = next.lastIndexOf(anchor, index - 1)
  ) {
    const text = next.slice(index + anchor.length);
    if (truncateToolOutput(previous + text) === next) return text;
  }
  return undefined;
}

/** Serves the output of the tool calls that devices have opened. Returns a function that reports a change. */
export function registerToolOutput(
  { commands, storage, clock }: FeatureContext,
  repository: MessageRepository,
): (messageId: string) => void {
  const subscriptions = new Set<Subscription>();

  function findOutput({ sessionId, messageId }: ToolCallKey): string | undefined {
    const message = repository.findMessage(messageId);
    return message?.sessionId === sessionId && message.detail.kind === 'toolCall'
      ? toPlainText(message.detail.output)
      : undefined;
  }

  function sendUpdate(subscription: Subscription): void {
    if (subscription.cancelTimer) return;
    const { connection, sessionId, messageId, sentOutput } = subscription;
    const output = findOutput(subscription);
    if (output === undefined || output === sentOutput) return;

    const delta = sentOutput === undefined ? undefined : findAppendedText(sentOutput, output);
    const text = delta ?? output;
    subscription.sentOutput = output;
    subscription.cancelTimer = clock.setTimeout(
      () => {
        subscription.cancelTimer = undefined;
        sendUpdate(subscription);
      },
      Math.max(MIN_UPDATE_INTERVAL_MS, Math.round(text.length / MAX_CHARACTERS_PER_MS)),
    );
    const isDelta = delta !== undefined;
    connection.sendEvent({ type: 'toolOutput.update', sessionId, messageId, text, isDelta });
  }

  function unsubscribe(connection: DeviceConnection | undefined, messageId: string): void {
    for (const subscription of subscriptions) {
      if (subscription.connection !== connection || subscription.messageId !== messageId) continue;
      subscription.cancelTimer?.();
      subscription.removeCloseListener();
      subscriptions.delete(subscription);
    }
  }

  commands.registerRequest('toolOutput.subscribe', (key, { role, device }) => {
    const { sessionId, messageId } = key;
    if (!device) throw new CommandError('forbidden', `role ${role} has no device connection`);
    if (findOutput(key) === undefined) {
      throw new CommandError(
        'not_found',
        `sessionId ${sessionId} has no tool call with messageId ${messageId}`,
      );
    }
    const { connection } = device;
    unsubscribe(connection, messageId);
    const removeCloseListener = connection.onClose(() => unsubscribe(connection, messageId));
    const subscription = { ...key, connection, removeCloseListener };
    subscriptions.add(subscription);
    sendUpdate(subscription);
    return {};
  });
  commands.registerRequest('toolOutput.unsubscribe', ({ messageId }, { device }) => {
    unsubscribe(device?.connection, messageId);
    return {};
  });

  return (messageId) =>
    storage.runAfterCommit(() => {
      for (const subscription of subscriptions) {
        if (subscription.messageId === messageId) sendUpdate(subscription);
      }
    });
}

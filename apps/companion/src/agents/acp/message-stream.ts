import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { AnyMessage, Stream } from '@agentclientprotocol/sdk';
import type { AgentProcess } from '../agent-launcher.ts';

const MAX_LINE_LENGTH = 64 * 1024 * 1024;

/** Receives the unvalidated `params` of consecutive `session/update`s that arrived together. */
export type UpdateBatchHandler = (notifications: unknown[]) => void;

/** Returns a function that gives the lines which a chunk completes. */
function createLineSplitter(): (chunk: string) => string[] {
  let partialLine = '';
  return (chunk) => {
    const [continuation = '', ...otherLines] = chunk.split('\n');
    const lines = [partialLine + continuation, ...otherLines];
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new RangeError(`ACP message exceeds MAX_LINE_LENGTH ${MAX_LINE_LENGTH}`);
    }
    return lines;
  };
}

/** Returns `undefined` for a line that is not a JSON object, such as a log line. */
function parseMessage(line: string): AnyMessage | undefined {
  try {
    return line.trimStart().startsWith('{') ? (JSON.parse(line) as AnyMessage) : undefined;
  } catch {
    return undefined;
  }
}

/** Passes updates to `onUpdates` and yields the other messages, all in the order of their arrival. */
async function* readMessages(
  stdout: Readable,
  onUpdates: UpdateBatchHandler,
): AsyncGenerator<AnyMessage, void> {
  const splitLines = createLineSplitter();
  const updates: unknown[] = [];

  async function flushUpdates(): Promise<void> {
    onUpdates(updates.splice(0));
    // Devices get this output before the next message, such as the end of the turn, is processed.
    await setImmediate();
  }

  for await (const chunk of stdout.setEncoding('utf8') as AsyncIterable<string>) {
    for (const line of splitLines(chunk)) {
      const message = parseMessage(line);
      if (message && 'method' in message && message.method === 'session/update') {
        updates.push(message.params);
      } else if (message) {
        if (updates.length > 0) await flushUpdates();
        yield message;
      }
    }
    if (updates.length > 0) await flushUpdates();
  }
}

/**
 * Replaces the SDK's `ndJsonStream`. The SDK dispatches one message per event-loop task, so updates
 * that arrived together can share a transaction and a frame only if they bypass it.
 */
export function createMessageStream(
  { stdin, stdout }: AgentProcess,
  onUpdates: UpdateBatchHandler,
): Stream {
  // A write fails only when the agent is exiting, and its exit status is the better explanation.
  stdin.on('error', () => undefined);
  const messages = readMessages(stdout, onUpdates);
  return {
    readable: new ReadableStream(
      {
        async pull(controller) {
          const { done, value } = await messages.next();
          if (done) controller.close();
          else controller.enqueue(value);
        },
      },
      // Reading ahead would let an update overtake a message that the SDK is still dispatching.
      { highWaterMark: 0 },
    ),
    writable: new WritableStream({
      write: (message) => void stdin.write(`${JSON.stringify(message)}\n`),
    }),
  };
}

import type { Readable } from 'node:stream';
import type { AnyMessage, Stream } from '@agentclientprotocol/sdk';
import type { AgentProcess } from '../agent-launcher.ts';

/** A notification whose `params.updates` holds the `params` of consecutive `session/update`s. */
export const UPDATE_BATCH_METHOD = '_companion/update_batch';
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

/** Yields the lines that each read completes. */
async function* readLineBatches(stdout: Readable): AsyncGenerator<string[]> {
  let partialLine = '';
  for await (const chunk of stdout.setEncoding('utf8') as AsyncIterable<string>) {
    const [continuation = '', ...otherLines] = chunk.split('\n');
    const lines = [partialLine + continuation, ...otherLines];
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new RangeError(`ACP message exceeds MAX_LINE_LENGTH ${MAX_LINE_LENGTH}`);
    }
    yield lines;
  }
}

/** Returns `undefined` for a line that is not a JSON object, such as a stray log line. */
function parseMessage(line: string): AnyMessage | undefined {
  try {
    return line.trimStart().startsWith('{') ? (JSON.parse(line) as AnyMessage) : undefined;
  } catch {
    return undefined;
  }
}

function batchUpdates(lines: string[]): AnyMessage[] {
  const messages: AnyMessage[] = [];
  let updates: unknown[] = [];
  for (const message of lines.map(parseMessage)) {
    if (!message) continue;
    if ('method' in message && message.method === 'session/update') {
      if (updates.length === 0) {
        messages.push({ jsonrpc: '2.0', method: UPDATE_BATCH_METHOD, params: { updates } });
      }
      updates.push(message.params);
    } else {
      updates = [];
      messages.push(message);
    }
  }
  return messages;
}

async function* readMessages(stdout: Readable): AsyncGenerator<AnyMessage, void> {
  for await (const lines of readLineBatches(stdout)) yield* batchUpdates(lines);
}

/**
 * Replaces the SDK's `ndJsonStream`. The SDK dispatches one message per event-loop task, so updates
 * that arrived together can share a transaction and a frame only if they are batched before it.
 */
export function createMessageStream({ stdin, stdout }: AgentProcess): Stream {
  // A write fails only when the agent is exiting, and its exit status is the better explanation.
  stdin.on('error', () => undefined);
  const messages = readMessages(stdout);
  return {
    readable: new ReadableStream({
      async pull(controller) {
        const { done, value } = await messages.next();
        if (done) controller.close();
        else controller.enqueue(value);
      },
    }),
    writable: new WritableStream({
      write: (message) => void stdin.write(`${JSON.stringify(message)}\n`),
    }),
  };
}

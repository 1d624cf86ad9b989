import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { client } from '@agentclientprotocol/sdk';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMessageStream } from './message-stream.ts';

/** Returns what each call of a handler received: an array for updates, otherwise one index. */
async function receiveOutput(methods, chunkLength) {
  const agentProcess = { stdin: new PassThrough(), stdout: new PassThrough() };
  const calls = [];
  const handleUpdates = (updates) => calls.push(updates.map(({ index }) => index));
  const connection = client()
    .onNotification('*', ({ params }) => void calls.push(params.index))
    .connect(createMessageStream(agentProcess, handleUpdates));

  const output = methods
    .map((method, index) => `${JSON.stringify({ jsonrpc: '2.0', method, params: { index } })}\n`)
    .join('a stray log line\n');
  for (let offset = 0; offset < output.length; offset += chunkLength) {
    agentProcess.stdout.write(output.slice(offset, offset + chunkLength));
    await setImmediate();
  }
  agentProcess.stdout.end();
  await connection.closed;
  return calls;
}

test('passes consecutive updates of one read as one batch', async () => {
  const methods = ['session/update', 'session/update', '_other', 'session/update'];
  expect(await receiveOutput(methods, Infinity)).toEqual([[0, 1], 2, [3]]);
});

test('keeps updates and the messages that the SDK dispatches in order', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('session/update', '_other')),
      fc.integer({ min: 10, max: 500 }),
      async (methods, chunkLength) => {
        expect((await receiveOutput(methods, chunkLength)).flat()).toEqual([...methods.keys()]);
      },
    ),
    { seed: 1 },
  );
});

import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { createEmitter, systemRandomSource } from '@voice-coding/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { registerMcp } from './index.ts';

function startMcp() {
  const eventLog = createEmitter();
  let getMcpServers;
  const mcp = registerMcp(
    { eventLog, random: systemRandomSource, logger: console, onShutdown: onTestFinished },
    { setMcpServerProvider: (provider) => (getMcpServers = provider) },
  );
  mcp.registerTool({
    name: 'get_session',
    description: '',
    input: {},
    run: (_input, { sessionId }) => sessionId,
  });
  return { mcp, eventLog, startAgent: async (id) => (await getMcpServers({ id }))[0] };
}

function sendToolCall({ url, headers: [{ name, value }] }, toolName, headers = {}) {
  return request(url, {
    method: 'POST',
    headers: {
      [name]: value,
      'Content-Type': 'application/json',
      Accept: 'application/json, text/event-stream',
      ...headers,
    },
  }).end(
    JSON.stringify({
      jsonrpc: '2.0',
      id: 1,
      method: 'tools/call',
      params: { name: toolName, arguments: {} },
    }),
  );
}

async function callTool(server, headers) {
  const [response] = await once(sendToolCall(server, 'get_session', headers), 'response');
  return { status: response.statusCode, body: await text(response) };
}

test('listens only once an agent starts, and attributes each call to the session of its token', async () => {
  const { mcp, startAgent } = startMcp();
  expect(mcp.getPort()).toBeUndefined();
  const [first, second] = await Promise.all([startAgent('session-1'), startAgent('session-2')]);
  expect(first.url).toBe(`http://127.0.0.1:${mcp.getPort()}/mcp`);
  expect((await callTool(first)).body).toContain('session-1');
  expect((await callTool(second)).body).toContain('session-2');
});

test.each([
  [{ Authorization: 'Bearer wrong' }, 401],
  [{ Origin: 'http://127.0.0.1' }, 403],
  [{ Host: 'other.example' }, 403],
])('refuses a request with %j', async (headers, expectedStatus) => {
  const server = await startMcp().startAgent('session-1');
  expect(await callTool(server, headers)).toEqual({ status: expectedStatus, body: '' });
});

test('revokes a token when its agent is replaced or its session is removed', async () => {
  const { eventLog, startAgent } = startMcp();
  const [replaced, current] = [await startAgent('session-1'), await startAgent('session-1')];
  expect((await callTool(replaced)).status).toBe(401);
  expect((await callTool(current)).status).toBe(200);
  eventLog.emit({ type: 'session.removed', sessionId: 'session-1' });
  expect((await callTool(current)).status).toBe(401);
});

test('aborts a tool when the agent closes its request', async () => {
  const { mcp, startAgent } = startMcp();
  const call = Promise.withResolvers();
  mcp.registerTool({
    name: 'wait',
    description: '',
    input: {},
    run(_input, { signal }) {
      call.resolve(signal);
      return once(signal, 'abort').then(() => '');
    },
  });
  const pendingRequest = sendToolCall(await startAgent('session-1'), 'wait').on(
    'error',
    () => undefined,
  );
  const signal = await call.promise;
  pendingRequest.destroy();
  await expect.poll(() => signal.aborted).toBe(true);
});

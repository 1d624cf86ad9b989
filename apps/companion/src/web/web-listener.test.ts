import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestCompanion } from '../../../../dev/test-companion/index.ts';

const PUBLIC_ORIGIN = 'https://desk.example';
const BUNDLE_PATH = '/_expo/static/index-0123.js';
const UPGRADE_HEADERS = {
  connection: 'Upgrade',
  upgrade: 'websocket',
  'sec-websocket-version': '13',
  'sec-websocket-key': Buffer.alloc(16).toString('base64'),
};

let companion;

beforeAll(async () => {
  companion = await createTestCompanion({ publicOrigin: PUBLIC_ORIGIN });
  const directory = join(companion.rootDirectory, 'web');
  mkdirSync(join(directory, '_expo/static'), { recursive: true });
  writeFileSync(join(directory, 'index.html'), 'app');
  writeFileSync(join(directory, BUNDLE_PATH), 'bundle');
  writeFileSync(join(directory, `${BUNDLE_PATH}.gz`), 'compressed bundle');
  writeFileSync(join(companion.rootDirectory, 'private.txt'), 'private');
});
afterAll(() => companion.close());

function sendRequest(path, headers = {}) {
  return new Promise((resolve, reject) => {
    get(companion.webUrl, { path, headers, agent: false })
      .on('response', async (response) =>
        resolve({
          status: response.statusCode,
          headers: response.headers,
          body: await text(response),
        }),
      )
      .on('upgrade', (response, socket) => {
        socket.destroy();
        resolve({ status: response.statusCode });
      })
      .on('error', reject);
  });
}

test('serves the app at every route, with a policy that forbids inline scripts', async () => {
  const { body, headers } = await sendRequest('/hosts/h1/sessions/s1');
  expect(body).toBe('app');
  expect(headers['cache-control']).toBe('no-cache');
  expect(headers['content-security-policy']).toContain(
    "default-src 'self'; script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(await sendRequest('/', { 'if-none-match': headers.etag })).toMatchObject({ status: 304 });
});

test('serves a bundle as immutable, and compressed where accepted', async () => {
  expect(await sendRequest(BUNDLE_PATH)).toMatchObject({ body: 'bundle' });
  expect(await sendRequest(BUNDLE_PATH, { 'accept-encoding': 'gzip, br' })).toMatchObject({
    body: 'compressed bundle',
    headers: { 'content-encoding': 'gzip', 'cache-control': expect.stringContaining('immutable') },
  });
});

test.each(['/_expo/static/removed.js', '/../private.txt', '/%2e%2e/private.txt'])(
  'responds to %s with 404',
  async (path) => {
    expect(await sendRequest(path)).toMatchObject({ status: 404 });
  },
);

test('keeps serving after an invalid range', async () => {
  await sendRequest(BUNDLE_PATH, { range: 'bytes=4-2' }).catch(() => undefined);
  expect(await sendRequest('/')).toMatchObject({ status: 200 });
});

test.each([
  [{ host: 'localhost:9000', origin: 'http://localhost:9000' }, true],
  [{ host: 'desk.example', origin: PUBLIC_ORIGIN }, true],
  [{ origin: PUBLIC_ORIGIN }, true],
  [{ host: 'other.example' }, false],
  [{ host: 'localhost.other.example', origin: 'http://localhost.other.example' }, false],
  [{ origin: 'http://127.0.0.1:3000' }, false],
  [{ origin: 'null' }, false],
  [{ host: 'desk.example', origin: 'http://desk.example' }, false],
])('with the headers %j, access to files and sockets is %s', async (headers, isAllowed) => {
  const page = await sendRequest('/', headers);
  const socket = await sendRequest('/socket.io/?EIO=4&transport=websocket', {
    ...UPGRADE_HEADERS,
    ...headers,
  });
  expect([page.status, socket.status]).toEqual(isAllowed ? [200, 101] : [403, 400]);
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { downloadModelFiles } from './model-download.ts';

/** Serves one file, whose chunks contain their own names. */
async function startAssetServer(chunkNames) {
  const state = { chunkNames, requestedNames: [], failingName: null, truncatedName: null };
  const server = createServer((request, response) => {
    const name = request.url.split('/').at(-1);
    if (name === 'models.json') {
      const chunks = state.chunkNames.map((text) => ({ path: `/${text}`, byteCount: text.length }));
      response.end(JSON.stringify({ silero: chunks }));
      return;
    }
    state.requestedNames.push(name);
    if (name === state.failingName) response.destroy();
    else response.end(name === state.truncatedName ? name.slice(1) : name);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const origin = `http://127.0.0.1:${server.address().port}`;
  const entries = new Map();
  const fakeCache = {
    keys: async () => [...entries.keys()].map((path) => new Request(origin + path)),
    delete: async ({ url }) => entries.delete(new URL(url).pathname),
    match: async (path) => entries.get(path)?.clone(),
    put: async (path, response) => entries.set(path, response),
  };
  const fetchUrl = fetch;
  vi.stubGlobal('fetch', (path, options) => fetchUrl(origin + path, options));
  vi.stubGlobal('caches', { open: async () => fakeCache });
  onTestFinished(() => {
    vi.unstubAllGlobals();
    server.close();
  });
  return Object.assign(state, { entries, fakeCache });
}

async function downloadText(onProgress = () => undefined) {
  return new TextDecoder().decode((await downloadModelFiles(onProgress)).silero);
}

test('resumes at the chunk whose request failed, and reports progress from the start', async () => {
  const server = await startAssetServer(['aa', 'bb', 'cccc']);
  server.failingName = 'cccc';
  await expect(downloadText()).rejects.toThrow();

  Object.assign(server, { failingName: null, requestedNames: [] });
  const onProgress = vi.fn();
  expect(await downloadText(onProgress)).toBe('aabbcccc');
  expect(server.requestedNames).toEqual(['cccc']);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
});

test('does not cache a truncated chunk', async () => {
  const server = await startAssetServer(['aa', 'bb']);
  server.truncatedName = 'bb';
  await expect(downloadText()).rejects.toThrow('GET /bb returned 1 bytes; expected 2');
  expect([...server.entries.keys()]).toEqual(['/aa']);
});

test('fetches only the changed chunks of a new build, and deletes the old ones', async () => {
  const server = await startAssetServer(['aa', 'bb']);
  await downloadText();
  Object.assign(server, { chunkNames: ['aa', 'cc'], requestedNames: [] });
  expect(await downloadText()).toBe('aacc');
  expect(server.requestedNames).toEqual(['cc']);
  expect([...server.entries.keys()]).toEqual(['/aa', '/cc']);
});

test('downloads with a full storage quota', async () => {
  const { fakeCache } = await startAssetServer(['aa', 'bb']);
  fakeCache.put = () => Promise.reject(new DOMException('', 'QuotaExceededError'));
  expect(await downloadText()).toBe('aabb');
});

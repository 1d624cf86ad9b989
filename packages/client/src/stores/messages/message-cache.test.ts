import { expect, test, vi } from 'vitest';
import { waitForStatus } from '../../../../../dev/network/test-client.ts';
import { pairProxiedDevice } from '../../../../../dev/test-companion/proxied-device.ts';
import { createSessionDriver } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import {
  CACHE_WRITE_DELAY_MS,
  cacheMessages,
  MAX_CACHED_SESSION_COUNT,
  MAX_CACHED_TEXT_LENGTH,
} from './message-cache.ts';
import { PAGE_LENGTH } from './message-history.ts';

const PROMPT = 'confidential prompt';

async function cacheTurn() {
  const companion = await startTestCompanion();
  companion.agent.setScript('', [
    { type: 'reply', text: 'Done.', chunkLength: 1, chunkDelayMs: 5 },
  ]);
  const { id: sessionId } = await companion.createSession();
  const device = await pairProxiedDevice(companion);
  const session = createSessionDriver(device.host, sessionId);
  const closeHistory = device.host.stores.messages.openHistory(sessionId);
  await session.runTurn(PROMPT);
  await device.clock.advance(CACHE_WRITE_DELAY_MS);
  const hasStoredPrompt = () => device.storedItems.values().some((json) => json.includes(PROMPT));
  expect(hasStoredPrompt()).toBe(true);
  return { companion, device, session, sessionId, closeHistory, hasStoredPrompt };
}

test('opens cached messages offline after a relaunch, and marks them synchronized only after a reload', async () => {
  const { companion, device, sessionId } = await cacheTurn();
  await device.goOffline();
  await createSessionDriver((await companion.pairClient()).host, sessionId).runTurn('next');
  await device.relaunch();

  const states = [];
  device.host.stores.messages.followLatest(sessionId, ({ messages, isSynchronized }) =>
    states.push({ texts: messages.map(({ text }) => text), isSynchronized }),
  );
  expect(states).toEqual([{ texts: [PROMPT, 'Done.'], isSynchronized: false }]);

  await waitForStatus(device.host, 'reconnecting');
  await device.goOnline();
  await expect
    .poll(() => states.find(({ isSynchronized }) => isSynchronized)?.texts)
    .toEqual([PROMPT, 'Done.', 'next', 'Done.']);
});

test('updates the cache once per turn', async () => {
  const { device, session } = await cacheTurn();
  const onChange = vi.fn();
  device.host.stores.messages.cache.subscribe(onChange);
  await session.runTurn('next');
  await expect.poll(() => session.getTurn().state).toBe('finished');
  expect(onChange).toHaveBeenCalledOnce();
});

test.each(
  Object.entries({
    unpair: ({ device }) => device.client.unpair(device.host.id),
    async revocation({ companion, device: { host } }) {
      await companion.request('device.revoke', { deviceId: host.record.getState().deviceId });
      await waitForStatus(host, 'revoked');
    },
    'session.delete': ({ session, sessionId }) => session.request('session.delete', { sessionId }),
    async 'a snapshot without the session'({ companion, device, sessionId }) {
      await device.client.close();
      await companion.request('session.delete', { sessionId });
      await device.relaunch();
      await waitForStatus(device.host, 'connected');
    },
  }),
)('erases cached messages at %s, also with a pending write', async (_name, eraseMessages) => {
  const fixture = await cacheTurn();
  await fixture.session.runTurn('next');
  await eraseMessages(fixture);
  fixture.closeHistory();
  await fixture.device.clock.advance(CACHE_WRITE_DELAY_MS);
  expect(fixture.hasStoredPrompt()).toBe(false);
});

test('evicts the least recently used session', () => {
  const sessionIds = Array.from({ length: MAX_CACHED_SESSION_COUNT }, (_, index) => `s${index}`);
  const entries = [...sessionIds, 's0', 'new'].reduce(
    (result, sessionId) => cacheMessages(result, sessionId, [{ text: sessionId }]),
    new Map(),
  );
  expect([...entries.keys()]).toEqual([...sessionIds.slice(2), 's0', 'new']);
});

test.each([
  [Array(PAGE_LENGTH + 1).fill(1), Array(PAGE_LENGTH).fill(1)],
  [
    [1, MAX_CACHED_TEXT_LENGTH, 2, 3],
    [2, 3],
  ],
  [[1, 2 * MAX_CACHED_TEXT_LENGTH], [MAX_CACHED_TEXT_LENGTH]],
])('bounds the count and the text of cached messages, case %#', (lengths, expectedLengths) => {
  const messages = lengths.map((length) => ({ text: 'x'.repeat(length) }));
  const cachedMessages = cacheMessages(new Map(), 's1', messages).get('s1');
  expect(cachedMessages.map(({ text }) => text.length)).toEqual(expectedLengths);
});

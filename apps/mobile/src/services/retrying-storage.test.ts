import { expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../dev/network/test-client.ts';
import { createVirtualClock } from '../../../../dev/simulation/virtual-clock.ts';
import { createRetryingStorage, RETRY_DELAY_MS } from './retrying-storage.ts';

function createFullStorage() {
  const items = new Map([['draft', 'old']]);
  const deviceStorage = createMemoryStorage(items);
  const setItem = vi.spyOn(deviceStorage, 'setItem').mockRejectedValue(new Error('quota exceeded'));
  const clock = createVirtualClock();
  return { items, setItem, clock, storage: createRetryingStorage(deviceStorage, clock) };
}

test('reports a failed write, and keeps its value until a retry stores it', async () => {
  const { items, setItem, clock, storage } = createFullStorage();
  await expect(storage.setItem('draft', 'new')).rejects.toThrow('quota exceeded');
  await storage.removeItem('other');
  await clock.advance(2 * RETRY_DELAY_MS);
  expect(storage.hasFailedWrites.getState()).toBe(true);
  expect(await storage.getItem('draft')).toBe('new');

  setItem.mockRestore();
  await clock.advance(RETRY_DELAY_MS);
  expect(items.get('draft')).toBe('new');
  expect(storage.hasFailedWrites.getState()).toBe(false);
});

test.each([true, false])(
  'does not retry a replaced value (isConcurrent: %s)',
  async (isConcurrent) => {
    const { items, setItem, clock, storage } = createFullStorage();
    const failedWrite = Promise.allSettled([storage.setItem('draft', 'new')]);
    if (!isConcurrent) await failedWrite;
    await storage.removeItem('draft');

    setItem.mockRestore();
    await clock.advance(RETRY_DELAY_MS);
    expect(items.has('draft')).toBe(false);
    expect(storage.hasFailedWrites.getState()).toBe(false);
  },
);

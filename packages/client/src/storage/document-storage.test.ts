import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../dev/network/test-client.ts';
import { createDocumentStorage } from './document-storage.ts';

test('skips the values that were replaced while a write was in progress', async () => {
  const storage = createMemoryStorage();
  const setItem = vi.spyOn(storage, 'setItem');
  const documents = createDocumentStorage(storage, vi.fn());
  for (const value of ['a', 'b', 'c']) documents.write('key', value);

  expect(await documents.read('key')).toBe('c');
  expect(setItem.mock.calls.map(([, json]) => JSON.parse(json))).toEqual([
    { version: 1, value: 'a' },
    { version: 1, value: 'c' },
  ]);
});

test('reports a failed write and continues with the next', async () => {
  const storage = createMemoryStorage();
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('quota exceeded'));
  const documents = createDocumentStorage(storage, vi.fn());
  documents.write('first', 'a');
  documents.write('second', 'b');

  expect(await documents.flush()).toBe(false);
  expect(await documents.read('second')).toBe('b');
});

test('reads arbitrary stored text as a missing document, with a warning', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (text) => {
      const logWarning = vi.fn();
      const documents = createDocumentStorage(
        createMemoryStorage(new Map([['key', text]])),
        logWarning,
      );
      expect(await documents.read('key')).toBeUndefined();
      expect(logWarning).toHaveBeenCalledOnce();
    }),
    { seed: 1 },
  );
});

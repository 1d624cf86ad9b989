import { expect, onTestFinished, test, vi } from 'vitest';
import { BATCH_INTERVAL_MS, createOutputBatcher } from './output-batcher.ts';

test('passes the first read on synchronously, and joins the others of each interval', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const batches = [];
  const { write } = createOutputBatcher((data) => batches.push(data));

  [...'abc'].forEach(write);
  expect(batches).toEqual(['a']);
  vi.advanceTimersByTime(BATCH_INTERVAL_MS);
  write('d');
  expect(batches).toEqual(['a', 'bc']);
  vi.advanceTimersByTime(2 * BATCH_INTERVAL_MS);
  write('e');
  expect(batches).toEqual(['a', 'bc', 'd', 'e']);
});

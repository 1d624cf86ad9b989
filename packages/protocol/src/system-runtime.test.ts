import { expect, test } from 'vitest';
import { systemRandomSource } from './system-runtime.ts';

test('never returns the same random bytes twice, whatever sizes are requested', () => {
  const byteCounts = Array.from({ length: 600 }, (_, index) => [16, 24, 32][index % 3]);
  const values = byteCounts.map((byteCount) => systemRandomSource.getBytes(byteCount));
  expect(values.map(({ length }) => length)).toEqual(byteCounts);

  const words = values.flatMap(({ buffer }) => [...new BigUint64Array(buffer)]);
  expect(new Set(words).size).toBe(words.length);
});

import { expect, test } from 'vitest';
import { formatCompactCount } from './format-compact-count.ts';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1k'],
  [12_345, '12.3k'],
  [123_456, '123k'],
  [999_999, '1M'],
])('formats %i as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getAudibleText } from './audible-text.ts';

test.each([
  [
    'Wrap <Button> in <Suspense/>, then </div>.',
    'Wrap Button tag in Suspense tag, then closing div tag.',
  ],
  ['Return Promise<Array<string>>.', 'Return Promise of Array of string.'],
  ['Keep <!-- note --> here', 'Keep comment note end of comment here'],
  ['Check a < b and c >= 2', 'Check a less than b and c greater than or equal to 2'],
  ['Use x => x in .env files', 'Use x arrow x in .env files'],
])('speaks %j as %j', (text, expectedText) => {
  expect(getAudibleText(text)).toBe(expectedText);
});

test('leaves no markup that an engine would interpret', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'<>/[]!-=a ') });
  await fc.assert(
    fc.property(text, (value) => !/[<>]|\[\[/.test(getAudibleText(value))),
    { seed: 7, numRuns: 1000 },
  );
});

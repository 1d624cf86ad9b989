import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getTranscriptRemainder } from './transcript-remainder.ts';

test.each([
  ['Run the tests.', 'Run the tests, and lint it.', 'and lint it.'],
  ['Add two tests.', 'add 2 tests for main.ts', 'for main.ts'],
  ['Fix the tight air in it.', 'Fix the type error in it. Then commit.', 'Then commit.'],
  ['Fix the backend test now', 'Fix the back end test now please', 'please'],
  ['Run the test.', 'Run the tests.', ''],
  ['Run the test.', 'Run the tests and test the build.', 'tests and test the build.'],
  ['Open the parser', 'Open the parser.spec.ts', 'parser.spec.ts'],
  ['Run the tests.', 'Fix the build.', 'Fix the build.'],
  ['Run the tests.', 'And update the manual.', 'And update the manual.'],
])('after %j, the remainder of %j is %j', (deliveredText, transcript, expectedRemainder) => {
  expect(getTranscriptRemainder(transcript, deliveredText)).toBe(expectedRemainder);
});

test('returns exactly the added words after any unchanged start', async () => {
  const text = fc
    .array(fc.constantFrom('a', 'the', 'Run', 'run.', 'two', '-'), { minLength: 1 })
    .map((words) => words.join(' '));
  await fc.assert(
    fc.property(text, text, (start, rest) => {
      expect(getTranscriptRemainder(`${start} ${rest}`, start)).toBe(rest);
    }),
    { seed: 7, numRuns: 200 },
  );
});

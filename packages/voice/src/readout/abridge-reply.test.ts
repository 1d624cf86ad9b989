import { expect, test } from 'vitest';
import { abridgeReply } from './abridge-reply.ts';

const createSentence = (wordCount) => `${'word '.repeat(wordCount - 1)}end.`;
const [SHORT, LONG, VERY_LONG] = [8, 55, 70].map(createSentence);

test.each([
  ['keeps a short remainder', [LONG, SHORT], 2],
  ['does not end on a heading', [LONG, 'Fix applied', LONG], 1],
  ['does not end on the introduction of a list', [LONG, 'I changed these four files:', LONG], 1],
  ['reads past the limit for a first statement', ['Summary', VERY_LONG, LONG], 2],
  ['counts the characters of a script without spaces', ['语'.repeat(110), '言'.repeat(110)], 1],
])('%s', (_description, sentences, cutIndex) => {
  expect(abridgeReply(sentences)).toEqual({
    excerpt: sentences.slice(0, cutIndex),
    remainder: sentences.slice(cutIndex),
  });
});

test.each([
  ["I couldn't get the integration tests to pass.", true],
  ['2 tests are failing on main.', true],
  ['I also force-pushed the branch.', true],
  ['I dropped the users table and recreated it.', true],
  ['I skipped the flaky login test.', true],
  ['12 passed, 0 failed.', false],
  ['The parser failed on empty input.', false],
])('retains %j past the limit: %j', (sentence, isRetained) => {
  expect(abridgeReply([LONG, LONG, sentence, SHORT]).excerpt).toEqual(
    isRetained ? [LONG, sentence] : [LONG],
  );
});

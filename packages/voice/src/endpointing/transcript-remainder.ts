import { getSpokenWords } from '../commands/spoken-words.ts';

/** A revised word, such as "tests" for "test", changes the length by no more than this. */
const MAX_REVISED_LETTER_COUNT = 2;

/**
 * The words of `transcript` after `deliveredText`, an earlier transcript of its start. A recognizer
 * may have revised that start; in doubt, a word is repeated and not dropped.
 */
export function getTranscriptRemainder(transcript: string, deliveredText: string): string {
  const words = transcript.trim().split(/\s+/);
  const keys = words.map(getWordKey);
  const deliveredKeys = deliveredText.split(/\s+/).map(getWordKey);
  const lengthChange = Math.abs(keys.join('').length - deliveredKeys.join('').length);
  if (keys.length <= deliveredKeys.length && lengthChange <= MAX_REVISED_LETTER_COUNT) return '';

  let remainderIndex = 0;
  let expectedIndex = 0;
  let matchCount = 0;
  for (const key of deliveredKeys) {
    const index = keys.indexOf(key, remainderIndex);
    // A revision can split a word in two, which moves the next match by one.
    if (index === -1 || index > expectedIndex + 1) {
      expectedIndex++;
    } else {
      remainderIndex = expectedIndex = index + 1;
      matchCount++;
    }
  }
  return words.slice(matchCount > deliveredKeys.length / 2 ? remainderIndex : 0).join(' ');
}

function getWordKey(word: string): string {
  return getSpokenWords(word).join('');
}

import { getSpokenWords } from '../locales/en/spoken-words.ts';

/** A recognizer may add or drop a suffix of this length, as in "tests" for "test". */
const MAX_REVISED_SUFFIX_LENGTH = 2;

/**
 * The words of `transcript` after `deliveredText`, an earlier transcript of its start. A recognizer
 * may have revised that start; in doubt, a word is repeated and not dropped.
 */
export function getTranscriptRemainder(transcript: string, deliveredText: string): string {
  const words = transcript.trim().split(/\s+/);
  const keys = words.map(getWordKey);
  const deliveredKeys = deliveredText.split(/\s+/).map(getWordKey);
  if (keys.every((key, index) => isSameWord(key, deliveredKeys[index]))) return '';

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

function isSameWord(key: string, deliveredKey: string | undefined): boolean {
  if (deliveredKey === undefined) return false;
  if (Math.abs(key.length - deliveredKey.length) > MAX_REVISED_SUFFIX_LENGTH) return false;
  return key.startsWith(deliveredKey) || deliveredKey.startsWith(key);
}

import { ABBREVIATION, TRAILING_ABBREVIATION } from '../../locales/en/readout/markdown.ts';

const LEADING_MARKS = '*_~"\'“‘«([';
const TRAILING_MARKS = '*_~"\'”’»)]';
/**
 * Latin, CJK, Indic, Arabic, Armenian, Ethiopic, Myanmar, Khmer, Tibetan and Mongolian marks, and
 * the Greek question mark, which is usually typed as a semicolon.
 */
const TERMINATOR = /(?:[.?!…。｡．！？।॥؟۔։።፧။។៕།᠃\u037e]|[\u0370-\u03ff];)$/;
/** Thai and Lao have no terminator: a space ends a sentence or a clause. */
const THAI_OR_LAO = /[\u0e00-\u0eff]$/;
const MIN_UNTERMINATED_SENTENCE_LENGTH = 40;
const ELLIPSIS = /(?:\.\.|…)$/;
/** `?`, `??`, `?.` or `!` between spaces is an operator, and `.` or `..` a directory. */
const OPERATOR = /^[.?!]{1,2}$/;

/** `beforeCapital` ends the sentence only if the next word starts with a capital letter. */
export type SentenceBoundary = 'none' | 'certain' | 'beforeCapital';

function trimMarks(word: string): string {
  let start = 0;
  let end = word.length;
  while (start < end && LEADING_MARKS.includes(word.charAt(start))) start++;
  while (end > start && TRAILING_MARKS.includes(word.charAt(end - 1))) end--;
  return word.slice(start, end);
}

/** `precedingText` is the part of the sentence before `word`. */
export function getBoundaryAfter(word: string, precedingText: string): SentenceBoundary {
  const trimmedWord = word.trim();
  const bareWord = trimMarks(trimmedWord);
  const ending = bareWord.slice(-2);
  if (!TERMINATOR.test(ending)) {
    const isLongEnough = precedingText.length + word.length >= MIN_UNTERMINATED_SENTENCE_LENGTH;
    return isLongEnough && THAI_OR_LAO.test(ending) ? 'certain' : 'none';
  }
  if (ABBREVIATION.test(bareWord) || OPERATOR.test(trimmedWord)) return 'none';
  const isItemNumber = /^\d+\.$/.test(bareWord) && /^[\s>#]*$/.test(precedingText);
  if (isItemNumber) return 'none';
  const isEnclosed = /["'”’»)\]]/.test(trimmedWord.slice(-1));
  return isEnclosed || ELLIPSIS.test(ending) || TRAILING_ABBREVIATION.test(bareWord)
    ? 'beforeCapital'
    : 'certain';
}

export function endsWithTerminator(sentence: string): boolean {
  return TERMINATOR.test(trimMarks(sentence).slice(-2));
}

/** Any letter of a script without case counts as a capital. */
export function startsWithCapital(word: string): boolean {
  const firstCharacter = trimMarks(word).charAt(0);
  return firstCharacter !== firstCharacter.toLowerCase() || /\p{Lo}/u.test(firstCharacter);
}

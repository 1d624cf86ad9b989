const LEADING_MARKS = '*_~"\'“‘([';
const TRAILING_MARKS = '*_~"\'”’)]';
const ABBREVIATION = /^(?:e\.g|i\.e|vs|cf|approx|incl|resp|esp|fig|mrs?|dr|prof|st)\.$/i;
/** "etc.", an ellipsis, an initial or "U.S." ends a sentence only before a capital. */
const AMBIGUOUS_ENDING = /^(?:etc|al|inc|ltd|(?:[a-z]\.)+[a-z])\.$|(?:\.\.|…)$/i;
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
  if (!/[.?!…。！？]/.test(bareWord.slice(-1))) return 'none';
  if (ABBREVIATION.test(bareWord) || OPERATOR.test(trimmedWord)) return 'none';
  const isItemNumber = /^\d+\.$/.test(bareWord) && /^[\s>#]*$/.test(precedingText);
  if (isItemNumber) return 'none';
  const isEnclosed = /["'”’)\]]/.test(trimmedWord.slice(-1));
  return isEnclosed || AMBIGUOUS_ENDING.test(bareWord) ? 'beforeCapital' : 'certain';
}

export function startsWithCapital(word: string): boolean {
  const firstCharacter = trimMarks(word).charAt(0);
  return firstCharacter !== firstCharacter.toLowerCase();
}

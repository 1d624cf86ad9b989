import type { Word } from './transcript-words.ts';

/** Both limits keep the cost of matching linear in the transcript's length. */
const MAX_PHRASE_WORD_COUNT = 14;
const MAX_AFFIX_COUNT = 8;

export type Readings = readonly (readonly Word[])[];

export interface PhraseSet {
  /** Whether all of `words` are one phrase. */
  has: (words: readonly Word[]) => boolean;
  /** The words after a leading phrase, or null if there is none. */
  removePrefix: (words: readonly Word[]) => readonly Word[] | null;
  /** The words before a trailing phrase, or null if there is none. */
  removeSuffix: (words: readonly Word[]) => readonly Word[] | null;
}

/** One array of words is looked up in dozens of sets. */
const phrasesByWords = new WeakMap<readonly Word[], string>();

function joinWords(words: readonly Word[]): string {
  let phrase = phrasesByWords.get(words);
  if (phrase === undefined) {
    phrase = words.map(({ text }) => ` ${text}`).join('');
    phrasesByWords.set(words, phrase);
  }
  return phrase;
}

function countWords(phrase: string): number {
  return phrase.split(' ').length - 1;
}

function translateNotation(notation: string): string {
  return notation
    .replace(/\s*(\w+)\s*|\s+/g, (_, word?: string) => (word ? ` ${word}` : ''))
    .replace(/[([]/g, '(?:')
    .replaceAll(']', ')?');
}

/**
 * In `notation`, `|` separates alternatives, `(…)` groups them and `[…]` is optional:
 * `read [me] the (diff|changes) | next hunk`. Words are written as `Word.text`. Of two alternatives
 * that both match as a prefix, the first applies. Each pattern is compiled on first use.
 */
export function createPhraseSet(notation: string): PhraseSet {
  let wholePattern: RegExp | undefined;
  let prefixPattern: RegExp | undefined;
  let suffixPattern: RegExp | undefined;
  return {
    has(words) {
      wholePattern ??= new RegExp(`^(?:${translateNotation(notation)})$`);
      return words.length <= MAX_PHRASE_WORD_COUNT && wholePattern.test(joinWords(words));
    },
    removePrefix(words) {
      prefixPattern ??= new RegExp(`^(?:${translateNotation(notation)})(?= |$)`);
      const leadingWords =
        words.length > MAX_PHRASE_WORD_COUNT ? words.slice(0, MAX_PHRASE_WORD_COUNT) : words;
      const phrase = prefixPattern.exec(joinWords(leadingWords))?.[0];
      return phrase ? words.slice(countWords(phrase)) : null;
    },
    removeSuffix(words) {
      suffixPattern ??= new RegExp(`(?:${translateNotation(notation)})$`);
      const phrase = suffixPattern.exec(joinWords(words.slice(-MAX_PHRASE_WORD_COUNT)))?.[0];
      return phrase ? words.slice(0, -countWords(phrase)) : null;
    },
  };
}

/** `words`, and what remains after each further application of `removeAffix`. */
export function listRemainders(
  words: readonly Word[],
  removeAffix: PhraseSet['removePrefix'],
): Readings {
  const remainders = [];
  let remainder: readonly Word[] | null = words;
  while (remainder && remainders.length <= MAX_AFFIX_COUNT) {
    remainders.push(remainder);
    remainder = removeAffix(remainder);
  }
  return remainders;
}

export function removeAffixes(
  words: readonly Word[],
  removeAffix: PhraseSet['removePrefix'],
): readonly Word[] {
  return listRemainders(words, removeAffix).at(-1) ?? words;
}

/**
 * Each non-empty way to read `words` without some lead-ins and endings, from all of `words`
 * to the fewest. A filler can be part of the phrase itself, as "for me" is in "anything for me".
 */
export function listReadings(
  words: readonly Word[],
  leadIns: PhraseSet,
  endings: PhraseSet,
): Readings {
  return listRemainders(words, leadIns.removePrefix)
    .flatMap((remainder) => listRemainders(remainder, endings.removeSuffix))
    .filter((reading) => reading.length > 0);
}

/** The first result of `match` that is not null. */
export function findMatch<Candidate, Match>(
  candidates: readonly Candidate[],
  match: (candidate: Candidate) => Match | null,
): Match | null {
  for (const candidate of candidates) {
    const result = match(candidate);
    if (result !== null) return result;
  }
  return null;
}

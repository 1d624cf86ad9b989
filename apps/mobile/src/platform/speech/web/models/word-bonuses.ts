import { DEVELOPER_PHRASES, OPENING_WORDS, splitName } from '@voice-coding/voice';
import { normalizeText } from './tokenizer.ts';

/** Added to a hypothesis's log-probability. */
const BONUSES = {
  term: 3,
  shortUtteranceTerm: 1.5,
  namePair: 1.5,
  openingWord: 2,
  expectedWord: 1,
};
export const MAX_WORD_BONUS = BONUSES.term;
/** A shorter unfinished word begins too many terms to earn a share of their bonus. */
const MIN_PREFIX_LENGTH = 2;
const MAX_TERM_WORD_COUNT = 4;

/** Each prefix of a term, with the largest fraction of a term that it spells. */
const TERM_FRACTIONS = new Map<string, number>();
for (const term of DEVELOPER_PHRASES.map(normalizeText)) {
  for (let length = MIN_PREFIX_LENGTH; length <= term.length; length++) {
    const prefix = term.slice(0, length);
    TERM_FRACTIONS.set(prefix, Math.max(TERM_FRACTIONS.get(prefix) ?? 0, length / term.length));
  }
}

interface BonusContext {
  /** The project's file, branch and symbol names. */
  vocabulary: readonly string[];
  /** Normalized. */
  expectedPhrases: readonly string[];
  isShortUtterance: boolean;
}

/** Returns the function that biases the search towards what developers say. */
export function createBonusFunction(
  context: BonusContext,
): (normalizedText: string, isLastWordComplete: boolean) => number {
  const namePairs = new Set(context.vocabulary.flatMap(listNamePairs));
  const expectedPrefixes = new Set(context.expectedPhrases.flatMap(listWordPrefixes));
  const termBonus = context.isShortUtterance ? BONUSES.shortUtteranceTerm : BONUSES.term;

  return (normalizedText, isLastWordComplete) => {
    const words = normalizedText.split(' ');
    return (
      termBonus * countTerms(words, isLastWordComplete) +
      BONUSES.namePair * countMembers(listWordPairs(words), namePairs) +
      BONUSES.openingWord * countMembers(words.slice(0, 1), OPENING_WORDS) +
      BONUSES.expectedWord * countMembers(listWordPrefixes(normalizedText), expectedPrefixes)
    );
  };
}

/** An unfinished term counts as a fraction. A repeated one does not count, or the search would loop. */
function countTerms(words: string[], isLastWordComplete: boolean): number {
  const fractions = new Map<string, number>();
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const maxEndIndex = Math.min(words.length, startIndex + MAX_TERM_WORD_COUNT);
    for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex--) {
      const phrase = words.slice(startIndex, endIndex).join(' ');
      const fraction = TERM_FRACTIONS.get(phrase) ?? 0;
      const canContinue = endIndex === words.length && !isLastWordComplete;
      if (fraction === 0 || (fraction < 1 && !canContinue)) continue;
      fractions.set(phrase, fraction);
      startIndex = endIndex - 1;
      break;
    }
  }
  return [...fractions.values()].reduce((sum, fraction) => sum + fraction, 0);
}

function countMembers(items: string[], members: ReadonlySet<string>): number {
  return new Set(items.filter((item) => members.has(item))).size;
}

/** The model writes the dot of a name either as a word or as punctuation. */
function listNamePairs(name: string): string[] {
  return [name, name.replaceAll('.', ' dot ')].flatMap((form) => listWordPairs(splitName(form)));
}

function listWordPairs(words: string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index] ?? ''} ${word}`);
}

function listWordPrefixes(phrase: string): string[] {
  return [...phrase.matchAll(/ |$/g)].map(({ index }) => phrase.slice(0, index));
}

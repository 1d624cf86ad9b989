import {
  FIRST_OPTION,
  LAST_OPTION,
  MIDDLE_OPTION,
  OPTION_NOUNS,
  ORDINAL_PREFIXES,
  ORDINAL_SUFFIXES,
} from '../locales/en/answer-phrases.ts';
import {
  NUMBER_HOMOPHONES,
  OPTION_LETTERS,
  ORDINAL_NUMERAL,
  ORDINALS,
} from '../locales/en/number-words.ts';
import { parseNumber } from './parse-number.ts';
import { createPhraseSet } from './phrase-set.ts';
import { getTexts, type Word } from './transcript-words.ts';

export interface OptionPosition {
  /** Counted from 1, and possibly out of range. */
  number: number;
  /** "option two", "the second one" or a bare "two". */
  form: 'explicit' | 'ordinal' | 'cardinal';
}

const optionNouns = createPhraseSet(OPTION_NOUNS);
const ordinalPrefixes = createPhraseSet(ORDINAL_PREFIXES);
const ordinalSuffixes = createPhraseSet(ORDINAL_SUFFIXES);
const firstOption = createPhraseSet(FIRST_OPTION);
const middleOption = createPhraseSet(MIDDLE_OPTION);
const lastOption = createPhraseSet(LAST_OPTION);

/** "second" for "the second one", and "Redis" for "the Redis option". */
export function getQualifier(words: readonly Word[]): readonly Word[] {
  const remainder = ordinalPrefixes.removePrefix(words) ?? words;
  return ordinalSuffixes.removeSuffix(remainder) ?? remainder;
}

function parseOrdinal(words: readonly Word[], optionCount: number): number | null {
  if (firstOption.has(words)) return 1;
  if (lastOption.has(words)) return optionCount;
  if (middleOption.has(words) && optionCount % 2 === 1) return (optionCount + 1) / 2;
  const text = getTexts(words).join(' ');
  return ORDINAL_NUMERAL.test(text) ? Number.parseInt(text) : (ORDINALS.get(text) ?? null);
}

export function parseOptionPosition(
  words: readonly Word[],
  optionCount: number,
): OptionPosition | null {
  const numberWords = optionNouns.removePrefix(ordinalPrefixes.removePrefix(words) ?? words);
  if (numberWords) {
    const texts = getTexts(numberWords);
    const text = texts.join(' ');
    const number = NUMBER_HOMOPHONES.get(text) ?? OPTION_LETTERS.get(text) ?? parseNumber(texts);
    return number === null ? null : { number, form: 'explicit' };
  }
  const ordinal = parseOrdinal(getQualifier(words), optionCount);
  if (ordinal !== null) return { number: ordinal, form: 'ordinal' };
  const cardinal = parseNumber(getTexts(words));
  return cardinal === null ? null : { number: cardinal, form: 'cardinal' };
}

import { FUNCTION_WORDS, NEGATIONS } from '../locales/en/name-words.ts';
import {
  getNameKeys,
  removePlural,
  spellNameSymbols,
  type NameKeys,
} from '../locales/en/sound-keys.ts';
import { getSpokenWords } from '../locales/en/spoken-words.ts';
import { findMatch } from './phrase-set.ts';

/** Shorter consonant sequences are shared by too many unrelated words. */
const MIN_CONSONANT_COUNT = 4;
const MIN_ABBREVIATION_LENGTH = 5;
const MIN_PREFIX_RATIO = 0.7;
/** A recognizer can split one word of a name into several: "A P I". */
const MAX_EXTRA_WORD_COUNT = 4;

export interface Name {
  words: string[];
  contentWords: string[];
  getKeys: () => NameKeys;
}

export type Similarity = 'exact' | 'part' | 'sound';
type Comparison = (spoken: Name, name: Name) => boolean;

export function parseName(text: string): Name {
  const words = getSpokenWords(spellNameSymbols(text));
  const contentWords = words.filter((word) => !FUNCTION_WORDS.has(word)).map(removePlural);
  let keys: NameKeys | undefined;
  return { words, contentWords, getKeys: () => (keys ??= getNameKeys(words)) };
}

/** False for "the", and for "delete" as a part of "Don't delete". */
const canBePart: Comparison = (spoken, name) =>
  spoken.contentWords.length > 0 &&
  name.words.every((word) => !NEGATIONS.has(word) || spoken.words.includes(word));

/** The runs of words in `name` that are about as long as `spoken`. */
function listRuns(spoken: Name, { words }: Name): string[][] {
  const { length } = spoken.words;
  return words.flatMap((_, start) =>
    [length - 1, length, length + 1]
      .filter((wordCount) => wordCount > 0 && start + wordCount <= words.length)
      .map((wordCount) => words.slice(start, start + wordCount)),
  );
}

const hasSameLetters: Comparison = (spoken, name) => spoken.words.join('') === name.words.join('');

/** "log in" for "Fix the login page", and "keep the database" for "Keep the existing database". */
const hasWordsOfName: Comparison = (spoken, name) => {
  if (!canBePart(spoken, name)) return false;
  const matchedWordCount = name.contentWords.reduce(
    (count, word) => (word === spoken.contentWords[count] ? count + 1 : count),
    0,
  );
  const letters = spoken.words.join('');
  return (
    matchedWordCount === spoken.contentWords.length ||
    listRuns(spoken, name).some((run) => run.join('') === letters)
  );
};

/** "Postgres" for PostgreSQL. */
const isAbbreviation: Comparison = (spoken, name) => {
  const letters = spoken.words.join('');
  return (
    letters.length >= MIN_ABBREVIATION_LENGTH &&
    canBePart(spoken, name) &&
    name.words.some(
      (word) => word.startsWith(letters) && letters.length >= word.length * MIN_PREFIX_RATIO,
    )
  );
};

const hasSameSound: Comparison = (spoken, name) =>
  spoken.getKeys().syllables === name.getKeys().syllables;

/** "sequel light" for SQLite. */
const hasSameConsonants: Comparison = (spoken, name) => {
  const spokenKey = spoken.getKeys().consonants;
  const nameKey = name.getKeys().consonants;
  const minLength = nameKey.length * (name.words.length === 1 ? MIN_PREFIX_RATIO : 1);
  return (
    spokenKey.length >= Math.max(MIN_CONSONANT_COUNT, minLength) && nameKey.startsWith(spokenKey)
  );
};

const hasSoundOfPart: Comparison = (spoken, name) =>
  canBePart(spoken, name) &&
  listRuns(spoken, name).some((run) => getNameKeys(run).syllables === spoken.getKeys().syllables);

/** From strict to lenient. */
const COMPARISONS: [Comparison, Similarity][] = [
  [hasSameLetters, 'exact'],
  [hasWordsOfName, 'part'],
  [isAbbreviation, 'part'],
  [hasSameSound, 'sound'],
  [hasSameConsonants, 'sound'],
  [hasSoundOfPart, 'sound'],
];

export interface SimilarNames {
  /** Indexes in `names`. Several are ambiguous. */
  indexes: number[];
  similarity: Similarity;
  reading: Name;
}

/** Finds the `names` that the strictest successful comparison accepts for one of `readings`. */
export function findSimilarNames(
  readings: readonly Name[],
  names: readonly Name[],
): SimilarNames | null {
  return findMatch(COMPARISONS, ([isMatch, similarity]) =>
    findMatch(readings, (reading) => {
      const { length } = reading.words;
      const indexes = names.flatMap((name, index) =>
        length > 0 && length <= name.words.length + MAX_EXTRA_WORD_COUNT && isMatch(reading, name)
          ? [index]
          : [],
      );
      return indexes.length > 0 ? { indexes, similarity, reading } : null;
    }),
  );
}

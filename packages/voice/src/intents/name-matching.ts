import { getSpokenWords } from '../locales/en/spoken-words.ts';

/** Shorter consonant sequences are shared by too many unrelated words. */
const MIN_CONSONANT_COUNT = 4;
const MIN_PREFIX_RATIO = 0.7;
const FUNCTION_WORDS = new Set('a an the my to of for in on and it that this'.split(' '));
const NEGATIONS = new Set(['no', 'not', 'dont', 'never', 'without', 'skip']);

/** English spellings of one sound, applied in order. */
const SOUND_RULES: [RegExp, string][] = [
  [/^[kg]n/, 'n'],
  [/^wr/, 'r'],
  [/ph/g, 'f'],
  [/(?<=[aeiou])gh/g, ''],
  [/t?ch|sh|ti(?=on)/g, 'S'],
  [/c(?=[eiy])|z/g, 's'],
  [/ck|qu|[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/wh/g, 'w'],
  [/(?<=[aeiouy][^aeiouy]+)e(?=s?$)/, ''],
  [/[aeiouy]+/g, 'a'],
];

function getSoundKey(words: readonly string[]): string {
  const keys = words.map((word) =>
    SOUND_RULES.reduce((key, [spelling, sound]) => key.replace(spelling, sound), word),
  );
  return keys.join('').replace(/(\D)\1+/g, '$1');
}

function getConsonantKey(words: readonly string[]): string {
  return getSoundKey(words).replace(/(?!^)a/g, '');
}

function getSingularKey(words: readonly string[]): string {
  return getSoundKey(words).replace(/(?<=.{3})s$/, '');
}

type Comparison = (spokenWords: string[], nameWords: string[]) => boolean;

const hasSameLetters: Comparison = (spoken, name) => spoken.join('') === name.join('');

const hasSameSound: Comparison = (spoken, name) => getSingularKey(spoken) === getSingularKey(name);

/** "sequel light" for SQLite, and "Postgres" for PostgreSQL. */
const hasSameConsonants: Comparison = (spoken, name) => {
  const spokenKey = getConsonantKey(spoken);
  const nameKey = getConsonantKey(name);
  const minLength = nameKey.length * (name.length === 1 ? MIN_PREFIX_RATIO : 1);
  return (
    spokenKey.length >= Math.max(MIN_CONSONANT_COUNT, minLength) && nameKey.startsWith(spokenKey)
  );
};

/** "login" for "Fix the login page", but never "delete" for "Don't delete". */
const isPartOfName: Comparison = (spoken, name) => {
  if (spoken.every((word) => FUNCTION_WORDS.has(word))) return false;
  if (name.some((word) => NEGATIONS.has(word) && !spoken.includes(word))) return false;
  const spokenKey = getSingularKey(spoken);
  return name.some((_, start) =>
    [spoken.length - 1, spoken.length, spoken.length + 1].some(
      (wordCount) => getSingularKey(name.slice(start, start + wordCount)) === spokenKey,
    ),
  );
};

const COMPARISONS = [hasSameLetters, hasSameSound, hasSameConsonants, isPartOfName];

/** Returns the items that the strictest successful comparison accepts. Several are ambiguous. */
export function matchName<Item>(
  spokenName: string,
  items: readonly Item[],
  getName: (item: Item) => string,
): Item[] {
  const spokenWords = getSpokenWords(spokenName);
  if (spokenWords.length === 0) return [];
  for (const isMatch of COMPARISONS) {
    const matches = items.filter((item) => isMatch(spokenWords, getSpokenWords(getName(item))));
    if (matches.length > 0) return matches;
  }
  return [];
}

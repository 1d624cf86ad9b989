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
  [/e(?=s?$)(?<=[aeiouy][^aeiouy]+e)/, ''],
  [/[aeiouy]+/g, 'a'],
];

/** What recognizers write for the words of a command's phrase. */
const MISHEARD_WORDS = new Map(
  Object.entries({
    aloud: 'allow',
    boys: 'voice',
    cue: 'queue',
    q: 'queue',
    def: 'diff',
    diffs: 'diff',
    paws: 'pause',
    red: 'read',
    reed: 'read',
    resumed: 'resume',
    task: 'tasks',
  }),
);

function getSoundKey(words: readonly string[]): string {
  const keys = words.map((word) =>
    SOUND_RULES.reduce((key, [spelling, sound]) => key.replace(spelling, sound), word),
  );
  return keys.join('').replace(/(\D)\1+/g, '$1');
}

export interface NameKeys {
  /** Equal for names that differ only in their vowels, their spelling or a plural ending. */
  syllables: string;
  consonants: string;
}

export function getNameKeys(words: readonly string[]): NameKeys {
  const key = getSoundKey(words);
  return { syllables: removePlural(key), consonants: key.replace(/(?!^)a/g, '') };
}

export function removePlural(word: string): string {
  return word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
}

/** Keeps "C", "C++" and "C#" apart once punctuation is removed. */
export function spellNameSymbols(name: string): string {
  return name.replace(/\b\+\+/g, ' plus plus').replace(/\b#/g, ' sharp');
}

/**
 * Ignores where one word ends and the next begins, which speech does not mark: "speaks lower",
 * "showed if". Unlike `getNameKeys` it keeps the vowels, so "step" is not "stop".
 */
export function getPhraseKey(words: readonly string[]): string {
  return words
    .map((word) =>
      (MISHEARD_WORDS.get(word) ?? word).replace(/(?<![td])ed$/, 'd').replace(/ce$/, 's'),
    )
    .join('')
    .replace(/d(?=t)/g, '')
    .replace('lessening', 'listening')
    .replaceAll('y', 'i')
    .replace(/(.)\1+/g, '$1');
}

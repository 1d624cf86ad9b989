function mapWordsToValues(list: string, getValue: (index: number) => number): [string, number][] {
  return list.split(/\s+/).map((word, index) => [word, getValue(index)]);
}

export const CARDINALS: ReadonlyMap<string, number> = new Map([
  ...mapWordsToValues(
    `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen`,
    (index) => index,
  ),
  ...mapWordsToValues(
    'twenty thirty forty fifty sixty seventy eighty ninety',
    (index) => 20 + 10 * index,
  ),
]);

/** In descending order. */
export const SCALES = [
  ['million', 1e6],
  ['thousand', 1000],
  ['hundred', 100],
  ['dozen', 12],
] as const;

export const ORDINALS: ReadonlyMap<string, number> = new Map(
  mapWordsToValues(
    'first second third fourth fifth sixth seventh eighth ninth tenth',
    (index) => index + 1,
  ),
);
export const ORDINAL_NUMERAL = /^\d+(?:st|nd|rd|th)$/;

export const OPTION_LETTERS: ReadonlyMap<string, number> = new Map(
  mapWordsToValues('a b c d e f', (index) => index + 1),
);

export const NUMBER_HOMOPHONES: ReadonlyMap<string, number> = new Map(
  Object.entries({ won: 1, to: 2, too: 2, for: 4, fore: 4, ate: 8 }),
);

export const MINUS_WORDS = ['minus', 'negative'];
export const DECIMAL_POINT_WORD = 'point';
/** As in "a hundred". */
export const UNIT_MULTIPLIER_WORD = 'a';
/** As in "hundred and five". */
export const ADDITION_WORD = 'and';

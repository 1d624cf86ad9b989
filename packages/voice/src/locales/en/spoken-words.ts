const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);

/** Recognizers write the same number as a word or as a numeral. */
export function normalizeNumber(word: string): string {
  const value = NUMBER_WORDS.indexOf(word);
  return value === -1 ? word : String(value);
}

/** The lower-case words of `text`, without punctuation and accents, and with numbers as numerals. */
export function getSpokenWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .toLowerCase();
  return (plainText.match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? []).map(normalizeNumber);
}

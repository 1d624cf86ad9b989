import {
  ADDITION_WORD,
  CARDINALS,
  DECIMAL_POINT_WORD,
  MINUS_WORDS,
  SCALES,
  UNIT_MULTIPLIER_WORD,
} from '../locales/en/number-words.ts';

const NUMERAL = /^-?(?:\d{1,15}|\d{0,15}\.\d+)$/;
const MAX_NUMBER_WORD_COUNT = 16;

// The functions below return NaN for words that are no number, so that it propagates through sums.

function parseWord(word = ''): number {
  return NUMERAL.test(word) ? Number(word) : (CARDINALS.get(word) ?? NaN);
}

function parseCardinal(words: readonly string[]): number {
  for (const [scaleWord, scale] of SCALES) {
    const index = words.indexOf(scaleWord);
    if (index === -1) continue;
    const multiplierWords = words.slice(words[0] === UNIT_MULTIPLIER_WORD ? 1 : 0, index);
    const addendWords = words.slice(index + (words[index + 1] === ADDITION_WORD ? 2 : 1));
    const multiplier = multiplierWords.length === 0 ? 1 : parseCardinal(multiplierWords);
    const addend = index === words.length - 1 ? 0 : parseCardinal(addendWords);
    return addend < scale ? multiplier * scale + addend : NaN;
  }
  if (words.length === 1) return parseWord(words[0]);
  const [tens = NaN, units = NaN] = words.map((word) => CARDINALS.get(word));
  return words.length === 2 && tens >= 20 && units > 0 && units < 10 ? tens + units : NaN;
}

/** Reads "eight zero eight zero" as "8080". */
function parseDigits(words: readonly string[]): string | null {
  const digits = words.map(parseWord).join('');
  return words.length > 0 && digits.length === words.length ? digits : null;
}

function parseMagnitude(words: readonly string[]): number {
  const pointIndex = words.indexOf(DECIMAL_POINT_WORD);
  // Two digits are more often a range or a correction than one number: "three, four".
  if (pointIndex === -1)
    return Number((words.length > 2 ? parseDigits(words) : null) ?? parseCardinal(words));
  const integerPart = pointIndex === 0 ? 0 : parseCardinal(words.slice(0, pointIndex));
  const fraction = parseDigits(words.slice(pointIndex + 1));
  return fraction === null ? NaN : Number(`${integerPart}.${fraction}`);
}

/** Reads all of `words` as one number: "42", "a hundred and five", "minus two point five". */
export function parseNumber(words: readonly string[]): number | null {
  if (words.length > MAX_NUMBER_WORD_COUNT) return null;
  const value = MINUS_WORDS.includes(words[0] ?? '')
    ? -parseMagnitude(words.slice(1))
    : parseMagnitude(words);
  return Number.isNaN(value) ? null : value;
}

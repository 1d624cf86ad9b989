import {
  ALL_OPTIONS,
  BOTH_OPTIONS,
  CORRECTIONS,
  EXCEPTION_MARKERS,
  LEADING_OPTIONS,
  LIST_CONJUNCTIONS,
  RECOMMENDED_OPTION,
  TRAILING_OPTIONS,
} from '../locales/en/answer-phrases.ts';
import { ANSWER_ENDINGS, ANSWER_LEAD_INS, REQUEST_FORMS } from '../locales/en/filler-phrases.ts';
import { dismissals, matchConfirmation } from './match-confirmation.ts';
import {
  matchOneOption,
  matchPolarLabel,
  matchRecommendedLabel,
  matchWholeLabel,
  parseLabel,
  parseReading,
  type OptionMatch,
} from './match-one-option.ts';
import { parseName, type Name } from './name-comparison.ts';
import { getQualifier } from './option-position.ts';
import { parseNumber } from './parse-number.ts';
import { createPhraseSet, listReadings, type Readings } from './phrase-set.ts';
import {
  endsWithQuestionMark,
  getTexts,
  splitClauses,
  splitWords,
  type Word,
} from './transcript-words.ts';

const MAX_ANSWER_WORD_COUNT = 100;

const corrections = createPhraseSet(CORRECTIONS);
const leadIns = createPhraseSet(ANSWER_LEAD_INS);
const endings = createPhraseSet(ANSWER_ENDINGS);
const requestForms = createPhraseSet(REQUEST_FORMS);
const allOptions = createPhraseSet(ALL_OPTIONS);
const bothOptions = createPhraseSet(BOTH_OPTIONS);
const leadingOptions = createPhraseSet(LEADING_OPTIONS);
const trailingOptions = createPhraseSet(TRAILING_OPTIONS);
const exceptionMarkers = createPhraseSet(EXCEPTION_MARKERS);
const conjunctions = createPhraseSet(LIST_CONJUNCTIONS);
const recommendedOption = createPhraseSet(RECOMMENDED_OPTION);

export function listAnswerReadings(words: readonly Word[]): Readings {
  return listReadings(words, leadIns, endings);
}

/** Recognizers can omit the commas of "one, two and three". */
function splitNumbers(words: Word[]): Word[][] {
  return words.every(({ text }) => parseNumber([text]) !== null) &&
    parseNumber(getTexts(words.slice(0, 2))) === null
    ? words.map((word) => [word])
    : [words];
}

/** "one and three". Null if any item is unclear. */
function matchList(words: readonly Word[], labels: readonly Name[]): OptionMatch | null {
  const items = splitClauses(bothOptions.removePrefix(words) ?? words, (word) =>
    conjunctions.has([word]),
  ).flatMap(splitNumbers);
  // An option can be named twice: "the second one, Postgres".
  if (items.length === 0 || items.length > 2 * labels.length) return null;
  const matches = items.map((item) => matchOneOption(listAnswerReadings(item), labels));
  if (!matches.every((match) => match !== null)) return null;
  return {
    indexes: [...new Set(matches.flatMap(({ indexes }) => indexes))],
    isCertain: matches.every(({ isCertain }) => isCertain),
  };
}

/** "both", "all three", "everything except the last one". */
function matchAllOptions(words: readonly Word[], labels: readonly Name[]): OptionMatch | null {
  const indexes = [...labels.keys()];
  if (bothOptions.has(words)) return labels.length === 2 ? { indexes, isCertain: true } : null;
  const remainder = allOptions.removePrefix(words);
  if (!remainder) return null;
  if (remainder.length === 0 || parseNumber(getTexts(remainder)) === labels.length)
    return { indexes, isCertain: true };
  const exceptions = matchList(exceptionMarkers.removePrefix(remainder) ?? [], labels);
  if (!exceptions || exceptions.indexes.length === labels.length) return null;
  return { ...exceptions, indexes: indexes.filter((index) => !exceptions.indexes.includes(index)) };
}

/** "the first two", "the last three". */
function matchRange(words: readonly Word[], labels: readonly Name[]): OptionMatch | null {
  const afterLeading = leadingOptions.removePrefix(words);
  const count = parseNumber(getTexts(afterLeading ?? trailingOptions.removePrefix(words) ?? []));
  if (count === null || !(count - 1 in labels)) return null;
  const indexes = [...labels.keys()];
  return {
    indexes: afterLeading ? indexes.slice(0, count) : indexes.slice(-count),
    isCertain: true,
  };
}

/** "the Postgres database" after "Which database?", and "keep the database" for "Keep it". */
function matchQualifiedLabel(
  words: readonly Word[],
  labels: readonly Name[],
  question: string,
): OptionMatch | null {
  const [noun = ''] = parseReading(words.slice(-1)).contentWords;
  if (!parseName(question).contentWords.includes(noun)) return null;
  const qualifier = words.slice(0, -1);
  const { contentWords } = parseReading(qualifier);
  const indexes = labels.flatMap((label, index) =>
    contentWords.length > 0 && label.contentWords.join() === contentWords.join() ? [index] : [],
  );
  return (
    matchWholeLabel([getQualifier(qualifier)], labels) ??
    (indexes.length === 1 ? { indexes, isCertain: true } : null)
  );
}

function matchNamedOptions(
  readings: Readings,
  labels: readonly Name[],
  question: string,
): OptionMatch | null {
  const words = readings.at(-1) ?? [];
  return (
    matchOneOption(readings, labels) ??
    matchAllOptions(words, labels) ??
    matchRange(words, labels) ??
    matchList(words, labels) ??
    matchQualifiedLabel(words, labels, question)
  );
}

/** The pause keeps "no, Postgres" apart from "no Postgres". */
function removeCorrection(words: readonly Word[]): readonly Word[] {
  const remainder = corrections.removePrefix(words);
  return remainder?.[0]?.followsPause ? remainder : words;
}

/** Whether `transcript` is one whole label, apart from fillers, lead-ins and politeness. */
export function isOptionLabel(transcript: string, labels: readonly string[]): boolean {
  return (
    matchWholeLabel(listAnswerReadings(splitWords(transcript)), labels.map(parseLabel)) !== null
  );
}

/**
 * Finds the options that `transcript` names by label, by position or with yes or no. The answer may
 * repeat words of `question`: "yes, add them" after "Shall I add tests?".
 */
export function matchOptions(
  transcript: string,
  labels: readonly string[],
  question = '',
): OptionMatch | null {
  const words = splitWords(transcript);
  if (labels.length === 0 || words.length > MAX_ANSWER_WORD_COUNT) return null;
  const names = labels.map(parseLabel);
  const readings = listAnswerReadings(words);
  // "Stop" and "wait" decline a question of the app, but do not say no to the agent's.
  const confirmation = matchConfirmation(transcript, question);
  const polarity = confirmation === 'no' && readings.some(dismissals.has) ? null : confirmation;
  const directMatch =
    matchWholeLabel(readings, names) ?? (polarity && matchPolarLabel(polarity, names));
  const match =
    directMatch ??
    (readings.some(recommendedOption.has)
      ? matchRecommendedLabel(labels)
      : matchNamedOptions(listAnswerReadings(removeCorrection(words)), names, question));
  // "Go ahead" can be a part of a label, but "yes" never matches by sound.
  if (!match || (polarity && !directMatch && !match.isCertain)) return null;
  // "Drop it?" may be a question about the option; "can we drop it?" selects it.
  const isQuestion = endsWithQuestionMark(transcript) && !readings.some(requestForms.removePrefix);
  return { ...match, isCertain: match.isCertain && !isQuestion };
}

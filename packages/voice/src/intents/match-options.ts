import {
  ALL_OPTIONS,
  BOTH_OPTIONS,
  DEFERRALS,
  DISMISSALS,
  EXCEPTION_MARKERS,
  LIST_CONJUNCTIONS,
  NO_WORD,
  RECOMMENDATION_REMARK,
  RECOMMENDED_OPTION,
  YES_WORD,
} from '../locales/en/answer-phrases.ts';
import { ANSWER_ENDINGS, ANSWER_LEAD_INS, REQUEST_FORMS } from '../locales/en/filler-phrases.ts';
import { REVERSING_WORDS } from '../locales/en/name-words.ts';
import { matchConfirmation, type Confirmation } from './match-confirmation.ts';
import { findSimilarNames, parseName, type Name } from './name-comparison.ts';
import { getQualifier, parseOptionPosition } from './option-position.ts';
import { parseNumber } from './parse-number.ts';
import { createPhraseSet, findMatch, listReadings } from './phrase-set.ts';
import {
  endsWithQuestionMark,
  getTexts,
  splitClauses,
  splitWords,
  type Word,
} from './transcript-words.ts';

export interface OptionMatch {
  indexes: number[];
  /** False for a match by sound or with two readings, which must be confirmed. */
  isCertain: boolean;
}

type Readings = readonly (readonly Word[])[];

const leadIns = createPhraseSet(ANSWER_LEAD_INS);
const endings = createPhraseSet(ANSWER_ENDINGS);
const requestForms = createPhraseSet(REQUEST_FORMS);
const allOptions = createPhraseSet(ALL_OPTIONS);
const bothOptions = createPhraseSet(BOTH_OPTIONS);
const exceptionMarkers = createPhraseSet(EXCEPTION_MARKERS);
const conjunctions = createPhraseSet(LIST_CONJUNCTIONS);
const recommendedOption = createPhraseSet(RECOMMENDED_OPTION);
const dismissals = createPhraseSet(DISMISSALS);
const deferrals = createPhraseSet(DEFERRALS);

export function listAnswerReadings(words: readonly Word[]): Readings {
  return listReadings(words, leadIns, endings);
}

/** Omits the remark with which agents mark their preference: "SQLite (Recommended)". */
function parseLabel(label: string): Name {
  return parseName(label.replace(/(?<=\S) \([^()]*\)$/, ''));
}

function parseReading(words: readonly Word[]): Name {
  return parseName(getTexts(words).join(' '));
}

function findIndexes<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number[] {
  return items.flatMap((item, index) => (isMatch(item) ? [index] : []));
}

function selectSoleIndex(indexes: number[], isCertain: boolean): OptionMatch | null {
  return indexes.length === 1 ? { indexes, isCertain } : null;
}

function matchWholeLabel(readings: Readings, labels: readonly Name[]): OptionMatch | null {
  // A separator between numerals keeps "1, 2" apart from "12".
  const getKey = ({ words }: Name): string => words.join(' ').replace(/(?<!\d) | (?!\d)/g, '');
  const labelKeys = labels.map(getKey);
  return findMatch(readings, (words) => {
    const key = getKey(parseReading(words));
    return selectSoleIndex(
      findIndexes(labelKeys, (labelKey) => labelKey === key),
      true,
    );
  });
}

/** Selects the label "Yes", or else the one label that begins with it. */
function matchPolarLabel(confirmation: Confirmation, labels: readonly Name[]): OptionMatch | null {
  const findLabels = (word: string): number[] =>
    findIndexes(labels, ({ words }) => words[0] === word);
  const indexes = findLabels(confirmation === 'yes' ? YES_WORD : NO_WORD);
  const bareIndexes = indexes.filter((index) => labels[index]?.words.length === 1);
  // Without a label for yes, the "No" of "No cache" may not be the answer no.
  return (
    selectSoleIndex(bareIndexes, true) ?? selectSoleIndex(indexes, findLabels(YES_WORD).length > 0)
  );
}

function matchPosition(words: readonly Word[], labels: readonly Name[]): OptionMatch | null {
  const position = parseOptionPosition(words, labels.length);
  if (!position) return null;
  const { number, form } = position;
  const index = number - 1;
  const isInRange = index in labels;
  const spokenWord = form === 'cardinal' ? String(number) : (getQualifier(words)[0]?.text ?? '');
  const labelIndexes =
    form === 'explicit' ? [] : findIndexes(labels, (label) => label.words.includes(spokenWord));
  const hasOneReading = !isInRange || labelIndexes.every((labelIndex) => labelIndex === index);
  // "Two" means the label "2 spaces" before it means the second option.
  if (form === 'cardinal' && labelIndexes.length > 0)
    return selectSoleIndex(labelIndexes, hasOneReading);
  // "First" may be a part of the label "Test first"; "the first one" is not.
  return isInRange ? { indexes: [index], isCertain: hasOneReading || words.length > 1 } : null;
}

function matchSimilarLabel(readings: Readings, labels: readonly Name[]): OptionMatch | null {
  const match = findSimilarNames(readings.map(getQualifier).map(parseReading), labels);
  if (!match) return null;
  const { indexes, similarity, reading } = match;
  const omitsReversingWord = indexes
    .flatMap((index) => labels[index]?.words ?? [])
    .some((word) => REVERSING_WORDS.has(word) && !reading.words.includes(word));
  return selectSoleIndex(
    indexes,
    similarity !== 'sound' && !omitsReversingWord && !readings.some(deferrals.has),
  );
}

function matchOneOption(readings: Readings, labels: readonly Name[]): OptionMatch | null {
  const positionWords = readings.find((words) => parseOptionPosition(words, labels.length));
  return (
    matchWholeLabel(readings, labels) ??
    (positionWords ? matchPosition(positionWords, labels) : matchSimilarLabel(readings, labels))
  );
}

/** "one and three". Null if any item is unclear. */
function matchList(words: readonly Word[], labels: readonly Name[]): OptionMatch | null {
  const items = splitClauses(bothOptions.removePrefix(words) ?? words, (word) =>
    conjunctions.has([word]),
  );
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

function selectOptions(
  transcript: string,
  readings: Readings,
  labelTexts: readonly string[],
): OptionMatch | null {
  const labels = labelTexts.map(parseLabel);
  // "Stop" and "wait" decline a question of the app, but are no answer to the agent's.
  const confirmation = readings.some(dismissals.has) ? null : matchConfirmation(transcript, '');
  if (confirmation) {
    // "Go ahead" can be a part of a label, but "yes" never matches by sound.
    const labelMatch = matchOneOption(readings, labels);
    return (
      matchWholeLabel(readings, labels) ??
      matchPolarLabel(confirmation, labels) ??
      (labelMatch?.isCertain ? labelMatch : null)
    );
  }
  if (readings.some(recommendedOption.has)) {
    const indexes = findIndexes(labelTexts, (label) => RECOMMENDATION_REMARK.test(label));
    return matchWholeLabel(readings, labels) ?? selectSoleIndex(indexes, true);
  }
  return (
    matchOneOption(readings, labels) ??
    findMatch(readings, (words) => matchAllOptions(words, labels)) ??
    matchList(readings.at(-1) ?? [], labels)
  );
}

/** Whether `transcript` is one whole label, apart from fillers, lead-ins and politeness. */
export function isOptionLabel(transcript: string, labels: readonly string[]): boolean {
  return (
    matchWholeLabel(listAnswerReadings(splitWords(transcript)), labels.map(parseLabel)) !== null
  );
}

/** Finds the options that `transcript` names by label, by position or with yes or no. */
export function matchOptions(transcript: string, labels: readonly string[]): OptionMatch | null {
  if (labels.length === 0) return null;
  const readings = listAnswerReadings(splitWords(transcript));
  const match = selectOptions(transcript, readings, labels);
  // "Drop it?" may be a question about the option; "can we drop it?" selects it.
  const isQuestion = endsWithQuestionMark(transcript) && !readings.some(requestForms.removePrefix);
  return match && isQuestion ? { ...match, isCertain: false } : match;
}

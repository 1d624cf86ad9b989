import {
  DEFERRALS,
  NO_WORD,
  RECOMMENDATION_REMARK,
  YES_WORD,
} from '../locales/en/answer-phrases.ts';
import { REVERSING_WORDS } from '../locales/en/name-words.ts';
import type { Confirmation } from './match-confirmation.ts';
import { findSimilarNames, parseName, type Name } from './name-comparison.ts';
import { getQualifier, parseOptionPosition } from './option-position.ts';
import { createPhraseSet, findMatch, type Readings } from './phrase-set.ts';
import { getTexts, type Word } from './transcript-words.ts';

export interface OptionMatch {
  indexes: number[];
  /** False for a match by sound or with two readings, which must be confirmed. */
  isCertain: boolean;
}

const deferrals = createPhraseSet(DEFERRALS);
/** Several matchers parse the same reading. */
const namesByReading = new WeakMap<readonly Word[], Name>();

/** Omits the remark with which agents mark their preference: "SQLite (Recommended)". */
export function parseLabel(label: string): Name {
  return parseName(label.replace(/(?<=\S) \([^()]*\)$/, ''));
}

export function parseReading(words: readonly Word[]): Name {
  const name = namesByReading.get(words) ?? parseName(getTexts(words).join(' '));
  namesByReading.set(words, name);
  return name;
}

function findIndexes<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number[] {
  return items.flatMap((item, index) => (isMatch(item) ? [index] : []));
}

function selectSoleIndex(indexes: number[], isCertain: boolean): OptionMatch | null {
  return indexes.length === 1 ? { indexes, isCertain } : null;
}

export function matchWholeLabel(readings: Readings, labels: readonly Name[]): OptionMatch | null {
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
export function matchPolarLabel(
  confirmation: Confirmation,
  labels: readonly Name[],
): OptionMatch | null {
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

export function matchOneOption(readings: Readings, labels: readonly Name[]): OptionMatch | null {
  const positionWords = readings.find((words) => parseOptionPosition(words, labels.length));
  return (
    matchWholeLabel(readings, labels) ??
    (positionWords ? matchPosition(positionWords, labels) : matchSimilarLabel(readings, labels))
  );
}

export function matchRecommendedLabel(labels: readonly string[]): OptionMatch | null {
  return selectSoleIndex(
    findIndexes(labels, (label) => RECOMMENDATION_REMARK.test(label)),
    true,
  );
}

import type { QuestionField } from '@voice-coding/protocol';
import {
  APPROXIMATIONS,
  CORRECTIONS,
  DEFERRALS,
  EXCLUSIONS,
  GENERIC_UNITS,
  SKIP_ANSWERS,
} from '../locales/en/answer-phrases.ts';
import { NUMBER_HOMOPHONES } from '../locales/en/number-words.ts';
import { removePlural } from '../locales/en/sound-keys.ts';
import { matchCommand } from './match-command.ts';
import { isOptionLabel, listAnswerReadings, matchOptions } from './match-options.ts';
import { parseName } from './name-comparison.ts';
import { parseOptionPosition } from './option-position.ts';
import { parseNumber } from './parse-number.ts';
import { createPhraseSet } from './phrase-set.ts';
import {
  endsWithQuestionMark,
  getTexts,
  splitClauses,
  splitWords,
  type Word,
} from './transcript-words.ts';

export interface AnswerMatch {
  kind: 'options' | 'number' | 'skip' | 'freeText';
  /** Option values, a numeral or the transcript. Empty for `skip`. */
  values: string[];
  /** False for a match by sound or with two readings, which must be confirmed. */
  isCertain: boolean;
  /** An exact answer takes precedence over a command with the same words, such as "stop". */
  isExact: boolean;
}

const skipAnswers = createPhraseSet(SKIP_ANSWERS);
const deferrals = createPhraseSet(DEFERRALS);
const genericUnits = createPhraseSet(GENERIC_UNITS);
const approximations = createPhraseSet(APPROXIMATIONS);
const corrections = createPhraseSet(CORRECTIONS);
const exclusions = createPhraseSet(EXCLUSIONS);

function matchOptionAnswer(field: QuestionField, transcript: string): AnswerMatch | null {
  const labels = field.options.map(({ label }) => label);
  const match = matchOptions(transcript, labels, field.text);
  if (!match || (match.indexes.length > 1 && !field.allowsMultiple)) return null;
  return {
    kind: 'options',
    values: match.indexes.flatMap((index) => field.options[index]?.value ?? []),
    isCertain: match.isCertain,
    isExact: isOptionLabel(transcript, labels),
  };
}

function matchNumberAnswer(field: QuestionField, words: readonly Word[]): AnswerMatch | null {
  const quantity = approximations.removePrefix(words) ?? words;
  const texts = getTexts(genericUnits.removeSuffix(quantity) ?? quantity);
  const { contentWords } = parseName(field.text);
  const isInQuestion = (word = ''): boolean => contentWords.includes(removePlural(word));
  const candidates = [
    { value: parseNumber(texts), isCertain: true },
    // "Five minutes" is doubtful where the question asks for seconds.
    { value: parseNumber(texts.slice(0, -1)), isCertain: isInQuestion(texts.at(-1)) },
    // "Port 8080".
    { value: isInQuestion(texts[0]) ? parseNumber(texts.slice(1)) : null, isCertain: true },
    { value: NUMBER_HOMOPHONES.get(texts.join(' ')) ?? null, isCertain: false },
  ];
  const number = candidates.find(({ value }) => value !== null);
  if (!number || (field.valueType === 'integer' && !Number.isInteger(number.value))) return null;
  if (!number.isCertain && deferrals.has(words)) return null;
  return {
    kind: 'number',
    values: [String(number.value)],
    isCertain: number.isCertain,
    isExact: false,
  };
}

function matchWholeAnswer(field: QuestionField, transcript: string): AnswerMatch | null {
  const readings = listAnswerReadings(splitWords(transcript));
  const optionAnswer = matchOptionAnswer(field, transcript);
  const isSkip = readings.some(skipAnswers.has);
  if (isSkip && !field.isRequired && !optionAnswer?.isExact) {
    return { kind: 'skip', values: [], isCertain: optionAnswer === null, isExact: true };
  }
  if (optionAnswer) return optionAnswer;
  if (field.valueType !== 'text') return matchNumberAnswer(field, readings.at(-1) ?? []);
  if (!field.allowsFreeText || readings.length === 0 || isSkip || readings.some(deferrals.has))
    return null;

  const optionCount = field.options.length;
  const isUnknownOption =
    optionCount > 0 &&
    readings.some(
      (words) => (parseOptionPosition(words, optionCount)?.form ?? 'cardinal') !== 'cardinal',
    );
  if (isUnknownOption || matchCommand(transcript)?.id === 'repeat') return null;
  return {
    kind: 'freeText',
    values: [transcript],
    isCertain: !endsWithQuestionMark(transcript),
    isExact: false,
  };
}

/** The last clause of "five, no, three" or "not npm, pnpm". It must be confirmed. */
function matchCorrectedAnswer(field: QuestionField, transcript: string): AnswerMatch | null {
  const [previousClause, lastClause] = splitClauses(splitWords(transcript)).slice(-2);
  if (!lastClause?.[0] || !previousClause) return null;
  if (!corrections.has(previousClause) && !exclusions.removePrefix(previousClause)) return null;
  const answer = matchWholeAnswer(field, transcript.slice(lastClause[0].start));
  return answer?.kind === 'options' || answer?.kind === 'number'
    ? { ...answer, isCertain: false, isExact: false }
    : null;
}

/** Returns null if `transcript` does not answer `field`. */
export function matchAnswer(field: QuestionField, transcript: string): AnswerMatch | null {
  return matchWholeAnswer(field, transcript) ?? matchCorrectedAnswer(field, transcript);
}

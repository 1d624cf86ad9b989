import {
  AFFIRMATIONS,
  DISMISSALS,
  GENERIC_OBJECTS,
  NEGATED_VERB_PREFIXES,
  NO_WORD,
  QUESTION_FRAMES,
  REFUSALS,
} from '../locales/en/answer-phrases.ts';
import { FILLERS, POLITE_ENDINGS, REQUEST_FORMS } from '../locales/en/filler-phrases.ts';
import { FUNCTION_WORDS } from '../locales/en/name-words.ts';
import {
  createPhraseSet,
  findMatch,
  listReadings,
  listRemainders,
  removeAffixes,
} from './phrase-set.ts';
import { endsWithQuestionMark, getTexts, splitWords, type Word } from './transcript-words.ts';

export type Confirmation = 'yes' | 'no';

const fillers = createPhraseSet(FILLERS);
const requestForms = createPhraseSet(REQUEST_FORMS);
const politeEndings = createPhraseSet(POLITE_ENDINGS);
const affirmations = createPhraseSet(AFFIRMATIONS);
const refusals = createPhraseSet(REFUSALS);
export const dismissals = createPhraseSet(DISMISSALS);
const negatedVerbPrefixes = createPhraseSet(NEGATED_VERB_PREFIXES);
const questionFrames = createPhraseSet(QUESTION_FRAMES);
const genericObjects = createPhraseSet(GENERIC_OBJECTS);

/** "clear parser" for "Clear Parser? The agent forgets the conversation." */
function getActionWords(question: string): string[] {
  const sentence = question.split(/(?<=[.?!])\s+/).find((text) => text.includes('?')) ?? question;
  const words = splitWords(sentence);
  return getTexts(questionFrames.removePrefix(words) ?? words);
}

/** Whether `words` repeat the action and add nothing to it: "clear it". */
function isEcho(words: readonly Word[], actionWords: readonly string[]): boolean {
  const action = requestForms.removePrefix(words) ?? words;
  return (
    action.every(
      (word) => isGenericWord(word) || (word.text !== NO_WORD && actionWords.includes(word.text)),
    ) && !action.every(isGenericWord)
  );
}

function isGenericWord(word: Word): boolean {
  return FUNCTION_WORDS.has(word.text) || genericObjects.has([word]);
}

/** A final filler stays: "okay, so" begins a sentence. */
function removeInnerFiller(words: readonly Word[]): readonly Word[] | null {
  const remainder = fillers.removePrefix(words);
  return remainder?.length ? remainder : null;
}

function isAffirmation(words: readonly Word[], actionWords: readonly string[]): boolean {
  const remainder = affirmations.removePrefix(words);
  if (!remainder) return false;
  return listRemainders(
    remainder,
    (rest) => affirmations.removePrefix(rest) ?? removeInnerFiller(rest),
  ).some((rest) => rest.length === 0 || isEcho(rest, actionWords));
}

function isRefusal(words: readonly Word[], actionWords: readonly string[]): boolean {
  const remainder = refusals.removePrefix(words);
  const explanation = remainder
    ? removeAffixes(remainder, (rest) => refusals.removePrefix(rest) ?? fillers.removePrefix(rest))
    : words;
  if (explanation.length === 0) return true;
  const negatedAction = negatedVerbPrefixes.removePrefix(explanation);
  return (
    negatedAction !== null && (negatedAction.length === 0 || isEcho(negatedAction, actionWords))
  );
}

/** Whether `transcript` withdraws from a question instead of answering it: "never mind". */
export function isDismissal(transcript: string): boolean {
  return listReadings(splitWords(transcript), fillers, politeEndings).some(dismissals.has);
}

/**
 * Reads the answer to a yes-or-no `question`. An answer that contradicts itself ("yeah, no") or says
 * more ("yes, but test it first") is none.
 */
export function matchConfirmation(transcript: string, question: string): Confirmation | null {
  const actionWords = getActionWords(question);
  return findMatch(listReadings(splitWords(transcript), fillers, politeEndings), (words) => {
    const isImperative =
      words[0]?.text === actionWords[0] &&
      isEcho(words, actionWords) &&
      !endsWithQuestionMark(transcript);
    const isYes = isImperative || isAffirmation(words, actionWords);
    // "Cancel" is both for "Cancel dictation?".
    if (isYes === isRefusal(words, actionWords)) return null;
    return isYes ? 'yes' : 'no';
  });
}

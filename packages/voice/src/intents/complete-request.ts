import { matchCommand } from './match-command.ts';
import { getSpokenWords } from '../locales/en/spoken-words.ts';
import {
  AUXILIARIES,
  COORDINATORS,
  IMPERATIVE_VERBS,
  NON_FINAL_WORDS,
  QUESTION_WORDS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../locales/en/request-words.ts';

const LEAD_IN =
  /^(?:(?:ok|okay|yes|no|so|now|and|then|also|just|please|lets|go ahead|(?:can|could|would|will) (?:you|we)) )*/;
const OPEN_PUNCTUATION = /(?:[,;:…—–-]|\.\.)$/;
const MIN_IMPERATIVE_WORD_COUNT = 3;
const MIN_QUESTION_WORD_COUNT = 4;
/** A subject with its article, and a verb. */
const MIN_CLAUSE_WORD_COUNT = 3;

/**
 * Whether an English transcript ends in an instruction or a question that lacks no word. A voice
 * command is none: "add to tasks" lacks its argument, and a spoken answer would mute the rest of
 * "what changed … in the parser".
 */
export function isCompleteRequest(transcript: string): boolean {
  const text = transcript.trim();
  const command = matchCommand(text) ?? matchCommand(`${text} ARGUMENT`);
  if (command || OPEN_PUNCTUATION.test(text)) return false;
  const lastSentence = text.split(/[.?!]\s+/).at(-1) ?? '';
  const words = getWordsAfterLeadIn(lastSentence);
  // Recognizers often join two sentences with a comma.
  const clauseWords = getWordsAfterLeadIn(lastSentence.split(', ').at(-1) ?? '');
  const isRequest = isImperative(words) || isImperative(clauseWords) || isQuestion(words);
  return isRequest && !hasOpenEnding(words);
}

function getWordsAfterLeadIn(text: string): string[] {
  return getSpokenWords(text).join(' ').replace(LEAD_IN, '').split(' ');
}

function isImperative(words: string[]): boolean {
  return words.length >= MIN_IMPERATIVE_WORD_COUNT && IMPERATIVE_VERBS.has(words[0] ?? '');
}

function isQuestion(words: string[]): boolean {
  const [firstWord = '', secondWord = ''] = words;
  if (words.length < MIN_QUESTION_WORD_COUNT) return false;
  // "When the build ends" and "what I need" begin statements.
  if (firstWord === 'when') return AUXILIARIES.has(secondWord);
  if (QUESTION_WORDS.has(firstWord)) return !SUBJECT_PRONOUNS.has(secondWord);
  return AUXILIARIES.has(firstWord);
}

/** True for "add a test for", "run it and update" and "check if the build". */
function hasOpenEnding(words: string[]): boolean {
  return (
    NON_FINAL_WORDS.has(words.at(-1) ?? '') ||
    COORDINATORS.has(words.at(-2) ?? '') ||
    (words.at(-2) === 'to' && IMPERATIVE_VERBS.has(words.at(-1) ?? '')) ||
    words.slice(-MIN_CLAUSE_WORD_COUNT).some((word) => SUBORDINATORS.has(word))
  );
}

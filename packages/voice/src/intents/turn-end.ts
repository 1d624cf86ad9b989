import { FILLERS, HESITATIONS } from '../locales/en/filler-phrases.ts';
import {
  ARTICLES,
  AUXILIARIES,
  CLAUSE_INTRODUCERS,
  CLAUSE_OPENERS,
  COORDINATORS,
  FINISHED_ENDINGS,
  FRONTED_OBJECTS,
  IMPERATIVE_VERBS,
  INFINITIVE_MARKER,
  NON_FINAL_WORDS,
  PARTICLES,
  PHRASAL_VERBS,
  QUESTION_WORDS,
  REQUEST_LEAD_INS,
  STRANDABLE_ENDINGS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
  UNFINISHED_ENDINGS,
} from '../locales/en/request-words.ts';
import { getSpokenWords } from '../locales/en/spoken-words.ts';
import { lacksArgument, matchCommand } from './match-command.ts';
import { createPhraseSet, removeAffixes } from './phrase-set.ts';
import { getTexts, splitClauses, splitWords, type Word } from './transcript-words.ts';

export type TurnEnd = 'complete' | 'unfinished' | 'unknown';

const OPEN_PUNCTUATION = /(?:[,;:…—–-]|\.\.)$/;
/** A capital letter is a name, not an article: "rename it to A". */
const FINAL_CAPITAL_LETTER = / [A-Z][.?!]?$/;
const MIN_IMPERATIVE_WORD_COUNT = 3;
const MIN_QUESTION_WORD_COUNT = 4;
/** A subject with its article, and a verb. */
const MIN_CLAUSE_WORD_COUNT = 3;
/** From the subject to the verb: "I was just looking". */
const MAX_RELATIVE_CLAUSE_WORD_COUNT = 4;

const fillers = createPhraseSet(FILLERS);
const leadIns = createPhraseSet(REQUEST_LEAD_INS);
const clauseOpeners = createPhraseSet(CLAUSE_OPENERS);
const finishedEndings = createPhraseSet(FINISHED_ENDINGS);
const unfinishedEndings = createPhraseSet(UNFINISHED_ENDINGS);
const strandableEndings = createPhraseSet(STRANDABLE_ENDINGS);

/**
 * Classifies the end of an English transcript. `complete` is an instruction or a question that
 * lacks no word, and `unfinished` cannot end where it does. Any doubt yields `unknown`. A voice
 * command is never complete: its spoken answer would mute the rest of "what changed … in the parser".
 */
export function classifyTurnEnd(transcript: string): TurnEnd {
  const text = transcript.trim();
  const command = matchCommand(text);
  if (command?.argument === '') return 'unknown';
  const sentence = text.split(/[.?!]\s+/).at(-1) ?? '';
  const words = splitWords(sentence);
  if (
    HESITATIONS.has(getSpokenWords(sentence).at(-1) ?? '') ||
    lacksArgument(words) ||
    (!FINAL_CAPITAL_LETTER.test(text) && isUnfinished(words))
  ) {
    return 'unfinished';
  }
  return !command?.isCertain && !OPEN_PUNCTUATION.test(text) && isCompleteRequest(words)
    ? 'complete'
    : 'unknown';
}

function isUnfinished(words: readonly Word[]): boolean {
  if (finishedEndings.removeSuffix(words)) return false;
  if (endsWithClauseOpener(words)) return true;
  const beforeEnding = unfinishedEndings.removeSuffix(words);
  if (beforeEnding) {
    const isNoun =
      ARTICLES.has(beforeEnding.at(-1)?.text ?? '') && !ARTICLES.has(words.at(-1)?.text ?? '');
    return !isNoun;
  }
  const clause = splitClauses(words).at(-1) ?? [];
  const beforePreposition = strandableEndings.removeSuffix(clause);
  return (
    beforePreposition !== null &&
    !hasFrontedObject(getTexts(beforePreposition)) &&
    !endsWithParticle(getTexts(clause))
  );
}

/** True for "okay, can you" and "fix it and add". */
function endsWithClauseOpener(words: readonly Word[]): boolean {
  const precedingWords = clauseOpeners.removeSuffix(words);
  if (!precedingWords) return false;
  const previousWord = removeAffixes(precedingWords, fillers.removePrefix).at(-1);
  if (previousWord) return COORDINATORS.has(previousWord.text);
  // A verb alone can be an answer: "remove".
  return !fillers.has(words) && !IMPERATIVE_VERBS.has(getTexts(words).join(' '));
}

/** True for the words before the preposition in "what is this for" and "the file I asked about". */
function hasFrontedObject(words: readonly string[]): boolean {
  return words.some((word, index) => {
    const clauseWordCount = words.length - index;
    const beginsRelativeClause =
      index > 0 &&
      clauseWordCount > 1 &&
      clauseWordCount <= MAX_RELATIVE_CLAUSE_WORD_COUNT &&
      SUBJECT_PRONOUNS.has(word) &&
      words[index + 1] !== INFINITIVE_MARKER &&
      !CLAUSE_INTRODUCERS.has(words[index - 1] ?? '');
    return beginsRelativeClause || FRONTED_OBJECTS.has(word);
  });
}

function endsWithParticle(words: readonly string[]): boolean {
  return PARTICLES.has(words.at(-1) ?? '') && words.some((word) => PHRASAL_VERBS.has(word));
}

function isCompleteRequest(sentence: readonly Word[]): boolean {
  const words = getTexts(removeAffixes(sentence, leadIns.removePrefix));
  // Recognizers often join two sentences with a comma.
  const clauseWords = getTexts(
    removeAffixes(splitClauses(sentence).at(-1) ?? [], leadIns.removePrefix),
  );
  const isRequest = isImperative(words) || isImperative(clauseWords) || isQuestion(words);
  return isRequest && !hasOpenEnding(words);
}

function isImperative(words: string[]): boolean {
  return words.length >= MIN_IMPERATIVE_WORD_COUNT && IMPERATIVE_VERBS.has(words[0] ?? '');
}

function isQuestion(words: string[]): boolean {
  const [firstWord = '', secondWord = ''] = words;
  if (words.length < MIN_QUESTION_WORD_COUNT) return false;
  if (!QUESTION_WORDS.has(firstWord)) return AUXILIARIES.has(firstWord);
  // "When the build ends" and "what I need" begin statements.
  return SUBORDINATORS.has(firstWord)
    ? AUXILIARIES.has(secondWord)
    : !SUBJECT_PRONOUNS.has(secondWord);
}

/** True for "undo the last", "run it and update" and "check if the build". */
function hasOpenEnding(words: string[]): boolean {
  return (
    NON_FINAL_WORDS.has(words.at(-1) ?? '') ||
    COORDINATORS.has(words.at(-2) ?? '') ||
    (words.at(-2) === INFINITIVE_MARKER && IMPERATIVE_VERBS.has(words.at(-1) ?? '')) ||
    words.slice(-MIN_CLAUSE_WORD_COUNT).some((word) => SUBORDINATORS.has(word))
  );
}

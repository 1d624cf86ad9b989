import { COMMANDS, type CommandId } from '../locales/en/command-table.ts';
import {
  AMBIGUOUS_WORDINGS,
  ARGUMENT_WORDINGS,
  CLAUSE_RETRACTIONS,
  COMMAND_WORDINGS,
  COMPOUND_NOUNS,
  CONDITION_MARKERS,
  CONSEQUENTIAL_COMMAND_IDS,
  CONTINUATION_WORDS,
  FINAL_SEND_WORDINGS,
  LIST_ITEM_WORDS,
  NON_COMMANDS,
  QUOTATION_MARKERS,
  REPEAT_QUESTIONS,
  RETRACTIONS,
  type ArgumentWording,
} from '../locales/en/command-wordings.ts';
import { COMMAND_ENDINGS, COMMAND_LEAD_INS, POLITE_ENDINGS } from '../locales/en/filler-phrases.ts';
import { CLAUSE_WORDS, NEGATIONS } from '../locales/en/name-words.ts';
import { ARTICLES, IMPERATIVE_VERBS } from '../locales/en/request-words.ts';
import { getPhraseKey } from '../locales/en/sound-keys.ts';
import {
  createPhraseSet,
  findMatch,
  listReadings,
  listRemainders,
  removeAffixes,
} from './phrase-set.ts';
import { endsWithQuestionMark, getTexts, splitWords, type Word } from './transcript-words.ts';

export interface CommandMatch {
  id: CommandId;
  /** The words in place of NAME or TEXT, as they were recognized. */
  argument: string;
  /** False for a match by sound or with two readings, which must be confirmed. */
  isCertain: boolean;
}

type Matcher = (words: readonly Word[]) => CommandMatch | null;
type ArgumentMatcher = (words: readonly Word[], transcript: string) => CommandMatch | null;

const MAX_HOMOPHONE_WORD_COUNT = 4;
const MAX_STATEMENT_WORD_COUNT = 5;
const MAX_FIXED_COMMAND_WORD_COUNT = 24;
/** After "stop", these say what is to stop. */
const STOP_VARIANT_IDS: readonly CommandId[] = ['stopAgent', 'stopTalking', 'scratch'];

const FIXED_COMMANDS = COMMANDS.filter(({ phrase }) => !/ [A-Z]+$/.test(phrase));
/** The canonical phrases of the commands without an argument. */
export const FIXED_COMMAND_PHRASES = FIXED_COMMANDS.map(({ phrase }) => phrase);

const leadIns = createPhraseSet(COMMAND_LEAD_INS);
const endings = createPhraseSet(COMMAND_ENDINGS);
const politeEndings = createPhraseSet(POLITE_ENDINGS);
const nonCommands = createPhraseSet(NON_COMMANDS);
const repeatQuestions = createPhraseSet(REPEAT_QUESTIONS);
const finalSendWordings = createPhraseSet(FINAL_SEND_WORDINGS);
const retractions = createPhraseSet(RETRACTIONS);
const clauseRetractions = createPhraseSet(CLAUSE_RETRACTIONS);
const conditionMarkers = createPhraseSet(CONDITION_MARKERS);
const argumentPrefixes = createPhraseSet(
  ARGUMENT_WORDINGS.filter(({ suffix, marker, isAmbiguous }) => !suffix && !marker && !isAmbiguous)
    .map(({ prefix }) => prefix)
    .join('|'),
);
let idsByPhraseKey: Map<string, CommandId> | undefined;

function createWordingMatcher(
  wordings: Partial<Record<CommandId, string>>,
  isCertain: boolean,
): Matcher {
  const commands = COMMANDS.flatMap(({ id }) =>
    wordings[id] ? [{ id, phrases: createPhraseSet(wordings[id]) }] : [],
  );
  return (words) => {
    const id = commands.find(({ phrases }) => phrases.has(words))?.id;
    return id ? { id, argument: '', isCertain } : null;
  };
}

const matchHomophone: Matcher = (words) => {
  if (words.length > MAX_HOMOPHONE_WORD_COUNT) return null;
  idsByPhraseKey ??= new Map(
    FIXED_COMMANDS.map(({ id, phrase }) => [getPhraseKey(phrase.split(' ')), id]),
  );
  const id = idsByPhraseKey.get(getPhraseKey(getTexts(words)));
  return id ? { id, argument: '', isCertain: !CONSEQUENTIAL_COMMAND_IDS.includes(id) } : null;
};

const matchWording = createWordingMatcher(COMMAND_WORDINGS, true);
const FIXED_MATCHERS = [
  matchWording,
  createWordingMatcher(AMBIGUOUS_WORDINGS, false),
  matchHomophone,
];

function matchFixedCommand(words: readonly Word[]): CommandMatch | null {
  if (words.length > MAX_FIXED_COMMAND_WORD_COUNT) return null;
  const readings = listReadings(words, leadIns, endings);
  if (readings.some(nonCommands.has)) return null;
  return (
    findMatch(FIXED_MATCHERS, (match) => findMatch(readings, match)) ?? matchRestatedCommand(words)
  );
}

/** One command in several wordings: "too fast, slow down", or "stop, scratch that". */
function matchRestatedCommand(words: readonly Word[]): CommandMatch | null {
  const statements = removeAffixes(words, leadIns.removePrefix);
  for (let count = Math.min(statements.length - 1, MAX_STATEMENT_WORD_COUNT); count > 0; count--) {
    const id = matchWording(statements.slice(0, count))?.id;
    if (!id) continue;
    const restatement = matchFixedCommand(statements.slice(count));
    if (!restatement) return null;
    return restatement.id === id || (id === 'stop' && STOP_VARIANT_IDS.includes(restatement.id))
      ? restatement
      : null;
  }
  return null;
}

/** TEXT loses only politeness after a pause, since "now" or "please" can be its last word. */
function removeTextEnding(words: readonly Word[]): readonly Word[] | null {
  const remainder = politeEndings.removeSuffix(words);
  return remainder && words[remainder.length]?.followsPause ? remainder : null;
}

/** Includes the symbols that are attached to the outer words: ".env", "--force", "parse()". */
function sliceArgument(transcript: string, firstWord: Word, lastWord: Word): string {
  let { start } = firstWord;
  let { end } = lastWord;
  while (/[^\s\p{L},:;]/u.test(transcript.charAt(start - 1))) start--;
  while (/[^\s\p{L},.:;!?…]/u.test(transcript.charAt(end))) end++;
  return transcript.slice(start, end);
}

function continuesRequest({ text, followsPause }: Word): boolean {
  return CONTINUATION_WORDS.has(text) || (!followsPause && COMPOUND_NOUNS.has(text));
}

function createArgumentMatcher(wording: ArgumentWording): ArgumentMatcher {
  const { id, requiresPause, requiresVerb, isAmbiguous } = wording;
  const prefixes = createPhraseSet(wording.prefix);
  const suffixes = wording.suffix ? createPhraseSet(wording.suffix) : null;
  const markers = wording.marker ? createPhraseSet(wording.marker) : null;
  const takesName = COMMANDS.some(
    (command) => command.id === id && command.phrase.endsWith('NAME'),
  );
  const removeEnding = takesName || suffixes ? endings.removeSuffix : removeTextEnding;

  return (words, transcript) => {
    const remainder = prefixes.removePrefix(words);
    if (!remainder) return null;
    const trimmedWords = removeAffixes(remainder, removeEnding);
    const argumentWords = suffixes ? (suffixes.removeSuffix(trimmedWords) ?? []) : trimmedWords;
    const [firstWord] = argumentWords;
    const lastWord = argumentWords.at(-1);
    if (!firstWord || !lastWord || (requiresPause && !firstWord.followsPause)) return null;
    if (markers && !markers.removePrefix(argumentWords) && !markers.removeSuffix(argumentWords))
      return null;

    const beginsWithVerb = IMPERATIVE_VERBS.has(firstWord.text);
    if ((requiresVerb && !beginsWithVerb) || (!takesName && continuesRequest(firstWord)))
      return null;

    const hasClause = !requiresVerb && argumentWords.some(({ text }) => CLAUSE_WORDS.has(text));
    // A second doubt makes it a request: "open the parser".
    if (isAmbiguous && (hasClause || ARTICLES.has(firstWord.text))) return null;
    const argument = sliceArgument(transcript, firstWord, lastWord);
    const mayBeRequest = takesName
      ? hasClause
      : requiresPause && LIST_ITEM_WORDS.has(firstWord.text);
    return { id, argument, isCertain: !isAmbiguous && !mayBeRequest };
  };
}

const ARGUMENT_MATCHERS = ARGUMENT_WORDINGS.map(createArgumentMatcher);

/**
 * A command is a whole utterance, apart from fillers, lead-ins and politeness. `switchSession` and
 * `openProject` are commands only if `matchName` finds their argument.
 */
export function matchCommand(transcript: string): CommandMatch | null {
  const words = splitWords(transcript);
  if (endsWithQuestionMark(transcript) && repeatQuestions.has(words))
    return { id: 'repeat', argument: '', isCertain: true };
  // People say "stop, stop, stop", and recognizers repeat an isolated word.
  const distinctWords = words.filter(({ text }, index) => text !== words[index - 1]?.text);
  return (
    matchFixedCommand(distinctWords) ??
    findMatch(listRemainders(words, leadIns.removePrefix), (remainder) =>
      findMatch(ARGUMENT_MATCHERS, (match) => match(remainder, transcript)),
    )
  );
}

/** Returns "Add a test." for "Add a test. Send that.", and null for any other last sentence. */
export function findTextBeforeSend(transcript: string): string | null {
  const sentences = transcript.trim().split(/(?<=[.?!])\s+/);
  const readings = listReadings(splitWords(sentences.pop() ?? ''), leadIns, politeEndings);
  return sentences.length > 0 && readings.some(finalSendWordings.has) ? sentences.join(' ') : null;
}

/** Whether `words` are a command up to its argument: "add to tasks". */
export function lacksArgument(words: readonly Word[]): boolean {
  return argumentPrefixes.has(removeAffixes(words, leadIns.removePrefix));
}

/**
 * True for an utterance that takes itself back: "delete the tests, no, scratch that". False for the
 * command `scratch`, which takes back the previous utterance.
 */
export function endsWithRetraction(transcript: string): boolean {
  const words = removeAffixes(splitWords(transcript), politeEndings.removeSuffix);
  const request = retractions.removeSuffix(words) ?? removeClauseRetraction(words);
  const lastWord = request?.at(-1);
  if (!request || !lastWord) return false;
  const isNegated = NEGATIONS.has(lastWord.text) && !leadIns.has([lastWord]);
  const isPartOfRequest =
    (isNegated || QUOTATION_MARKERS.has(lastWord.text)) && !words[request.length]?.followsPause;
  return !isPartOfRequest && matchCommand(transcript)?.id !== 'scratch';
}

function removeClauseRetraction(words: readonly Word[]): readonly Word[] | null {
  const request = clauseRetractions.removeSuffix(words);
  if (!request || !words[request.length]?.followsPause) return null;
  return request.some((word) => conditionMarkers.has([word])) ? null : request;
}

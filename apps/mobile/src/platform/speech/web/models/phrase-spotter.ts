import { matchCommand, matchConfirmation, type RecognitionResult } from '@voice-coding/voice';
import type { Hypothesis, SearchResult } from './beam-search.ts';
import { canReplaceTranscript, getMargin } from './hypothesis-comparison.ts';

/** How far an expected phrase may score below the transcript, and still replace it. */
const MAX_SCORE_DEFICIT = { word: 1.5, phrase: 3 };
// Margins are those of `getMargin`.
const MIN_CERTAIN_COMMAND_MARGIN = 0;
const MIN_CERTAIN_YES_MARGIN = 3.5;

/** Returns the transcript if it means "yes". */
export function spotAffirmation(search: SearchResult): RecognitionResult | null {
  const isAffirmation = ({ text }: Hypothesis): boolean => matchConfirmation(text, '') === 'yes';
  if (!isAffirmation(search.best)) return null;
  const margin = getMargin(search, isAffirmation);
  return { transcript: search.best.text, isUncertain: margin < MIN_CERTAIN_YES_MARGIN };
}

/** Returns the transcript if it is a command, or else one of `expectedPhrases` that is close. */
export function spotCommand(
  search: SearchResult,
  expectedPhrases: readonly string[],
): RecognitionResult | null {
  const { best, alternatives } = search;
  const getCommandId = ({ text }: Hypothesis): string | undefined => matchCommand(text)?.id;
  const isClosePhrase = ({ normalizedText: phrase, score }: Hypothesis): boolean =>
    expectedPhrases.includes(phrase) &&
    best.score - score <= MAX_SCORE_DEFICIT[phrase.includes(' ') ? 'phrase' : 'word'] &&
    canReplaceTranscript(best.normalizedText, phrase);
  const command = getCommandId(best) ? best : alternatives.find(isClosePhrase);
  if (!command) return null;
  const commandId = getCommandId(command);
  const margin = getMargin(search, (hypothesis) => getCommandId(hypothesis) === commandId);
  return { transcript: command.text, isUncertain: margin < MIN_CERTAIN_COMMAND_MARGIN };
}

import { getSpokenWords, type RecognitionHints } from '@voice-coding/voice';

export const DECISION_WORDS = ['approve', 'reject'];
/** The recognizer is never biased towards these, so that they can confirm a biased result. */
const CONFIRMATION_WORDS = ['yes', 'no'];
const MIN_DECISION_CONFIDENCE = 0.8;
const MIN_CONFIDENCE = 0.3;
/** An alternative that is within this distance of the best confidence is almost as likely. */
const CONFIDENCE_MARGIN = 0.2;

export interface Hypothesis {
  transcript: string;
  /**
   * In (0, 1]. It is 0 or -1 where the system gives none: in interim results, and usually in all
   * results of Android's on-device recognizer.
   */
  confidence: number;
}

/**
 * `hypotheses` has the best one first. Without a confidence, only a decision word is uncertain:
 * were every result uncertain, no "yes" could confirm one.
 */
export function isResultUncertain(
  hypotheses: readonly Hypothesis[],
  { expectedPhrases = [], expectsConfirmation }: RecognitionHints,
): boolean {
  const [best, ...alternatives] = hypotheses;
  if (!best) return false;
  const bestKey = getPhraseKey(best.transcript);
  const isDecision = DECISION_WORDS.includes(bestKey);
  const isBiased = isDecision || expectedPhrases.map(getPhraseKey).includes(bestKey);
  const competingKeys = alternatives
    .filter(({ confidence }) => confidence > best.confidence - CONFIDENCE_MARGIN)
    .map(({ transcript }) => getPhraseKey(transcript))
    .filter((key) => key !== bestKey);

  const likelyKeys = [bestKey, ...competingKeys];
  if (expectsConfirmation && CONFIRMATION_WORDS.every((word) => likelyKeys.includes(word))) {
    return true;
  }
  if (best.confidence <= 0) return isDecision;
  if (isBiased && competingKeys.length > 0) return true;
  return best.confidence < (isDecision ? MIN_DECISION_CONFIDENCE : MIN_CONFIDENCE);
}

function getPhraseKey(phrase: string): string {
  return getSpokenWords(phrase).join('');
}

import type { Hypothesis, SearchResult } from './beam-search.ts';

/** The search drops unlikely hypotheses, so it cannot show that all others are below this. */
const MIN_COMPETITOR_LOG_PROBABILITY = -6;
const NEGATION = /\b(no|not|dont|never)\b/;

/**
 * The log-probability of the likeliest hypothesis that `isMatch` accepts, minus that of the
 * likeliest other one. Bonuses do not count. Without a match, it is `-Infinity`.
 */
export function getMargin(
  { alternatives, unfinishedAlternatives }: SearchResult,
  isMatch: (hypothesis: Hypothesis) => boolean,
): number {
  const matches = alternatives.filter(isMatch);
  const leadsToMatch = (prefix: Hypothesis): boolean =>
    matches.some(({ normalizedText }) => normalizedText.startsWith(prefix.normalizedText));
  const competitors = [
    ...alternatives,
    ...unfinishedAlternatives.filter((hypothesis) => !leadsToMatch(hypothesis)),
  ].filter((item) => item.logProbability > MIN_COMPETITOR_LOG_PROBABILITY && !isMatch(item));
  const getLogProbability = ({ logProbability }: Hypothesis): number => logProbability;
  return (
    Math.max(...matches.map(getLogProbability)) -
    Math.max(MIN_COMPETITOR_LOG_PROBABILITY, ...competitors.map(getLogProbability))
  );
}

/** False if `normalizedText` has a negation, or is `phrase` with more words: "stop the server". */
export function canReplaceTranscript(normalizedText: string, phrase: string): boolean {
  if (normalizedText === phrase) return true;
  return !NEGATION.test(normalizedText) && !` ${normalizedText} `.includes(` ${phrase} `);
}

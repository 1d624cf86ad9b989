import { END_TOKEN } from './moonshine.ts';
import { TEXT_TOKEN_COUNT } from './tokenizer.ts';

/** Tokens this far below the likeliest add under 0.1% to the sum of probabilities. */
const NEGLIGIBLE_LOGIT_DIFFERENCE = 18;
/** The end token, then `.`, `!`, `?` and `...`. */
const SENTENCE_END_TOKENS = [END_TOKEN, 29889, 29991, 29973, 856];

interface ScoredToken {
  token: number;
  logProbability: number;
}

/** Returns the tokens within `margin` of the likeliest, by descending log-probability. */
export function findLikelyTokens(
  allLogits: Float32Array,
  margin: number,
  excludesEnd: boolean,
): ScoredToken[] {
  const logits = allLogits.slice(0, TEXT_TOKEN_COUNT);
  // The unknown and start tokens precede the end token.
  logits.fill(-Infinity, 0, END_TOKEN);
  if (excludesEnd) for (const token of SENTENCE_END_TOKENS) logits[token] = -Infinity;
  let maxLogit = -Infinity;
  for (const logit of logits) if (logit > maxLogit) maxLogit = logit;

  const likelyTokens: { token: number; difference: number }[] = [];
  let totalWeight = 0;
  for (let token = 0; token < logits.length; token++) {
    const difference = maxLogit - (logits[token] ?? -Infinity);
    if (difference < NEGLIGIBLE_LOGIT_DIFFERENCE) totalWeight += Math.exp(-difference);
    if (difference <= margin) likelyTokens.push({ token, difference });
  }
  return likelyTokens
    .sort((first, second) => first.difference - second.difference)
    .map(({ token, difference }) => ({
      token,
      logProbability: -difference - Math.log(totalWeight),
    }));
}

import { END_TOKEN, getLogNormalizer, type DecoderState } from './moonshine.ts';

const MAX_BEAM_WIDTH = 3;
/** Hypotheses this far below the best log-probability are dropped, so clear speech has only one. */
const PRUNING_MARGIN = 1.2;

export interface Hypothesis {
  tokens: number[];
  logProbability: number;
}

interface Beam extends Hypothesis {
  /** Null after the end token. */
  getState: (() => Promise<DecoderState>) | null;
}

interface SearchLimits {
  maxTokenCount: number;
  /** The hypotheses may differ only in this many final tokens. */
  maxUndecidedTokenCount: number;
}

interface ScoredToken {
  token: number;
  logit: number;
}

/** `shouldContinue` is awaited before each token; false ends the search with the best so far. */
export async function searchBestHypothesis(
  initialState: DecoderState,
  { maxTokenCount, maxUndecidedTokenCount }: SearchLimits,
  shouldContinue: () => Promise<boolean>,
): Promise<Hypothesis> {
  let best: Beam = { tokens: [], logProbability: 0, getState: () => Promise.resolve(initialState) };
  let beams = [best];
  while (best.getState && best.tokens.length < maxTokenCount && (await shouldContinue())) {
    const candidates: Beam[] = [];
    for (const beam of beams) candidates.push(...(await extendBeam(beam)));
    candidates.sort((first, second) => second.logProbability - first.logProbability);
    best = candidates[0] ?? { ...best, getState: null };
    const minLogProbability = best.logProbability - PRUNING_MARGIN;
    const decidedIndex = best.tokens.length - 1 - maxUndecidedTokenCount;
    beams = candidates
      .filter((beam) => beam.logProbability >= minLogProbability)
      .filter((beam) => beam.tokens[decidedIndex] === best.tokens[decidedIndex])
      .slice(0, MAX_BEAM_WIDTH);
  }
  return best;
}

/** An ended beam has no extension: it would otherwise beat every longer transcript. */
async function extendBeam({ tokens, logProbability, getState }: Beam): Promise<Beam[]> {
  if (!getState) return [];
  const { logits, appendToken } = await getState();
  const logNormalizer = getLogNormalizer(logits);
  return findLikelyTokens(logits).map(({ token, logit }) => ({
    tokens: token === END_TOKEN ? tokens : [...tokens, token],
    logProbability: logProbability + logit - logNormalizer,
    getState: token === END_TOKEN ? null : () => appendToken(token),
  }));
}

/** Returns the tokens within `PRUNING_MARGIN` of the likeliest, in one pass over the vocabulary. */
function findLikelyTokens(logits: Float32Array): ScoredToken[] {
  const candidates: ScoredToken[] = [];
  let minLogit = -Infinity;
  for (let token = 0; token < logits.length; token++) {
    const logit = logits[token] ?? -Infinity;
    if (logit < minLogit) continue;
    candidates.push({ token, logit });
    minLogit = Math.max(minLogit, logit - PRUNING_MARGIN);
  }
  return candidates.filter(({ logit }) => logit >= minLogit);
}

import { END_TOKEN, type Decoder, type DecoderState, type DecoderStep } from './moonshine.ts';
import { findLikelyTokens } from './token-probabilities.ts';
import { decodeTokens, normalizeText } from './tokenizer.ts';
import { MAX_WORD_BONUS } from './word-bonuses.ts';

const BEAM_WIDTH = 4;
/** Further beams for the prefixes of expected phrases, and their pruning margin. */
const EXPECTED_BEAM_WIDTH = 3;
const EXPECTED_PRUNING_MARGIN = 5;
const MAX_EXTENSION_COUNT = 32;
/** An ended hypothesis competes for this many further steps. After more, it would beat any long one. */
const MAX_LENGTH_DIFFERENCE = 2;

/** Scores and margins are natural logarithms. */
export interface Hypothesis {
  /** Includes the prefix, and excludes the end token. */
  tokens: number[];
  text: string;
  normalizedText: string;
  /** The sum over all spellings of `normalizedText` that the search has visited. */
  logProbability: number;
  /** `logProbability` plus the bonus. */
  score: number;
}

export interface SearchOptions {
  /** The tokens that the decoder was forced through. */
  prefixTokens: number[];
  maxTokenCount: number;
  /** A hypothesis this far below the best score is dropped. */
  pruningMargin: number;
  /** Excludes an end right after the prefix, which the model sometimes prefers for clear speech. */
  requiresText: boolean;
  /** Normalized transcripts that the search also follows outside the beam. */
  expectedPhrases: readonly string[];
  getBonus: (normalizedText: string, isLastWordComplete: boolean) => number;
  /** Awaited before each decoder run; false ends the search with the best so far. */
  shouldContinue: () => Promise<boolean>;
}

export interface SearchResult {
  best: Hypothesis;
  /** Each hypothesis that reached the end token, by descending score. */
  alternatives: Hypothesis[];
  /** The hypotheses that were still open when `best` ended. No completion can be likelier. */
  unfinishedAlternatives: Hypothesis[];
}

type Candidate = Hypothesis & DecoderStep;

export async function searchHypotheses(
  decoder: Decoder,
  options: SearchOptions,
): Promise<SearchResult> {
  let best = createHypothesis(options.prefixTokens, 0, false, options);
  let beams = [best];
  let states = [decoder.initialState];
  let alternatives: Hypothesis[] = [];
  let unfinishedAlternatives: Hypothesis[] = [];
  let isBestFinal = false;

  for (let tokenCount = best.tokens.length; tokenCount <= options.maxTokenCount; tokenCount++) {
    const candidates = states.flatMap((state, index) =>
      extendHypothesis(beams[index] ?? best, state, options),
    );
    const ended = candidates.flatMap(({ state, token, ...hypothesis }) =>
      token === END_TOKEN ? hypothesis : [],
    );
    alternatives = mergeSpellings([...alternatives, ...ended], (item) => item.normalizedText);
    const unfinished = mergeSpellings(
      candidates.filter(({ token }) => token !== END_TOKEN),
      ({ text, normalizedText }) => `${normalizedText}${endsWithPunctuation(text) ? '.' : ''}`,
    );
    if (!isBestFinal) {
      const minTokenCount = tokenCount - MAX_LENGTH_DIFFERENCE;
      const bestEnded = alternatives.find(({ tokens }) => tokens.length >= minTokenCount);
      isBestFinal = (bestEnded?.score ?? -Infinity) >= (unfinished[0]?.score ?? -Infinity);
      best = (isBestFinal ? bestEnded : unfinished[0]) ?? best;
      unfinishedAlternatives = unfinished;
    }
    const steps = selectBeams(unfinished, best, isBestFinal, options);
    if (steps.length === 0 || !(await options.shouldContinue())) break;
    beams = steps;
    states = await decoder.appendTokens(steps);
  }
  return { best, alternatives, unfinishedAlternatives };
}

function selectBeams(
  candidates: Candidate[],
  best: Hypothesis,
  isBestFinal: boolean,
  { pruningMargin, expectedPhrases }: SearchOptions,
): Candidate[] {
  const openBeams = candidates
    .filter(({ score }) => !isBestFinal && score >= best.score - pruningMargin)
    .slice(0, BEAM_WIDTH);
  const phrases = expectedPhrases.filter(
    (phrase) => !isBestFinal || phrase !== best.normalizedText,
  );
  const expectedBeams = candidates
    .slice(openBeams.length)
    .filter(
      ({ normalizedText, logProbability }) =>
        logProbability >= best.logProbability - EXPECTED_PRUNING_MARGIN &&
        normalizedText !== '' &&
        phrases.some((phrase) => phrase.startsWith(normalizedText)),
    );
  return [...openBeams, ...expectedBeams.slice(0, EXPECTED_BEAM_WIDTH)];
}

function extendHypothesis(
  parent: Hypothesis,
  state: DecoderState,
  options: SearchOptions,
): Candidate[] {
  const excludesEnd = options.requiresText && parent.tokens.length === options.prefixTokens.length;
  return findLikelyTokens(state.logits, options.pruningMargin + MAX_WORD_BONUS, excludesEnd)
    .slice(0, MAX_EXTENSION_COUNT)
    .map(({ token, logProbability }) => {
      const isEnd = token === END_TOKEN;
      const tokens = isEnd ? parent.tokens : [...parent.tokens, token];
      const total = parent.logProbability + logProbability;
      return { ...createHypothesis(tokens, total, isEnd, options), state, token };
    });
}

function createHypothesis(
  tokens: number[],
  logProbability: number,
  hasEnded: boolean,
  { getBonus }: SearchOptions,
): Hypothesis {
  const text = decodeTokens(tokens);
  const normalizedText = normalizeText(text);
  const bonus = getBonus(normalizedText, hasEnded || endsWithPunctuation(text));
  return { tokens, text, normalizedText, logProbability, score: logProbability + bonus };
}

function endsWithPunctuation(text: string): boolean {
  return /[^\p{L}\p{N}'’]$/u.test(text);
}

/** Sums the probabilities of hypotheses with equal keys into the best one, and sorts by score. */
function mergeSpellings<Item extends Hypothesis>(
  hypotheses: Item[],
  getKey: (hypothesis: Item) => string,
): Item[] {
  const compareScores = (first: Item, second: Item): number => second.score - first.score;
  const merged = new Map<string, Item>();
  for (const hypothesis of hypotheses.sort(compareScores)) {
    const key = getKey(hypothesis);
    const kept = merged.get(key);
    const gain = kept ? Math.log1p(Math.exp(hypothesis.score - kept.score)) : 0;
    const { logProbability, score } = kept ?? hypothesis;
    merged.set(key, {
      ...(kept ?? hypothesis),
      logProbability: logProbability + gain,
      score: score + gain,
    });
  }
  return [...merged.values()].sort(compareScores);
}

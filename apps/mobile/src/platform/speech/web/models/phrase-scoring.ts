import tokenizer from 'llama-tokenizer-js';
import { END_TOKEN, excludeNextTokens, getLogProbability, type DecoderState } from './moonshine.ts';

/** The end token, then `.`, `,`, `!`, `?` and `...`. */
const SENTENCE_END_TOKENS = [END_TOKEN, 29889, 29892, 29991, 29973, 856];
/** How much less likely than the transcript an expected phrase may be, and still replace it. */
const SCORE_MARGIN = { word: 1, phrase: 2 };

/** Log-probabilities. */
export interface PhraseScore {
  /** Of the phrase followed by the end of the sentence. */
  score: number;
  /** Of the end of the sentence, given the phrase. */
  endScore: number;
}

/** Stops early at `scoreFloor`, the lowest score that it returns. */
export async function scorePhrase(
  initialState: DecoderState,
  phrase: string,
  scoreFloor: number,
): Promise<PhraseScore> {
  let state = excludeNextTokens(initialState, SENTENCE_END_TOKENS);
  let score = 0;
  for (const token of tokenizer.encode(phrase, false)) {
    score += getLogProbability(state.logits, [token]);
    if (score < scoreFloor) return { score: scoreFloor, endScore: 0 };
    state = await state.appendToken(token);
  }
  const endScore = getLogProbability(state.logits, SENTENCE_END_TOKENS);
  return { score: Math.max(scoreFloor, score + endScore), endScore };
}

/** Resolves with the one of `phrases` that is almost as likely as the transcript, or null. */
export async function spotExpectedPhrase(
  state: DecoderState,
  phrases: readonly string[],
  transcriptScore: number,
): Promise<string | null> {
  let best: { phrase: string | null; score: number } = { phrase: null, score: -Infinity };
  for (const phrase of phrases) {
    const margin = SCORE_MARGIN[phrase.includes(' ') ? 'phrase' : 'word'];
    const scoreFloor = Math.max(best.score, transcriptScore - margin);
    const { score } = await scorePhrase(state, capitalizePhrase(phrase), scoreFloor);
    if (score > scoreFloor) best = { phrase, score };
  }
  return best.phrase;
}

export function capitalizePhrase(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

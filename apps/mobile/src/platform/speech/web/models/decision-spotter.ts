import tokenizer from 'llama-tokenizer-js';
import { concatenateSamples, decodePcm, normalizePeak, SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';
import {
  END_TOKEN,
  excludeNextTokens,
  getLogProbability,
  type DecoderState,
  type StartDecoding,
} from './moonshine.ts';

const DECISION_WORDS = ['approve', 'reject'];
const MIN_MEAN_LOG_PROBABILITY = -2.5;
const MIN_LOG_PROBABILITY = -4;
/** The end token, then `.`, `,`, `!`, `?` and `...`. */
const SENTENCE_END_TOKENS = [END_TOKEN, 29889, 29892, 29991, 29973, 856];

/** The peak level of the carrier recordings. */
const CARRIER_PEAK = 0.7;
const ONSET_AMPLITUDE = 0.03;
const LEADING_SAMPLE_COUNT = 0.03 * SAMPLE_RATE;
const TRAILING_SILENCE = new Float32Array(0.15 * SAMPLE_RATE);

/** Resolves with the decision word that is the whole utterance, or null. */
type DecisionSpotter = (
  samples: Float32Array,
  shouldContinue: () => Promise<boolean>,
) => Promise<string | null>;

/**
 * Moonshine Tiny mishears isolated words, but not the last word of a sentence. So the utterance is
 * appended to recordings of an unfinished sentence, and each decision word is scored as the
 * sentence's ending. Two voices and sentences must agree, since each has its own confusions.
 */
export function createDecisionSpotter(
  startDecoding: StartDecoding,
  files: Pick<ModelFiles, 'shortCarrier' | 'longCarrier'>,
): DecisionSpotter {
  const carriers = [
    { samples: decodePcm(files.shortCarrier), text: 'I would like to' },
    { samples: decodePcm(files.longCarrier), text: 'My decision on this change is to' },
  ];

  return async (samples, shouldContinue) => {
    const utterance = trimLeadingSilence(normalizePeak(samples, CARRIER_PEAK));
    const meanScores = new Map(DECISION_WORDS.map((word) => [word, 0]));

    for (const carrier of carriers) {
      if (meanScores.size === 0 || !(await shouldContinue())) return null;
      const sentence = concatenateSamples([carrier.samples, utterance, TRAILING_SILENCE]);
      const state = await startDecoding(sentence, tokenizer.encode(carrier.text, false));
      for (const [word, meanScore] of meanScores) {
        const score = await scoreEnding(excludeNextTokens(state, SENTENCE_END_TOKENS), word);
        if (score < MIN_LOG_PROBABILITY) meanScores.delete(word);
        else meanScores.set(word, meanScore + score / carriers.length);
      }
    }

    const [best] = [...meanScores].sort((first, second) => second[1] - first[1]);
    return best && best[1] >= MIN_MEAN_LOG_PROBABILITY ? best[0] : null;
  };
}

/** The log-probability that `word` follows `initialState` and ends the sentence. */
async function scoreEnding(initialState: DecoderState, word: string): Promise<number> {
  let state = initialState;
  let score = 0;
  for (const token of tokenizer.encode(word, false)) {
    score += getLogProbability(state.logits, [token]);
    if (score < MIN_LOG_PROBABILITY) return score;
    state = await state.appendToken(token);
  }
  return score + getLogProbability(state.logits, SENTENCE_END_TOKENS);
}

function trimLeadingSilence(samples: Float32Array): Float32Array {
  const onsetIndex = samples.findIndex((sample) => Math.abs(sample) > ONSET_AMPLITUDE);
  return samples.subarray(Math.max(0, onsetIndex - LEADING_SAMPLE_COUNT));
}

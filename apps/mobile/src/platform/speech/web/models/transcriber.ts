import tokenizer from 'llama-tokenizer-js';
import { SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';
import type { TranscriptionRequest } from '../speech-models.ts';
import { createDecisionSpotter } from './decision-spotter.ts';
import {
  END_TOKEN,
  excludeNextTokens,
  findBestToken,
  getLogProbability,
  loadMoonshine,
} from './moonshine.ts';
import { serializeCalls } from './onnx-runtime.ts';

/** `shouldContinue` is awaited before each inference step; false ends the transcript there. */
export type Transcriber = (
  request: TranscriptionRequest,
  shouldContinue: () => Promise<boolean>,
) => Promise<string>;

/** Higher ids are control tokens that the tokenizer does not know. */
const TEXT_TOKEN_COUNT = 32_000;
/** Limits the output when the model repeats itself. */
const MAX_TOKENS_PER_SECOND = 6.5;
/** The encoder's convolutions fail on less. */
const MIN_SAMPLE_COUNT = 0.1 * SAMPLE_RATE;
/** Mean log-probability per token. Below it, the model has invented words for a noise. */
const MIN_CONFIDENCE = -0.8;

export async function loadTranscriber(
  files: Omit<ModelFiles, 'runtime' | 'silero'>,
): Promise<Transcriber> {
  const startDecoding = await loadMoonshine(files.encoder, files.decoder);
  const spotDecision = createDecisionSpotter(startDecoding, files);

  const decodeGreedily: Transcriber = async ({ samples, isClearSpeech }, shouldContinue) => {
    if (samples.length < MIN_SAMPLE_COUNT || !(await shouldContinue())) return '';
    const maxTokenCount = Math.ceil((MAX_TOKENS_PER_SECOND * samples.length) / SAMPLE_RATE) + 4;
    const tokens: number[] = [];
    let logProbability = 0;
    let state = await startDecoding(samples, []);
    // The model sometimes ends at once on clear speech.
    if (isClearSpeech) state = excludeNextTokens(state, [END_TOKEN]);
    while (tokens.length < maxTokenCount && (await shouldContinue())) {
      const token = findBestToken(state.logits);
      if (token === END_TOKEN) break;
      tokens.push(token);
      logProbability += getLogProbability(state.logits, [token]);
      state = await state.appendToken(token);
    }
    const textTokens = tokens.filter((token) => token < TEXT_TOKEN_COUNT);
    if (!isClearSpeech && logProbability / tokens.length < MIN_CONFIDENCE) return '';
    return tokenizer.decode(textTokens, false).trim();
  };

  // The first run is several times slower than the rest.
  const silence = {
    samples: new Float32Array(SAMPLE_RATE),
    isClearSpeech: true,
    expectsDecision: false,
  };
  await decodeGreedily(silence, () => Promise.resolve(true));

  return serializeCalls(async (request, shouldContinue) => {
    const decision = request.expectsDecision
      ? await spotDecision(request.samples, shouldContinue)
      : null;
    return decision ?? decodeGreedily(request, shouldContinue);
  });
}

import tokenizer from 'llama-tokenizer-js';
import { SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';
import type { TranscriptionRequest } from '../speech-models.ts';
import { searchBestHypothesis } from './beam-search.ts';
import { createDecisionSpotter } from './decision-spotter.ts';
import { END_TOKEN, excludeNextTokens, loadMoonshine } from './moonshine.ts';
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
/** After a carrier phrase, the model can overlook these short words. */
const WORD_BEFORE_DECISION = /^(I|no|not|don't|never)\b/i;

export async function loadTranscriber(
  files: Omit<ModelFiles, 'runtime' | 'silero'>,
): Promise<Transcriber> {
  const startDecoding = await loadMoonshine(files.encoder, files.decoder);
  const spotDecision = createDecisionSpotter(startDecoding, files);

  const decodeText: Transcriber = async ({ samples, isClearSpeech }, shouldContinue) => {
    if (samples.length < MIN_SAMPLE_COUNT || !(await shouldContinue())) return '';
    const maxTokenCount = Math.ceil((MAX_TOKENS_PER_SECOND * samples.length) / SAMPLE_RATE) + 4;
    const state = await startDecoding(samples, []);
    const { tokens, logProbability } = await searchBestHypothesis(
      // The model sometimes ends at once on clear speech.
      isClearSpeech ? excludeNextTokens(state, [END_TOKEN]) : state,
      maxTokenCount,
      shouldContinue,
    );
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
  await decodeText(silence, () => Promise.resolve(true));

  return serializeCalls(async (request, shouldContinue) => {
    const transcript = await decodeText(request, shouldContinue);
    if (!request.expectsDecision || WORD_BEFORE_DECISION.test(transcript)) return transcript;
    return (await spotDecision(request.samples, shouldContinue)) ?? transcript;
  });
}

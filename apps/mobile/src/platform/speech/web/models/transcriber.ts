import tokenizer from 'llama-tokenizer-js';
import { SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';
import type { TranscriptionRequest } from '../speech-models.ts';
import { searchBestHypothesis } from './beam-search.ts';
import { createCarrierPhrases } from './carrier-phrases.ts';
import { spotDecision } from './decision-spotter.ts';
import { END_TOKEN, excludeNextTokens, loadMoonshine, type DecoderState } from './moonshine.ts';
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
/** A transcript with one of these words never becomes a decision. */
const NEGATION = /\b(no|not|don't|never)\b/i;

export async function loadTranscriber(
  files: Omit<ModelFiles, 'runtime' | 'silero'>,
): Promise<Transcriber> {
  const startDecoding = await loadMoonshine(files.encoder, files.decoder);
  const carrierPhrases = createCarrierPhrases(files);

  const transcribe: Transcriber = async (request, shouldContinue) => {
    const { samples, expectsDecision } = request;
    if (samples.length < MIN_SAMPLE_COUNT || !(await shouldContinue())) return '';
    const isolated = await startDecoding(samples, []);
    const transcript = await decodeText(isolated, request, shouldContinue);
    if (!expectsDecision || NEGATION.test(transcript)) return transcript;

    const afterCarriers: DecoderState[] = [];
    for (const { text, appendUtterance } of carrierPhrases) {
      if (!(await shouldContinue())) return transcript;
      afterCarriers.push(
        await startDecoding(appendUtterance(samples), tokenizer.encode(text, false)),
      );
    }
    return (await spotDecision({ isolated, afterCarriers })) ?? transcript;
  };

  // The first run is several times slower than the rest.
  await (await startDecoding(new Float32Array(SAMPLE_RATE), [])).appendToken(END_TOKEN);
  return serializeCalls(transcribe);
}

async function decodeText(
  state: DecoderState,
  { samples, isClearSpeech }: TranscriptionRequest,
  shouldContinue: () => Promise<boolean>,
): Promise<string> {
  const { tokens, logProbability } = await searchBestHypothesis(
    // The model sometimes ends at once on clear speech.
    isClearSpeech ? excludeNextTokens(state, [END_TOKEN]) : state,
    Math.ceil((MAX_TOKENS_PER_SECOND * samples.length) / SAMPLE_RATE) + 4,
    shouldContinue,
  );
  if (!isClearSpeech && logProbability / tokens.length < MIN_CONFIDENCE) return '';
  const textTokens = tokens.filter((token) => token < TEXT_TOKEN_COUNT);
  return tokenizer.decode(textTokens, false).trim();
}

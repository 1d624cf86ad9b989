import { createTaskQueue } from '@voice-coding/protocol';
import tokenizer from 'llama-tokenizer-js';
import { SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';
import type { TranscriptionRequest } from '../speech-models.ts';
import { searchBestHypothesis } from './beam-search.ts';
import { createCarrierPhrases } from './carrier-phrases.ts';
import { spotDecision } from './decision-spotter.ts';
import { END_TOKEN, excludeNextTokens, loadMoonshine, type DecoderState } from './moonshine.ts';
import { spotExpectedPhrase } from './phrase-scoring.ts';

/** `shouldContinue` is awaited before each inference step; false ends the transcript there. */
export type Transcriber = (
  request: TranscriptionRequest,
  shouldContinue: () => Promise<boolean>,
) => Promise<string>;

/** Higher ids are control tokens that the tokenizer does not know. */
const TEXT_TOKEN_COUNT = 32_000;
/** Limits the output when the model repeats itself. */
const MAX_TOKENS_PER_SECOND = 6.5;
/** Without this limit, one doubtful word can double the cost of all later ones. */
const FAST_UNDECIDED_TOKEN_COUNT = 4;
/** The encoder's convolutions fail on less. */
const MIN_SAMPLE_COUNT = 0.1 * SAMPLE_RATE;
/** Mean log-probability per token. Below it, the model has invented words for a noise. */
const MIN_CONFIDENCE = -0.8;
/** A transcript with one of these words never becomes a decision or a command. */
const NEGATION = /\b(no|not|don't|never)\b/i;

export async function loadTranscriber(
  files: Omit<ModelFiles, 'runtime' | 'silero'>,
): Promise<Transcriber> {
  const startDecoding = await loadMoonshine(files.encoder, files.decoder);
  const carrierPhrases = createCarrierPhrases(files);

  const transcribe: Transcriber = async (request, shouldContinue) => {
    const { samples, expectsDecision, expectedPhrases, isClearSpeech, confirmedText } = request;
    if (samples.length < MIN_SAMPLE_COUNT || !(await shouldContinue())) return '';
    const confirmedTokens = tokenizer.encode(confirmedText, false);
    const draftTokens = tokenizer.encode(request.draftText, false).slice(confirmedTokens.length);
    const isolated = await startDecoding(samples, confirmedTokens, draftTokens);
    const maxTokenCount = Math.ceil((MAX_TOKENS_PER_SECOND * samples.length) / SAMPLE_RATE) + 4;
    const { tokens, logProbability } = await searchBestHypothesis(
      // The model sometimes ends at once on clear speech.
      isClearSpeech && !confirmedText ? excludeNextTokens(isolated, [END_TOKEN]) : isolated,
      {
        maxTokenCount: maxTokenCount - confirmedTokens.length,
        maxUndecidedTokenCount: request.draftText ? FAST_UNDECIDED_TOKEN_COUNT : Infinity,
      },
      shouldContinue,
    );
    const textTokens = tokens.filter((token) => token < TEXT_TOKEN_COUNT);
    const transcript = tokenizer.decode([...confirmedTokens, ...textTokens], false).trim();

    if (expectsDecision && !NEGATION.test(transcript)) {
      const afterCarriers: DecoderState[] = [];
      for (const { text, appendUtterance } of carrierPhrases) {
        if (!(await shouldContinue())) return transcript;
        const prefixTokens = tokenizer.encode(text, false);
        afterCarriers.push(await startDecoding(appendUtterance(samples), prefixTokens));
      }
      const decision = await spotDecision({ isolated, afterCarriers });
      if (decision) return decision;
    }
    if (!isClearSpeech) return logProbability / tokens.length < MIN_CONFIDENCE ? '' : transcript;
    if (NEGATION.test(transcript)) return transcript;
    return (await spotExpectedPhrase(isolated, expectedPhrases, logProbability)) ?? transcript;
  };

  // The first run is several times slower than the rest.
  await (await startDecoding(new Float32Array(SAMPLE_RATE), [])).appendToken(END_TOKEN);
  // An inference session allows one run at a time.
  const { enqueueTask } = createTaskQueue();
  return (request, shouldContinue) => enqueueTask(() => transcribe(request, shouldContinue));
}

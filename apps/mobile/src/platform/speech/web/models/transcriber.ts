import { createTaskQueue } from '@voice-coding/protocol';
import { matchApprovalDecision, type RecognitionResult } from '@voice-coding/voice';
import { concatenateSamples, normalizePeak, SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';
import type { TranscriptionRequest } from '../speech-models.ts';
import { searchHypotheses, type SearchResult } from './beam-search.ts';
import { createCarrierPhrases } from './carrier-phrases.ts';
import { spotDecision } from './decision-spotter.ts';
import { loadMoonshine, type StartDecoding } from './moonshine.ts';
import { spotAffirmation, spotCommand } from './phrase-spotter.ts';
import { encodeText, normalizeText } from './tokenizer.ts';
import { createBonusFunction } from './word-bonuses.ts';

/** `shouldContinue` is awaited before each inference step; false ends the transcript there. */
export type Transcriber = (
  request: TranscriptionRequest,
  shouldContinue: () => Promise<boolean>,
) => Promise<RecognitionResult>;

/** Limits the output when the model repeats itself. */
const MAX_TOKENS_PER_SECOND = 8;
/** A draft saves time only while the search has one hypothesis. */
const PRUNING_MARGIN = { standard: 4, withDraft: 1.2 };
/** The model drops or invents words at the edges of its input. */
const LEADING_SILENCE = new Float32Array(0.1 * SAMPLE_RATE);
const TRAILING_SILENCE = new Float32Array(0.2 * SAMPLE_RATE);
/** Mean log-probability per token. Below it, the model has invented words for a noise. */
const MIN_CONFIDENCE = -0.8;
const NO_SPEECH: RecognitionResult = { transcript: '', isUncertain: false };

export async function loadTranscriber(
  files: Omit<ModelFiles, 'runtime' | 'silero'>,
): Promise<Transcriber> {
  const startDecoding = await loadMoonshine(files);
  const carrierPhrases = createCarrierPhrases(files);

  const transcribe: Transcriber = async (request, shouldContinue) => {
    if (!(await shouldContinue())) return NO_SPEECH;
    const { samples, hints, isShortUtterance, isClearSpeech } = request;
    const expectedPhrases = isShortUtterance
      ? (hints.expectedPhrases ?? []).map(normalizeText)
      : [];
    const search = await searchTranscript(startDecoding, request, expectedPhrases, shouldContinue);
    const { text } = search.best;

    const affirmation = hints.expectsConfirmation ? spotAffirmation(search) : null;
    const command = hints.expectedPhrases ? spotCommand(search, expectedPhrases) : null;
    const phrase = affirmation ?? command;
    if (isShortUtterance && hints.expectsDecision && phrase?.isUncertain !== false) {
      const options = { startDecoding, carrierPhrases, shouldContinue };
      const decision = await spotDecision(samples, search, options);
      if (decision) return decision;
    }
    if (!isClearSpeech && isNoise(search)) return NO_SPEECH;
    // Only `spotDecision` can be certain of a decision word.
    return phrase ?? { transcript: text, isUncertain: matchApprovalDecision(text) !== null };
  };

  // The first run is several times slower than the rest.
  await startDecoding(new Float32Array(SAMPLE_RATE), []);
  // An inference session allows one run at a time.
  const { enqueueTask } = createTaskQueue();
  return (request, shouldContinue) => enqueueTask(() => transcribe(request, shouldContinue));
}

/** A bonus can lift invented words above the empty transcript, so this compares probabilities. */
function isNoise({ best, alternatives }: SearchResult): boolean {
  return (
    best.logProbability / best.tokens.length < MIN_CONFIDENCE ||
    alternatives.some(({ text, logProbability }) => !text && logProbability > best.logProbability)
  );
}

async function searchTranscript(
  startDecoding: StartDecoding,
  {
    samples,
    hints,
    isShortUtterance,
    isClearSpeech,
    confirmedText,
    draftText,
  }: TranscriptionRequest,
  expectedPhrases: string[],
  shouldContinue: () => Promise<boolean>,
): Promise<SearchResult> {
  const prefixTokens = encodeText(confirmedText);
  const decoder = await startDecoding(
    concatenateSamples([LEADING_SILENCE, normalizePeak(samples), TRAILING_SILENCE]),
    prefixTokens,
    encodeText(draftText).slice(prefixTokens.length),
  );
  return searchHypotheses(decoder, {
    prefixTokens,
    maxTokenCount: Math.ceil((MAX_TOKENS_PER_SECOND * samples.length) / SAMPLE_RATE) + 4,
    pruningMargin: draftText ? PRUNING_MARGIN.withDraft : PRUNING_MARGIN.standard,
    requiresText: isClearSpeech && !confirmedText,
    expectedPhrases,
    getBonus: createBonusFunction({
      vocabulary: hints.vocabulary,
      expectedPhrases,
      isShortUtterance,
    }),
    shouldContinue,
  });
}

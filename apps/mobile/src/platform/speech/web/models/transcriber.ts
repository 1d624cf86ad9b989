import { createTaskQueue } from '@voice-coding/protocol';
import { matchApprovalDecision, type RecognitionResult } from '@voice-coding/voice';
import { SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';
import type { TranscriptionRequest } from '../speech-models.ts';
import type { SearchResult } from './beam-search.ts';
import { createCarrierPhrases } from './carrier-phrases.ts';
import { spotDecision } from './decision-spotter.ts';
import { loadMoonshine } from './moonshine.ts';
import { spotAffirmation, spotCommand } from './phrase-spotter.ts';
import { normalizeText } from './tokenizer.ts';
import { searchTranscript } from './transcript-search.ts';

/** `shouldContinue` is awaited before each inference step; false ends the transcript there. */
export type Transcriber = (
  request: TranscriptionRequest,
  shouldContinue: () => Promise<boolean>,
) => Promise<RecognitionResult>;

/** Below these, the model has invented words for a noise. */
const MIN_MEAN_TOKEN_LOG_PROBABILITY = -0.8;
const MIN_SHORT_UTTERANCE_LOG_PROBABILITY = -1.2;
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
    const mayBeNoise = !isClearSpeech && !expectedPhrases.includes(search.best.normalizedText);
    if (mayBeNoise && isNoise(search, isShortUtterance)) return NO_SPEECH;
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
function isNoise({ best, alternatives }: SearchResult, isShortUtterance: boolean): boolean {
  return (
    best.logProbability / best.tokens.length < MIN_MEAN_TOKEN_LOG_PROBABILITY ||
    (isShortUtterance && best.logProbability < MIN_SHORT_UTTERANCE_LOG_PROBABILITY) ||
    alternatives.some(({ text, logProbability }) => !text && logProbability > best.logProbability)
  );
}

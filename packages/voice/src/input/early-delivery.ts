import { getSpokenWords } from '../locales/en/spoken-words.ts';
import type { Capture } from './speech-recognizer.ts';
import { isTooShort, type SpeechPhase } from './endpointer.ts';
import type { ListenerEvent, Utterance } from './listener-types.ts';
import { getTranscriptRemainder } from './transcript-remainder.ts';

const EARLY_END_SILENCE_MS = 350;

interface EarlyDeliveryOptions {
  capture: Capture;
  canEndEarly: (transcript: string) => boolean;
  emit: (event: ListenerEvent) => void;
}

interface EarlyDelivery {
  /** `utterance` is the speech and the transcript so far. */
  update: (phase: SpeechPhase, lastFrameAt: number | null, utterance: Utterance) => void;
  /** True from the delivery until the user says more. */
  isUpToDate: () => boolean;
  /** Both remove the delivered part, if there is one. */
  getRemainingText: (transcript: string) => string;
  getRemainingUtterance: (utterance: Utterance) => Utterance;
}

/**
 * Delivers an utterance after a short silence, at most once per capture. The capture continues, so
 * that no audio falls between two captures, and further speech becomes a second utterance.
 */
export function createEarlyDelivery(options: EarlyDeliveryOptions): EarlyDelivery {
  const { capture, canEndEarly, emit } = options;
  let delivered: Utterance | null = null;
  let hasResumed = false;

  function isDue({ speech, silenceStartedAt, lastWordAt }: SpeechPhase, time: number): boolean {
    if (time - silenceStartedAt < EARLY_END_SILENCE_MS || isTooShort(speech)) return false;
    return capture.isTranscriptCurrent?.() ?? time - lastWordAt >= EARLY_END_SILENCE_MS;
  }

  function getRemainingText(transcript: string): string {
    if (!delivered) return transcript;
    return hasResumed ? getTranscriptRemainder(transcript, delivered.transcript) : '';
  }

  return {
    update(phase, lastFrameAt, utterance) {
      // Without frames, a long word looks like silence.
      if (lastFrameAt === null || hasResumed) return;
      if (!delivered) {
        if (!isDue(phase, lastFrameAt) || !canEndEarly(utterance.transcript)) return;
        delivered = utterance;
        emit({ type: 'utterance', utterance });
      } else if (hasMoreSpeech(utterance, delivered)) {
        hasResumed = true;
        emit({ type: 'speechStart', startedAt: utterance.startedAt });
      }
    },
    isUpToDate: () => delivered !== null && !hasResumed,
    getRemainingText,
    getRemainingUtterance(utterance) {
      if (!hasResumed) return utterance;
      const transcript = getRemainingText(utterance.transcript);
      return { ...utterance, transcript, isRemainder: true };
    },
  };
}

/** Without further sound, an added word was recognized late, and any other change is a revision. */
function hasMoreSpeech(utterance: Utterance, delivered: Utterance): boolean {
  const countWords = ({ transcript }: Utterance): number => getSpokenWords(transcript).length;
  return utterance.endedAt > delivered.endedAt || countWords(utterance) > countWords(delivered);
}

import type { Clock, Dispose } from '@voice-coding/protocol';
import type { Capture, CaptureEvent, RecognitionHints } from '@voice-coding/voice';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { PhonePlatform, SessionRunner } from './session-runner.ts';
import { DECISION_WORDS, isResultUncertain, type Hypothesis } from './uncertainty.ts';

export const VOLUME_INTERVAL_MS = 100;
/** Apple's documented limit. */
const MAX_CONTEXTUAL_STRING_COUNT = 100;
/**
 * A session that ends sooner is failing, and must be restarted with backoff. Android can end one
 * after a single word.
 */
const MIN_SESSION_DURATION_MS: Record<PhonePlatform, number> = { ios: 2000, android: 500 };
/** Without volume events a hang looks like silence, so a silent session is replaced. */
const INACTIVITY_TIMEOUT_MS = 30_000;

interface NativeCaptureOptions {
  platform: PhonePlatform;
  language: string;
  hints: RecognitionHints;
  runSession: SessionRunner;
  clock: Clock;
  onEvent: (event: CaptureEvent) => void;
  onError: (errorCode: ExpoSpeechRecognitionErrorCode | null) => void;
}

/** Joins the result segments of an utterance, across sessions that the system ends by itself. */
export function startNativeCapture(options: NativeCaptureOptions): Capture {
  const { platform, language, hints, runSession, clock, onEvent, onError } = options;
  let isActive = true;
  let finalText = '';
  let lastFinalSegment: string | null = null;
  /** For the whole utterance, the best one first. */
  let hypotheses: Hypothesis[] = [];
  let lastVolumeAt = -Infinity;
  let stopSession: () => Promise<void>;
  let cancelInactivityTimeout: Dispose | undefined;

  const getTranscript = (): string => hypotheses[0]?.transcript ?? '';

  function resetInactivityTimeout(): void {
    cancelInactivityTimeout?.();
    cancelInactivityTimeout = clock.setTimeout(startSession, INACTIVITY_TIMEOUT_MS);
  }

  function emitEvent(event: CaptureEvent): void {
    if (!isActive) return;
    resetInactivityTimeout();
    onEvent(event);
  }

  function onResult(segmentHypotheses: readonly Hypothesis[], isFinal: boolean): void {
    const segment = segmentHypotheses[0]?.transcript.trim() ?? '';
    // Speech that is repeated has interim results in between; a repeated event has none.
    if (isFinal && segment === lastFinalSegment) return;
    lastFinalSegment = isFinal ? segment : null;
    // An empty final result does not retract the interim one.
    if (segment) {
      hypotheses = segmentHypotheses.map(({ transcript, confidence }) => ({
        transcript: `${finalText} ${transcript.trim()}`.trim(),
        confidence,
      }));
    }
    if (isFinal) finalText = getTranscript();
    const isFinalResultPending = platform === 'android' && !isFinal;
    emitEvent({ type: 'transcript', transcript: getTranscript(), isFinalResultPending });
  }

  function onVolume(volume: number): void {
    const endedAt = clock.getMonotonicTime();
    const startedAt = Math.max(lastVolumeAt, endedAt - VOLUME_INTERVAL_MS);
    lastVolumeAt = endedAt;
    // On iOS, the library maps -60 to 0 dBFS onto -2 to 10, which is the usual range on Android.
    emitEvent({ type: 'frame', frame: { startedAt, endedAt, volumeDb: (volume - 10) * 5 } });
  }

  function startSession(): void {
    const sessionStartedAt = clock.getMonotonicTime();
    finalText = getTranscript();
    resetInactivityTimeout();
    stopSession = runSession({
      options: getRecognitionOptions(language, hints),
      onResult,
      onVolume,
      onEnd(errorCode) {
        const isTimeout = [null, 'no-speech', 'speech-timeout'].includes(errorCode);
        if (
          isTimeout &&
          clock.getMonotonicTime() - sessionStartedAt >= MIN_SESSION_DURATION_MS[platform]
        ) {
          startSession();
        } else {
          void stopCapture();
          onError(errorCode);
        }
      },
    });
  }

  function stopCapture(): Promise<void> {
    isActive = false;
    cancelInactivityTimeout?.();
    return stopSession();
  }

  startSession();
  return {
    isStreaming: true,
    abort: () => void stopCapture(),
    async finish() {
      await stopCapture();
      return { transcript: getTranscript(), isUncertain: isResultUncertain(hypotheses, hints) };
    },
  };
}

function getRecognitionOptions(
  language: string,
  { vocabulary, expectsDecision, expectedPhrases = [] }: RecognitionHints,
): ExpoSpeechRecognitionOptions {
  const phrases = [...(expectsDecision ? DECISION_WORDS : []), ...expectedPhrases, ...vocabulary];
  return {
    lang: language,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 5,
    contextualStrings: phrases.slice(0, MAX_CONTEXTUAL_STRING_COUNT),
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    // The library's default mode, `measurement`, lowers the volume of readouts.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth', 'allowBluetoothA2DP'],
      mode: 'default',
    },
  };
}

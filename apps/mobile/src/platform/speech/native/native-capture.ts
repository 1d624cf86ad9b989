import type { Clock, Dispose } from '@voice-coding/protocol';
import type { Capture, CaptureEvent } from '@voice-coding/voice';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { RecognitionSession } from './session-runner.ts';

export const VOLUME_INTERVAL_MS = 100;
/** A session that ends sooner is failing, and restarting it at once would be a busy loop. */
const MIN_SESSION_DURATION_MS = 500;
/** Without volume events a hang looks like silence, so a silent session is replaced. */
const INACTIVITY_TIMEOUT_MS = 30_000;

interface NativeCaptureOptions {
  options: ExpoSpeechRecognitionOptions;
  runSession: (session: RecognitionSession) => Dispose;
  clock: Clock;
  onEvent: (event: CaptureEvent) => void;
  onError: (errorCode: ExpoSpeechRecognitionErrorCode | null) => void;
}

/** Joins the result segments of an utterance, across sessions that the system ends by itself. */
export function startNativeCapture(captureOptions: NativeCaptureOptions): Capture {
  const { options, runSession, clock, onEvent, onError } = captureOptions;
  let finalText = '';
  let transcript = '';
  let lastVolumeAt = -Infinity;
  let abortSession: Dispose;
  let cancelInactivityTimeout: Dispose | undefined;

  function resetInactivityTimeout(): void {
    cancelInactivityTimeout?.();
    cancelInactivityTimeout = clock.setTimeout(startSession, INACTIVITY_TIMEOUT_MS);
  }

  function onResult(segment: string, isFinal: boolean): void {
    resetInactivityTimeout();
    // An empty final result does not retract the interim one.
    if (segment) transcript = `${finalText} ${segment}`.trim();
    if (isFinal) finalText = transcript;
    onEvent({ type: 'transcript', transcript });
  }

  function onVolume(volume: number): void {
    resetInactivityTimeout();
    const endedAt = clock.now();
    const startedAt = Math.max(lastVolumeAt, endedAt - VOLUME_INTERVAL_MS);
    lastVolumeAt = endedAt;
    // The library maps -60 to 0 dBFS onto -2 to 10.
    onEvent({ type: 'frame', frame: { startedAt, endedAt, volumeDb: (volume - 10) * 5 } });
  }

  function startSession(): void {
    const sessionStartedAt = clock.now();
    finalText = transcript;
    resetInactivityTimeout();
    abortSession = runSession({
      options,
      onResult,
      onVolume,
      onEnd(errorCode) {
        const isTimeout = [null, 'no-speech', 'speech-timeout'].includes(errorCode);
        if (isTimeout && clock.now() - sessionStartedAt >= MIN_SESSION_DURATION_MS) {
          startSession();
        } else {
          abort();
          onError(errorCode);
        }
      },
    });
  }

  function abort(): void {
    cancelInactivityTimeout?.();
    abortSession();
  }

  startSession();
  return {
    abort,
    // Android's `stop` can lose the final result; after the silence, the interim one is complete.
    finish() {
      abort();
      return Promise.resolve({ transcript, isUncertain: false });
    },
  };
}

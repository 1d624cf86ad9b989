import type { Clock, Dispose } from '@voice-coding/protocol';
import type {
  Capture,
  RecognizerAvailability,
  SpeechRecognizer,
  SuspensionCause,
} from './speech-recognizer.ts';

export const FRAME_TIMEOUT_MS = 5000;
export const TRANSCRIPT_TIMEOUT_MS = 30_000;
const MIN_RESTART_DELAY_MS = 250;
const MAX_RESTART_DELAY_MS = 4000;
/** The backoff is reset by time and not by a frame, since an engine can fail just after each start. */
const BACKOFF_RESET_MS = 10_000;
/** A capture that lasts this long without a failure shows that the microphone is available. */
const PROBE_DURATION_MS = 1000;

/**
 * Reopens `recognizer` with backoff after a failure or a hang, and reports `suspended` until it
 * captures again. Events that an engine delivers after the end of a capture are dropped.
 */
export function superviseRecognizer(recognizer: SpeechRecognizer, clock: Clock): SpeechRecognizer {
  let suspendEngine: ((cause: SuspensionCause) => void) | null = null;
  let restartDelayMs = MIN_RESTART_DELAY_MS;
  let lastFailureAt = -Infinity;
  // Some Android recognizers never send frames, so only an interruption of frames is a hang.
  let expectsFrames = false;

  const startCapture: SpeechRecognizer['startCapture'] = (hints, onEvent) => {
    let isActive = true;
    let cancelWatchdog: Dispose | undefined;

    function resetWatchdog(): void {
      cancelWatchdog?.();
      if (isActive && expectsFrames) {
        cancelWatchdog = clock.setTimeout(() => suspendEngine?.('failure'), FRAME_TIMEOUT_MS);
      }
    }

    function deactivateCapture(): void {
      isActive = false;
      resetWatchdog();
    }

    const capture = recognizer.startCapture(hints, (event) => {
      if (!isActive) return;
      if (event.type === 'failure' || event.type === 'interruption') {
        suspendEngine?.(event.type);
        return;
      }
      expectsFrames ||= event.type === 'frame';
      resetWatchdog();
      onEvent(event);
    });
    resetWatchdog();

    return {
      ...capture,
      abort() {
        deactivateCapture();
        capture.abort();
      },
      finish: (speech) =>
        new Promise((resolve, reject) => {
          deactivateCapture();
          const cancelTimeout = clock.setTimeout(() => {
            reject(new Error(`capture.finish did not settle within ${TRANSCRIPT_TIMEOUT_MS} ms`));
            suspendEngine?.('failure');
          }, TRANSCRIPT_TIMEOUT_MS);
          void capture.finish(speech).then(resolve, reject).finally(cancelTimeout);
        }),
    };
  };

  /** Calls `onSuccess` once a capture works. During a phone call, opening succeeds but this fails. */
  function probeCapture(onSuccess: () => void): Dispose {
    const cancelTimer = clock.setTimeout(onSuccess, PROBE_DURATION_MS);
    let capture: Capture | null = startCapture(
      { vocabulary: [], expectsDecision: false },
      onSuccess,
    );
    return () => {
      cancelTimer();
      capture?.abort();
      capture = null;
    };
  }

  const open: SpeechRecognizer['open'] = (language, onAvailability) => {
    let suspensionCause: SuspensionCause | null = null;
    let cancelRecovery: Dispose | undefined;
    let closeEngine: Dispose | undefined;

    function reportAvailability(availability: RecognizerAvailability): void {
      cancelRecovery?.();
      suspensionCause = null;
      onAvailability(availability);
    }

    function handleAvailability(availability: RecognizerAvailability): void {
      if (availability.status === 'suspended') {
        scheduleRestart(availability.cause);
      } else if (suspensionCause && availability.status === 'ready') {
        cancelRecovery?.();
        cancelRecovery = probeCapture(() => reportAvailability(availability));
      } else if (!suspensionCause || availability.status !== 'loading' || availability.progress) {
        // Each restart can report `loading`, so only its progress ends a suspension.
        reportAvailability(availability);
      }
    }

    function openEngine(): void {
      closeEngine?.();
      expectsFrames = false;
      closeEngine = recognizer.open(language, handleAvailability);
    }

    function scheduleRestart(cause: SuspensionCause): void {
      cancelRecovery?.();
      if (clock.getMonotonicTime() - lastFailureAt > BACKOFF_RESET_MS)
        restartDelayMs = MIN_RESTART_DELAY_MS;
      lastFailureAt = clock.getMonotonicTime();
      cancelRecovery = clock.setTimeout(openEngine, restartDelayMs);
      restartDelayMs = Math.min(restartDelayMs * 2, MAX_RESTART_DELAY_MS);
      if (cause === suspensionCause) return;
      suspensionCause = cause;
      onAvailability({ status: 'suspended', cause });
    }

    suspendEngine = scheduleRestart;
    openEngine();
    return () => {
      suspendEngine = null;
      cancelRecovery?.();
      closeEngine?.();
    };
  };

  return { ...recognizer, open, startCapture };
}

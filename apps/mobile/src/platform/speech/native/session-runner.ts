import type { Clock, Dispose } from '@voice-coding/protocol';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { Hypothesis } from './uncertainty.ts';

export type RecognitionModule = typeof ExpoSpeechRecognitionModule;
export type PhonePlatform = 'ios' | 'android';

interface RecognitionSession {
  options: ExpoSpeechRecognitionOptions;
  /** Also called while the session stops. */
  onResult: (hypotheses: readonly Hypothesis[], isFinal: boolean) => void;
  /** From -2 to 10. */
  onVolume: (volume: number) => void;
  /** The session ended although it was not stopped. */
  onEnd: (errorCode: ExpoSpeechRecognitionErrorCode | null) => void;
}

/** Returns the function that stops `session`, which resolves after its last result. */
export type SessionRunner = (session: RecognitionSession) => () => Promise<void>;

type NativeState =
  | { status: 'idle'; session: null }
  | { status: 'starting' | 'running'; session: RecognitionSession }
  /** `session` is null after an error, and for an orphaned session. */
  | { status: 'stopping'; session: RecognitionSession | null };

const START_TIMEOUT_MS = 5000;
const STOP_TIMEOUT_MS = 2000;
/** On iOS this temporary condition has the same error code as Dictation being turned off. */
const TEMPORARY_ERROR_MESSAGE = 'Recognizer is unavailable';

/**
 * Runs one session at a time. The module's events carry no session id, so a session starts only
 * after the `end` of the previous one; and iOS ignores a `stop` that overtakes `start`, so a session
 * is stopped only after its `audiostart`.
 */
export function createSessionRunner(
  recognitionModule: RecognitionModule,
  platform: PhonePlatform,
  clock: Clock,
): SessionRunner {
  let state: NativeState = { status: 'idle', session: null };
  let requestedSession: RecognitionSession | null = null;
  let cancelTimeout: Dispose | undefined;
  const idleCallbacks: (() => void)[] = [];

  function setState(nextState: NativeState): void {
    cancelTimeout?.();
    state = nextState;
    if (state.status === 'idle') {
      for (const callback of idleCallbacks.splice(0)) callback();
    } else if (state.status === 'starting') {
      cancelTimeout = clock.setTimeout(() => abortSession('stopping'), START_TIMEOUT_MS);
    } else if (state.status === 'stopping') {
      cancelTimeout = clock.setTimeout(() => abortSession('idle'), STOP_TIMEOUT_MS);
    }
    reconcileSession();
  }

  function reconcileSession(): void {
    if (state.status === 'idle' && requestedSession) {
      setState({ status: 'starting', session: requestedSession });
      recognitionModule.start(requestedSession.options);
    } else if (state.status === 'running' && state.session !== requestedSession) {
      stopSession();
    }
  }

  function stopSession(): void {
    setState({ status: 'stopping', session: state.session });
    // On iOS, only `stop` yields the final result and emits `end` after the task's last callback.
    // On Android, `stop` fails with a client error instead.
    if (platform === 'ios') recognitionModule.stop();
    else recognitionModule.abort();
  }

  function abortSession(nextStatus: 'idle' | 'stopping'): void {
    recognitionModule.abort();
    endSession(nextStatus, 'busy');
  }

  function endSession(
    nextStatus: 'idle' | 'stopping',
    errorCode: ExpoSpeechRecognitionErrorCode | null,
  ): void {
    const session = state.session === requestedSession ? requestedSession : null;
    if (session) requestedSession = null;
    setState({ status: nextStatus, session: null });
    session?.onEnd(errorCode);
  }

  // A session is orphaned when a stale error or a timeout arrives during its start. It would keep
  // the microphone open.
  for (const eventName of ['audiostart', 'volumechange'] as const) {
    recognitionModule.addListener(eventName, () => {
      if (state.status === 'idle') stopSession();
    });
  }
  recognitionModule.addListener('audiostart', () => {
    if (state.status === 'starting') setState({ status: 'running', session: state.session });
  });
  recognitionModule.addListener('volumechange', ({ value }) => {
    if (state.status === 'running') state.session.onVolume(value);
  });
  recognitionModule.addListener('error', ({ error, message }) => {
    if (error === 'aborted' || !state.session) return;
    endSession('stopping', message === TEMPORARY_ERROR_MESSAGE ? 'busy' : error);
  });
  // A start is followed by `audiostart` or `error`, so until then these belong to an earlier session.
  recognitionModule.addListener('result', ({ results, isFinal }) => {
    if (state.status !== 'starting') state.session?.onResult(results, isFinal);
  });
  recognitionModule.addListener('end', () => {
    if (state.status !== 'starting') endSession('idle', null);
  });

  return (session) => {
    requestedSession = session;
    reconcileSession();
    return () =>
      new Promise((resolve) => {
        if (requestedSession === session) requestedSession = null;
        if (state.session === session) idleCallbacks.push(resolve);
        else resolve();
        reconcileSession();
      });
  };
}

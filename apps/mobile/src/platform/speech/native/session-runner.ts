import type { Clock, Dispose } from '@voice-coding/protocol';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

export type RecognitionModule = typeof ExpoSpeechRecognitionModule;

export interface RecognitionSession {
  options: ExpoSpeechRecognitionOptions;
  onResult: (transcript: string, isFinal: boolean) => void;
  /** From -2 to 10. */
  onVolume: (volume: number) => void;
  onEnd: (errorCode: ExpoSpeechRecognitionErrorCode | null) => void;
}

type NativeState =
  { status: 'idle' | 'stopping' } | { status: 'starting' | 'running'; session: RecognitionSession };

const START_TIMEOUT_MS = 5000;
const STOP_TIMEOUT_MS = 2000;
/** On iOS this temporary condition has the same error code as Dictation being turned off. */
const TEMPORARY_ERROR_MESSAGE = 'Recognizer is unavailable';

/**
 * Returns a function that runs a session until it ends or is disposed. The module's events carry
 * no session id, so a session starts only after the `end` of the previous one; and iOS ignores an
 * `abort` that overtakes `start`, so a session is aborted only after its `audiostart`.
 */
export function createSessionRunner(
  recognitionModule: RecognitionModule,
  clock: Clock,
): (session: RecognitionSession) => Dispose {
  let state: NativeState = { status: 'idle' };
  let requestedSession: RecognitionSession | null = null;
  let cancelTimeout: Dispose | undefined;

  function setState(nextState: NativeState): void {
    cancelTimeout?.();
    state = nextState;
    if (state.status === 'stopping') {
      cancelTimeout = clock.setTimeout(() => setState({ status: 'idle' }), STOP_TIMEOUT_MS);
    } else if (state.status === 'starting') {
      cancelTimeout = clock.setTimeout(() => {
        endSession('stopping', 'busy');
        recognitionModule.abort();
      }, START_TIMEOUT_MS);
    }
    reconcileSession();
  }

  function reconcileSession(): void {
    if (state.status === 'idle' && requestedSession) {
      setState({ status: 'starting', session: requestedSession });
      recognitionModule.start(requestedSession.options);
    } else if (state.status === 'running' && state.session !== requestedSession) {
      abortSession();
    }
  }

  function abortSession(): void {
    setState({ status: 'stopping' });
    recognitionModule.abort();
  }

  function getActiveSession(): RecognitionSession | null {
    return 'session' in state && state.session === requestedSession ? requestedSession : null;
  }

  function endSession(
    status: 'idle' | 'stopping',
    errorCode: ExpoSpeechRecognitionErrorCode | null,
  ): void {
    const session = getActiveSession();
    if (session) requestedSession = null;
    setState({ status });
    session?.onEnd(errorCode);
  }

  // A session is orphaned when a duplicate `end` or a timeout arrives during its start. It keeps the
  // microphone open, and on iOS its `end` would in turn orphan each following session.
  for (const eventName of ['audiostart', 'volumechange', 'result'] as const) {
    recognitionModule.addListener(eventName, () => {
      if (state.status === 'idle') abortSession();
    });
  }
  recognitionModule.addListener('audiostart', () => {
    if (state.status === 'starting') setState({ status: 'running', session: state.session });
  });
  recognitionModule.addListener('result', ({ results, isFinal }) => {
    getActiveSession()?.onResult(results[0]?.transcript.trim() ?? '', isFinal);
  });
  recognitionModule.addListener('volumechange', ({ value }) => getActiveSession()?.onVolume(value));
  recognitionModule.addListener('error', ({ error, message }) => {
    if (error === 'aborted' || !('session' in state)) return;
    endSession('stopping', message === TEMPORARY_ERROR_MESSAGE ? 'busy' : error);
  });
  recognitionModule.addListener('end', () => endSession('idle', null));

  return (session) => {
    requestedSession = session;
    reconcileSession();
    return () => {
      if (requestedSession === session) requestedSession = null;
      reconcileSession();
    };
  };
}

import type { Clock, Dispose } from '@voice-coding/protocol';
import type { RecognizerAvailability, SpeechRecognizer } from '@voice-coding/voice';
import { FRAME_DURATION_MS } from './audio-format.ts';
import type { MicrophoneListener, MicrophoneStatus } from './microphone.ts';
import type { SpeechModels } from './speech-models.ts';
import { startWebCapture, type WebCapture } from './web-capture.ts';

/** Moonshine Base is an English model. */
const LANGUAGES = ['en-US', 'en-GB'];
/** The models outlast a closed microphone by this long, so a visit to another screen reloads nothing. */
export const MODEL_RETENTION_MS = 60_000;

interface WebRecognizerOptions {
  openMicrophone: (listener: MicrophoneListener) => Dispose;
  loadModels: (onProgress: (progress: number) => void) => Promise<SpeechModels>;
  clock: Clock;
}

type ModelState =
  | { status: 'unloaded' }
  | { status: 'loading'; progress: number }
  | { status: 'loaded'; models: SpeechModels };

/** The models load once the microphone is permitted, and are released after a failure or disuse. */
export function createWebRecognizer(options: WebRecognizerOptions): SpeechRecognizer {
  const { openMicrophone, loadModels, clock } = options;
  let modelState: ModelState = { status: 'unloaded' };
  let reportAvailability: (() => void) | null = null;
  let capture: WebCapture | null = null;
  let captureEndedAt = -Infinity;
  let unmutedAt = 0;
  let cancelRelease: Dispose | undefined;

  function setModelState(state: ModelState): void {
    modelState = state;
    reportAvailability?.();
  }

  function startLoading(): void {
    modelState = { status: 'loading', progress: 0 };
    loadModels((progress) => setModelState({ status: 'loading', progress })).then(
      (models) => setModelState({ status: 'loaded', models }),
      handleModelError,
    );
  }

  function handleModelError(error: unknown): void {
    console.error('Speech models failed', error);
    releaseModels();
  }

  function scheduleRelease(): void {
    cancelRelease?.();
    cancelRelease = clock.setTimeout(
      () => (modelState.status === 'loading' ? scheduleRelease() : releaseModels()),
      MODEL_RETENTION_MS,
    );
  }

  function releaseModels(): void {
    if (modelState.status === 'loaded') modelState.models.release();
    setModelState({ status: 'unloaded' });
  }

  function getAvailability(microphoneStatus: MicrophoneStatus): RecognizerAvailability {
    if (microphoneStatus === 'interruption' || microphoneStatus === 'failure') {
      return { status: 'suspended', cause: microphoneStatus };
    }
    if (microphoneStatus !== 'ready') return { status: microphoneStatus };
    if (modelState.status === 'loading') return modelState;
    return modelState.status === 'loaded'
      ? { status: 'ready' }
      : { status: 'suspended', cause: 'failure' };
  }

  return {
    open(_language, onAvailability, microphoneOptions) {
      cancelRelease?.();
      const closeMicrophone = openMicrophone({
        ...microphoneOptions,
        onStatus(status) {
          const isPermitted = status === 'ready' || status === 'needsGesture';
          if (isPermitted && modelState.status === 'unloaded') startLoading();
          reportAvailability = () => onAvailability(getAvailability(status));
          reportAvailability();
        },
        onFrame(frame) {
          if (frame.endedAt - FRAME_DURATION_MS >= unmutedAt) capture?.addFrame(frame);
        },
      });
      return () => {
        reportAvailability = null;
        closeMicrophone();
        scheduleRelease();
      };
    },
    startCapture(hints, onEvent) {
      const stateAtStart = modelState;
      if (stateAtStart.status !== 'loaded') {
        throw new Error(`startCapture requires loaded models, but they are ${stateAtStart.status}`);
      }
      // Frames can arrive late. They belong to this capture only if it directly follows another.
      if (clock.getMonotonicTime() - captureEndedAt > FRAME_DURATION_MS)
        unmutedAt = clock.getMonotonicTime();
      capture = startWebCapture({
        models: stateAtStart.models,
        hints,
        onEvent,
        onEnd() {
          capture = null;
          captureEndedAt = clock.getMonotonicTime();
        },
        onError(error) {
          if (modelState === stateAtStart) handleModelError(error);
        },
      });
      return capture;
    },
    listLanguages: () => Promise.resolve(LANGUAGES),
  };
}

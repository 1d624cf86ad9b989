import { EventEmitter } from 'node:events';
import type { Clock } from '@voice-coding/protocol';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { RecognitionModule } from '../../apps/mobile/src/platform/speech/native/session-runner.ts';

const START_DELAY_MS = 60;
const END_DELAY_MS = 40;
const VOLUME_INTERVAL_MS = 100;
const WORD_DURATION_MS = 400;
const RESULT_DELAY_MS = 150;

interface SystemBehavior {
  androidApiLevel: number | null;
  /** What a pause does to the transcript. */
  segmentation: 'none' | 'finalResult' | 'sessionEnd';
  hasVolumeEvents: boolean;
}

/** From `ExpoSpeechRecognitionModule.swift` and `ExpoSpeechService.kt` of expo-speech-recognition. */
export const SYSTEM_BEHAVIORS = {
  'iOS 17': { androidApiLevel: null, segmentation: 'none', hasVolumeEvents: true },
  'iOS 18': { androidApiLevel: null, segmentation: 'finalResult', hasVolumeEvents: true },
  'Android with segments': {
    androidApiLevel: 34,
    segmentation: 'finalResult',
    hasVolumeEvents: true,
  },
  'Android without segments': {
    androidApiLevel: 33,
    segmentation: 'sessionEnd',
    hasVolumeEvents: true,
  },
  'Android without volume events': {
    androidApiLevel: 34,
    segmentation: 'finalResult',
    hasVolumeEvents: false,
  },
} satisfies Record<string, SystemBehavior>;

interface FakeDevice {
  isPermitted: boolean;
  supportsOnDevice: boolean;
  /** Null for an Android service that cannot list its languages. */
  installedLocales: string[] | null;
  /** The error with which each session fails at its start. */
  startError: ExpoSpeechRecognitionErrorCode | null;
  isCapturing: boolean;
  startCalls: ExpoSpeechRecognitionOptions[];
  /** Speaks `text` from now on, and returns its duration in ms. */
  speak: (text: string) => number;
  failSession: (errorCode: ExpoSpeechRecognitionErrorCode, message?: string) => void;
  /** The second `end` of a session that ended by itself while it was being aborted. */
  emitDuplicateEnd: () => void;
}

/** Emits the event sequences of the library's native code. */
export function createFakeRecognitionModule(
  behavior: SystemBehavior,
  clock: Clock,
): { recognitionModule: RecognitionModule; device: FakeDevice } {
  const isIos = behavior.androidApiLevel === null;
  const emitter = new EventEmitter();
  let words: string[] = [];
  let hasSeenFinalResult = false;
  let speechEndsAt = 0;
  let cancelVolumeTimer: (() => void) | undefined;

  function emitVolume(): void {
    cancelVolumeTimer = clock.setTimeout(emitVolume, VOLUME_INTERVAL_MS);
    emitter.emit('volumechange', { value: clock.now() <= speechEndsAt ? 6 : -1.5 });
  }

  function emitResult(isFinal: boolean): void {
    const transcript = (isIos && hasSeenFinalResult ? ' ' : '') + words.join(' ');
    emitter.emit('result', { isFinal, results: [{ transcript }] });
  }

  function beginSession(): void {
    if (device.startError) {
      device.failSession(device.startError);
      return;
    }
    // iOS ends a session that is still running, and reports that after the new one has started.
    if (isIos && device.isCapturing) endSession();
    device.isCapturing = true;
    words = [];
    hasSeenFinalResult = false;
    if (behavior.hasVolumeEvents)
      cancelVolumeTimer = clock.setTimeout(emitVolume, VOLUME_INTERVAL_MS);
    for (const name of isIos ? ['start', 'audiostart'] : ['audiostart', 'start'])
      emitter.emit(name);
  }

  function endSession(): void {
    device.isCapturing = false;
    cancelVolumeTimer?.();
    clock.setTimeout(() => ['audioend', 'end'].forEach((name) => emitter.emit(name)), END_DELAY_MS);
  }

  function recognizeWord(word: string, isLastWord: boolean): void {
    if (!device.isCapturing) return;
    words.push(word);
    emitResult(false);
    if (!isLastWord || behavior.segmentation === 'none') return;
    emitResult(true);
    words = [];
    hasSeenFinalResult = true;
    if (behavior.segmentation === 'sessionEnd') endSession();
  }

  const device: FakeDevice = {
    isPermitted: true,
    supportsOnDevice: true,
    installedLocales: ['en-US'],
    startError: null,
    isCapturing: false,
    startCalls: [],
    speak(text) {
      const spokenWords = text.split(' ');
      for (const [index, word] of spokenWords.entries()) {
        const delayMs = index * WORD_DURATION_MS + RESULT_DELAY_MS;
        clock.setTimeout(() => recognizeWord(word, index === spokenWords.length - 1), delayMs);
      }
      speechEndsAt = clock.now() + spokenWords.length * WORD_DURATION_MS;
      return speechEndsAt - clock.now();
    },
    failSession(error, message) {
      endSession();
      emitter.emit('error', { error, message });
    },
    emitDuplicateEnd: () => void emitter.emit('end'),
  };

  const getPermissions = (): Promise<unknown> => Promise.resolve({ granted: device.isPermitted });
  const recognitionModule = {
    addListener: emitter.addListener.bind(emitter),
    supportsOnDeviceRecognition: () => device.supportsOnDevice,
    getSupportedLocales: () =>
      device.installedLocales
        ? Promise.resolve({
            locales: ['de-DE', 'en-US'],
            installedLocales: device.installedLocales,
          })
        : Promise.reject(new Error('Failed to retrieve supported locales with error: 14')),
    requestPermissionsAsync: getPermissions,
    getPermissionsAsync: getPermissions,
    start(options: ExpoSpeechRecognitionOptions) {
      device.startCalls.push(options);
      clock.setTimeout(beginSession, START_DELAY_MS);
    },
    // As on iOS, this does not cancel a start that is still in progress.
    abort() {
      clock.setTimeout(() => {
        device.failSession('aborted');
        // A result that was already queued arrives before `end`.
        if (words.length > 0) emitResult(false);
      }, 0);
    },
  };
  return { recognitionModule: recognitionModule as unknown as RecognitionModule, device };
}

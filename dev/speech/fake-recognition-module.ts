import { EventEmitter } from 'node:events';
import type { Clock } from '@voice-coding/protocol';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { VOLUME_INTERVAL_MS } from '../../apps/mobile/src/platform/speech/native/native-capture.ts';
import type { RecognitionModule } from '../../apps/mobile/src/platform/speech/native/session-runner.ts';
import { computeVolumeTrace, type VolumeMeter } from './volume-trace.ts';

const START_DELAY_MS = 60;
const END_DELAY_MS = 40;
const REPEAT_DELAY_MS = 20;
const WORD_DURATION_MS = 400;
/** One for each volume event of a word, the last first. */
const WORD_VOLUMES_DB = [-22, -20, -38, -20];
const BACKGROUND_VOLUME_DB = -57;

export interface SystemBehavior {
  androidApiLevel: number | null;
  /** What a pause of `segmentPauseMs` does to the transcript. */
  segmentation: 'none' | 'finalResult' | 'sessionEnd';
  segmentPauseMs: number;
  volumeMeter: VolumeMeter | null;
}

const IOS = { androidApiLevel: null, segmentPauseMs: 200, volumeMeter: 'peak' } as const;
const ANDROID = { androidApiLevel: 34, segmentPauseMs: 1000, volumeMeter: 'rms' } as const;

/** From `ExpoSpeechRecognitionModule.swift` and `ExpoSpeechService.kt` of expo-speech-recognition. */
export const SYSTEM_BEHAVIORS = {
  'iOS 17': { ...IOS, segmentation: 'none' },
  'iOS 18': { ...IOS, segmentation: 'finalResult' },
  'Android with segments': { ...ANDROID, segmentation: 'finalResult' },
  'Android without segments': {
    ...ANDROID,
    androidApiLevel: 33,
    segmentation: 'sessionEnd',
    segmentPauseMs: 200,
  },
  'Android without volume events': { ...ANDROID, segmentation: 'finalResult', volumeMeter: null },
} satisfies Record<string, SystemBehavior>;

export interface FakeDeviceSettings {
  isPermitted: boolean;
  supportsOnDevice: boolean;
  /** Null for an Android service that cannot list its languages. */
  installedLocales: string[] | null;
  /** The error with which each session fails at its start. */
  startError: ExpoSpeechRecognitionErrorCode | null;
  /** From the end of a word to its result. */
  resultDelayMs: number;
  /** iOS: from stopping or cancelling a task to its last callback. */
  callbackDelayMs: number;
  /** Emits each final result and each `end` twice. */
  repeatsEvents: boolean;
  /** Of a final result. Interim results have 0. */
  confidence: number;
  /** The further hypotheses of a final result. */
  alternatives: { transcript: string; confidence: number }[];
}

export interface FakeDevice extends FakeDeviceSettings {
  startCalls: ExpoSpeechRecognitionOptions[];
  isCapturing: () => boolean;
  /** Speaks `text` from now on, and returns its duration in ms. */
  speak: (text: string, durationMs?: number) => number;
  /** From now on, takes the volume events from `samples` and no longer from `speak`. */
  playSamples: (samples: Float32Array) => void;
  failSession: (errorCode: ExpoSpeechRecognitionErrorCode, message?: string) => void;
}

interface RecognitionTask {
  isCapturing: boolean;
  /** Of the open segment. */
  words: string[];
  hasFinalResult: boolean;
  lastResultDueAt: number;
}

/**
 * Emits the event sequences of the library's native code. That includes the late callback of a
 * cancelled iOS task, which our patch suppresses, so that the adapter is tested without its help.
 */
export function createFakeRecognitionModule(
  behavior: SystemBehavior,
  clock: Clock,
): { recognitionModule: RecognitionModule; device: FakeDevice } {
  const isIos = behavior.androidApiLevel === null;
  const emitter = new EventEmitter();
  let currentTask: RecognitionTask | null = null;
  let wasPermissionRequested = false;
  let speechEndsAt = 0;
  let spokenWordCount = 0;
  let getVolumeDb = (): number | undefined => {
    const remainingCount = Math.floor((speechEndsAt - clock.now()) / VOLUME_INTERVAL_MS);
    return remainingCount < 0
      ? undefined
      : WORD_VOLUMES_DB[remainingCount % WORD_VOLUMES_DB.length];
  };

  /** Runs `callback` after `delayMs`, unless `task` has ended by then. */
  function scheduleForTask(task: RecognitionTask, delayMs: number, callback: () => void): void {
    clock.setTimeout(() => {
      if (task === currentTask) callback();
    }, delayMs);
  }

  function scheduleVolume(task: RecognitionTask): void {
    scheduleForTask(task, VOLUME_INTERVAL_MS, () => {
      if (!task.isCapturing) return;
      scheduleVolume(task);
      const volumeDb = getVolumeDb() ?? BACKGROUND_VOLUME_DB;
      emitter.emit('volumechange', { value: Math.min(10, Math.max(-2, 10 + volumeDb / 5)) });
    });
  }

  function getTranscript({ words, hasFinalResult }: RecognitionTask): string {
    return (isIos && hasFinalResult ? ' ' : '') + words.join(' ');
  }

  function emitInterimResult(task: RecognitionTask): void {
    const results = [{ transcript: getTranscript(task), confidence: 0 }];
    if (task.words.length > 0) emitter.emit('result', { isFinal: false, results });
  }

  function emitFinalResult(task: RecognitionTask): void {
    const best = { transcript: getTranscript(task), confidence: device.confidence };
    const results = task.words.length > 0 ? [best, ...device.alternatives] : [];
    task.words = [];
    task.hasFinalResult = true;
    emitter.emit('result', { isFinal: true, results });
    if (device.repeatsEvents) emitter.emit('result', { isFinal: true, results });
  }

  function startTask(): void {
    if (device.startError) {
      device.failSession(device.startError);
      return;
    }
    // iOS ends a task that is still running, and reports that after the new one has started.
    if (isIos && currentTask) cancelTask();
    currentTask = { isCapturing: true, words: [], hasFinalResult: false, lastResultDueAt: 0 };
    if (behavior.volumeMeter) scheduleVolume(currentTask);
    for (const name of isIos ? ['start', 'audiostart'] : ['audiostart', 'start'])
      emitter.emit(name);
  }

  function endTask(): void {
    currentTask = null;
    const emitEnd = (): void => void emitter.emit('end');
    clock.setTimeout(emitEnd, END_DELAY_MS);
    if (device.repeatsEvents) clock.setTimeout(emitEnd, END_DELAY_MS + REPEAT_DELAY_MS);
  }

  function cancelTask(): void {
    const task = currentTask;
    endTask();
    if (isIos && task) clock.setTimeout(() => runLastCallback(task), device.callbackDelayMs);
  }

  /** iOS: the library applies the callback of `task` to whichever task is current. */
  function runLastCallback(task: RecognitionTask): void {
    if (!currentTask) return;
    if (task.words.length > 0 || task.hasFinalResult) emitFinalResult(task);
    else emitter.emit('error', { error: 'no-speech' });
    if (task === currentTask) endTask();
    else cancelTask();
  }

  /** A task recognizes a word only if it captured all of it. */
  function speakWord(word: string, durationMs: number): void {
    const task = currentTask;
    const wordNumber = ++spokenWordCount;
    if (!task) return;
    scheduleForTask(task, durationMs, () => {
      if (!task.isCapturing) return;
      task.lastResultDueAt = clock.now() + device.resultDelayMs;
      scheduleForTask(task, device.resultDelayMs, () => {
        task.words.push(word);
        emitInterimResult(task);
      });
      scheduleForTask(task, behavior.segmentPauseMs, () => {
        if (wordNumber < spokenWordCount || behavior.segmentation === 'none') return;
        scheduleForTask(task, device.resultDelayMs, () => {
          emitFinalResult(task);
          if (behavior.segmentation === 'sessionEnd') endTask();
        });
      });
    });
  }

  const device: FakeDevice = {
    isPermitted: true,
    supportsOnDevice: true,
    installedLocales: ['en-US'],
    startError: null,
    resultDelayMs: 0,
    callbackDelayMs: 120,
    repeatsEvents: true,
    confidence: isIos ? 0.9 : 0,
    alternatives: [],
    startCalls: [],
    isCapturing: () => currentTask?.isCapturing ?? false,
    speak(text, durationMs = text.split(' ').length * WORD_DURATION_MS) {
      const words = text.split(' ');
      const wordDurationMs = durationMs / words.length;
      for (const [index, word] of words.entries()) {
        clock.setTimeout(() => speakWord(word, wordDurationMs), index * wordDurationMs);
      }
      speechEndsAt = clock.now() + durationMs;
      return durationMs;
    },
    playSamples(samples) {
      if (!behavior.volumeMeter) return;
      const levelsDb = computeVolumeTrace(samples, behavior.volumeMeter);
      const startedAt = clock.now();
      getVolumeDb = () => levelsDb[Math.ceil((clock.now() - startedAt) / VOLUME_INTERVAL_MS) - 1];
    },
    failSession(error, message) {
      cancelTask();
      emitter.emit('error', { error, message });
    },
  };

  const getPermissions = (): Promise<unknown> => Promise.resolve({ granted: device.isPermitted });
  const recognitionModule = {
    addListener: emitter.addListener.bind(emitter),
    supportsOnDeviceRecognition: () => device.supportsOnDevice,
    getSupportedLocales: () =>
      device.installedLocales
        ? Promise.resolve({
            locales: ['de-DE', 'en-US'],
            installedLocales: isIos && !wasPermissionRequested ? [] : device.installedLocales,
          })
        : Promise.reject(new Error('Failed to retrieve supported locales with error: 14')),
    requestPermissionsAsync() {
      wasPermissionRequested = true;
      return getPermissions();
    },
    getPermissionsAsync: getPermissions,
    start(options: ExpoSpeechRecognitionOptions) {
      device.startCalls.push(options);
      clock.setTimeout(startTask, START_DELAY_MS);
    },
    // As on iOS, neither `stop` nor `abort` cancels a start that is still in progress.
    stop() {
      clock.setTimeout(() => {
        const task = currentTask;
        if (!isIos) {
          device.failSession('client');
        } else if (task) {
          task.isCapturing = false;
          const delayMs = Math.max(device.callbackDelayMs, task.lastResultDueAt - clock.now() + 1);
          scheduleForTask(task, delayMs, () => runLastCallback(task));
        } else {
          endTask();
        }
      }, 0);
    },
    abort() {
      clock.setTimeout(() => {
        const task = currentTask;
        device.failSession('aborted');
        // A result that was already queued arrives before `end`.
        if (task) emitInterimResult(task);
      }, 0);
    },
  };
  return { recognitionModule: recognitionModule as unknown as RecognitionModule, device };
}

import type { ActivityFrame } from './speech-recognizer.ts';
import type { Sensitivity } from './listener-types.ts';

/** A frame's position relative to the speech threshold. `near` is the hysteresis band below it. */
export type Activity = 'above' | 'near' | 'below';

interface Thresholds {
  above: number;
  near: number;
}

const PROBABILITY_THRESHOLDS: Record<Sensitivity, Thresholds> = {
  low: { above: 0.8, near: 0.35 },
  medium: { above: 0.5, near: 0.06 },
  high: { above: 0.3, near: 0.04 },
};

/** In dB above the noise floor. */
const VOLUME_THRESHOLDS: Record<Sensitivity, Thresholds> = {
  low: { above: 16, near: 10 },
  medium: { above: 10, near: 6 },
  high: { above: 7, near: 4 },
};

/** A voice activity model stays high after the sound has ended; the volume shows the real end. */
const SPEECH_DYNAMIC_RANGE_DB = 30;
const PEAK_DECAY_DB_PER_MS = 0.01;
/** The noise floor is this quantile of the recent volumes, which no single frame can move far. */
const NOISE_FLOOR_QUANTILE = 0.25;
/** About 3 s. It counts frames, so that the noise floor outlasts a muted period. */
const VOLUME_HISTORY_LENGTH = 30;
/** Speech varies by more than this range within this many frames. */
const STEADY_NOISE_RANGE_DB = 3;
const STEADY_NOISE_FRAME_COUNT = 7;
/** A microphone that has just opened can deliver digital silence, which is not the noise floor. */
const CAPTURE_WARM_UP_MS = 300;
/** The lowest volume that the phones' recognizers report. */
export const MIN_VOLUME_DB = -60;

interface FrameContext {
  sensitivity: Sensitivity;
  /** The position of the frame in its capture. */
  offsetMs: number;
  /** The capture has a transcript. The noise floor then cannot rise, or it would follow the speech. */
  hasWords: boolean;
}

export interface ActivityClassifier {
  classifyFrame: (frame: ActivityFrame, context: FrameContext) => Activity;
  resetNoiseFloor: () => void;
}

export function createActivityClassifier(): ActivityClassifier {
  let recentVolumesDb: number[] = [];
  let noiseFloorDb = Infinity;
  let speechPeakDb = -Infinity;

  function classifyProbability(frame: ActivityFrame, activity: Activity): Activity {
    speechPeakDb -= (frame.endedAt - frame.startedAt) * PEAK_DECAY_DB_PER_MS;
    if (activity !== 'above') return activity;
    speechPeakDb = Math.max(speechPeakDb, frame.volumeDb);
    return frame.volumeDb < speechPeakDb - SPEECH_DYNAMIC_RANGE_DB ? 'near' : 'above';
  }

  function classifyVolume({ volumeDb }: ActivityFrame, context: FrameContext): Activity {
    if (context.offsetMs < CAPTURE_WARM_UP_MS && volumeDb <= MIN_VOLUME_DB) return 'below';
    const previousVolumeDb = recentVolumesDb.at(-1) ?? -Infinity;
    recentVolumesDb = [...recentVolumesDb, volumeDb].slice(-VOLUME_HISTORY_LENGTH);
    const noiseDb = getQuantile(recentVolumesDb, NOISE_FLOOR_QUANTILE);
    noiseFloorDb = context.hasWords ? Math.min(noiseFloorDb, noiseDb) : noiseDb;
    if (isSteadyNoise(recentVolumesDb)) return 'below';

    const thresholds = VOLUME_THRESHOLDS[context.sensitivity];
    const activity = applyThresholds(volumeDb - noiseFloorDb, thresholds);
    // iOS reports the peak of each frame, so a click or a footstep fills a whole one.
    const isIsolated = previousVolumeDb - noiseFloorDb < thresholds.near;
    return activity === 'above' && isIsolated ? 'near' : activity;
  }

  return {
    classifyFrame(frame, context) {
      if (frame.speechProbability === undefined) return classifyVolume(frame, context);
      const thresholds = PROBABILITY_THRESHOLDS[context.sensitivity];
      return classifyProbability(frame, applyThresholds(frame.speechProbability, thresholds));
    },
    resetNoiseFloor() {
      recentVolumesDb = [];
      noiseFloorDb = Infinity;
    },
  };
}

function isSteadyNoise(volumesDb: readonly number[]): boolean {
  const latestDb = volumesDb.slice(-STEADY_NOISE_FRAME_COUNT);
  return Math.max(...latestDb) - Math.min(...latestDb) < STEADY_NOISE_RANGE_DB;
}

export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(values.length * fraction)] ?? NaN;
}

function applyThresholds(value: number, thresholds: Thresholds): Activity {
  if (value >= thresholds.above) return 'above';
  return value >= thresholds.near ? 'near' : 'below';
}

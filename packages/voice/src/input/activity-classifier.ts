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
const NOISE_FLOOR_FALL_TIME_MS = 300;
const NOISE_FLOOR_RISE_TIME_MS = 1500;
/**
 * A microphone that has just opened can deliver digital silence. As the noise floor, that would
 * put all background noise above the threshold, where the floor no longer adapts.
 */
const CAPTURE_WARM_UP_MS = 300;
/** The lowest volume that the phones' recognizers report. */
export const MIN_VOLUME_DB = -60;

export interface ActivityClassifier {
  /** `offsetMs` is the position of `frame` in its capture. */
  classifyFrame: (frame: ActivityFrame, sensitivity: Sensitivity, offsetMs: number) => Activity;
  /** Takes the next frame as the noise floor. */
  resetNoiseFloor: () => void;
}

export function createActivityClassifier(): ActivityClassifier {
  let noiseFloorDb: number | null = null;
  let speechPeakDb = -Infinity;

  function classifyProbability(frame: ActivityFrame, activity: Activity): Activity {
    speechPeakDb -= (frame.endedAt - frame.startedAt) * PEAK_DECAY_DB_PER_MS;
    if (activity !== 'above') return activity;
    speechPeakDb = Math.max(speechPeakDb, frame.volumeDb);
    return frame.volumeDb < speechPeakDb - SPEECH_DYNAMIC_RANGE_DB ? 'near' : 'above';
  }

  function classifyVolume(
    frame: ActivityFrame,
    thresholds: Thresholds,
    offsetMs: number,
  ): Activity {
    if (offsetMs < CAPTURE_WARM_UP_MS && frame.volumeDb <= MIN_VOLUME_DB) return 'below';
    noiseFloorDb ??= frame.volumeDb;
    const excessDb = frame.volumeDb - noiseFloorDb;
    const activity = applyThresholds(excessDb, thresholds);
    if (activity !== 'above') {
      const timeConstantMs = excessDb < 0 ? NOISE_FLOOR_FALL_TIME_MS : NOISE_FLOOR_RISE_TIME_MS;
      noiseFloorDb += excessDb * Math.min(1, (frame.endedAt - frame.startedAt) / timeConstantMs);
    }
    return activity;
  }

  return {
    classifyFrame(frame, sensitivity, offsetMs) {
      if (frame.speechProbability === undefined) {
        return classifyVolume(frame, VOLUME_THRESHOLDS[sensitivity], offsetMs);
      }
      const thresholds = PROBABILITY_THRESHOLDS[sensitivity];
      return classifyProbability(frame, applyThresholds(frame.speechProbability, thresholds));
    },
    resetNoiseFloor() {
      noiseFloorDb = null;
    },
  };
}

function applyThresholds(value: number, thresholds: Thresholds): Activity {
  if (value >= thresholds.above) return 'above';
  return value >= thresholds.near ? 'near' : 'below';
}

import { VOLUME_INTERVAL_MS } from '../../apps/mobile/src/platform/speech/native/native-capture.ts';
import {
  measureVolumeDb,
  SAMPLE_RATE,
} from '../../apps/mobile/src/platform/speech/web/audio-format.ts';

const INTERVAL_SAMPLE_COUNT = (VOLUME_INTERVAL_MS * SAMPLE_RATE) / 1000;
/** An assumed 20 ms: Android specifies neither the window nor the scale of `onRmsChanged`. */
const RMS_WINDOW_SAMPLE_COUNT = SAMPLE_RATE / 50;

const VOLUME_METERS = {
  /** iOS: the highest signed sample of the interval. */
  peak: (samples: Float32Array): number => 20 * Math.log10(Math.max(1e-7, ...samples)),
  /** Android: the library forwards one measurement per interval and drops the others. */
  rms: (samples: Float32Array): number =>
    measureVolumeDb(samples.subarray(-RMS_WINDOW_SAMPLE_COUNT)),
};

export type VolumeMeter = keyof typeof VOLUME_METERS;

/** The level in dBFS of each volume event that a phone would send for `samples`. */
export function computeVolumeTrace(samples: Float32Array, meter: VolumeMeter): number[] {
  return Array.from({ length: Math.floor(samples.length / INTERVAL_SAMPLE_COUNT) }, (_, index) =>
    VOLUME_METERS[meter](
      samples.subarray(index * INTERVAL_SAMPLE_COUNT, (index + 1) * INTERVAL_SAMPLE_COUNT),
    ),
  );
}

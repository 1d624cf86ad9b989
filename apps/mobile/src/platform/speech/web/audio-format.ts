/** Both models take mono samples in [-1, 1] at this rate. */
export const SAMPLE_RATE = 16_000;
/** The window of Silero VAD. */
export const FRAME_SAMPLE_COUNT = 512;
export const FRAME_DURATION_MS = (FRAME_SAMPLE_COUNT / SAMPLE_RATE) * 1000;
const NORMALIZED_PEAK = 0.5;

export interface AudioFrame {
  samples: Float32Array;
  /** `Clock.getMonotonicTime()` at the last sample. */
  endedAt: number;
}

export function concatenateSamples(parts: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** The RMS level in dBFS, at least -100. */
export function measureVolumeDb(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(-100, 10 * Math.log10(power));
}

export function normalizePeak(samples: Float32Array): Float32Array {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 1e-4);
  return samples.map((sample) => (sample * NORMALIZED_PEAK) / peak);
}

/** Decodes 16-bit little-endian PCM. */
export function decodePcm(bytes: Uint8Array): Float32Array {
  return Float32Array.from(new Int16Array(new Uint8Array(bytes).buffer), (value) => value / 0x8000);
}

import {
  concatenateSamples,
  FRAME_SAMPLE_COUNT,
  SAMPLE_RATE,
  type AudioFrame,
} from './audio-format.ts';

/** Half the length of the low-pass filter. */
const KERNEL_RADIUS_MS = 1;
/** As a share of the lower Nyquist frequency; the rest is the filter's transition band. */
const PASSBAND_SHARE = 0.9;

/** Converts consecutive chunks at `inputRate` to the models' frames, with a windowed sinc filter. */
export function createFrameResampler(
  inputRate: number,
  onFrame: (frame: AudioFrame) => void,
): (chunk: AudioFrame) => void {
  const radius = Math.ceil((KERNEL_RADIUS_MS * inputRate) / 1000);
  const cutoff = PASSBAND_SHARE * Math.min(1, SAMPLE_RATE / inputRate);
  const kernelsByPhase: Partial<Record<number, Float32Array>> = {};
  let input: Float32Array = new Float32Array(radius);
  /** The start of the next kernel in `input`, in units of 1 / `SAMPLE_RATE` samples. */
  let position = 0;

  function computeNextSample(): number {
    const startIndex = Math.floor(position / SAMPLE_RATE);
    const phase = position % SAMPLE_RATE;
    const kernel = (kernelsByPhase[phase] ??= createKernel(radius, cutoff, phase / SAMPLE_RATE));
    position += inputRate;
    let sample = 0;
    for (let index = 0; index < kernel.length; index++) {
      sample += (kernel[index] ?? 0) * (input[startIndex + index] ?? 0);
    }
    return sample;
  }

  return (chunk) => {
    input = concatenateSamples([input, chunk.samples]);
    while (position + FRAME_SAMPLE_COUNT * inputRate <= (input.length - 2 * radius) * SAMPLE_RATE) {
      const samples = new Float32Array(FRAME_SAMPLE_COUNT).map(computeNextSample);
      input = input.subarray(Math.floor(position / SAMPLE_RATE));
      position %= SAMPLE_RATE;
      onFrame({ samples, endedAt: chunk.endedAt - (1000 * (input.length - radius)) / inputRate });
    }
  };
}

/** A Hann-windowed sinc with its center at the index `radius + offset`. */
function createKernel(radius: number, cutoff: number, offset: number): Float32Array {
  return Float32Array.from({ length: 2 * radius + 1 }, (_, index) => {
    const angle = Math.PI * (index - radius - offset);
    const weight = angle === 0 ? cutoff : Math.sin(cutoff * angle) / angle;
    return (weight * (1 + Math.cos(angle / (radius + 1)))) / 2;
  });
}

import { concatenateSamples, decodePcm, normalizePeak, SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';

/** The peak level of the recordings in `carriers`. */
const CARRIER_PEAK = 0.7;
const ONSET_AMPLITUDE = 0.03;
const LEADING_SAMPLE_COUNT = 0.03 * SAMPLE_RATE;
const TRAILING_SILENCE = new Float32Array(0.1 * SAMPLE_RATE);
/** The model ignores a word in a much higher voice than the sentence, so the word is slowed down. */
const MALE_CARRIER_SPEED = 0.88;

/** An unfinished sentence. Moonshine Tiny mishears a word on its own, but less so as an ending. */
export interface CarrierPhrase {
  text: string;
  appendUtterance: (samples: Float32Array) => Float32Array;
}

export function createCarrierPhrases(
  files: Pick<ModelFiles, 'maleCarrier' | 'femaleCarrier'>,
): CarrierPhrase[] {
  return [
    createCarrierPhrase('I would like to', files.maleCarrier, MALE_CARRIER_SPEED),
    createCarrierPhrase('The board voted to', files.femaleCarrier, 1),
  ];
}

function createCarrierPhrase(text: string, pcm: Uint8Array, utteranceSpeed: number): CarrierPhrase {
  const carrier = decodePcm(pcm);
  return {
    text,
    appendUtterance(samples) {
      const utterance = trimLeadingSilence(normalizePeak(samples, CARRIER_PEAK));
      return concatenateSamples([
        carrier,
        changeSpeed(utterance, utteranceSpeed),
        TRAILING_SILENCE,
      ]);
    },
  };
}

function trimLeadingSilence(samples: Float32Array): Float32Array {
  const onsetIndex = samples.findIndex((sample) => Math.abs(sample) > ONSET_AMPLITUDE);
  return samples.subarray(Math.max(0, onsetIndex - LEADING_SAMPLE_COUNT));
}

/** Resamples by linear interpolation, which scales pitch and formants by `speed`. */
function changeSpeed(samples: Float32Array, speed: number): Float32Array {
  return Float32Array.from({ length: Math.floor(samples.length / speed) }, (_, outputIndex) => {
    const index = Math.floor(outputIndex * speed);
    const fraction = outputIndex * speed - index;
    return (samples[index] ?? 0) * (1 - fraction) + (samples[index + 1] ?? 0) * fraction;
  });
}

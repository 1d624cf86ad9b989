import { concatenateSamples, decodePcm, normalizePeak, SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';

/** Amplitudes after `normalizePeak`. A final consonant is quieter than an onset. */
const ONSET_AMPLITUDE = 0.01;
const OFFSET_AMPLITUDE = 0.002;
const MARGIN_SAMPLE_COUNT = 300;
const WORD_GAP = new Float32Array(0.05 * SAMPLE_RATE);
const SHORT_SILENCE = new Float32Array(0.15 * SAMPLE_RATE);
const LONG_SILENCE = new Float32Array(0.3 * SAMPLE_RATE);

/**
 * A recorded sentence with a slot for the utterance. Moonshine mishears a word on its own, but less
 * so in a sentence. Any word must fit the slot: after "they voted to", "a probe" is "approve" too.
 */
export interface CarrierPhrase {
  prefix: string;
  suffix: string;
  insertUtterance: (samples: Float32Array) => Float32Array;
}

export function createCarrierPhrases(
  files: Pick<ModelFiles, 'maleCarrier' | 'femaleCarrier' | 'femaleCarrierSuffix'>,
): CarrierPhrase[] {
  const decodeRecording = (pcm: Uint8Array): Float32Array => normalizePeak(decodePcm(pcm));
  const surroundWith =
    (prefix: Float32Array, ...suffix: Float32Array[]) =>
    (samples: Float32Array): Float32Array =>
      concatenateSamples([prefix, WORD_GAP, trimSilence(normalizePeak(samples)), ...suffix]);
  return [
    {
      prefix: 'Then click on',
      suffix: '',
      insertUtterance: surroundWith(decodeRecording(files.maleCarrier), LONG_SILENCE),
    },
    {
      prefix: 'Click on the',
      suffix: 'button',
      insertUtterance: surroundWith(
        decodeRecording(files.femaleCarrier),
        decodeRecording(files.femaleCarrierSuffix),
        SHORT_SILENCE,
      ),
    },
  ];
}

function trimSilence(samples: Float32Array): Float32Array {
  const onsetIndex = samples.findIndex((sample) => Math.abs(sample) > ONSET_AMPLITUDE);
  const offsetIndex = samples.findLastIndex((sample) => Math.abs(sample) > OFFSET_AMPLITUDE);
  return samples.subarray(
    Math.max(0, onsetIndex - MARGIN_SAMPLE_COUNT),
    offsetIndex + MARGIN_SAMPLE_COUNT,
  );
}

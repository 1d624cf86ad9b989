import { measureVolumeDb, SAMPLE_RATE } from '../audio-format.ts';

const WINDOW_SAMPLE_COUNT = 0.01 * SAMPLE_RATE;
/** The difference of moving averages of these lengths passes voicing: about 100 to 500 Hz. */
const LOW_PASS_SAMPLE_COUNT = 16;
const HIGH_PASS_SAMPLE_COUNT = 128;
/** Levels below the loudest voicing. */
const VOWEL_RANGE_DB = 15;
const FRICATIVE_RANGE_DB = 45;
const NOISE_MARGIN_DB = 6;
/** High band minus voicing: throughout a fricative, and at its clearest, which the release of "b" lacks. */
const MIN_FRICATION_DB = -8;
const MIN_PEAK_FRICATION_DB = 2.5;
/** An "f" relative to the vowel: its duration, or else its level in the high band. */
const MIN_VOICELESS_DURATION_RATIO = 0.39;
const MIN_VOICELESS_GAIN_DB = 3;

/** As in "approve", "a proof" and "a prune". `masked` means that noise could hide part of an "f". */
type WordEnding = 'voicedFricative' | 'voicelessFricative' | 'other' | 'masked';

/**
 * Measures the last consonant, which the model often guesses. In English, a final voiceless fricative
 * is longer and louder than a voiced one, and shortens the vowel before it.
 */
export function classifyWordEnding(samples: Float32Array): WordEnding {
  const rumble = getMovingAverage(samples, HIGH_PASS_SAMPLE_COUNT);
  const voicingLevels = measureWindows(
    getMovingAverage(samples, LOW_PASS_SAMPLE_COUNT).map(
      (sample, index) => sample - (rumble[index] ?? 0),
    ),
  );
  const highLevels = measureWindows(
    samples.map((sample, index) => sample - (samples[index - 1] ?? 0)),
  );
  const peakDb = Math.max(...voicingLevels);
  const noiseDb = Math.min(...highLevels);
  if (noiseDb > peakDb - FRICATIVE_RANGE_DB) return 'masked';

  const vowel = findLongestRun(voicingLevels.map((level) => level > peakDb - VOWEL_RANGE_DB));
  const minLevel = Math.max(peakDb - FRICATIVE_RANGE_DB, noiseDb + NOISE_MARGIN_DB);
  const fricative = highLevels
    .map((level, index) => ({ level, fricationDb: level - (voicingLevels[index] ?? 0) }))
    .slice(vowel.lastIndex + 1)
    .filter(({ level, fricationDb }) => level > minLevel && fricationDb > MIN_FRICATION_DB);
  const vowelLevels = highLevels.slice(vowel.lastIndex + 1 - vowel.length, vowel.lastIndex + 1);
  const meanVowelDb = vowelLevels.reduce((sum, level) => sum + level, 0) / vowel.length;
  const isLong = fricative.length >= MIN_VOICELESS_DURATION_RATIO * vowel.length;
  const isLoud = fricative.some(({ level }) => level > meanVowelDb + MIN_VOICELESS_GAIN_DB);
  if (isLong || isLoud) return 'voicelessFricative';
  const isAudible = fricative.some(({ fricationDb }) => fricationDb > MIN_PEAK_FRICATION_DB);
  return isAudible ? 'voicedFricative' : 'other';
}

/** Centred on each sample. `sampleCount` is even. */
function getMovingAverage(samples: Float32Array, sampleCount: number): Float32Array {
  const radius = sampleCount / 2;
  let sum = samples.subarray(0, radius).reduce((total, sample) => total + sample, 0);
  return samples.map((_sample, index) => {
    sum += (samples[index + radius] ?? 0) - (samples[index - radius] ?? 0);
    return sum / sampleCount;
  });
}

function measureWindows(samples: Float32Array): number[] {
  return Array.from({ length: Math.floor(samples.length / WINDOW_SAMPLE_COUNT) }, (_, index) =>
    measureVolumeDb(
      samples.subarray(index * WINDOW_SAMPLE_COUNT, (index + 1) * WINDOW_SAMPLE_COUNT),
    ),
  );
}

function findLongestRun(flags: boolean[]): { length: number; lastIndex: number } {
  let longestRun = { length: 0, lastIndex: 0 };
  let length = 0;
  flags.forEach((flag, lastIndex) => {
    length = flag ? length + 1 : 0;
    if (length > longestRun.length) longestRun = { length, lastIndex };
  });
  return longestRun;
}

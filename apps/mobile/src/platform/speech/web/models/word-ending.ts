import { measureVolumeDb, SAMPLE_RATE } from '../audio-format.ts';

const WINDOW_SAMPLE_COUNT = 0.01 * SAMPLE_RATE;
/** A moving average of this length passes the voice's lowest 500 Hz. */
const LOW_PASS_SAMPLE_COUNT = 16;
/** Levels below the loudest window. */
const VOWEL_RANGE_DB = 22;
const FRICATIVE_RANGE_DB = 45;
const NOISE_MARGIN_DB = 6;
const MIN_VOICELESS_TO_VOWEL_RATIO = 0.32;

/** As in "approve", "a proof" and "a prune". Noise that masks a fricative gives `other` too. */
type WordEnding = 'voicedFricative' | 'voicelessFricative' | 'other';

/**
 * Measures the last consonant, which the model often guesses. In English, a final voiceless fricative
 * lasts longer than a voiced one, and shortens the vowel before it.
 */
export function classifyWordEnding(samples: Float32Array): WordEnding {
  let sum = 0;
  const lowLevels = measureWindows(
    samples.map((sample, index) => {
      sum += sample - (samples[index - LOW_PASS_SAMPLE_COUNT] ?? 0);
      return sum / LOW_PASS_SAMPLE_COUNT;
    }),
  );
  const highLevels = measureWindows(
    samples.map((sample, index) => sample - (samples[index - 1] ?? 0)),
  );
  const peakDb = Math.max(...lowLevels);
  const vowel = findLongestRun(lowLevels.map((level) => level > peakDb - VOWEL_RANGE_DB));
  const minLevel = Math.max(peakDb - FRICATIVE_RANGE_DB, Math.min(...highLevels) + NOISE_MARGIN_DB);
  const fricativeLevels = highLevels.filter(
    (level, index) => index > vowel.lastIndex && level > Math.max(minLevel, lowLevels[index] ?? 0),
  );
  if (fricativeLevels.length === 0) return 'other';
  return fricativeLevels.length >= MIN_VOICELESS_TO_VOWEL_RATIO * vowel.length
    ? 'voicelessFricative'
    : 'voicedFricative';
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

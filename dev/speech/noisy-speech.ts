import {
  measureVolumeDb,
  SAMPLE_RATE,
} from '../../apps/mobile/src/platform/speech/web/audio-format.ts';
import type { PhoneListener } from './phone-listener.ts';

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const WINDOW_MS = 20;
/** A window that is this far below the loudest one of its clip is silence. */
const SPEECH_RANGE_DB = 30;
const MIN_PAUSE_MS = 200;
const SPEECH_LEVEL_DB = -26;
const LEADING_NOISE_MS = 2000;
const TRAILING_NOISE_MS = 12_000;

export interface SpeechClip {
  transcript: string;
  samples: Float32Array;
}

interface Phrase {
  startMs: number;
  endMs: number;
  text: string;
}

export interface NoisySpeech {
  samples: Float32Array;
  /** The speech between pauses, for each clip. */
  phrasesByClip: Phrase[][];
}

interface MixOptions {
  /** Repeated for the whole duration. */
  noise: Float32Array;
  /** The RMS level of the speech minus that of `noise`. */
  signalToNoiseDb: number;
  /** Between two clips. */
  gapMs: number;
}

export function mixSpeechWithNoise(clips: SpeechClip[], options: MixOptions): NoisySpeech {
  const { noise, signalToNoiseDb, gapMs } = options;
  const trimmedClips = clips.map(trimSilence);
  const sampleCount = trimmedClips.reduce(
    (sum, clip) => sum + clip.samples.length + gapMs * SAMPLES_PER_MS,
    (LEADING_NOISE_MS + TRAILING_NOISE_MS) * SAMPLES_PER_MS,
  );
  const samples = new Float32Array(sampleCount);
  const scaledNoise = scaleToLevel(noise, SPEECH_LEVEL_DB - signalToNoiseDb);
  for (let offset = 0; offset < sampleCount; offset += noise.length) {
    samples.set(scaledNoise.subarray(0, sampleCount - offset), offset);
  }

  const phrasesByClip: Phrase[][] = [];
  let offsetMs = LEADING_NOISE_MS;
  for (const clip of trimmedClips) {
    const background = samples.subarray(offsetMs * SAMPLES_PER_MS);
    const speech = scaleToLevel(clip.samples, SPEECH_LEVEL_DB);
    background.set(speech.map((sample, index) => sample + (background[index] ?? 0)));
    phrasesByClip.push(findPhrases(clip, offsetMs));
    offsetMs += speech.length / SAMPLES_PER_MS + gapMs;
  }
  return { samples, phrasesByClip };
}

/** The phone measures the volume of the mix, and recognizes every word that it captures. */
export async function playNoisySpeech(
  { device, clock }: PhoneListener,
  { samples, phrasesByClip }: NoisySpeech,
): Promise<void> {
  device.playSamples(samples);
  for (const { startMs, endMs, text } of phrasesByClip.flat()) {
    if (text) clock.setTimeout(() => device.speak(text, endMs - startMs), startMs);
  }
  await clock.advance(samples.length / SAMPLES_PER_MS);
}

function scaleToLevel(samples: Float32Array, levelDb: number): Float32Array {
  const gain = 10 ** ((levelDb - measureVolumeDb(samples)) / 20);
  return samples.map((sample) => sample * gain);
}

function sliceByTime(samples: Float32Array, startMs = 0, endMs = 0): Float32Array {
  return samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
}

function trimSilence(clip: SpeechClip): SpeechClip {
  const phrases = findPhrases(clip, 0);
  return {
    ...clip,
    samples: sliceByTime(clip.samples, phrases[0]?.startMs, phrases.at(-1)?.endMs),
  };
}

/** Divides the words among the phrases in proportion to their durations. */
function findPhrases({ samples, transcript }: SpeechClip, offsetMs: number): Phrase[] {
  const levelsDb = Array.from({ length: samples.length / SAMPLES_PER_MS / WINDOW_MS }, (_, index) =>
    measureVolumeDb(sliceByTime(samples, index * WINDOW_MS, (index + 1) * WINDOW_MS)),
  );
  const thresholdDb = Math.max(...levelsDb) - SPEECH_RANGE_DB;
  const ranges: Omit<Phrase, 'text'>[] = [];
  for (const [index, levelDb] of levelsDb.entries()) {
    if (levelDb < thresholdDb) continue;
    const startMs = offsetMs + index * WINDOW_MS;
    const range = ranges.at(-1);
    if (range && startMs - range.endMs < MIN_PAUSE_MS) range.endMs = startMs + WINDOW_MS;
    else ranges.push({ startMs, endMs: startMs + WINDOW_MS });
  }

  const remainingWords = transcript.split(' ');
  let remainingMs = ranges.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
  return ranges.map(({ startMs, endMs }) => {
    const wordCount = Math.round((remainingWords.length * (endMs - startMs)) / remainingMs);
    remainingMs -= endMs - startMs;
    return { startMs, endMs, text: remainingWords.splice(0, wordCount).join(' ') };
  });
}

// node dev/speech/phone-endpointing-main.ts FIXTURES_DIRECTORY
// Plays two sentences and two single words over each noise to the phone adapters. It is not in
// `benchmarks/`, because the adapters bring Expo's global types, which conflict with Node's.
import { join } from 'node:path';
import { getPercentile, type BenchmarkResult } from '../../benchmarks/benchmark.ts';
import { readFixtures } from '../../benchmarks/speech/fixtures.ts';
import { SYSTEM_BEHAVIORS, type SystemBehavior } from './fake-recognition-module.ts';
import {
  mixSpeechWithNoise,
  playNoisySpeech,
  type NoisySpeech,
  type SpeechClip,
} from './noisy-speech.ts';
import { startPhoneListener } from './phone-listener.ts';
import { readWav } from './read-wav.ts';

const SYSTEM_NAMES = ['iOS 17', 'Android with segments'] as const;
const SIGNAL_TO_NOISE_RATIOS_DB = [30, 15, 8];
/** The gap between two clips grows with each noise, so that it coincides with no single timeout. */
const MIN_GAP_MS = 2000;
const GAP_STEP_MS = 50;
const RESULT_DELAY_MS = 300;

interface Outcome {
  /** From the end of the speech; null unless it became exactly one utterance with all its words. */
  delayMs: number | null;
  hasLostWords: boolean;
}

const [fixturesDirectory] = process.argv.slice(2);
if (!fixturesDirectory) throw new Error('Missing argument FIXTURES_DIRECTORY');
const clipsByKind = ['sentence', 'word'].map((kind) => readClips(fixturesDirectory, kind));
const noises = readClips(fixturesDirectory, 'noise');

const results: BenchmarkResult = {};
for (const systemName of SYSTEM_NAMES) {
  for (const signalToNoiseDb of SIGNAL_TO_NOISE_RATIOS_DB) {
    const outcomes: Outcome[] = [];
    for (const [noiseIndex, { samples: noise }] of noises.entries()) {
      const clips = [2 * noiseIndex, 2 * noiseIndex + 1].flatMap((index) =>
        clipsByKind.flatMap((kindClips) => kindClips[index % kindClips.length] ?? []),
      );
      const gapMs = MIN_GAP_MS + noiseIndex * GAP_STEP_MS;
      const speech = mixSpeechWithNoise(clips, { noise, signalToNoiseDb, gapMs });
      outcomes.push(...(await measureOutcomes(SYSTEM_BEHAVIORS[systemName], speech)));
    }
    results[`${systemName}, ${signalToNoiseDb} dB`] = summarizeOutcomes(outcomes);
  }
}
console.table(results);

function readClips(directory: string, expectedKind: string): SpeechClip[] {
  return readFixtures(directory)
    .filter(({ kind }) => kind === expectedKind)
    .map(({ file, transcript }) => ({ transcript, samples: readWav(join(directory, file)) }));
}

async function measureOutcomes(behavior: SystemBehavior, speech: NoisySpeech): Promise<Outcome[]> {
  const phone = startPhoneListener(behavior, { resultDelayMs: RESULT_DELAY_MS });
  const startedAt = phone.clock.now();
  await playNoisySpeech(phone, speech);
  return speech.phrasesByClip.map((phrases) => {
    const expectedText = phrases.flatMap(({ text }) => text || []).join(' ');
    const speechEndedAt = startedAt + (phrases.at(-1)?.endMs ?? 0);
    const utterances = phone.utterances.filter(
      (utterance) =>
        utterance.startedAt < speechEndedAt &&
        utterance.deliveredAt > startedAt + (phrases[0]?.startMs ?? 0),
    );
    const exactUtterance = utterances.find(({ transcript }) => transcript === expectedText);
    const actualText = utterances.map(({ transcript }) => transcript).join(' ');
    return {
      delayMs: exactUtterance ? exactUtterance.deliveredAt - speechEndedAt : null,
      hasLostWords: !` ${actualText} `.includes(` ${expectedText} `),
    };
  });
}

function summarizeOutcomes(outcomes: Outcome[]): BenchmarkResult {
  const delaysMs = outcomes.flatMap(({ delayMs }) => delayMs ?? []);
  return {
    utteranceCount: outcomes.length,
    exactCount: delaysMs.length,
    lostWordsCount: outcomes.filter(({ hasLostWords }) => hasLostWords).length,
    medianDelayMs: getPercentile(delaysMs, 0.5),
    maxDelayMs: getPercentile(delaysMs, 1),
  };
}

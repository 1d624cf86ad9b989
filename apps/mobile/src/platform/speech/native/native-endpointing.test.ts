import { describe, expect, test } from 'vitest';
import { createSeededRandom } from '../../../../../../dev/simulation/seeded-random.ts';
import { createSilence, readClip } from '../../../../../../dev/speech/clips.ts';
import { SYSTEM_BEHAVIORS } from '../../../../../../dev/speech/fake-recognition-module.ts';
import { mixSpeechWithNoise, playNoisySpeech } from '../../../../../../dev/speech/noisy-speech.ts';
import { startPhoneListener } from '../../../../../../dev/speech/phone-listener.ts';
import { SAMPLE_RATE } from '../web/audio-format.ts';

const TRANSCRIPTS = ['run the tests', 'approve', 'undo the last change and try again'];
const CLIPS = TRANSCRIPTS.map((transcript) => ({
  transcript,
  samples: readClip(transcript.replaceAll(' ', '-')),
}));

function createNoise(durationMs, getGain = () => 1) {
  const random = createSeededRandom(1);
  return createSilence(durationMs).map(
    (_, index) => getGain((1000 * index) / SAMPLE_RATE) * (random.getInteger(2001) / 1000 - 1),
  );
}

const STEADY_NOISE = createNoise(1000);
const mixClips = (options, clips = CLIPS) =>
  mixSpeechWithNoise(clips, { noise: STEADY_NOISE, signalToNoiseDb: 15, gapMs: 1800, ...options });
const getTranscripts = ({ utterances }) => utterances.map(({ transcript }) => transcript);

describe.each(Object.entries(SYSTEM_BEHAVIORS))('%s', (_name, behavior) => {
  async function transcribe(speech, deviceSettings) {
    const phone = startPhoneListener(behavior, { resultDelayMs: 300, ...deviceSettings });
    await playNoisySpeech(phone, speech);
    return getTranscripts(phone);
  }

  test.each([100, 1500])(
    'separates utterances after noise rises 15 dB at %i ms',
    async (timeMs) => {
      const speech = mixClips();
      const quietSamples = speech.samples.subarray(0, ((timeMs + 100) * SAMPLE_RATE) / 1000);
      quietSamples.set(quietSamples.map((sample) => sample * 0.18));
      expect(await transcribe(speech)).toEqual(TRANSCRIPTS);
    },
  );

  test('separates utterances despite a peak every 600 ms', async () => {
    const noise = createNoise(600, (timeMs) => (timeMs >= 85 && timeMs < 95 ? 1 : 0.02));
    expect(await transcribe(mixClips({ noise }))).toEqual(TRANSCRIPTS);
  });

  test('separates utterances in noise that fluctuates like speech', async () => {
    const noise = createNoise(700, (timeMs) => (timeMs < 400 ? 1 : 0.05));
    expect(await transcribe(mixClips({ noise, gapMs: 3000 }))).toEqual(TRANSCRIPTS);
  });

  test('delivers speech that is 8 dB above the noise', async () => {
    expect(await transcribe(mixClips({ signalToNoiseDb: 8 }))).toEqual(TRANSCRIPTS);
  });

  test('waits for results that arrive 1 s late', async () => {
    const speech = mixClips({ gapMs: 2500 });
    expect(await transcribe(speech, { resultDelayMs: 1000 })).toEqual(TRANSCRIPTS);
  });

  test('joins 40 s of speech across pauses of 700 ms', async () => {
    const clips = Array(15).fill(CLIPS[2]);
    expect(await transcribe(mixClips({ signalToNoiseDb: 30, gapMs: 700 }, clips))).toEqual([
      clips.map(({ transcript }) => transcript).join(' '),
    ]);
  });
});

describe('with exact volumes', () => {
  async function startListening(listenerSettings) {
    const phone = startPhoneListener(SYSTEM_BEHAVIORS['iOS 17'], {}, listenerSettings);
    /** A sound with a dip in every fifth frame, over noise of -50 dBFS. */
    const setVolume = (volumeDb) =>
      phone.device.playSamples(
        createNoise(4000, (timeMs) => 10 ** ((timeMs % 500 < 400 ? volumeDb : -50) / 20)),
      );
    async function say(text, volumeDb, silenceMs = 3000) {
      setVolume(volumeDb);
      await phone.clock.advance(text ? phone.device.speak(text) : 500);
      setVolume(-50);
      await phone.clock.advance(silenceMs);
    }
    await say('', -50);
    return { ...phone, say };
  }

  test.each([
    ['low', []],
    ['medium', ['fix the type error in the user service']],
  ])('sensitivity %s gives %j for words 8 dB above the noise', async (sensitivity, expected) => {
    const phone = await startListening({ sensitivity });
    await phone.say('fix the type error in the user service', -42);
    expect(getTranscripts(phone)).toEqual(expected);
  });

  test('joins speech across a pause of 800 ms, and hears the first word 500 ms after its end', async () => {
    const phone = await startListening();
    await phone.say('open the parser', -20, 800);
    await phone.say('and its tests', -20, 1400);
    await phone.say('run them', -20);
    expect(getTranscripts(phone)).toEqual(['open the parser and its tests', 'run them']);
  });

  test('discards a sound without words, and keeps the session running', async () => {
    const { say, events, device } = await startListening();
    await say('', -20);
    expect(events.flatMap(({ reason }) => reason ?? [])).toEqual(['noise']);
    expect(device.startCalls).toHaveLength(1);
  });
});

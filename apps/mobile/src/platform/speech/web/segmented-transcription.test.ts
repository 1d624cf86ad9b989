import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { FRAME_DURATION_MS } from './audio-format.ts';
import { createSegmentedTranscription } from './segmented-transcription.ts';

const PAUSE_FRAME_COUNT = 6;

/** Each speech frame holds its own number as its only sample, and the fake model lists them. */
function transcribeSamples({ samples }) {
  return samples.filter(Boolean).join(' ');
}

function createSpeaker({ prefersSpeed = false } = {}) {
  const requests = [];
  const words = [];
  const transcription = createSegmentedTranscription({
    async transcribe(request) {
      requests.push(request);
      return { transcript: transcribeSamples(request), isUncertain: request.isShortUtterance };
    },
    hints: { vocabulary: [], expectsDecision: true, prefersSpeed },
    onTranscript: () => undefined,
  });
  const speech = { startedAt: 0, endedAt: 0 };
  let endedAt = 0;

  async function speak(speechFrameCount, silentFrameCount) {
    for (let index = 0; index < speechFrameCount + silentFrameCount; index++) {
      endedAt += FRAME_DURATION_MS;
      const word = index < speechFrameCount ? words.push(words.length + 1) : 0;
      if (word) speech.endedAt = endedAt;
      transcription.addFrame({
        samples: Float32Array.of(word),
        endedAt,
        volumeDb: word ? -20 : -70,
        speechProbability: word ? 1 : 0,
      });
      transcription.trackSpeech({ ...speech }, index >= speechFrameCount + PAUSE_FRAME_COUNT);
      await Promise.resolve();
    }
  }
  return { requests, words, speak, finish: () => transcription.finish(speech) };
}

test('transcribes every frame of any speech once, in segments of bounded length', async () => {
  const phrase = fc.tuple(fc.integer({ min: 1, max: 600 }), fc.nat(28));
  await fc.assert(
    fc.property(fc.array(phrase, { minLength: 1 }), fc.boolean(), async (phrases, prefersSpeed) => {
      const { requests, words, speak, finish } = createSpeaker({ prefersSpeed });
      for (const frameCounts of phrases) await speak(...frameCounts);
      expect((await finish()).transcript).toBe(words.join(' '));
      const frameCount = Math.max(...requests.map(({ samples }) => samples.length));
      expect(frameCount * FRAME_DURATION_MS).toBeLessThan(9000);
      const mismatchedRequests = requests.filter(
        (request) => !transcribeSamples(request).startsWith(request.confirmedText),
      );
      expect(mismatchedRequests).toEqual([]);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('recognizes during the final silence, so that finishing needs no inference', async () => {
  const { requests, speak, finish } = createSpeaker();
  await speak(20, 28);
  expect(requests).toMatchObject([{ isShortUtterance: true }]);
  expect(await finish()).toMatchObject({ isUncertain: true });
  expect(requests).toHaveLength(1);
});

test('leaves only the last 3 s of a long segment to decode in the final silence', async () => {
  const { requests, words, speak } = createSpeaker();
  await speak(210, 28);
  const confirmedWordCount = requests.at(-1).confirmedText.split(' ').length;
  expect((words.length - confirmedWordCount) * FRAME_DURATION_MS).toBeLessThan(3000);
});

test('with prefersSpeed, recognizes only the last phrase, from a draft', async () => {
  const { requests, speak } = createSpeaker({ prefersSpeed: true });
  await speak(70, 8);
  await speak(70, 28);
  expect(transcribeSamples(requests.at(-1))).toMatch(/^71 .* 140$/);
  expect(requests.at(-1).draftText).toMatch(/^71 72 /);
});

test('does not search the last word of a long utterance for a decision', async () => {
  const { requests, speak } = createSpeaker();
  await speak(150, 20);
  await speak(15, 28);
  expect(requests.at(-1).isShortUtterance).toBe(false);
});

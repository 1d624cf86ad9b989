import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { advanceEndpointer, createEndpointerState, getDeadline } from './endpointer.ts';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

/** Feeds `[activity, durationMs]` runs in frames of `frameMs`, and stops at the endpoint. */
function runFrames(runs, frameMs = 10, initialState = createEndpointerState(0)) {
  let state = initialState;
  let time = state.lastFrameAt ?? 0;
  for (const [activity, durationMs] of runs) {
    for (const runEnd = time + durationMs; time < runEnd && state.phase.name !== 'ended';) {
      const startedAt = time;
      time = Math.min(runEnd, time + frameMs);
      state = advanceEndpointer(state, { type: 'frame', activity, startedAt, endedAt: time });
    }
  }
  return state;
}

const createAboveRun = (durationMs) => ['above', durationMs];
const createNearRun = (durationMs) => ['near', durationMs];
const createBelowRun = (durationMs) => ['below', durationMs];

describe('with frames', () => {
  test('starts after 200 ms above the threshold', () => {
    expect(runFrames([createBelowRun(100), createAboveRun(190)]).phase.name).toBe('waiting');
    expect(runFrames([createBelowRun(100), createAboveRun(200)]).phase.speech).toEqual({
      startedAt: 100,
      endedAt: 300,
    });
  });

  test('ends after 900 ms below the threshold', () => {
    expect(runFrames([createAboveRun(500), createBelowRun(890)]).phase.name).toBe('speech');
    expect(runFrames([createAboveRun(500), createBelowRun(900)]).phase.reason).toBe('silence');
  });

  test('discards speech under 300 ms, measured with hysteresis', () => {
    expect(runFrames([createAboveRun(290), createBelowRun(900)]).phase.reason).toBe('tooShort');
    expect(
      runFrames([createNearRun(40), createAboveRun(200), createNearRun(60), createBelowRun(900)])
        .phase.reason,
    ).toBe('silence');
  });

  test.each([
    [3000, false, false],
    [1000, true, false],
    [3000, true, true],
  ])(
    '100 ms after %i ms of speech with prefersSpeed %s, isPaused is %s',
    (speechMs, prefersSpeed, isPaused) => {
      const runs = [createAboveRun(speechMs), createBelowRun(100)];
      expect(runFrames(runs, 10, createEndpointerState(0, { prefersSpeed })).phase).toMatchObject({
        isPaused,
      });
    },
  );

  test('never starts in the hysteresis band', () => {
    expect(runFrames([createNearRun(5000)]).phase.name).toBe('waiting');
  });

  test('ends 10 s after the last new word although the signal continues', () => {
    const state = advanceEndpointer(runFrames([createAboveRun(5000)]), {
      type: 'words',
      time: 5000,
    });
    expect(runFrames([createAboveRun(60_000)], 10, state)).toMatchObject({
      lastFrameAt: 15_000,
      phase: { reason: 'newWordTimeout' },
    });
  });

  test('ends at the deadline between two frames, unless the frames are behind', () => {
    const deadline = { type: 'deadline', time: 1400 };
    const getPhaseName = (silenceMs) =>
      advanceEndpointer(runFrames([createAboveRun(500), createBelowRun(silenceMs)]), deadline).phase
        .name;
    expect(getPhaseName(850)).toBe('ended');
    expect(getPhaseName(400)).toBe('speech');
  });

  test('discards words that were spoken below the threshold', () => {
    const state = advanceEndpointer(runFrames([createBelowRun(3000)]), {
      type: 'words',
      time: 3000,
    });
    expect(runFrames([createBelowRun(900)], 10, state).phase.reason).toBe('belowThreshold');
  });

  test('dates an utterance from the subthreshold words that its transcript contains', () => {
    const state = advanceEndpointer(runFrames([createBelowRun(3000)]), {
      type: 'words',
      time: 3000,
    });
    expect(
      runFrames([createBelowRun(500), createAboveRun(400)], 10, state).phase.speech.startedAt,
    ).toBe(2000);
  });

  test('joins any speech whose pauses are under 900 ms, at any frame duration', async () => {
    const phrase = fc.tuple(fc.integer({ min: 1, max: 899 }), fc.integer({ min: 1, max: 900 }));
    const frameDuration = fc.integer({ min: 10, max: 200 });
    await fc.assert(
      fc.property(fc.array(phrase, { maxLength: 4 }), frameDuration, (phrases, frameMs) => {
        const runs = [
          createAboveRun(300),
          ...phrases.flatMap(([a, b]) => [createBelowRun(a), createAboveRun(b)]),
        ];
        const endedAt = runs.reduce((sum, [, durationMs]) => sum + durationMs, 0);
        const { phase, lastFrameAt } = runFrames([...runs, createBelowRun(2000)], frameMs);
        expect(phase).toEqual({
          name: 'ended',
          reason: 'silence',
          speech: { startedAt: 0, endedAt },
        });
        expect(lastFrameAt - endedAt).toBeGreaterThanOrEqual(900);
        expect(lastFrameAt - endedAt).toBeLessThan(900 + frameMs);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ignores any series of bursts under 200 ms', async () => {
    const burst = fc.tuple(fc.integer({ min: 1, max: 199 }), fc.integer({ min: 1, max: 2000 }));
    await fc.assert(
      fc.property(fc.array(burst), (bursts) => {
        const runs = bursts.flatMap(([burstMs, gapMs]) => [
          createAboveRun(burstMs),
          createBelowRun(gapMs),
        ]);
        expect(runFrames(runs).phase.name).toBe('waiting');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('leaves the speech phase after any signal that is followed by 900 ms of silence', async () => {
    const run = fc.tuple(fc.constantFrom('above', 'near', 'below'), fc.nat(1500));
    await fc.assert(
      fc.property(fc.array(run), (runs) => {
        expect(runFrames([...runs, createBelowRun(900)]).phase.name).not.toBe('speech');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('without frames', () => {
  test('ends when the transcript is unchanged for 900 ms', () => {
    const state = [5000, 5800, 6600]
      .map((time) => ({ type: 'words', time }))
      .reduce(advanceEndpointer, createEndpointerState(0));
    expect(getDeadline(state)).toBe(7500);
    expect(advanceEndpointer(state, { type: 'deadline', time: 7500 }).phase).toEqual({
      name: 'ended',
      reason: 'silence',
      speech: { startedAt: 4000, endedAt: 6600 },
    });
  });

  test('never dates an utterance before the capture', () => {
    const state = advanceEndpointer(createEndpointerState(4500), { type: 'words', time: 5000 });
    expect(state.phase.speech.startedAt).toBe(4500);
  });
});

describe('with a streaming engine', () => {
  const initialState = createEndpointerState(0, { isStreaming: true });
  const addWords = (state, isResultPending = false) =>
    [
      { type: 'resultStatus', isResultPending },
      { type: 'words', time: state.lastFrameAt },
    ].reduce(advanceEndpointer, state);

  test('ends 2 s after the last new word although the signal continues', () => {
    const state = addWords(runFrames([createAboveRun(1000)], 100, initialState));
    expect(runFrames([createAboveRun(60_000)], 100, state)).toMatchObject({
      lastFrameAt: 3000,
      phase: { reason: 'newWordTimeout' },
    });
  });

  test.each([
    [false, 1900],
    [true, 3000],
  ])('with isResultPending %s, ends 1 s of speech at %i ms', (isResultPending, expectedTime) => {
    const state = addWords(runFrames([createAboveRun(1000)], 100, initialState), isResultPending);
    expect(runFrames([createBelowRun(60_000)], 100, state).lastFrameAt).toBe(expectedTime);
  });

  test('dates late words from the signal in the hysteresis band before them', () => {
    const runs = [createBelowRun(3000), createNearRun(400), createBelowRun(1000)];
    expect(addWords(runFrames(runs, 100, initialState)).phase.speech).toEqual({
      startedAt: 3000,
      endedAt: 3400,
    });
  });

  test('discards words whose signal is a single frame', () => {
    const state = addWords(runFrames([createNearRun(100)], 100, initialState));
    expect(runFrames([createBelowRun(900)], 100, state).phase.reason).toBe('tooShort');
  });
});

import { afterEach, expect, test, vi } from 'vitest';
import { readWithTrackProcessor } from './track-reader.ts';

const CHUNK_DURATION_MS = 10;

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

/** Reads stereo chunks with a silent first channel, each at `getArrivalTime(chunkEndMs)`. */
async function readFrames(durationMs, getArrivalTime) {
  vi.useFakeTimers({ now: 0, toFake: ['Date', 'performance'] });
  const { readable, writable } = new TransformStream();
  vi.stubGlobal(
    'MediaStreamTrackProcessor',
    class {
      readable = readable;
    },
  );
  const frames = [];
  const onFrame = (frame) => frames.push({ ...frame, ageMs: performance.now() - frame.endedAt });
  void readWithTrackProcessor({}, { onFrame, onStatus: () => undefined });
  const writer = writable.getWriter();
  for (let startMs = 0; startMs < durationMs; startMs += CHUNK_DURATION_MS) {
    vi.advanceTimersByTime(
      Math.round(getArrivalTime(startMs + CHUNK_DURATION_MS)) - performance.now(),
    );
    const { promise: closed, resolve: close } = Promise.withResolvers();
    await writer.write({
      timestamp: 5e9 + startMs * 1000,
      duration: CHUNK_DURATION_MS * 1000,
      sampleRate: 16_000,
      numberOfFrames: 160,
      numberOfChannels: 2,
      copyTo: (samples, { planeIndex }) => samples.fill(planeIndex),
      close,
    });
    await closed;
  }
  return frames;
}

test('dates the frames that waited for a busy main thread by their capture', async () => {
  const frames = await readFrames(3500, (endMs) => (endMs > 100 ? Math.max(endMs, 3000) : endMs));
  const errorsMs = frames.map(({ endedAt }, index) => endedAt - 32 * (index + 1));
  expect(Math.min(...errorsMs)).toBe(0);
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(1);
});

test('does not date frames ever earlier when the clock of the device is slow', async () => {
  const frames = await readFrames(10_000, (endMs) => endMs * 1.01);
  expect(frames.at(-1).ageMs).toBeLessThanOrEqual(CHUNK_DURATION_MS);
});

test('dates frames correctly after a sleep during which the timestamps stood still', async () => {
  const frames = await readFrames(500, (endMs) => (endMs > 100 ? endMs + 3_600_000 : endMs));
  expect(frames.at(-1).ageMs).toBeLessThanOrEqual(CHUNK_DURATION_MS);
});

test('mixes the channels', async () => {
  const frames = await readFrames(100, (endMs) => endMs);
  expect(frames.at(-1).samples[0]).toBeCloseTo(0.5);
});

import { systemClock } from '@voice-coding/protocol';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPlayback } from './playback.ts';
import { superviseOutput } from './supervise-output.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function speakSupervised(startEngine, text = 'Done.', rate = 1) {
  const synthesizer = { speak: () => createPlayback(startEngine) };
  return superviseOutput({ synthesizer }, systemClock).synthesizer.speak(text, { rate });
}

test('stops and fails a playback that never reports its end', async () => {
  const stopEngine = vi.fn();
  const { result } = speakSupervised(() => stopEngine);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(await result).toBe('failed');
  expect(stopEngine).toHaveBeenCalledOnce();
});

test('lets a slow voice finish a sentence of digits', async () => {
  const { result } = speakSupervised(
    (settle) => systemClock.setTimeout(() => settle('completed'), 16_000),
    '777,777,777,777',
    0.5,
  );
  await vi.advanceTimersByTimeAsync(16_000);
  expect(await result).toBe('completed');
  expect(vi.getTimerCount()).toBe(0);
});

test('fails a playback whose engine throws', async () => {
  const { result } = speakSupervised(() => {
    throw new Error('engine is not initialized');
  });
  expect(await result).toBe('failed');
});

test('stops the engine once', async () => {
  const stopEngine = vi.fn();
  const playback = speakSupervised(() => stopEngine);
  playback.stop();
  playback.stop();
  expect(await playback.result).toBe('stopped');
  expect(stopEngine).toHaveBeenCalledOnce();
});

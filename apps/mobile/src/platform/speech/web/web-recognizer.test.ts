import { expect, test, vi } from 'vitest';
import { createVirtualClock } from '../../../../../../dev/simulation/virtual-clock.ts';
import { createFakeMicrophone } from '../../../../../../dev/speech/fake-microphone.ts';
import { createWebRecognizer, MODEL_RETENTION_MS } from './web-recognizer.ts';

function createRecognizer({ loadDurationMs = 0 } = {}) {
  const clock = createVirtualClock();
  const release = vi.fn();
  const loadModels = vi.fn(
    () => new Promise((resolve) => clock.setTimeout(() => resolve({ release }), loadDurationMs)),
  );
  const recognizer = createWebRecognizer({ ...createFakeMicrophone(clock), loadModels, clock });

  /** Opens the microphone for `durationMs`, and resolves with the last status. */
  async function openMicrophoneFor(durationMs) {
    const onAvailability = vi.fn();
    const close = recognizer.open('en-US', onAvailability);
    await clock.advance(durationMs);
    close();
    return onAvailability.mock.lastCall[0].status;
  }
  return { clock, release, loadModels, openMicrophoneFor };
}

test('keeps the models while the microphone is open or briefly closed', async () => {
  const { clock, release, loadModels, openMicrophoneFor } = createRecognizer();
  await openMicrophoneFor(100);
  await clock.advance(MODEL_RETENTION_MS - 1);
  expect(await openMicrophoneFor(MODEL_RETENTION_MS + 1)).toBe('ready');
  expect(loadModels).toHaveBeenCalledOnce();
  expect(release).not.toHaveBeenCalled();
});

test('releases the models after the retention time, and loads them at the next opening', async () => {
  const { clock, release, loadModels, openMicrophoneFor } = createRecognizer();
  await openMicrophoneFor(100);
  await clock.advance(MODEL_RETENTION_MS);
  expect(release).toHaveBeenCalledOnce();
  expect(await openMicrophoneFor(100)).toBe('ready');
  expect(loadModels).toHaveBeenCalledTimes(2);
});

test('releases models that finish loading after the retention time', async () => {
  const { clock, release, openMicrophoneFor } = createRecognizer({
    loadDurationMs: 1.5 * MODEL_RETENTION_MS,
  });
  expect(await openMicrophoneFor(100)).toBe('loading');
  await clock.advance(2 * MODEL_RETENTION_MS);
  expect(release).toHaveBeenCalledOnce();
});

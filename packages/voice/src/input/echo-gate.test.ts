import { expect, test } from 'vitest';
import { createEchoGate } from './echo-gate.ts';

const FRAME_DURATION_MS = 100;

/** An engine like a phone's, which reports volumes and words but no speech probability. */
function startVolumeOnlyCapture() {
  let emit;
  let time = 0;
  const events = [];
  const gate = createEchoGate({ startCapture: (_hints, onEvent) => void (emit = onEvent) });
  gate.setMode('armed');
  gate.recognizer.startCapture({}, (event) => events.push(event));

  /** Returns how many of the frames have passed as speech. */
  function addFrames(volumeDb, count) {
    events.length = 0;
    for (let index = 0; index < count; index++) {
      const frame = { startedAt: time, endedAt: (time += FRAME_DURATION_MS), volumeDb };
      emit({ type: 'frame', frame });
    }
    return events.filter(({ frame }) => frame.speechProbability === 1).length;
  }
  return { gate, events, emit, addFrames };
}

test('passes nothing during the first 3 s', () => {
  const { addFrames } = startVolumeOnlyCapture();
  addFrames(-50, 20);
  expect(addFrames(-20, 5)).toBe(0);
});

test('passes 200 ms at 10 dB above the history, but no click and no quieter sound', () => {
  const { addFrames } = startVolumeOnlyCapture();
  addFrames(-50, 100);
  expect(addFrames(-20, 1) + addFrames(-50, 10) + addFrames(-42, 2) + addFrames(-50, 10)).toBe(0);
  expect(addFrames(-30, 2)).toBe(2);
});

test('withholds words from blocked audio, and counts them as echo', () => {
  const { gate, events, emit } = startVolumeOnlyCapture();
  expect(gate.hasEcho()).toBe(false);
  emit({ type: 'transcript', transcript: 'all tests pass' });
  emit({ type: 'interruption' });
  expect(events).toEqual([{ type: 'interruption' }]);
  expect(gate.hasEcho()).toBe(true);
});

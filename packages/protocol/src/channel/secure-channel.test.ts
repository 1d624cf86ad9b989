import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryLink } from '../../../../dev/network/memory-link.ts';
import { createVirtualClock } from '../../../../dev/simulation/virtual-clock.ts';
import {
  CHUNK_BYTES,
  HEARTBEAT_TIMEOUT_MS,
  MAX_FRAME_BYTES,
  SEND_WINDOW_BYTES,
} from '../limits.ts';
import { systemRandomSource as random } from '../system-runtime.ts';
import { serializePayload } from './payloads.ts';
import { portablePrimitives } from './primitives.ts';
import { createSecureChannel } from './secure-channel.ts';

const MAX_PAYLOAD_BYTES = 4 * SEND_WINDOW_BYTES;

/** `transformFrame` maps each of the sender's frames to the frames that arrive. */
function connectChannels(transformFrame = (frame) => [frame]) {
  const clock = createVirtualClock();
  const sentFrames = [];
  const link = createMemoryLink(clock, (json, direction) => {
    if (direction === 'toClient') return [{ json, delayMs: 0 }];
    sentFrames.push(JSON.parse(json));
    return transformFrame(JSON.parse(json)).map((frame) => ({
      json: JSON.stringify(frame),
      delayMs: 0,
    }));
  });

  function createPeer(socket, sendKey, receiveKey) {
    const peer = { texts: [], faults: [], isClosed: false };
    const channel = createSecureChannel({
      socket,
      keys: { sendKey, receiveKey },
      primitives: portablePrimitives,
      clock,
      random,
      maxPayloadBytes: MAX_PAYLOAD_BYTES,
      scheduleFlush: queueMicrotask,
      onPayload: ({ text }) => peer.texts.push(text),
      onFault: (fault) => peer.faults.push(fault),
      onClose: () => (peer.isClosed = true),
    });
    return Object.assign(peer, {
      sendText: (text) => channel.send(serializePayload({ type: 'text', text })),
      sendUrgentText: (text) => channel.sendUrgent(serializePayload({ type: 'text', text })),
    });
  }

  const [firstKey, secondKey] = [random.getBytes(32), random.getBytes(32)];
  const sender = createPeer(link.clientSocket, firstKey, secondKey);
  const receiver = createPeer(link.companionSocket, secondKey, firstKey);

  async function sendSeparately(...texts) {
    for (const text of texts) {
      sender.sendText(text);
      await clock.advance(0);
    }
  }

  return { clock, link, sender, receiver, sentFrames, sendSeparately };
}

test('delivers payloads of any size once and in order, in frames within the size limit', async () => {
  const length = fc.oneof(
    fc.nat(50),
    fc.integer({ min: CHUNK_BYTES - 99, max: CHUNK_BYTES }),
    fc.nat(5 * CHUNK_BYTES),
  );
  const text = fc
    .tuple(fc.constantFrom('a', '\n', '测', '😀'), length)
    .map(([unit, count]) => unit.repeat(count));
  await fc.assert(
    fc.asyncProperty(fc.array(text), async (texts) => {
      const { clock, sender, receiver, sentFrames } = connectChannels();
      texts.forEach(sender.sendText);
      await clock.advance(0);
      expect(receiver.texts).toEqual(texts);
      expect(sentFrames.filter((frame) => JSON.stringify(frame).length > MAX_FRAME_BYTES)).toEqual(
        [],
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('combines the payloads of one tick into one frame', async () => {
  const { clock, sender, receiver, sentFrames } = connectChannels();
  ['a', 'b', 'c'].forEach(sender.sendText);
  await clock.advance(0);
  expect(sentFrames).toMatchObject([{ type: 'batch', seq: 1 }]);
  expect(receiver.texts).toEqual(['a', 'b', 'c']);
});

test('lets an urgent payload overtake a large one, but not a small one', async () => {
  const { clock, sender, receiver } = connectChannels();
  ['first', 'large'.padEnd(2 * SEND_WINDOW_BYTES), 'last'].forEach(sender.sendText);
  sender.sendUrgentText('urgent');
  await clock.advance(0);
  expect(receiver.texts.map((text) => text.trim())).toEqual(['first', 'urgent', 'large', 'last']);
});

test('sends no more than the window without a receipt', async () => {
  const { sendSeparately, sentFrames } = connectChannels(() => []);
  await sendSeparately('a'.repeat(3 * SEND_WINDOW_BYTES));
  expect(sentFrames).toHaveLength(SEND_WINDOW_BYTES / CHUNK_BYTES);
});

test('drops a repeated frame as an integrity error and stays open', async () => {
  const { sendSeparately, receiver } = connectChannels((frame) => [frame, frame]);
  await sendSeparately('a', 'b');
  expect(receiver).toMatchObject({
    texts: ['a', 'b'],
    faults: ['integrity error', 'integrity error'],
    isClosed: false,
  });
});

test('closes at the gap that a corrupted frame leaves, without delivering later payloads', async () => {
  const { sendSeparately, sender, receiver } = connectChannels((frame) => [
    frame.seq === 2 ? { ...frame, box: frame.nonce } : frame,
  ]);
  await sendSeparately('a', 'b', 'c');
  expect(receiver).toMatchObject({ texts: ['a'], faults: ['integrity error', 'sequence gap'] });
  expect(sender.isClosed).toBe(true);
});

test('closes when a chunked payload exceeds maxPayloadBytes', async () => {
  const { sendSeparately, receiver } = connectChannels();
  await sendSeparately('a'.repeat(MAX_PAYLOAD_BYTES));
  expect(receiver).toMatchObject({ texts: [], faults: ['invalid payload'], isClosed: true });
});

test('keeps an idle socket open, and closes both ends of a half-open one', async () => {
  const { clock, link, sender, receiver } = connectChannels();
  await clock.advance(10 * HEARTBEAT_TIMEOUT_MS);
  expect([sender.isClosed, receiver.isClosed]).toEqual([false, false]);

  link.blackhole();
  await clock.advance(HEARTBEAT_TIMEOUT_MS);
  expect(sender).toMatchObject({ faults: ['heartbeat timeout'], isClosed: true });
  expect(receiver).toMatchObject({ faults: ['heartbeat timeout'], isClosed: true });
});

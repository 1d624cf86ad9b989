import { randomBytes } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLinkShaper, MOBILE_LINK } from '../../../../dev/network/link-shaper.ts';
import { createMemoryLink } from '../../../../dev/network/memory-link.ts';
import { createVirtualClock } from '../../../../dev/simulation/virtual-clock.ts';
import {
  CHUNK_BYTES,
  HEARTBEAT_TIMEOUT_MS,
  MAX_FRAME_BYTES,
  MAX_SEND_WINDOW_BYTES,
} from '../limits.ts';
import { systemRandomSource as random } from '../system-runtime.ts';
import { serializePayload } from './payloads.ts';
import { portablePrimitives } from './primitives.ts';
import { createSecureChannel } from './secure-channel.ts';

const MAX_PAYLOAD_BYTES = 4 * MAX_SEND_WINDOW_BYTES;

const UNLIMITED_LINK = { roundTripMs: 0, bitsPerSecond: Infinity };

/** Deflates to about `byteCount` bytes. */
const createRandomText = (byteCount) => randomBytes(byteCount).toString('base64');

/** `transformFrame` maps each of the sender's frames to the frames that arrive. */
function connectChannels(transformFrame = (frame) => [frame], shape = UNLIMITED_LINK) {
  const clock = createVirtualClock();
  const sentFrames = [];
  const shapers = {
    toClient: createLinkShaper(shape, clock.now),
    toCompanion: createLinkShaper(shape, clock.now),
  };
  const link = createMemoryLink(clock, (json, direction) => {
    const delayMs = shapers[direction](json.length);
    if (direction === 'toClient') return [{ json, delayMs }];
    sentFrames.push(JSON.parse(json));
    return transformFrame(JSON.parse(json)).map((frame) => ({
      json: JSON.stringify(frame),
      delayMs,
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
      sendText: (text, priority) =>
        channel.send(serializePayload({ type: 'text', text }), priority),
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

  /** Returns the virtual time until `text` has arrived, to the next 10 ms. */
  async function measureDeliveryMs(text, priority) {
    const startedAt = clock.now();
    sender.sendText(text, priority);
    while (!receiver.texts.includes(text) && !receiver.isClosed) await clock.advance(10);
    return clock.now() - startedAt;
  }

  return { clock, link, sender, receiver, sentFrames, sendSeparately, measureDeliveryMs };
}

const connectShapedChannels = (shape) => connectChannels(undefined, shape);

test('delivers payloads of any size once and in order per priority, in frames within the size limit', async () => {
  const length = fc.oneof(
    fc.nat(50),
    fc.integer({ min: CHUNK_BYTES - 99, max: CHUNK_BYTES }),
    fc.nat(5 * CHUNK_BYTES),
  );
  const text = fc
    .tuple(fc.constantFrom('a', '\n', '测', '😀'), length)
    .map(([unit, count]) => unit.repeat(count));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom('normal', 'bulk'), text)),
      async (payloads) => {
        const { clock, sender, receiver, sentFrames } = connectChannels();
        const texts = payloads.map((payload) => payload.join(' '));
        payloads.forEach(([priority], index) => sender.sendText(texts[index], priority));
        await clock.advance(0);
        const groupByPriority = (values) => Object.groupBy(values, (value) => value.split(' ')[0]);
        expect(groupByPriority(receiver.texts)).toEqual(groupByPriority(texts));
        expect(
          sentFrames.filter((frame) => JSON.stringify(frame).length > MAX_FRAME_BYTES),
        ).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});

test('combines the payloads of one tick into one frame', async () => {
  const { clock, sender, receiver, sentFrames } = connectChannels();
  for (const text of ['a', 'b', 'c']) sender.sendText(text);
  await clock.advance(0);
  expect(sentFrames).toMatchObject([{ type: 'batch', seq: 1 }]);
  expect(receiver.texts).toEqual(['a', 'b', 'c']);
});

test('lets an urgent payload overtake a large one, but not a small one', async () => {
  const { clock, sender, receiver } = connectChannels();
  const largeText = createRandomText(2 * MAX_SEND_WINDOW_BYTES);
  for (const text of ['first', largeText, 'last']) sender.sendText(text);
  sender.sendText('urgent', 'urgent');
  await clock.advance(0);
  expect(receiver.texts).toEqual(['first', 'urgent', largeText, 'last']);
});

test('sends no more than the window without a receipt', async () => {
  const { sendSeparately, sentFrames } = connectChannels(() => []);
  await sendSeparately(createRandomText(3 * MAX_SEND_WINDOW_BYTES));
  expect(sentFrames.length).toBeGreaterThan(0);
  expect(JSON.stringify(sentFrames).length).toBeLessThan(MAX_SEND_WINDOW_BYTES);
});

test('sends a chunked payload between the chunks of a bulk payload', async () => {
  const { clock, sender, receiver } = connectShapedChannels(MOBILE_LINK);
  const [bulkText, normalText] = [createRandomText(200_000), createRandomText(30_000)];
  sender.sendText(bulkText, 'bulk');
  await clock.advance(1000);
  sender.sendText(normalText);
  await clock.advance(10_000);
  expect(receiver.texts).toEqual([normalText, bulkText]);
});

test.each([
  { ...MOBILE_LINK, maxQueueDelayMs: 500 },
  { roundTripMs: 300, bitsPerSecond: 100_000, maxQueueDelayMs: 1500 },
  { roundTripMs: 600, bitsPerSecond: 1_000_000, maxQueueDelayMs: 700 },
  { roundTripMs: 50, bitsPerSecond: 1_500_000, maxQueueDelayMs: 300 },
])(
  'fills a link of $bitsPerSecond bit/s with a bulk payload, and keeps its queue short',
  async ({ maxQueueDelayMs, ...shape }) => {
    const { clock, sender, sentFrames, measureDeliveryMs } = connectShapedChannels(shape);
    for (let count = 0; count < 3; count++) sender.sendText(createRandomText(600_000), 'bulk');
    await clock.advance(6000);
    sentFrames.length = 0;
    await clock.advance(4000);
    const bitsPerSecond = (8 * JSON.stringify(sentFrames).length) / 4;
    expect(bitsPerSecond).toBeGreaterThan(0.9 * shape.bitsPerSecond);
    expect((await measureDeliveryMs('speech')) - shape.roundTripMs / 2).toBeLessThan(
      maxQueueDelayMs,
    );
  },
);

test.each([
  { roundTripMs: 10, maxRoundTripCount: 7 },
  { roundTripMs: 150, maxRoundTripCount: 8 },
])(
  'opens the window of a fast link with a round trip of $roundTripMs ms',
  async ({ roundTripMs, maxRoundTripCount }) => {
    const { measureDeliveryMs } = connectShapedChannels({
      roundTripMs,
      bitsPerSecond: 1e9,
    });
    const deliveryMs = await measureDeliveryMs(createRandomText(700_000), 'bulk');
    expect(deliveryMs / roundTripMs).toBeLessThan(maxRoundTripCount);
  },
);

test('shrinks the window when the link slows down during a transfer', async () => {
  const shape = { roundTripMs: 150, bitsPerSecond: 4_000_000 };
  const { clock, sender, receiver, measureDeliveryMs } = connectShapedChannels(shape);
  for (let count = 0; count < 3; count++) sender.sendText(createRandomText(600_000), 'bulk');
  await clock.advance(1500);
  shape.bitsPerSecond = MOBILE_LINK.bitsPerSecond;
  await clock.advance(8000);
  expect(await measureDeliveryMs('speech')).toBeLessThan(600);
  expect(receiver.texts.length).toBeLessThan(4);
});

test('closes when a compressed payload inflates past maxPayloadBytes', async () => {
  const { sendSeparately, receiver, sentFrames } = connectChannels();
  await sendSeparately('a'.repeat(MAX_PAYLOAD_BYTES));
  expect(sentFrames).toHaveLength(1);
  expect(receiver).toMatchObject({ texts: [], faults: ['invalid payload'], isClosed: true });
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
  await sendSeparately(createRandomText(2 * MAX_PAYLOAD_BYTES));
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

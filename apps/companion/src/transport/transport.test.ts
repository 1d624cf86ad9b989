import { openSocketIoSocket } from '@voice-coding/client';
import {
  commandDefinitions,
  createHello,
  createSecureChannel,
  PROTOCOL_VERSION,
  serializePayload,
  systemClock,
  systemRandomSource as random,
} from '@voice-coding/protocol';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { pairProxiedDevice } from '../../../../dev/test-companion/proxied-device.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { nodePrimitives as primitives } from './node-primitives.ts';

const encodeRandomBytes = (byteCount) => primitives.encodeBase64(random.getBytes(byteCount));

/** `request` resolves to undefined when the companion closes the socket instead of answering. */
function openRawSocket({ port }) {
  const socket = openSocketIoSocket({ host: '127.0.0.1', port });
  const closed = new Promise((resolve) => socket.onClose(resolve));
  const request = (eventName, message) =>
    Promise.race([new Promise((resolve) => socket.send(eventName, message, resolve)), closed]);
  return { ...socket, closed, request };
}

/** Pairs a device whose messages, in both directions, are added to `recording`. */
async function pairRecordedDevice(companion, recording) {
  function openSocket(address) {
    const socket = openSocketIoSocket(address);
    const recordCalls =
      (handler) =>
      (...values) => {
        recording.push(values);
        handler(...values);
      };
    return {
      ...socket,
      send: recordCalls((name, message, respond) =>
        socket.send(name, message, respond && recordCalls(respond)),
      ),
      setMessageHandler: (handler) => socket.setMessageHandler(recordCalls(handler)),
    };
  }
  return pairProxiedDevice(companion, { openSocket });
}

/** Authenticates with the keys of `device`, but sends whatever it is given. */
async function openRawChannel(companion, { host, storedItems }, onPayload) {
  const { createKeyPair, decodeBase64 } = primitives;
  const secretKey = JSON.parse(storedItems.get(`host.${host.id}.secret-key`)).value;
  const hello = createHello(
    {
      staticKeyPair: createKeyPair(decodeBase64(secretKey)),
      ephemeralKeyPair: createKeyPair(random.getBytes(32)),
    },
    decodeBase64(host.record.getState().publicKey),
  );
  const socket = openRawSocket(companion);
  const channel = createSecureChannel({
    socket,
    keys: hello.readResponse(await socket.request('hello', hello.message)).keys,
    primitives,
    random,
    clock: systemClock,
    maxPayloadBytes: Infinity,
    scheduleFlush: queueMicrotask,
    onPayload,
    onFault: expect.unreachable,
    onClose: () => undefined,
  });
  const send = (payload) => channel.send(serializePayload(payload));
  send({ type: 'resume', afterSeq: 0, logEpoch: null, instanceId: 'raw', sessionIds: [] });
  return { socket, send };
}

async function expectToServe(companion, { host }) {
  expect(await host.channel.request('project.list', {})).toEqual({ projects: [companion.project] });
}

test('exposes no message text, path or PIN on the socket or in the log', async () => {
  const companion = await startTestCompanion();
  const { id: sessionId } = await companion.createSession();
  const recording = [];
  const device = await pairRecordedDevice(companion, recording);
  const pin = await companion.createPin();
  const { host } = await device.client.pair(device.host.record.getState().address, { pin });
  host.outbox.send({ sessionId, text: 'confidential request' });
  await expect
    .poll(() => host.stores.sessions.getState().get(sessionId)?.statusText)
    .toContain('confidential');

  const text = JSON.stringify(recording);
  const decodedValues = text.split('"').map((value) => Buffer.from(value, 'base64').toString());
  expect(text).toContain('user.message');
  for (const secret of ['confidential', companion.project.name, pin]) {
    expect([text, ...decodedValues, companion.readLog()].join('\n')).not.toMatch(
      new RegExp(`\\b${secret}\\b`),
    );
  }
});

test('gives a replayed connection no access, and keeps the original open', async () => {
  const companion = await startTestCompanion();
  const recording = [];
  const device = await pairRecordedDevice(companion, recording);
  const findMessage = (eventName) => recording.find(([name]) => name === eventName)[1];
  const socket = openRawSocket(companion);
  const receivedFrames = [];
  socket.setMessageHandler((_name, frame) => receivedFrames.push(frame));

  expect(await socket.request('hello', findMessage('hello'))).toHaveProperty('proof');
  socket.send('resume', findMessage('resume'));
  await socket.closed;
  expect(receivedFrames).toEqual([]);
  expect(companion.readLog()).toContain('integrity error');
  await expectToServe(companion, device);
});

test('counts a pairing attempt that is never confirmed, also one that started before the lock', async () => {
  const companion = await startTestCompanion();
  await companion.createPin();
  const identityPoint = primitives.encodeBase64(new Uint8Array(32));

  async function startAttempt() {
    const socket = openRawSocket(companion);
    await socket.request('pair.start', { v: PROTOCOL_VERSION, deviceNonce: encodeRandomBytes(16) });
    const keyShare = { share: identityPoint, publicKey: encodeRandomBytes(32) };
    return () => socket.request('pair.exchange', keyShare).finally(socket.close);
  }

  const finishEarlyAttempt = await startAttempt();
  for (let index = 0; index < 5; index++) {
    const finishAttempt = await startAttempt();
    expect(await finishAttempt()).toEqual({ error: 'pairing_failed' });
  }
  expect(await finishEarlyAttempt()).toMatchObject({ error: 'pairing_locked' });
});

test.each([1, PROTOCOL_VERSION + 1])(
  'names its version to a pairing app of version %i',
  async (v) => {
    const socket = openRawSocket(await startTestCompanion());
    expect(await socket.request('pair.start', { v })).toEqual({
      error: 'version_mismatch',
      v: PROTOCOL_VERSION,
    });
  },
);

test('keeps serving after arbitrary messages before authentication', async () => {
  const companion = await startTestCompanion();
  const device = await pairProxiedDevice(companion);
  await companion.createPin();
  const eventName = fc.oneof(
    fc.constantFrom('hello', 'pair.start', 'pair.exchange', 'pair.confirm', 'resume', 'error'),
    fc.string(),
  );
  const plausibleMessage = fc.record({
    v: fc.constant(1),
    hostId: fc.constant(device.host.id),
    deviceNonce: fc.constant(encodeRandomBytes(16)),
    proof: fc.oneof(fc.constant(encodeRandomBytes(96)), fc.jsonValue()),
  });
  const messages = fc.array(fc.tuple(eventName, fc.oneof(fc.jsonValue(), plausibleMessage)), {
    minLength: 1,
  });

  await fc.assert(
    fc.asyncProperty(messages, async (values) => {
      const socket = openRawSocket(companion);
      for (const [name, message] of values) await socket.request(name, message);
      socket.close();
      await expectToServe(companion, device);
    }),
    { seed: 1 },
  );
  expect((await companion.request('device.list', {})).devices).toHaveLength(1);
});

test('keeps serving after arbitrary frames and payloads on an authenticated socket', async () => {
  const companion = await startTestCompanion();
  const device = await pairProxiedDevice(companion);
  const value = fc.oneof(fc.string(), fc.nat(), fc.jsonValue({ maxDepth: 2 }));
  const createPayloads = (type, fieldNames) =>
    fc.record({
      ...Object.fromEntries(fieldNames.map((name) => [name, value])),
      type: fc.constant(type),
      commandId: fc.uuid(),
    });
  const commands = Object.entries(commandDefinitions)
    .filter(([type]) => type !== 'device.unpair')
    .map(([type, { input }]) => createPayloads(type, Object.keys(input.shape)));
  const controlPayloads = ['receipt', 'batch', 'chunk', 'resume', 'ping', 'ack', ''].map((type) =>
    createPayloads(type, ['byteCount', 'payloads', 'isLast']),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.jsonValue(),
      fc.array(fc.oneof(...commands, ...controlPayloads)),
      async (frame, payloads) => {
        const lastAck = Promise.withResolvers();
        const { socket, send } = await openRawChannel(companion, device, ({ commandId }) => {
          if (commandId === 'last') lastAck.resolve();
        });
        for (const payload of [...payloads, { type: 'device.list', commandId: 'last' }]) {
          await send(payload);
          socket.send('batch', frame);
        }
        await Promise.race([lastAck.promise, socket.closed]);
        socket.close();
        await expectToServe(companion, device);
      },
    ),
    { seed: 1 },
  );
  expect(companion.readLog()).not.toContain('command failed');
});

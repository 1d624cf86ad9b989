import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { openSocketIoSocket } from '@voice-coding/client';
import {
  DEVICE_HEADER_NAME,
  HANDSHAKE_TIMEOUT_MS,
  MAX_UNAUTHENTICATED_MESSAGE_BYTES,
} from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { createVirtualClock } from '../../../../dev/simulation/virtual-clock.ts';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';

const host = '127.0.0.1';

function isUpgradeAccepted(port, headers) {
  const upgrade = request({
    host,
    port,
    agent: false,
    path: '/socket.io/?EIO=4&transport=websocket',
    headers: {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': Buffer.alloc(16).toString('base64'),
      ...headers,
    },
  }).end();
  return Promise.race([
    once(upgrade, 'upgrade').then(([, socket]) => socket.destroy().destroyed),
    once(upgrade, 'response').then(() => false),
  ]);
}

async function openTcpSocket(port, localAddress = host) {
  const socket = connect({ host, port, localAddress }).resume();
  const closed = once(socket, 'close');
  await once(socket, 'connect');
  return { socket, closed };
}

test('accepts a loopback Origin or the device header, and nothing else', async () => {
  const { port } = await startTestCompanion();
  for (const [headers, expected] of [
    [{ origin: 'http://localhost:8081' }, true],
    [{ origin: 'http://[::1]:8081' }, true],
    [{ origin: 'http://desk.example:7423', [DEVICE_HEADER_NAME]: '1' }, true],
    [{ origin: 'http://desk.example:7423' }, false],
    [{ origin: 'http://127.0.0.1.example' }, false],
    [{ origin: 'null' }, false],
    [{}, false],
  ]) {
    expect(await isUpgradeAccepted(port, headers), JSON.stringify(headers)).toBe(expected);
  }
});

test('serves no page, and reports only loopback when it is bound to loopback', async () => {
  const { port, request: sendCommand } = await startTestCompanion();
  expect((await fetch(`http://${host}:${port}/`)).status).toBe(404);
  expect((await sendCommand('pairing.open', {})).addresses).toMatchObject([{ host, port }]);
});

test('closes a fifth unauthenticated socket of one address at once, and the others after 10 s', async () => {
  const clock = createVirtualClock();
  const companion = await startTestCompanion({ clock });
  const { host: pairedHost } = await companion.pairClient();
  const admitted = [];
  for (let index = 0; index < 4; index++) admitted.push(await openTcpSocket(companion.port));

  await (
    await openTcpSocket(companion.port)
  ).closed;
  expect(admitted.filter(({ socket }) => socket.closed)).toEqual([]);
  await clock.advance(HANDSHAKE_TIMEOUT_MS);
  await Promise.all(admitted.map(({ closed }) => closed));
  expect((await pairedHost.channel.request('device.list', {})).devices).toHaveLength(1);
});

// Only Linux assigns all of 127.0.0.0/8 to the loopback interface.
test.runIf(process.platform === 'linux')('closes a 33rd unauthenticated socket', async () => {
  const { port } = await startTestCompanion({ clock: createVirtualClock() });
  const admitted = [];
  for (let index = 1; index <= 32; index++)
    admitted.push(await openTcpSocket(port, `127.0.0.${index}`));

  await (
    await openTcpSocket(port, '127.0.0.33')
  ).closed;
  expect(admitted.filter(({ socket }) => socket.closed)).toEqual([]);
});

test.each([
  [
    'answers a message within 8 KiB',
    'a'.repeat(MAX_UNAUTHENTICATED_MESSAGE_BYTES - 100),
    { error: 'proof_refused' },
  ],
  ['closes at a message above 8 KiB', 'a'.repeat(MAX_UNAUTHENTICATED_MESSAGE_BYTES), undefined],
  ['closes at a binary message', Buffer.alloc(1), undefined],
])('%s', async (_title, message, expectedResponse) => {
  const { port } = await startTestCompanion({ clock: createVirtualClock() });
  const socket = openSocketIoSocket({ host, port });
  const response = await new Promise((resolve) => {
    socket.onClose(resolve);
    socket.send('hello', message, resolve);
  });
  expect(response).toEqual(expectedResponse);
});

import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { openSocketIoSocket } from './socket-io-socket.ts';

test('closes a WebSocket whose upgrade request has no response', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const socket = openSocketIoSocket({ host: '127.0.0.1', port: server.address().port });
  const [tcpSocket] = await once(server, 'connection');
  await once(tcpSocket, 'data');

  socket.close();
  await expect.poll(() => tcpSocket.destroyed).toBe(true);
});

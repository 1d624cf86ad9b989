import type { Server as HttpServer, IncomingMessage } from 'node:http';
import type { Socket as TcpSocket } from 'node:net';
import {
  createMessageSocket,
  MAX_FRAME_BYTES,
  MAX_UNAUTHENTICATED_MESSAGE_BYTES,
  type Clock,
  type Dispose,
} from '@voice-coding/protocol';
import { Server, type Socket } from 'socket.io';
import { createAdmissionControl } from './admission-control.ts';
import type { Transport } from './transport.ts';

/** Decides on a WebSocket request, to which CORS does not apply. */
export type OriginPolicy = (request: IncomingMessage) => 'denied' | 'pinOnly' | 'pinOrToken';

/** The part of a companion that a listener needs. */
export interface ListenerTarget {
  transport: Transport;
  clock: Clock;
}

/** Serves Socket.IO on `httpServer`. The returned function destroys its sockets. */
export function attachSocketServer(
  httpServer: HttpServer,
  { transport, clock }: ListenerTarget,
  checkOrigin: OriginPolicy,
  admission = createAdmissionControl(clock),
): Dispose {
  const maxMessageBytes = new Map<TcpSocket, number>();
  let isDetached = false;
  const server = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    allowRequest(request, decide) {
      const { socket } = request;
      const isAllowed = !isDetached && checkOrigin(request) !== 'denied' && admission.admit(socket);
      if (isAllowed) {
        maxMessageBytes.set(socket, MAX_UNAUTHENTICATED_MESSAGE_BYTES);
        socket.once('close', () => maxMessageBytes.delete(socket));
      }
      decide(null, isAllowed);
    },
  });

  server.engine.on('connection', (connection: Socket['conn']) => {
    const tcpSocket = connection.request.socket;
    connection.prependListener('data', (data: unknown) => {
      const maxBytes = maxMessageBytes.get(tcpSocket) ?? 0;
      if (typeof data !== 'string' || Buffer.byteLength(data) > maxBytes) tcpSocket.destroy();
    });
  });

  server.on('connection', (socket) => {
    const tcpSocket = socket.request.socket;
    const messageSocket = createMessageSocket(socket);
    // A half-open peer never completes the closing handshake. Pending writes get one iteration.
    messageSocket.onClose(() => setImmediate(() => tcpSocket.destroy()));
    transport.acceptSocket(messageSocket, {
      allowsToken: checkOrigin(socket.request) === 'pinOrToken',
      onAuthenticated() {
        admission.release(tcpSocket);
        if (!tcpSocket.destroyed) maxMessageBytes.set(tcpSocket, MAX_FRAME_BYTES);
      },
    });
  });

  return () => {
    isDetached = true;
    for (const tcpSocket of maxMessageBytes.keys()) tcpSocket.destroy();
  };
}

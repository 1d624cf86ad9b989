import type { Server as HttpServer, IncomingMessage } from 'node:http';
import type { Socket as TcpSocket } from 'node:net';
import {
  createMessageSocket,
  HANDSHAKE_TIMEOUT_MS,
  MAX_FRAME_BYTES,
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
  const tcpSockets = new Set<TcpSocket>();
  let isDetached = false;
  const server = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    // Applies to upgrades of other paths, which another listener may answer.
    destroyUpgradeTimeout: HANDSHAKE_TIMEOUT_MS,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    allowRequest(request, decide) {
      const { socket } = request;
      const isAllowed =
        !isDetached && checkOrigin(request) !== 'denied' && admission.admitSocket(socket);
      if (isAllowed) {
        tcpSockets.add(socket);
        socket.once('close', () => tcpSockets.delete(socket));
      }
      decide(null, isAllowed);
    },
  });

  server.engine.on('connection', (connection: Socket['conn']) => {
    const tcpSocket = connection.request.socket;
    // The frames of one flush share a system call.
    connection.on('flush', () => tcpSocket.cork()).on('drain', () => tcpSocket.uncork());
    connection.prependListener('data', (data: unknown) => {
      if (typeof data === 'string' && admission.admitMessage(tcpSocket, data)) return;
      connection.close(true);
      tcpSocket.destroy();
    });
  });

  server.on('connection', (socket) => {
    const tcpSocket = socket.request.socket;
    const messageSocket = createMessageSocket(socket);
    // A half-open peer never completes the closing handshake. Pending writes get one iteration.
    messageSocket.onClose(() => setImmediate(() => tcpSocket.destroy()));
    transport.acceptSocket(messageSocket, {
      allowsToken: checkOrigin(socket.request) === 'pinOrToken',
      onAuthenticated: () => admission.release(tcpSocket),
    });
  });

  return () => {
    isDetached = true;
    for (const tcpSocket of tcpSockets) tcpSocket.destroy();
  };
}

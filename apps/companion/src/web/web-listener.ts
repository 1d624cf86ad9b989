import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { closeHttpServer, createServer } from '../node-http.ts';
import { attachSocketServer, type ListenerTarget } from '../transport/socket-server.ts';
import { classifyRequest } from './request-policy.ts';

const WEB_HOST = '127.0.0.1';
const SOCKET_ACCESS = { local: 'pinOrToken', public: 'pinOnly', denied: 'denied' } as const;
const DENIED_TEXT =
  'This address is not allowed. Behind your own HTTPS proxy, start the companion with --public-origin.\n';

/** Serves the app's files. It receives only requests that passed the `Host` and `Origin` checks. */
export interface WebApp {
  handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<void>;
  /** Receives every upgrade, and must ignore Socket.IO's. */
  handleUpgrade?: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
}

export interface WebListenerOptions {
  port: number;
  /** The origin of the user's own TLS proxy, such as `https://desk.example`. */
  publicOrigin?: string;
  app: WebApp;
}

export async function startWebListener(
  target: ListenerTarget,
  { port, publicOrigin, app }: WebListenerOptions,
): Promise<{ url: string; close: () => Promise<void> }> {
  const isAllowed = ({ headers }: IncomingMessage): boolean =>
    classifyRequest(headers, publicOrigin) !== 'denied';

  const server = createServer((request, response) => {
    if (isAllowed(request)) app.handleRequest(request, response).catch(() => response.destroy());
    else response.writeHead(403, { 'Content-Type': 'text/plain' }).end(DENIED_TEXT);
  });
  server.on('upgrade', (request, socket, head) => {
    // Node removes its own error listener from an upgraded socket.
    socket.on('error', () => socket.destroy());
    if (isAllowed(request)) app.handleUpgrade?.(request, socket, head);
  });
  await once(server.listen(port, WEB_HOST), 'listening');
  const detachSockets = attachSocketServer(
    server,
    target,
    ({ headers }) => SOCKET_ACCESS[classifyRequest(headers, publicOrigin)],
  );

  return {
    url: `http://${WEB_HOST}:${(server.address() as AddressInfo).port}`,
    close() {
      detachSockets();
      return closeHttpServer(server);
    },
  };
}

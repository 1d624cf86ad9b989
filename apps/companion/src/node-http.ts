import { once } from 'node:events';
import type { Server } from 'node:http';

/**
 * An `import` of `node:http` evaluates its lazy `WebSocket` export, which loads all of undici and
 * adds about a tenth to the start-up time. Modules that load at start-up import from here.
 */
export const { createServer, request: createRequest } = process.getBuiltinModule('node:http');

/** Stops listening and aborts the requests in progress. */
export async function closeHttpServer(server: Server): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

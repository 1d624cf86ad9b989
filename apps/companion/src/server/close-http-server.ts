import { once } from 'node:events';
import type { Server } from 'node:http';

/** Stops listening and aborts the requests in progress. */
export async function closeHttpServer(server: Server): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

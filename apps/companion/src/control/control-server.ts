import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type { ReportedAddress } from '@voice-coding/protocol';
import type { Companion } from '../companion.ts';
import { closeHttpServer, createServer } from '../node-http.ts';
import { prepareControlSocketPath } from './socket-path.ts';

export interface ServerStatus {
  pid: number;
  dataDirectory: string;
  port: number;
  webUrl: string;
  publicOrigin: string | null;
  addresses: ReportedAddress[];
}

/** Serves the CLI: `GET /` returns the status, and `POST /<command type>` a command's outcome. */
export async function startControlServer(
  dataDirectory: string,
  { dispatchCommand }: Companion,
  getStatus: () => ServerStatus,
): Promise<{ close: () => Promise<void> }> {
  async function handleRequest(request: IncomingMessage): Promise<unknown> {
    if (request.method === 'GET') return getStatus();
    const type = request.url?.slice(1) ?? '';
    return dispatchCommand(type, await json(request), { role: 'control', commandId: randomUUID() });
  }

  const server = createServer((request, response) => {
    handleRequest(request).then(
      (body) => response.end(JSON.stringify(body)),
      () => response.destroy(),
    );
  });
  const socketPath = prepareControlSocketPath(dataDirectory);
  // The caller holds the instance lock, so an existing socket file is from a crashed process.
  if (process.platform !== 'win32') rmSync(socketPath, { force: true });
  await once(server.listen(socketPath), 'listening');
  return { close: () => closeHttpServer(server) };
}

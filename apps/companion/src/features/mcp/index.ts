import { hash } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describeError } from '../../logging/logger.ts';
import { createServer } from '../../node-http.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import { MCP_SERVER_NAME, type McpTool } from './mcp-tool.ts';
import type * as z from 'zod';

const LOOPBACK_ADDRESS = '127.0.0.1';
const TOKEN_BYTES = 32;

export interface McpService {
  registerTool: <Input extends z.ZodRawShape>(tool: McpTool<Input>) => void;
  /** `undefined` until the first agent starts. */
  getPort: () => number | undefined;
}

/** Serves the companion's tools to agents, over HTTP on loopback. */
export function registerMcp(
  { eventLog, random, logger, onShutdown }: FeatureContext,
  agentPool: Pick<AgentPool, 'setMcpServerProvider'>,
): McpService {
  const tools: McpTool[] = [];
  /** Comparing hashes keeps the time of a lookup independent of the tokens. */
  const authorizationHashBySessionId = new Map<string, string>();
  const server = createServer((request, response) => {
    serveRequest(request, response).catch((error: unknown) => {
      logger.error('MCP request failed', describeError(error));
      response.destroy();
    });
  });
  let listening: Promise<unknown> | undefined;

  const getPort = (): number | undefined => (server.address() as AddressInfo | null)?.port;
  const getHost = (): string => `${LOOPBACK_ADDRESS}:${String(getPort())}`;

  function findSessionId(authorization = ''): string | undefined {
    const requestHash = hash('sha256', authorization);
    return authorizationHashBySessionId.entries().find(([, value]) => value === requestHash)?.[0];
  }

  async function serveRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { host, origin, authorization } = request.headers;
    const sessionId = findSessionId(authorization);
    // Only browsers send `Origin`, and DNS rebinding leaves another name in `Host`.
    if (origin !== undefined || host !== getHost()) response.writeHead(403).end();
    else if (sessionId === undefined) response.writeHead(401).end();
    else if (request.method !== 'POST') response.writeHead(405, { Allow: 'POST' }).end();
    else {
      const { handleMcpRequest } = await import('./mcp-request-handler.ts');
      await handleMcpRequest(request, response, sessionId, tools);
    }
  }

  // Each agent process gets a new token, which revokes that of the session's previous process.
  agentPool.setMcpServerProvider(async (session) => {
    const authorization = `Bearer ${Buffer.from(random.getBytes(TOKEN_BYTES)).toString('hex')}`;
    authorizationHashBySessionId.set(session.id, hash('sha256', authorization));
    await (listening ??= once(server.listen(0, LOOPBACK_ADDRESS).unref(), 'listening'));
    const headers = [{ name: 'Authorization', value: authorization }];
    return [{ type: 'http', name: MCP_SERVER_NAME, url: `http://${getHost()}/mcp`, headers }];
  });

  eventLog.subscribe((event) => {
    if (event.type === 'session.removed') authorizationHashBySessionId.delete(event.sessionId);
  });

  onShutdown(() => server.close().closeAllConnections());

  return { registerTool: (tool) => void tools.push(tool), getPort };
}

import type { IncomingMessage, ServerResponse } from 'node:http';
import { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { StreamableHTTPServerTransport } from '@modelcontextprotocol/sdk/server/streamableHttp.js';
import { MCP_SERVER_NAME, type McpTool } from './mcp-tool.ts';

/** Stateless: each request gets its own server, so nothing outlives the response. */
export async function handleMcpRequest(
  request: IncomingMessage,
  response: ServerResponse,
  sessionId: string,
  tools: readonly McpTool[],
): Promise<void> {
  const server = new McpServer({ name: MCP_SERVER_NAME, version: '1.0.0' });
  for (const tool of tools) {
    const { name, description, input, isReadOnly = false } = tool;
    server.registerTool(
      name,
      { description, inputSchema: input, annotations: { readOnlyHint: isReadOnly } },
      async (args, { signal }) => {
        const output = await tool.run(args, { sessionId, signal });
        return { content: typeof output === 'string' ? [{ type: 'text', text: output }] : output };
      },
    );
  }
  const transport = new StreamableHTTPServerTransport();
  response.on('close', () => void server.close());
  await server.connect(transport);
  await transport.handleRequest(request, response);
}

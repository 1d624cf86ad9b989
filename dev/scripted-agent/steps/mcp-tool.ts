import type { CallToolResult } from '@modelcontextprotocol/sdk/types.js';
import type { ScriptedTurn } from '../turn.ts';
import { announceToolCall, finishToolCall } from './tool-call.ts';

/** Calls a tool of the first HTTP MCP server that the client gave to this conversation. */
export async function callMcpTool(
  turn: ScriptedTurn,
  { name, input = {} }: { name: string; input?: Record<string, unknown> },
): Promise<void> {
  const server = turn.conversation.mcpServers.find((candidate) => 'url' in candidate);
  if (!server) throw new Error(`cannot call ${name}: mcpServers has no HTTP server`);
  const [{ Client }, { StreamableHTTPClientTransport }] = await Promise.all([
    import('@modelcontextprotocol/sdk/client/index.js'),
    import('@modelcontextprotocol/sdk/client/streamableHttp.js'),
  ]);
  const headers = Object.fromEntries(server.headers.map((header) => [header.name, header.value]));
  const client = new Client({ name: 'demo-agent', version: '1.0.0' });
  await client.connect(
    new StreamableHTTPClientTransport(new URL(server.url), { requestInit: { headers } }),
  );
  try {
    const toolCall = await announceToolCall(turn, { kind: 'other', title: name, rawInput: input });
    const { content, isError = false } = (await client.callTool(
      { name, arguments: input },
      undefined,
      {
        signal: turn.signal,
      },
    )) as CallToolResult;
    const text = content
      .map((block) => (block.type === 'text' ? block.text : `[${block.type}]`))
      .join('\n');
    turn.state.outcomes.append({ type: 'toolCall', name, text, isError });
    await finishToolCall(turn, toolCall, { output: text, isError });
  } finally {
    await client.close();
  }
}

import type { CallToolResult } from '@modelcontextprotocol/sdk/types.js';
import type * as z from 'zod';

/** Agents prefix each tool name with it. */
export const MCP_SERVER_NAME = 'companion';

export interface McpToolContext {
  /** The session whose token authenticated the call. */
  sessionId: string;
  /** Aborted when the agent closes the request. */
  signal: AbortSignal;
}

/** A string is shorthand for one text block. */
export type McpToolOutput = string | CallToolResult['content'];

export interface McpTool<Input extends z.ZodRawShape = z.ZodRawShape> {
  name: string;
  description: string;
  input: Input;
  /** Agents may call a read-only tool without asking the user. */
  isReadOnly?: boolean;
  /** The message of a thrown error reaches the agent as the tool's error. */
  run(
    input: z.infer<z.ZodObject<Input>>,
    context: McpToolContext,
  ): McpToolOutput | Promise<McpToolOutput>;
}

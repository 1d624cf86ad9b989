import { randomUUID } from 'node:crypto';
import type { ToolCall } from '@agentclientprotocol/sdk';
import type { Turn } from '../turn.ts';

export async function announceToolCall(
  turn: Turn,
  fields: Omit<ToolCall, 'toolCallId'>,
): Promise<ToolCall> {
  const toolCall: ToolCall = { toolCallId: randomUUID(), status: 'pending', ...fields };
  await turn.sendUpdate({ sessionUpdate: 'tool_call', ...toolCall });
  return toolCall;
}

export function finishToolCall(
  turn: Turn,
  { toolCallId }: ToolCall,
  { output, isError = false }: { output?: string; isError?: boolean } = {},
): Promise<void> {
  return turn.sendUpdate({
    sessionUpdate: 'tool_call_update',
    toolCallId,
    status: isError ? 'failed' : 'completed',
    content: output ? [{ type: 'content', content: { type: 'text', text: output } }] : undefined,
  });
}

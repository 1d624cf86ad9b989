import { randomUUID } from 'node:crypto';
import type { ToolCall } from '@agentclientprotocol/sdk';
import type { ScriptedTurn } from '../turn.ts';

export async function announceToolCall(
  turn: ScriptedTurn,
  fields: Omit<ToolCall, 'toolCallId'>,
): Promise<ToolCall> {
  const toolCall: ToolCall = { toolCallId: randomUUID(), status: 'pending', ...fields };
  await turn.sendUpdate({ sessionUpdate: 'tool_call', ...toolCall });
  return toolCall;
}

export function finishToolCall(
  turn: ScriptedTurn,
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

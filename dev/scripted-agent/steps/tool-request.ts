import type { ToolCall } from '@agentclientprotocol/sdk';
import type { ScriptedTurn } from '../turn.ts';
import { requestPermission } from './permission.ts';
import { announceToolCall, finishToolCall } from './tool-call.ts';

/** Asks permission for any ACP tool call, which has no effect. Returns whether it was approved. */
export async function requestToolCall(
  turn: ScriptedTurn,
  options: { toolCall: Omit<ToolCall, 'toolCallId'> },
): Promise<boolean> {
  const toolCall = await announceToolCall(turn, options.toolCall);
  const isApproved = await requestPermission(turn, toolCall, {});
  if (isApproved) await finishToolCall(turn, toolCall);
  return isApproved;
}

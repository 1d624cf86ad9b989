import type { ToolCall } from '@agentclientprotocol/sdk';
import type { ScriptedTurn } from '../turn.ts';
import { waitForRelease } from './wait.ts';

export interface PermissionOptions {
  /** The request is withdrawn when the test releases this gate, and then counts as rejected. */
  withdrawGate?: string;
}

/** Asks the user whether the announced `toolCall` may run, and fails the call if not. */
export async function requestPermission(
  turn: ScriptedTurn,
  toolCall: ToolCall,
  { withdrawGate }: PermissionOptions,
): Promise<boolean> {
  const withdrawal = new AbortController();
  const signal = AbortSignal.any([turn.signal, withdrawal.signal]);
  const response = turn.client.request(
    'session/request_permission',
    {
      sessionId: turn.conversation.id,
      toolCall,
      options: [
        { optionId: 'allow', name: 'Allow', kind: 'allow_once' },
        { optionId: 'reject', name: 'Reject', kind: 'reject_once' },
      ],
    },
    { cancellationSignal: signal },
  );
  const result = await (withdrawGate === undefined
    ? response
    : Promise.race([response, waitForRelease({ ...turn, signal }, { gate: withdrawGate })]));
  withdrawal.abort();

  const optionId = result?.outcome.outcome === 'selected' ? result.outcome.optionId : undefined;
  const isApproved = optionId === 'allow';
  const refusal = optionId ? 'rejected' : 'cancelled';
  const { title, toolCallId } = toolCall;
  turn.state.outcomes.append({
    type: 'approval',
    title,
    decision: isApproved ? 'approved' : refusal,
  });
  turn.signal.throwIfAborted();
  const status = isApproved ? 'in_progress' : 'failed';
  await turn.sendUpdate({ sessionUpdate: 'tool_call_update', toolCallId, status });
  return isApproved;
}

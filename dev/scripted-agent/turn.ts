import type { AgentContext, SessionUpdate } from '@agentclientprotocol/sdk';
import type { ScriptedConversation } from './conversation.ts';
import type { AgentState } from './state-directory.ts';

/** One prompt being answered. */
export interface ScriptedTurn {
  conversation: ScriptedConversation;
  promptText: string;
  state: AgentState;
  client: AgentContext;
  /** Aborted by `session/cancel`. */
  signal: AbortSignal;
  usage: { inputTokens: number; outputTokens: number };
  sendUpdate: (update: SessionUpdate) => Promise<void>;
}

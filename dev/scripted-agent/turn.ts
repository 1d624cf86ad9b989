import type { AgentContext, SessionUpdate } from '@agentclientprotocol/sdk';
import type { Conversation } from './conversation.ts';
import type { AgentState } from './state-directory.ts';

/** One prompt being answered. */
export interface Turn {
  conversation: Conversation;
  promptText: string;
  state: AgentState;
  client: AgentContext;
  /** Aborted by `session/cancel`. */
  signal: AbortSignal;
  usage: { inputTokens: number; outputTokens: number };
  sendUpdate: (update: SessionUpdate) => Promise<void>;
}

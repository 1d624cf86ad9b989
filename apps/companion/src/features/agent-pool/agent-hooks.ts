import type { McpServer } from '@agentclientprotocol/sdk';
import type { Session } from '@voice-coding/protocol';
import type { ClientHandlers } from '../../agents/acp/client-handlers.ts';
import type { Conversation } from '../../agents/acp/conversation.ts';
import type { AgentUpdate } from '../../agents/acp/update-decoder.ts';

type SessionHandler<Name extends keyof ClientHandlers> = (
  session: Session,
  ...args: Parameters<ClientHandlers[Name]>
) => ReturnType<ClientHandlers[Name]>;

/** What other features supply to the agent of each session. */
export interface AgentHooks {
  getMcpServers: (session: Session) => Promise<McpServer[]>;
  /** Completes before the conversation receives a prompt. A rejection fails the agent's start. */
  prepareConversation: (session: Session, conversation: Conversation) => Promise<void>;
  /** Runs inside a transaction when a new process has continued the conversation and replayed `history`. */
  handleResume: (session: Session, history: AgentUpdate[]) => void;
  /** Completes before a prompt's agent is selected, so it can stop the running one. A rejection fails the turn. */
  synchronizeHistory: (session: Session) => Promise<void>;
  addNotice: (session: Session, text: string) => void;
  /** The agent could not continue the session's conversation and has started a new one. */
  reportLostContext: (session: Session) => void;
  requestPermission: SessionHandler<'requestPermission'>;
  askQuestion: SessionHandler<'askQuestion'>;
}

export const DEFAULT_HOOKS: AgentHooks = {
  getMcpServers: () => Promise.resolve([]),
  prepareConversation: () => Promise.resolve(),
  handleResume: () => undefined,
  synchronizeHistory: () => Promise.resolve(),
  addNotice: () => undefined,
  reportLostContext: () => undefined,
  requestPermission: () => Promise.resolve('rejected'),
  askQuestion: () => Promise.resolve({ action: 'decline' }),
};

import type { Session } from '@voice-coding/protocol';
import type { Conversation } from '../../agents/acp/conversation.ts';
import { describeError } from '../../logging/logger.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { TurnService } from '../turns/index.ts';
import type { HistoryImporter } from './history-importer.ts';

/** Brings the desk's turns to a session. An agent that starts replays them by itself. */
export interface HistorySynchronizer {
  /** Updates only the chat, and leaves the conversation to the desk. */
  synchronizeChat: (session: Session) => Promise<void>;
  /** Starts the agent. If it was running and the desk has added turns, it updates the chat and stops the agent. */
  synchronizeAgent: (session: Session) => Promise<void>;
}

export function createHistorySynchronizer(
  { storage, logger }: FeatureContext,
  { agentPool, turns }: { agentPool: AgentPool; turns: TurnService },
  importer: HistoryImporter,
): HistorySynchronizer {
  /** By session id or conversation. */
  const runs = new Map<string | Conversation, Promise<void>>();
  /** The time of each conversation's last write that turned out to add no turn. */
  const checkedWriteTimes = new WeakMap<Conversation, number>();

  function shareRun(key: string | Conversation, operation: () => Promise<void>): Promise<void> {
    const run = runs.get(key) ?? operation().finally(() => runs.delete(key));
    runs.set(key, run);
    return run;
  }

  function logFailure(error: unknown): undefined {
    logger.warn('stored conversation was not read', describeError(error));
  }

  async function stopOutdatedAgent(session: Session, conversation: Conversation): Promise<void> {
    const writeTime = await conversation.findForeignWriteTime().catch(logFailure);
    if (writeTime === undefined || writeTime === checkedWriteTimes.get(conversation)) return;
    // A restart would end the agent's background commands, so a second process looks first.
    const history = await agentPool.readStoredHistory(session).catch(logFailure);
    const isCurrent =
      history && !storage.runTransaction(() => importer.importHistory(session, history));
    if (isCurrent) checkedWriteTimes.set(conversation, writeTime);
    else await agentPool.releaseAgent(session.id);
  }

  return {
    synchronizeChat: (session) =>
      shareRun(session.id, async () => {
        const history = await agentPool.readStoredHistory(session);
        // `history` can include a turn that has started meanwhile, and that turn imports the rest.
        if (!turns.findRunningTurn(session.id))
          storage.runTransaction(() => importer.importHistory(session, history));
      }),
    async synchronizeAgent(session) {
      const conversation = await agentPool.getConversation(session.id);
      if (agentPool.findConversationId(session.id) === conversation.id)
        await shareRun(conversation, () => stopOutdatedAgent(session, conversation));
    },
  };
}

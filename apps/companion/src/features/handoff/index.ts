import { CommandError, type Session } from '@voice-coding/protocol';
import { AgentFailure } from '../../agents/agent-failure.ts';
import type { AgentService } from '../../agents/index.ts';
import { describeError } from '../../logging/logger.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import { createHandoffRepository } from './handoff-repository.ts';
import { createHistoryImporter, type ImporterDependencies } from './history-importer.ts';
import { createHistorySynchronizer } from './history-synchronizer.ts';
import { formatResumeCommand } from './resume-command.ts';

const LOST_CONTEXT_TEXT =
  'The agent could not restore the earlier conversation, so it starts without it.';

interface HandoffDependencies extends ImporterDependencies {
  agents: AgentService;
  agentPool: AgentPool;
}

/** Moves a conversation between its session and the agent's own CLI, in both directions. */
export function registerHandoff(context: FeatureContext, dependencies: HandoffDependencies): void {
  const { storage, eventLog, commands, logger } = context;
  const { agents, sessions, agentPool, messages, turns } = dependencies;
  const repository = createHandoffRepository(storage);
  const importer = createHistoryImporter(context, repository, dependencies);
  const { synchronizeChat, synchronizeAgent } = createHistorySynchronizer(
    context,
    dependencies,
    importer,
  );

  function endHandoff(sessionId: string): void {
    if (repository.deleteHandoff(sessionId)) eventLog.publish({ type: 'handoff.ended', sessionId });
  }

  function startConversation(sessionId: string): void {
    importer.startConversation(sessionId);
    endHandoff(sessionId);
  }

  function getResumeCommand({ id, agentId, workDir }: Session): string {
    const { name, resumeCommand } = agents.getProfile(agentId);
    if (!resumeCommand) {
      const userMessage = `${name} has no known command that continues a conversation.`;
      throw new CommandError('unavailable', `agentId ${agentId} has no resumeCommand`, userMessage);
    }
    const conversationId = agentPool.findConversationId(id);
    if (!conversationId) {
      const userMessage = 'This session has no conversation to continue yet.';
      throw new CommandError('conflict', `sessionId ${id} has no conversationId`, userMessage);
    }
    return formatResumeCommand(workDir, [...resumeCommand, conversationId]);
  }

  /** Also starts the agent ahead of the first prompt, unless the desk has the conversation. */
  async function openSession(session: Session): Promise<void> {
    if (turns.findRunningTurn(session.id)) return;
    if (repository.hasHandoff(session.id)) return synchronizeChat(session);
    await synchronizeAgent(session).catch((error: unknown) => {
      if (!(error instanceof AgentFailure && error.kind === 'conversationInUse')) throw error;
      return synchronizeChat(session);
    });
  }

  eventLog.registerSnapshot('handoffs', repository.listHandoffs);
  sessions.onClearing(startConversation);
  sessions.onOpened((session) => {
    // A failure is reported when the next prompt repeats it.
    openSession(session).catch((error: unknown) =>
      logger.info('session was not synchronized', {
        sessionId: session.id,
        ...describeError(error),
      }),
    );
  });
  agentPool.setHooks({
    synchronizeHistory: synchronizeAgent,
    handleResume(session, history) {
      importer.importHistory(session, history);
      endHandoff(session.id);
    },
    reportLostContext: ({ id }) =>
      storage.runTransaction(() => {
        startConversation(id);
        messages.addNotice(id, 'info', LOST_CONTEXT_TEXT);
      }),
  });

  commands.registerEffect('handoff.start', async ({ sessionId }) => {
    const handoff = { sessionId, resumeCommand: getResumeCommand(sessions.getSession(sessionId)) };
    if (turns.findRunningTurn(sessionId)) {
      throw new CommandError(
        'conflict',
        `handoff.start rejected: sessionId ${sessionId} has a running turn`,
        'The agent is still working. Wait until it has finished, or stop it first.',
      );
    }
    const release = agentPool.releaseAgent(sessionId);
    storage.runTransaction(() => {
      repository.saveHandoff(handoff);
      eventLog.publish({ type: 'handoff.started', sessionId, handoff });
    });
    return { handoff, hasStoppedProcesses: await release };
  });

  commands.registerEffect('handoff.end', async ({ sessionId }) => {
    await synchronizeAgent(sessions.getSession(sessionId));
    storage.runTransaction(() => endHandoff(sessionId));
    return {};
  });
}

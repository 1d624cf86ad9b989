import { CommandError, type Session } from '@voice-coding/protocol';
import type { AgentConnectionOptions } from '../../agents/acp/agent-connection.ts';
import { listConversations } from '../../agents/acp/list-conversations.ts';
import { loadAcpSdk } from '../../agents/acp/load-sdk.ts';
import type { AgentUpdate } from '../../agents/acp/update-decoder.ts';
import type { ProjectService } from '../projects/index.ts';
import type { InstanceDependencies } from './agent-instance.ts';

/** Runs `readFromAgent` on a short-lived process, which gets no prompt. */
async function runReader<Result>(
  { context, agents, launchAgent, apiKeyConsent }: InstanceDependencies,
  { agentId, workDir }: Pick<Session, 'agentId' | 'workDir'>,
  readFromAgent: (options: AgentConnectionOptions) => Promise<Result>,
): Promise<Result> {
  const profile = agents.getProfile(agentId);
  const omittedVariable = await apiKeyConsent.findOmittedVariable({ agentId });
  const agentProcess = await launchAgent({ profile, sessionId: null, workDir, omittedVariable });
  return readFromAgent({ profile, agentProcess, clock: context.clock }).finally(
    () => void agentProcess.terminate(),
  );
}

export async function readStoredHistory(
  dependencies: InstanceDependencies,
  session: Session,
): Promise<AgentUpdate[]> {
  const { context, repository } = dependencies;
  const conversationId = repository.findConversationId(session.id);
  if (!conversationId) return [];
  await loadAcpSdk();
  const { readHistory } = await import('../../agents/acp/read-history.ts');
  const history = await runReader(dependencies, session, (options) =>
    readHistory({ ...options, workDir: session.workDir, random: context.random }, conversationId),
  );
  // The session can be cleared meanwhile.
  return repository.findConversationId(session.id) === conversationId ? history : [];
}

/** Lists the conversations of a project that no session continues. */
export function registerConversationList(
  dependencies: InstanceDependencies,
  projects: ProjectService,
): void {
  const { context, agents, repository } = dependencies;
  context.commands.registerRequest('session.listConversations', async ({ projectId, agentId }) => {
    const workDir = projects.getProject(projectId).path;
    await loadAcpSdk();
    const { connectAgent } = await import('../../agents/acp/agent-connection.ts');
    const conversations = await runReader(dependencies, { agentId, workDir }, async (options) =>
      listConversations(await connectAgent(options), workDir),
    );
    if (!conversations) {
      throw new CommandError(
        'unavailable',
        `agentId ${agentId} does not support session/list`,
        `${agents.getProfile(agentId).name} cannot list its earlier conversations.`,
      );
    }
    const attachedIds = new Set(repository.listConversationIds());
    return { conversations: conversations.filter(({ id }) => !attachedIds.has(id)) };
  });
}

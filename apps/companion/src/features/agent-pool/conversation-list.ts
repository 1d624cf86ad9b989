import { CommandError } from '@voice-coding/protocol';
import type { ProjectService } from '../projects/index.ts';
import type { InstanceDependencies } from './agent-instance.ts';

/** Lists the conversations of a project that no session continues, with a short-lived agent process. */
export function registerConversationList(
  { context, agents, launchAgent, repository }: InstanceDependencies,
  projects: ProjectService,
): void {
  context.commands.registerRequest('session.listConversations', async ({ projectId, agentId }) => {
    const workDir = projects.getProject(projectId).path;
    const profile = agents.getProfile(agentId);
    const { listConversations } = await import('../../agents/acp/list-conversations.ts');
    const agentProcess = await launchAgent({ profile, sessionId: null, workDir });
    const conversations = await listConversations(
      { profile, agentProcess, clock: context.clock },
      workDir,
    ).finally(() => void agentProcess.terminate());
    if (!conversations) {
      throw new CommandError(
        'unavailable',
        `agentId ${agentId} does not support session/list`,
        `${profile.name} cannot list its earlier conversations.`,
      );
    }
    const attachedIds = new Set(repository.listConversationIds());
    return { conversations: conversations.filter(({ id }) => !attachedIds.has(id)) };
  });
}

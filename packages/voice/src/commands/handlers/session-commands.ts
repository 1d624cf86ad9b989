import type { Project } from '@voice-coding/protocol';
import {
  describeNeeds,
  getSessionNeed,
  summarizeOutcome,
} from '../../announcements/session-summary.ts';
import { describeStatus } from '../../announcements/session-status.ts';
import {
  getSessionKey,
  listSessions,
  type HostedSession,
} from '../../conversation/hosted-session.ts';
import type { ConversationHost } from '../../conversation/ports.ts';
import { matchName } from '../../intents/match-name.ts';
import type { CommandContext, CommandHandlers } from './command-handler.ts';

interface HostedProject {
  host: ConversationHost;
  project: Project;
}

export function createSessionCommands(context: CommandContext): CommandHandlers {
  const { followUp, hosts, player, replyReader } = context;

  function describeProject({ host, project }: HostedProject): string {
    return hosts.getState().size > 1
      ? `${project.name} on ${host.record.getState().name}`
      : project.name;
  }

  function describeSession({ host, session }: HostedSession): string {
    const project = host.stores.projects.getState().get(session.projectId);
    return project ? `${session.label} in ${describeProject({ host, project })}` : session.label;
  }

  function openSession(
    target: HostedSession,
    confirmation = `Switched to ${target.session.label}.`,
  ): void {
    context.sayFeedback(confirmation);
    player.remove(({ priority }) => priority === 'answer');
    // The command itself paused the readout, which is to resume when the user comes back.
    player.setPaused(false);
    context.screen.openSession(getSessionKey(target));

    const { session } = target;
    const need = getSessionNeed(target);
    if (need === 'error' || (need === 'result' && !replyReader.hasFinalReply(session))) {
      player.enqueue({
        priority: 'reply',
        sessionId: session.id,
        parts: summarizeOutcome(session),
      });
    }
  }

  async function createSession(
    host: ConversationHost,
    projectId: string,
    label: string,
  ): Promise<void> {
    const { session } = await host.channel.request('session.create', { projectId, label });
    openSession({ host, session }, `Started the session ${session.label}.`);
  }

  function openProject({ host, project }: HostedProject): void {
    const [session] = [...host.stores.sessions.getState().values()]
      .filter(({ projectId }) => projectId === project.id)
      .sort((left, right) => right.updatedAt - left.updatedAt);
    if (session) {
      openSession({ host, session }, `Switched to ${session.label} in ${project.name}.`);
    } else {
      followUp.confirmAction(`${project.name} has no sessions. Start one?`, () =>
        createSession(host, project.id, project.name),
      );
    }
  }

  return {
    status: (request) =>
      context.sayAnswer(describeStatus(request, context.getActivity(request.session.id))),
    listAttention() {
      const needs = describeNeeds(listSessions(context));
      const unreachableHosts = [...hosts.getState().values()]
        .filter((host) => host.connection.getState().status !== 'connected')
        .map((host) => `${host.record.getState().name} is unreachable, so there may be more.`);
      context.sayAnswer([
        ...(needs.length > 0 ? needs : ['Nothing needs you.']),
        ...unreachableHosts,
      ]);
    },
    switchSession(request) {
      const matches = matchName(
        request.argument,
        listSessions(context),
        ({ session }) => session.label,
      ).items;
      if (matches.length === 0) request.handleAsSpeech();
      else followUp.selectItem(matches, describeSession, openSession);
    },
    createSession: ({ host, session, argument }) =>
      createSession(host, session.projectId, argument),
    openProject(request) {
      const projects = [...hosts.getState().values()].flatMap((host) =>
        [...host.stores.projects.getState().values()].map((project) => ({ host, project })),
      );
      const matches = matchName(request.argument, projects, ({ project }) => project.name).items;
      if (matches.length === 0) request.handleAsSpeech();
      else followUp.selectItem(matches, describeProject, openProject);
    },
    clearSession({ host, session }) {
      followUp.confirmAction(
        `Clear ${session.label}? The agent forgets the conversation.`,
        async () => {
          const input = { sessionId: session.id, text: '/clear' };
          const { isQueued } = await host.channel.request('user.message', input);
          context.sayFeedback(
            isQueued ? 'The session clears after this turn.' : 'Session cleared.',
          );
        },
      );
    },
  };
}

import type { Project } from '@voice-coding/protocol';
import type { CommandMatch } from '../intents/match-command.ts';
import { matchName, type NameMatch } from '../intents/match-name.ts';
import { NAVIGATION_PHRASES, SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import type { Speech } from './audio.ts';
import type { CommandHandlers } from './commands.ts';
import { sendCommand } from './effects.ts';
import { askChoice, askConfirmation, type Choice } from './follow-up.ts';
import {
  createHostedSession,
  hasUnloadedSessions,
  isConnected,
  listSessions,
  type HostedSession,
  type Hosts,
  type HostState,
} from './hosts.ts';
import { queueReadout, removeReadouts, sayAnswer, sayFeedback } from './readout-actions.ts';
import { resumeInterruptedReadouts } from './readouts.ts';
import { describeAttention } from './session-summary.ts';
import type { Action, DialogueState } from './state.ts';

interface HostedProject {
  host: HostState;
  project: Project;
}

function matchSessions(name: string, hosts: Hosts): NameMatch<HostedSession> {
  return matchName(name, listSessions(hosts), ({ session }) => session.label);
}

function matchProjects(name: string, hosts: Hosts): NameMatch<HostedProject> {
  const projects = [...hosts.values()].flatMap((host) =>
    [...host.projects.values()].map((project) => ({ host, project })),
  );
  return matchName(name, projects, ({ project }) => project.name);
}

/** True for "switch to TypeScript", which is a request to the agent. */
export function hasUnknownName({ id, argument }: CommandMatch, { hosts }: DialogueState): boolean {
  if (id === 'switchSession') {
    const areAllLoaded = ![...hosts.values()].some(hasUnloadedSessions);
    return areAllLoaded && matchSessions(argument, hosts).items.length === 0;
  }
  return id === 'openProject' && matchProjects(argument, hosts).items.length === 0;
}

function describeProject({ host, project }: HostedProject, hosts: Hosts): string {
  return NAVIGATION_PHRASES.projectName(project.name, hosts.size > 1 ? host.name : undefined);
}

function describeSession({ host, session }: HostedSession, hosts: Hosts): string {
  const project = host.projects.get(session.projectId);
  return NAVIGATION_PHRASES.sessionName(
    session.label,
    project && describeProject({ host, project }, hosts),
  );
}

export function switchSession(
  session: HostedSession,
  state: DialogueState,
  confirmation = NAVIGATION_PHRASES.switched(session.session.label),
): Action[] {
  return [
    queueReadout({ kind: 'feedback', namedSessionId: session.sessionId, parts: [confirmation] }),
    removeReadouts(({ kind }) => kind === 'answer'),
    resumeInterruptedReadouts(state),
    { type: 'switchRequested', session },
  ];
}

function createSession(
  host: HostState,
  projectId: string,
  label: string,
  state: DialogueState,
): Action {
  return sendCommand(host.id, 'session.create', { projectId, label }, ({ session }) =>
    switchSession(
      createHostedSession(host, session),
      state,
      NAVIGATION_PHRASES.created(session.label),
    ),
  );
}

function openProject({ host, project }: HostedProject, state: DialogueState): Action[] {
  const [session] = [...host.sessions.values()]
    .filter(({ projectId }) => projectId === project.id)
    .sort((left, right) => right.updatedAt - left.updatedAt);
  if (!session) {
    if (host.projectIdsWithUnloadedSessions.has(project.id))
      return [sayFeedback(NAVIGATION_PHRASES.unloadedProject(project.name))];
    const onYes = [createSession(host, project.id, project.name, state)];
    return [askConfirmation([NAVIGATION_PHRASES.emptyProject(project.name)], { onYes })];
  }
  const name = NAVIGATION_PHRASES.sessionName(session.label, project.name);
  return switchSession(
    createHostedSession(host, session),
    state,
    NAVIGATION_PHRASES.switched(name),
  );
}

/** Asks which of several is meant, and confirms a match by sound. */
function selectDestination(
  choices: Choice[],
  options: { isCertain: boolean; speech: Speech; namedSessionId?: string },
): Action[] {
  const { isCertain, speech, namedSessionId } = options;
  const [choice, ...otherChoices] = choices;
  if (!choice || otherChoices.length > 0) return [askChoice(choices, namedSessionId)];
  if (isCertain) return [...choice.actions];
  return [
    askConfirmation([NAVIGATION_PHRASES.confirmSwitch(choice.label)], {
      namedSessionId,
      onYes: choice.actions,
      onNo: [{ type: 'commandDeclined', speech }],
    }),
  ];
}

export const NAVIGATION_COMMANDS = {
  listAttention(target, { hosts }) {
    const { parts, namedSessionId } = describeAttention(listSessions(hosts), target.sessionId);
    const caveats = [...hosts.values()]
      .filter((host) => !isConnected(host))
      .map(({ name }) => SESSION_PHRASES.unreachableHost(name));
    if ([...hosts.values()].filter(isConnected).some(hasUnloadedSessions))
      caveats.push(SESSION_PHRASES.loadingSessions);
    const sentences = parts.length > 0 ? parts : [SESSION_PHRASES.noAttention];
    return [sayAnswer(target, [...sentences, ...caveats], namedSessionId)];
  },
  switchSession({ sessionId }, state, { argument, speech }) {
    const { items, isCertain } = matchSessions(argument, state.hosts);
    if (items.length === 0) {
      const onYes: Action[] = [{ type: 'commandDeclined', speech }];
      return [askConfirmation(NAVIGATION_PHRASES.unloadedSession(argument), { onYes })];
    }
    const choices = items.map((item) => ({
      label: describeSession(item, state.hosts),
      actions: switchSession(item, state),
    }));
    const namedSessionId = items.find((item) => item.sessionId !== sessionId)?.sessionId;
    return selectDestination(choices, { isCertain, speech, namedSessionId });
  },
  openProject(_target, state, { argument, speech }) {
    const { items, isCertain } = matchProjects(argument, state.hosts);
    const choices = items.map((item) => ({
      label: describeProject(item, state.hosts),
      actions: openProject(item, state),
    }));
    return selectDestination(choices, { isCertain, speech });
  },
  createSession: ({ host, session }, state, { argument }) => [
    createSession(host, session.projectId, argument, state),
  ],
} satisfies CommandHandlers;

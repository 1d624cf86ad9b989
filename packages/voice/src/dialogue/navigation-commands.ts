import type { Project } from '@voice-coding/protocol';
import type { CommandMatch } from '../intents/match-command.ts';
import { matchName, type NameMatch } from '../intents/match-name.ts';
import { NAVIGATION_PHRASES, SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import type { Speech } from './audio.ts';
import type { CommandHandlers } from './commands.ts';
import { sendCommand } from './effects.ts';
import type { EventOf } from './events.ts';
import { isFocused } from './focus.ts';
import { askChoice, askConfirmation, type Choice } from './follow-up.ts';
import {
  createHostedSession,
  findSession,
  hasUnloadedSessions,
  listSessions,
  type HostedSession,
  type Hosts,
  type HostState,
} from './hosts.ts';
import { queueLiveReadout } from './live-readouts.ts';
import { createAnswerRequest, queueReadout, sayError, sayFeedback } from './readout-actions.ts';
import { resumeInterruptedReadouts } from './readouts.ts';
import { describeAttention, describeUnknownSessions } from './session-summary.ts';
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

export function requestSwitch(
  session: HostedSession,
  confirmation = NAVIGATION_PHRASES.switched(session.session.label),
): Action {
  return { type: 'switchRequested', session, confirmation };
}

/** The session may have been deleted while the app asked about it. */
export function switchSession(
  { session, confirmation }: EventOf<'switchRequested'>,
  state: DialogueState,
): Action[] {
  const target = findSession(state.hosts, session);
  if (!target) return [sayError(NAVIGATION_PHRASES.sessionRemoved)];
  return [
    queueReadout({ kind: 'feedback', namedSessionId: target.sessionId, parts: [confirmation] }),
    resumeInterruptedReadouts(state),
    { type: 'sessionSwitched', target, wasFocused: isFocused(state, target.sessionId) },
  ];
}

function createSession(hostId: string, projectId: string, label: string): Action {
  return sendCommand(hostId, 'session.create', { projectId, label }, ({ session }) => [
    {
      type: 'switchRequested',
      session: { hostId, sessionId: session.id },
      confirmation: NAVIGATION_PHRASES.created(session.label),
    },
  ]);
}

function openProject({ host, project }: HostedProject): Action {
  const [session] = [...host.sessions.values()]
    .filter(({ projectId }) => projectId === project.id)
    .sort((left, right) => right.updatedAt - left.updatedAt);
  if (!session) {
    if (host.projectIdsWithUnloadedSessions.has(project.id))
      return sayFeedback(NAVIGATION_PHRASES.unloadedProject(project.name));
    const onYes = [createSession(host.id, project.id, project.name)];
    return askConfirmation([NAVIGATION_PHRASES.emptyProject(project.name)], { onYes });
  }
  const name = NAVIGATION_PHRASES.sessionName(session.label, project.name);
  return requestSwitch(createHostedSession(host, session), NAVIGATION_PHRASES.switched(name));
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
  listAttention: (target) => [
    queueLiveReadout(createAnswerRequest(target), (state) => {
      const { parts, namedSessionId } = describeAttention(listSessions(state.hosts), state);
      const sentences = parts.length > 0 ? parts : [SESSION_PHRASES.noAttention];
      return { parts: [...sentences, ...describeUnknownSessions(state.hosts)], namedSessionId };
    }),
  ],
  switchSession(_target, state, { argument, speech, isCertain }) {
    const match = matchSessions(argument, state.hosts);
    if (match.items.length === 0) {
      const onYes: Action[] = [{ type: 'commandDeclined', speech }];
      return [askConfirmation(NAVIGATION_PHRASES.unloadedSession(argument), { onYes })];
    }
    const choices = match.items.map((item) => ({
      label: describeSession(item, state.hosts),
      actions: [requestSwitch(item)],
    }));
    return selectDestination(choices, {
      isCertain: isCertain && match.isCertain,
      speech,
      namedSessionId: match.items.find((item) => !isFocused(state, item.sessionId))?.sessionId,
    });
  },
  openProject(_target, { hosts }, { argument, speech, isCertain }) {
    const match = matchProjects(argument, hosts);
    const choices = match.items.map((item) => ({
      label: describeProject(item, hosts),
      actions: [openProject(item)],
    }));
    return selectDestination(choices, { isCertain: isCertain && match.isCertain, speech });
  },
  createSession: ({ hostId, session }, _state, { argument }) => [
    createSession(hostId, session.projectId, argument),
  ],
} satisfies CommandHandlers;

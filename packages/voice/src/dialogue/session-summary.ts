import type { Turn } from '@voice-coding/protocol';
import { NAVIGATION_PHRASES, SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import { summarizeMarkdown } from '../readout/summary.ts';
import { isFocused } from './focus.ts';
import {
  countHeldPrompts,
  findOldestApproval,
  findOldestQuestion,
  hasRunningTurn,
  hasUnloadedSessions,
  isConnected,
  listWaitingMessages,
  type HostedSession,
  type Hosts,
} from './hosts.ts';
import type { DialogueState } from './state.ts';

const MAX_SUMMARY_SENTENCE_COUNT = 2;

/** In order of urgency. */
const ATTENTION_REASONS = ['approval', 'question', 'error', 'heldQueue', 'result'] as const;
type AttentionReason = (typeof ATTENTION_REASONS)[number];

/** The label, with the project if a session elsewhere has the same label. */
export function getSessionName({ host, session }: HostedSession, hosts: Hosts): string {
  const label = session.label.toLowerCase();
  const sharingHosts = [...hosts.values()].filter(({ sessions }) =>
    [...sessions.values()].some(
      (other) => other.id !== session.id && other.label.toLowerCase() === label,
    ),
  );
  const project = host.projects.get(session.projectId);
  if (sharingHosts.length === 0 || !project) return session.label;
  const hostName = sharingHosts.some((other) => other.id !== host.id) ? host.name : undefined;
  const projectName = NAVIGATION_PHRASES.projectName(project.name, hostName);
  return NAVIGATION_PHRASES.sessionName(session.label, projectName);
}

export function hasFailed({ state }: Turn): boolean {
  return state === 'failed' || state === 'interrupted';
}

/** Names the session within the first of at most two sentences from its final reply or error. */
export function summarizeOutcome(
  label: string,
  isFailure: boolean,
  markdown: string | null,
): string[] {
  const [first, ...others] = summarizeMarkdown(markdown ?? '', MAX_SUMMARY_SENTENCE_COUNT);
  return [SESSION_PHRASES.outcome(label, isFailure, first), ...others];
}

export function getRequestKind(target: HostedSession): 'approval' | 'question' | null {
  if (findOldestApproval(target)) return 'approval';
  return findOldestQuestion(target) ? 'question' : null;
}

function getAttentionReason(target: HostedSession): AttentionReason | null {
  const { status, unread } = target.session;
  const requestKind = getRequestKind(target);
  if (requestKind) return requestKind;
  if (status === 'error') return 'error';
  if (countHeldPrompts(target) > 0) return 'heldQueue';
  return status === 'finished' && unread ? 'result' : null;
}

/** The sessions that need the user, the most urgent first. */
export function listAttentionEntries(
  sessions: readonly HostedSession[],
): { target: HostedSession; reason: AttentionReason }[] {
  const reasons = sessions.map(getAttentionReason);
  return ATTENTION_REASONS.flatMap((reason) =>
    sessions.filter((_, index) => reasons[index] === reason).map((target) => ({ target, reason })),
  );
}

/** Says why more sessions may need the user than this device knows of. */
export function describeUnknownSessions(hosts: Hosts): string[] {
  const sentences = [...hosts.values()]
    .filter((host) => !isConnected(host))
    .map(({ name }) => SESSION_PHRASES.unreachableHost(name));
  if ([...hosts.values()].filter(isConnected).some(hasUnloadedSessions))
    sentences.push(SESSION_PHRASES.loadingSessions);
  return sentences;
}

/**
 * One sentence for each session that needs the user, the most urgent first. `namedSessionId` is the
 * first of them without the focus.
 */
export function describeAttention(
  sessions: readonly HostedSession[],
  state: DialogueState,
): { parts: string[]; namedSessionId: string | undefined } {
  const entries = listAttentionEntries(sessions);
  return {
    parts: entries.map(({ target, reason }) =>
      SESSION_PHRASES.attention[reason](getSessionName(target, state.hosts)),
    ),
    namedSessionId: entries.find(({ target }) => !isFocused(state, target.sessionId))?.target
      .sessionId,
  };
}

function describeState(target: HostedSession, activity: string): string[] {
  const { label, status, statusText } = target.session;
  const requestKind = getRequestKind(target);
  if (requestKind) return [SESSION_PHRASES.attention[requestKind](label)];
  if (hasRunningTurn(target)) return [SESSION_PHRASES.working(label, activity)];
  return status === 'finished' || status === 'error'
    ? summarizeOutcome(label, status === 'error', statusText)
    : [SESSION_PHRASES.idle(label)];
}

/** The answer to "status", up to the branch. `activity` says what a running agent is doing. */
export function describeStatus(target: HostedSession, activity: string): string[] {
  const waitingCount = listWaitingMessages(target).length;
  const heldCount = countHeldPrompts(target);
  const { contextPercent } = target.session;
  return [
    !isConnected(target.host) && SESSION_PHRASES.outdated,
    ...describeState(target, activity),
    waitingCount > 0 && SESSION_PHRASES.waitingMessages(waitingCount),
    heldCount > 0 && SESSION_PHRASES.heldMessages(heldCount),
    typeof contextPercent === 'number' && SESSION_PHRASES.contextUse(contextPercent),
  ].filter((sentence) => sentence !== false);
}

import type {
  Approval,
  GitOperation,
  Project,
  PromptQueue,
  Question,
  QueuedPrompt,
  Session,
  Task,
  Turn,
} from '@voice-coding/protocol';

export interface UnsentMessage {
  id: string;
  sessionId: string;
  spoken?: boolean;
  attachments?: readonly unknown[];
  state: 'queued' | 'sending' | 'notDelivered';
  failure: { code: string } | null;
}

export type ConnectionStatus =
  'connecting' | 'connected' | 'reconnecting' | 'refused' | 'revoked' | 'incompatible';

/** The collections that the dialogue reads. `turns`, `promptQueues` and `gitOperations` are keyed by `sessionId`. */
export interface HostCollections {
  projects: ReadonlyMap<string, Project>;
  sessions: ReadonlyMap<string, Session>;
  turns: ReadonlyMap<string, Turn>;
  approvals: ReadonlyMap<string, Approval>;
  questions: ReadonlyMap<string, Question>;
  promptQueues: ReadonlyMap<string, PromptQueue>;
  gitOperations: ReadonlyMap<string, GitOperation>;
  tasks: ReadonlyMap<string, Task>;
}

/** One paired companion, as this device knew it at one moment. */
export interface HostState extends HostCollections {
  id: string;
  name: string;
  connectionStatus: ConnectionStatus;
  projectIdsWithUnloadedSessions: ReadonlySet<string>;
  projectIdsWithUnloadedTasks: ReadonlySet<string>;
  unsentMessages: readonly UnsentMessage[];
  /** By `sessionId`. */
  drafts: ReadonlyMap<string, string>;
}

/** By host id. */
export type Hosts = ReadonlyMap<string, HostState>;

export interface SessionKey {
  hostId: string;
  sessionId: string;
}

export interface HostedSession extends SessionKey {
  host: HostState;
  session: Session;
}

export function createHostedSession(host: HostState, session: Session): HostedSession {
  return { hostId: host.id, sessionId: session.id, host, session };
}

export function findSession(hosts: Hosts, key: SessionKey | null): HostedSession | null {
  const host = key && hosts.get(key.hostId);
  const session = key && host?.sessions.get(key.sessionId);
  return host && session ? createHostedSession(host, session) : null;
}

export function listSessions(hosts: Hosts): HostedSession[] {
  return [...hosts.values()].flatMap((host) =>
    [...host.sessions.values()].map((session) => createHostedSession(host, session)),
  );
}

export function isConnected({ connectionStatus }: HostState): boolean {
  return connectionStatus === 'connected';
}

export function hasUnloadedSessions(host: HostState): boolean {
  return host.projectIdsWithUnloadedSessions.size > 0;
}

export function findOldestApproval({ host, sessionId }: HostedSession): Approval | undefined {
  return [...host.approvals.values()].find((approval) => approval.sessionId === sessionId);
}

/** The oldest approval that the agent waits for. It does not wait for a grant's own sheet. */
export function findAgentApproval({ host, sessionId }: HostedSession): Approval | undefined {
  return [...host.approvals.values()].find(
    (approval) => approval.sessionId === sessionId && approval.action.type !== 'grant',
  );
}

export function findOldestQuestion({ host, sessionId }: HostedSession): Question | undefined {
  return [...host.questions.values()].find((question) => question.sessionId === sessionId);
}

export function findLatestTurn({ host, sessionId }: HostedSession): Turn | undefined {
  return host.turns.get(sessionId);
}

export function hasRunningTurn(target: HostedSession): boolean {
  return findLatestTurn(target)?.state === 'running';
}

function listQueuedPrompts({ host, sessionId }: HostedSession): readonly QueuedPrompt[] {
  return host.promptQueues.get(sessionId)?.prompts ?? [];
}

export function countHeldPrompts(target: HostedSession): number {
  return listQueuedPrompts(target).filter(({ isHeld }) => isHeld).length;
}

export function listUnsentMessages({ host, sessionId }: HostedSession): UnsentMessage[] {
  return host.unsentMessages.filter((message) => message.sessionId === sessionId);
}

export function isSpeechWaitingForUpload(target: HostedSession): boolean {
  const messages = listUnsentMessages(target).filter(({ state }) => state === 'sending');
  return (
    messages.some(({ spoken }) => spoken) && messages.some(({ attachments }) => attachments?.length)
  );
}

/** The messages, on the companion or on this device, that will run without another action. */
export function listWaitingMessages(target: HostedSession): (QueuedPrompt | UnsentMessage)[] {
  return [
    ...listQueuedPrompts(target).filter(({ isHeld }) => !isHeld),
    ...listUnsentMessages(target),
  ];
}

export function getDraft({ host, sessionId }: HostedSession): string {
  return host.drafts.get(sessionId) ?? '';
}

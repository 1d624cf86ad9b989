import type { ConnectionState, Host, HostChannel, OutboxEntry } from '@voice-coding/client';
import {
  CommandError,
  createEmitter,
  systemClock,
  systemRandomSource,
  type Approval,
  type CommandType,
  type QuestionField,
  type ServerEvent,
  type Session,
} from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createOutbox } from '../../packages/client/src/outbox/outbox.ts';
import { createHostStores } from '../../packages/client/src/stores/host-stores.ts';
import { createApproval, createQuestionField, createSession } from './records.ts';

type Responder = (input: never) => unknown;
type OutboxParameters = Parameters<typeof createOutbox>;

const CONNECTED: ConnectionState = { status: 'connected', address: { host: '127.0.0.1', port: 1 } };

/** The client's real stores and outbox over a channel whose events and results the test supplies. */
export interface FakeHost extends Pick<
  Host,
  'id' | 'connection' | 'channel' | 'stores' | 'outbox' | 'drafts'
> {
  record: StoreApi<{ name: string }>;
  emit: (event: ServerEvent) => void;
  setResponder: (type: CommandType, respond: Responder) => void;
  getRequests: (type: CommandType) => unknown[];
  setConnected: (isConnected: boolean) => void;
  /** Creates the session if it does not exist. Its label is its id. */
  updateSession: (sessionId: string, changes?: Partial<Session>) => void;
  /** Appends to the session's open reply, or starts one. */
  streamReply: (sessionId: string, text: string, options?: { isComplete: boolean }) => void;
  finishTurn: (sessionId: string, text: string) => void;
  requestApproval: (sessionId: string, changes?: Partial<Approval>) => void;
  resolveApproval: (id: string, changes: Partial<Approval>) => void;
  askQuestion: (
    sessionId: string,
    ...fields: (Partial<QuestionField> & { labels?: string[] })[]
  ) => void;
}

export function createFakeHost(id: string): FakeHost {
  const events = createEmitter<Parameters<Parameters<HostChannel['onEvent']>[0]>>();
  const connections = createEmitter();
  const connection = createStore<ConnectionState>(() => CONNECTED);
  const texts = createStore<ReadonlyMap<string, string>>(() => new Map());
  const responders = new Map<CommandType, Responder>();
  const requests: { type: CommandType; input: unknown }[] = [];
  const replyCursors = new Map<string, { position: number; offset: number }>();
  let approvalCount = 0;

  const channel: HostChannel = {
    async request(type, input) {
      if (connection.getState() !== CONNECTED)
        throw new CommandError('offline', `${type} was sent offline`);
      requests.push({ type, input });
      await Promise.resolve();
      return (responders.get(type)?.(input as never) ?? {}) as never;
    },
    onEvent: events.subscribe,
    onSnapshot: () => () => undefined,
    onConnected: connections.subscribe,
  };
  const stores = createHostStores(channel);

  const host: FakeHost = {
    id,
    record: createStore(() => ({ name: id })),
    connection,
    channel,
    stores,
    outbox: createOutbox(
      { clock: systemClock, random: systemRandomSource } as OutboxParameters[0],
      { channel, state: connection } as OutboxParameters[1],
      createStore<readonly OutboxEntry[]>(() => []),
    ),
    drafts: {
      texts,
      setDraft: (sessionId, text) =>
        texts.setState(new Map(texts.getState()).set(sessionId, text), true),
    },
    emit: (event) => events.emit(event, { isReplay: false }),
    setResponder: (type, respond) => void responders.set(type, respond),
    getRequests: (type) => requests.filter((item) => item.type === type).map(({ input }) => input),
    setConnected(isConnected) {
      connection.setState(
        isConnected ? CONNECTED : { status: 'reconnecting', retryAt: null },
        true,
      );
      if (isConnected) connections.emit();
    },
    updateSession(sessionId, changes) {
      const session = stores.sessions.getState().get(sessionId) ?? createSession(sessionId);
      host.emit({ type: 'session.update', sessionId, session: { ...session, ...changes } });
    },
    streamReply(sessionId, text, { isComplete } = { isComplete: true }) {
      const { position, offset } = replyCursors.get(sessionId) ?? { position: 0, offset: 0 };
      replyCursors.set(
        sessionId,
        isComplete
          ? { position: position + 1, offset: 0 }
          : { position, offset: offset + text.length },
      );
      const message = { messageId: `${sessionId}-${position}`, position, createdAt: 0 };
      host.emit({ type: 'agent.message', sessionId, ...message, offset, text, isComplete });
    },
    finishTurn(sessionId, text) {
      host.updateSession(sessionId, { status: 'running' });
      host.streamReply(sessionId, text);
      host.updateSession(sessionId, { status: 'finished', statusText: text, unread: true });
    },
    requestApproval(sessionId, changes) {
      const approval = createApproval({ id: `approval-${++approvalCount}`, sessionId, ...changes });
      host.emit({ type: 'approval.request', sessionId, approval });
      host.updateSession(sessionId, { status: 'awaitingApproval' });
    },
    resolveApproval(approvalId, changes) {
      const approval = createApproval({
        ...stores.approvals.getState().get(approvalId),
        ...changes,
      });
      host.emit({ type: 'approval.resolved', ...approval });
    },
    askQuestion(sessionId, ...fields) {
      const question = {
        id: `question-${sessionId}`,
        sessionId,
        fields: fields.map(createQuestionField),
      };
      host.emit({ type: 'question.request', sessionId, question });
    },
  };

  host.setResponder('git.vocabulary', () => ({ terms: ['src/parser.spec.ts'] }));
  host.setResponder('session.cancel', () => ({ wasRunning: true }));
  host.setResponder('approval.decide', (input: { id: string; approved: boolean }) => {
    const state = input.approved ? 'approved' : 'rejected';
    host.resolveApproval(input.id, { state });
    return { state };
  });
  return host;
}

import type { HostChannel } from '@voice-coding/client';
import {
  CommandError,
  createEmitter,
  systemClock,
  systemRandomSource,
  type Approval,
  type CommandInput,
  type CommandType,
  type Message,
  type QuestionField,
  type ServerEvent,
  type Session,
  type Turn,
} from '@voice-coding/protocol';
import { createStore } from 'zustand/vanilla';
import { createHostClient, type HostClient } from './host-client.ts';
import {
  CONNECTED,
  createApproval,
  createQuestionField,
  createSession,
  createTurn,
  RECONNECTING,
  SESSION_STATUSES,
} from './records.ts';

type Responder = (input: never) => unknown;

/** A host whose events and results the test supplies. */
export interface FakeHost extends HostClient {
  emit: (event: ServerEvent) => void;
  setResponder: (type: CommandType, respond: Responder) => void;
  getRequests: (type: CommandType) => unknown[];
  setConnected: (isConnected: boolean) => void;
  /** Creates the session if it does not exist. Its label is its id. */
  updateSession: (sessionId: string, changes?: Partial<Session>) => void;
  /** Appends to the session's open reply, or starts one, and a turn if none is running. */
  streamReply: (sessionId: string, text: string, options?: { isComplete: boolean }) => void;
  addToolCall: (sessionId: string, command: string) => void;
  startTurn: (sessionId: string) => void;
  endTurn: (sessionId: string, changes?: Partial<Turn>) => void;
  /** Ends the running turn, or a new one, with the reply `text`. */
  finishTurn: (sessionId: string, text: string, changes?: Partial<Turn>) => void;
  /** Runs `operation` without delivering its events. */
  dropEvents: (operation: () => void) => void;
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
  const connection = createStore(() => CONNECTED);
  const responders = new Map<CommandType, Responder>();
  const requests: { type: CommandType; input: unknown }[] = [];
  const histories = new Map<string, Message[]>();
  let isDroppingEvents = false;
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
    subscribeToSession: () => () => undefined,
  };
  const hostClient = createHostClient({ id, channel, connection }, systemClock, systemRandomSource);
  const { stores } = hostClient;

  function getHistory(sessionId: string): Message[] {
    const history = histories.get(sessionId) ?? [];
    histories.set(sessionId, history);
    return history;
  }

  function appendMessage(
    sessionId: string,
    fields: Pick<Message, 'role' | 'text' | 'detail'>,
  ): Message {
    const position = getHistory(sessionId).length;
    const defaults = {
      id: `${sessionId}-${position}`,
      imageRef: null,
      spoken: false,
      createdAt: 0,
    };
    const message = { ...defaults, ...fields, sessionId, position };
    getHistory(sessionId).push(message);
    return message;
  }

  const host: FakeHost = {
    ...hostClient,
    emit(event) {
      if (!isDroppingEvents) events.emit(event, { isReplay: false });
    },
    setResponder: (type, respond) => void responders.set(type, respond),
    getRequests: (type) => requests.filter((item) => item.type === type).map(({ input }) => input),
    setConnected(isConnected) {
      connection.setState(isConnected ? CONNECTED : RECONNECTING, true);
      if (isConnected) connections.emit();
    },
    updateSession(sessionId, changes) {
      const session = stores.sessions.getState().get(sessionId) ?? createSession(sessionId);
      host.emit({ type: 'session.update', sessionId, session: { ...session, ...changes } });
    },
    streamReply(sessionId, text, { isComplete } = { isComplete: true }) {
      if (stores.turns.getState().get(sessionId)?.state !== 'running') host.startTurn(sessionId);
      const last = getHistory(sessionId).at(-1);
      const detail = { kind: 'reply', isComplete } as const;
      const isOpen = last?.detail.kind === 'reply' && !last.detail.isComplete;
      const reply = isOpen ? last : appendMessage(sessionId, { role: 'agent', text: '', detail });
      const chunk = { messageId: reply.id, position: reply.position, offset: reply.text.length };
      Object.assign(reply, { text: reply.text + text, detail });
      host.emit({ type: 'agent.message', sessionId, ...chunk, createdAt: 0, text, isComplete });
    },
    addToolCall(sessionId, text) {
      const detail = {
        kind: 'toolCall',
        toolKind: 'execute',
        status: 'running',
        filePath: null,
        output: '',
      } as const;
      const message = appendMessage(sessionId, { role: 'tool', text, detail });
      host.emit({ type: 'message.update', sessionId, message });
    },
    startTurn(sessionId) {
      const detail = { kind: 'prompt', isInterrupted: false } as const;
      const message = appendMessage(sessionId, { role: 'user', text: 'Prompt', detail });
      host.emit({ type: 'turn.start', sessionId, turn: createTurn(sessionId, message.position) });
      host.emit({ type: 'message.update', sessionId, message });
      host.updateSession(sessionId, { status: 'running' });
    },
    endTurn(sessionId, changes) {
      const runningTurn = stores.turns.getState().get(sessionId) ?? createTurn(sessionId, 0);
      const turn: Turn = { ...runningTurn, state: 'finished', endedAt: 0, ...changes };
      const status = SESSION_STATUSES[turn.state];
      host.emit({ type: 'turn.end', sessionId, turn });
      host.updateSession(sessionId, {
        status,
        statusText: turn.summary,
        unread: status !== 'idle',
      });
    },
    finishTurn(sessionId, text, changes) {
      host.streamReply(sessionId, text);
      host.endTurn(sessionId, { summary: text, ...changes });
    },
    dropEvents(operation) {
      isDroppingEvents = true;
      operation();
      isDroppingEvents = false;
    },
    requestApproval(sessionId, changes) {
      const approval = createApproval({ id: `approval-${++approvalCount}`, sessionId, ...changes });
      const detail = { kind: 'approval', approvalId: approval.id, state: 'pending' } as const;
      const message = appendMessage(sessionId, { role: 'system', text: approval.title, detail });
      host.emit({ type: 'message.update', sessionId, message });
      host.emit({ type: 'approval.request', sessionId, approval });
      host.updateSession(sessionId, { status: 'awaitingApproval', unread: true });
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
  host.setResponder(
    'message.list',
    ({ sessionId, beforePosition, limit, omit }: CommandInput<'message.list'>) => {
      const messages = getHistory(sessionId)
        .slice(0, beforePosition)
        .filter(({ role }) => omit !== 'toolCalls' || role !== 'tool');
      return {
        messages: structuredClone(messages.slice(-limit)),
        hasOlder: messages.length > limit,
      };
    },
  );
  host.setResponder('session.cancel', ({ sessionId }: CommandInput<'session.cancel'>) => {
    const wasRunning = stores.turns.getState().get(sessionId)?.state === 'running';
    if (wasRunning) host.endTurn(sessionId, { state: 'cancelled' });
    return { wasRunning };
  });
  host.setResponder('approval.decide', (input: { id: string; approved: boolean }) => {
    const state = input.approved ? 'approved' : 'rejected';
    host.resolveApproval(input.id, { state });
    return { state };
  });
  return host;
}

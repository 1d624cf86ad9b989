import type {
  Approval,
  Clock,
  Message,
  Question,
  QueuedPrompt,
  ServerEvent,
  Session,
  Turn,
} from '@voice-coding/protocol';
import { createTurn, SESSION_STATUSES } from '../voice/records.ts';

export interface SessionRecords {
  session: Session;
  turn: Turn | null;
  messages: Message[];
  prompts: QueuedPrompt[];
  approvals: Approval[];
  questions: Question[];
}

/** One session of the companion, with the order of events that the protocol guarantees. */
export interface SimulatedSession {
  id: string;
  records: Readonly<SessionRecords>;
  isRunning: () => boolean;
  /** Starts a turn, or queues the message behind the running one. */
  submitPrompt: (messageId: string, text: string, spoken: boolean) => void;
  setQueue: (prompts: QueuedPrompt[]) => void;
  /** Appends to the open reply, or starts one. */
  streamReply: (text: string, isComplete: boolean) => void;
  addToolCall: () => void;
  endTurn: (state: Exclude<Turn['state'], 'running'>, changes?: Turn['changes']) => void;
  requestApproval: (approval: Approval) => void;
  setGrantOffers: (approvalId: string, grantOffers: NonNullable<Approval['grantOffers']>) => void;
  resolveApproval: (approval: Approval, state: Approval['state']) => void;
  askQuestion: (question: Question) => void;
  resolveQuestion: (question: Question) => void;
}

export function createSimulatedSession(
  session: Session,
  clock: Clock,
  publish: (event: ServerEvent) => void,
): SimulatedSession {
  const sessionId = session.id;
  const records: SessionRecords = {
    session,
    turn: null,
    messages: [],
    prompts: [],
    approvals: [],
    questions: [],
  };
  const { messages } = records;
  const isRunning = (): boolean => records.turn?.state === 'running';

  function createMessage(fields: Pick<Message, 'role' | 'detail'> & Partial<Message>): Message {
    const position = messages.length;
    const id = `${sessionId}-${position}`;
    return {
      id,
      sessionId,
      position,
      text: '',
      imageRef: null,
      spoken: false,
      createdAt: 0,
      ...fields,
    };
  }

  function findOpenReply(): Message | undefined {
    const message = messages.at(-1);
    return message?.detail.kind === 'reply' && !message.detail.isComplete ? message : undefined;
  }

  function streamReply(text: string, isComplete: boolean): void {
    const detail = { kind: 'reply', isComplete } as const;
    const reply = findOpenReply() ?? createMessage({ role: 'agent', detail });
    const { id: messageId, position } = reply;
    const offset = reply.text.length;
    messages[position] = { ...reply, text: reply.text + text, detail };
    publish({
      type: 'agent.message',
      sessionId,
      messageId,
      position,
      offset,
      createdAt: 0,
      text,
      isComplete,
    });
  }

  function completeReply(): void {
    if (findOpenReply()) streamReply('', true);
  }

  function appendMessage(fields: Parameters<typeof createMessage>[0]): void {
    completeReply();
    const message = createMessage(fields);
    messages.push(message);
    publish({ type: 'message.update', sessionId, message });
  }

  function publishTurn(type: 'turn.start' | 'turn.end', turn: Turn): void {
    const status = SESSION_STATUSES[turn.state];
    const unread = status === 'finished' || status === 'error';
    const now = clock.now();
    const fields = { status, statusText: null, unread, lastMessageAt: now, updatedAt: now };
    records.turn = turn;
    records.session = { ...records.session, ...fields };
    publish({ type, sessionId, turn });
    publish({ type: 'session.status', sessionId, ...fields });
  }

  function startTurn(id: string, text: string): void {
    publishTurn('turn.start', createTurn(sessionId, messages.length));
    appendMessage({ id, role: 'user', text, detail: { kind: 'prompt', isInterrupted: false } });
  }

  function setQueue(prompts: QueuedPrompt[]): void {
    const nextPrompt = isRunning() ? undefined : prompts.find(({ isHeld }) => !isHeld);
    records.prompts = prompts.filter((prompt) => prompt !== nextPrompt);
    publish({ type: 'prompt.queue', sessionId, prompts: records.prompts });
    if (nextPrompt) startTurn(nextPrompt.id, nextPrompt.text);
  }

  function resolveApproval(approval: Approval, state: Approval['state']): void {
    records.approvals = records.approvals.filter(({ id }) => id !== approval.id);
    const expiryReason = state === 'expired' ? 'withdrawn' : null;
    publish({ type: 'approval.resolved', ...approval, state, expiryReason });
  }

  function resolveQuestion({ id }: Question): void {
    records.questions = records.questions.filter((question) => question.id !== id);
    publish({ type: 'question.resolved', sessionId, id });
  }

  return {
    id: sessionId,
    records,
    isRunning,
    setQueue,
    streamReply,
    resolveApproval,
    resolveQuestion,
    submitPrompt(id, text, spoken) {
      if (isRunning())
        setQueue([...records.prompts, { id, text, spoken, imageRef: null, isHeld: false }]);
      else startTurn(id, text);
    },
    addToolCall() {
      appendMessage({
        role: 'tool',
        text: '`npm test`',
        detail: {
          kind: 'toolCall',
          toolKind: 'execute',
          status: 'running',
          filePath: null,
          output: '',
        },
      });
    },
    endTurn(state, changes = null) {
      if (!records.turn || !isRunning()) return;
      completeReply();
      for (const approval of records.approvals) {
        if (approval.action.type !== 'grant') resolveApproval(approval, 'expired');
      }
      records.questions.forEach(resolveQuestion);
      publishTurn('turn.end', { ...records.turn, state, changes, endedAt: 0 });
      setQueue(
        records.prompts.map((prompt) => ({
          ...prompt,
          isHeld: prompt.isHeld || state !== 'finished',
        })),
      );
    },
    requestApproval(approval) {
      appendMessage({
        role: 'system',
        detail: { kind: 'approval', approvalId: approval.id, state: 'pending' },
      });
      records.approvals = [...records.approvals, approval];
      publish({ type: 'approval.request', sessionId, approval });
    },
    setGrantOffers(approvalId, grantOffers) {
      records.approvals = records.approvals.map((approval) =>
        approval.id === approvalId ? { ...approval, grantOffers } : approval,
      );
      publish({ type: 'grant.offers', sessionId, approvalId, grantOffers });
    },
    askQuestion(question) {
      completeReply();
      records.questions = [...records.questions, question];
      publish({ type: 'question.request', sessionId, question });
    },
  };
}

import {
  createEmitter,
  createUuid,
  omitToolOutput,
  type Dispose,
  type Message,
} from '@voice-coding/protocol';
import type { AgentUpdate } from '../../agents/acp/update-decoder.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import type { SessionService } from '../sessions/index.ts';
import { recordUpdates } from './agent-messages.ts';
import { createMessageRepository, type MessageRepository } from './message-repository.ts';
import { registerMessageSearch } from './search/message-search.ts';
import { createTimeline, getNextPosition, type Timeline } from './timeline.ts';
import { registerToolOutput } from './tool-output.ts';

/** A page ends early at this much text, so that long messages cannot exceed a payload. */
const MAX_PAGE_TEXT_LENGTH = 1024 * 1024;

const TOOL_CALL_OUTCOMES = {
  completed: { status: 'completed' },
  failed: { status: 'failed' },
  stopped: { status: 'failed', wasStopped: true },
} as const;

type ToolCallOutcome = keyof typeof TOOL_CALL_OUTCOMES;

/** Call the functions that write inside a transaction. */
export interface MessageService {
  findMessage: (messageId: string) => Message | undefined;
  saveMessage: Timeline['saveMessage'];
  insertMessages: Timeline['insertMessages'];
  iterateMessages: MessageRepository['iterateMessages'];
  addNotice: (sessionId: string, level: 'info' | 'error', text: string) => void;
  /** Completes the streaming reply and gives running tool calls `outcome`. */
  closeOpenMessages: (sessionId: string, outcome: ToolCallOutcome) => void;
  /** Completes the streaming reply, if there is one. */
  completeReply: (sessionId: string) => void;
  closeToolCall: (toolCallId: string, outcome: ToolCallOutcome) => void;
  /** The agent's last message from `firstPosition` on, unless a user message follows it. */
  findFinalReply: (sessionId: string, firstPosition: number) => Message | undefined;
  getNextPosition: (sessionId: string) => number;
  /** `listener` runs inside the transaction that stores `updates`, before they enter the history. */
  onAgentOutput: (listener: (sessionId: string, updates: AgentUpdate[]) => void) => Dispose;
}

export function registerMessages(
  context: FeatureContext,
  { sessions, agentPool }: { sessions: SessionService; agentPool: AgentPool },
): MessageService {
  const { storage, commands, random } = context;
  const repository = createMessageRepository(storage);
  const timeline = createTimeline(context, repository, registerToolOutput(context, repository));
  const { saveMessage } = timeline;
  const writeWithRetry = createRetryingWriter(context);
  const agentOutput = createEmitter<[string, AgentUpdate[]]>();
  const completeReply = (sessionId: string): void => timeline.appendReplyText(sessionId, '', true);

  const addNotice: MessageService['addNotice'] = (sessionId, level, text) =>
    saveMessage({
      id: createUuid(random),
      sessionId,
      role: 'system',
      text,
      detail: { kind: 'notice', level },
    });

  function saveOutcome(message: Message | undefined, outcome: ToolCallOutcome): void {
    if (message?.detail.kind === 'toolCall')
      saveMessage({ ...message, detail: { ...message.detail, ...TOOL_CALL_OUTCOMES[outcome] } });
  }

  function closeOpenMessages(sessionId: string | null, outcome: ToolCallOutcome): void {
    for (const message of repository.listOpenMessages(sessionId)) {
      if (message.detail.kind === 'toolCall') saveOutcome(message, outcome);
      else completeReply(message.sessionId);
    }
  }

  storage.runTransaction(() => closeOpenMessages(null, 'failed'));
  registerMessageSearch(context);
  sessions.addBatchDeleter(repository.deleteOldestBatch);
  agentPool.onUpdates((session, updates) => {
    agentOutput.emit(session.id, updates);
    recordUpdates(timeline, session, updates);
  });
  agentPool.setHooks({
    addNotice: ({ id }, text) =>
      writeWithRetry(() => sessions.findSession(id) && addNotice(id, 'info', text)),
  });

  commands.registerRequest('message.list', ({ sessionId, beforePosition, limit, omit }) => {
    const messages: Message[] = [];
    let textLength = 0;
    const filter = { beforePosition, omitsToolCalls: omit === 'toolCalls' };
    for (const stored of repository.iterateMessages(sessions.getSession(sessionId).id, filter)) {
      const message = omit === 'toolOutput' ? omitToolOutput(stored) : stored;
      messages.push(message);
      textLength +=
        message.text.length + ('output' in message.detail ? message.detail.output.length : 0);
      if (messages.length === limit || textLength >= MAX_PAGE_TEXT_LENGTH) break;
    }
    messages.reverse();
    return { messages, hasOlder: (messages[0]?.position ?? 0) > 0 };
  });

  return {
    findMessage: repository.findMessage,
    saveMessage,
    insertMessages: timeline.insertMessages,
    iterateMessages: repository.iterateMessages,
    addNotice,
    closeOpenMessages,
    completeReply,
    onAgentOutput: agentOutput.subscribe,
    getNextPosition: (sessionId) => getNextPosition(repository.findTimelineEnd(sessionId)),
    closeToolCall: (toolCallId, outcome) =>
      saveOutcome(repository.findMessage(toolCallId), outcome),
    findFinalReply(sessionId, firstPosition) {
      const message = repository
        .iterateMessages(sessionId, { omitsToolCalls: true })
        .find(({ role }) => role === 'agent' || role === 'user');
      return message?.role === 'agent' && message.position >= firstPosition ? message : undefined;
    },
  };
}

import { isDeepStrictEqual } from 'node:util';
import { omitToolOutput, type Message } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageRepository, TimelineEnd } from './message-repository.ts';
import { limitReplyText } from './reply-limit.ts';

export type MessageDraft = Pick<Message, 'id' | 'sessionId' | 'role' | 'text' | 'detail'> &
  Partial<Pick<Message, 'imageRef' | 'spoken'>>;

interface ReplyChunk {
  sessionId: string;
  text: string;
  isComplete: boolean;
}

/** Stores and publishes messages. Only the last message of a session can be a streaming reply. */
export interface Timeline {
  /** Appends `draft`, whose id is new. */
  appendMessage: (draft: MessageDraft) => void;
  /** Appends `draft`, or replaces the text and detail of the message that has its id. */
  saveMessage: (draft: MessageDraft) => void;
  /** Inserts `drafts` at `position`. The messages from there on move back, and are published again. */
  insertMessages: (sessionId: string, position: number, drafts: MessageDraft[]) => void;
  /** Extends the streaming reply, or starts one. Empty `text` can only complete a reply. */
  appendReplyText: (sessionId: string, text: string, isComplete: boolean) => void;
}

export const getNextPosition = (end: TimelineEnd | undefined): number =>
  end ? end.position + 1 : 0;

function hasSameContent(first: Message, second: Message): boolean {
  return first.text === second.text && isDeepStrictEqual(first.detail, second.detail);
}

export function createTimeline(
  { eventLog, clock }: FeatureContext,
  repository: MessageRepository,
  onToolCallChange: (messageId: string) => void,
): Timeline {
  function insertMessage(draft: MessageDraft, position: number): Message {
    const { id, sessionId, role, text, imageRef = null, spoken = false, detail } = draft;
    const message = {
      id,
      sessionId,
      position,
      role,
      text,
      imageRef,
      spoken,
      createdAt: clock.now(),
      detail,
    };
    repository.insertMessage(message);
    return message;
  }

  function publishMessage(message: Message): void {
    eventLog.publish({ type: 'message.update', sessionId: message.sessionId, message });
  }

  function publishChunk(
    reply: Omit<TimelineEnd, 'streamedLength'>,
    offset: number,
    chunk: ReplyChunk,
  ): void {
    const { id: messageId, position, createdAt } = reply;
    const { sessionId, text, isComplete } = chunk;
    eventLog.publish({
      type: 'agent.message',
      sessionId,
      messageId,
      position,
      createdAt,
      offset,
      text,
      isComplete,
    });
  }

  function startReply(position: number, chunk: ReplyChunk): void {
    const { sessionId, text, isComplete } = chunk;
    const id = `${sessionId}-${position}`;
    const detail = { kind: 'reply', isComplete } as const;
    const reply = insertMessage(
      { id, sessionId, role: 'agent', text: isComplete ? text : '', detail },
      position,
    );
    if (!isComplete) repository.insertChunk(id, text.length, text);
    publishChunk(reply, 0, chunk);
  }

  function extendReply(reply: TimelineEnd, chunk: ReplyChunk): void {
    const { text, isComplete } = chunk;
    if (text !== '') repository.insertChunk(reply.id, reply.streamedLength + text.length, text);
    if (isComplete) repository.completeReply(reply.id);
    publishChunk(reply, reply.streamedLength, chunk);
  }

  function appendReplyText(sessionId: string, agentText: string, isComplete: boolean): void {
    const end = repository.findTimelineEnd(sessionId);
    const text = limitReplyText(agentText, end?.streamedLength ?? 0);
    if (text === '' && !isComplete) return;
    if (end?.streamedLength) extendReply(end, { sessionId, text, isComplete });
    else if (text !== '') startReply(getNextPosition(end), { sessionId, text, isComplete });
  }

  function appendMessage(draft: MessageDraft): void {
    const { sessionId } = draft;
    const end = repository.findTimelineEnd(sessionId);
    if (end?.streamedLength) extendReply(end, { sessionId, text: '', isComplete: true });
    publishMessage(insertMessage(draft, getNextPosition(end)));
  }

  function saveMessage(draft: MessageDraft): void {
    const { id, text, detail } = draft;
    const stored = repository.findMessage(id);
    if (!stored) {
      appendMessage(draft);
      return;
    }
    const message = { ...stored, text, detail };
    if (hasSameContent(stored, message)) return;
    repository.updateMessage(message);
    if (detail.kind === 'toolCall') onToolCallChange(id);
    if (!hasSameContent(omitToolOutput(stored), omitToolOutput(message))) publishMessage(message);
  }

  function insertMessages(sessionId: string, position: number, drafts: MessageDraft[]): void {
    appendReplyText(sessionId, '', true);
    repository.shiftPositions(sessionId, position, drafts.length);
    const movedMessages = repository
      .iterateMessages(sessionId, { firstPosition: position })
      .toArray()
      .reverse();
    drafts.forEach((draft, index) => publishMessage(insertMessage(draft, position + index)));
    movedMessages.forEach(publishMessage);
  }

  return { appendMessage, saveMessage, insertMessages, appendReplyText };
}

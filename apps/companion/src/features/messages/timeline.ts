import { isDeepStrictEqual } from 'node:util';
import { createUuid, type Message } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageRepository } from './message-repository.ts';

export type MessageDraft = Pick<Message, 'id' | 'sessionId' | 'role' | 'text' | 'detail'> &
  Partial<Pick<Message, 'imageRef' | 'spoken'>>;

/** Stores and publishes messages. Only the last message of a session can be a streaming reply. */
export interface Timeline {
  /** Appends `draft`, or replaces the text and detail of the message that has its id. */
  saveMessage: (draft: MessageDraft) => void;
  /** Extends the streaming reply, or starts one. Empty `text` can only complete a reply. */
  appendReplyText: (sessionId: string, text: string, isComplete: boolean) => void;
}

export function createTimeline(
  { eventLog, clock, random }: FeatureContext,
  repository: MessageRepository,
): Timeline {
  function insertMessage(draft: MessageDraft, lastPosition = -1): Message {
    const message = {
      imageRef: null,
      spoken: false,
      ...draft,
      position: lastPosition + 1,
      createdAt: clock.now(),
    };
    repository.insertMessage(message);
    return message;
  }

  function appendReplyText(
    sessionId: string,
    text: string,
    isComplete: boolean,
    end = repository.findTimelineEnd(sessionId),
  ): void {
    const offset = end?.streamedLength ?? 0;
    const streamingReply = offset > 0 ? end : undefined;
    if (!streamingReply && text === '') return;
    const { id, position, createdAt } =
      streamingReply ??
      insertMessage(
        {
          id: createUuid(random),
          sessionId,
          role: 'agent',
          text: isComplete ? text : '',
          detail: { kind: 'reply', isComplete },
        },
        end?.position,
      );
    // A reply that arrives whole needs no chunk.
    if (streamingReply || !isComplete) {
      if (text !== '') repository.insertChunk(id, offset + text.length, text);
      if (isComplete) repository.completeReply(id);
    }
    eventLog.publish({
      type: 'agent.message',
      sessionId,
      messageId: id,
      position,
      createdAt,
      offset,
      text,
      isComplete,
    });
  }

  function appendMessage(draft: MessageDraft): Message {
    const end = repository.findTimelineEnd(draft.sessionId);
    appendReplyText(draft.sessionId, '', true, end);
    return insertMessage(draft, end?.position);
  }

  function saveMessage(draft: MessageDraft): void {
    const { sessionId, text, detail } = draft;
    const stored = repository.findMessage(draft.id);
    if (stored?.text === text && isDeepStrictEqual(stored.detail, detail)) return;
    if (stored) repository.updateMessage(draft);
    const message = stored ? { ...stored, text, detail } : appendMessage(draft);
    eventLog.publish({ type: 'message.update', sessionId, message });
  }

  return { saveMessage, appendReplyText };
}

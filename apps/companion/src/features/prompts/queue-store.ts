import { isDeepStrictEqual } from 'node:util';
import type { PromptQueue } from '@voice-coding/protocol';
import type { EventLog } from '../../event-log/event-log.ts';
import type { MessageService } from '../messages/index.ts';
import type { AttachmentStore } from './attachment-store.ts';
import type { Prompt, PromptRepository } from './prompt-repository.ts';

/** Moves prompts between the queue and the history. Call the functions that write inside a transaction. */
export interface QueueStore {
  getQueue: (sessionId: string) => PromptQueue;
  /** Runs `operation`, and publishes the session's queue if that changed it. */
  changeQueue: <Result>(sessionId: string, operation: () => Result) => Result;
  moveToHistory: (prompt: Prompt, state: 'delivered' | 'interrupted') => void;
  /** Keeps the queued `prompt` from starting a turn. */
  holdPrompt: (prompt: Prompt) => void;
  withdrawPrompt: (prompt: Prompt) => void;
}

export function createQueueStore(
  eventLog: EventLog,
  repository: PromptRepository,
  attachmentStore: AttachmentStore,
  messages: MessageService,
): QueueStore {
  function getQueue(sessionId: string): PromptQueue {
    const prompts = repository
      .listPrompts(sessionId, 'queued')
      .filter(({ author }) => author === 'user')
      .map(({ id, text, imageRef, attachments, spoken, isHeld }) => ({
        id,
        text,
        imageRef,
        spoken,
        isHeld,
        ...(attachments && { attachments }),
      }));
    return { sessionId, prompts };
  }

  return {
    getQueue,
    changeQueue(sessionId, operation) {
      const previousQueue = getQueue(sessionId);
      const result = operation();
      const queue = getQueue(sessionId);
      if (!isDeepStrictEqual(queue, previousQueue))
        eventLog.publish({ type: 'prompt.queue', ...queue });
      return result;
    },
    moveToHistory(prompt, state) {
      repository.savePrompt({ ...prompt, state, isHeld: false });
      if (prompt.author !== 'user') return;
      const { id, sessionId, text, imageRef, attachments, spoken } = prompt;
      const detail = {
        kind: 'prompt',
        isInterrupted: state === 'interrupted',
        ...(attachments && { attachments }),
      } as const;
      messages.saveMessage({ id, sessionId, role: 'user', text, imageRef, spoken, detail });
    },
    holdPrompt: (prompt) =>
      repository.savePrompt(
        prompt.author === 'user' ? { ...prompt, isHeld: true } : { ...prompt, state: 'note' },
      ),
    withdrawPrompt(prompt) {
      // A retried prompt is already in the history, where it keeps its Retry button.
      const message = messages.findMessage(prompt.id);
      if (message) {
        repository.savePrompt({
          ...prompt,
          state: 'interrupted',
          text: message.text,
          isHeld: false,
        });
      } else {
        repository.deletePrompt(prompt.id);
        attachmentStore.deleteAttachments(prompt);
      }
    },
  };
}

import type { PromptQueue } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const promptQueueCollection: CollectionDefinition<PromptQueue> = {
  readSnapshot: (snapshot) => indexBy(snapshot.promptQueues, 'sessionId'),
  applyEvent(promptQueues, event) {
    switch (event.type) {
      case 'prompt.queue': {
        const { type, ...promptQueue } = event;
        return setItem(promptQueues, event.sessionId, promptQueue);
      }
      case 'prompt.splice': {
        const { sessionId, index, deleteCount } = event;
        const prompts = [...(promptQueues.get(sessionId)?.prompts ?? [])];
        prompts.splice(index, deleteCount, ...event.prompts);
        return setItem(promptQueues, sessionId, { sessionId, prompts });
      }
      case 'session.removed':
        return removeItem(promptQueues, event.sessionId);
      default:
        return promptQueues;
    }
  },
};

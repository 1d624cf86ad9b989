import { omitToolOutput, type QueuedPrompt, type ServerEvent } from '@voice-coding/protocol';
import { computeQueueSplice } from './queue-splice.ts';

/**
 * Returns a function that gives each published event the form that devices receive. For most
 * events that is the event itself.
 */
export function createEventCompactor(): (event: ServerEvent) => ServerEvent {
  /** The last published queue of each session, unless it was empty. */
  const queues = new Map<string, QueuedPrompt[]>();

  return (event) => {
    switch (event.type) {
      case 'message.update':
        return { ...event, message: omitToolOutput(event.message) };
      case 'prompt.queue': {
        const previousPrompts = queues.get(event.sessionId);
        if (event.prompts.length > 0) queues.set(event.sessionId, event.prompts);
        else queues.delete(event.sessionId);
        return previousPrompts ? computeQueueSplice(previousPrompts, event) : event;
      }
      case 'session.removed':
        queues.delete(event.sessionId);
        return event;
      default:
        return event;
    }
  };
}

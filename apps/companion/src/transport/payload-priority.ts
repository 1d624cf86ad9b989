import {
  MAX_UNCHUNKED_LENGTH,
  type CommandType,
  type EventType,
  type Priority,
  type SerializedPayload,
} from '@voice-coding/protocol';

/** No stored state depends on the order between these and other events. */
const BULK_EVENTS: ReadonlySet<string> = new Set<EventType>([
  'browser.frame',
  'terminal.output',
  'toolOutput.update',
]);

/** Reads whose callers accept a result that is older than the events that precede it. */
const BULK_READS: ReadonlySet<string> = new Set<CommandType>([
  'attachment.getThumbnail',
  'browser.run',
  'file.find',
  'file.read',
  'git.changes',
  'git.diff',
  'git.vocabulary',
  'message.list',
  'message.search',
  'session.list',
  'session.listConversations',
  'task.list',
]);

export function getEventPriority({ type }: SerializedPayload): Priority {
  return BULK_EVENTS.has(type) ? 'bulk' : 'normal';
}

export function getAckPriority(commandType: string, { json }: SerializedPayload): Priority {
  return BULK_READS.has(commandType) && json.length > MAX_UNCHUNKED_LENGTH ? 'bulk' : 'normal';
}

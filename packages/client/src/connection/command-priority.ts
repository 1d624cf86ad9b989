import {
  CHUNK_BYTES,
  type CommandType,
  type Priority,
  type SerializedPayload,
} from '@voice-coding/protocol';

const URGENT_COMMANDS: ReadonlySet<string> = new Set<CommandType>([
  'approval.decide',
  'question.answer',
  'session.cancel',
]);

export interface SentCommand {
  type: CommandType;
  sessionId?: string;
  priority: Priority;
}

/**
 * A large command, such as a message with attachments, is `bulk`. Until its ack, so is each command
 * of the same type and session, which keeps a session's messages and keystrokes in order.
 */
export function getCommandPriority(
  { type, sessionId, json }: SerializedPayload,
  pendingCommands: Iterable<SentCommand>,
): Priority {
  if (URGENT_COMMANDS.has(type)) return 'urgent';
  const followsBulkCommand = [...pendingCommands].some(
    (pending) =>
      pending.priority === 'bulk' && pending.type === type && pending.sessionId === sessionId,
  );
  return followsBulkCommand || json.length > CHUNK_BYTES ? 'bulk' : 'normal';
}

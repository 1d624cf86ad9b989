import { CHUNK_BYTES, type CommandType, type Priority } from '@voice-coding/protocol';

const URGENT_COMMANDS: ReadonlySet<CommandType> = new Set<CommandType>([
  'approval.decide',
  'question.answer',
  'session.cancel',
]);

/** The fields of a command that decide its order. */
export interface OrderedCommand {
  type: CommandType;
  commandId: string;
  sessionId?: string;
  messageId?: string;
  turnId?: string;
}

export interface SentCommand extends OrderedCommand {
  priority: Priority;
}

/** Whether `command` has its intended effect only if `earlier`, of the same session, arrives first. */
function dependsOn(command: OrderedCommand, earlier: OrderedCommand): boolean {
  switch (command.type) {
    case 'prompt.withdraw':
      return earlier.commandId === command.messageId;
    case 'session.cancel':
      return earlier.type === 'user.message' && command.turnId === undefined;
    case 'user.message':
      return earlier.type === 'user.message' || earlier.type === 'session.cancel';
    default:
      return earlier.type === command.type;
  }
}

/** The bulk commands of `pendingCommands` on which `command` depends. */
export function listBulkDependencies<Command extends SentCommand>(
  command: OrderedCommand,
  pendingCommands: Iterable<Command>,
): Command[] {
  return [...pendingCommands].filter(
    (pending) =>
      pending.priority === 'bulk' &&
      pending.sessionId === command.sessionId &&
      dependsOn(command, pending),
  );
}

/**
 * A large command, such as a message with attachments, is `bulk`. Until its ack, so is each command
 * that depends on it, unless that one is urgent.
 */
export function getCommandPriority(
  command: OrderedCommand,
  jsonLength: number,
  pendingCommands: Iterable<SentCommand>,
): Priority {
  if (URGENT_COMMANDS.has(command.type)) return 'urgent';
  const isBulk =
    jsonLength > CHUNK_BYTES || listBulkDependencies(command, pendingCommands).length > 0;
  return isBulk ? 'bulk' : 'normal';
}

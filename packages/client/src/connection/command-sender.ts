import {
  ACK_TIMEOUT_MS,
  CHUNK_BYTES,
  commandDefinitions,
  CommandError,
  createUuid,
  exceedsUtf8Bytes,
  MAX_COMMAND_BYTES,
  serializePayload,
  type CommandInput,
  type CommandOutcome,
  type CommandResult,
  type CommandType,
  type SecureChannel,
} from '@voice-coding/protocol';
import type { ClientContext } from '../client-context.ts';
import {
  getCommandPriority,
  listBulkDependencies,
  type OrderedCommand,
  type SentCommand,
} from './command-priority.ts';
import type { HostChannel, RequestOptions } from './host-channel.ts';

/** Covers the start of an agent process. */
const AGENT_START_TIMEOUT_MS = 90_000;
/** Longer than the companion's own timeout for an action, so that its error arrives first. */
const BROWSER_TIMEOUT_MS = 50_000;
/** A restore can involve thousands of files. */
const RESTORE_TIMEOUT_MS = 120_000;
/** A plan lists the changes of a whole repository. */
const PLAN_TIMEOUT_MS = 60_000;

/** For the commands that can outlast `ACK_TIMEOUT_MS`. */
const TIMEOUT_MS_BY_COMMAND: Partial<Record<CommandType, number>> = {
  'branch.plan': PLAN_TIMEOUT_MS,
  'branch.start': PLAN_TIMEOUT_MS,
  'browser.open': BROWSER_TIMEOUT_MS,
  'browser.run': BROWSER_TIMEOUT_MS,
  'checkpoint.plan': RESTORE_TIMEOUT_MS,
  'checkpoint.restore': RESTORE_TIMEOUT_MS,
  'controls.selectMode': AGENT_START_TIMEOUT_MS,
  // It includes the hooks. The commit's operation reports an outcome that comes later.
  'git.commit': 300_000,
  // It deletes the history of every session in batches.
  'project.remove': 300_000,
  // It checks out a worktree, which can download Git LFS files.
  'session.create': 660_000,
  // It ends process trees and removes a worktree.
  'session.delete': 60_000,
  'session.listConversations': AGENT_START_TIMEOUT_MS,
};

interface PendingCommand extends SentCommand, Pick<RequestOptions, 'onOvertaken'> {
  restartTimeout: () => void;
  settle: (outcome: CommandOutcome) => void;
}

/** The commands of one socket. */
export interface CommandSender {
  request: HostChannel['request'];
  handleAck: (commandId: string, outcome: CommandOutcome) => void;
  /** Call while a large payload makes progress, because an ack can wait behind it. */
  restartTimeouts: () => void;
  rejectAll: () => void;
}

export function createCommandSender(
  { clock, random }: ClientContext,
  channel: SecureChannel,
): CommandSender {
  const pendingCommands = new Set<PendingCommand>();

  function waitForOutcome(
    { type, commandId, sessionId, priority }: SentCommand,
    {
      timeoutMs = TIMEOUT_MS_BY_COMMAND[type] ?? ACK_TIMEOUT_MS,
      onTimeout,
      onOvertaken,
    }: RequestOptions = {},
  ): Promise<CommandOutcome> {
    return new Promise((resolve) => {
      let cancelTimeout = clock.setTimeout(handleTimeout, timeoutMs);
      const command: PendingCommand = {
        type,
        sessionId,
        priority,
        commandId,
        onOvertaken,
        restartTimeout() {
          cancelTimeout();
          cancelTimeout = clock.setTimeout(handleTimeout, timeoutMs);
        },
        settle(outcome) {
          cancelTimeout();
          pendingCommands.delete(command);
          resolve(outcome);
        },
      };
      pendingCommands.add(command);

      function handleTimeout(): void {
        const error = new CommandError('timeout', `${type} had no ack within ${timeoutMs} ms`);
        if (onTimeout) onTimeout(error);
        else command.settle({ ok: false, error: error.toFailure() });
      }
    });
  }

  /** Applies an urgent command also to the bulk commands that it has overtaken. */
  function repeatInBulkLane(command: OrderedCommand): void {
    const overtakenCommands = listBulkDependencies(command, pendingCommands);
    if (overtakenCommands.length === 0) return;
    for (const { onOvertaken } of overtakenCommands) onOvertaken?.();
    const repeatedCommand = { ...command, commandId: createUuid(random) };
    channel.send(serializePayload(repeatedCommand), 'bulk');
    void waitForOutcome({ ...repeatedCommand, priority: 'bulk' });
  }

  async function request<Type extends CommandType>(
    type: Type,
    input: CommandInput<Type>,
    options: RequestOptions = {},
  ): Promise<CommandResult<Type>> {
    const command = { ...input, type, commandId: options.commandId ?? createUuid(random) };
    const payload = serializePayload(command);
    // The margin covers the frame's own fields.
    if (exceedsUtf8Bytes(payload.json, MAX_COMMAND_BYTES - CHUNK_BYTES)) {
      throw new CommandError('limit_exceeded', `${type} exceeds ${MAX_COMMAND_BYTES} bytes`);
    }
    const priority = getCommandPriority(command, payload.json.length, pendingCommands);
    channel.send(payload, priority);
    if (priority === 'urgent') repeatInBulkLane(command);

    const outcome = await waitForOutcome({ ...command, priority }, options);
    if (!outcome.ok) {
      const { code, message, userMessage } = outcome.error;
      throw new CommandError(code, message, userMessage);
    }
    const result = commandDefinitions[type].result.safeParse(outcome.result);
    if (!result.success) {
      throw new CommandError('internal', `${type} has an invalid result: ${result.error.message}`);
    }
    return result.data as CommandResult<Type>;
  }

  return {
    request,
    handleAck(commandId, outcome) {
      for (const command of pendingCommands) {
        if (command.commandId === commandId) command.settle(outcome);
      }
    },
    restartTimeouts() {
      for (const command of pendingCommands) command.restartTimeout();
    },
    rejectAll() {
      for (const { commandId, settle } of pendingCommands) {
        const message = `the socket closed before commandId ${commandId} was acknowledged`;
        settle({ ok: false, error: { code: 'offline', message } });
      }
    },
  };
}

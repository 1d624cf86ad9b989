import {
  CALLER_ROLES,
  commandDefinitions,
  CommandError,
  isCommandType,
  type CommandOutcome,
  type CommandType,
} from '@voice-coding/protocol';
import * as z from 'zod';
import { describeError, type Logger } from '../logging/logger.ts';
import { isCorruptionError } from '../storage/database-damage.ts';
import type { CommandJournal, RunOnce } from './command-journal.ts';
import type { CommandContext, CommandRegistry } from './command-registry.ts';

const STORAGE_FULL_CODES = new Set<unknown>(['SQLITE_FULL', 'ENOSPC', 'EDQUOT']);
const DAMAGED_DATABASE_TEXT =
  'The desktop’s database is damaged. Run “npm run companion -- diagnose” there to see how to restore it.';

interface Registration {
  handler: (input: never, context: CommandContext) => unknown;
  runOnce?: RunOnce;
}

export interface CommandDispatcher extends CommandRegistry {
  /** Starts the handler synchronously, so commands take effect in arrival order. Never rejects. */
  dispatchCommand: (
    type: string,
    input: unknown,
    context: CommandContext,
  ) => Promise<CommandOutcome>;
}

export function createCommandDispatcher(
  journal: CommandJournal,
  logger: Logger,
): CommandDispatcher {
  const registrations = new Map<CommandType, Registration>();

  function runHandler(type: string, input: unknown, context: CommandContext): unknown {
    const registration = isCommandType(type) && registrations.get(type);
    if (!registration) throw new CommandError('unknown_command', `command type ${type} is unknown`);

    const { input: inputSchema, requiredRole } = commandDefinitions[type];
    if (CALLER_ROLES.indexOf(context.role) < CALLER_ROLES.indexOf(requiredRole)) {
      throw new CommandError(
        'forbidden',
        `${type} rejected: requires role ${requiredRole}, caller has ${context.role}`,
      );
    }
    const parsedInput = inputSchema.safeParse(input);
    if (!parsedInput.success) {
      throw new CommandError(
        'invalid_input',
        `${type} rejected: ${z.prettifyError(parsedInput.error)}`,
      );
    }
    const { handler, runOnce } = registration;
    const runOperation = (): unknown => handler(parsedInput.data as never, context);
    if (!runOnce) return runOperation();
    const { commandId, role, device } = context;
    const caller = device && role === 'device' ? device.id : role;
    return runOnce({ id: commandId, caller, type }, runOperation);
  }

  function toCommandError(type: string, error: unknown): CommandError {
    if (error instanceof CommandError) return error;
    const errorFields = describeError(error);
    logger.error('command failed', { type, ...errorFields });
    const code = STORAGE_FULL_CODES.has(errorFields.errorCode) ? 'storage_full' : 'internal';
    const userText = isCorruptionError(error) ? DAMAGED_DATABASE_TEXT : undefined;
    return new CommandError(code, `${type} failed: ${String(error)}`, userText);
  }

  return {
    registerTransaction: (type, handler) =>
      void registrations.set(type, { handler, runOnce: journal.runTransaction }),
    registerEffect: (type, handler) =>
      void registrations.set(type, { handler, runOnce: journal.runEffect }),
    registerRequest: (type, handler) => void registrations.set(type, { handler }),
    async dispatchCommand(type, input, context) {
      try {
        return { ok: true, result: await runHandler(type, input, context) };
      } catch (error) {
        return { ok: false, error: toCommandError(type, error).toFailure() };
      }
    },
  };
}

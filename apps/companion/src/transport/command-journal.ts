import { CommandError, type CommandType } from '@voice-coding/protocol';
import type { Storage } from '../storage/storage.ts';

/**
 * The journal keeps this many commands per caller and type, however old they are. An outbox
 * resends in order and holds 20 messages, so none of its entries can have been evicted.
 */
export const JOURNAL_LENGTH = 1000;

export interface CommandKey {
  id: string;
  caller: string;
  type: CommandType;
}

export type RunOnce = (command: CommandKey, operation: () => unknown) => unknown;

/**
 * Runs each command id at most once, across reconnects and restarts. The operation starts
 * synchronously, and its result is returned once it is on disk.
 */
export interface CommandJournal {
  runTransaction: RunOnce;
  runEffect: RunOnce;
}

interface CommandRow {
  type: string;
  result: string | null;
}

export function createCommandJournal(storage: Storage): CommandJournal {
  storage.applyMigrations('transport', import.meta.dirname);
  const { database } = storage;
  const selectCommand = database.prepare<[string], CommandRow>(
    'SELECT type, result FROM commands WHERE id = ?',
  );
  // A unary plus keeps SQLite from planning a query again for each bound value.
  const selectLastOrdinal = database
    .prepare<[string, string], number | null>(
      'SELECT max(ordinal) FROM commands WHERE caller = +? AND type = +?',
    )
    .pluck();
  const insertCommand = database.prepare<[string, string, string, number, string | null]>(
    'INSERT INTO commands (id, caller, type, ordinal, result) VALUES (?, ?, ?, ?, ?)',
  );
  const deleteOldCommands = database.prepare<[string, string, number]>(
    'DELETE FROM commands WHERE caller = +? AND type = +? AND ordinal <= +?',
  );
  const updateResult = database.prepare<[string, string]>(
    'UPDATE commands SET result = ? WHERE id = ?',
  );
  const deleteCommand = database.prepare<[string]>('DELETE FROM commands WHERE id = ?');
  const runningEffects = new Map<string, Promise<unknown>>();

  function recordCommand({ id, caller, type }: CommandKey, resultJson: string | null): void {
    const ordinal = (selectLastOrdinal.get(caller, type) ?? 0) + 1;
    deleteOldCommands.run(caller, type, ordinal - JOURNAL_LENGTH);
    insertCommand.run(id, caller, type, ordinal, resultJson);
  }

  function getRecordedResult({ id, type }: CommandKey, row: CommandRow): unknown {
    if (row.type !== type) {
      throw new CommandError(
        'conflict',
        `${type} rejected: commandId ${id} belongs to ${row.type}`,
      );
    }
    if (row.result !== null) return JSON.parse(row.result);
    const runningEffect = runningEffects.get(id);
    if (runningEffect) return runningEffect;
    throw new CommandError(
      'interrupted',
      `${type} interrupted: the companion exited while commandId ${id} was running`,
    );
  }

  async function recordEffect(command: CommandKey, operation: () => unknown): Promise<unknown> {
    storage.runTransaction(() => recordCommand(command, null));
    let result: unknown;
    try {
      result = await operation();
    } catch (error) {
      deleteCommand.run(command.id);
      throw error;
    }
    updateResult.run(JSON.stringify(result), command.id);
    return result;
  }

  const runTransaction: RunOnce = (command, operation) =>
    storage.runTransaction(() => {
      // The disk then works while the other callbacks run. `addDiskSync` reports a failure.
      storage.runAfterCommit(() => void storage.syncToDisk().catch(() => undefined));
      const row = selectCommand.get(command.id);
      if (row) return getRecordedResult(command, row);
      const result = operation();
      recordCommand(command, JSON.stringify(result));
      return result;
    });

  const runEffect: RunOnce = (command, operation) => {
    const row = selectCommand.get(command.id);
    if (row) return getRecordedResult(command, row);
    const effect = recordEffect(command, operation).finally(() =>
      runningEffects.delete(command.id),
    );
    runningEffects.set(command.id, effect);
    return effect;
  };

  // A device deletes its copy of a message at the ack, which may be that of a repeat.
  function addDiskSync(runOnce: RunOnce): RunOnce {
    return async (command, operation) => {
      const result = await runOnce(command, operation);
      await storage.syncToDisk();
      return result;
    };
  }

  return { runTransaction: addDiskSync(runTransaction), runEffect: addDiskSync(runEffect) };
}

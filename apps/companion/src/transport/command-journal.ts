import { CommandError, type Clock, type CommandType } from '@voice-coding/protocol';
import type { Storage } from '../storage/storage.ts';

export type RunOnce = (type: CommandType, commandId: string, operation: () => unknown) => unknown;

/** Runs each `commandId` at most once, across reconnects and restarts. */
export interface CommandJournal {
  runTransaction: RunOnce;
  runEffect: RunOnce;
}

interface CommandRow {
  type: string;
  result: string | null;
}

export function createCommandJournal(storage: Storage, clock: Clock): CommandJournal {
  storage.applyMigrations(import.meta.dirname);
  const { database } = storage;
  const selectCommand = database.prepare<[string], CommandRow>(
    'SELECT type, result FROM commands WHERE id = ?',
  );
  const replaceCommand = database.prepare<[string, string, string | null, number]>(
    'REPLACE INTO commands (id, type, result, created_at) VALUES (?, ?, ?, ?)',
  );
  const deleteCommand = database.prepare<[string]>('DELETE FROM commands WHERE id = ?');
  const runningEffects = new Map<string, Promise<unknown>>();

  function getRecordedResult(type: CommandType, commandId: string, row: CommandRow): unknown {
    if (row.type !== type) {
      throw new CommandError(
        'conflict',
        `${type} rejected: commandId ${commandId} belongs to ${row.type}`,
      );
    }
    if (row.result !== null) return JSON.parse(row.result);
    const runningEffect = runningEffects.get(commandId);
    if (runningEffect) return runningEffect;
    throw new CommandError(
      'interrupted',
      `${type} interrupted: the companion exited while commandId ${commandId} was running`,
    );
  }

  async function recordEffect(
    type: CommandType,
    commandId: string,
    operation: () => unknown,
  ): Promise<unknown> {
    replaceCommand.run(commandId, type, null, clock.now());
    let result: unknown;
    try {
      result = await operation();
    } catch (error) {
      deleteCommand.run(commandId);
      throw error;
    }
    replaceCommand.run(commandId, type, JSON.stringify(result), clock.now());
    return result;
  }

  return {
    runTransaction(type, commandId, operation) {
      const row = selectCommand.get(commandId);
      if (row) return getRecordedResult(type, commandId, row);
      return storage.runTransaction(() => {
        const result = operation();
        replaceCommand.run(commandId, type, JSON.stringify(result), clock.now());
        return result;
      });
    },
    runEffect(type, commandId, operation) {
      const row = selectCommand.get(commandId);
      if (row) return getRecordedResult(type, commandId, row);
      const effect = recordEffect(type, commandId, operation).finally(() =>
        runningEffects.delete(commandId),
      );
      runningEffects.set(commandId, effect);
      return effect;
    },
  };
}

import type { GitOperation } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

/** Every snapshot has all of them. The chat keeps the outcomes of older ones. */
const MAX_ENDED_OPERATION_COUNT = 10;

interface OperationRepository {
  listOperations: () => GitOperation[];
  findOperation: (sessionId: string) => GitOperation | undefined;
  saveOperation: (operation: GitOperation) => void;
  deleteOperation: (sessionId: string) => void;
  /** The sessions whose ended operation is past `MAX_ENDED_OPERATION_COUNT`. */
  listExpiredSessionIds: () => string[];
}

const parseOperation = (json: string): GitOperation => JSON.parse(json) as GitOperation;

export function createOperationRepository(storage: Storage): OperationRepository {
  storage.applyMigrations('git-operations', import.meta.dirname);
  const { database } = storage;
  const selectAll = database
    .prepare<[], string>('SELECT operation FROM git_operations ORDER BY rowid')
    .pluck();
  const selectOne = database
    .prepare<[string], string>('SELECT operation FROM git_operations WHERE session_id = ?')
    .pluck();
  const replace = database.prepare<[string, string]>('REPLACE INTO git_operations VALUES (?, ?)');
  const deleteOne = database.prepare<[string]>('DELETE FROM git_operations WHERE session_id = ?');
  const listOperations = (): GitOperation[] => selectAll.all().map(parseOperation);

  return {
    listOperations,
    findOperation: (sessionId) => selectOne.all(sessionId).map(parseOperation)[0],
    saveOperation: (operation) => void replace.run(operation.sessionId, JSON.stringify(operation)),
    deleteOperation: (sessionId) => void deleteOne.run(sessionId),
    listExpiredSessionIds: () =>
      listOperations()
        .filter(({ state }) => state !== 'running')
        .slice(0, -MAX_ENDED_OPERATION_COUNT)
        .map(({ sessionId }) => sessionId),
  };
}

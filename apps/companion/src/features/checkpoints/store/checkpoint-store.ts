import { getDataPaths } from '../../../storage/data-paths.ts';
import { openStorage, type Storage } from '../../../storage/storage.ts';
import type { FeatureContext } from '../../feature-context.ts';
import { summarizeChanges } from '../summarize-changes.ts';
import { createBaselineRepository, type BaselineRepository } from './baseline-repository.ts';
import {
  createCheckpointRepository,
  type Checkpoint,
  type CheckpointRepository,
} from './checkpoint-repository.ts';
import { createContentRepository, type ContentRepository } from './content-repository.ts';
import { createEntryRepository, type EntryRepository } from './entry-repository.ts';

/** Per session. The latest checkpoint is kept whatever its size. */
export const MAX_CHECKPOINT_COUNT = 100;
const MAX_HISTORY_BYTES = 1024 ** 3;

export interface CheckpointStore extends Pick<Storage, 'runTransaction' | 'syncToDisk' | 'close'> {
  contents: ContentRepository;
  entries: EntryRepository;
  baselines: BaselineRepository;
  checkpoints: CheckpointRepository;
  /** Stores the totals of its changes, and prunes older ones. Deletes it and returns false if it records nothing. */
  finishCheckpoint: (checkpoint: Checkpoint) => boolean;
}

/** Has a database of its own, so that copying a project never delays the sync of a message. */
export function openCheckpointStore({
  dataDirectory,
  logger,
}: Pick<FeatureContext, 'dataDirectory' | 'logger'>): CheckpointStore {
  const storage = openStorage(getDataPaths(dataDirectory).checkpointDatabase, logger);
  const { database, runTransaction, syncToDisk, close } = storage;
  // Returns the pages of deleted contents to the file system. The setting takes effect with VACUUM.
  if (database.pragma('auto_vacuum', { simple: true }) === 0)
    database.exec('PRAGMA auto_vacuum = FULL; VACUUM');
  storage.applyMigrations('checkpoints', import.meta.dirname);
  const checkpoints = createCheckpointRepository(database);

  function pruneCheckpoints(sessionId: string): void {
    let totalByteCount = 0;
    for (const [index, { id, byteCount }] of checkpoints.listCheckpoints(sessionId).entries()) {
      totalByteCount += byteCount;
      if (index >= MAX_CHECKPOINT_COUNT || (index > 0 && totalByteCount > MAX_HISTORY_BYTES))
        checkpoints.deleteCheckpoint(id);
    }
  }

  return {
    runTransaction,
    syncToDisk,
    close,
    contents: createContentRepository(database),
    entries: createEntryRepository(database),
    baselines: createBaselineRepository(database),
    checkpoints,
    finishCheckpoint: (checkpoint) =>
      runTransaction(() => {
        const { id, sessionId, failure, irreversibleActions } = checkpoint;
        const changes = checkpoints.listChanges(id);
        if (changes.length + irreversibleActions.length === 0 && failure === null) {
          checkpoints.deleteCheckpoint(id);
          return false;
        }
        const { fileCount } = summarizeChanges(changes);
        const byteCount = checkpoints.countChangedBytes(id);
        checkpoints.saveCheckpoint({ ...checkpoint, fileCount, byteCount });
        pruneCheckpoints(sessionId);
        return true;
      }),
  };
}

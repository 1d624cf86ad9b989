import type { Database } from 'better-sqlite3';
import type { FileChange, FileVersion } from '../file-version.ts';

interface CheckpointDetails {
  kind: 'turn' | 'undo' | 'discard';
  /** The position of the last message that it covers; `null` while its turn is being recorded. */
  lastPosition: number | null;
  /** `Head.branch` at its end, and at its start if HEAD was then at another commit. */
  branches: string[];
  /** `Head.commitId` at its start. */
  commitId: string;
  fileCount: number;
  /** The size of the old and new contents of its changes. */
  byteCount: number;
  irreversibleActions: string[];
  /** For the user: why the turn's changes are unknown. */
  failure: string | null;
}

/** What a turn, an undo or a discard changed. The checkpoint of a turn has that turn's id. */
export interface Checkpoint extends CheckpointDetails {
  id: string;
  sessionId: string;
  /** The undo that reverted this turn. */
  restoreId: string | null;
}

export interface RecordedChange extends FileChange {
  /** `reported`: a reported edit explains it. `shared`: it can include another session's work. */
  origin: 'reported' | 'unexplained' | 'shared';
}

export interface CheckpointRepository {
  /** Newest first. */
  listCheckpoints: (sessionId: string) => Checkpoint[];
  listUnfinishedCheckpoints: () => Checkpoint[];
  /** Does not store `restoreId`. */
  saveCheckpoint: (checkpoint: Checkpoint) => void;
  setRestoreId: (checkpointId: string, restoreId: string) => void;
  /** Also clears each `restoreId` that refers to it. */
  deleteCheckpoint: (checkpointId: string) => void;
  retainSessions: (sessionIds: string[]) => void;
  listChanges: (checkpointId: string) => RecordedChange[];
  findChange: (checkpointId: string, path: string) => RecordedChange | undefined;
  /** Keeps the `oldVersion` of an earlier change of the path. */
  saveChange: (checkpointId: string, change: RecordedChange) => void;
  deleteChange: (checkpointId: string, path: string) => void;
  countChangedBytes: (checkpointId: string) => number;
  /** The sessions, in any directory, that changed `path` to `version`. */
  listAuthorIds: (path: string, version: FileVersion) => string[];
}

type CheckpointRow = Omit<Checkpoint, keyof CheckpointDetails> & { details: string };

function parseRow({ details, ...row }: CheckpointRow): Checkpoint {
  return { ...(JSON.parse(details) as CheckpointDetails), ...row };
}

export function createCheckpoint(
  fields: Pick<Checkpoint, 'id' | 'sessionId' | 'kind'> & Partial<CheckpointDetails>,
): Checkpoint {
  return {
    restoreId: null,
    lastPosition: null,
    branches: [],
    commitId: '',
    fileCount: 0,
    byteCount: 0,
    irreversibleActions: [],
    failure: null,
    ...fields,
  };
}

export function createCheckpointRepository(database: Database): CheckpointRepository {
  const select =
    'SELECT id, session_id AS sessionId, restore_id AS restoreId, details FROM checkpoints';
  const selectBySession = database.prepare<[string], CheckpointRow>(
    `${select} WHERE session_id = ? ORDER BY sequence DESC`,
  );
  const selectUnfinished = database.prepare<[], CheckpointRow>(
    `${select} WHERE details ->> 'lastPosition' IS NULL`,
  );
  const upsert = database.prepare<CheckpointRow>(
    `INSERT INTO checkpoints (id, session_id, details) VALUES (@id, @sessionId, @details)
     ON CONFLICT (id) DO UPDATE SET details = @details`,
  );
  const updateRestoreId = database.prepare<[string, string]>(
    'UPDATE checkpoints SET restore_id = ? WHERE id = ?',
  );
  const deleteById = database.prepare<[string]>('DELETE FROM checkpoints WHERE id = ?');
  const deleteOthers = database.prepare<[string]>(
    'DELETE FROM checkpoints WHERE session_id NOT IN (SELECT value FROM json_each(?))',
  );
  const selectChange = `SELECT path, old_version AS oldVersion, new_version AS newVersion, origin
    FROM changes WHERE checkpoint_id = ?`;
  const selectChanges = database.prepare<[string], RecordedChange>(`${selectChange} ORDER BY path`);
  const selectChangeByPath = database.prepare<[string, string], RecordedChange>(
    `${selectChange} AND path = ?`,
  );
  // Has no effect if the checkpoint was deleted with its session.
  const upsertChange = database.prepare<[string, RecordedChange]>(
    `INSERT INTO changes SELECT id, @path, @oldVersion, @newVersion, @origin FROM checkpoints WHERE id = ?
     ON CONFLICT DO UPDATE SET new_version = @newVersion, origin = @origin`,
  );
  const deleteChange = database.prepare<[string, string]>(
    'DELETE FROM changes WHERE checkpoint_id = ? AND path = ?',
  );
  const selectByteCount = database
    .prepare<[string], number>(
      `SELECT total(length(content)) FROM changes
       JOIN contents ON version IN (old_version, new_version) WHERE checkpoint_id = ?`,
    )
    .pluck();
  const selectAuthorIds = database
    .prepare<[string, string], string>(
      'SELECT session_id FROM changes JOIN checkpoints ON id = checkpoint_id WHERE path = ? AND new_version = ?',
    )
    .pluck();

  return {
    listCheckpoints: (sessionId) => selectBySession.all(sessionId).map(parseRow),
    listUnfinishedCheckpoints: () => selectUnfinished.all().map(parseRow),
    saveCheckpoint: ({ id, sessionId, restoreId, ...details }) =>
      void upsert.run({ id, sessionId, restoreId, details: JSON.stringify(details) }),
    setRestoreId: (checkpointId, restoreId) => void updateRestoreId.run(restoreId, checkpointId),
    deleteCheckpoint: (checkpointId) => void deleteById.run(checkpointId),
    retainSessions: (sessionIds) => void deleteOthers.run(JSON.stringify(sessionIds)),
    listChanges: (checkpointId) => selectChanges.all(checkpointId),
    findChange: (checkpointId, path) => selectChangeByPath.get(checkpointId, path),
    saveChange: (checkpointId, change) => void upsertChange.run(checkpointId, change),
    deleteChange: (checkpointId, path) => void deleteChange.run(checkpointId, path),
    countChangedBytes: (checkpointId) => selectByteCount.get(checkpointId) ?? 0,
    listAuthorIds: (path, version) => selectAuthorIds.all(path, version),
  };
}

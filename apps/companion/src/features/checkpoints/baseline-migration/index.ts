import type { Storage } from '../../../storage/storage.ts';
import type { CheckpointServices } from '../checkpoint-services.ts';
import {
  createFileState,
  getPermissions,
  isRegularFile,
  readProjectFile,
  type FileState,
} from '../file-version.ts';

interface BaselineRow {
  sessionId: string;
  path: string;
  /** `null` if the session created the file. */
  content: Buffer | null;
}

/**
 * Moves the rows of the main database's table `baselines` into the checkpoint store. The copy is
 * complete when the call returns its promise. A repeat after a crash adds nothing.
 */
export async function migrateBaselines(
  { database, applyMigrations }: Storage,
  { sessions, store }: CheckpointServices,
): Promise<void> {
  applyMigrations('git', import.meta.dirname);
  if (!database.prepare('SELECT 1 FROM baselines').get()) return;
  const select = database.prepare<[], BaselineRow>(
    'SELECT session_id AS sessionId, path, content FROM baselines',
  );
  store.runTransaction(() => {
    for (const { sessionId, path, content } of select.iterate()) {
      // The table has no permissions, so the current ones count as unchanged.
      const { version } = readProjectFile(sessions.getSession(sessionId).workDir, path);
      const permissions = isRegularFile(version) ? getPermissions(version) : 0o644;
      const state: FileState = content
        ? createFileState('file', permissions, content)
        : { version: 'absent' };
      store.contents.saveContent(state);
      store.baselines.addBaseline({ sessionId, scope: 'session', path, version: state.version });
    }
  });
  await store.syncToDisk();
  database.exec('DELETE FROM baselines');
}

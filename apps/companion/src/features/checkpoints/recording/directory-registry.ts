import { describeError } from '../../../logging/logger.ts';
import type { ProcessSupervisor } from '../../../processes/index.ts';
import type { FeatureContext } from '../../feature-context.ts';
import type { SessionService } from '../../sessions/index.ts';
import type { CheckpointStore } from '../store/checkpoint-store.ts';
import { trackDirectory, type TrackedDirectory } from './tracked-directory.ts';

export interface DirectoryRegistry {
  /** Throws `not_found` for a deleted session. */
  getDirectory: (sessionId: string) => TrackedDirectory;
  /** For work that nothing awaits. Ignores the abort at shutdown. */
  logFailure: (error: unknown) => void;
}

/** Tracks the directories of all sessions, and deletes what only deleted sessions used. */
export function createDirectoryRegistry(
  context: FeatureContext,
  {
    sessions,
    processes,
  }: { sessions: SessionService; processes: Pick<ProcessSupervisor, 'getEnvironment'> },
  store: CheckpointStore,
): DirectoryRegistry {
  const directories = new Map<string, TrackedDirectory>();
  const shutdown = new AbortController();
  const trackingContext = {
    ...context,
    store,
    signal: shutdown.signal,
    getEnvironment: processes.getEnvironment,
    findWorkDir: (sessionId: string) => sessions.findSession(sessionId)?.workDir,
  };

  function logFailure(error: unknown): void {
    if (!shutdown.signal.aborted) context.logger.warn('checkpoint failed', describeError(error));
  }

  function getByWorkDir(workDir: string): TrackedDirectory {
    const directory = directories.get(workDir) ?? trackDirectory(trackingContext, workDir);
    directories.set(workDir, directory);
    return directory;
  }

  async function deleteUnusedData(): Promise<void> {
    const sessionIds = sessions.listSessionIds();
    store.checkpoints.retainSessions(sessionIds);
    store.baselines.retainSessions(sessionIds);
    let usedWorkDirs = sessions.listWorkDirs();
    // A directory whose first scan is still walking has no row yet.
    for (const workDir of new Set([...store.entries.listWorkDirs(), ...directories.keys()])) {
      if (usedWorkDirs.has(workDir)) continue;
      const { enqueueTask, deleteIndex } = getByWorkDir(workDir);
      await enqueueTask(deleteIndex);
      usedWorkDirs = sessions.listWorkDirs();
    }
  }

  // A crash can separate a session's deletion from that of its checkpoints.
  deleteUnusedData().catch(logFailure);
  context.eventLog.subscribe((event) => {
    if (event.type === 'session.removed') deleteUnusedData().catch(logFailure);
  });
  context.onShutdown(async () => {
    shutdown.abort();
    await Promise.all(directories.values().map((directory) => directory.close()));
  });

  return {
    getDirectory: (sessionId) => getByWorkDir(sessions.getSession(sessionId).workDir),
    logFailure,
  };
}

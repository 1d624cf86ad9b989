import { isAbsolute } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import {
  CommandError,
  createTaskQueue,
  type Dispose,
  type TaskQueue,
} from '@voice-coding/protocol';
import { coalesceCalls } from '../../../coalesce-calls.ts';
import { describeError } from '../../../logging/logger.ts';
import type { FeatureContext } from '../../feature-context.ts';
import { findProjectFile } from '../../../file-system/project-path.ts';
import { listAncestors, type FileChange } from '../file-version.ts';
import { createDirectoryIndex, type DirectoryIndex } from '../scanning/directory-index.ts';
import { createExclusionRules, type ExclusionRules } from '../scanning/exclusion-rules.ts';
import { createGitStateReader, type GitStateReader, type Head } from '../scanning/git-state.ts';
import type { CheckpointStore } from '../store/checkpoint-store.ts';
import { createChangeRecorder, type RunningTurn } from './change-recorder.ts';

const MEMORY_RETENTION_MS = 30 * 60_000;

export interface TrackingContext extends Pick<
  FeatureContext,
  'clock' | 'logger' | 'dataDirectory'
> {
  store: CheckpointStore;
  /** Aborts at shutdown. */
  signal: AbortSignal;
  getEnvironment: () => Promise<NodeJS.ProcessEnv>;
  findWorkDir: (sessionId: string) => string | undefined;
}

/** The checkpoint state that all sessions in one directory share. */
export interface TrackedDirectory
  extends
    Pick<TaskQueue, 'enqueueTask'>,
    Pick<DirectoryIndex, 'getVersion'>,
    Pick<GitStateReader, 'countCommitsSince'> {
  workDir: string;
  /** While one of them has a checkpoint, the exclusion rules stay as they are. */
  runningTurns: Set<RunningTurn>;
  /**
   * Records the directory, and assigns what has changed to the running turns, except for the changes
   * of `restore`. Call it only in a task of `enqueueTask`.
   */
  scan: (restore?: { sessionId: string; changes: FileChange[] }) => Promise<Head>;
  /** Enqueues a scan, which concurrent callers share. */
  requestScan: () => Promise<Head>;
  /** Does the work of a first scan in advance, unless the index is in memory. */
  prepareIndex: () => Promise<void>;
  /** Throws the error of the latest scan if the directory was too large, which is slow to find out. */
  throwIfPastLimit: () => void;
  /** Whether scans omit a file at `path`, whether or not it exists. True for an absolute path. */
  isExcluded: (path: string) => boolean;
  /** Call it only in a task of `enqueueTask`. */
  deleteIndex: () => Promise<void>;
  /** Call after `signal` has aborted. */
  close: () => Promise<void>;
}

export function trackDirectory(context: TrackingContext, workDir: string): TrackedDirectory {
  const { store, clock, logger, signal, getEnvironment } = context;
  const index = createDirectoryIndex(workDir, context);
  const git = createGitStateReader(workDir, getEnvironment);
  const queue = createTaskQueue();
  const runningTurns = new Set<RunningTurn>();
  let rules: ExclusionRules | undefined;
  let cancelRelease: Dispose | undefined;
  let limitError: CommandError | undefined;

  const enqueueTask: TaskQueue['enqueueTask'] = (task) =>
    queue.enqueueTask(async () => {
      signal.throwIfAborted();
      cancelRelease?.();
      try {
        return await task();
      } finally {
        cancelRelease = clock.setTimeout(index.releaseMemory, MEMORY_RETENTION_MS);
      }
    });

  async function readGitState(): Promise<{ rules: ExclusionRules; head: Head }> {
    const isRecording = runningTurns.values().some(({ checkpoint }) => checkpoint.failure === null);
    if (rules && isRecording) return { rules, head: await git.readHead() };
    const { head, repositoryRules } = await git.readState();
    const dataPath = findProjectFile(workDir, context.dataDirectory)?.relativePath;
    rules = createExclusionRules(workDir, repositoryRules, dataPath);
    return { rules, head };
  }

  const scan: TrackedDirectory['scan'] = async (restore) => {
    const gitState = readGitState();
    const recorder = createChangeRecorder(store, workDir, context.findWorkDir);
    const restoredVersions = new Map(
      restore?.changes.map(({ path, newVersion }) => [path, newVersion]),
    );
    const scanCallbacks = [...runningTurns].map(({ activity }) => activity.startScan());
    const pendingRules = gitState.then((state) => state.rules);
    try {
      await index.scan(pendingRules, (change) => {
        if (restore && restoredVersions.get(change.path) === change.newVersion)
          recorder.isolateChange(change, [restore.sessionId]);
        else recorder.recordChange(change, [...runningTurns]);
      });
      limitError = undefined;
    } catch (error) {
      limitError = error instanceof CommandError ? error : undefined;
      throw error;
    }
    for (const endScan of scanCallbacks) endScan();
    await recorder
      .mergeBaselines(getEnvironment)
      .catch((error: unknown) => logger.warn('merging baselines failed', describeError(error)));
    return (await gitState).head;
  };

  return {
    workDir,
    runningTurns,
    scan,
    enqueueTask,
    getVersion: index.getVersion,
    countCommitsSince: git.countCommitsSince,
    requestScan: coalesceCalls(() => enqueueTask(() => scan())),
    prepareIndex: () =>
      enqueueTask(async () => {
        if (!index.isInMemory() && !limitError) await scan();
      }),
    throwIfPastLimit() {
      if (limitError) throw limitError;
    },
    isExcluded: (path) =>
      isAbsolute(path) ||
      index.getVersion(path) === 'excluded' ||
      [...listAncestors(path), path].some(
        (entryPath) => rules?.isExcluded(entryPath, entryPath !== path) ?? true,
      ),
    async deleteIndex() {
      index.releaseMemory();
      while (store.entries.deleteBatch(workDir)) await setImmediate(undefined, { signal });
    },
    async close() {
      await queue.waitForTasks();
      cancelRelease?.();
    },
  };
}

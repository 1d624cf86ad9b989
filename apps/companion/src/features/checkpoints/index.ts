import { CommandError, MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { findProjectFile } from '../../file-system/project-path.ts';
import type { DiffSource } from '../../git/diff-source.ts';
import type { FeatureContext } from '../feature-context.ts';
import { locateSession } from '../sessions/session-working-tree.ts';
import { createBaselineDiff } from './baseline-diff.ts';
import { migrateBaselines } from './baseline-migration/index.ts';
import type { CheckpointDependencies } from './checkpoint-services.ts';
import { isCovered } from './file-version.ts';
import { registerHistoryCommands } from './history-commands.ts';
import { createDirectoryRegistry } from './recording/directory-registry.ts';
import { registerRestoreCommands } from './restoring/restore-commands.ts';
import type { BaselineScope } from './store/baseline-repository.ts';
import { openCheckpointStore } from './store/checkpoint-store.ts';
import { recordTurns } from './turn-recorder.ts';

export interface CheckpointService {
  /** Whether the checkpoint of the session's running turn can restore all of `absolutePaths`. */
  canRestore: (sessionId: string, absolutePaths: string[]) => Promise<boolean>;
  /** Of all changed files, or only of `paths`. */
  getDiffSource: (sessionId: string, scope: BaselineScope, paths?: string[]) => Promise<DiffSource>;
}

export function registerCheckpoints(
  context: FeatureContext,
  dependencies: CheckpointDependencies,
): CheckpointService {
  const { sessions, turns } = dependencies;
  const store = openCheckpointStore(context);
  context.onShutdown(store.close);
  const registry = createDirectoryRegistry(context, dependencies, store);
  const { getDirectory, logFailure } = registry;
  const services = { ...dependencies, ...registry, store };
  const migration = migrateBaselines(context.storage, services).catch(logFailure);
  context.onShutdown(() => migration);
  const findRecording = recordTurns(context, services);
  registerHistoryCommands(context, services);
  registerRestoreCommands(context, services);
  sessions.onOpened((session) => void getDirectory(session.id).prepareIndex().catch(logFailure));

  function canRestoreFile(sessionId: string, absolutePath: string): boolean {
    const recording = findRecording(sessionId);
    if (recording?.checkpoint.failure !== null) return false;
    const { directory, checkpoint } = recording;
    const file = findProjectFile(directory.workDir, absolutePath);
    if (!file) return false;
    const { relativePath: path, stats } = file;
    // A write would also change the other names of a hard-linked file.
    if (stats && (!stats.isFile() || stats.size > MAX_FILE_CONTENT_BYTES || stats.nlink > 1))
      return false;
    const change = store.checkpoints.findChange(checkpoint.id, path);
    return (
      !directory.isExcluded(path) &&
      change?.origin !== 'shared' &&
      isCovered(change?.oldVersion ?? directory.getVersion(path))
    );
  }

  /** An empty diff would wrongly say that a turn without a checkpoint changed nothing. */
  function checkLatestTurn(sessionId: string): void {
    const turnId = turns.listTurns(sessionId).at(-1)?.id;
    const checkpoint = store.checkpoints.listCheckpoints(sessionId).find(({ id }) => id === turnId);
    if (!checkpoint?.failure) return;
    throw new CommandError(
      'unavailable',
      `turnId ${checkpoint.id} has no checkpoint`,
      `This turn’s changes weren’t recorded. ${checkpoint.failure}`,
    );
  }

  return {
    canRestore: (sessionId, absolutePaths) =>
      Promise.try(() => absolutePaths.every((path) => canRestoreFile(sessionId, path))).catch(
        () => false,
      ),
    async getDiffSource(sessionId, scope, paths) {
      const location = await locateSession(dependencies, sessionId);
      const recording = findRecording(sessionId);
      if (!paths && recording?.checkpoint.failure === null) await recording.directory.requestScan();
      const baselines = store.baselines.listBaselines(sessionId, scope);
      if (baselines.length === 0) checkLatestTurn(sessionId);
      const selected = baselines.filter(({ path }) => paths?.includes(path) ?? true);
      return createBaselineDiff(location, selected, store.contents);
    },
  };
}

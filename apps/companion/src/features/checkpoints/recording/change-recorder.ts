import { join } from 'node:path';
import {
  changesFile,
  createFileState,
  getPermissions,
  isRegularFile,
  type FileChange,
} from '../file-version.ts';
import type { ObservedChange } from '../scanning/directory-index.ts';
import type { Baseline } from '../store/baseline-repository.ts';
import type { Checkpoint, RecordedChange } from '../store/checkpoint-repository.ts';
import type { CheckpointStore } from '../store/checkpoint-store.ts';
import { mergeEdit } from './merge-edit.ts';
import type { TurnActivity } from './turn-activity.ts';

export interface RunningTurn {
  /** With a `failure`, the turn's changes are not recorded, but no other turn receives them. */
  checkpoint: Checkpoint;
  activity: TurnActivity;

  /** Of the turns that have run at the same time in a parent or child directory. */
  overlappingActivities: TurnActivity[];
}

/** Assigns the changes that one scan finds to the turns that made them. */
export interface ChangeRecorder {
  recordChange: (change: ObservedChange, runningTurns: RunningTurn[]) => void;
  /** Applies `change` to the baselines of all sessions but `authorIds`, which omits it from their diffs. */
  isolateChange: (change: FileChange, authorIds: string[]) => void;
  /** Completes the calls of `isolateChange` that need a merge of lines. */
  mergeBaselines: (getEnvironment: () => Promise<NodeJS.ProcessEnv>) => Promise<void>;
}

function selectAuthors(path: string, runningTurns: RunningTurn[]): RunningTurn[] {
  if (runningTurns.length < 2) return runningTurns;
  const ratings = runningTurns.map(({ activity }) => activity.rateEvidence(path));
  return runningTurns.filter((_, index) => ratings[index] === Math.max(...ratings));
}

export function createChangeRecorder(
  { baselines, checkpoints, contents, runTransaction }: CheckpointStore,
  workDir: string,
  findWorkDir: (sessionId: string) => string | undefined,
): ChangeRecorder {
  const pendingMerges: { baseline: Baseline; before: Buffer; after: Buffer }[] = [];

  function isolateChange({ path, oldVersion, newVersion }: FileChange, authorIds: string[]): void {
    for (const baseline of baselines.listPathBaselines(path)) {
      if (authorIds.includes(baseline.sessionId) || findWorkDir(baseline.sessionId) !== workDir)
        continue;
      if (baseline.version === oldVersion) {
        baselines.updateBaseline({ ...baseline, version: newVersion });
      } else if ([baseline.version, oldVersion, newVersion].every(isRegularFile)) {
        const [before, after] = [oldVersion, newVersion].map(contents.findContent);
        if (before && after) pendingMerges.push({ baseline, before, after });
      }
    }
  }

  function getOrigin(
    { checkpoint, activity, overlappingActivities }: RunningTurn,
    change: ObservedChange,
  ): RecordedChange['origin'] {
    const previous = checkpoints.findChange(checkpoint.id, change.path);
    // The version in between is another session's.
    if (previous && previous.newVersion !== change.oldVersion) return 'shared';
    if (previous?.origin === 'shared') return 'shared';
    if (previous?.origin !== 'unexplained' && activity.isExplained(change)) return 'reported';
    const absolutePath = join(workDir, change.path);
    const isShared = overlappingActivities.some((other) => other.canHaveChanged(absolutePath));
    return isShared ? 'shared' : 'unexplained';
  }

  return {
    isolateChange,
    recordChange(change, runningTurns) {
      const { path, oldVersion, newVersion } = change;
      // Without a checkpoint, the index can be incomplete, and then reports old files as new.
      if (runningTurns.every(({ checkpoint }) => checkpoint.failure !== null)) return;
      if (oldVersion === 'absent' && newVersion === 'excluded') return;
      const authors = selectAuthors(path, runningTurns);
      for (const author of authors) {
        const { id, sessionId, failure } = author.checkpoint;
        if (failure !== null) continue;
        const origin = authors.length > 1 ? 'shared' : getOrigin(author, change);
        checkpoints.saveChange(id, { path, oldVersion, newVersion, origin });
        if (
          newVersion !== 'unstored' &&
          checkpoints.findChange(id, path)?.oldVersion === newVersion
        )
          checkpoints.deleteChange(id, path);
        if (!changesFile(change)) continue;
        for (const scope of ['session', 'turn'] as const)
          baselines.addBaseline({ sessionId, scope, path, version: oldVersion });
      }
      isolateChange(
        change,
        authors.map(({ checkpoint }) => checkpoint.sessionId),
      );
    },
    async mergeBaselines(getEnvironment) {
      for (const { baseline, before, after } of pendingMerges.splice(0)) {
        const target = contents.findContent(baseline.version);
        if (!target) continue;
        const content = await mergeEdit({ target, before, after }, await getEnvironment());
        const state = createFileState('file', getPermissions(baseline.version), content);
        runTransaction(() => {
          if (baselines.updateBaseline({ ...baseline, version: state.version }))
            contents.saveContent(state);
        });
      }
    },
  };
}

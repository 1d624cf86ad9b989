import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError, type RestoreTarget } from '@voice-coding/protocol';
import { getWorkingTree } from '../../sessions/session-working-tree.ts';
import type { CheckpointServices } from '../checkpoint-services.ts';
import { changesFile, joinPath, readProjectFile, type FileState } from '../file-version.ts';
import { STAGING_ACTION } from '../recording/irreversible-actions.ts';
import type { Head } from '../scanning/git-state.ts';
import type { Checkpoint, RecordedChange } from '../store/checkpoint-repository.ts';
import { isTemporaryName } from './apply-steps.ts';
import { readCommittedFile } from './committed-file.ts';
import { planReversal, type DirectoryView, type RestoreSteps } from './restore-steps.ts';
import { describeEmptyPlan } from './restore-text.ts';

type Target<Type extends RestoreTarget['type']> = Extract<RestoreTarget, { type: Type }>;

export interface PlannedRestore extends RestoreSteps {
  /** The turns that an undo reverts, or the undo or discard that a redo reverses. Newest first. */
  checkpoints: Checkpoint[];
  /** Contents that the steps involve and that the store may lack. */
  states: FileState[];
  irreversibleActions: string[];
}

export function checkBranch(branches: string[], head: Head): void {
  const otherBranch = branches.find((branch) => branch !== '' && branch !== head.branch);
  if (otherBranch === undefined) return;
  throw new CommandError(
    'conflict',
    `branch ${head.branch} differs from the recorded branch ${otherBranch}`,
    'The git branch has changed, so the files can’t be restored.',
  );
}

/** Call after the scan that returned `head`. Throws unless the result changes at least one file. */
export async function planRestore(
  services: CheckpointServices,
  { sessionId, target, head }: { sessionId: string; target: RestoreTarget; head: Head },
): Promise<PlannedRestore> {
  const { sessions, store } = services;
  const directory = services.getDirectory(sessionId);
  const { workDir } = directory;
  const history = store.checkpoints.listCheckpoints(sessionId);
  const view: DirectoryView = {
    getVersion(path) {
      const version = directory.getVersion(path);
      // The path can have become ignored after the start of the turn.
      return version === 'excluded' ? readProjectFile(workDir, path).version : version;
    },
    listChildren: (path) =>
      readdirSync(join(workDir, path))
        .filter((name) => !isTemporaryName(name))
        .map((name) => joinPath(path, name)),
    isFromOtherSession: (path, version) =>
      store.checkpoints
        .listAuthorIds(path, version)
        .some((id) => id !== sessionId && sessions.findSession(id)?.workDir === workDir),
  };

  function reverseCheckpoints(checkpoints: Checkpoint[]): PlannedRestore {
    for (const { branches } of checkpoints) checkBranch(branches, head);
    const changes = checkpoints.flatMap(({ id }) => store.checkpoints.listChanges(id));
    return { ...planReversal(changes, view), checkpoints, states: [], irreversibleActions: [] };
  }

  /** False if the checkpoint changed no file, or all of its files have been reverted since. */
  function isInEffect({ id, failure }: Checkpoint): boolean {
    const { steps, keptFiles } = planReversal(store.checkpoints.listChanges(id), view);
    return failure !== null || steps.some(changesFile) || keptFiles.length > 0;
  }

  async function describeCommits(commitId: string): Promise<string[]> {
    if (commitId === head.commitId) return [];
    const commitCount = await directory.countCommitsSince(commitId);
    return [['a change to the git history', 'a commit'][commitCount] ?? `${commitCount} commits`];
  }

  async function planUndo({ turnId }: Target<'undo'>): Promise<PlannedRestore> {
    const turns = history.filter(({ kind, restoreId }) => kind === 'turn' && restoreId === null);
    const index = turns.findIndex((turn) => (turnId ? turn.id === turnId : isInEffect(turn)));
    const firstTurn = turns[index];
    if (firstTurn?.failure) {
      throw new CommandError(
        'unavailable',
        `turnId ${firstTurn.id} has no checkpoint`,
        `That turn can’t be undone, because it has no checkpoint. ${firstTurn.failure}`,
      );
    }
    const plan = reverseCheckpoints(turns.slice(0, index + 1));
    const actions = plan.checkpoints.flatMap(({ failure, irreversibleActions }) =>
      failure === null ? irreversibleActions : 'a turn that has no checkpoint',
    );
    const commits = firstTurn ? await describeCommits(firstTurn.commitId) : [];
    // A commit implies its staging.
    const otherActions = actions.filter((text) => text !== STAGING_ACTION || commits.length === 0);
    return { ...plan, irreversibleActions: [...commits, ...new Set(otherActions)] };
  }

  function planRedo({ restoreId }: Target<'redo'>): PlannedRestore {
    const restore = history
      .filter(({ kind }) => kind !== 'turn')
      .find((checkpoint) => (restoreId ? checkpoint.id === restoreId : isInEffect(checkpoint)));
    return reverseCheckpoints(restore ? [restore] : []);
  }

  async function planDiscard({ scope, path, oldPath }: Target<'discard'>): Promise<PlannedRestore> {
    const paths = [...new Set([path, oldPath ?? path])];
    const tree = scope === 'workingTree' && (await getWorkingTree(services, sessionId, paths));
    if (!tree) checkBranch(history.find(({ kind }) => kind === 'turn')?.branches ?? [], head);
    const changes: RecordedChange[] = [];
    const states: FileState[] = [];
    for (const filePath of paths) {
      // Git's own files and ignored ones are no part of the working tree's changes.
      const current: FileState =
        tree && directory.isExcluded(filePath)
          ? { version: 'excluded' }
          : readProjectFile(workDir, filePath);
      const base = tree
        ? await readCommittedFile(tree, filePath, current.version)
        : store.baselines
            .listPathBaselines(filePath)
            .find((baseline) => baseline.sessionId === sessionId && baseline.scope === scope);
      if (!base) continue;
      const versions = { oldVersion: base.version, newVersion: current.version };
      changes.push({ path: filePath, ...versions, origin: 'reported' });
      if (base.version !== current.version) states.push(base, current);
    }
    const { steps, keptFiles } = planReversal(changes, view);
    // Half of a rename would leave the file under both names, or under none.
    const completeSteps = keptFiles.length > 0 ? [] : steps;
    return { steps: completeSteps, keptFiles, states, checkpoints: [], irreversibleActions: [] };
  }

  const plan =
    target.type === 'undo'
      ? await planUndo(target)
      : target.type === 'redo'
        ? planRedo(target)
        : await planDiscard(target);
  if (plan.steps.some(changesFile)) return plan;
  throw new CommandError(
    plan.keptFiles.length > 0 ? 'conflict' : 'not_found',
    `target ${target.type} of sessionId ${sessionId} changes no file`,
    describeEmptyPlan(target.type, plan.keptFiles),
  );
}

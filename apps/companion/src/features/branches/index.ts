import { sep } from 'node:path';
import {
  CommandError,
  createTaskQueue,
  type BranchAction,
  type Session,
  type TaskQueue,
} from '@voice-coding/protocol';
import { readWorkingTree } from '../../git/working-tree.ts';
import type { FeatureContext } from '../feature-context.ts';
import type {
  GitOperationService,
  OperationControl,
  OperationOutcome,
} from '../git-operations/index.ts';
import { commitFiles } from '../git/commit-files.ts';
import { getWorkingTree, type GitDependencies } from '../sessions/session-working-tree.ts';
import type { TurnService } from '../turns/index.ts';
import { mergeBranches } from './merge-branches.ts';
import { listActions, planAction, type PlannedAction } from './plan-action.ts';
import { createPullRequest, pushBranch } from './push-branch.ts';

const START_TEXTS: Record<BranchAction, string> = {
  push: 'Pushing…',
  update: 'Updating…',
  merge: 'Merging…',
  pullRequest: 'Opening a pull request…',
};

interface BranchDependencies extends GitDependencies {
  turns: TurnService;
  gitOperations: GitOperationService;
}

/** Push, update from base, merge and pull request. Each starts only with a plan that is still current. */
export function registerBranches(
  { commands }: FeatureContext,
  dependencies: BranchDependencies,
): void {
  const { sessions, turns, gitOperations } = dependencies;
  /** By the repository's common directory: two sessions must not merge into one base at once. */
  const mergeQueues = new Map<string, TaskQueue>();

  function assertAgentIdle({ id, label }: Session): void {
    if (!turns.findRunningTurn(id)) return;
    throw new CommandError(
      'conflict',
      `sessionId ${id} has a running turn`,
      `The agent of ${label} is still working. Stop it, or wait until it has finished.`,
    );
  }

  /** A turn of `ownSessionId` that has started meanwhile waits for the operation. */
  function assertNoAgentIn(directory: string, ownSessionId: string): void {
    for (const workDir of sessions.listWorkDirs()) {
      if (!(workDir + sep).startsWith(directory + sep)) continue;
      for (const sessionId of sessions.listSessionIds({ workDir }))
        if (sessionId !== ownSessionId) assertAgentIdle(sessions.getSession(sessionId));
    }
  }

  async function createPlan(sessionId: string, action: BranchAction): Promise<PlannedAction> {
    const session = sessions.getSession(sessionId);
    gitOperations.assertIdle(sessionId);
    const tree = await getWorkingTree(dependencies, sessionId);
    // In a monorepo, all of a session's own worktree is its work, such as a lock file at the root.
    const rootTree =
      session.hasWorktree && tree.prefix !== ''
        ? await readWorkingTree({ directory: tree.rootDirectory, environment: tree.environment })
        : null;
    // The agent is checked last, since its turn can start meanwhile, and it explains any other refusal.
    const plan = await planAction(rootTree ?? tree, action, session).finally(() => {
      if (action !== 'push') assertAgentIdle(session);
    });
    if (plan.commitPaths.length > 0) assertNoAgentIn(plan.tree.directory, sessionId);
    return plan;
  }

  async function runAction(
    sessionId: string,
    plan: PlannedAction,
    control: OperationControl,
  ): Promise<OperationOutcome> {
    const { action, tree, target, pushTarget, commitPaths, commitMessage } = plan;
    if (!pushTarget) {
      const queue = mergeQueues.get(tree.commonDirectory) ?? createTaskQueue();
      mergeQueues.set(tree.commonDirectory, queue);
      return queue.enqueueTask(() =>
        mergeBranches(plan, control, (directory) => assertNoAgentIn(directory, sessionId)),
      );
    }
    if (action === 'push') return pushBranch(tree, pushTarget, control);
    if (commitPaths.length > 0)
      await commitFiles(tree, { paths: commitPaths, message: commitMessage }, control);
    return createPullRequest(tree, pushTarget, target, control);
  }

  commands.registerRequest('branch.listActions', async ({ sessionId }) => ({
    actions: await listActions(await getWorkingTree(dependencies, sessionId)),
  }));

  commands.registerRequest('branch.plan', async ({ sessionId, action }) => {
    const { tree, commitPaths, pushTarget, ...plan } = await createPlan(sessionId, action);
    return { plan };
  });

  commands.registerEffect('branch.start', async (input, { commandId }) => {
    const { sessionId, action, revision } = input;
    const plan = await createPlan(sessionId, action);
    if (plan.revision !== revision) {
      throw new CommandError(
        'conflict',
        `branch.start rejected: revision ${revision} does not match ${plan.revision}`,
        'Nothing was done, because the branch or its files changed in the meantime. Check it and try again.',
      );
    }
    const commitMessage = input.commitMessage ?? plan.commitMessage;
    void gitOperations.startOperation(
      { id: commandId, sessionId, kind: action, text: START_TEXTS[action] },
      (control) => runAction(sessionId, { ...plan, commitMessage }, control),
    );
    return { operationId: commandId };
  });
}

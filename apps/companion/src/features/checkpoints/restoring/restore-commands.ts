import {
  CommandError,
  createUuid,
  type RestoreResult,
  type RestoreTarget,
} from '@voice-coding/protocol';
import type { FeatureContext } from '../../feature-context.ts';
import { createExpiringCache } from '../../../expiring-cache.ts';
import { assertDirectoryExists } from '../../../file-system/assert-directory.ts';
import type { CheckpointServices } from '../checkpoint-services.ts';
import { changesFile, hasContent } from '../file-version.ts';
import type { Head } from '../scanning/git-state.ts';
import { createCheckpoint, type Checkpoint } from '../store/checkpoint-repository.ts';
import { applySteps } from './apply-steps.ts';
import { checkBranch, planRestore, type PlannedRestore } from './restore-planner.ts';
import type { RestoreSteps } from './restore-steps.ts';
import { describeEmptyPlan, formatAgentNote, formatChatNotice } from './restore-text.ts';

const PLAN_LIFETIME_MS = 10 * 60_000;

interface PendingPlan extends PlannedRestore {
  id: string;
  sessionId: string;
  type: RestoreTarget['type'];
  head: Head;
  /** Every turn and restore adds a message, so another value here means that the plan is stale. */
  nextPosition: number;
}

function summarizeSteps({ steps, keptFiles }: RestoreSteps): RestoreResult {
  const { restored = [], deleted = [] } = Object.groupBy(steps.filter(changesFile), (step) =>
    hasContent(step.newVersion) ? 'restored' : 'deleted',
  );
  return {
    restoredPaths: restored.map(({ path }) => path),
    deletedPaths: deleted.map(({ path }) => path),
    keptFiles,
  };
}

export function registerRestoreCommands(
  { commands, storage, eventLog, clock, random, onShutdown }: FeatureContext,
  services: CheckpointServices,
): void {
  const { turns, messages, prompts, store, getDirectory, logFailure } = services;
  const { checkpoints } = store;
  const plans = createExpiringCache<PendingPlan>(clock, PLAN_LIFETIME_MS);
  onShutdown(plans.clear);

  function checkIdle(sessionId: string): void {
    if (!turns.findRunningTurn(sessionId)) return;
    throw new CommandError(
      'conflict',
      `sessionId ${sessionId} has a running turn`,
      'The agent is still working. Stop it, or wait until it has finished.',
    );
  }

  function getPlan(sessionId: string, planId: string): PendingPlan {
    const plan = plans.get(planId);
    if (plan?.sessionId === sessionId && plan.nextPosition === messages.getNextPosition(sessionId))
      return plan;
    throw new CommandError(
      'conflict',
      `planId ${planId} is unknown, expired or stale`,
      'That request is out of date. Ask again.',
    );
  }

  /** Stores the checkpoint of an undo or a discard before any file changes, so a crash loses nothing. */
  async function saveIntent(plan: PendingPlan, kind: 'undo' | 'discard'): Promise<Checkpoint> {
    const { id, sessionId, head, nextPosition: lastPosition } = plan;
    const checkpoint = createCheckpoint({
      id,
      sessionId,
      kind,
      lastPosition,
      branches: [head.branch],
    });
    store.runTransaction(() => {
      checkpoints.saveCheckpoint(checkpoint);
      plan.states.forEach(store.contents.saveContent);
      for (const step of plan.steps) checkpoints.saveChange(id, { ...step, origin: 'reported' });
    });
    await store.syncToDisk();
    return checkpoint;
  }

  async function executePlan(plan: PendingPlan): Promise<RestoreResult> {
    const { id, sessionId, type } = plan;
    const directory = getDirectory(sessionId);
    checkBranch([plan.head.branch], await directory.scan());
    const intent = type === 'redo' ? null : await saveIntent(plan, type);
    const failures = await applySteps(directory.workDir, plan.steps, store.contents.findContent);
    const steps = plan.steps.filter(({ path }) => !failures.has(path));
    const skippedFiles = plan.steps.filter(changesFile).flatMap(({ path }) => {
      const reason = failures.get(path);
      return reason ? { path, reason } : [];
    });
    const hasEffect = steps.some(changesFile);
    // After a failed write, the same request can be repeated for the remaining files.
    const isComplete = hasEffect && skippedFiles.every(({ reason }) => reason !== 'writeFailed');
    await directory.scan({ sessionId, changes: steps }).catch(logFailure);
    store.runTransaction(() => {
      for (const checkpoint of isComplete ? plan.checkpoints : []) {
        if (intent) checkpoints.setRestoreId(checkpoint.id, id);
        else checkpoints.deleteCheckpoint(checkpoint.id);
      }
      for (const path of failures.keys()) checkpoints.deleteChange(id, path);
      if (intent) store.finishCheckpoint(intent);
    });
    if (hasEffect)
      return summarizeSteps({ steps, keptFiles: [...plan.keptFiles, ...skippedFiles] });
    const message = `no step of planId ${id} could be applied`;
    throw new CommandError('conflict', message, describeEmptyPlan(type, skippedFiles));
  }

  commands.registerRequest('checkpoint.plan', ({ sessionId, target }) => {
    const directory = getDirectory(sessionId);
    assertDirectoryExists(directory.workDir);
    checkIdle(sessionId);
    const nextPosition = messages.getNextPosition(sessionId);
    return directory.enqueueTask(async () => {
      const head = await directory.scan();
      const plan = await planRestore(services, { sessionId, target, head });
      const id = createUuid(random);
      plans.set(id, { ...plan, id, sessionId, type: target.type, head, nextPosition });
      const unexplainedPaths = plan.steps
        .filter((step) => step.origin === 'unexplained' && changesFile(step))
        .map(({ path }) => path);
      const turnCount = plan.checkpoints.filter(
        ({ kind, fileCount }) => kind === 'turn' && fileCount > 0,
      ).length;
      const { irreversibleActions } = plan;
      return {
        plan: { id, ...summarizeSteps(plan), unexplainedPaths, irreversibleActions, turnCount },
      };
    });
  });

  commands.registerEffect('checkpoint.restore', ({ sessionId, planId }) =>
    getDirectory(sessionId).enqueueTask(async () => {
      checkIdle(sessionId);
      const plan = getPlan(sessionId, planId);
      const result = await executePlan(plan);
      storage.runTransaction(() => {
        messages.addNotice(sessionId, 'info', formatChatNotice(plan.type, result));
        prompts.addNote(sessionId, formatAgentNote(plan.type, result));
        eventLog.publish({ type: 'checkpoint.changed', sessionId });
        eventLog.publish({ type: 'git.changed', sessionId });
      });
      return result;
    }),
  );
}

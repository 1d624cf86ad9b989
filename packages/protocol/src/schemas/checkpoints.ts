import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { count, id } from './fields.ts';
import { diffScope, relativePath } from './git.ts';

const restoreTarget = z.discriminatedUnion('type', [
  /** Undoes `turnId` and all later turns; by default, the latest turn whose changes are in place. */
  z.object({ type: z.literal('undo'), turnId: id.optional() }),
  /** Reverses the undo or discard `restoreId`; by default, the latest one. */
  z.object({ type: z.literal('redo'), restoreId: id.optional() }),
  /** Gives one file of `git.changes` the content that `scope` compares it with. */
  z.object({
    type: z.literal('discard'),
    scope: diffScope.exclude(['branch']),
    path: relativePath,
    oldPath: relativePath.nullable(),
  }),
]);
export type RestoreTarget = z.infer<typeof restoreTarget>;

const keptFile = z.object({
  path: z.string(),
  /** `notCovered`: no checkpoint has its content. `writeFailed` occurs only in a result. */
  reason: z.enum(['changedSince', 'otherSession', 'notCovered', 'writeFailed']),
});
export type KeptFile = z.infer<typeof keptFile>;

const restoreResult = z.object({
  restoredPaths: z.array(z.string()),
  deletedPaths: z.array(z.string()),
  keptFiles: z.array(keptFile),
});
export type RestoreResult = z.infer<typeof restoreResult>;

/** Restores or deletes at least one file. */
const restorePlan = restoreResult.extend({
  /** Becomes the `restoreId` of an undo or a discard. */
  id,
  /** The restored and deleted paths whose change no reported edit explains. */
  unexplainedPaths: z.array(z.string()),
  /** Noun phrases for the user, such as "a commit". */
  irreversibleActions: z.array(z.string()),
  /** The turns with changes that an undo covers; 0 for the other targets. */
  turnCount: count,
});
export type RestorePlan = z.infer<typeof restorePlan>;

/** An ended turn that changed files, or whose checkpoint failed. */
const turnCheckpoint = z.object({
  turnId: id,
  /** The position of the turn's last message. */
  lastPosition: count,
  fileCount: count,
  /** `null` if the turn's record has been pruned. */
  durationMs: count.nullable(),
  /** The undo that reverted the turn. */
  restoreId: id.nullable(),
  /** For the user: why the turn has no checkpoint. */
  failure: z.string().nullable(),
});
export type TurnCheckpoint = z.infer<typeof turnCheckpoint>;

export const commands = {
  /** Both lists are oldest first. `discards` has those that can be reversed. */
  'checkpoint.list': defineCommand(
    { sessionId: id },
    {
      turns: z.array(turnCheckpoint),
      discards: z.array(z.object({ restoreId: id, lastPosition: count, path: z.string() })),
    },
  ),
  /** Compares the files before and after an ended turn of `checkpoint.list`. */
  'checkpoint.countLines': defineCommand(
    { sessionId: id, turnId: id },
    { linesAdded: count, linesRemoved: count },
  ),
  /** Changes no file. A refusal, also for lack of changes, has a `userMessage`. */
  'checkpoint.plan': defineCommand({ sessionId: id, target: restoreTarget }, { plan: restorePlan }),
  /** Does at most what the plan says. Fails with `conflict` after a later turn or restore. */
  'checkpoint.restore': defineCommand({ sessionId: id, planId: id }, restoreResult.shape),
};

export const events = {
  /** The result of `checkpoint.list` for this session is stale. */
  'checkpoint.changed': z.object({ sessionId: id }),
};

import * as z from 'zod';
import { MAX_COMMIT_MESSAGE_LENGTH, MAX_SETUP_COMMAND_LENGTH } from '../limits.ts';
import { defineCommand } from './define-command.ts';
import { count, id } from './fields.ts';

/** `update` merges the base into the session's branch, and `merge` that branch into the base. */
const branchAction = z.enum(['push', 'update', 'merge', 'pullRequest']);
export type BranchAction = z.infer<typeof branchAction>;

const branchPlan = z.object({
  action: branchAction,
  /** The branch whose commits are pushed, merged or proposed. */
  source: z.string(),
  /** The branch that receives them or, for `push`, the remote, as `remote/branch` if the names differ. */
  target: z.string(),
  commitCount: count,
  /** Changed files. `push` leaves them out; the other actions commit them first. */
  uncommittedFileCount: count,
  /** The first few of them. */
  uncommittedPaths: z.array(z.string()),
  /** The default for that commit. */
  commitMessage: z.string(),
  /** Changes with whatever the action would commit or transfer. */
  revision: z.string(),
});
export type BranchPlan = z.infer<typeof branchPlan>;

/** A shell command line. Empty for none. */
export const setupCommand = z
  .string()
  .trim()
  .max(MAX_SETUP_COMMAND_LENGTH)
  .regex(/^[^\0]*$/);

export const commands = {
  /** The actions that the repository and the installed programs allow. */
  'branch.listActions': defineCommand({ sessionId: id }, { actions: z.array(branchAction) }),
  /** Changes nothing. A refusal, also for lack of commits, has a `userMessage`. */
  'branch.plan': defineCommand({ sessionId: id, action: branchAction }, { plan: branchPlan }),
  /** Starts a git operation. Fails with `conflict` unless the plan still has `revision`. */
  'branch.start': defineCommand(
    {
      sessionId: id,
      action: branchAction,
      revision: z.string(),
      commitMessage: z.string().trim().min(1).max(MAX_COMMIT_MESSAGE_LENGTH).optional(),
    },
    { operationId: id },
  ),
  /** Until the user has confirmed one, `command` is a suggestion from the project's lock file. */
  'worktree.getSetup': defineCommand(
    { projectId: id },
    { command: z.string(), isConfirmed: z.boolean() },
  ),
  /** Runs the project's confirmed set-up command again, as a git operation. */
  'worktree.runSetup': defineCommand({ sessionId: id }, {}),
};

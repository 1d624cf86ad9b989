import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { count, id, timestamp } from './fields.ts';
import { grantOffer, grantScope } from './grants.ts';
import { parsedCommand } from './shell.ts';

export const approvalState = z.enum(['pending', 'approved', 'rejected', 'expired']);
export type ApprovalState = z.infer<typeof approvalState>;

export const approvalFile = z.object({
  /** Relative to the session's directory, or absolute when outside it. */
  path: z.string(),
  operation: z.enum(['create', 'edit', 'delete', 'rename']),
  /** The path before a `rename`, in the form of `path`. Otherwise null. */
  oldPath: z.string().nullable(),
  /** Nothing exists at `path` yet. A `rename` without it overwrites a file. */
  isNew: z.boolean(),
  /** Both counts are 0 for an `edit` whose content is unknown. */
  linesAdded: count,
  linesRemoved: count,
  warning: z.enum(['outsideProject', 'gitDirectory', 'agentSettings']).nullable(),
});
export type ApprovalFile = z.infer<typeof approvalFile>;

const approvalAction = z.discriminatedUnion('type', [
  /** Changes the approval's `files`. */
  z.object({ type: z.literal('files') }),
  z.object({
    type: z.literal('command'),
    parsedCommand,
    /** Present if the approval's `workDir` is another directory. */
    sessionDirectory: z.string().optional(),
  }),
  z.object({ type: z.literal('plan'), markdown: z.string() }),
  z.object({ type: z.literal('tool') }),
  /** The user's own request for an edit grant. No agent waits for it. */
  z.object({ type: z.literal('grant') }),
]);
export type ApprovalAction = z.infer<typeof approvalAction>;

/** `withdrawn`: by the agent. `stopped`: the user stopped the turn, or cleared or deleted the session. */
export const expiryReason = z.enum([
  'withdrawn',
  'stopped',
  'agentExited',
  'companionRestarted',
  'fileChanged',
]);

const outcomeFields = {
  state: approvalState,
  expiryReason: expiryReason.nullable(),
  decidedAt: timestamp.nullable(),
  decidedByDeviceId: id.nullable(),
};

const approval = z.object({
  id,
  sessionId: id,
  kind: z.enum(['edit', 'command', 'tool']),
  action: approvalAction,
  title: z.string(),
  /** The id of the message of the tool call that asks, if there is one. */
  toolCallId: id.optional(),
  /** The first of `files`, or empty. */
  filePath: z.string(),
  files: z.array(approvalFile),
  /** Unified diff of all `files`, or empty. */
  diff: z.string(),
  /** The complete command line, or a tool's arguments. */
  command: z.string().nullable(),
  workDir: z.string(),
  /** What `approval.decide` would grant for each `grantKind`. */
  grantOffers: z.object({ edits: grantOffer, command: grantOffer }).nullable(),
  decidedByGrant: grantScope.nullable(),
  createdAt: timestamp,
  ...outcomeFields,
});
export type Approval = z.infer<typeof approval>;

export const commands = {
  /** Fails with `conflict` when the approval is no longer pending. */
  'approval.decide': defineCommand(
    { id, approved: z.boolean(), grantKind: z.enum(['edits', 'command']).optional() },
    { state: approvalState },
  ),
  'approval.get': defineCommand({ id }, { approval }),
};

export const events = {
  'approval.request': z.object({ sessionId: id, approval }),
  'approval.resolved': z.object({ sessionId: id, id, ...outcomeFields }),
};

/** Pending approvals only, oldest first. */
export const snapshot = { approvals: z.array(approval) };

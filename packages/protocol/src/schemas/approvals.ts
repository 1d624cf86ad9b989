import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { count, id, timestamp } from './fields.ts';

export const approvalState = z.enum(['pending', 'approved', 'rejected', 'expired']);
export type ApprovalState = z.infer<typeof approvalState>;

const approvalFile = z.object({
  /** Relative to the session's directory, or absolute when outside it. */
  path: z.string(),
  isNew: z.boolean(),
  linesAdded: count,
  linesRemoved: count,
  warning: z.enum(['outsideProject', 'gitDirectory', 'agentSettings']).nullable(),
});
export type ApprovalFile = z.infer<typeof approvalFile>;

const outcomeFields = {
  state: approvalState,
  expiryReason: z
    .enum(['withdrawn', 'agentExited', 'companionRestarted', 'fileChanged'])
    .nullable(),
  decidedAt: timestamp.nullable(),
  decidedByDeviceId: id.nullable(),
};

const approval = z.object({
  id,
  sessionId: id,
  kind: z.enum(['edit', 'command', 'tool']),
  title: z.string(),
  /** The first of `files`, or empty. */
  filePath: z.string(),
  files: z.array(approvalFile),
  /** Unified diff of all `files`, or empty. */
  diff: z.string(),
  /** The complete command line, or a tool's arguments. */
  command: z.string().nullable(),
  workDir: z.string(),
  createdAt: timestamp,
  ...outcomeFields,
});
export type Approval = z.infer<typeof approval>;

export const commands = {
  /** Fails with `conflict` when the approval is no longer pending. */
  'approval.decide': defineCommand({ id, approved: z.boolean() }, { state: approvalState }),
  'approval.get': defineCommand({ id }, { approval }),
};

export const events = {
  'approval.request': z.object({ sessionId: id, approval }),
  'approval.resolved': z.object({ sessionId: id, id, ...outcomeFields }),
};

/** Pending approvals only, oldest first. */
export const snapshot = { approvals: z.array(approval) };

import * as z from 'zod';
import { setupCommand } from './branches.ts';
import { sessionControls } from './controls.ts';
import { defineCommand } from './define-command.ts';
import { count, id, label, timestamp } from './fields.ts';
import { nextCursor, pageRequest, projectDigests } from './paging.ts';
import { turn } from './turns.ts';

const statusFields = {
  status: z.enum(['idle', 'running', 'awaitingApproval', 'finished', 'error']),
  /** For `finished`, the start of the agent's final message. For `error`, the cause and remedy. */
  statusText: z.string().nullable(),
  unread: z.boolean(),
  lastMessageAt: timestamp.nullable(),
  updatedAt: timestamp,
};

const stats = z.object({
  /** Empty outside a git repository. */
  branch: z.string(),
  /** Empty if `branch` has none. A session that a device has cached can lack these three. */
  baseBranch: z.string().optional(),
  unmergedCommitCount: count.optional(),
  unpushedCommitCount: count.optional(),
  linesAdded: count,
  linesRemoved: count,
  tokensIn: count,
  tokensOut: count,
  /** How full the agent's context window is. Absent or `null` until the agent reports it. */
  contextPercent: count.nullish(),
});
export type SessionStats = z.infer<typeof stats>;

const session = z.object({
  id,
  projectId: id,
  agentId: id,
  label: z.string(),
  workDir: z.string(),
  hasWorktree: z.boolean(),
  ...statusFields,
  ...stats.shape,
});
export type Session = z.infer<typeof session>;
export type SessionStatus = Session['status'];

/** A conversation that was started in the agent's own CLI. */
const agentConversation = z.object({
  id: z.string(),
  title: z.string(),
  updatedAt: timestamp.nullable(),
});
export type AgentConversation = z.infer<typeof agentConversation>;

export const commands = {
  /** Oldest first. */
  'session.list': defineCommand(pageRequest.shape, { sessions: z.array(session), nextCursor }),
  /** What a snapshot has for each session in it. */
  'session.get': defineCommand(
    { sessionId: id },
    { session, turn: turn.optional(), controls: sessionControls.optional() },
  ),
  'session.create': defineCommand(
    {
      projectId: id,
      /** Gets a number if the project has it already, as in `session.rename`. */
      label,
      /** Defaults to the agent of the project's latest session, else the first installed one. */
      agentId: id.optional(),
      useWorktree: z.boolean().optional(),
      /** With `useWorktree`: confirms the command that this and the project's later worktrees run. */
      setupCommand: setupCommand.optional(),
      conversationId: z.string().optional(),
    },
    { session },
  ),
  'session.listConversations': defineCommand(
    { projectId: id, agentId: id },
    { conversations: z.array(agentConversation) },
  ),
  /** Starts the agent process ahead of the first prompt. */
  'session.open': defineCommand({ sessionId: id }, {}),
  'session.read': defineCommand({ sessionId: id }, {}),
  'session.rename': defineCommand({ sessionId: id, label }, {}),
  'session.delete': defineCommand(
    { sessionId: id },
    { retainedWorktreePath: z.string().nullable() },
  ),
};

export const events = {
  'session.update': z.object({ sessionId: id, session }),
  'session.status': z.object({ sessionId: id, ...statusFields }),
  'session.cleared': z.object({ sessionId: id }),
  'session.removed': z.object({ sessionId: id }),
  stats: z.object({ sessionId: id, ...stats.shape }),
};

export const snapshot = { sessions: z.array(session), sessionDigests: projectDigests };

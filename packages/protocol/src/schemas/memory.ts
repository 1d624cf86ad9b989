import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { count, id } from './fields.ts';

const memoryTarget = z.object({
  projectId: id,
  /** Selects the session's directory, which can be a worktree, and its agent's file. */
  sessionId: id.optional(),
  /** An instruction file that any of the agents looks for. */
  fileName: z.string().max(255).optional(),
});
export type MemoryTarget = z.infer<typeof memoryTarget>;

/** Derived from the file's bytes, so only equality is meaningful. 0 means that the file is missing. */
const memoryVersion = count;

const memoryFile = z.object({
  fileName: z.string(),
  /** With `\n` line endings and no byte order mark. A save restores the file's own. */
  memoryText: z.string(),
  memoryVersion,
});
export type MemoryFile = z.infer<typeof memoryFile>;

const memoryItem = { ...memoryTarget.shape, text: z.string().trim().min(1) };

export const commands = {
  /** Also subscribes this connection to `memory.changed` for the file. */
  'memory.read': defineCommand(memoryTarget.shape, memoryFile.shape),
  /** With a stale `baseVersion`, sends `memory.conflict` to the caller and fails with `conflict`. */
  'memory.save': defineCommand(
    { ...memoryTarget.shape, text: z.string(), baseVersion: memoryVersion },
    { memoryVersion },
  ),
  /** Adds `text` as a list item at the end of the file. */
  'memory.append': defineCommand(memoryItem, { memoryVersion }),
  /** Reverses `memory.append`: removes the last list item that is exactly `text`. */
  'memory.removeItem': defineCommand(memoryItem, { wasRemoved: z.boolean() }),
};

export const events = {
  'memory.changed': z.object({ projectId: id, fileName: z.string() }),
  'memory.conflict': z.object({ projectId: id, fileName: z.string(), memoryVersion }),
};

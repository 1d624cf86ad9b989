import * as z from 'zod';
import { count, id, timestamp } from './fields.ts';

/** The agent's work on one prompt and on those that steer it, or its output outside a prompt. */
export const turn = z.object({
  id,
  sessionId: id,
  /** `interrupted`: the companion exited during the turn. A turn that a rejection ends is `finished`. */
  state: z.enum(['running', 'finished', 'cancelled', 'failed', 'interrupted']),
  /** The position of the first message that the turn adds to the history. */
  firstPosition: count,
  /** `firstPosition` of the earliest turn that this one follows through the queue with no idle time. */
  chainFirstPosition: count,
  startedAt: timestamp,
  endedAt: timestamp.nullable(),
  /** For `finished`, the start of the final reply. For `failed` and `interrupted`, the cause and remedy. */
  summary: z.string().nullable(),
  /** Why a finished turn ended early, such as an output limit. */
  notice: z.string().nullable(),
  /** Each command whose latest run in the turn failed. A rejected or cancelled run does not count. */
  failedCommands: z.array(z.string()),
  /** From the checkpoints before and after the turn; `null` if unknown. */
  changes: z
    .object({ fileCount: count, deletedPaths: z.array(z.string()), deletedFileCount: count })
    .nullable(),
  /** Why the turn has no checkpoint, as text for the user. */
  checkpointFailure: z.string().nullable(),
});
export type Turn = z.infer<typeof turn>;

const turnEvent = z.object({ sessionId: id, turn });

export const events = { 'turn.start': turnEvent, 'turn.update': turnEvent, 'turn.end': turnEvent };

/** The latest turn of each session. */
export const snapshot = { turns: z.array(turn) };

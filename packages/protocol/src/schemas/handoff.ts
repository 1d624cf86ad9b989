import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { id } from './fields.ts';

/** A session whose agent is stopped so that the user can continue in the agent's own CLI. */
const handoff = z.object({
  sessionId: id,
  /** For a shell on the desktop, in any directory. */
  resumeCommand: z.string(),
});
export type Handoff = z.infer<typeof handoff>;

export const commands = {
  /** Answers once the agent has exited. Refused during a turn and before the first one. */
  'handoff.start': defineCommand({ sessionId: id }, { handoff, hasStoppedProcesses: z.boolean() }),
  /** Starts the agent with the desk's turns. A prompt does the same. */
  'handoff.end': defineCommand({ sessionId: id }, {}),
};

export const events = {
  'handoff.started': z.object({ sessionId: id, handoff }),
  'handoff.ended': z.object({ sessionId: id }),
};

export const snapshot = { handoffs: z.array(handoff) };

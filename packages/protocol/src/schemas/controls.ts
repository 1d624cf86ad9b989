import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { id } from './fields.ts';

const choice = z.object({ id: z.string(), name: z.string(), description: z.string().nullable() });

/** What the session's agent offers and has selected. */
export const sessionControls = z.object({
  sessionId: id,
  modes: z.array(choice),
  modeId: z.string().nullable(),
  /** False unless the agent is known to ask for approval in its current mode. */
  asksBeforeActing: z.boolean(),
  models: z.array(choice),
  modelId: z.string().nullable(),
  slashCommands: z.array(z.object({ name: z.string(), description: z.string() })),
  plan: z.array(
    z.object({ text: z.string(), status: z.enum(['pending', 'in_progress', 'completed']) }),
  ),
  supportsSteering: z.boolean(),
  /** The agent omits some model calls, so the session's token counts are lower bounds. */
  hasPartialTokenCounts: z.boolean().optional(),
});
export type SessionControls = z.infer<typeof sessionControls>;

const modePurpose = z.enum(['planning', 'asking']);
export type ModePurpose = z.infer<typeof modePurpose>;

export const commands = {
  /** Selects only modes that ask. `modeName` is null, and nothing changes, if the agent has no such mode. */
  'controls.selectMode': defineCommand(
    { sessionId: id, purpose: modePurpose },
    { modeName: z.string().nullable() },
  ),
  'controls.setMode': defineCommand({ sessionId: id, modeId: z.string() }, {}),
  'controls.setModel': defineCommand({ sessionId: id, modelId: z.string() }, {}),
};

export const events = { 'controls.update': sessionControls };

export const snapshot = { controls: z.array(sessionControls) };

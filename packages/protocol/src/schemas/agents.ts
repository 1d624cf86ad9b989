import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { id, label } from './fields.ts';

const agent = z.object({
  id,
  name: z.string(),
  /** Registered with `agent add`. */
  isCustom: z.boolean(),
  isInstalled: z.boolean(),
  /** Its interactive CLI can be launched in a terminal. */
  hasCli: z.boolean(),
  /** Why sessions cannot use the installed CLI, as text for the user. */
  cliWarning: z.string().nullable(),
  memoryFileName: z.string(),
  installCommand: z.string().nullable(),
  signInCommand: z.string().nullable(),
});
export type Agent = z.infer<typeof agent>;

export const commands = {
  /** Not part of the snapshot, because detection waits for the user's login shell. */
  'agent.list': defineCommand({}, { agents: z.array(agent), defaultAgentId: id }),
  'agent.add': defineCommand(
    { name: label, command: z.string().min(1), args: z.array(z.string()) },
    { agent },
    'control',
  ),
  'agent.remove': defineCommand({ agentId: id }, {}, 'control'),
};

export const events = {
  'agent.added': z.object({ agent }),
  'agent.removed': z.object({ agentId: id }),
};

export const snapshot = { customAgents: z.array(agent.pick({ id: true, name: true })) };

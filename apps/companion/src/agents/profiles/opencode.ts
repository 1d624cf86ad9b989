import * as z from 'zod';
import type { AgentProfile } from '../agent-profile.ts';

/** `exit` is null after a timeout or a signal. */
const failedResultSchema = z.object({
  metadata: z.object({ exit: z.union([z.null(), z.int().positive()]) }),
});

export const opencodeProfile: AgentProfile = {
  id: 'opencode',
  name: 'OpenCode',
  command: 'opencode',
  args: ['acp'],
  cliCommand: 'opencode',
  installCommand: 'npm install -g opencode-ai',
  signInCommand: 'opencode auth login',
  listMemoryFileNames: () => ['AGENTS.md', 'CLAUDE.md'],
  // Version 2 ignores `OPENCODE_PERMISSION`.
  majorVersion: 1,
  askingModeIds: ['build'],
  settingsNames: ['.opencode', 'opencode.json', 'opencode.jsonc'],
  // A command's request omits its directory. With that unknown, no grant may cover it as a command.
  async normalizeRequest(toolCall, waitForInput) {
    if (toolCall.kind !== 'execute') return toolCall;
    const input = await waitForInput();
    return input
      ? { ...toolCall, input: { ...input, ...toolCall.input } }
      : { ...toolCall, kind: 'other' };
  },
  readCommandResult: (output, rawOutput) => ({
    status: failedResultSchema.safeParse(rawOutput).success ? 'failed' : 'completed',
    output,
  }),
  async getVariables({ workDir, environment }) {
    const { createPermissionOverride } = await import('./opencode-rules.ts');
    return { OPENCODE_PERMISSION: await createPermissionOverride(workDir, environment) };
  },
};

import * as z from 'zod';
import type { AgentProfile } from '../agent-profile.ts';

/** `exit` is null after a timeout or a signal. */
const failedResultSchema = z.object({
  metadata: z.object({ exit: z.union([z.null(), z.int().positive()]) }),
});

/** OpenCode does not normalize a path, so `link/..` is the parent of the link's target. */
const isAmbiguousPath = (path: unknown): boolean =>
  typeof path === 'string' && /\/\.\.(?:\/|$)/.test(path);

export const opencodeProfile: AgentProfile = {
  id: 'opencode',
  name: 'OpenCode',
  command: 'opencode',
  args: ['acp'],
  cliCommand: 'opencode',
  resumeCommand: ['opencode', '--session'],
  hasPartialTokenCounts: true,
  installCommand: 'npm install -g opencode-ai',
  signInCommand: 'opencode auth login',
  listMemoryFileNames: () => ['AGENTS.md', 'CLAUDE.md'],
  // Version 2 ignores `OPENCODE_PERMISSION`.
  majorVersion: 1,
  askingModeIds: ['build'],
  settingsNames: ['.opencode', 'opencode.json', 'opencode.jsonc'],
  async normalizeRequest(toolCall, waitForInput) {
    // A command's request omits its directory.
    const startInput = toolCall.kind === 'execute' ? await waitForInput() : {};
    const input = { ...startInput, ...toolCall.input };
    const isLocationKnown =
      startInput !== undefined && ![input.filepath, input.workdir].some(isAmbiguousPath);
    // Otherwise it is presented with its raw input, and no grant covers it.
    return { ...toolCall, input, ...(!isLocationKnown && { kind: 'other', changes: [] }) };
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

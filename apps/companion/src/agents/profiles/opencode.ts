import * as z from 'zod';
import type { AgentProfile } from '../agent-profile.ts';

const configSchema = z.object({ permission: z.record(z.string(), z.unknown()).catch({}) });

export const opencodeProfile: AgentProfile = {
  id: 'opencode',
  name: 'OpenCode',
  command: 'opencode',
  args: ['acp'],
  cliCommand: 'opencode',
  installCommand: 'npm install -g opencode-ai',
  signInCommand: 'opencode auth login',
  askingModeIds: ['build', 'plan'],
  settingsNames: ['.opencode', 'opencode.json', 'opencode.jsonc'],
  async getVariables({ readOutput }) {
    const output = await readOutput(['debug', 'config']);
    // Plugins may print before the JSON.
    const { permission } = configSchema.parse(JSON.parse(output.slice(output.search(/^\{/m))));
    const rules = {
      edit: 'ask',
      bash: 'ask',
      // The permission requests of subagents are not known to reach ACP.
      task: 'deny',
      // The keys above replace the user's rules, so those are repeated last, where they win.
      'edit*': permission.edit,
      'bash*': permission.bash,
    };
    return { OPENCODE_PERMISSION: JSON.stringify(rules) };
  },
};

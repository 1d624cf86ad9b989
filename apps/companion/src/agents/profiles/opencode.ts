import type { AgentProfile } from '../agent-profile.ts';

/** Subagents (`task`) are denied because their permission requests are not known to reach ACP. */
const PERMISSIONS = { edit: 'ask', bash: 'ask', task: 'deny' };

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
  getVariables: () => ({ OPENCODE_PERMISSION: JSON.stringify(PERMISSIONS) }),
};

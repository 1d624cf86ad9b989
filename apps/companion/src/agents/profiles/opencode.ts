import type { AgentProfile } from '../agent-profile.ts';

export const opencodeProfile: AgentProfile = {
  id: 'opencode',
  name: 'OpenCode',
  command: 'opencode',
  args: ['acp'],
  cliCommand: 'opencode',
  installCommand: 'npm install -g opencode-ai',
  signInCommand: 'opencode auth login',
  listMemoryFileNames: () => ['AGENTS.md', 'CLAUDE.md'],
  // Version 2 does not apply the rules below.
  majorVersion: 1,
  askingModeIds: ['build', 'plan'],
  settingsNames: ['.opencode', 'opencode.json', 'opencode.jsonc'],
  async getVariables({ workDir, environment }) {
    const { readPermissionRules } = await import('./opencode-rules.ts');
    const permission = await readPermissionRules(workDir, environment);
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

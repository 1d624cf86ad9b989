import type { AgentProfile } from '../agent-profile.ts';

export const geminiProfile: AgentProfile = {
  id: 'gemini',
  name: 'Gemini CLI',
  command: 'gemini',
  args: ['--acp'],
  cliCommand: 'gemini',
  installCommand: 'npm install -g @google/gemini-cli',
  signInCommand: 'gemini',
  memoryFileName: 'GEMINI.md',
  askingModeIds: ['default', 'plan'],
  settingsNames: ['.gemini'],
  normalizeChunk: (text) => text.replace(/^\[MODE_UPDATE\] \w+$/, ''),
};

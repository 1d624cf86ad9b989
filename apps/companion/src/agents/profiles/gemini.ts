import type { AgentProfile } from '../agent-profile.ts';

const MEMORY_FILE_NAME = 'GEMINI.md';

export const geminiProfile: AgentProfile = {
  id: 'gemini',
  name: 'Gemini CLI',
  command: 'gemini',
  args: ['--acp'],
  cliCommand: 'gemini',
  installCommand: 'npm install -g @google/gemini-cli',
  signInCommand: 'gemini',
  memoryFileName: MEMORY_FILE_NAME,
  async listMemoryFileNames(workDir, environment) {
    const { readContextFileNames } = await import('./gemini-settings.ts');
    return (await readContextFileNames(workDir, environment)) ?? [MEMORY_FILE_NAME];
  },
  askingModeIds: ['default'],
  settingsNames: ['.gemini'],
  normalizeChunk: (text) => text.replace(/^\[MODE_UPDATE\] \w+$/, ''),
};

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
  marksEmptiedFileAsDeleted: true,
  // A command's directory is reported only in its content.
  normalizeRequest(toolCall) {
    const directory = /^\[in (.*?)\](?: \(| \[background\]$|$)/s.exec(toolCall.output)?.[1];
    if (toolCall.kind !== 'execute' || directory === undefined) return toolCall;
    return { ...toolCall, input: { command: toolCall.title, cwd: directory, ...toolCall.input } };
  },
  normalizeChunk: (text) => text.replace(/^\[MODE_UPDATE\] \w+$/, ''),
};

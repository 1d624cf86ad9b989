import type { AgentProfile } from '../agent-profile.ts';

const MEMORY_FILE_NAME = 'GEMINI.md';
const RESULT_TRAILER = /(?:\n(?:Exit Code|Signal|Background PIDs|Process Group PGID): .*){1,4}$/;
/** A mode switch, and what a replayed conversation has besides the messages. */
const PROTOCOL_TEXT =
  /^\[MODE_UPDATE\] \w+$|^<session_context>.*<\/session_context>|\[Function (?:Call|Response): [^\]]+\]/gs;
const UNTRUSTED_DIRECTORY_TEXT = `Gemini CLI does not trust this folder, so it runs without ${MEMORY_FILE_NAME}, the project's settings, and the task and browser tools. Run "gemini" in this folder once and trust it, then send /clear.`;

export const geminiProfile: AgentProfile = {
  id: 'gemini',
  name: 'Gemini CLI',
  command: 'gemini',
  // Only in debug mode does the result of a command that prints something include its exit code.
  args: ['--acp', '--debug'],
  cliCommand: 'gemini',
  resumeCommand: ['gemini', '--resume'],
  missingConversationPattern: /^(?:Invalid session identifier|No previous sessions found)/,
  installCommand: 'npm install -g @google/gemini-cli',
  signInCommand: 'gemini',
  memoryFileName: MEMORY_FILE_NAME,
  async listMemoryFileNames(workDir, environment) {
    const { readContextFileNames } = await import('./gemini-settings.ts');
    return (await readContextFileNames(workDir, environment)) ?? [MEMORY_FILE_NAME];
  },
  async findRestriction(workDir, environment) {
    const { isDirectoryTrusted } = await import('./gemini-settings.ts');
    return (await isDirectoryTrusted(workDir, environment)) ? undefined : UNTRUSTED_DIRECTORY_TEXT;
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
  normalizeChunk: (text) => text.replace(PROTOCOL_TEXT, ''),
  readCommandResult(result) {
    const trailer = RESULT_TRAILER.exec(result)?.[0] ?? '';
    return {
      status: /^(?:Exit Code|Signal):/m.test(trailer) ? 'failed' : 'completed',
      output: result.replace(RESULT_TRAILER, '').replace(/^Output: (?:\(empty\)$)?/, ''),
    };
  },
};

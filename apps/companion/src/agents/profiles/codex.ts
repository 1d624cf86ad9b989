import adapterPackage from '@agentclientprotocol/codex-acp/package.json' with { type: 'json' };
import type { AgentProfile } from '../agent-profile.ts';
import { resolveAdapterEntry } from './adapter-entry.ts';

export const codexProfile: AgentProfile = {
  id: 'codex',
  name: 'Codex',
  command: process.execPath,
  args: [resolveAdapterEntry(import.meta.resolve('@agentclientprotocol/codex-acp/package.json'))],
  cliCommand: 'codex',
  minimumCliVersion: adapterPackage.minimumCodexVersion,
  resumeCommand: ['codex', 'resume'],
  locksConversation: true,
  installCommand: 'npm install -g @openai/codex',
  signInCommand: 'codex login',
  listMemoryFileNames: () => ['AGENTS.override.md', 'AGENTS.md'],
  askingModeIds: ['read-only'],
  planningOption: { configId: 'collaboration_mode', onValue: 'plan', offValue: 'default' },
  settingsNames: ['.codex'],
  // A request for network access or further permissions repeats the command, whose grant must not cover it.
  normalizeRequest(toolCall) {
    const { title, input } = toolCall;
    const widensSandbox = /^\w+ network access to /.test(title) || 'additionalPermissions' in input;
    return widensSandbox ? { ...toolCall, kind: 'other' } : toolCall;
  },
  // The provider's error response arrives as a chunk of JSON.
  normalizeChunk: (text) =>
    text.replace(/^\{\s*"error":\s*\{\s*"message":\s*"([^"]+)".*\}\n\n$/s, '$1'),
  // The user's own CLI replaces the adapter's copy, so that phone and desk use one version.
  getVariables: ({ cliPath }) => (cliPath ? { CODEX_PATH: cliPath } : {}),
};

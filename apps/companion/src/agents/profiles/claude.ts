import adapterPackage from '@agentclientprotocol/claude-agent-acp/package.json' with { type: 'json' };
import type { AgentProfile } from '../agent-profile.ts';
import { resolveAdapterEntry } from './adapter-entry.ts';
import { readApiKeyConsent } from './claude-consent.ts';

export const claudeProfile: AgentProfile = {
  id: 'claude',
  name: 'Claude Code',
  command: process.execPath,
  args: [
    resolveAdapterEntry(import.meta.resolve('@agentclientprotocol/claude-agent-acp/package.json')),
  ],
  cliCommand: 'claude',
  minimumCliVersion: adapterPackage.minimumClaudeCodeVersion,
  resumeCommand: ['claude', '--resume'],
  optionalApiKey: { variable: 'ANTHROPIC_API_KEY', readConsent: readApiKeyConsent },
  installCommand: 'npm install -g @anthropic-ai/claude-code',
  signInCommand: 'claude auth login',
  memoryFileName: 'CLAUDE.md',
  listMemoryFileNames: () => ['CLAUDE.md', '.claude/CLAUDE.md', 'CLAUDE.local.md', 'AGENTS.md'],
  askingModeIds: ['default'],
  // In plan mode, which the agent enters by itself, a classifier would otherwise approve commands.
  conversationMeta: { claudeCode: { options: { settings: { useAutoModeDuringPlan: false } } } },
  settingsNames: ['.claude', '.claude.json', '.mcp.json'],
  replaceAllArgument: 'replace_all',
  // A replayed conversation has this marker as a user message after each stopped turn.
  normalizeChunk: (text) => text.replace(/^\[Request interrupted by user[^\]]*\]$/, ''),
  getVariables: ({ cliPath }) => ({
    // A request does not report the directory that an earlier `cd` would have left the shell in.
    CLAUDE_BASH_MAINTAIN_PROJECT_WORKING_DIR: '1',
    // The user's own CLI replaces the adapter's copy, so that phone and desk use one version.
    ...(cliPath && { CLAUDE_CODE_EXECUTABLE: cliPath }),
  }),
};

import { callTool, type AgentSetup } from './agent-setup.ts';

export const claudeSetup: AgentSetup = {
  agentId: 'claude',
  shellToolName: 'Bash',
  configureAgent: (_homeDirectory, modelUrl) => ({
    ANTHROPIC_BASE_URL: modelUrl,
    ANTHROPIC_API_KEY: 'dummy',
    CLAUDE_CODE_DISABLE_NONESSENTIAL_TRAFFIC: '1',
  }),
  editFile: (path, oldLine, newLine) =>
    callTool('Edit', { file_path: path, old_string: oldLine, new_string: newLine }),
  runCommand: (command) => callTool('Bash', { command }),
  callMcpTool: (serverName, toolName, input) => callTool(`mcp__${serverName}__${toolName}`, input),
};

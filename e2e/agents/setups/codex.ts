import { join } from 'node:path';
import { callTool, writeSettings, type AgentSetup } from './agent-setup.ts';

export const codexSetup: AgentSetup = {
  agentId: 'codex',
  shellToolName: 'exec_command',
  configureAgent(homeDirectory, modelUrl) {
    const lines = [
      // The model determines which tools Codex offers.
      'model = "gpt-5.5"',
      'model_provider = "mock"',
      '[model_providers.mock]',
      'name = "mock"',
      `base_url = "${modelUrl}/v1"`,
      'wire_api = "responses"',
      'env_key = "OPENAI_API_KEY"',
    ];
    writeSettings(join(homeDirectory, '.codex/config.toml'), lines.join('\n'));
    return { OPENAI_API_KEY: 'dummy' };
  },
  editFile(path, oldLine, newLine) {
    const input = `*** Begin Patch\n*** Update File: ${path}\n@@\n-${oldLine}\n+${newLine}\n*** End Patch\n`;
    return { toolCalls: [], customToolCalls: [{ type: 'custom', name: 'apply_patch', input }] };
  },
  runCommand: (cmd) =>
    callTool('exec_command', {
      cmd,
      sandbox_permissions: 'require_escalated',
      justification: 'It writes a file.',
    }),
  callMcpTool: (serverName, toolName, input) => callTool(toolName, input, `mcp__${serverName}`),
};

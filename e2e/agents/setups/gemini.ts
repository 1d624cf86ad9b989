import { join } from 'node:path';
import { callTool, writeSettings, type AgentSetup } from './agent-setup.ts';

const SETTINGS = {
  model: { name: 'gemini-2.5-flash' },
  security: { auth: { selectedType: 'gemini-api-key' } },
  privacy: { usageStatisticsEnabled: false },
};

export const geminiSetup: AgentSetup = {
  agentId: 'gemini',
  shellToolName: 'run_shell_command',
  configureAgent(homeDirectory, modelUrl) {
    writeSettings(join(homeDirectory, '.gemini/settings.json'), JSON.stringify(SETTINGS));
    return {
      GOOGLE_GEMINI_BASE_URL: modelUrl,
      GEMINI_API_KEY: 'dummy',
      GEMINI_CLI_TRUST_WORKSPACE: 'true',
    };
  },
  editFile: (path, oldLine, newLine) =>
    callTool('replace', {
      file_path: path,
      old_string: oldLine,
      new_string: newLine,
      instruction: 'Replace the line.',
    }),
  runCommand: (command) => callTool('run_shell_command', { command }),
  callMcpTool: (serverName, toolName, input) => callTool(`mcp_${serverName}_${toolName}`, input),
};

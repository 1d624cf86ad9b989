import { callTool, type AgentSetup } from './agent-setup.ts';

export const opencodeSetup: AgentSetup = {
  agentId: 'opencode',
  shellToolName: 'bash',
  configureAgent: (_homeDirectory, modelUrl) => ({
    OPENCODE_DISABLE_MODELS_FETCH: '1',
    OPENCODE_DISABLE_AUTOUPDATE: '1',
    OPENCODE_CONFIG_CONTENT: JSON.stringify({
      model: 'mock/m',
      enabled_providers: ['mock'],
      provider: {
        mock: {
          npm: '@ai-sdk/openai-compatible',
          options: { baseURL: `${modelUrl}/v1`, apiKey: 'dummy' },
          models: { m: { modalities: { input: ['text', 'image'], output: ['text'] } }, other: {} },
        },
      },
    }),
  }),
  editFile: (path, oldLine, newLine) =>
    callTool('edit', { filePath: path, oldString: oldLine, newString: newLine }),
  runCommand: (command) => callTool('bash', { command }),
  callMcpTool: (serverName, toolName, input) => callTool(`${serverName}_${toolName}`, input),
};

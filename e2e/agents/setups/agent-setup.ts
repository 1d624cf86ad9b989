import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { ToolCallResponse } from '@copilotkit/aimock';
import type { Environment } from '@voice-coding/companion';

/** How one real agent is pointed at the mock model, and how the model calls that agent's tools. */
export interface AgentSetup {
  agentId: string;
  /** Requests without this tool are auxiliary, such as the generation of a title. */
  shellToolName: string;
  /** Writes the agent's settings and returns its variables. */
  configureAgent: (homeDirectory: string, modelUrl: string) => Environment;
  /** `path` is absolute. `oldLine` and `newLine` are whole lines. */
  editFile: (path: string, oldLine: string, newLine: string) => ToolCallResponse;
  runCommand: (command: string) => ToolCallResponse;
  callMcpTool: (serverName: string, toolName: string, input: object) => ToolCallResponse;
}

export function callTool(name: string, input: object, namespace?: string): ToolCallResponse {
  return { toolCalls: [{ name, arguments: JSON.stringify(input), namespace }] };
}

export function writeSettings(path: string, text: string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
}

import type {
  AvailableCommand,
  LoadSessionResponse,
  McpServer,
  SessionConfigOption,
  SessionInfo,
} from '@agentclientprotocol/sdk';
import type { AgentState, Transcript } from './state-directory.ts';

const MODES = [
  { id: 'default', name: 'Ask first', description: 'Asks before each edit and command' },
  { id: 'acceptEdits', name: 'Accept edits', description: 'Edits files without asking' },
  { id: 'plan', name: 'Plan', description: 'Plans before it changes anything' },
];

const MODELS = [
  { value: 'fast', name: 'Demo Fast' },
  { value: 'thorough', name: 'Demo Thorough' },
];

export const SLASH_COMMANDS: AvailableCommand[] = [
  { name: 'explain', description: 'Explain the project' },
  { name: 'test', description: 'Run the tests' },
];

export interface ScriptedConversation {
  id: string;
  workDir: string;
  mcpServers: McpServer[];
  modeId: string;
  modelId: string;
}

export function createConversation(
  id: string,
  { cwd, mcpServers = [] }: { cwd: string; mcpServers?: McpServer[] },
): ScriptedConversation {
  return { id, workDir: cwd, mcpServers, modeId: 'default', modelId: 'fast' };
}

export function getConfigOptions({ modelId }: ScriptedConversation): SessionConfigOption[] {
  return [
    {
      id: 'model',
      name: 'Model',
      category: 'model',
      type: 'select',
      currentValue: modelId,
      options: MODELS,
    },
  ];
}

export function getControls(conversation: ScriptedConversation): LoadSessionResponse {
  return {
    modes: { currentModeId: conversation.modeId, availableModes: MODES },
    configOptions: getConfigOptions(conversation),
  };
}

export function appendTranscript(
  state: AgentState,
  { id, workDir }: Pick<ScriptedConversation, 'id' | 'workDir'>,
  role: Transcript['role'],
  text: string,
): void {
  state.transcripts.append({ conversationId: id, workDir, role, text, createdAt: Date.now() });
}

export function readTranscript(state: AgentState, conversationId: string): Transcript[] {
  return state.transcripts.readAll().filter((entry) => entry.conversationId === conversationId);
}

/** A conversation's title is its first prompt. */
export function listScriptedConversations(
  state: AgentState,
  workDir?: string | null,
): SessionInfo[] {
  const conversations = new Map<string, SessionInfo>();
  for (const entry of state.transcripts.readAll()) {
    if (workDir && entry.workDir !== workDir) continue;
    conversations.set(entry.conversationId, {
      sessionId: entry.conversationId,
      cwd: entry.workDir,
      title: conversations.get(entry.conversationId)?.title ?? entry.text,
      updatedAt: new Date(entry.createdAt).toISOString(),
    });
  }
  return [...conversations.values()];
}

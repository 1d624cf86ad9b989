import type { McpServer, NewSessionRequest } from '@agentclientprotocol/sdk';
import { AgentFailure } from '../agent-failure.ts';
import type { AgentProfile } from '../agent-profile.ts';
import type { AgentConnection } from './agent-connection.ts';
import { parseAgentSettings, type AgentSettings } from './agent-controls.ts';

const VOICE_SYSTEM_PROMPT = [
  'The user is away from the screen and hears your replies through text-to-speech.',
  'Lead with the result, in a few short sentences. Code blocks, tables and URLs are not read aloud.',
  'Their messages come from speech recognition, so expect misheard words, above all in file and symbol names.',
  'Infer the intended name from the project, and ask when a mistake would be costly.',
].join(' ');

export interface SetupOptions {
  profile: AgentProfile;
  workDir: string;
  /** The ACP session to continue. An agent that can load it replays its messages. */
  previousId: string | undefined;
  getMcpServers: () => Promise<McpServer[]>;
}

/** Not every agent has an error code for a conversation that does not exist. */
async function isConversationMissing(
  { capabilities, request }: AgentConnection,
  { profile, workDir, previousId }: SetupOptions,
  { kind, detail }: AgentFailure,
): Promise<boolean> {
  if (kind === 'notFound' || profile.missingConversationPattern?.test(detail)) return true;
  if (!capabilities.sessionCapabilities?.list) return false;
  const { sessions, nextCursor } = await request('session/list', { cwd: workDir });
  return !nextCursor && sessions.every(({ sessionId }) => sessionId !== previousId);
}

/** Continues `previousId`. It starts a new ACP session only if that one no longer exists. */
export async function setUpConversation(
  connection: AgentConnection,
  options: SetupOptions,
): Promise<{ conversationId: string; settings: AgentSettings }> {
  const { capabilities, request } = connection;
  const { profile, workDir, previousId, getMcpServers } = options;
  const { loadSession, mcpCapabilities, sessionCapabilities } = capabilities;
  const params: NewSessionRequest = {
    _meta: profile.conversationMeta,
    cwd: workDir,
    mcpServers: mcpCapabilities?.http ? await getMcpServers() : [],
    ...(sessionCapabilities?.systemPrompt && {
      systemPrompt: { mode: 'append', content: [{ type: 'text', text: VOICE_SYSTEM_PROMPT }] },
    }),
  };

  if (previousId && (loadSession || sessionCapabilities?.resume)) {
    try {
      const method: string = loadSession ? 'session/load' : 'session/resume';
      const response = await request(method, { ...params, sessionId: previousId });
      return { conversationId: previousId, settings: parseAgentSettings(profile, response ?? {}) };
    } catch (error) {
      if (!(error instanceof AgentFailure && ['requestFailed', 'notFound'].includes(error.kind)))
        throw error;
      if (!(await isConversationMissing(connection, options, error)))
        throw new AgentFailure(profile, { kind: 'resumeFailed', detail: error.detail });
    }
  }
  const response = await request('session/new', params);
  return { conversationId: response.sessionId, settings: parseAgentSettings(profile, response) };
}

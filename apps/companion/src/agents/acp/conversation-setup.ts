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
  /** The ACP session to continue. With `replaysHistory`, the agent sends its messages again. */
  previous: { conversationId: string; replaysHistory: boolean } | undefined;
  getMcpServers: () => Promise<McpServer[]>;
}

/** Continues `previous` if the agent can, and otherwise starts a new ACP session. */
export async function setUpConversation(
  { capabilities, request }: AgentConnection,
  { profile, workDir, previous, getMcpServers }: SetupOptions,
): Promise<{ conversationId: string; settings: AgentSettings }> {
  const { loadSession, mcpCapabilities, sessionCapabilities } = capabilities;
  const params: NewSessionRequest = {
    _meta: profile.conversationMeta,
    cwd: workDir,
    mcpServers: mcpCapabilities?.http ? await getMcpServers() : [],
    ...(sessionCapabilities?.systemPrompt && {
      systemPrompt: { mode: 'append', content: [{ type: 'text', text: VOICE_SYSTEM_PROMPT }] },
    }),
  };

  if (previous && (loadSession || sessionCapabilities?.resume)) {
    const { conversationId, replaysHistory } = previous;
    const usesLoad = loadSession && (replaysHistory || !sessionCapabilities?.resume);
    try {
      const method: string = usesLoad ? 'session/load' : 'session/resume';
      const response = await request(method, { ...params, sessionId: conversationId });
      return { conversationId, settings: parseAgentSettings(profile, response ?? {}) };
    } catch (error) {
      // Only a refusal means that the conversation is gone. After any other failure it is kept.
      if (!(error instanceof AgentFailure && error.kind === 'requestFailed')) throw error;
    }
  }
  const response = await request('session/new', params);
  return { conversationId: response.sessionId, settings: parseAgentSettings(profile, response) };
}

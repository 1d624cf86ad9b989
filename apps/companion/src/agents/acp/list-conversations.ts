import type { AgentConversation } from '@voice-coding/protocol';
import { connectAgent, type ConnectionOptions } from './agent-connection.ts';

/** Returns the first page of the agent's conversations in `workDir`, or `null` if it cannot list them. */
export async function listConversations(
  options: ConnectionOptions,
  workDir: string,
): Promise<AgentConversation[] | null> {
  const { capabilities, request } = await connectAgent(options);
  if (!capabilities.sessionCapabilities?.list) return null;
  const { sessions } = await request('session/list', { cwd: workDir });
  return sessions.map(({ sessionId, title, updatedAt }) => ({
    id: sessionId,
    title: title ?? 'Untitled conversation',
    updatedAt: Date.parse(updatedAt ?? '') || null,
  }));
}

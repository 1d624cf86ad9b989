import type { AgentConversation } from '@voice-coding/protocol';
import type { AgentConnection } from './agent-connection.ts';

/** Returns the first page of the agent's conversations in `workDir`, or `null` if it cannot list them. */
export async function listConversations(
  { capabilities, request }: AgentConnection,
  workDir: string,
): Promise<AgentConversation[] | null> {
  if (!capabilities.sessionCapabilities?.list) return null;
  const { sessions } = await request('session/list', { cwd: workDir });
  return sessions.map(({ sessionId, title, updatedAt }) => ({
    id: sessionId,
    title: title ?? 'Untitled conversation',
    updatedAt: Date.parse(updatedAt ?? '') || null,
  }));
}

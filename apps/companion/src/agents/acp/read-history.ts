import { client } from '@agentclientprotocol/sdk';
import type { RandomSource } from '@voice-coding/protocol';
import { connectAgent, type AgentConnectionOptions } from './agent-connection.ts';
import { createUpdateDecoder, type AgentUpdate } from './update-decoder.ts';

interface ReadOptions extends AgentConnectionOptions {
  workDir: string;
  random: RandomSource;
}

/** Returns the messages that the agent has stored for `sessionId`, or none if it cannot replay them. */
export async function readHistory(options: ReadOptions, sessionId: string): Promise<AgentUpdate[]> {
  const { profile, workDir, random } = options;
  const decoder = createUpdateDecoder(profile, workDir, random);
  const history: AgentUpdate[] = [];
  const { capabilities, supportsReading, request } = await connectAgent(options, {
    app: client(),
    onUpdates: (notifications) => history.push(...decoder.decodeUpdates(notifications)),
  });
  // A load would lock the conversation or write to it, while the user's CLI may have it open.
  if (supportsReading) await request('_session/read', { sessionId, cwd: workDir });
  else if (capabilities.loadSession)
    await request('session/load', { sessionId, cwd: workDir, mcpServers: [] });
  return history;
}

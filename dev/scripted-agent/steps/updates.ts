import type { SessionUpdate } from '@agentclientprotocol/sdk';
import type { Turn } from '../turn.ts';

export async function sendUpdates(
  turn: Turn,
  { updates }: { updates: SessionUpdate[] },
): Promise<void> {
  for (const update of updates) await turn.sendUpdate(update);
}

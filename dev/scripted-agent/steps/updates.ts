import type { SessionUpdate } from '@agentclientprotocol/sdk';
import type { ScriptedTurn } from '../turn.ts';

export async function sendUpdates(
  turn: ScriptedTurn,
  { updates }: { updates: SessionUpdate[] },
): Promise<void> {
  for (const update of updates) await turn.sendUpdate(update);
}

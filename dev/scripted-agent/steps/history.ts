import { randomUUID } from 'node:crypto';
import type { ScriptedTurn } from '../turn.ts';

/** Sends the messages `part 1` to `part <messageCount>`, each padded to `messageLength`. */
export async function sendHistory(
  turn: ScriptedTurn,
  { messageCount, messageLength = 0 }: { messageCount: number; messageLength?: number },
): Promise<void> {
  for (let number = 1; number <= messageCount; number++) {
    await turn.sendUpdate({
      sessionUpdate: 'agent_message_chunk',
      messageId: randomUUID(),
      content: { type: 'text', text: `part ${number}`.padEnd(messageLength, ' padding') },
    });
  }
}

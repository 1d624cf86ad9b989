import type { ScriptedTurn } from '../turn.ts';

export function switchMode(turn: ScriptedTurn, { modeId }: { modeId: string }): Promise<void> {
  turn.conversation.modeId = modeId;
  return turn.sendUpdate({ sessionUpdate: 'current_mode_update', currentModeId: modeId });
}

import type { PlanEntryStatus } from '@agentclientprotocol/sdk';
import type { ScriptedTurn } from '../turn.ts';

/** The first `completedCount` entries are completed, and the next one is in progress. */
export function sendPlan(
  turn: ScriptedTurn,
  { entries, completedCount = 0 }: { entries: string[]; completedCount?: number },
): Promise<void> {
  function getStatus(index: number): PlanEntryStatus {
    if (index === completedCount) return 'in_progress';
    return index < completedCount ? 'completed' : 'pending';
  }
  return turn.sendUpdate({
    sessionUpdate: 'plan',
    entries: entries.map((content, index) => ({
      content,
      priority: 'medium',
      status: getStatus(index),
    })),
  });
}

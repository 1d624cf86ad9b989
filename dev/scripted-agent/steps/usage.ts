import type { ScriptedTurn } from '../turn.ts';

/** Replaces the token counts that the turn reports when it ends. */
export function setUsage(
  turn: ScriptedTurn,
  { inputTokens, outputTokens }: ScriptedTurn['usage'],
): void {
  turn.usage = { inputTokens, outputTokens };
}

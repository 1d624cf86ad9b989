import type { Turn } from '../turn.ts';

/** Replaces the token counts that the turn reports when it ends. */
export function setUsage(turn: Turn, { inputTokens, outputTokens }: Turn['usage']): void {
  turn.usage = { inputTokens, outputTokens };
}

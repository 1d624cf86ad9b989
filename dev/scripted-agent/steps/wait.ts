import { existsSync, rmSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import type { ScriptedTurn } from '../turn.ts';

export const DEFAULT_GATE = 'default';
const POLL_INTERVAL_MS = 15;

/** Keeps the turn running until the test releases `gate` or the turn is cancelled. One release ends one wait. */
export async function waitForRelease(
  { state, signal }: ScriptedTurn,
  { gate = DEFAULT_GATE }: { gate?: string },
): Promise<undefined> {
  const gatePath = state.getGatePath(gate);
  while (!existsSync(gatePath)) await delay(POLL_INTERVAL_MS, undefined, { signal });
  rmSync(gatePath, { force: true });
}

import { spawn } from 'node:child_process';
import { systemClock, type Dispose } from '@voice-coding/protocol';
import type { Environment } from '../processes/environment.ts';
import { getInhibitCommand, type InhibitScope } from './inhibit-command.ts';
import { readPowerSource, type PowerSource } from './power-source.ts';

/** Sets when idle sleep is prevented; `null` allows it. */
export type SleepInhibitor = (scope: InhibitScope | null) => void;

/** A spawn blocks for milliseconds, so it is kept off the path of a prompt, and short turns cause none. */
const APPLY_DELAY_MS = 1000;
/** Processes overlap for this long, because an idle machine would sleep in a gap between them. */
const RELEASE_DELAY_MS = 5000;
const POWER_POLL_INTERVAL_MS = 60_000;

function spawnInhibitProcess(scope: InhibitScope, environment: Environment): Dispose {
  const [command, ...args] = getInhibitCommand(scope, environment);
  const child = spawn(command, args, {
    env: environment,
    stdio: ['pipe', 'ignore', 'ignore'],
    windowsHide: true,
  });
  // Without the program the companion still works, and `diagnose` reports it.
  child.on('error', () => undefined);
  return () => void child.stdin.destroy();
}

export function createSleepInhibitor(
  environment: Environment,
  clock = systemClock,
  getPowerSource: () => PowerSource = readPowerSource,
): SleepInhibitor {
  let inhibition: { scope: InhibitScope; release: Dispose } | null = null;
  let cancelTimer: Dispose | undefined;

  function applyScope(requestedScope: InhibitScope | null): void {
    const powerSource = requestedScope === 'onMainsPower' ? getPowerSource() : 'fixed';
    if (powerSource !== 'fixed') {
      cancelTimer = clock.setTimeout(() => applyScope(requestedScope), POWER_POLL_INTERVAL_MS);
    }
    const scope = powerSource === 'battery' ? null : requestedScope;
    if (scope === inhibition?.scope) return;
    if (inhibition) clock.setTimeout(inhibition.release, RELEASE_DELAY_MS);
    inhibition = scope && { scope, release: spawnInhibitProcess(scope, environment) };
  }

  return (scope) => {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(() => applyScope(scope), APPLY_DELAY_MS);
  };
}

import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import manifest from '../../package.json' with { type: 'json' };
import { LOOPBACK_HOST } from './driver.ts';
import type { TestWorkspace } from './workspace.ts';

const REPOSITORY_ROOT = join(import.meta.dirname, '../..');
const COMPANION_ENTRY_PATH = join(REPOSITORY_ROOT, 'apps/companion/bin.js');
const [, ...START_SCRIPT_ARGS] = manifest.scripts.start.split(' ');
const CLI_TIMEOUT_MS = 60_000;

/** Runs a subcommand from the workspace's home directory, and resolves when it has exited. */
export function runCli(
  { dataDirectory, homeDirectory, environment }: TestWorkspace,
  ...args: string[]
): Promise<{ exitCode: number | null; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [COMPANION_ENTRY_PATH, `--data-directory=${dataDirectory}`, ...args],
      { cwd: homeDirectory, env: environment, timeout: CLI_TIMEOUT_MS },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

export interface CompanionProcess {
  child: ChildProcess;
  ready: Promise<{ port: number; webUrl: string }>;
  /** Sends `signal` and resolves when the process has exited. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Runs the command of `npm start` on loopback. It first rebuilds the production web app if that is stale. */
export function spawnCompanion(
  { dataDirectory, environment, installProgram }: TestWorkspace,
  { port = 0, webPort = 0 } = {},
): CompanionProcess {
  // Keeps tests away from the machine's power management.
  for (const name of ['caffeinate', 'systemd-inhibit']) installProgram(name, 'exit 0');
  const args = [
    ...START_SCRIPT_ARGS,
    `--data-directory=${dataDirectory}`,
    `--host=${LOOPBACK_HOST}`,
    `--port=${port}`,
    `--web-port=${webPort}`,
    '--no-window',
    '--json',
  ];
  const child = spawn(process.execPath, args, {
    cwd: REPOSITORY_ROOT,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function readReadyLine(): CompanionProcess['ready'] {
    for await (const line of createInterface({ input: child.stdout })) {
      return JSON.parse(line) as Awaited<CompanionProcess['ready']>;
    }
    throw new Error(`the companion with dataDirectory ${dataDirectory} exited before it was ready`);
  }

  return {
    child,
    ready: readReadyLine(),
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { RequestError } from '@agentclientprotocol/sdk';
import type { ScriptedTurn } from '../turn.ts';

/** Bounds the life of a process that a failing test leaves behind. */
const MAX_FAULT_DURATION_MS = 600_000;
const QUOTA_EXCEEDED_CODE = -32003;

export function exitProcess(_turn: ScriptedTurn, { exitCode = 1 }: { exitCode?: number }): never {
  process.exit(exitCode);
}

/** Blocks the event loop, so the agent reacts to neither a cancel nor the end of its input. */
export function blockProcess(): void {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, MAX_FAULT_DURATION_MS);
}

export function failPrompt(_turn: ScriptedTurn, { message }: { message: string }): never {
  throw RequestError.internalError(undefined, message);
}

/** `resetsAt` is in RFC 3339 format. */
export function exceedQuota(_turn: ScriptedTurn, data: { resetsAt?: string }): never {
  throw new RequestError(QUOTA_EXCEEDED_CODE, 'Quota exceeded', data);
}

export function requireSignIn(): never {
  throw RequestError.authRequired();
}

/** Starts a child process that ignores SIGTERM, and records its pid once its handler is installed. */
export async function spawnChild(turn: ScriptedTurn): Promise<void> {
  const source = `process.on('SIGTERM', () => {}); setTimeout(() => {}, ${MAX_FAULT_DURATION_MS}); console.log()`;
  const child = spawn(process.execPath, ['--eval', source], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(child.stdout, 'data');
  if (child.pid) turn.state.processes.append({ kind: 'child', pid: child.pid });
}

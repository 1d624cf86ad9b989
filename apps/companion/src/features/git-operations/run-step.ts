import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import type { GitLocation } from '../../git/working-tree.ts';
import { toPlainText } from '../../terminal-text.ts';

const MAX_OUTPUT_LENGTH = 2000;
/** A daemon that the program started, such as a key agent, can hold its pipes open. */
const PIPE_DRAIN_TIMEOUT_MS = 1000;
const KILL_DELAY_MS = 3000;

export interface OperationStep {
  program?: 'git' | 'gh';
  args: string[];
  input?: string;
  /** For the user, while the step runs and if it fails. */
  progressText: string;
  failureText: string;
}

/** Ends an operation as `failed`. `userText` and `output` are for the user. */
export class OperationError extends Error {
  override readonly name = 'OperationError';
  readonly userText: string;
  readonly output: string;

  constructor(userText: string, output = '') {
    super(`git operation failed: ${userText} ${output}`);
    this.userText = userText;
    this.output = output;
  }
}

const formatOutput = (output: string): string => toPlainText(output).trim();

/** Git removes its lock files on SIGTERM. The group includes its hooks. */
function signalGroup(child: ChildProcess, signal: NodeJS.Signals): void {
  try {
    if (process.platform === 'win32' || child.pid === undefined) child.kill(signal);
    else process.kill(-child.pid, signal);
  } catch {
    // The group has just exited.
  }
}

/**
 * Runs a program without a timeout, and resolves with the end of its output. It has no terminal, so
 * a request for a password fails instead of blocking without a prompt.
 */
export async function runStep(
  { directory, environment }: GitLocation,
  { program = 'git', args, input, failureText }: OperationStep,
  signal: AbortSignal,
  onOutput: (output: string) => void,
): Promise<string> {
  signal.throwIfAborted();
  const child = spawn(program, args, {
    cwd: directory,
    env: { ...environment, GIT_TERMINAL_PROMPT: '0', GH_PROMPT_DISABLED: '1' },
    detached: process.platform !== 'win32',
    windowsHide: true,
  });
  const { promise: exitCode, resolve } = Promise.withResolvers<number | null>();
  let output = '';
  function appendOutput(text: string): void {
    output = (output + text).slice(-MAX_OUTPUT_LENGTH);
    onOutput(formatOutput(output));
  }
  function terminateGroup(): void {
    signalGroup(child, 'SIGTERM');
    void sleep(KILL_DELAY_MS, undefined, { ref: false }).then(() => {
      if (child.exitCode === null && child.signalCode === null) signalGroup(child, 'SIGKILL');
    });
  }

  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', appendOutput);
  // A program that exits early closes the pipe. Its exit code reports the failure.
  child.stdin.on('error', () => undefined).end(input);
  child.on('error', (error) => appendOutput(error.message)).on('close', resolve);
  child.on('exit', (code) => void sleep(PIPE_DRAIN_TIMEOUT_MS, code, { ref: false }).then(resolve));
  signal.addEventListener('abort', terminateGroup);

  const hasSucceeded = (await exitCode) === 0;
  signal.removeEventListener('abort', terminateGroup);
  for (const stream of [child.stdout, child.stderr]) stream.destroy();
  if (hasSucceeded) return formatOutput(output);
  signal.throwIfAborted();
  throw new OperationError(failureText, formatOutput(output));
}

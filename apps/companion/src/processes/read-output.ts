import { execFile } from 'node:child_process';
import type { Environment } from './environment.ts';

const COMMAND_TIMEOUT_MS = 10_000;
/** eSpeak NG lists more than 13,000 voices. */
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Returns the command's stdout, or `null` if the command is missing, fails or times out. */
export function readOutput(
  [command, ...args]: [string, ...string[]],
  environment: Environment,
): Promise<string | null> {
  const options = { env: environment, timeout: COMMAND_TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES };
  return new Promise((resolve) => {
    execFile(command, args, options, (error, stdout) =>
      resolve(error ? null : stdout.trim()),
    ).stdin?.end();
  });
}

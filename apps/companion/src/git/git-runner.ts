import { execFile } from 'node:child_process';
import { devNull } from 'node:os';
import { toPlainText } from '../terminal-text.ts';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const DEFAULT_TIMEOUT_MS = 120_000;

export const BACKGROUND_VARIABLES = {
  GIT_OPTIONAL_LOCKS: '0',
  GIT_LITERAL_PATHSPECS: '1',
  // A partial clone would fetch missing objects through the configured transport.
  GIT_NO_LAZY_FETCH: '1',
  GIT_ALLOW_PROTOCOL: '',
};

export interface GitOptions {
  environment: NodeJS.ProcessEnv;
  input?: string;
  /** Of the output. `latin1` preserves arbitrary bytes. */
  encoding?: 'utf8' | 'latin1';
  /** Defaults to `[0]`. */
  successExitCodes?: number[];
  timeoutMs?: number;
}

export class GitError extends Error {
  override readonly name = 'GitError';
  /** What git and its hooks printed. */
  readonly output: string;

  constructor(message: string, output: string) {
    super(`${message}: ${output}`);
    this.output = output;
  }
}

/**
 * Runs git as the user would, with hooks and filters, and resolves with its standard output.
 * Only for actions that the user requested, such as a commit. Rejects with a `GitError`.
 */
export function runGit(
  directory: string,
  args: string[],
  {
    environment,
    input,
    encoding = 'utf8',
    successExitCodes = [0],
    timeoutMs = DEFAULT_TIMEOUT_MS,
  }: GitOptions,
): Promise<string> {
  const { promise, resolve, reject } = Promise.withResolvers<string>();
  const options = {
    cwd: directory,
    env: { ...environment, GIT_TERMINAL_PROMPT: '0' },
    encoding,
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: timeoutMs,
    windowsHide: true,
  };
  const child = execFile('git', args, options, (error, stdout, stderr) => {
    const status = error ? (error.code ?? error.signal) : 0;
    if (typeof status === 'number' && successExitCodes.includes(status)) resolve(stdout);
    else {
      const message = `git ${args.join(' ')} failed with ${String(status)}`;
      reject(new GitError(message, toPlainText(stderr || stdout).trim()));
    }
  });
  // A git process that exits early closes the pipe. Its exit code reports the failure.
  child.stdin?.on('error', () => undefined).end(input);
  return promise;
}

type BackgroundOptions = Pick<GitOptions, 'input' | 'encoding' | 'successExitCodes'> & {
  indexPath?: string;
};

export interface BackgroundGit {
  (args: string[], options?: BackgroundOptions): Promise<string>;
  /** The configured filters, which the user's own git would run. */
  disabledFilterNames: Set<string>;
}

/**
 * Returns a runner for calls that the user did not request. They take no optional lock and run no
 * hook, filter, file system monitor or transport. Callers use plumbing for diffs, which ignores
 * diff drivers, and pass `--ignore-submodules=dirty`, because a submodule has its own filters.
 * The runner reflects the configuration at this moment, so create one per operation.
 */
export async function createBackgroundGit(
  directory: string,
  baseEnvironment: NodeJS.ProcessEnv,
): Promise<BackgroundGit> {
  const environment: NodeJS.ProcessEnv = { ...baseEnvironment, ...BACKGROUND_VARIABLES };
  const overrides = Object.entries(await readConfigOverrides(directory, baseEnvironment));
  environment.GIT_CONFIG_COUNT = String(overrides.length);
  for (const [index, [key, value]] of overrides.entries()) {
    environment[`GIT_CONFIG_KEY_${index}`] = key;
    environment[`GIT_CONFIG_VALUE_${index}`] = value;
  }
  const runBackgroundGit = (
    args: string[],
    { indexPath, ...options }: BackgroundOptions = {},
  ): Promise<string> =>
    runGit(directory, args, {
      ...options,
      environment: { ...environment, GIT_INDEX_FILE: indexPath },
    });
  const filterNames = overrides.flatMap(([key]) => /^filter\.(.*)\.clean$/s.exec(key)?.[1] ?? []);
  return Object.assign(runBackgroundGit, { disabledFilterNames: new Set(filterNames) });
}

/** Filters and configured hooks have no common switch, so each is disabled by its name. */
async function readConfigOverrides(
  directory: string,
  environment: NodeJS.ProcessEnv,
): Promise<Record<string, string>> {
  const overrides: Record<string, string> = { 'core.fsmonitor': '', 'core.hooksPath': devNull };
  const keys = await runGit(directory, ['config', '--list', '--name-only', '-z'], { environment });
  for (const key of splitRecords(keys)) {
    const section = key.slice(0, key.lastIndexOf('.'));
    // An override cannot name a section whose bytes are not UTF-8.
    if (/^(?:hook|filter)\..*\uFFFD/s.test(section))
      throw new GitError('configuration section cannot be disabled', section);
    if (section.startsWith('hook.')) overrides[`${section}.enabled`] = 'false';
    if (!section.startsWith('filter.')) continue;
    for (const name of ['clean', 'smudge', 'process']) overrides[`${section}.${name}`] = '';
    overrides[`${section}.required`] = 'false';
  }
  return overrides;
}

/** Splits the output of a command that was given `-z`. */
export function splitRecords(output: string): string[] {
  return output.split('\0').slice(0, -1);
}

import { spawn } from 'node:child_process';
import { delimiter } from 'node:path';

export type Environment = Readonly<Record<string, string | undefined>>;

/** Start-up files that load a version manager can take this long while the computer starts. */
const LOGIN_SHELL_TIMEOUT_MS = 20_000;
/** Start-up files may print anything, so the variables are enclosed in this delimiter. */
const OUTPUT_DELIMITER = '__LOGIN_ENVIRONMENT__';
const PRINT_COMMAND = `printf ${OUTPUT_DELIMITER}; /usr/bin/env -0; printf ${OUTPUT_DELIMITER}`;
const SHELL_STATE_VARIABLES = new Set(['_', 'OLDPWD', 'PWD', 'SHLVL']);

/** Resolves to NUL-separated `NAME=value` entries, or to an empty string if the shell fails. */
function readLoginVariables(
  shell: string,
  flags: string[],
  environment: Environment,
): Promise<string> {
  const { promise, resolve } = Promise.withResolvers<string>();
  // An interactive shell that is not detached takes over the companion's terminal.
  const child = spawn(shell, [...flags, '-c', PRINT_COMMAND], {
    env: environment,
    stdio: ['pipe', 'pipe', 'ignore'],
    detached: true,
    timeout: LOGIN_SHELL_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  // A start-up file that ends in `exec` of another shell discards `-c`. That shell reads stdin.
  child.stdin.on('error', () => undefined).end(`${PRINT_COMMAND}\n`);
  let output = '';
  child.stdout.setEncoding('utf8').on('data', (chunk: string) => {
    output += chunk;
    const [, variables = '', trailer] = output.split(OUTPUT_DELIMITER);
    if (trailer !== undefined) resolve(variables);
  });
  child.on('error', () => resolve('')).on('close', () => resolve(''));
  // A daemon that a start-up file launched can hold stdout open, which delays `close`.
  child.on('exit', (exitCode) => {
    if (exitCode !== 0) resolve('');
  });
  return promise.finally(() => child.stdout.destroy());
}

/** `npm start` exports the companion's own npm configuration and puts its dependencies on `PATH`. */
function removeNpmAdditions(environment: Environment): Environment {
  if (environment.npm_lifecycle_event === undefined) return environment;
  const entries = Object.entries(environment).filter(([name]) => !name.startsWith('npm_'));
  return Object.fromEntries(
    entries.map(([name, value = '']) => {
      if (name.toUpperCase() !== 'PATH') return [name, value];
      const directories = value.split(delimiter);
      // This directory is the last one that npm prepends.
      const lastAddedIndex = directories.findLastIndex((path) => path.endsWith('node-gyp-bin'));
      return [name, directories.slice(lastAddedIndex + 1).join(delimiter)];
    }),
  );
}

/**
 * Adds the variables of the user's login shell to `startEnvironment`, which takes precedence.
 * A companion started by a launcher or service manager otherwise has only the system's `PATH`.
 */
export async function resolveLoginEnvironment(startEnvironment: Environment): Promise<Environment> {
  const environment = removeNpmAdditions(startEnvironment);
  if (process.platform === 'win32' || !environment.SHELL) return environment;
  // Most start-up files skip what needs a terminal, such as `exec tmux`, in a non-interactive shell.
  const output =
    (await readLoginVariables(environment.SHELL, ['-i', '-l'], environment)) ||
    (await readLoginVariables(environment.SHELL, ['-l'], environment));
  const loginVariables = Object.fromEntries(
    output
      .matchAll(/([^=\0]+)=([^\0]*)\0/g)
      .map(([, name = '', value]) => [name, value] as const)
      .filter(([name]) => !SHELL_STATE_VARIABLES.has(name)),
  );
  const directories = [loginVariables.PATH, environment.PATH].flatMap(
    (path) => path?.split(delimiter) ?? [],
  );
  return { ...loginVariables, ...environment, PATH: [...new Set(directories)].join(delimiter) };
}

/** Returns the path of `command` on the `PATH` of `environment`, or `null`. */
export async function findExecutable(
  command: string,
  environment: Environment,
): Promise<string | null> {
  const { default: which } = await import('which');
  // A copy of a Windows environment has lost its case-insensitive keys.
  const path = environment.PATH ?? environment.Path ?? '';
  return which(command, { path, pathExt: environment.PATHEXT, nothrow: true });
}

import type { Environment } from '../../processes/environment.ts';

/**
 * Matches what the platform's own terminal starts: on macOS, that is a login shell. With
 * `commandLine`, the shell runs that and exits.
 */
export function getShellCommand(
  environment: Environment,
  commandLine?: string,
): { command: string; args: string[] } {
  const commandArgs = commandLine === undefined ? [] : ['-c', commandLine];
  if (process.platform === 'win32')
    return { command: 'powershell.exe', args: ['-NoLogo', ...commandArgs] };
  return {
    command: environment.SHELL ?? '/bin/sh',
    args: [...(process.platform === 'darwin' ? ['-l'] : []), ...commandArgs],
  };
}

import type { Environment } from '../../processes/environment.ts';

/** Matches what the platform's own terminal starts: on macOS, that is a login shell. */
export function getShellCommand(environment: Environment): { command: string; args: string[] } {
  if (process.platform === 'win32') return { command: 'powershell.exe', args: ['-NoLogo'] };
  return {
    command: environment.SHELL ?? '/bin/sh',
    args: process.platform === 'darwin' ? ['-l'] : [],
  };
}

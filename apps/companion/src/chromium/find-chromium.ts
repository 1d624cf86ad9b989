import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findExecutable, type Environment } from '../processes/environment.ts';

/** Stop Chromium from contacting its vendor's services. */
export const CHROMIUM_PRIVACY_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
  '--disable-quic',
];

const COMMAND_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
];

function listInstallPaths(environment: Environment): string[] {
  switch (process.platform) {
    case 'darwin':
      return ['Chromium', 'Google Chrome', 'Microsoft Edge'].map(
        (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
      );
    case 'win32':
      return [environment.LOCALAPPDATA, environment.ProgramFiles, environment['ProgramFiles(x86)']]
        .filter((root) => root !== undefined)
        .flatMap((root) => [
          join(root, 'Chromium/Application/chrome.exe'),
          join(root, 'Google/Chrome/Application/chrome.exe'),
          join(root, 'Microsoft/Edge/Application/msedge.exe'),
        ]);
    default:
      return [];
  }
}

/** Returns the path of an installed Chromium, Chrome or Edge. */
export async function findChromium(environment: Environment): Promise<string | null> {
  for (const name of COMMAND_NAMES) {
    const path = await findExecutable(name, environment);
    if (path) return path;
  }
  return listInstallPaths(environment).find((path) => existsSync(path)) ?? null;
}

import { delimiter } from 'node:path';
import type { Environment } from '../processes/environment.ts';

const NPM_VARIABLE = /^(npm_|INIT_CWD$)/;
const NPM_PATH_ENTRY = /[/\\](node_modules[/\\]\.bin|node-gyp-bin)$/;

/**
 * Removes what `npm run` adds. Agents and terminals would otherwise run this repository's tools
 * and apply its npm settings in the user's projects.
 */
export function getUserEnvironment(environment: Environment): Environment {
  if (environment.npm_lifecycle_event === undefined) return environment;
  return Object.fromEntries(
    Object.entries(environment)
      .filter(([name]) => !NPM_VARIABLE.test(name))
      .map(([name, value = '']) => [
        name,
        name.toUpperCase() === 'PATH' ? removeNpmPaths(value) : value,
      ]),
  );
}

function removeNpmPaths(searchPath: string): string {
  return searchPath
    .split(delimiter)
    .filter((entry) => !NPM_PATH_ENTRY.test(entry))
    .join(delimiter);
}

import { stat } from 'node:fs/promises';
import { readOutput } from '../processes/read-output.ts';
import type { Environment } from '../processes/environment.ts';
import type { AgentProfile } from './agent-profile.ts';

/** By path and change time of the executable, which an update changes. */
const versionOutputs = new Map<string, string>();

async function readVersion(cliPath: string, environment: Environment): Promise<string | undefined> {
  const key = `${cliPath}:${(await stat(cliPath)).ctimeMs}`;
  const output = versionOutputs.get(key) ?? (await readOutput([cliPath, '--version'], environment));
  if (output !== null) versionOutputs.set(key, output);
  return output?.match(/\d+\.\d+\.\d+/)?.[0];
}

/** Resolves to text for the user if the CLI at `cliPath` is older than `minimumCliVersion`. */
export async function checkCliVersion(
  { name, minimumCliVersion }: AgentProfile,
  cliPath: string | null,
  environment: Environment,
): Promise<string | null> {
  if (!minimumCliVersion || !cliPath) return null;
  const version = await readVersion(cliPath, environment);
  return version && version.localeCompare(minimumCliVersion, 'en', { numeric: true }) < 0
    ? `Your ${name} ${version} is older than ${minimumCliVersion}, so sessions use a built-in copy.`
    : null;
}

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { glob, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Environment } from '../processes/environment.ts';
import { REPOSITORY_DIRECTORY, type WebProject } from './web-project.ts';

const EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Expo sets it per command, unless a test runner already has.
  NODE_ENV: undefined,
};

/** Its output goes to stderr, which keeps stdout free for `--json`. It ends when this process exits. */
function spawnNode(project: WebProject, args: string[], variables?: Environment): ChildProcess {
  const child = spawn(process.execPath, args, {
    cwd: join(REPOSITORY_DIRECTORY, project.directory),
    env: { ...process.env, ...EXPO_VARIABLES, ...variables },
    stdio: ['ignore', process.stderr.fd, process.stderr.fd],
  });
  const killChild = (): void => void child.kill();
  process.once('exit', killChild);
  return child.once('exit', () => process.off('exit', killChild));
}

async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode, signal] = (await once(child, 'exit')) as [number | null, string];
  if (exitCode !== 0)
    throw new Error(`${child.spawnargs.join(' ')} exited with ${exitCode ?? signal}`);
}

export function spawnExpo(
  project: WebProject,
  args: string[],
  variables?: Environment,
): ChildProcess {
  const projectRequire = createRequire(
    join(REPOSITORY_DIRECTORY, project.directory, 'package.json'),
  );
  return spawnNode(project, [projectRequire.resolve('expo/bin/cli'), ...args], variables);
}

export async function generateWebAssets(
  project: WebProject,
  outputDirectory: string,
): Promise<void> {
  for (const script of project.assetScripts) {
    const args = [join(REPOSITORY_DIRECTORY, script), outputDirectory];
    await waitForSuccess(spawnNode(project, args));
  }
}

export async function exportWebApp(project: WebProject, outputDirectory: string): Promise<void> {
  console.error(
    `Building the web app in ${project.directory}. The first build takes a minute or two.`,
  );
  await waitForSuccess(
    spawnExpo(project, ['export', '--platform', 'web', '--output-dir', outputDirectory]),
  );
  await generateWebAssets(project, outputDirectory);

  for await (const fileName of glob('**/*.{css,js,mjs,wasm}', { cwd: outputDirectory })) {
    const path = join(outputDirectory, fileName);
    await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path)));
  }
}

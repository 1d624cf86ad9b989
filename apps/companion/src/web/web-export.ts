import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { glob, readdir, readFile, writeFile } from 'node:fs/promises';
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

const SCRIPT_DIRECTORY = '_expo/static/js/web';
const APP_SCRIPT_PREFIX = 'start-app-';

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

/**
 * References the script that the entry imports dynamically at every start, ahead of the entry.
 * It then loads in parallel with the entry, and the service worker caches it.
 */
async function addAppScriptToPage(outputDirectory: string): Promise<void> {
  const fileNames = await readdir(join(outputDirectory, SCRIPT_DIRECTORY));
  const fileName = fileNames.find((name) => name.startsWith(APP_SCRIPT_PREFIX));
  if (!fileName) throw new Error(`${SCRIPT_DIRECTORY} has no file named ${APP_SCRIPT_PREFIX}*`);

  const pagePath = join(outputDirectory, 'index.html');
  const html = await readFile(pagePath, 'utf8');
  const entryIndex = html.lastIndexOf('<script ');
  const element = `<script src="/${SCRIPT_DIRECTORY}/${fileName}" defer></script>`;
  await writeFile(pagePath, html.slice(0, entryIndex) + element + html.slice(entryIndex));
}

export async function exportWebApp(project: WebProject, outputDirectory: string): Promise<void> {
  console.error(
    `Building the web app in ${project.directory}. The first build takes a minute or two.`,
  );
  await waitForSuccess(
    spawnExpo(project, ['export', '--platform', 'web', '--output-dir', outputDirectory]),
  );
  await addAppScriptToPage(outputDirectory);
  await generateWebAssets(project, outputDirectory);

  for await (const fileName of glob('**/*.{css,js,mjs,wasm}', { cwd: outputDirectory })) {
    const path = join(outputDirectory, fileName);
    await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path)));
  }
}

import { readdir } from 'node:fs/promises';
import { isAbsolute, join, resolve } from 'node:path';
import type { Environment } from '../../processes/environment.ts';
import { findProjectFile } from '../../file-system/project-path.ts';
import { runGit, splitRecords } from '../../git/git-runner.ts';
import { hasGitEntry } from '../../git/working-tree.ts';
import { toSessionPath } from '../sessions/session-path.ts';
import type { RefusalReason } from './refusals.ts';

/** Files and directories that steer git or checkpoints, or from which a hook manager takes its hooks. */
const STEERING_NAME =
  /^(?:\.git(?:ignore|attributes|modules|config|-?hooks)?|\.lfsconfig|\.worktreeinclude|\.husky(?:rc.*)?|\.pre-commit-config\.ya?ml|\.?lefthook(?:-local)?(?:\.\w+)?)$/;

/** The git settings whose value is the path of a hook or of a file that steers git. */
const PATH_SETTINGS = String.raw`^(core\.(excludesfile|attributesfile|fsmonitor)|include(if\..*)?\.path)$`;

/** Where a session's grants apply. */
export interface GrantBoundary {
  /** The session's directory. */
  rootDirectory: string;
  /** Lower-case names of agents' settings files and directories. */
  settingsNames: string[];
  /** The result of `listGitControlPaths`. */
  gitControlPaths: string[];
}

/** Lists the hooks and configured files of git that are in `rootDirectory`, relative to it and with links resolved. */
export async function listGitControlPaths(
  rootDirectory: string,
  environment: Environment,
): Promise<string[]> {
  if (!hasGitEntry(rootDirectory)) return [];
  // The exit codes besides 0 stand for no repository and for no matching setting.
  const [locations, settings] = await Promise.all([
    runGit(rootDirectory, ['rev-parse', '--git-path', 'hooks', '--git-common-dir', '--show-cdup'], {
      environment,
      successExitCodes: [0, 128],
    }),
    runGit(rootDirectory, ['config', '-z', '--type=path', '--get-regexp', PATH_SETTINGS], {
      environment,
      successExitCodes: [0, 1],
    }),
  ]);
  const [hooksPath, ...baseDirectories] = locations.split('\n').slice(0, -1);
  if (hooksPath === undefined) return [];
  const hookNames = await readdir(resolve(rootDirectory, hooksPath)).catch(() => []);
  // A hook may be a link to a tracked script.
  const hookPaths = hookNames.map((name) => join(hooksPath, name));
  const settingPaths = splitRecords(settings).flatMap((record) => {
    const path = record.slice(record.indexOf('\n') + 1);
    return baseDirectories.map((directory) => resolve(rootDirectory, directory, path));
  });
  return [hooksPath, ...hookPaths, ...settingPaths].flatMap(
    (path) => findProjectFile(rootDirectory, path)?.relativePath ?? [],
  );
}

/** Checks `absolutePath` both as written and with its links resolved. */
export function findPathRefusal(
  { rootDirectory, settingsNames, gitControlPaths }: GrantBoundary,
  absolutePath: string,
): RefusalReason | undefined {
  const file = findProjectFile(rootDirectory, absolutePath);
  const writtenPath = toSessionPath(rootDirectory, absolutePath);
  // A path that only enters the project through a link, such as /proc/self/cwd, depends on the process.
  if (!file || isAbsolute(writtenPath)) return 'outsideProject';
  // The default file systems of macOS and Windows ignore case.
  const paths = [writtenPath, file.relativePath].map((path) => path.toLowerCase());
  const isProtected = (path: string): boolean =>
    path.split('/').some((name) => STEERING_NAME.test(name) || settingsNames.includes(name)) ||
    gitControlPaths.some((controlPath) => `${path}/`.startsWith(`${controlPath.toLowerCase()}/`));
  return paths.some(isProtected) ? 'protectedPath' : undefined;
}

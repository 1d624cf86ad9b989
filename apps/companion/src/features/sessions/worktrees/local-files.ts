import { constants, existsSync } from 'node:fs';
import { cp, lstat, readdir, readFile, rm } from 'node:fs/promises';
import { isAbsolute, join, relative, resolve } from 'node:path';
import { MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { mapInBatches } from '../../../file-system/map-in-batches.ts';
import { findProjectFile } from '../../../file-system/project-path.ts';
import { formatPaths } from '../../../git/format-paths.ts';
import { runGit, splitRecords } from '../../../git/git-runner.ts';
import { isSecretPath } from '../../../git/secret-files.ts';
import type { WorkingTree } from '../../../git/working-tree.ts';

const INCLUDE_FILE_NAME = '.worktreeinclude';

/** The untracked files of the checkout at `root`. */
async function listOtherFiles(
  root: string,
  { environment }: WorkingTree,
  ...args: string[]
): Promise<Set<string>> {
  const listArgs = ['--literal-pathspecs', 'ls-files', '-z', '--others', ...args];
  return new Set(splitRecords(await runGit(root, listArgs, { environment })));
}

/** A relative `core.hooksPath` is resolved in each worktree, and Husky's is an ignored directory. */
async function listHookFiles(project: WorkingTree): Promise<Set<string>> {
  const { rootDirectory: root, environment } = project;
  const args = ['config', '--type=path', '--default=', 'core.hooksPath'];
  const hooksPath = (await runGit(root, args, { environment })).trimEnd();
  const relativePath = relative(root, resolve(root, hooksPath));
  if (relativePath === '' || isAbsolute(hooksPath) || relativePath.startsWith('..'))
    return new Set();
  return listOtherFiles(root, project, '--', relativePath);
}

function listIncludedFiles(project: WorkingTree): Promise<Set<string>> | Set<string> {
  const { rootDirectory: root, directory } = project;
  return [root, directory].some((path) => existsSync(join(path, INCLUDE_FILE_NAME)))
    ? listOtherFiles(root, project, '--ignored', `--exclude-per-directory=${INCLUDE_FILE_NAME}`)
    : new Set();
}

function describeMissingFiles(paths: string[], explanation: string): string[] {
  return paths.length === 0 ? [] : [`This worktree lacks ${formatPaths(paths)}. ${explanation}`];
}

/**
 * Copies the ignored files that `.worktreeinclude` lists, and those of the hooks directory.
 * Resolves with warnings for the user about the files that the worktree lacks.
 */
export async function copyLocalFiles(
  project: WorkingTree,
  worktreePath: string,
): Promise<string[]> {
  const { rootDirectory: root, prefix } = project;
  const [hookPaths, includedPaths] = await Promise.all([
    listHookFiles(project),
    listIncludedFiles(project),
  ]);
  const listedPaths = hookPaths.union(includedPaths);
  let skippedPaths = new Set<string>();
  if (listedPaths.size > 0) {
    const paths = listedPaths.difference(await listOtherFiles(root, project, '--exclude-standard'));
    const copiedPaths = [...paths].filter((path) => !existsSync(join(worktreePath, path)));
    await mapInBatches(copiedPaths, (path) =>
      cp(join(root, path), join(worktreePath, path), {
        recursive: true,
        mode: constants.COPYFILE_FICLONE,
        // A relative link that leaves the repository would have no target in the worktree.
        verbatimSymlinks: findProjectFile(root, path) !== null,
      }),
    );
    // If the rule that ignores a file is not committed, the worktree's next commit would include it.
    const unignoredPaths = await listOtherFiles(worktreePath, project, '--exclude-standard');
    const exposedPaths = unignoredPaths.intersection(new Set(copiedPaths));
    for (const path of exposedPaths) await rm(join(worktreePath, path), { recursive: true });
    skippedPaths = exposedPaths.union(hookPaths.difference(paths));
  }
  const unlistedPaths = [...project.ignoredPaths].filter(
    (path) => isSecretPath(path) && !listedPaths.has(prefix + path),
  );
  return [
    ...describeMissingFiles(
      [...skippedPaths],
      'Only committed files and hooks, and those that a committed rule ignores, can be copied.',
    ),
    ...describeMissingFiles(
      unlistedPaths,
      `New worktrees get the ignored files that you list in ${INCLUDE_FILE_NAME}.`,
    ),
  ];
}

/** Whether deleting `path` loses nothing, because `originalPath` has the same content. */
export async function isUnchangedCopy(path: string, originalPath: string): Promise<boolean> {
  const [stats, originalStats] = await Promise.all(
    [path, originalPath].map((entryPath) => lstat(entryPath).catch(() => undefined)),
  );
  if (!stats || !originalStats) return false;
  if (stats.isSymbolicLink()) return originalStats.isSymbolicLink();
  if (stats.isDirectory()) {
    for (const name of await readdir(path))
      if (!(await isUnchangedCopy(join(path, name), join(originalPath, name)))) return false;
    return true;
  }
  const isComparable =
    stats.isFile() && originalStats.isFile() && stats.size <= MAX_FILE_CONTENT_BYTES;
  if (!isComparable || stats.size !== originalStats.size) return false;
  return (await readFile(path)).equals(await readFile(originalPath));
}

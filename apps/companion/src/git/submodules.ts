import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { GitError, runGit, splitRecords } from './git-runner.ts';
import type { GitLocation } from './working-tree.ts';

const SUBMODULE_ENTRY = /^160000 commit (\w+)\t(.+)/s;
/** An entry of `status --porcelain=v2` for a submodule in which a tracked file is modified. */
const MODIFIED_SUBMODULE_ENTRY = /^1 \S+ S.M.(?: \S+){5} (.+)/s;

export const isCheckedOut = (directory: string): boolean => existsSync(join(directory, '.git'));

/** The commit of each submodule by path. `directory` is the root of a checkout. */
async function listSubmodules(
  { directory, environment }: GitLocation,
  revision = 'HEAD',
): Promise<Map<string, string>> {
  if (!existsSync(join(directory, '.gitmodules'))) return new Map();
  const output = await runGit(directory, ['ls-tree', '-r', '-d', '-z', revision], { environment });
  return new Map(
    splitRecords(output).flatMap((record) => {
      const [, commitId, path] = SUBMODULE_ENTRY.exec(record) ?? [];
      return commitId && path ? [[path, commitId] as const] : [];
    }),
  );
}

/** The submodules with uncommitted changes to tracked files. `directory` is the root of a checkout. */
export async function listModifiedSubmodules({
  directory,
  environment,
}: GitLocation): Promise<string[]> {
  if (!existsSync(join(directory, '.gitmodules'))) return [];
  const args = ['--no-optional-locks', 'status', '--porcelain=v2', '-z', '--no-renames', '-uno'];
  return splitRecords(await runGit(directory, args, { environment })).flatMap(
    (record) => MODIFIED_SUBMODULE_ENTRY.exec(record)?.[1] ?? [],
  );
}

/**
 * Checks out, recursively, the submodules that `sourceRoot` has checked out. They are cloned from
 * there, which needs no network and includes unpushed commits.
 */
export async function cloneSubmodules(target: GitLocation, sourceRoot: string): Promise<void> {
  const options = { environment: target.environment };
  for (const [path, commitId] of await listSubmodules(target)) {
    const source = join(sourceRoot, path);
    const directory = join(target.directory, path);
    if (!isCheckedOut(source) || isCheckedOut(directory)) continue;
    await runGit(sourceRoot, ['clone', '--quiet', '--no-checkout', source, directory], options);
    const url = await runGit(source, ['config', '--default', source, 'remote.origin.url'], options);
    await runGit(directory, ['remote', 'set-url', '--', 'origin', url.trim()], options);
    await runGit(directory, ['checkout', '--quiet', '--detach', commitId], options).catch(
      async () => {
        // The source's submodule can be behind the commit that its parent records.
        await runGit(directory, ['fetch', '--quiet', 'origin', commitId], options);
        await runGit(directory, ['checkout', '--quiet', '--detach', commitId], options);
      },
    );
    await cloneSubmodules({ ...target, directory }, source);
  }
}

/**
 * After a merge into `target`, moves each submodule that was at its recorded commit to the new
 * one, which only `sourceRoot` may have. Resolves with the paths of those that stay behind.
 */
export async function advanceSubmodules(
  target: GitLocation,
  previousRevision: string,
  sourceRoot: string | undefined,
): Promise<string[]> {
  const options = { environment: target.environment };
  const previousCommitIds = await listSubmodules(target, previousRevision);
  const stalePaths: string[] = [];
  for (const [path, commitId] of await listSubmodules(target)) {
    const directory = join(target.directory, path);
    const previousCommitId = previousCommitIds.get(path);
    if (commitId === previousCommitId || (previousCommitId && !isCheckedOut(directory))) continue;
    try {
      if (!isCheckedOut(directory)) throw new GitError('submodule is not checked out', path);
      if (sourceRoot !== undefined && isCheckedOut(join(sourceRoot, path)))
        await runGit(directory, ['fetch', '--quiet', join(sourceRoot, path), commitId], options);
      const head = (await runGit(directory, ['rev-parse', 'HEAD'], options)).trim();
      if (head === previousCommitId)
        await runGit(directory, ['checkout', '--quiet', '--detach', commitId], options);
      else if (head !== commitId) stalePaths.push(path);
    } catch (error) {
      if (!(error instanceof GitError)) throw error;
      stalePaths.push(path);
    }
  }
  return stalePaths;
}

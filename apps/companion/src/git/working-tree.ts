import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { createBackgroundGit, GitError, splitRecords, type BackgroundGit } from './git-runner.ts';

const SHORT_HASH_LENGTH = 7;
/** An ordinary or an unmerged entry of `status --porcelain=v2`. The path is the last field. */
const MODIFIED_ENTRY = /^(?:1(?: \S+){7}|u(?: \S+){9}) (.+)/s;
const DELETED_ENTRY = /^1 (?:D.|.D)/;

/** Entries of the git directory that mark an unfinished operation. */
const OPERATION_MARKERS = {
  'rebase-merge': 'rebasing',
  'rebase-apply': 'rebasing',
  MERGE_HEAD: 'merging',
  CHERRY_PICK_HEAD: 'cherry-picking',
  REVERT_HEAD: 'reverting',
} as const;

export interface GitLocation {
  directory: string;
  environment: NodeJS.ProcessEnv;
}

/** The part of a repository below `directory`. Paths are relative to `directory`. */
export interface WorkingTree extends GitLocation {
  pathspecs: string[];
  git: BackgroundGit;
  gitDirectory: string;
  /** The git directory that all worktrees share, with the refs. */
  commonDirectory: string;
  rootDirectory: string;
  /** The path from the repository's root to `directory`: empty, or with a final `/`. */
  prefix: string;
  objectFormat: string;
  /** HEAD, or the empty tree before the first commit. */
  baseObjectId: string;
  /** The abbreviated commit hash while HEAD is detached. */
  branch: string;
  headKind: 'branch' | 'detached' | 'unborn';
  operation: (typeof OPERATION_MARKERS)[keyof typeof OPERATION_MARKERS] | undefined;
  /** Tracked files that differ from HEAD in the index or on disk. */
  modifiedPaths: string[];
  /** The part of `modifiedPaths` that is deleted on disk or, by `git rm --cached`, in the index. */
  deletedPaths: Set<string>;
  untrackedPaths: string[];
  /** Untracked directories with a repository of their own. */
  nestedRepositoryPaths: string[];
  /** An ignored directory is listed without its content. */
  ignoredPaths: Set<string>;
}

export function getEmptyObjectId(objectFormat: string, type: 'blob' | 'tree'): string {
  return createHash(objectFormat).update(`${type} 0\0`).digest('hex');
}

type Repository = Pick<
  WorkingTree,
  'git' | 'gitDirectory' | 'commonDirectory' | 'rootDirectory' | 'prefix' | 'objectFormat'
>;

export function hasGitEntry(directory: string): boolean {
  if (existsSync(join(directory, '.git'))) return true;
  return dirname(directory) !== directory && hasGitEntry(dirname(directory));
}

async function findRepository({ directory, environment }: GitLocation): Promise<Repository | null> {
  if (!hasGitEntry(directory)) return null;
  try {
    const git = await createBackgroundGit(directory, environment);
    const output = await git([
      'rev-parse',
      '--is-inside-work-tree',
      '--show-object-format',
      '--absolute-git-dir',
      '--git-common-dir',
      '--show-toplevel',
      '--show-prefix',
    ]);
    const [
      isInside,
      objectFormat = '',
      gitDirectory = '',
      commonPath = '',
      rootPath = '',
      prefix = '',
    ] = output.split('\n');
    if (isInside !== 'true') return null;
    const commonDirectory = resolve(directory, commonPath);
    return {
      git,
      gitDirectory,
      commonDirectory,
      rootDirectory: resolve(rootPath),
      prefix,
      objectFormat,
    };
  } catch (error) {
    if (error instanceof GitError) return null;
    throw error;
  }
}

/** Resolves with `null` unless `directory` is in a repository that does not ignore it. */
export async function readWorkingTree(
  location: GitLocation,
  pathspecs = ['.'],
): Promise<WorkingTree | null> {
  const repository = await findRepository(location);
  if (!repository) return null;
  const { git, gitDirectory, prefix, objectFormat } = repository;
  const records = splitRecords(
    await git([
      ...['status', '--porcelain=v2', '-z', '--branch', '--no-ahead-behind', '--no-renames'],
      ...['--untracked-files=all', '--ignored=matching', '--ignore-submodules=dirty'],
      ...['--', ...pathspecs],
    ]),
  );
  const recordsByType = Map.groupBy(records, (record) => record[0]);
  const getValues = (tag: string): string[] =>
    (recordsByType.get(tag[0]) ?? [])
      .filter((record) => record.startsWith(tag))
      .map((record) => record.slice(tag.length));
  if (getValues('! ').some((path) => path.endsWith('/') && prefix.startsWith(path))) return null;

  const [commitId = ''] = getValues('# branch.oid ');
  const [head = ''] = getValues('# branch.head ');
  const entryNames = await readdir(gitDirectory);
  const modifiedRecords = ['1', 'u'].flatMap((type) => recordsByType.get(type) ?? []);
  const getPath = (record: string): string | [] =>
    MODIFIED_ENTRY.exec(record)?.[1]?.slice(prefix.length) ?? [];
  // With `--untracked-files=all`, only a nested repository is listed as a directory.
  const { files = [], repositories = [] } = Object.groupBy(getValues(`? ${prefix}`), (path) =>
    path.endsWith('/') ? 'repositories' : 'files',
  );
  return {
    ...location,
    ...repository,
    pathspecs,
    baseObjectId: commitId === '(initial)' ? getEmptyObjectId(objectFormat, 'tree') : commitId,
    branch: head === '(detached)' ? commitId.slice(0, SHORT_HASH_LENGTH) : head,
    headKind: commitId === '(initial)' ? 'unborn' : head === '(detached)' ? 'detached' : 'branch',
    operation: Object.entries(OPERATION_MARKERS).find(([name]) => entryNames.includes(name))?.[1],
    modifiedPaths: modifiedRecords.flatMap(getPath),
    deletedPaths: new Set(
      modifiedRecords.filter((record) => DELETED_ENTRY.test(record)).flatMap(getPath),
    ),
    untrackedPaths: files,
    nestedRepositoryPaths: repositories.map((path) => path.slice(0, -1)),
    ignoredPaths: new Set(getValues(`! ${prefix}`).map((path) => path.replace(/\/$/, ''))),
  };
}

/** In the whole repository, and relative to its root. */
export async function listStagedPaths(
  tree: WorkingTree,
  revision = tree.baseObjectId,
): Promise<string[]> {
  const args = ['diff-index', '--cached', '--name-only', '--ignore-submodules=dirty', '-z'];
  return splitRecords(await tree.git([...args, revision, '--']));
}

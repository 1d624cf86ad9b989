import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createBackgroundGit, GitError, splitRecords, type BackgroundGit } from './git-runner.ts';

const SHORT_HASH_LENGTH = 7;
/** An ordinary or an unmerged entry of `status --porcelain=v2`. The path is the last field. */
const MODIFIED_ENTRY = /^(?:1(?: \S+){7}|u(?: \S+){9}) (.+)/s;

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
  /** The path from the repository's root to `directory`: empty, or with a final `/`. */
  prefix: string;
  objectFormat: string;
  /** HEAD, or the empty tree before the first commit. */
  baseObjectId: string;
  /** The abbreviated commit hash while HEAD is detached. */
  branch: string;
  operation: (typeof OPERATION_MARKERS)[keyof typeof OPERATION_MARKERS] | undefined;
  /** Tracked files that differ from HEAD in the index or on disk. */
  modifiedPaths: string[];
  untrackedPaths: string[];
  /** An ignored directory is listed without its content. */
  ignoredPaths: Set<string>;
}

export function getEmptyObjectId(objectFormat: string, type: 'blob' | 'tree'): string {
  return createHash(objectFormat).update(`${type} 0\0`).digest('hex');
}

type Repository = Pick<WorkingTree, 'git' | 'gitDirectory' | 'prefix' | 'objectFormat'>;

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
      '--show-prefix',
    ]);
    const [isInside, objectFormat = '', gitDirectory = '', prefix = ''] = output.split('\n');
    return isInside === 'true' ? { git, gitDirectory, prefix, objectFormat } : null;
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
  return {
    ...location,
    ...repository,
    pathspecs,
    baseObjectId: commitId === '(initial)' ? getEmptyObjectId(objectFormat, 'tree') : commitId,
    branch: head === '(detached)' ? commitId.slice(0, SHORT_HASH_LENGTH) : head,
    operation: Object.entries(OPERATION_MARKERS).find(([name]) => entryNames.includes(name))?.[1],
    modifiedPaths: ['1', 'u']
      .flatMap((type) => recordsByType.get(type) ?? [])
      .flatMap((record) => MODIFIED_ENTRY.exec(record)?.[1]?.slice(prefix.length) ?? []),
    // With `--untracked-files=all`, only a nested repository is listed as a directory.
    untrackedPaths: getValues(`? ${prefix}`).filter((path) => !path.endsWith('/')),
    ignoredPaths: new Set(getValues(`! ${prefix}`).map((path) => path.replace(/\/$/, ''))),
  };
}

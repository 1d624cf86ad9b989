import { join, resolve } from 'node:path';
import { BACKGROUND_VARIABLES, runGit, splitRecords } from '../../../git/git-runner.ts';
import { GENERATED_DIRECTORY_NAMES } from '../../../git/path-selection.ts';
import { hasGitEntry, type GitLocation } from '../../../git/working-tree.ts';
import { createFileCache } from './file-cache.ts';

/** Excluded unless tracked, also outside a repository. A `.gitignore` can negate them. */
export const DEFAULT_IGNORE_PATTERNS = [
  '.env',
  '.env*.local',
  ...GENERATED_DIRECTORY_NAMES.map((name) => `${name}/`),
  '.DS_Store',
];

/** Both fields are empty outside a repository and before its first commit. */
export interface Head {
  /** The commit id while HEAD is detached. */
  branch: string;
  commitId: string;
}

/** What a repository adds to the `.gitignore` files in and below a directory. */
export interface RepositoryRules {
  /** The path from the repository's root to the directory: empty, or with a final `/`. */
  prefix: string;
  /** `core.excludesFile` and `info/exclude`. */
  excludeFilePaths: string[];
  /** Tracked files that match an ignore pattern, relative to the directory. */
  trackedPaths: string[];
}

export interface GitStateReader {
  readHead: () => Promise<Head>;
  readState: () => Promise<{ head: Head; repositoryRules: RepositoryRules }>;
  /** The commits of HEAD that `commitId` lacks; all of them for an empty `commitId`. */
  countCommitsSince: (commitId: string) => Promise<number>;
}

export const NO_REPOSITORY_RULES: RepositoryRules = {
  prefix: '',
  excludeFilePaths: [],
  trackedPaths: [],
};

/** The exit code outside a repository, and for a HEAD without a commit. */
const FATAL_EXIT_CODE = 128;

interface Revisions {
  head: Head;
  /** `HEAD` while it is detached; empty without a commit. */
  refName: string;
  prefix: string;
  /** Empty outside a repository. */
  gitDirectory: string;
  commonDirectory: string;
}

/** The files from which git resolves HEAD, in either ref format, and the HEAD of a nested `git init`. */
function listRevisionSources(workDir: string, revisions: Revisions): string[] {
  const { refName, gitDirectory, commonDirectory } = revisions;
  if (refName === '') return [];
  const tableListPath = join('reftable', 'tables.list');
  return [
    ...['HEAD', tableListPath].map((path) => join(gitDirectory, path)),
    ...[refName, 'packed-refs', tableListPath].map((path) => join(commonDirectory, path)),
    join(workDir, '.git', 'HEAD'),
  ];
}

/**
 * Its commands read no file content and write nothing, so they run no filter or hook. Their results
 * are cached, because a spawn blocks the event loop, and each turn waits for two scans.
 */
export function createGitStateReader(
  workDir: string,
  getEnvironment: () => Promise<GitLocation['environment']>,
): GitStateReader {
  const revisionCache = createFileCache<Revisions>();
  const configCache = createFileCache<string>();
  const trackedPathCache = createFileCache<string[]>();
  let revisionSourcePaths: string[] = [];

  async function readOutput(args: string[], otherExitCode = 0): Promise<string> {
    if (!hasGitEntry(workDir)) return '';
    return runGit(workDir, ['-c', 'core.fsmonitor=', ...args], {
      environment: { ...(await getEnvironment()), ...BACKGROUND_VARIABLES },
      successExitCodes: [0, otherExitCode],
    });
  }

  async function readRevisions(): Promise<Revisions> {
    const pathArgs = ['--git-dir', '--git-common-dir', '--show-prefix'];
    const args = ['rev-parse', ...pathArgs, 'HEAD', '--symbolic-full-name', 'HEAD'];
    const output = await readOutput(args, FATAL_EXIT_CODE);
    const [gitPath = '', commonPath = '', prefix = '', commitId = '', refName = ''] =
      output.split('\n');
    return {
      head: { branch: refName === 'HEAD' ? commitId : refName, commitId: refName && commitId },
      refName,
      prefix,
      gitDirectory: gitPath && resolve(workDir, gitPath),
      commonDirectory: resolve(workDir, commonPath),
    };
  }

  async function getRevisions(): Promise<Revisions> {
    const revisions = await revisionCache(revisionSourcePaths, readRevisions);
    revisionSourcePaths = listRevisionSources(workDir, revisions);
    return revisions;
  }

  /** A change in an included or system file takes effect when one of `sourcePaths` changes. */
  async function getGlobalExcludePath(sourcePaths: string[]): Promise<string> {
    const { HOME = '', XDG_CONFIG_HOME = '' } = await getEnvironment();
    const configDirectory = join(XDG_CONFIG_HOME || join(HOME, '.config'), 'git');
    const output = await configCache(
      [...sourcePaths, join(HOME, '.gitconfig'), join(configDirectory, 'config')],
      () => readOutput(['config', '--path', '--get', 'core.excludesFile'], 1),
    );
    return resolve(workDir, output.trimEnd() || join(configDirectory, 'ignore'));
  }

  async function readTrackedPaths(): Promise<string[]> {
    const patternArgs = DEFAULT_IGNORE_PATTERNS.map((pattern) => `--exclude=${pattern}`);
    const args = ['ls-files', '-z', '--cached', '--ignored', '--exclude-standard'];
    return splitRecords(await readOutput([...args, ...patternArgs]));
  }

  return {
    readHead: async () => (await getRevisions()).head,
    async readState() {
      const { head, gitDirectory, commonDirectory, prefix } = await getRevisions();
      if (gitDirectory === '') return { head, repositoryRules: NO_REPOSITORY_RULES };
      const indexPath = join(gitDirectory, 'index');
      const excludeFilePaths = [
        await getGlobalExcludePath([indexPath, join(commonDirectory, 'config')]),
        join(commonDirectory, 'info', 'exclude'),
      ];
      const trackedPaths = await trackedPathCache(
        [indexPath, join(workDir, '.gitignore'), ...excludeFilePaths],
        readTrackedPaths,
      );
      return { head, repositoryRules: { prefix, excludeFilePaths, trackedPaths } };
    },
    async countCommitsSince(commitId) {
      const range = commitId === '' ? 'HEAD' : `${commitId}..HEAD`;
      return Number(await readOutput(['rev-list', '--count', range, '--'], FATAL_EXIT_CODE));
    },
  };
}

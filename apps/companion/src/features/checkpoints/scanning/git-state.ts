import { join, resolve } from 'node:path';
import { readStats } from '../../../file-system/project-path.ts';
import { BACKGROUND_VARIABLES, runGit, splitRecords } from '../../../git/git-runner.ts';
import { GENERATED_DIRECTORY_NAMES } from '../../../git/path-selection.ts';
import { hasGitEntry, type GitLocation } from '../../../git/working-tree.ts';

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

/** Its commands read no file content and write nothing, so they run no filter or hook. */
export function createGitStateReader(
  workDir: string,
  getEnvironment: () => Promise<GitLocation['environment']>,
): GitStateReader {
  let trackedCache: { key: string; paths: string[] } | undefined;

  async function readOutput(args: string[], otherExitCode = 0): Promise<string> {
    if (!hasGitEntry(workDir)) return '';
    return runGit(workDir, ['-c', 'core.fsmonitor=', ...args], {
      environment: { ...(await getEnvironment()), ...BACKGROUND_VARIABLES },
      successExitCodes: [0, otherExitCode],
    });
  }

  async function readRevisions(): Promise<
    { head: Head } & Record<'indexPath' | 'excludePath' | 'prefix', string>
  > {
    const pathArgs = ['--git-path', 'index', '--git-path', 'info/exclude', '--show-prefix'];
    const args = ['rev-parse', ...pathArgs, 'HEAD', '--symbolic-full-name', 'HEAD'];
    const output = await readOutput(args, FATAL_EXIT_CODE);
    const [indexPath = '', excludePath = '', prefix = '', commitId = '', refName = ''] =
      output.split('\n');
    const head = { branch: refName === 'HEAD' ? commitId : refName, commitId: refName && commitId };
    return { head, indexPath, excludePath, prefix };
  }

  async function readGlobalExcludePath(): Promise<string> {
    const output = await readOutput(['config', '--path', '--get', 'core.excludesFile'], 1);
    const { HOME = '', XDG_CONFIG_HOME = '' } = await getEnvironment();
    return output.trimEnd() || join(XDG_CONFIG_HOME || join(HOME, '.config'), 'git', 'ignore');
  }

  /** Matches every tracked path, so the result is reused until the index or a main rule file changes. */
  async function readTrackedPaths(sourcePaths: string[]): Promise<string[]> {
    const key = sourcePaths.map((path) => readStats(resolve(workDir, path))?.ctimeMs).join();
    if (trackedCache?.key !== key) {
      const patternArgs = DEFAULT_IGNORE_PATTERNS.map((pattern) => `--exclude=${pattern}`);
      const args = ['ls-files', '-z', '--cached', '--ignored', '--exclude-standard'];
      trackedCache = { key, paths: splitRecords(await readOutput([...args, ...patternArgs])) };
    }
    return trackedCache.paths;
  }

  return {
    readHead: async () => (await readRevisions()).head,
    async readState() {
      const [{ head, indexPath, excludePath, prefix }, globalExcludePath] = await Promise.all([
        readRevisions(),
        hasGitEntry(workDir) ? readGlobalExcludePath() : '',
      ]);
      if (indexPath === '') return { head, repositoryRules: NO_REPOSITORY_RULES };
      const excludeFilePaths = [globalExcludePath, excludePath].map((path) =>
        resolve(workDir, path),
      );
      const trackedPaths = await readTrackedPaths([indexPath, '.gitignore', ...excludeFilePaths]);
      return { head, repositoryRules: { prefix, excludeFilePaths, trackedPaths } };
    },
    async countCommitsSince(commitId) {
      const range = commitId === '' ? 'HEAD' : `${commitId}..HEAD`;
      return Number(await readOutput(['rev-list', '--count', range, '--'], FATAL_EXIT_CODE));
    },
  };
}

import { availableParallelism } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { createTestWorkspace } from '../../../../../../dev/test-companion/workspace.ts';
import { createRepositoryDriver } from '../../../../../../dev/test-repository/index.ts';
import { joinPath } from '../file-version.ts';
import { findStaleEntries, hasDirectoryMode } from './directory-walk.ts';
import { createExclusionRules } from './exclusion-rules.ts';
import { createGitStateReader } from './git-state.ts';
import { MIN_ENTRIES_PER_WORKER, prefetchDirectories } from './prefetch-directories.ts';
import { readDirectory } from './read-directory.ts';

function createRepository() {
  const { projectDirectory, environment, removeFiles } = createTestWorkspace();
  onTestFinished(removeFiles);
  const repository = createRepositoryDriver(projectDirectory);

  async function listCoveredFiles(path, limits) {
    const workDir = repository.getPath(path);
    const { repositoryRules } = await createGitStateReader(
      workDir,
      async () => environment,
    ).readState();
    const rules = createExclusionRules(workDir, repositoryRules);
    const walk = findStaleEntries({
      workDir,
      rules,
      limits,
      getEntries: () => new Map(),
    });
    let step = walk.next();
    while (!step.done) step = walk.next();
    return step.value.staleEntries
      .filter(({ stats, isExcluded }) => !hasDirectoryMode(stats) && !isExcluded)
      .map(({ parentPath, name }) => joinPath(parentPath, name))
      .sort();
  }
  return { repository, listCoveredFiles };
}

test.each(['.', 'app', 'app/[id]'])(
  'covers the same files as git in the directory %s',
  async (path) => {
    const { repository, listCoveredFiles } = createRepository();
    const fileNames = [
      'a.log',
      'keep.log',
      'tracked.log',
      'local',
      'secret',
      'a.swp',
      '#hash',
      'a.txt',
    ];
    const directories = ['', 'app/', 'app/[id]/', 'app/i/'].flatMap((parent) =>
      ['', 'build/', 'docs/', 'docs/build/'].map((name) => parent + name),
    );
    repository.writeFiles({
      ...Object.fromEntries(
        directories.flatMap((parent) => fileNames.map((name) => [parent + name, ''])),
      ),
      '.gitignore': '\uFEFF*.log\r\n# comment\r\nbuild/\r\n/local\r\n',
      'app/.gitignore': '!keep.log\n!/build/\ndocs/*.txt\n\\#hash  \n',
      'app/[id]/.gitignore': '/local\ndocs/\n',
      '.git/info/exclude': 'secret\n',
      '../global-ignore': '*.swp\n',
    });
    repository.runGit('config', 'core.excludesFile', repository.getPath('../global-ignore'));
    repository.runGit('add', '--force', '*tracked.log');

    const gitFiles = repository.runGit(
      '-C',
      path,
      'ls-files',
      '--cached',
      '--others',
      '--exclude-standard',
    );
    expect(await listCoveredFiles(path)).toEqual(gitFiles.split('\n').sort());
  },
);

test.each([
  { entryCount: 3, byteCount: Infinity },
  { entryCount: Infinity, byteCount: 100 },
])('refuses a directory past the limits %o', async (limits) => {
  const { listCoveredFiles } = createRepository();
  await expect(listCoveredFiles('.', limits)).rejects.toMatchObject({ code: 'limit_exceeded' });
});

test.runIf(availableParallelism() > 1)(
  'worker threads read what the main thread would',
  async () => {
    const { repository } = createRepository();
    const paths = ['', 'src', 'missing', 'README.md'];
    expect(
      await prefetchDirectories(repository.getPath('.'), paths, 2 * MIN_ENTRIES_PER_WORKER),
    ).toEqual(new Map(paths.map((path) => [path, readDirectory(repository.getPath(path))])));
  },
);

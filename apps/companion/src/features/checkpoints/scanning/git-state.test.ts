import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestWorkspace } from '../../../../../../dev/test-companion/workspace.ts';
import { createRepositoryDriver } from '../../../../../../dev/test-repository/index.ts';
import { runGit } from '../../../git/git-runner.ts';
import { createGitStateReader } from './git-state.ts';

vi.mock('../../../git/git-runner.ts', { spy: true });

function createRepository() {
  const { projectDirectory, environment, removeFiles } = createTestWorkspace();
  onTestFinished(removeFiles);
  const createReader = (workDir) => createGitStateReader(workDir, async () => environment);
  return { repository: createRepositoryDriver(projectDirectory), environment, createReader };
}

async function fillCaches(reader) {
  await reader.readState();
  return reader.readState();
}

test('starts no process while the repository is unchanged', async () => {
  const { repository, createReader } = createRepository();
  const reader = createReader(repository.getPath('.'));
  const expectedState = await fillCaches(reader);
  expect(runGit).toHaveBeenCalled();
  runGit.mockClear();

  expect(await reader.readState()).toEqual(expectedState);
  expect(await reader.readHead()).toEqual(expectedState.head);
  expect(runGit).not.toHaveBeenCalled();
});

test.each(['.', 'src', '../worktree'])('reads each change of state in %s', async (path) => {
  const { repository, environment, createReader } = createRepository();
  repository.runGit('worktree', 'add', '../worktree');
  const workDir = repository.getPath(path);
  const reader = createReader(workDir);
  const commitArgs = ['commit', '--allow-empty', '--message=Empty'];

  for (const commands of [
    [commitArgs],
    [['switch', '--create', 'feature/a']],
    [commitArgs, ['pack-refs', '--all']],
    [commitArgs, ['pack-refs', '--all']],
    [['update-ref', 'HEAD', 'HEAD~']],
    [['switch', '--detach']],
    [commitArgs],
    [['config', '--file', join(environment.HOME, '.gitconfig'), 'core.excludesFile', '/user']],
    [['config', 'core.excludesFile', '/repository']],
  ]) {
    const previousState = await fillCaches(reader);
    for (const args of commands) repository.runGit('-C', workDir, ...args);
    const state = await reader.readState();
    expect(state).not.toEqual(previousState);
    expect(state).toEqual(await createReader(workDir).readState());
  }
});

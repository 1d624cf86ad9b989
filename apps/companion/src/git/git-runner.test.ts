import { chmodSync, existsSync, readFileSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createRepositoryDriver } from '../../../../dev/test-repository/index.ts';
import { startRepositoryTest } from '../../../../dev/test-repository/vitest.ts';

async function runBackgroundCommands(companion, { id: sessionId }) {
  const scope = 'workingTree';
  const { files } = await companion.request('git.changes', { sessionId, scope });
  for (const { path, oldPath } of files) {
    await companion.request('git.diff', { sessionId, scope, path, oldPath, pageIndex: 0 });
  }
  await companion.request('git.vocabulary', { sessionId });
  await companion.request('file.find', { sessionId, query: '' });
  return files.map((file) => file.path);
}

test('background calls run no program from the configuration of a repository or submodule', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  const submodule = createRepositoryDriver(repository.getPath('vendor'));
  submodule.writeFiles({ '.gitattributes': '* filter=inner\n' });
  submodule.runGit('init');
  submodule.commitFiles({ 'library.ts': 'old\n' });
  repository.commitFiles({
    '.gitattributes': '*.ts filter=a=b.c diff=custom\n*.md filter=long-running\n',
    '.gitmodules': '[submodule "vendor"]\npath = vendor\nurl = ./vendor\nignore = none\n',
  });

  const logPath = join(companion.rootDirectory, 'programs.log');
  const createCommand = (name) => `sh -c 'echo ${name} >> "${logPath}"'`;
  repository.writeFiles({ '.git/hooks/post-index-change': `#!/bin/sh\n${createCommand('hook')}` });
  chmodSync(repository.getPath('.git/hooks/post-index-change'), 0o755);
  for (const key of [
    'core.fsmonitor',
    'diff.external',
    'diff.custom.command',
    'diff.custom.textconv',
    'filter.a=b.c.clean',
    'filter.long-running.process',
  ]) {
    repository.runGit('config', key, createCommand(key));
  }
  repository.runGit('config', 'filter.a=b.c.required', 'true');
  repository.runGit('config', 'diff.submodule', 'diff');
  repository.runGit('config', 'submodule.recurse', 'true');
  submodule.runGit('config', 'filter.inner.clean', createCommand('submodule'));
  submodule.writeFiles({ 'library.ts': 'new\n' });
  repository.writeFiles({ 'src/index.ts': 'changed\n', 'README.md': 'changed\n', 'new.ts': '1\n' });

  expect(await runBackgroundCommands(companion, await openSession())).toEqual([
    'README.md',
    'new.ts',
    'src/index.ts',
  ]);
  expect(existsSync(logPath)).toBe(false);

  repository.runGit('-c', 'filter.long-running.process=', 'status');
  expect(readFileSync(logPath, 'utf8')).toMatch(/core\.fsmonitor[^]*submodule/);
});

test('background calls leave the index alone and work while it is locked', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  repository.writeFiles({ 'new.ts': '1\n' });
  utimesSync(repository.getPath('src/index.ts'), 1, 1);
  const getGitDirectoryTime = () => statSync(repository.getPath('.git'), { bigint: true }).mtimeNs;
  const expectedTime = getGitDirectoryTime();
  const session = await openSession();
  expect(await runBackgroundCommands(companion, session)).toEqual(['new.ts']);
  expect(getGitDirectoryTime()).toBe(expectedTime);

  repository.writeFiles({ '.git/index.lock': '' });
  expect(await runBackgroundCommands(companion, session)).toEqual(['new.ts']);
});

test('background calls refuse a filter whose name is not UTF-8', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  const section = '[filter "é"]\nclean = touch filtered.log\n';
  repository.writeFiles({
    '.git/config': Buffer.from(repository.readFile('.git/config') + section, 'latin1'),
    '.gitattributes': Buffer.from('* filter=é\n', 'latin1'),
    'README.md': 'changed\n',
  });

  await expect(runBackgroundCommands(companion, await openSession())).rejects.toThrow();
  expect(existsSync(repository.getPath('filtered.log'))).toBe(false);

  repository.runGit('diff');
  expect(existsSync(repository.getPath('filtered.log'))).toBe(true);
});

import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';

const createPointer = (text) =>
  `version https://git-lfs.github.com/spec/v1\noid sha256:${hash('sha256', text)}\nsize ${text.length}\n`;

test('omits an unchanged Git LFS file and counts no lines of a filtered file', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  repository.commitFiles({
    '.gitattributes': '*.csv filter=lfs\n*.key filter=cipher\n*.txt filter=unconfigured\n',
    'src/edited.csv': createPointer('a\nb\n'),
    'src/only touched.csv': createPointer('c\nd\n'),
    'src/secret.key': 'encrypted\n',
    'src/plain.txt': 'old\n',
  });
  for (const name of ['lfs', 'cipher'])
    repository.runGit('config', `filter.${name}.clean`, 'false');
  repository.writeFiles({
    'src/edited.csv': 'a\nx\n',
    'src/only touched.csv': 'c\nd\n',
    'src/secret.key': 'decrypted\n',
    'src/plain.txt': 'new\n',
  });
  const sessionId = (await openSession(repository.getPath('src'))).id;

  const { files } = await companion.request('git.changes', { sessionId, scope: 'workingTree' });

  expect(files).toMatchObject([
    { path: 'edited.csv', linesAdded: 0, linesRemoved: 0 },
    { path: 'plain.txt', linesAdded: 1, linesRemoved: 1 },
    { path: 'secret.key', linesAdded: 0, linesRemoved: 0 },
  ]);
});

import { rmSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';
import { readChangedFiles } from './read-changed-files.ts';

test('transfers only changed entries, and the whole list after a restart', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  const input = { sessionId: (await openSession()).id, scope: 'workingTree' };
  const request = vi.fn(companion.request);
  const readList = (baseList) => readChangedFiles({ request }, input, baseList);
  const getTransferredPaths = () =>
    request.mock.settledResults.at(-1).value.files.map(({ path }) => path);
  repository.writeFiles({ 'b.txt': 'b\n', 'c.txt': 'c\n', 'd.txt': 'd\n' });
  const baseList = await readList();
  repository.writeFiles({ 'a.txt': 'a\n', 'c.txt': 'c\nedited\n' });
  rmSync(repository.getPath('d.txt'));
  const expectedList = await readList();

  expect(await readList(baseList)).toEqual(expectedList);
  expect(getTransferredPaths()).toEqual(['a.txt', 'c.txt']);
  expect(await readList(expectedList)).toEqual(expectedList);
  expect(getTransferredPaths()).toEqual([]);

  await companion.restart();
  expect(await readList(baseList)).toEqual(expectedList);
  expect(getTransferredPaths()).toEqual(['a.txt', 'b.txt', 'c.txt']);
});

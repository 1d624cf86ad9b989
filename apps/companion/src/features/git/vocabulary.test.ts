import { expect, test } from 'vitest';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';

test('lists branches first, then the names in changed files, and nothing that is ignored', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  repository.commitFiles({ '.gitignore': 'dist\n' });
  repository.writeFiles({ 'tools/report.py': 'def render_report():\n', 'dist/bundle.js': '' });
  const { terms } = await companion.request('git.vocabulary', {
    sessionId: (await openSession()).id,
  });
  expect(terms.slice(0, 3)).toEqual(['main', 'report.py', 'render_report']);
  expect(terms).toEqual(
    expect.arrayContaining(['parser.spec.ts', 'parseDuration', 'SECONDS_PER_UNIT']),
  );
  expect(terms).not.toContain('bundle.js');
});

test('lists names before the first commit', async () => {
  const { companion, repository, openSession } = await startRepositoryTest();
  repository.runGit('checkout', '--orphan', 'unborn');
  const { terms } = await companion.request('git.vocabulary', {
    sessionId: (await openSession()).id,
  });
  expect(terms).toContain('parseDuration');
});

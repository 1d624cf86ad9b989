import { expect, test, vi } from 'vitest';
import { createFileDiffLoader } from './file-diff-loader.ts';

function createTestLoader() {
  const readPage = vi.fn(async ({ revision }, pageIndex) => ({
    lines: [...(pageIndex === 0 ? ['@@ -0,0 +1,3 @@'] : []), `+${revision}${pageIndex}`],
    pageCount: 3,
  }));
  const { store, loadDiff } = createFileDiffLoader(readPage);
  const shownTexts = [];
  store.subscribe((diffs) => {
    const { hunks, error } = diffs.get('a.ts');
    shownTexts.push(error ? 'error' : hunks[0].lines.map((line) => line.text).join());
  });
  return {
    readPage,
    shownTexts,
    loadRevision: (revision, signal) => loadDiff({ path: 'a.ts', revision }, signal),
  };
}

test('loads each page once, and replaces the loaded pages of a changed file in one step', async () => {
  const { shownTexts, loadRevision } = createTestLoader();
  await Promise.all([loadRevision('a'), loadRevision('a')]);
  await loadRevision('a');
  await loadRevision('b');
  expect(shownTexts).toEqual(['a0', 'a0,a1', 'b0,b1']);
});

test('sends no request for a load that is cancelled while it waits', async () => {
  const { readPage, loadRevision } = createTestLoader();
  const controller = new AbortController();
  const load = loadRevision('a', controller.signal);
  controller.abort();
  await load;
  expect(readPage).not.toHaveBeenCalled();
});

test('continues with the page that failed', async () => {
  const { readPage, shownTexts, loadRevision } = createTestLoader();
  await loadRevision('a');
  readPage.mockRejectedValueOnce(new Error('offline'));
  await loadRevision('a');
  await loadRevision('a');
  expect(shownTexts).toEqual(['a0', 'error', 'a0,a1']);
});

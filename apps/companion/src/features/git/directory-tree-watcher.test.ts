import { mkdtempSync, readdirSync, readFileSync, rmSync, existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createRepositoryDriver } from '../../../../../dev/test-repository/index.ts';
import { createDirectoryTreeWatcher } from './directory-tree-watcher.ts';

function countInotifyWatches() {
  return readdirSync('/proc/self/fdinfo')
    .map((descriptor) => `/proc/self/fdinfo/${descriptor}`)
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(/^inotify /gm) ?? []).length;
}

function createWatchedTree({ recursive }) {
  const directory = mkdtempSync(join(tmpdir(), 'watcher-test-'));
  const files = createRepositoryDriver(directory);
  files.writeFiles({ 'src/a/b.ts': '', 'node_modules/c/d.js': '', 'dist/e/f.js': '' });
  const onChange = vi.fn();
  const watcher = createDirectoryTreeWatcher(directory, onChange, recursive);
  onTestFinished(() => {
    watcher.close();
    rmSync(directory, { recursive: true });
  });
  return { files, watcher, onChange };
}

test.runIf(process.platform === 'linux')(
  'spends no watch on node_modules or an ignored directory',
  async () => {
    const { watcher } = createWatchedTree({ recursive: false });
    const initialCount = countInotifyWatches();
    await watcher.setIgnoredPaths(new Set(['dist']));
    expect(countInotifyWatches() - initialCount).toBe(3);
    await watcher.setIgnoredPaths(new Set());
    expect(countInotifyWatches() - initialCount).toBe(5);
    watcher.close();
    expect(countInotifyWatches()).toBe(initialCount);
  },
);

test.each([false, true])(
  'reports a nested change and nothing while idle, with recursive %s',
  async (recursive) => {
    const { files, watcher, onChange } = createWatchedTree({ recursive });
    await watcher.setIgnoredPaths(new Set(['dist']));
    onChange.mockClear();
    await watcher.setIgnoredPaths(new Set(['dist']));
    expect(onChange).not.toHaveBeenCalled();

    files.writeFiles({ 'src/a/b.ts': 'changed' });
    await expect.poll(() => onChange.mock.calls.length).toBeGreaterThan(0);
  },
);

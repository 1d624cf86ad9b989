import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { MAX_UNTRACKED_FILES, type ChangedFile } from '@voice-coding/protocol';
import {
  describeChangedFile,
  describeModeChange,
  DIFF_ARGS,
  DIFF_CONFIG_ARGS,
  NO_LINE_CHANGES,
  parseNumstat,
  type DiffSource,
} from '../../git/diff-source.ts';
import { createBackgroundGit } from '../../git/git-runner.ts';
import { mapInBatches } from '../../file-system/map-in-batches.ts';
import { limitPaths } from '../../git/path-selection.ts';
import { runInTemporaryDirectory } from '../../file-system/temporary-directory.ts';
import type { GitLocation } from '../../git/working-tree.ts';
import {
  changesFile,
  getPermissions,
  isDirectoryVersion,
  isRegularFile,
  readProjectFile,
  type FileChange,
  type FileState,
  type FileVersion,
} from './file-version.ts';
import type { Baseline } from './store/baseline-repository.ts';
import type { ContentRepository } from './store/content-repository.ts';

const isMissing = (version: FileVersion): boolean =>
  version === 'absent' || isDirectoryVersion(version);

function getChangeStatus({ oldVersion, newVersion }: FileChange): ChangedFile['status'] {
  return isMissing(oldVersion) ? 'added' : isMissing(newVersion) ? 'deleted' : 'modified';
}

/** Compares `baselines` with the results of `readNewState`, by default the files on disk. It needs no repository. */
export function createBaselineDiff(
  { directory: workDir, environment }: GitLocation,
  baselines: Pick<Baseline, 'path' | 'version'>[],
  { findContent }: ContentRepository,
  readNewState = (path: string): FileState => readProjectFile(workDir, path),
): DiffSource {
  /**
   * git compares the files `a/<index>` and `b/<index>`, named after their index in `changes`. A link
   * becomes a file that holds its target.
   */
  const runDiff = (formatArgs: string[]): Promise<{ changes: FileChange[]; output: string }> =>
    runInTemporaryDirectory(async (directory) => {
      const changes: FileChange[] = [];
      const allPaths = baselines.map(({ path }) => path);
      const listedPaths = new Set(await limitPaths(allPaths, MAX_UNTRACKED_FILES));
      for (const side of ['a', 'b']) await mkdir(join(directory, side));
      for (const { path, version: oldVersion } of baselines) {
        if (!listedPaths.has(path)) continue;
        await setImmediate();
        const { version: newVersion, content } = readNewState(path);
        const change = { path, oldVersion, newVersion };
        const isComparable = oldVersion !== 'unstored' && newVersion !== 'unstored';
        if (!changesFile(change) || (isComparable && oldVersion === newVersion)) continue;
        const fileName = String(changes.push(change) - 1);
        if (!isComparable) continue;
        for (const [side, bytes] of Object.entries({ a: findContent(oldVersion), b: content }))
          if (bytes) await writeFile(join(directory, side, fileName), bytes);
      }
      if (changes.length === 0) return { changes, output: '' };
      const git = await createBackgroundGit(directory, environment);
      const args = [...DIFF_CONFIG_ARGS, 'diff', '--no-index', ...DIFF_ARGS, ...formatArgs];
      return {
        changes,
        output: await git([...args, 'a', 'b'], { successExitCodes: [0, 1], encoding: 'latin1' }),
      };
    });

  return {
    async listChanges() {
      const { changes, output } = await runDiff(['--numstat', '-z']);
      const findChange = (sidePath: string): FileChange | undefined =>
        changes[Number(sidePath.slice('a/'.length))];
      const entries = new Map(
        parseNumstat(output).map((entry) => {
          const source = findChange(entry.oldPath);
          const change = findChange(entry.newPath) ?? source;
          return [change, { ...entry, renameSource: source === change ? undefined : source }];
        }),
      );
      const renameSources = new Set(entries.values().map(({ renameSource }) => renameSource));
      const listedChanges = changes.filter((change) => !renameSources.has(change));
      const files = await mapInBatches(listedChanges, (change) => {
        const entry = entries.get(change);
        const { path: oldPath, oldVersion } = entry?.renameSource ?? change;
        const counts = { ...(entry ?? NO_LINE_CHANGES), oldPath, newPath: change.path };
        const status = entry?.renameSource ? 'renamed' : getChangeStatus(change);
        const note =
          isRegularFile(oldVersion) && isRegularFile(change.newVersion)
            ? describeModeChange(getPermissions(oldVersion), getPermissions(change.newVersion))
            : undefined;
        return describeChangedFile(workDir, oldVersion.slice(-12), counts, { status, note });
      });
      const omittedFileCount = Math.max(0, baselines.length - MAX_UNTRACKED_FILES);
      return { files, omittedFileCount };
    },
    readPatch: async () => Buffer.from((await runDiff(['--patch'])).output, 'latin1'),
  };
}

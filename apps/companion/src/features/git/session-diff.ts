import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { findProjectFile } from '../files/project-path.ts';
import type { Baseline } from './baseline-repository.ts';
import {
  describeChangedFile,
  DIFF_ARGS,
  DIFF_CONFIG_ARGS,
  parseNumstat,
  type DiffSource,
} from './diff-source.ts';
import { createBackgroundGit } from './git-runner.ts';
import { runInTemporaryDirectory } from './temporary-directory.ts';
import type { GitLocation } from './working-tree.ts';

const SIDES = ['a', 'b'] as const;

async function createParentDirectory(path: string): Promise<string> {
  await mkdir(dirname(path), { recursive: true });
  return path;
}

/** Compares a directory of the baselines with one of the current files, so it needs no repository. */
async function runDiff(
  { directory: workDir, environment }: GitLocation,
  baselines: Baseline[],
  formatArgs: string[],
): Promise<string> {
  if (baselines.length === 0) return '';
  return runInTemporaryDirectory(async (directory) => {
    for (const side of SIDES) await mkdir(join(directory, side));
    for (const { path, content } of baselines) {
      if (content)
        await writeFile(await createParentDirectory(join(directory, 'a', path)), content);
      const file = findProjectFile(workDir, path);
      if (!file?.stats?.isFile()) continue;
      await copyFile(file.realPath, await createParentDirectory(join(directory, 'b', path)));
    }
    const git = await createBackgroundGit(directory, environment);
    const args = [...DIFF_CONFIG_ARGS, 'diff', '--no-index', ...DIFF_ARGS, ...formatArgs, ...SIDES];
    return git(args, { successExitCodes: [0, 1] });
  });
}

/** Returns `undefined` for the side on which a file does not exist. */
function removeSide(path: string): string | undefined {
  return /^[ab]\/(.+)/s.exec(path)?.[1];
}

/** The files that a session has edited, compared with their content before its first edit. */
export function createSessionDiff(location: GitLocation, baselines: Baseline[]): DiffSource {
  return {
    async listChanges() {
      const entries = parseNumstat(await runDiff(location, baselines, ['--numstat', '-z']));
      const files = entries.map((entry) => {
        const oldPath = removeSide(entry.oldPath);
        const newPath = removeSide(entry.newPath);
        const paths = { oldPath: oldPath ?? '', newPath: newPath ?? oldPath ?? '' };
        const status = !oldPath ? 'added' : !newPath ? 'deleted' : undefined;
        // Another session's edit changes the baseline, and with it these counts.
        const baseRevision = `session+${entry.linesAdded}-${entry.linesRemoved}`;
        return describeChangedFile(
          location.directory,
          baseRevision,
          { ...entry, ...paths },
          status,
        );
      });
      return { files: await Promise.all(files), omittedFileCount: 0 };
    },
    readPatch: () => runDiff(location, baselines, ['--patch']),
  };
}

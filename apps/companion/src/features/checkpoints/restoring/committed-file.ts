import { MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { runGit } from '../../../git/git-runner.ts';
import type { WorkingTree } from '../../../git/working-tree.ts';
import {
  createFileState,
  getPermissions,
  isRegularFile,
  type FileState,
  type FileVersion,
} from '../file-version.ts';

const GIT_MODES = {
  directory: '040000',
  executable: '100755',
  link: '120000',
  submodule: '160000',
};

/** Keeps the permissions of `currentVersion`, except the execute bits, which git records. */
function mergePermissions(currentVersion: FileVersion, isExecutable: boolean): number {
  const permissions = isRegularFile(currentVersion) ? getPermissions(currentVersion) : 0o644;
  if (process.platform === 'win32') return permissions | 0o666;
  return isExecutable ? permissions | ((permissions & 0o444) >> 2) : permissions & ~0o111;
}

/** The file as a checkout of HEAD would write it. Runs the repository's filters, as a commit does. */
export async function readCommittedFile(
  { git, baseObjectId, prefix, directory, environment }: WorkingTree,
  path: string,
  currentVersion: FileVersion,
): Promise<FileState> {
  const record = await git(['ls-tree', '-z', baseObjectId, '--', path]);
  const [, mode, committedPath] = /^(\d+) [^\t]+\t([^\0]+)/.exec(record) ?? [];
  if (committedPath !== path || mode === GIT_MODES.directory) return { version: 'absent' };
  if (mode === GIT_MODES.submodule) return { version: 'excluded' };
  const objectName = `${baseObjectId}:${prefix}${path}`;
  const output = await runGit(directory, ['cat-file', '--filters', objectName], {
    environment,
    encoding: 'latin1',
  });
  if (output.length > MAX_FILE_CONTENT_BYTES) return { version: 'unstored' };
  const permissions = mergePermissions(currentVersion, mode === GIT_MODES.executable);
  const kind = mode === GIT_MODES.link ? 'link' : 'file';
  return createFileState(kind, permissions, Buffer.from(output, 'latin1'));
}

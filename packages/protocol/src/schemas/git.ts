import * as z from 'zod';
import { MAX_COMMIT_MESSAGE_LENGTH } from '../limits.ts';
import { defineCommand } from './define-command.ts';
import { count, id } from './fields.ts';
import { contentKind, filePath, textPage } from './files.ts';

/**
 * `workingTree` compares with HEAD, and `branch` with the last commit that the base branch also
 * has. `session` and `turn` compare each file with its content before the session, or its latest
 * turn, first changed it.
 */
export const diffScope = z.enum(['workingTree', 'branch', 'session', 'turn']);
export type DiffScope = z.infer<typeof diffScope>;

/** Relative to the session's directory and inside it, with `/` as the separator. */
export const relativePath = filePath.refine(
  (path) => !/^([a-z]:)?[/\\]|(^|[/\\])\.\.($|[/\\])/i.test(path),
  'path is absolute or has a .. segment',
);

const changedFile = z.object({
  path: z.string(),
  /** The path before a rename. */
  oldPath: z.string().nullable(),
  status: z.enum(['added', 'modified', 'deleted', 'renamed']),
  contentKind,
  /** What the lines cannot show. An `untracked` file was removed from the index only. */
  note: z
    .enum(['executable', 'notExecutable', 'submodule', 'nestedRepository', 'untracked', 'utf16'])
    .optional(),
  linesAdded: count,
  linesRemoved: count,
  /** 0 for a deleted file. */
  byteCount: count,
  /** Changes whenever the file's diff does. */
  revision: z.string(),
});
export type ChangedFile = z.infer<typeof changedFile>;

export function sortChangedFiles(files: Iterable<ChangedFile>): ChangedFile[] {
  return [...files].sort((first, second) => (first.path < second.path ? -1 : 1));
}

export const commands = {
  'git.changes': defineCommand(
    {
      sessionId: id,
      scope: diffScope,
      /** The `listRevision` of the list that the caller has. */
      baseRevision: z.string().optional(),
    },
    {
      files: z.array(changedFile),
      /** Untracked files in generated directories, and files past `MAX_UNTRACKED_FILES`. */
      omittedFileCount: count,
      listRevision: z.string(),
      /** If present, the result updates the list of `baseRevision`, and `files` omits equal entries. */
      removedPaths: z.array(z.string()).optional(),
    },
  ),
  /** One page of a file's unified diff, without the file header. A hunk can span pages. */
  'git.diff': defineCommand(
    {
      sessionId: id,
      scope: diffScope,
      path: relativePath,
      oldPath: relativePath.nullable(),
      pageIndex: count,
    },
    textPage.shape,
  ),
  /**
   * Commits the current content of `paths` and nothing else. A rename needs both of its paths. It
   * runs as a git operation, and is acknowledged when that has ended.
   */
  'git.commit': defineCommand(
    {
      sessionId: id,
      paths: z.array(relativePath).min(1),
      message: z.string().trim().min(1).max(MAX_COMMIT_MESSAGE_LENGTH),
    },
    { shortHash: z.string() },
  ),
  /** File, branch and symbol names for speech recognition, most relevant first. */
  'git.vocabulary': defineCommand({ sessionId: id }, { terms: z.array(z.string()) }),
};

export const events = {
  /** Results of `git.changes` for this session are stale. */
  'git.changed': z.object({ sessionId: id }),
};

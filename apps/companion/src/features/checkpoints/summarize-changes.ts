import type { Turn } from '@voice-coding/protocol';
import { changesFile, hasContent, type FileChange } from './file-version.ts';

const MAX_DELETED_PATH_COUNT = 20;

/** A file that only moved counts once, and not as deleted. */
export function summarizeChanges(changes: FileChange[]): NonNullable<Turn['changes']> {
  const fileChanges = changes.filter(changesFile);
  const creationsByVersion = Map.groupBy(
    fileChanges.filter(
      ({ oldVersion, newVersion }) => oldVersion === 'absent' && hasContent(newVersion),
    ),
    ({ newVersion }) => newVersion,
  );
  const { moved = [], deleted = [] } = Object.groupBy(
    fileChanges.filter(({ newVersion }) => newVersion === 'absent'),
    ({ oldVersion }) => (creationsByVersion.get(oldVersion)?.pop() ? 'moved' : 'deleted'),
  );
  return {
    fileCount: fileChanges.length - moved.length,
    deletedPaths: deleted.slice(0, MAX_DELETED_PATH_COUNT).map(({ path }) => path),
    deletedFileCount: deleted.length,
  };
}

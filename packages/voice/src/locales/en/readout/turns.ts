import { formatCount, formatList } from '../format.ts';

export const TURN_PHRASES = {
  changedFiles: (fileCount: number): string => `${formatCount(fileCount, 'file')} changed.`,
  deletedFiles: (names: readonly string[], otherCount: number): string =>
    `Deleted ${formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names, 'and')}.`,
  failedCommands: (names: readonly string[]): string => `${formatList(names, 'and')} failed.`,
};

export const ACTIVITY_PHRASES = {
  thinking: 'thinking',
  searching: 'searching',
  unnamedFile: 'a file',
  /** By ACP tool kind. */
  fileVerbs: new Map(
    Object.entries({ read: 'reading', edit: 'editing', delete: 'deleting', move: 'moving' }),
  ),
  running: (title: string): string => `running ${title.replace(/^run /i, '')}`,
};

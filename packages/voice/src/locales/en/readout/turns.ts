import { formatList } from '../format.ts';

export const TURN_PHRASES = {
  deletedFiles: (names: readonly string[], otherCount: number): string =>
    `Deleted ${formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names, 'and')}.`,
  /** An exit code does not tell which of the `names` in a command line failed. */
  failedCommand: (names: readonly string[]): string =>
    `${formatList(names, 'or') || 'A command'} failed.`,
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

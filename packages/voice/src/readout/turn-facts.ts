import type { Turn } from '@voice-coding/protocol';
import { DIFF_PHRASES } from '../locales/en/readout/diffs.ts';
import { TURN_PHRASES } from '../locales/en/readout/turns.ts';
import { listCommandNames } from './commands/command-names.ts';
import { createPathVerbalizer } from './file-names.ts';

const MAX_NAMED_FILE_COUNT = 8;

function describeChanges(changes: Turn['changes']): string[] {
  if (changes === null || changes.fileCount === 0) return [];
  const { fileCount, deletedPaths, deletedFileCount } = changes;
  const names = deletedPaths.slice(0, MAX_NAMED_FILE_COUNT).map(createPathVerbalizer(deletedPaths));
  return [
    DIFF_PHRASES.changedFiles(fileCount),
    ...(deletedFileCount > 0
      ? [TURN_PHRASES.deletedFiles(names, deletedFileCount - names.length)]
      : []),
  ];
}

/** Says what the checkpoints and exit codes show. Empty if nothing changed and nothing failed. */
export function describeTurnFacts(turn: Pick<Turn, 'changes' | 'failedCommands'>): string[] {
  const failures = turn.failedCommands.map(listCommandNames).map(TURN_PHRASES.failedCommand);
  return [...describeChanges(turn.changes), ...new Set(failures)];
}

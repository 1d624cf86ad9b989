import type { Turn } from '@voice-coding/protocol';
import { DIFF_PHRASES } from '../locales/en/readout/diffs.ts';
import { TURN_PHRASES } from '../locales/en/readout/turns.ts';
import { listCommandNames } from './commands/command-names.ts';
import { createPathVerbalizer } from './file-names.ts';

const MAX_NAMED_FILE_COUNT = 8;

type TurnFacts = Pick<Turn, 'changes' | 'failedCommands'>;

function describeDeletions(changes: Turn['changes']): string[] {
  if (changes === null || changes.deletedFileCount === 0) return [];
  const { deletedPaths, deletedFileCount } = changes;
  const names = deletedPaths.slice(0, MAX_NAMED_FILE_COUNT).map(createPathVerbalizer(deletedPaths));
  return [TURN_PHRASES.deletedFiles(names, deletedFileCount - names.length)];
}

/** The facts that even a summary must include: deleted files and failed commands. */
export function describeTurnWarnings(turn: TurnFacts): string[] {
  const failures = turn.failedCommands.map(listCommandNames).map(TURN_PHRASES.failedCommand);
  return [...describeDeletions(turn.changes), ...new Set(failures)];
}

/** Says what the checkpoints and exit codes show. Empty if nothing changed and nothing failed. */
export function describeTurnFacts(turn: TurnFacts): string[] {
  const fileCount = turn.changes?.fileCount ?? 0;
  return [
    ...(fileCount > 0 ? [DIFF_PHRASES.changedFiles(fileCount)] : []),
    ...describeTurnWarnings(turn),
  ];
}

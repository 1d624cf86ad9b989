import { TURN_PHRASES } from '../locales/en/readout/turns.ts';
import { getFileName, verbalizeCommand } from './spoken-code.ts';

const MAX_NAMED_FILE_COUNT = 8;

interface TurnFacts {
  changes: { fileCount: number; deletedPaths: string[]; deletedFileCount: number } | null;
  failedCommands: string[];
}

/** Says what the checkpoints and exit codes show. Empty if nothing changed and nothing failed. */
export function describeTurnFacts({ changes, failedCommands }: TurnFacts): string[] {
  const { fileCount = 0, deletedPaths = [], deletedFileCount = 0 } = changes ?? {};
  const deletedNames = deletedPaths.slice(0, MAX_NAMED_FILE_COUNT).map(getFileName);
  const failedNames = [...new Set(failedCommands.map(verbalizeCommand))];
  return [
    fileCount > 0 && TURN_PHRASES.changedFiles(fileCount),
    deletedFileCount > 0 &&
      TURN_PHRASES.deletedFiles(deletedNames, deletedFileCount - deletedNames.length),
    failedNames.length > 0 && TURN_PHRASES.failedCommands(failedNames),
  ].filter((sentence) => sentence !== false);
}

import type { KeptFile, RestorePlan, RestoreResult } from '@voice-coding/protocol';
import { RESTORE_PHRASES } from '../locales/en/dialogue/restores.ts';
import { formatShortList } from '../locales/en/format.ts';
import { createPathVerbalizer } from './file-names.ts';

const MAX_NAMED_FILE_COUNT = 5;

type Direction = 'undo' | 'redo';

function describePaths(
  paths: readonly string[],
  createSentence: (names: string) => string,
): string[] {
  if (paths.length === 0) return [];
  return [
    createSentence(formatShortList(paths.map(createPathVerbalizer(paths)), MAX_NAMED_FILE_COUNT)),
  ];
}

function describeKeptFiles(files: readonly KeptFile[]): string[] {
  return [...new Set(files.map(({ reason }) => reason))].flatMap((reason) =>
    describePaths(
      files.filter((file) => file.reason === reason).map(({ path }) => path),
      RESTORE_PHRASES.keptFiles[reason],
    ),
  );
}

export function describeRestorePlan(direction: Direction, plan: RestorePlan): string[] {
  const { restoredPaths, deletedPaths, unexplainedPaths, keptFiles, irreversibleActions } = plan;
  return [
    RESTORE_PHRASES.questions[direction],
    ...describePaths(restoredPaths, RESTORE_PHRASES.restores),
    ...describePaths(deletedPaths, RESTORE_PHRASES.deletes),
    ...describePaths(unexplainedPaths, RESTORE_PHRASES.unexplained),
    ...describeKeptFiles(keptFiles),
    ...(irreversibleActions.length > 0 ? [RESTORE_PHRASES.irreversible(irreversibleActions)] : []),
  ];
}

/** Names only the kept files that `plan` did not. */
export function describeRestoreResult(
  direction: Direction,
  plan: RestorePlan,
  result: RestoreResult,
): string[] {
  const fileCount = result.restoredPaths.length + result.deletedPaths.length;
  const announcedPaths = new Set(plan.keptFiles.map(({ path }) => path));
  return [
    RESTORE_PHRASES.results[direction](fileCount),
    ...describeKeptFiles(result.keptFiles.filter(({ path }) => !announcedPaths.has(path))),
  ];
}

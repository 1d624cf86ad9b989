import { formatCount, formatList } from '../format.ts';

export const RESTORE_PHRASES = {
  questions: { undo: 'Undo the last changes?', redo: 'Redo the undone changes?' },
  restores: (names: string): string => `That restores ${names}.`,
  deletes: (names: string): string => `That deletes ${names}.`,
  unexplained: (names: string): string =>
    `No edit by the agent explains the change to ${names}, so it may be yours.`,
  keptFiles: {
    changedSince: (names: string): string => `Kept, because of later changes: ${names}.`,
    otherSession: (names: string): string => `Kept, because of another session's edits: ${names}.`,
    notCovered: (names: string): string => `Not restored, for lack of a saved copy: ${names}.`,
    writeFailed: (names: string): string => `Could not write ${names}.`,
  },
  irreversible: (actions: readonly string[]): string =>
    `It cannot take back ${formatList(actions, 'or')}.`,
  results: {
    undo: (count: number): string => `Undid the changes to ${formatCount(count, 'file')}.`,
    redo: (count: number): string => `Redid the changes to ${formatCount(count, 'file')}.`,
  },
};

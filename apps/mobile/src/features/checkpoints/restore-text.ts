import type { KeptFile, RestorePlan, RestoreResult, RestoreTarget } from '@voice-coding/protocol';
import { formatFileCount } from '../../views/files/file-names.ts';

export const KEPT_REASON_TEXTS: Record<KeptFile['reason'], string> = {
  changedSince: 'Has newer changes',
  otherSession: 'Another session also worked on it',
  notCovered: 'Not covered by checkpoints',
  writeFailed: 'Couldn’t be written',
};

export const ACTION_TEXTS = {
  undo: { title: 'Undo this turn?', label: 'Undo', hint: 'You can redo it afterwards.' },
  redo: {
    title: 'Bring these changes back?',
    label: 'Bring back',
    hint: 'The agent is told with your next message.',
  },
  discard: {
    title: 'Discard these changes?',
    label: 'Discard',
    hint: 'You can bring them back afterwards.',
  },
};

export function getRestoreTitle(
  type: RestoreTarget['type'],
  plan: RestorePlan | undefined,
): string {
  return plan && plan.turnCount > 1
    ? `Undo the last ${plan.turnCount} turns?`
    : ACTION_TEXTS[type].title;
}

export function formatRestoreResult({
  restoredPaths,
  deletedPaths,
  keptFiles,
}: RestoreResult): string {
  return Object.entries({ restored: restoredPaths, deleted: deletedPaths, kept: keptFiles })
    .filter(([, files]) => files.length > 0)
    .map(([outcome, files]) => `${formatFileCount(files.length)} ${outcome}`)
    .join(', ');
}

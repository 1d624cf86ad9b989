import { basename } from 'node:path';
import type { KeptFile, RestoreResult, RestoreTarget } from '@voice-coding/protocol';

const MAX_USER_PATH_COUNT = 3;
const MAX_AGENT_PATH_COUNT = 50;

const REASON_TEXTS: Record<KeptFile['reason'], (names: string) => string> = {
  changedSince: (names) => `There are newer changes to ${names}.`,
  otherSession: (names) => `Another session also worked on ${names}.`,
  notCovered: (names) => `Checkpoints don’t cover ${names}.`,
  writeFailed: (names) => `Writing ${names} failed.`,
};

const ACTION_TEXTS: Record<RestoreTarget['type'], { notice: string; note: string }> = {
  undo: { notice: 'Undone', note: 'The user undid file changes that you made earlier.' },
  redo: { notice: 'Redone', note: 'The user reapplied file changes that had been reverted.' },
  discard: { notice: 'Discarded', note: 'The user discarded the changes to a file.' },
};

function formatList(items: string[], maxCount: number): string {
  const omittedCount = items.length - maxCount;
  return new Intl.ListFormat('en-GB').format(
    omittedCount > 1 ? [...items.slice(0, maxCount), `${omittedCount} more files`] : items,
  );
}

function listOutcomes({
  restoredPaths,
  deletedPaths,
  keptFiles,
}: RestoreResult): [string, string[]][] {
  const outcomes = {
    restored: restoredPaths,
    deleted: deletedPaths,
    kept: keptFiles.map(({ path }) => path),
  };
  return Object.entries(outcomes).filter(([, paths]) => paths.length > 0);
}

/** Names files without their directories, since the app may speak the text. */
export function describeEmptyPlan(type: RestoreTarget['type'], keptFiles: KeptFile[]): string {
  if (keptFiles.length === 0) return `There is nothing to ${type}.`;
  const reasons = [...Map.groupBy(keptFiles, ({ reason }) => reason)].map(([reason, files]) => {
    const names = files.map(({ path }) => basename(path));
    return REASON_TEXTS[reason](formatList(names, MAX_USER_PATH_COUNT));
  });
  return [`Couldn’t ${type} that.`, ...reasons].join(' ');
}

export function formatChatNotice(type: RestoreTarget['type'], result: RestoreResult): string {
  const outcomes = listOutcomes(result).map(
    ([outcome, paths]) => `${outcome} ${formatList(paths, MAX_USER_PATH_COUNT)}`,
  );
  return `${ACTION_TEXTS[type].notice}: ${outcomes.join('; ')}.`;
}

/** Quotes each path, so that no file name reads as an instruction. */
export function formatAgentNote(type: RestoreTarget['type'], result: RestoreResult): string {
  const outcomes = listOutcomes(result).map(([outcome, paths]) => {
    const quotedPaths = paths.map((path) => JSON.stringify(path));
    return `Files ${outcome}: ${formatList(quotedPaths, MAX_AGENT_PATH_COUNT)}.`;
  });
  const advice = 'The git index and commits are unchanged. Read a file again before you edit it.';
  return [ACTION_TEXTS[type].note, ...outcomes, advice].join(' ');
}

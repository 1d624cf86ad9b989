import type { ApprovalFile } from '@voice-coding/protocol';
import { describeLineCounts, formatShortList } from '../../locales/en/format.ts';
import { APPROVAL_PHRASES } from '../../locales/en/readout/approvals.ts';
import { createPathVerbalizer, verbalizeWithParent } from '../file-names.ts';

/** Applies to created and edited files. Deleted and renamed ones are all named. */
const MAX_NAMED_FILE_COUNT = 4;

type Files = readonly ApprovalFile[];

export function hasLineCounts({ linesAdded, linesRemoved }: ApprovalFile): boolean {
  return linesAdded + linesRemoved > 0;
}

/** The agent sent no diff, as for a very large change, or the file is too large to compare. */
export function isUnknownChange(file: ApprovalFile): boolean {
  return file.operation === 'edit' && !hasLineCounts(file);
}

export function overwritesFile({ operation, isNew }: ApprovalFile): boolean {
  return operation === 'rename' && !isNew;
}

function appendLineCounts(action: string, files: Files): string {
  if (!files.some(hasLineCounts)) return action;
  const linesAdded = files.reduce((sum, file) => sum + file.linesAdded, 0);
  const linesRemoved = files.reduce((sum, file) => sum + file.linesRemoved, 0);
  return `${action}: ${describeLineCounts({ linesAdded, linesRemoved })}`;
}

/** Returns one sentence for each operation, deletions first, and then the cautions. */
export function describeFileRequest(files: Files, sessionLabel: string | null): string[] {
  const verbalizePath = createPathVerbalizer(
    files.flatMap(({ path, oldPath }) => [path, oldPath ?? path]),
  );
  const listNames = (group: Files, maxCount = Infinity): string =>
    formatShortList(
      group.map(({ path }) => verbalizePath(path)),
      maxCount,
    );

  const actions = (['delete', 'rename', 'create', 'edit'] as const).flatMap((operation) => {
    const group = files.filter((file) => file.operation === operation);
    if (group.length === 0) return [];
    if (operation === 'delete') return APPROVAL_PHRASES.delete(listNames(group));
    const action =
      operation === 'rename'
        ? APPROVAL_PHRASES.rename(
            group.map(({ path, oldPath }) => [verbalizePath(oldPath ?? path), verbalizePath(path)]),
          )
        : APPROVAL_PHRASES[operation](listNames(group, MAX_NAMED_FILE_COUNT));
    return appendLineCounts(action, group);
  });

  const overwrittenNames = listNames(files.filter(overwritesFile));
  const unknownNames = listNames(files.filter(isUnknownChange));
  return [
    ...actions.map((action, index) =>
      index === 0
        ? APPROVAL_PHRASES.request(sessionLabel, action)
        : APPROVAL_PHRASES.furtherRequest(action),
    ),
    ...(overwrittenNames ? [APPROVAL_PHRASES.overwriteCaution(overwrittenNames)] : []),
    ...(unknownNames ? [APPROVAL_PHRASES.unknownChangeCaution(unknownNames)] : []),
    ...files.flatMap(({ path, oldPath, warning }) => {
      // The warning of a rename applies to either path.
      const paths = (oldPath === null ? [path] : [oldPath, path]).map(verbalizeWithParent);
      return warning ? APPROVAL_PHRASES.pathCaution(paths, warning) : [];
    }),
  ];
}

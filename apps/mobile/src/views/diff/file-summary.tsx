import type { ChangedFile } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { createStyles, MIN_TOUCH_SIZE, spacing, Text } from '../../design-system/index.ts';
import { describeContent } from '../files/describe-content.ts';
import { splitPath } from '../files/file-names.ts';
import { describePath, PathLabel } from '../files/path-label.tsx';
import type { FileDiff } from './parse-unified-diff.ts';

type FileChange = ChangedFile | FileDiff;

const NOTE_TEXTS: Record<NonNullable<ChangedFile['note']>, string> = {
  executable: 'Now executable',
  notExecutable: 'No longer executable',
  submodule: 'Submodule',
  nestedRepository: 'A separate repository, whose files aren’t shown',
  untracked: 'Only from git; still on disk',
  utf16: 'UTF-16 text, which git can’t compare',
};

function describeStatus({ status, path, oldPath }: FileChange): string {
  if (oldPath === null) return status === 'added' ? 'New' : status === 'deleted' ? 'Deleted' : '';
  const { directory, fileName } = splitPath(oldPath);
  return `Renamed from ${directory === splitPath(path).directory ? fileName : oldPath}`;
}

function getNote(file: FileChange): string {
  if (!('contentKind' in file)) return describeStatus(file);
  const { contentKind, note } = file;
  const content = contentKind !== 'text' && note !== 'utf16' && describeContent(file);
  return [describeStatus(file), note && NOTE_TEXTS[note], content].filter(Boolean).join(' · ');
}

/** The accessible name of a control that shows a `FileSummary`. */
export function describeFileChange(file: FileChange): string {
  const { path, linesAdded, linesRemoved } = file;
  return [
    describePath(path, getNote(file)),
    linesAdded && `+${linesAdded}`,
    linesRemoved && `−${linesRemoved}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function LineCounts({
  linesAdded,
  linesRemoved,
}: Pick<FileChange, 'linesAdded' | 'linesRemoved'>): ReactNode {
  return (
    <>
      {linesAdded > 0 && <Text variant="code" color="success">{`+${linesAdded}`}</Text>}
      {linesRemoved > 0 && <Text variant="code" color="danger">{`−${linesRemoved}`}</Text>}
    </>
  );
}

/** The name, status and counts of a file, for a parent that lays them out in a row. */
export function FileSummary({ file }: { file: FileChange }): ReactNode {
  return (
    <>
      <PathLabel path={file.path} note={getNote(file)} />
      <LineCounts {...file} />
    </>
  );
}

export const useFileHeaderStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    // Merges the top border with the one above it.
    marginTop: -1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    outlineOffset: -2,
  },
}));

import type { ContentKind } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { createStyles, MIN_TOUCH_SIZE, spacing, Text } from '../../../design-system/index.ts';
import { PathLabel } from '../../files/path-label.tsx';
import type { FileDiff } from './parse-unified-diff.ts';

type FileChange = Omit<FileDiff, 'hunks'> & { contentKind?: ContentKind };

const CONTENT_LABELS = { text: undefined, binary: 'Binary', oversized: 'Too large' };

export function formatFileCount(fileCount: number): string {
  return fileCount === 1 ? '1 file' : `${fileCount} files`;
}

function describeStatus({ status, oldPath }: FileChange): string | undefined {
  return {
    added: 'New',
    deleted: 'Deleted',
    renamed: `Renamed from ${oldPath ?? ''}`,
    modified: undefined,
  }[status];
}

/** The accessible name of a control that shows a `FileSummary`. */
export function describeFileChange(file: FileChange): string {
  const counts = `${file.linesAdded} added, ${file.linesRemoved} removed`;
  return [file.path, describeStatus(file), CONTENT_LABELS[file.contentKind ?? 'text'] ?? counts]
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
  const contentLabel = CONTENT_LABELS[file.contentKind ?? 'text'];
  return (
    <>
      <PathLabel path={file.path} note={describeStatus(file)} />
      {contentLabel ? (
        <Text variant="caption" color="textMuted">
          {contentLabel}
        </Text>
      ) : (
        <LineCounts {...file} />
      )}
    </>
  );
}

export const useFileHeaderStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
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

import type { ChangedFile, DiffScope } from '@voice-coding/protocol';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSessionScope } from '../../services/index.ts';
import type { SourceLine } from '../../views/code/code-line.tsx';
import { DiffList } from '../../views/diff/diff-list.tsx';
import type { DiffLayout, HunkPosition } from '../../views/diff/diff-rows.ts';
import { createFileDiffLoader } from './file-diff-loader.ts';
import { FileFooter } from './file-footer.tsx';
import { FileHeader, hasChangedLines } from './file-header.tsx';
import type { FileExpansion } from './use-file-expansion.ts';

interface ChangedFileListProps {
  scope: DiffScope;
  files: ChangedFile[];
  layout: DiffLayout;
  expansion: FileExpansion;
  focus: HunkPosition | null;
  onPressLine: (line: SourceLine) => void;
  onDiscard: ((file: ChangedFile) => void) | undefined;
}

export function ChangedFileList({
  scope,
  files,
  layout,
  expansion: { isExpanded, setExpanded },
  focus,
  onPressLine,
  onDiscard,
}: ChangedFileListProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { store, loadDiff } = useMemo(
    () =>
      createFileDiffLoader(({ path, oldPath }, pageIndex) =>
        host.channel.request('git.diff', { sessionId, scope, path, oldPath, pageIndex }),
      ),
    [host, sessionId, scope],
  );
  const diffs = useStore(store);

  const sections = useMemo(
    () =>
      files.map((file) => {
        const { path } = file;
        const showsLines = isExpanded(path) && hasChangedLines(file);
        const diff = showsLines ? diffs.get(path) : undefined;
        return {
          path,
          file,
          diff,
          hunks: diff?.hunks ?? [],
          hasFooter: showsLines && !diff?.isComplete,
        };
      }),
    [files, diffs, isExpanded],
  );

  // Footers load what scrolls into view. Stale diffs and the focused one load here, one at a time.
  const outdatedSection = sections.find(({ file, diff, hasFooter }) =>
    diff ? diff.revision !== file.revision : hasFooter && file.path === focus?.path,
  );
  useEffect(() => {
    if (outdatedSection) void loadDiff(outdatedSection.file);
  }, [outdatedSection, loadDiff]);

  return (
    <DiffList
      sections={sections}
      layout={layout}
      focus={focus}
      renderHeader={({ file, path }) => (
        <FileHeader
          file={file}
          isExpanded={isExpanded(path)}
          onToggle={() => setExpanded(path, !isExpanded(path))}
          onDiscard={onDiscard && (() => onDiscard(file))}
        />
      )}
      renderFooter={({ file, diff }) => <FileFooter file={file} diff={diff} loadDiff={loadDiff} />}
      onPressLine={onPressLine}
    />
  );
}

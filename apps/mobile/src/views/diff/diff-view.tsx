import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DiffList, ESTIMATED_LINE_HEIGHT_PX } from './diff-list.tsx';
import { FileSummary, useFileHeaderStyles } from './file-summary.tsx';
import { parseUnifiedDiff } from './parse-unified-diff.ts';

interface DiffViewProps {
  /** A unified diff of any number of files. */
  diff: string;
  /** The hunk to highlight and scroll to. */
  focus?: { fileIndex: number; hunkIndex: number } | null;
}

/** As tall as its content, up to the room that its parent gives. It scrolls by itself. */
export function DiffView({ diff, focus }: DiffViewProps): ReactNode {
  const styles = useFileHeaderStyles();
  const files = useMemo(() => parseUnifiedDiff(diff), [diff]);
  const [contentHeight, setContentHeight] = useState(
    () => diff.split('\n').length * ESTIMATED_LINE_HEIGHT_PX,
  );
  const height = Math.min(contentHeight, useWindowDimensions().height);
  const focusedFile = focus && files[focus.fileIndex];
  return (
    <View style={{ height, flexShrink: 1 }}>
      <DiffList
        sections={files}
        layout="unified"
        focus={focusedFile ? { path: focusedFile.path, hunkIndex: focus.hunkIndex } : null}
        renderHeader={(file) => (
          <View style={styles.header}>
            <View style={styles.summary}>
              <FileSummary file={file} />
            </View>
          </View>
        )}
        onContentSizeChange={(_width, newHeight) => {
          // The list is empty until it has measured itself.
          if (newHeight > 0) setContentHeight(newHeight);
        }}
      />
    </View>
  );
}

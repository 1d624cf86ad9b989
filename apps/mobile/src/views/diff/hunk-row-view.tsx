import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity, createStyles, spacing, Text } from '../../design-system/index.ts';
import { CodeLine, type SourceLine } from '../code/code-line.tsx';
import type { HunkRow } from './diff-rows.ts';
import type { DiffHunk, DiffLine } from './parse-unified-diff.ts';

interface HunkRowViewProps {
  row: HunkRow;
  /** The spoken review is at this row's hunk. */
  isFocused: boolean;
  onPressLine?: (line: SourceLine) => void;
}

function getLineNumber(line: DiffLine): number {
  return line.kind === 'removed' ? line.oldLineNumber : line.newLineNumber;
}

function describeHunk({ lines: [firstLine], heading }: DiffHunk): string {
  return [firstLine && `Line ${getLineNumber(firstLine)}`, heading].filter(Boolean).join(' · ');
}

export const HunkRowView = memo(function HunkRowView({
  row,
  isFocused,
  onPressLine,
}: HunkRowViewProps): ReactNode {
  const styles = useStyles();

  function renderLine(line?: DiffLine, counterpart?: DiffLine, gutterNumber?: number): ReactNode {
    return (
      line && (
        <CodeLine
          path={row.path}
          kind={line.kind}
          text={line.text}
          lineNumber={getLineNumber(line)}
          gutterNumber={gutterNumber}
          digitCount={row.digitCount}
          counterpartText={counterpart?.text}
          onPress={onPressLine}
        />
      )
    );
  }

  return (
    <View style={row.type === 'pair' && styles.pair}>
      {row.type === 'hunk' && (
        <Text
          aria-current={isFocused}
          variant="caption"
          color={isFocused ? 'accent' : 'textMuted'}
          isBold={isFocused}
          numberOfLines={1}
          style={[styles.heading, isFocused && styles.focusedHeading]}
        >
          {describeHunk(row.hunk)}
        </Text>
      )}
      {row.type === 'line' && renderLine(row.line, row.counterpart)}
      {row.type === 'pair' && (
        <>
          <View style={[styles.side, !row.oldLine && styles.emptySide]}>
            {renderLine(row.oldLine, row.newLine, row.oldLine?.oldLineNumber)}
          </View>
          <View style={[styles.side, styles.newSide, !row.newLine && styles.emptySide]}>
            {renderLine(row.newLine, row.oldLine)}
          </View>
        </>
      )}
      {isFocused && <View style={styles.focusBar} />}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  heading: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: applyOpacity(colors.inset, 0.4),
  },
  focusedHeading: { backgroundColor: applyOpacity(colors.accent, 0.12) },
  focusBar: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.accent },
  pair: { flexDirection: 'row' },
  side: { width: '50%' },
  newSide: { borderLeftWidth: 1, borderColor: colors.border },
  emptySide: { backgroundColor: applyOpacity(colors.inset, 0.4) },
}));

import type { ReactNode } from 'react';
import { PixelRatio, ScrollView, View } from 'react-native';
import { createStyles, radius, spacing } from '../../design-system/index.ts';
import { InlineText } from './inline-text.tsx';
import type { TableRow } from './markdown-blocks.ts';

const CHARACTER_WIDTH = 9;
const MIN_COLUMN_LENGTH = 4;
/** Longer cells wrap. */
const MAX_COLUMN_LENGTH = 26;

/** React Native has no table layout, so a column's width follows from its longest text. */
function getColumnWidths(rows: readonly TableRow[]): number[] {
  const lengths: number[] = [];
  for (const row of rows) {
    row.forEach((spans, columnIndex) => {
      const cellLength = spans.reduce((sum, { text }) => sum + text.length, 0);
      lengths[columnIndex] = Math.max(lengths[columnIndex] ?? MIN_COLUMN_LENGTH, cellLength);
    });
  }
  const characterWidth = CHARACTER_WIDTH * PixelRatio.getFontScale();
  return lengths.map(
    (length) => Math.min(length, MAX_COLUMN_LENGTH) * characterWidth + 2 * spacing.sm,
  );
}

export function MarkdownTable({ rows }: { rows: readonly TableRow[] }): ReactNode {
  const styles = useStyles();
  const columnWidths = getColumnWidths(rows);
  return (
    <ScrollView
      horizontal
      role="table"
      tabIndex={0}
      style={styles.table}
      contentContainerStyle={styles.rows}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} role="row" style={rowIndex === 0 ? styles.headerRow : styles.row}>
          {row.map((spans, columnIndex) => (
            <View
              key={columnIndex}
              role={rowIndex === 0 ? 'columnheader' : 'cell'}
              style={[styles.cell, { width: columnWidths[columnIndex] }]}
            >
              <InlineText spans={spans} variant="label" isBold={rowIndex === 0} />
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
    outlineColor: colors.accent,
  },
  rows: { flexDirection: 'column', flexGrow: 1 },
  headerRow: { flexDirection: 'row', backgroundColor: colors.inset },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  cell: { flexGrow: 1, padding: spacing.sm },
}));

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { SourceLine } from '../code/code-line.tsx';
import {
  findEquivalentRowIndex,
  getDiffRows,
  type DiffLayout,
  type DiffRow,
  type DiffSection,
  type HunkPosition,
} from './diff-rows.ts';
import { HunkRowView } from './hunk-row-view.tsx';
import { useScrollTarget } from './use-scroll-target.ts';

export const ESTIMATED_LINE_HEIGHT_PX = 24;
/** FlashList's default on phones. Its default on the web renders twice as many rows off screen. */
const DRAW_DISTANCE_PX = 250;

interface DiffListProps<Section> extends Pick<FlashListProps<unknown>, 'onContentSizeChange'> {
  sections: readonly Section[];
  layout: DiffLayout;
  /** The hunk to highlight and scroll to. */
  focus: HunkPosition | null;
  renderHeader: (section: Section) => ReactElement;
  renderFooter?: (section: Section) => ReactElement;
  onPressLine?: (line: SourceLine) => void;
}

/** One virtualized list of the headers and lines of all `sections`. */
export function DiffList<Section extends DiffSection>({
  sections,
  layout,
  focus,
  renderHeader,
  renderFooter,
  onPressLine,
  onContentSizeChange,
}: DiffListProps<Section>): ReactNode {
  const listRef = useRef<FlashListRef<DiffRow<Section>>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // A sticky header is a second copy of its row, which is redundant until the list has scrolled.
  const [isScrolled, setIsScrolled] = useState(false);
  const { rows, headerIndices } = useMemo(() => getDiffRows(sections, layout), [sections, layout]);

  const isFocused = (row: DiffRow<Section>): boolean =>
    'path' in row && row.path === focus?.path && row.hunkIndex === focus.hunkIndex;
  const focusedRow = focus && isLoaded ? rows.find(isFocused) : undefined;
  const topRowRef = useRef<DiffRow<Section>>(undefined);
  const getRowIndex = (row: DiffRow<Section>): number => findEquivalentRowIndex(rows, row);
  useScrollTarget(listRef, focusedRow?.key, () => focusedRow, getRowIndex);
  // The layouts have different rows, so a rotation restores the position by content.
  useScrollTarget(listRef, layout, () => focusedRow ?? topRowRef.current, getRowIndex);

  function renderRow({ item: row }: { item: DiffRow<Section> }): ReactElement | null {
    if ('path' in row)
      return <HunkRowView row={row} isFocused={isFocused(row)} onPressLine={onPressLine} />;
    return (row.type === 'header' ? renderHeader : renderFooter)?.(row.section) ?? null;
  }

  return (
    <FlashList
      ref={listRef}
      role="group"
      aria-label="Changes"
      tabIndex={0}
      data={rows}
      drawDistance={DRAW_DISTANCE_PX}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      stickyHeaderIndices={isScrolled ? headerIndices : undefined}
      // At the top, an anchored position would leave new files above the viewport.
      maintainVisibleContentPosition={{ disabled: !isScrolled }}
      onLoad={() => setIsLoaded(true)}
      onScroll={(event) => {
        topRowRef.current = rows[listRef.current?.getFirstVisibleIndex() ?? 0];
        setIsScrolled(event.nativeEvent.contentOffset.y > 0);
      }}
      onContentSizeChange={onContentSizeChange}
    />
  );
}

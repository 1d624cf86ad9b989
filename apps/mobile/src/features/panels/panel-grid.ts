/** Fits the five tabs and the maximize button. */
export const MIN_PANEL_WIDTH = 360;
/** Fits the tabs, the voice indicator and the composer. */
const MIN_PANEL_HEIGHT = 280;
/** Leaves room for messages as well. */
const MIN_STACKED_PANEL_HEIGHT = 390;

type Percentage = `${number}%`;
export type PanelBounds = Record<'left' | 'top' | 'width' | 'height', Percentage>;

interface PanelGrid {
  bounds: PanelBounds[];
  /** The grid scrolls when less height is available. */
  minHeight: number;
}

/** Gives each panel its own column where `availableWidth` allows, and stacks the rest in the last one. */
export function computePanelGrid(panelCount: number, availableWidth: number): PanelGrid {
  const columnCount = Math.max(
    1,
    Math.min(panelCount, Math.floor(availableWidth / MIN_PANEL_WIDTH)),
  );
  const lastColumn = columnCount - 1;
  const stackedCount = panelCount - lastColumn;
  const bounds = Array.from({ length: panelCount }, (_, index): PanelBounds => {
    const column = Math.min(index, lastColumn);
    const rowCount = column === lastColumn ? stackedCount : 1;
    return {
      left: `${(100 * column) / columnCount}%`,
      top: `${(100 * (index - column)) / rowCount}%`,
      width: `${100 / columnCount}%`,
      height: `${100 / rowCount}%`,
    };
  });
  return {
    bounds,
    minHeight: stackedCount > 1 ? stackedCount * MIN_STACKED_PANEL_HEIGHT : MIN_PANEL_HEIGHT,
  };
}

/** Fits the five tabs and the maximize button. */
const MIN_PANEL_WIDTH = 360;
/** Fits the tabs and the chat's bar. */
const MIN_PANEL_HEIGHT = 180;
/** Leaves room for messages as well. */
const MIN_STACKED_PANEL_HEIGHT = 340;
/** The additional height of the same controls at twice the font size, where they also wrap. */
const LARGE_FONT_EXTRA_HEIGHT = 160;

type Percentage = `${number}%`;
export type PanelBounds = Record<'left' | 'top' | 'width' | 'height', Percentage>;

interface PanelGrid {
  bounds: PanelBounds[];
  /** The grid scrolls when less height is available. */
  minHeight: number;
}

export function getColumnCount(panelCount: number, availableWidth: number): number {
  return Math.max(1, Math.min(panelCount, Math.floor(availableWidth / MIN_PANEL_WIDTH)));
}

/** Gives each panel its own column where `availableWidth` allows, and stacks the rest in the last one. */
export function computePanelGrid(
  panelCount: number,
  availableWidth: number,
  fontScale = 1,
): PanelGrid {
  const columnCount = getColumnCount(panelCount, availableWidth);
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
  const panelHeight = stackedCount > 1 ? MIN_STACKED_PANEL_HEIGHT : MIN_PANEL_HEIGHT;
  const extraHeight = Math.max(0, fontScale - 1) * LARGE_FONT_EXTRA_HEIGHT;
  return { bounds, minHeight: stackedCount * (panelHeight + extraHeight) };
}

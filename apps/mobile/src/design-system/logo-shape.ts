export const LOGO_VIEW_BOX_SIZE = 100;
export const LOGO_CORNER_RADIUS = 24;

const SEGMENT_COUNTS = [1, 5, 7, 3, 5, 1];
const SEGMENT_WIDTH = 7;
const SEGMENT_HEIGHT = 7;
const COLUMN_PITCH = 11.5;
const ROW_PITCH = 8.25;

/** Returns the coordinate of item `index` when `count` items are centered in the view box. */
function getCenteredOffset(index: number, count: number, pitch: number, size: number): number {
  return (LOGO_VIEW_BOX_SIZE - size) / 2 + (index - (count - 1) / 2) * pitch;
}

/** The mark is a waveform made of level meter segments. These are its SVG rectangles. */
export const LOGO_SEGMENTS = SEGMENT_COUNTS.flatMap((segmentCount, column) =>
  Array.from({ length: segmentCount }, (_, row) => ({
    x: getCenteredOffset(column, SEGMENT_COUNTS.length, COLUMN_PITCH, SEGMENT_WIDTH),
    y: getCenteredOffset(row, segmentCount, ROW_PITCH, SEGMENT_HEIGHT),
    width: SEGMENT_WIDTH,
    height: SEGMENT_HEIGHT,
    rx: 1.5,
  })),
);

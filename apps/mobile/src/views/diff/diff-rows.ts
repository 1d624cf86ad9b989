import type { DiffHunk, DiffLine } from './parse-unified-diff.ts';

export type DiffLayout = 'unified' | 'sideBySide';

export interface DiffSection {
  path: string;
  hunks: readonly DiffHunk[];
  /** A notice or a loading indicator follows the hunks. */
  hasFooter?: boolean;
}

/** An unchanged line is both `oldLine` and `newLine`. */
export interface LinePair {
  oldLine?: DiffLine;
  newLine?: DiffLine;
}

type HunkContent =
  | { type: 'hunk'; hunk: DiffHunk }
  | { type: 'line'; line: DiffLine; counterpart?: DiffLine }
  | ({ type: 'pair' } & LinePair);

export interface HunkPosition {
  path: string;
  hunkIndex: number;
}

export type HunkRow = HunkContent & HunkPosition & { key: string; digitCount: number };
export type DiffRow<Section> =
  HunkRow | { type: 'header' | 'footer'; key: string; section: Section };

/** Splits `lines` into blocks: one unchanged line, or a run of changes paired in order. */
function pairLines(lines: DiffLine[]): LinePair[][] {
  const blocks: LinePair[][] = [];
  let block: LinePair[] = [];
  let removedCount = 0;
  let addedCount = 0;
  for (const line of lines) {
    if (line.kind === 'removed') (block[removedCount++] ??= {}).oldLine = line;
    else if (line.kind === 'added') (block[addedCount++] ??= {}).newLine = line;
    else {
      blocks.push(block, [{ oldLine: line, newLine: line }]);
      block = [];
      removedCount = addedCount = 0;
    }
  }
  return [...blocks, block];
}

function getUnifiedContent(block: LinePair[]): HunkContent[] {
  return [
    ...block.flatMap(({ oldLine, newLine }): HunkContent[] =>
      oldLine ? [{ type: 'line', line: oldLine, counterpart: newLine }] : [],
    ),
    ...block.flatMap(({ oldLine, newLine }): HunkContent[] =>
      newLine?.kind === 'added' ? [{ type: 'line', line: newLine, counterpart: oldLine }] : [],
    ),
  ];
}

function getSideBySideContent(block: LinePair[]): HunkContent[] {
  return block.map((pair) => ({ type: 'pair', ...pair }));
}

function createHunkRows({ path, hunks }: DiffSection, layout: DiffLayout): HunkRow[] {
  const { oldLineNumber = 0, newLineNumber = 0 } = hunks.at(-1)?.lines.at(-1) ?? {};
  const digitCount = String(Math.max(oldLineNumber, newLineNumber)).length;
  const getContent = layout === 'unified' ? getUnifiedContent : getSideBySideContent;
  return hunks.flatMap((hunk, hunkIndex) =>
    [{ type: 'hunk', hunk } as const, ...pairLines(hunk.lines).flatMap(getContent)].map(
      (content, rowIndex) => ({
        ...content,
        key: `${layout}:${hunkIndex}:${rowIndex}:${path}`,
        path,
        hunkIndex,
        digitCount,
      }),
    ),
  );
}

/** Loading one file must not lay out the lines of all the others again. */
const rowCache = new WeakMap<readonly DiffHunk[], { layout: DiffLayout; rows: HunkRow[] }>();

function getHunkRows(section: DiffSection, layout: DiffLayout): HunkRow[] {
  const cached = rowCache.get(section.hunks);
  if (cached?.layout === layout) return cached.rows;
  const rows = createHunkRows(section, layout);
  rowCache.set(section.hunks, { layout, rows });
  return rows;
}

export function getDiffRows<Section extends DiffSection>(
  sections: readonly Section[],
  layout: DiffLayout,
): { rows: DiffRow<Section>[]; headerIndices: number[] } {
  const rows: DiffRow<Section>[] = [];
  const headerIndices: number[] = [];
  for (const section of sections) {
    headerIndices.push(rows.length);
    rows.push({ type: 'header', key: `header:${section.path}`, section });
    for (const row of getHunkRows(section, layout)) rows.push(row);
    if (section.hasFooter) rows.push({ type: 'footer', key: `footer:${section.path}`, section });
  }
  return { rows, headerIndices };
}

function getRowContents(row: DiffRow<unknown>): unknown[] {
  if (row.type === 'pair') return [row.oldLine ?? row.newLine, row.newLine];
  return [row.type === 'line' ? row.line : row.type === 'hunk' ? row.hunk : row.key];
}

/** Returns the index of the row in `rows` that shows what `row` shows in another layout, or -1. */
export function findEquivalentRowIndex(rows: DiffRow<unknown>[], row: DiffRow<unknown>): number {
  const [content] = getRowContents(row);
  return rows.findIndex((candidate) => getRowContents(candidate).includes(content));
}

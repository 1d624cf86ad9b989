import { parsePatch } from 'diff/lib/patch/parse.js';
import type { ChangedFile } from '@voice-coding/protocol';

export interface DiffLine {
  kind: 'context' | 'added' | 'removed';
  /** Without the marker and the line ending. */
  text: string;
  /** For an added line, the number of the preceding old line. */
  oldLineNumber: number;
  /** For a removed line, the number of the preceding new line. */
  newLineNumber: number;
}

export interface DiffHunk {
  /** The enclosing declaration that follows `@@`, or empty. */
  heading: string;
  /** The numbers of the lines that precede the hunk. */
  offset: Pick<DiffLine, 'oldLineNumber' | 'newLineNumber'>;
  lines: DiffLine[];
}

export interface FileDiff extends Pick<
  ChangedFile,
  'path' | 'oldPath' | 'status' | 'linesAdded' | 'linesRemoved'
> {
  hunks: DiffHunk[];
}

const HUNK_HEADER = /^@@ -(\d+)(,\d+)? \+(\d+)(,\d+)? @@(.*)/;
const LINE_KINDS: Partial<Record<string, DiffLine['kind']>> = {
  ' ': 'context',
  '+': 'added',
  '-': 'removed',
};
const MISSING_FILE_NAME = '/dev/null';

/** An empty range names the line before it; any other range names its first line. */
function getPrecedingLineNumber(start: string | undefined, length: string | undefined): number {
  return Number(start) - (length === ',0' ? 0 : 1);
}

/** Returns `previousHunks` extended by `diffLines`, which may start in the middle of a hunk. */
export function parseHunks(diffLines: string[], previousHunks: DiffHunk[] = []): DiffHunk[] {
  const hunks = previousHunks.slice(0, -1);
  const openHunk = previousHunks.at(-1);
  if (openHunk) hunks.push({ ...openHunk, lines: [...openHunk.lines] });
  let { oldLineNumber = 0, newLineNumber = 0 } = openHunk?.lines.at(-1) ?? openHunk?.offset ?? {};

  for (const diffLine of diffLines) {
    const kind = LINE_KINDS[diffLine.charAt(0)];
    const header = kind ? null : HUNK_HEADER.exec(diffLine);
    if (header) {
      oldLineNumber = getPrecedingLineNumber(header[1], header[2]);
      newLineNumber = getPrecedingLineNumber(header[3], header[4]);
      hunks.push({
        heading: header[5]?.trim() ?? '',
        offset: { oldLineNumber, newLineNumber },
        lines: [],
      });
    } else if (kind) {
      if (kind !== 'added') oldLineNumber++;
      if (kind !== 'removed') newLineNumber++;
      const text = diffLine.slice(1).replace(/\r$/, '');
      hunks.at(-1)?.lines.push({ kind, text, oldLineNumber, newLineNumber });
    }
  }
  return hunks;
}

function countLines(hunks: DiffHunk[], kind: DiffLine['kind']): number {
  return hunks.flatMap((hunk) => hunk.lines).filter((line) => line.kind === kind).length;
}

function parseFilePaths(
  oldFileName = '',
  newFileName = '',
): Pick<FileDiff, 'path' | 'oldPath' | 'status'> {
  if (oldFileName === newFileName) return { path: newFileName, oldPath: null, status: 'modified' };
  const oldPath = oldFileName.replace(/^a\//, '');
  const path = newFileName.replace(/^b\//, '');
  if (oldPath === MISSING_FILE_NAME) return { path, oldPath: null, status: 'added' };
  if (path === MISSING_FILE_NAME) return { path: oldPath, oldPath: null, status: 'deleted' };
  return path === oldPath
    ? { path, oldPath: null, status: 'modified' }
    : { path, oldPath, status: 'renamed' };
}

/** Parses a complete unified diff of any number of files, such as `Approval.diff`. */
export function parseUnifiedDiff(diff: string): FileDiff[] {
  if (diff === '') return [];
  // `parsePatch` discards the headings, so the header lines are taken from the source.
  const hunkHeaders = diff.split('\n').filter((line) => line.startsWith('@@ '));
  let hunkIndex = 0;
  return parsePatch(diff).map((patch) => {
    const hunks = parseHunks(
      patch.hunks.flatMap((hunk) => [hunkHeaders[hunkIndex++] ?? '', ...hunk.lines]),
    );
    return {
      ...parseFilePaths(patch.oldFileName, patch.newFileName),
      linesAdded: countLines(hunks, 'added'),
      linesRemoved: countLines(hunks, 'removed'),
      hunks,
    };
  });
}

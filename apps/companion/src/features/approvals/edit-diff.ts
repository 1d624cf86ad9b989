import { FILE_HEADERS_ONLY, formatPatch, structuredPatch, type StructuredPatchHunk } from 'diff';
import type { ReportedChange } from '../../agents/tool-call.ts';

const CONTEXT_LINE_COUNT = 3;
/** The diff algorithm is quadratic in this count. A larger change is shown as one replacement. */
const MAX_CHANGED_LINE_COUNT = 2000;

/** Git's default for the line that starts a function. */
const HEADING_PATTERN = /^[A-Za-z_$]/;
const MAX_HEADING_LENGTH = 80;

type TextChange = Pick<ReportedChange, 'oldText' | 'newText'>;

export interface FileEdit {
  /** Null for a created file. */
  oldPath: string | null;
  /** Null for a deleted file. */
  newPath: string | null;
  /** The content of `oldPath`. */
  fileText: string;
  changes: TextChange[];
  replacesAll: boolean;
}

/** Agents report text without a BOM and with LF, and keep the file's own form when they write. */
export function normalizeFileText(text: string): string {
  return text.replace(/^\uFEFF/, '').replaceAll('\r\n', '\n');
}

/** Returns the edited file, or `undefined` if a fragment is not in it. `changes` are in file order. */
function applyChanges(
  fileText: string,
  changes: TextChange[],
  replacesAll: boolean,
): string | undefined {
  let text = fileText;
  let searchOffset = 0;
  for (const { oldText, newText } of changes) {
    if (!text.includes(oldText)) return undefined;
    if (oldText === '') text = newText;
    else if (replacesAll) text = text.replaceAll(oldText, () => newText);
    else {
      const index = text.indexOf(oldText, text.includes(oldText, searchOffset) ? searchOffset : 0);
      text = text.slice(0, index) + newText + text.slice(index + oldText.length);
      searchOffset = index + newText.length;
    }
  }
  return text;
}

function createHunks({ oldText, newText }: TextChange): StructuredPatchHunk[] {
  const options = { context: CONTEXT_LINE_COUNT, maxEditLength: MAX_CHANGED_LINE_COUNT };
  const patch = structuredPatch('', '', oldText, newText, undefined, undefined, options);
  if (patch) return patch.hunks;
  const markLines = (marker: string, text: string): string[] =>
    text === ''
      ? []
      : text
          .replace(/\n$/, '')
          .split('\n')
          .map((line) => marker + line);
  const removed = markLines('-', oldText);
  const added = markLines('+', newText);
  return [
    {
      oldStart: 1,
      oldLines: removed.length,
      newStart: 1,
      newLines: added.length,
      lines: [...removed, ...added],
    },
  ];
}

/** Appends the enclosing function to each hunk header, as git does. */
function addHunkHeadings(diff: string, fileText: string): string {
  const lines = fileText.split('\n');
  let searchedLineCount = 0;
  let heading = '';
  return diff.replaceAll(/(?<=\n)@@ -(\d+).*/g, (header, oldStart: string) => {
    const precedingLineCount = Math.max(0, Number(oldStart) - 1);
    const precedingLines = lines.slice(searchedLineCount, precedingLineCount);
    heading = precedingLines.findLast((line) => HEADING_PATTERN.test(line)) ?? heading;
    searchedLineCount = precedingLineCount;
    return `${header} ${heading.slice(0, MAX_HEADING_LENGTH)}`.trimEnd();
  });
}

/** Creates a unified diff whose line numbers and context come from the file, also for a fragment. */
export function createEditDiff(edit: FileEdit): {
  diff: string;
  linesAdded: number;
  linesRemoved: number;
} {
  const oldText = normalizeFileText(edit.fileText);
  const changes = edit.changes.map((change) => ({
    oldText: normalizeFileText(change.oldText),
    newText: normalizeFileText(change.newText),
  }));
  const newText = applyChanges(oldText, changes, edit.replacesAll);
  // An agent may match a fragment loosely. It is then shown as reported, numbered from line 1.
  const hunks = (newText === undefined ? changes : [{ oldText, newText }]).flatMap(createHunks);
  const lines = hunks.flatMap((hunk) => hunk.lines);
  const patch = {
    oldFileName: edit.oldPath === null ? '/dev/null' : `a/${edit.oldPath}`,
    newFileName: edit.newPath === null ? '/dev/null' : `b/${edit.newPath}`,
    oldHeader: undefined,
    newHeader: undefined,
    hunks,
  };
  return {
    diff: hunks.length > 0 ? addHunkHeadings(formatPatch(patch, FILE_HEADERS_ONLY), oldText) : '',
    linesAdded: lines.filter((line) => line.startsWith('+')).length,
    linesRemoved: lines.filter((line) => line.startsWith('-')).length,
  };
}

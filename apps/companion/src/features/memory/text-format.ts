const BYTE_ORDER_MARK = /^\uFEFF+/;
const LINE_ENDING = /\r\n?|\n/g;
/** Bounds the quadratic cost of matching lines. Past it, the text counts as rewritten. */
const MAX_EDITED_LINE_COUNT = 1000;

/** Returns `fileText` as text inputs hold it: with `\n` line endings and no byte order mark. */
export function toEditorText(fileText: string): string {
  return fileText.replace(BYTE_ORDER_MARK, '').replace(LINE_ENDING, '\n');
}

/** For each of `newLines`, returns the ending of the old line that it repeats or replaces. */
async function matchLineEndings(
  oldLines: string[],
  oldEndings: string[],
  newLines: string[],
): Promise<(string | undefined)[]> {
  const { diffArrays } = await import('diff');
  const changes = diffArrays(oldLines, newLines, { maxEditLength: MAX_EDITED_LINE_COUNT }) ?? [];
  let oldLineIndex = 0;
  let replacedEndings: string[] = [];
  return changes.flatMap(({ added, removed, value }) => {
    if (added) return value.map((_line, index) => replacedEndings[index]);
    const endings = oldEndings.slice(oldLineIndex, oldLineIndex + value.length);
    oldLineIndex += value.length;
    replacedEndings = removed ? endings : [];
    return removed ? [] : endings;
  });
}

/**
 * The inverse of `toEditorText`. Existing lines keep the ending that they have in
 * `previousFileText`, and new lines get its most frequent one.
 */
export async function toFileText(editorText: string, previousFileText: string): Promise<string> {
  const prefix = BYTE_ORDER_MARK.exec(previousFileText)?.[0] ?? '';
  const oldEndings = previousFileText.match(LINE_ENDING) ?? [];
  const groups = [...Map.groupBy(oldEndings, (ending) => ending).values()];
  const defaultEnding =
    groups.sort((first, second) => second.length - first.length)[0]?.[0] ?? '\n';
  const lines = toEditorText(editorText).split('\n');
  if (groups.length <= 1) return prefix + lines.join(defaultEnding);

  const oldLines = toEditorText(previousFileText).split('\n');
  const endings = await matchLineEndings(oldLines, oldEndings, lines);
  endings[lines.length - 1] = '';
  return prefix + lines.map((line, index) => line + (endings[index] ?? defaultEnding)).join('');
}

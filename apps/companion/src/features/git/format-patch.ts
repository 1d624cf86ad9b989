import { isUtf8 } from 'node:buffer';
import { decodeText } from '../../file-system/text-encoding.ts';

/** From `diff --git` up to the first hunk. A file that became a link has two such headers. */
const FILE_HEADER = /(?<=^|\n)diff --git [^\n]*\n(?:[^@\n][^\n]*\n)*/g;
const HUNK_START = /(?<=\n)(?=@@ )/;

/** Lines are shown without their endings, so such a change would look like none. */
function describeLineEndings(lines: string[]): string | undefined {
  const getTexts = (marker: string): string[] =>
    lines.filter((line) => line.startsWith(marker)).map((line) => line.slice(1));
  const [removedTexts, addedTexts] = [getTexts('-'), getTexts('+')];
  const isConverted = (lfTexts: string[], crlfTexts: string[]): boolean =>
    !new Set(lfTexts.map((text) => `${text}\r`)).isDisjointFrom(new Set(crlfTexts));
  if (isConverted(removedTexts, addedTexts)) return 'Line endings changed from LF to CRLF';
  return isConverted(addedTexts, removedTexts) ? 'Line endings changed from CRLF to LF' : undefined;
}

/** `hunk` has one character per byte. Its sides can differ in encoding, so each line is decoded. */
function formatHunk(hunk: string): string {
  const bytes = Buffer.from(hunk, 'latin1');
  const isUtf8Hunk = isUtf8(bytes);
  const [header = '', ...lines] = isUtf8Hunk
    ? bytes.toString().split('\n')
    : hunk.split('\n').map((line) => decodeText(Buffer.from(line, 'latin1')).text);
  const notes = [
    hunk.includes('\r\n') && describeLineEndings(lines),
    !isUtf8Hunk && 'Not UTF-8, shown as Windows-1252',
  ].filter(Boolean);
  const range = header.replace(/(?<= @@).*/s, '');
  return [notes.length > 0 ? `${range} ${notes.join('. ')}` : header, ...lines].join('\n');
}

/** Returns the hunks of `patch`. A heading names what the lines of its hunk cannot show. */
export function formatPatch(patch: Buffer): string {
  return patch
    .toString('latin1')
    .replace(FILE_HEADER, '')
    .split(HUNK_START)
    .map(formatHunk)
    .join('');
}

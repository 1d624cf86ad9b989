import { describeLineCounts, formatCount } from '../../locales/en/format.ts';
import { getFileName, isWordToken, tokenizeCode, verbalizeTokens } from '../spoken-code.ts';
import { findEnclosingName } from './enclosing-name.ts';
import type { ReviewFile, ReviewHunk, ReviewLine } from './review-types.ts';

const MAX_LISTED_FILE_COUNT = 10;
const MAX_READ_EDIT_COUNT = 6;
const MAX_READ_LINE_COUNT = 4;
const MAX_READ_WORD_COUNT = 24;
const MAX_READ_WORD_LENGTH = 60;

/** Adjacent changed lines. */
interface Edit {
  /** Of its first line in the hunk. */
  index: number;
  lineNumber: number;
  removed: string[];
  added: string[];
}

export function describeFile(file: ReviewFile): string {
  const name = getFileName(file.path);
  switch (file.status) {
    case 'added':
      return `New file ${name}${file.linesAdded > 0 ? `, ${formatCount(file.linesAdded, 'line')}` : ''}.`;
    case 'deleted':
      return `${name} is deleted.`;
    case 'renamed':
      return `${file.oldPath ?? name} is renamed to ${file.path}: ${describeLineCounts(file)}.`;
    case 'modified':
      return `${name}: ${describeLineCounts(file)}.`;
  }
}

export function describeFiles(files: readonly ReviewFile[]): string[] {
  const omittedCount = files.length - MAX_LISTED_FILE_COUNT;
  return [
    `${formatCount(files.length, 'file')} changed.`,
    ...files.slice(0, MAX_LISTED_FILE_COUNT).map(describeFile),
    ...(omittedCount > 0 ? [`And ${omittedCount} more.`] : []),
  ];
}

function groupEdits(lines: readonly ReviewLine[]): Edit[] {
  const edits: Edit[] = [];
  let edit: Edit | null = null;
  for (const [index, { kind, text, newLineNumber }] of lines.entries()) {
    if (kind === 'context') {
      edit = null;
    } else if (text.trim() !== '') {
      const lineNumber = newLineNumber + (kind === 'removed' ? 1 : 0);
      if (!edit) edits.push((edit = { index, lineNumber, removed: [], added: [] }));
      edit[kind].push(text);
    }
  }
  return edits;
}

function readTokens(tokens: readonly string[]): string {
  const words = verbalizeTokens(tokens);
  const text = words
    .slice(0, MAX_READ_WORD_COUNT)
    .map((word) => (word.length > MAX_READ_WORD_LENGTH ? 'a long value' : word))
    .join(' ');
  return words.length > MAX_READ_WORD_COUNT ? `${text}, and so on` : text;
}

function countEqualTokens(left: readonly string[], right: readonly string[]): number {
  const index = left.findIndex((token, tokenIndex) => token !== right[tokenIndex]);
  return index === -1 ? left.length : index;
}

/** Reads only the tokens that differ, after the word that precedes them: "timeout 30 becomes 60". */
function describeLineChange(oldLine: string, newLine: string): string {
  const oldTokens = tokenizeCode(oldLine);
  const newTokens = tokenizeCode(newLine);
  const start = countEqualTokens(oldTokens, newTokens);
  const suffixLength = countEqualTokens(
    oldTokens.slice(start).reverse(),
    newTokens.slice(start).reverse(),
  );
  const oldText = readTokens(oldTokens.slice(start, oldTokens.length - suffixLength));
  const newText = readTokens(newTokens.slice(start, newTokens.length - suffixLength));
  const previousWord = readTokens(oldTokens.slice(0, start).filter(isWordToken).slice(-1));
  const position = previousWord ? `after ${previousWord}` : 'at the start of a line';
  if (verbalizeTokens(oldTokens).join() === verbalizeTokens(newTokens).join()) {
    return `${oldTokens.join() === newTokens.join() ? 'spacing' : 'punctuation'} changes`;
  }
  if (oldText === '') return `adds ${newText} ${position}`;
  if (newText === '') return `removes ${oldText} ${position}`;
  return `${previousWord} ${oldText} becomes ${newText}`.trimStart();
}

function describeLines(verb: 'adds' | 'removes', lines: readonly string[]): string[] {
  if (lines.length === 0) return [];
  const texts = lines.slice(0, MAX_READ_LINE_COUNT).map((line) => readTokens(tokenizeCode(line)));
  const extent = lines.length > MAX_READ_LINE_COUNT ? ', starting with' : '';
  const content = texts.filter(Boolean).join('; ') || 'punctuation only';
  return [`${verb} ${formatCount(lines.length, 'line')}${extent}: ${content}`];
}

function describeEdit({ removed, added }: Edit): string[] {
  if (removed.length === added.length && added.length <= MAX_READ_LINE_COUNT) {
    return removed.map((line, index) => describeLineChange(line, added[index] ?? ''));
  }
  return [...describeLines('removes', removed), ...describeLines('adds', added)];
}

export function describeHunk({ heading, lines }: ReviewHunk): string[] {
  const edits = groupEdits(lines);
  if (edits.length === 0) return ['Only blank lines change.'];
  const sentences = edits.slice(0, MAX_READ_EDIT_COUNT).flatMap((edit) => {
    const precedingLines = [heading, ...lines.slice(0, edit.index).map(({ text }) => text)];
    const name = findEnclosingName(precedingLines, edit.removed[0] ?? edit.added[0] ?? '');
    const location = name === undefined ? `At line ${edit.lineNumber}` : `In ${name}`;
    return describeEdit(edit).map((text, index) => `${index === 0 ? location : 'Then'}, ${text}.`);
  });
  const omittedCount = edits.length - MAX_READ_EDIT_COUNT;
  return omittedCount > 0
    ? [...sentences, `And ${formatCount(omittedCount, 'more edit')} nearby.`]
    : sentences;
}

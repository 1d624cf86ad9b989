import { DIFF_PHRASES, type ChangeKind } from '../../locales/en/readout/diffs.ts';
import { MARKDOWN_PHRASES } from '../../locales/en/readout/markdown.ts';
import { createPathVerbalizer } from '../file-names.ts';
import { isWordToken, tokenizeCode, verbalizeTokens } from '../spoken-code.ts';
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

const listPaths = ({ path, oldPath }: ReviewFile): string[] => [path, oldPath ?? path];

function describeNamedFile(file: ReviewFile, verbalizePath: (path: string) => string): string {
  const name = verbalizePath(file.path);
  switch (file.status) {
    case 'added':
      return DIFF_PHRASES.addedFile(name, file.linesAdded);
    case 'deleted':
      return DIFF_PHRASES.deletedFile(name);
    case 'renamed':
      return DIFF_PHRASES.renamedFile(verbalizePath(file.oldPath ?? file.path), name, file);
    case 'modified':
      return DIFF_PHRASES.modifiedFile(name, file);
  }
}

export function describeFile(file: ReviewFile): string {
  return describeNamedFile(file, createPathVerbalizer(listPaths(file)));
}

export function describeFiles(files: readonly ReviewFile[]): string[] {
  const listedFiles = files.slice(0, MAX_LISTED_FILE_COUNT);
  const verbalizePath = createPathVerbalizer(listedFiles.flatMap(listPaths));
  const omittedCount = files.length - listedFiles.length;
  return [
    DIFF_PHRASES.changedFiles(files.length),
    ...listedFiles.map((file) => describeNamedFile(file, verbalizePath)),
    ...(omittedCount > 0 ? [DIFF_PHRASES.omittedFiles(omittedCount)] : []),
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

function readTokens(tokens: readonly string[], namesDelimiters = false): string {
  const words = verbalizeTokens(tokens, namesDelimiters);
  const text = words
    .slice(0, MAX_READ_WORD_COUNT)
    .map((word) => (word.length > MAX_READ_WORD_LENGTH ? MARKDOWN_PHRASES.longValue : word))
    .join(' ');
  return words.length > MAX_READ_WORD_COUNT ? DIFF_PHRASES.truncated(text) : text;
}

function countEqualTokens(left: readonly string[], right: readonly string[]): number {
  const index = left.findIndex((token, tokenIndex) => token !== right[tokenIndex]);
  return index === -1 ? left.length : index;
}

/** Reads only the tokens that differ, after the word that precedes them: "timeout 30 becomes 60". */
function describeLineChange(oldLine: string, newLine: string): string {
  const oldTokens = tokenizeCode(oldLine);
  const newTokens = tokenizeCode(newLine);
  const soundsEqual = (namesDelimiters: boolean): boolean =>
    verbalizeTokens(oldTokens, namesDelimiters).join() ===
    verbalizeTokens(newTokens, namesDelimiters).join();
  if (oldTokens.join() === newTokens.join()) return DIFF_PHRASES.spacingChange;
  if (soundsEqual(true)) return DIFF_PHRASES.punctuationChange;

  const start = countEqualTokens(oldTokens, newTokens);
  const suffixLength = countEqualTokens(
    oldTokens.slice(start).reverse(),
    newTokens.slice(start).reverse(),
  );
  const namesDelimiters = soundsEqual(false);
  const [oldText = '', newText = ''] = [oldTokens, newTokens].map((tokens) =>
    readTokens(tokens.slice(start, tokens.length - suffixLength), namesDelimiters),
  );
  const previousWord = readTokens(oldTokens.slice(0, start).filter(isWordToken).slice(-1));
  if (oldText === '') return DIFF_PHRASES.changedTokens('added', newText, previousWord);
  if (newText === '') return DIFF_PHRASES.changedTokens('removed', oldText, previousWord);
  return DIFF_PHRASES.replacement(previousWord, oldText, newText);
}

function describeLines(kind: ChangeKind, lines: readonly string[]): string[] {
  if (lines.length === 0) return [];
  const texts = lines.slice(0, MAX_READ_LINE_COUNT).map((line) => readTokens(tokenizeCode(line)));
  const content = texts.filter(Boolean).join('; ') || DIFF_PHRASES.punctuationOnly;
  return [DIFF_PHRASES.changedLines(kind, lines.length, content, lines.length > texts.length)];
}

function describeLineEdit({ removed, added }: Edit): string[] {
  if (removed.length === added.length && added.length <= MAX_READ_LINE_COUNT) {
    return removed.map((line, index) => describeLineChange(line, added[index] ?? ''));
  }
  return [...describeLines('removed', removed), ...describeLines('added', added)];
}

export function describeHunk({ heading, lines }: ReviewHunk): string[] {
  const edits = groupEdits(lines);
  if (edits.length === 0) return [DIFF_PHRASES.blankLinesOnly];
  const sentences = edits.slice(0, MAX_READ_EDIT_COUNT).flatMap((edit) => {
    const precedingLines = [heading, ...lines.slice(0, edit.index).map(({ text }) => text)];
    const name = findEnclosingName(precedingLines, edit.removed[0] ?? edit.added[0] ?? '');
    const location =
      name === undefined ? DIFF_PHRASES.atLine(edit.lineNumber) : DIFF_PHRASES.inDeclaration(name);
    return describeLineEdit(edit).map(
      (text, index) => `${index === 0 ? location : DIFF_PHRASES.sameLocation}, ${text}.`,
    );
  });
  const omittedCount = edits.length - MAX_READ_EDIT_COUNT;
  return omittedCount > 0 ? [...sentences, DIFF_PHRASES.omittedEdits(omittedCount)] : sentences;
}

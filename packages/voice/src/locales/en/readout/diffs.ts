import { describeLineCounts, formatCount } from '../format.ts';

interface LineCounts {
  linesAdded: number;
  linesRemoved: number;
}

const VERBS = { added: 'adds', removed: 'removes' };
export type ChangeKind = keyof typeof VERBS;

export const DIFF_PHRASES = {
  changedFiles: (fileCount: number): string => `${formatCount(fileCount, 'file')} changed.`,
  addedFile: (name: string, lineCount: number): string =>
    `New file ${name}${lineCount > 0 ? `, ${formatCount(lineCount, 'line')}` : ''}.`,
  deletedFile: (name: string): string => `${name} is deleted.`,
  renamedFile: (oldName: string, name: string, counts: LineCounts): string =>
    `${oldName} is renamed to ${name}: ${describeLineCounts(counts)}.`,
  modifiedFile: (name: string, counts: LineCounts): string =>
    `${name}: ${describeLineCounts(counts)}.`,
  omittedFiles: (fileCount: number): string => `And ${fileCount} more.`,

  atLine: (lineNumber: number): string => `At line ${lineNumber}`,
  inDeclaration: (name: string): string => `In ${name}`,
  sameLocation: 'Then',
  omittedEdits: (editCount: number): string => `And ${formatCount(editCount, 'more edit')} nearby.`,
  blankLinesOnly: 'Only blank lines change.',

  spacingChange: 'spacing changes',
  punctuationChange: 'punctuation changes',
  punctuationOnly: 'punctuation only',
  truncated: (text: string): string => `${text}, and so on`,
  replacement: (previousWord: string, oldText: string, newText: string): string =>
    `${previousWord} ${oldText} becomes ${newText}`.trimStart(),
  changedTokens: (kind: ChangeKind, text: string, previousWord: string): string =>
    `${VERBS[kind]} ${text} ${previousWord ? `after ${previousWord}` : 'at the start of a line'}`,
  changedLines: (kind: ChangeKind, lineCount: number, text: string, isPartial: boolean): string =>
    `${VERBS[kind]} ${formatCount(lineCount, 'line')}${isPartial ? ', starting with' : ''}: ${text}`,
};

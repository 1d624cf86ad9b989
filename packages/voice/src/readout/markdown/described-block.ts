import { capitalize } from '../../locales/en/format.ts';
import { LANGUAGE_NAMES, MARKDOWN_PHRASES } from '../../locales/en/readout/markdown.ts';
import { parseMarkdown } from './markdown-parser.ts';

const CODE_INDENT = 4;

/** A block that is described instead of read. Only its size is kept. */
export type DescribedBlock =
  | { kind: 'fence'; marker: string; column: number; info: string; lineCount: number }
  | { kind: 'indentedCode'; lineCount: number }
  | { kind: 'table'; columnCount: number; lineCount: number };

export function hasCodeIndent(line: string): boolean {
  return /^(?: {4}| {0,3}\t)/.test(line);
}

export function parseTableStart(headerLine: string, line: string): DescribedBlock | null {
  if (!headerLine.includes('|') || !/^[\s>|:-]+$/.test(line)) return null;
  const columnCount = parseMarkdown(`${headerLine.trim()}\n${line.trim()}`).filter(
    (token) => token.type === 'th_open',
  ).length;
  return columnCount === 0 ? null : { kind: 'table', columnCount, lineCount: 0 };
}

/** `closing` is the last line of `block`, and `outside` the first line after it. */
export function classifyLine(
  block: DescribedBlock,
  line: string,
): 'inside' | 'closing' | 'outside' {
  switch (block.kind) {
    case 'fence': {
      const [, indent = '', marker = ''] = /^([\s>]*)(`+|~+)\s*$/.exec(line) ?? [];
      const isClosing =
        marker.startsWith(block.marker) && indent.length < block.column + CODE_INDENT;
      return isClosing ? 'closing' : 'inside';
    }
    case 'indentedCode':
      return hasCodeIndent(line) ? 'inside' : 'outside';
    case 'table':
      return line.includes('|') ? 'inside' : 'outside';
  }
}

/** `info` is the text after a fence's marker, such as `ts title="a.ts"`. */
function findLanguageName(info: string): string | null {
  const tag = /^[a-z][a-z\d+#-]*(?![\w./])/.exec(info.trim().toLowerCase())?.[0];
  if (tag === undefined || ['text', 'txt', 'plaintext'].includes(tag)) return null;
  return LANGUAGE_NAMES.get(tag) ?? capitalize(tag);
}

export function describeBlock(block: DescribedBlock): string {
  if (block.kind === 'table') return MARKDOWN_PHRASES.table(block.lineCount, block.columnCount);
  const language = block.kind === 'fence' ? findLanguageName(block.info) : null;
  return MARKDOWN_PHRASES.codeBlock(language, block.lineCount);
}

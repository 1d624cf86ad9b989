import { parseMarkdown, type MarkdownToken } from '@voice-coding/voice';
import { createSpans, type MarkdownSpan } from './markdown-spans.ts';

export type TableRow = MarkdownSpan[][];

/** A list is a run of `listItem` blocks, so that a long list is parsed and rendered item by item. */
export type MarkdownBlock =
  | { kind: 'paragraph'; spans: MarkdownSpan[] }
  | { kind: 'heading'; level: number; spans: MarkdownSpan[] }
  | { kind: 'code'; language: string; text: string }
  | { kind: 'table'; rows: TableRow[] }
  | { kind: 'quote'; blocks: MarkdownBlock[] }
  | { kind: 'listItem'; ordinal: number | null; blocks: MarkdownBlock[] }
  | { kind: 'rule' };

/** An incomplete line can start a block and then turn out to continue the block before it. */
const UNSTABLE_BLOCK_COUNT = 2;
const LARGE_BLOCK_LENGTH = 2000;
/** A large block is parsed again once it has grown by this fraction, so its total cost is linear. */
const MIN_GROWTH_FRACTION = 1 / 128;
const LINE_ENDING = /\r\n?|\n/g;

function createBlock(token: MarkdownToken, sibling?: MarkdownBlock): MarkdownBlock | null {
  switch (token.type) {
    case 'paragraph_open':
      return { kind: 'paragraph', spans: [] };
    case 'heading_open':
      return { kind: 'heading', level: Number(token.tag.slice(1)), spans: [] };
    case 'fence':
    case 'code_block': {
      const language = /\S+/.exec(token.info)?.[0] ?? '';
      return { kind: 'code', language, text: token.content.replace(/\n$/, '') };
    }
    case 'table_open':
      return { kind: 'table', rows: [] };
    case 'blockquote_open':
      return { kind: 'quote', blocks: [] };
    case 'list_item_open': {
      const previousOrdinal = sibling?.kind === 'listItem' ? sibling.ordinal : null;
      const ordinal = Math.max(Number(token.info), (previousOrdinal ?? -1) + 1);
      return { kind: 'listItem', ordinal: token.info ? ordinal : null, blocks: [] };
    }
    case 'hr':
      return { kind: 'rule' };
    default:
      return null;
  }
}

/** Appends the top-level blocks of `markdown` to `blocks` and returns the first line index of each. */
function appendBlocks(blocks: MarkdownBlock[], markdown: string): number[] {
  const lineIndexes: number[] = [];
  const containers: MarkdownBlock[][] = [];
  for (const token of parseMarkdown(markdown)) {
    const siblings = containers.at(-1) ?? blocks;
    const lastBlock = siblings.at(-1);
    const block = createBlock(token, lastBlock);
    if (block) {
      siblings.push(block);
      if (siblings === blocks) lineIndexes.push(token.map?.[0] ?? 0);
      if ('blocks' in block) containers.push(block.blocks);
    } else if (token.type === 'blockquote_close' || token.type === 'list_item_close') {
      containers.pop();
    } else if (token.type === 'tr_open' && lastBlock?.kind === 'table') {
      lastBlock.rows.push([]);
    } else if (token.type === 'inline' && lastBlock) {
      const spans = createSpans(token.children ?? []);
      if (lastBlock.kind === 'table') lastBlock.rows.at(-1)?.push(spans);
      else if ('spans' in lastBlock) lastBlock.spans = spans;
    }
  }
  return lineIndexes;
}

function getLineOffset(text: string, lineIndex: number): number {
  const lineEnding = [...text.matchAll(LINE_ENDING)][lineIndex - 1];
  return lineEnding ? lineEnding.index + lineEnding[0].length : 0;
}

/**
 * Returns a parser for successive prefixes of one text. Each call parses only the last blocks;
 * the earlier ones keep their identity, so they are not rendered again either. While `isStreaming`,
 * the result can lack the latest characters of a very large block.
 */
export function createIncrementalParser(): (
  markdown: string,
  isStreaming?: boolean,
) => MarkdownBlock[] {
  let blocks: MarkdownBlock[] = [];
  let parsedLength = 0;
  let stableBlocks: MarkdownBlock[] = [];
  let stableLength = 0;

  return (markdown, isStreaming) => {
    const minGrowth = (parsedLength - stableLength - LARGE_BLOCK_LENGTH) * MIN_GROWTH_FRACTION;
    if (isStreaming && markdown.length - parsedLength < minGrowth) return blocks;
    parsedLength = markdown.length;
    blocks = [...stableBlocks];
    const unstableText = markdown.slice(stableLength);
    const lineIndexes = appendBlocks(blocks, unstableText);
    if (lineIndexes.length > UNSTABLE_BLOCK_COUNT) {
      stableBlocks = blocks.slice(0, -UNSTABLE_BLOCK_COUNT);
      stableLength += getLineOffset(unstableText, lineIndexes.at(-UNSTABLE_BLOCK_COUNT) ?? 0);
    }
    return blocks;
  };
}

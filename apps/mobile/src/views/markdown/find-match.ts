import type { MarkdownBlock } from './markdown-blocks.ts';
import type { MarkdownSpan } from './markdown-spans.ts';

interface TextMatch {
  /** How many of the terms occur. */
  termCount: number;
  /** The offset of the first occurrence, divided by the text's length. 0 without one. */
  offsetFraction: number;
}

/** A term comes from the Markdown source, so it can contain markup that the rendered text lacks. */
const normalizeText = (text: string): string =>
  text
    .toLowerCase()
    .replaceAll(/[*_~`]/g, '')
    .replaceAll(/\s+/g, ' ');

export function matchText(text: string, terms: readonly string[]): TextMatch {
  const normalizedText = normalizeText(text);
  const offsets = [...new Set(terms.map(normalizeText))]
    .map((term) => normalizedText.indexOf(term))
    .filter((offset) => offset >= 0);
  const offset = offsets.length > 0 ? Math.min(...offsets) : 0;
  return { termCount: offsets.length, offsetFraction: offset / Math.max(normalizedText.length, 1) };
}

const joinSpans = (spans: MarkdownSpan[]): string => spans.map(({ text }) => text).join('');

function getBlockText(block: MarkdownBlock): string {
  if ('spans' in block) return joinSpans(block.spans);
  if ('blocks' in block) return block.blocks.map(getBlockText).join(' ');
  if ('rows' in block) return block.rows.flat().map(joinSpans).join(' ');
  return 'text' in block ? block.text : '';
}

/** Returns the first of the blocks that contain the most `terms`, or `undefined` if there is no block. */
export function findMatchingBlock(
  blocks: readonly MarkdownBlock[],
  terms: readonly string[],
): (TextMatch & { block: MarkdownBlock; index: number }) | undefined {
  return blocks
    .map((block, index) => ({ block, index, ...matchText(getBlockText(block), terms) }))
    .sort((first, second) => second.termCount - first.termCount)[0];
}

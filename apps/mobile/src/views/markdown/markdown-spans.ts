import type { MarkdownToken } from '@voice-coding/voice';
import { parseFileReference, parseLinkTarget, type LinkTarget } from './link-target.ts';

export type SpanMark = 'strong' | 'em' | 's' | 'code';

export interface MarkdownSpan {
  text: string;
  marks: readonly SpanMark[];
  target: LinkTarget | null;
}

/** A word without the punctuation around it. */
const WORD = /[^\s("']\S*[^\s.,;:!?)"']/g;

/** In prose, only a word with a directory is a path, since `Node.js` is not one. */
function splitAtFilePaths(text: string, marks: readonly SpanMark[]): MarkdownSpan[] {
  const spans: MarkdownSpan[] = [];
  let offset = 0;
  for (const { 0: word, index } of text.includes('/') ? text.matchAll(WORD) : []) {
    const target = word.includes('/') ? parseFileReference(word) : null;
    if (!target) continue;
    spans.push({ text: text.slice(offset, index), marks, target: null });
    spans.push({ text: word, marks, target });
    offset = index + word.length;
  }
  return [...spans, { text: text.slice(offset), marks, target: null }];
}

/** Flattens the children of an `inline` token. An image becomes a link, so that nothing is fetched. */
export function createSpans(tokens: readonly MarkdownToken[]): MarkdownSpan[] {
  let marks: readonly SpanMark[] = [];
  let target: LinkTarget | null = null;

  function convertToken(token: MarkdownToken): MarkdownSpan[] {
    const text = token.content;
    switch (token.type) {
      case 'link_open':
      case 'link_close':
        target = parseLinkTarget(String(token.attrGet('href')));
        return [];
      case 'strong_open':
      case 'em_open':
      case 's_open':
        marks = [...marks, token.tag as SpanMark];
        return [];
      case 'strong_close':
      case 'em_close':
      case 's_close':
        marks = marks.slice(0, -1);
        return [];
      case 'softbreak':
      case 'hardbreak':
        return [{ text: '\n', marks, target }];
      case 'code_inline':
        return [{ text, marks: [...marks, 'code'], target: target ?? parseFileReference(text) }];
      case 'image': {
        const source = parseLinkTarget(String(token.attrGet('src')));
        return [{ text: text ? `Image: ${text}` : 'Image', marks, target: target ?? source }];
      }
      default:
        return target ? [{ text, marks, target }] : splitAtFilePaths(text, marks);
    }
  }

  return tokens.flatMap(convertToken).filter(({ text }) => text !== '');
}

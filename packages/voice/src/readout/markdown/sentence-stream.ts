import { MARKDOWN_PHRASES } from '../../locales/en/readout/markdown.ts';
import {
  classifyLine,
  describeBlock,
  hasCodeIndent,
  parseTableStart,
  type DescribedBlock,
} from './described-block.ts';
import { parseMarkdown } from './markdown-parser.ts';
import { createParagraphStream } from './paragraph-stream.ts';
import { getBoundaryAfter } from './sentence-boundary.ts';
import { createWordStream, splitAfterWords } from './word-stream.ts';

const TASK_MARKER = /^\[[ xX]\](?= )/;
const HEADING_UNDERLINE = /^=+\s*$/;
/** Agents write a heading as a bold line, often with no blank line after it. */
const BOLD_LINE = /^\*\*[^*]+\*\*:?\s*$/;
const LINK_DEFINITION = /^ {0,3}\[[^[\]]+\]: +<?(?:[a-z]+:\/\/|[./#])\S*(?: +["'(].*)?\s*$/;
const FENCE_MARKER = /```|~~~/;

function describeTaskMarker(marker: string): string {
  return marker === '[ ]' ? MARKDOWN_PHRASES.uncheckedTask : MARKDOWN_PHRASES.checkedTask;
}

/** Both functions return the sentences that the call completed. */
export interface SentenceStream {
  write: (chunk: string) => string[];
  end: () => string[];
}

/**
 * Converts streamed Markdown to sentences at linear cost. Each line's block syntax is parsed once:
 * at its first sentence boundary, or else at its end.
 */
export function createSentenceStream(): SentenceStream {
  const sentences: string[] = [];
  const paragraph = createParagraphStream((sentence) => sentences.push(sentence));
  let block: DescribedBlock | null = null;
  let line = '';
  /** A line with a pipe, held back until the next line shows whether it starts a table. */
  let headerCandidate = '';
  /** `buffered` waits for the line's end. In `paragraph` and `heading`, words go straight on. */
  let lineMode: 'undecided' | 'buffered' | 'paragraph' | 'heading' = 'undecided';
  let isInParagraph = false;
  let isInList = false;

  function endParagraph(): void {
    paragraph.end();
    isInParagraph = false;
  }

  function endBlock(): void {
    if (block) sentences.push(describeBlock(block));
    block = null;
  }

  function startsIndentedCode(text: string): boolean {
    return !isInParagraph && !isInList && hasCodeIndent(text) && text.trim() !== '';
  }

  function parseLine(text: string): 'paragraph' | 'heading' {
    const tokens = parseMarkdown(text.replace(/^[\s>]+/, ''));
    const [fence, listItem, heading, inline] = [
      'fence',
      'list_item_open',
      'heading_open',
      'inline',
    ].map((type) => tokens.find((token) => token.type === type));
    if (listItem) isInList = true;
    else if (/^\S/.test(text)) isInList = false;
    if (listItem ?? heading ?? !inline) endParagraph();

    if (fence) {
      const { markup: marker, info } = fence;
      block = { kind: 'fence', marker, info, column: text.indexOf(marker), lineCount: 0 };
    } else if (inline ?? listItem) {
      // The reply "42." parses as an empty list item.
      const content = inline?.content.replace(TASK_MARKER, describeTaskMarker) ?? text;
      for (const word of splitAfterWords(`${content} `)) paragraph.writeWord(word);
      isInParagraph = true;
    }
    return heading ? 'heading' : 'paragraph';
  }

  function readLine(text: string): void {
    const isSilent = HEADING_UNDERLINE.test(text) || LINK_DEFINITION.test(text);
    if (isSilent || parseLine(text) === 'heading' || BOLD_LINE.test(text)) endParagraph();
  }

  function releaseHeaderCandidate(): void {
    if (headerCandidate !== '') readLine(headerCandidate);
    headerCandidate = '';
  }

  function endBufferedLine(): void {
    const table = parseTableStart(headerCandidate, line);
    if (table) {
      endParagraph();
      headerCandidate = '';
      block = table;
      return;
    }
    releaseHeaderCandidate();
    if (block) {
      const position = classifyLine(block, line);
      if (position === 'inside') block.lineCount++;
      else endBlock();
      if (position !== 'outside') return;
    }
    if (startsIndentedCode(line)) block = { kind: 'indentedCode', lineCount: 1 };
    else if (line.includes('|') && !FENCE_MARKER.test(line)) headerCandidate = line;
    else readLine(line);
  }

  function bufferWord(word: string): void {
    const precedingText = line;
    line += word;
    if (word.endsWith('\n')) {
      endBufferedLine();
    } else if (block !== null || word.startsWith('|') || FENCE_MARKER.test(word)) {
      lineMode = 'buffered';
    } else if (lineMode === 'undecided' && getBoundaryAfter(word, precedingText) !== 'none') {
      releaseHeaderCandidate();
      lineMode = startsIndentedCode(line) ? 'buffered' : parseLine(line);
    }
  }

  const words = createWordStream((word) => {
    if (lineMode === 'paragraph' || lineMode === 'heading') paragraph.writeWord(word);
    else bufferWord(word);
    if (!word.endsWith('\n')) return;
    if (lineMode === 'heading') endParagraph();
    line = '';
    lineMode = 'undecided';
  });

  return {
    write(chunk) {
      words.write(chunk);
      return sentences.splice(0);
    },
    end() {
      words.end();
      releaseHeaderCandidate();
      endParagraph();
      endBlock();
      return sentences.splice(0);
    },
  };
}

export function getReadoutSentences(markdown: string): string[] {
  const stream = createSentenceStream();
  return [...stream.write(markdown), ...stream.end()];
}

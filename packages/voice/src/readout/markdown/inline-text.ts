import { MARKDOWN_PHRASES } from '../../locales/en/readout/markdown.ts';
import { abbreviateHashes, abbreviatePaths, describeUnreadableText } from '../abbreviations.ts';
import type { MarkdownToken } from './markdown-parser.ts';
import { getBoundaryAfter, startsWithCapital } from './sentence-boundary.ts';
import { splitAfterWords } from './word-stream.ts';

/** Follows punctuation inside a code span or a tag, so that it ends no sentence and forms no link. */
const WORD_JOINER = '\u2060';
/** The one emoji that is spoken: without it, a failed item in a list sounds like a passed one. */
const CROSS_MARK = /[❌✖✗✘]/gu;
const EMOJI = /\p{Extended_Pictographic}|\uFE0F|\u200D|\u20E3|✓/gu;
/** `[the docs][1]`, but not `matrix[row][column]` or `[a-z][0-9]`. Its definition may come later. */
const REFERENCE_LINK = /(?<![\w\])])!?\[(?=[^[\]]*\p{L}{3})([^[\]]+)\]\[[^[\]]*\]/gu;
const FOOTNOTE_MARKER = /\[\^\d+\](?!\u2060):?/g;
const ALERT_MARKER = /^\[!([A-Z]+)\]/;
const TAG = /<[!a-z][^<>]*>/gi;
const UNCLOSED_MARKUP = [
  /`/,
  /<[!a-z][^<>]*$/i,
  /\[[^[\]]*$|\]\([^()]*$/,
  /(?:^|[\s(])(?:\*{1,3}|_{1,2}(?!\w+__)|~~)[^\s*_./]/,
];

function maskPunctuation(code: string): string {
  return code.replace(/[.?!…\]](?!\w)/g, `$&${WORD_JOINER}`);
}

function getPlainText(token: MarkdownToken): string {
  switch (token.type) {
    case 'code_inline':
      return maskPunctuation(token.content);
    case 'softbreak':
    case 'hardbreak':
      return ' ';
    case 'image':
      return MARKDOWN_PHRASES.image(token.children?.map(getPlainText).join('') ?? '');
    default:
      return token.content;
  }
}

/** True if later text could still turn a marker in `tokens` into emphasis, code, a tag or a link. */
export function hasUnclosedMarkup(tokens: readonly MarkdownToken[]): boolean {
  const text = tokens.map((token) => (token.type === 'text' ? token.content : 'x')).join('');
  return UNCLOSED_MARKUP.some((pattern) => pattern.test(text));
}

function splitSentences(text: string): string[] {
  const words = splitAfterWords(text.replace(/\s+/g, ' '));
  const sentences: string[] = [];
  let sentence = '';
  words.forEach((word, index) => {
    const boundary = getBoundaryAfter(word, sentence);
    sentence += word;
    const nextWord = words[index + 1];
    const isLast =
      nextWord === undefined ||
      boundary === 'certain' ||
      (boundary === 'beforeCapital' && startsWithCapital(nextWord));
    if (!isLast) return;
    if (/[\p{L}\p{N}<>]/u.test(sentence)) sentences.push(sentence.trim());
    sentence = '';
  });
  return sentences;
}

/** Labels each struck-through sentence, which would otherwise sound valid. */
function joinTokens(tokens: readonly MarkdownToken[]): string {
  let text = '';
  let struckText = '';
  let strikeDepth = 0;
  for (const token of tokens) {
    if (token.tag === 's') strikeDepth += token.nesting;
    if (strikeDepth > 0) {
      struckText += getPlainText(token);
    } else if (token.type === 's_close') {
      text += splitSentences(struckText).map(MARKDOWN_PHRASES.struckText).join(' ');
      struckText = '';
    } else {
      text += getPlainText(token);
    }
  }
  return text;
}

export function getInlineSentences(tokens: readonly MarkdownToken[]): string[] {
  const text = describeUnreadableText(joinTokens(tokens))
    .replace(TAG, maskPunctuation)
    .replace(REFERENCE_LINK, '$1')
    .replace(FOOTNOTE_MARKER, '')
    .replace(ALERT_MARKER, '$1:')
    .replace(CROSS_MARK, MARKDOWN_PHRASES.crossMark)
    .replace(EMOJI, '');
  return splitSentences(text).map((sentence) =>
    abbreviateHashes(abbreviatePaths(sentence.replaceAll(WORD_JOINER, ''))),
  );
}

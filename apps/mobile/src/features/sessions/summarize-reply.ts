import { parseMarkdown, type MarkdownToken } from '@voice-coding/voice';

const EMOJI = /\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F/gu;
/** Such as "Perfect!", which most real replies start with. */
const OPENING_EXCLAMATION = /^\p{L}+! (?=\S)/u;

function getInlineText({ type, content }: MarkdownToken): string {
  if (type.endsWith('break')) return ' ';
  return type === 'text' || type === 'code_inline' ? content : '';
}

/** Returns a reply's prose in one line, without markup, headings, code blocks and emoji. */
export function summarizeReply(markdown: string): string {
  return parseMarkdown(markdown)
    .filter((_token, index, tokens) => tokens[index - 1]?.type !== 'heading_open')
    .map(({ children }) => (children ?? []).map(getInlineText).join(''))
    .join(' ')
    .replaceAll(EMOJI, '')
    .replaceAll(/\s+/g, ' ')
    .trim()
    .replace(OPENING_EXCLAMATION, '');
}

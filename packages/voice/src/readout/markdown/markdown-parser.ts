import MarkdownIt, { type StateBlock, type StateInline, type Token } from 'markdown-it';

export type MarkdownToken = Token;

/** Code that agents write without backticks and that CommonMark would consume as markup. */
const BARE_CODE = new RegExp(
  [
    /__[a-z][a-z\d]*(?:_[a-z\d]+)*__/, // __init__.py
    /__[A-Z]+(?:_[A-Z]+)*__/, // __DEV__
    /\*\*\/(?=\*)|(?<=\/)\*{1,2}(?=\/)|\*(?=\.\w)/, // src/**/*.ts
    /(?<=\d)\*{1,2}(?=\d)/, // 2*3*4
    /(?<=\w)\*(?=\w)/, // width*height*depth
    /\*{1,2}(?=(?:kw)?args[,):])/, // f(*args, **kwargs)
    /\\(?<=\b[A-Za-z]:\\\S{0,260})/, // C:\app\.env
    /<(?!https?:\/\/)/, // <svg:rect>, which is a valid autolink
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'y',
);

function tokenizeBareCode(state: StateInline, isSilent: boolean): boolean {
  BARE_CODE.lastIndex = state.pos;
  const code = BARE_CODE.exec(state.src)?.[0];
  if (code === undefined || state.pos + code.length > state.posMax) return false;
  if (!isSilent) state.pending += code;
  state.pos += code.length;
  return true;
}

/** Six lists, at two token levels each. A phone has no width for more. */
const MAX_BLOCK_LEVEL = 12;

/** Makes each line past `MAX_BLOCK_LEVEL` a paragraph. At its own limit, markdown-it drops all further text. */
function tokenizeDeepLine(state: StateBlock, lineIndex: number): boolean {
  if (state.level <= MAX_BLOCK_LEVEL) return false;
  state.line = lineIndex + 1;
  state.push('paragraph_open', 'p', 1).map = [lineIndex, state.line];
  const inline = state.push('inline', '', 0);
  inline.content = state.getLines(lineIndex, state.line, state.blkIndent, false).trim();
  inline.children = [];
  state.push('paragraph_close', 'p', -1);
  return true;
}

// Without reference links, a block parses the same whatever is streamed after it.
const parser = new MarkdownIt({ html: false, linkify: true }).disable('reference');
parser.linkify.set({ fuzzyEmail: false }).add('//', null);
parser.block.ruler.before('table', 'deep_line', tokenizeDeepLine);
parser.inline.ruler.before('escape', 'bare_code', tokenizeBareCode);

/** The Markdown dialect of bubbles and readouts: tags stay text, and only URLs with a scheme are links. */
export function parseMarkdown(markdown: string): MarkdownToken[] {
  return parser.parse(markdown, {});
}

export function parseInlineMarkdown(markdown: string): MarkdownToken[] {
  return parser.parseInline(markdown, {})[0]?.children ?? [];
}

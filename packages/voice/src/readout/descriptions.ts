import { formatCount } from '../locales/en/format.ts';

const LANGUAGE_NAMES = new Map(
  Object.entries({
    TypeScript: ['ts', 'tsx', 'mts', 'typescript'],
    JavaScript: ['js', 'jsx', 'mjs', 'cjs', 'javascript'],
    Python: ['py'],
    Ruby: ['rb'],
    Rust: ['rs'],
    Kotlin: ['kt'],
    Go: ['golang'],
    Shell: ['sh', 'bash', 'zsh', 'console'],
    Markdown: ['md'],
    'C++': ['cpp'],
    'C#': ['cs', 'csharp'],
    JSON: ['json', 'jsonc'],
    YAML: ['yaml', 'yml'],
    HTML: ['html'],
    CSS: ['css'],
    SQL: ['sql'],
    XML: ['xml'],
    PHP: ['php'],
  }).flatMap(([name, tags]) => tags.map((tag) => [tag, name] as const)),
);

/** `info` is the text after a fence's marker, such as `ts title="a.ts"`. */
export function describeCodeBlock(info: string, lineCount: number): string {
  const tag = /^[a-z][a-z\d+#-]*(?![\w./])/.exec(info.trim().toLowerCase())?.[0];
  const lines = formatCount(lineCount, 'line');
  if (tag === undefined || ['text', 'txt', 'plaintext'].includes(tag)) return `Code, ${lines}`;
  return `${LANGUAGE_NAMES.get(tag) ?? tag.charAt(0).toUpperCase() + tag.slice(1)} code, ${lines}`;
}

export function describeTable(rowCount: number, columnCount: number): string {
  return `Table, ${formatCount(rowCount, 'row')}, ${formatCount(columnCount, 'column')}`;
}

const URL_PATTERN =
  /\b(?:[a-z][a-z\d+]{1,15}:\/\/(?:[^\s/@]{1,200}@)?(?:www\.)?|www\.)([\w.-]*\w)(?:[^\s<>"]*[\w/=#])?/gi;
const OPAQUE_VALUE = /[!-~]{200,}/g;

/** Replaces what cannot be followed by ear: URLs, and encoded or minified data. */
export function describeUnreadableText(text: string): string {
  return text.replace(URL_PATTERN, 'a link to $1').replace(OPAQUE_VALUE, 'a long value');
}

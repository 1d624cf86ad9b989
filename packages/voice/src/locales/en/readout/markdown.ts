import { formatCount } from '../format.ts';

/** By the tag of a code fence. */
export const LANGUAGE_NAMES = new Map(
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

export const MARKDOWN_PHRASES = {
  codeBlock: (language: string | null, lineCount: number): string =>
    `${language === null ? 'Code' : `${language} code`}, ${formatCount(lineCount, 'line')}`,
  table: (rowCount: number, columnCount: number): string =>
    `Table, ${formatCount(rowCount, 'row')}, ${formatCount(columnCount, 'column')}`,
  image: (altText: string): string => (altText === '' ? 'Image' : `Image: ${altText}`),
  link: (host: string): string => `a link to ${host}`,
  struckText: (text: string): string => `(crossed out: ${text})`,
  checkedTask: 'Done:',
  uncheckedTask: 'To do:',
  crossMark: '(cross mark)',
  longValue: 'a long value',
};

/** Never ends a sentence. */
export const ABBREVIATION = /^(?:e\.g|i\.e|vs|cf|approx|incl|resp|esp|fig|mrs?|dr|prof|st)\.$/i;
/** Ends a sentence only before a capital. */
export const TRAILING_ABBREVIATION = /^(?:etc|al|inc|ltd|(?:[a-z]\.)+[a-z])\.$/i;

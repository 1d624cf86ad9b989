import { getFileName } from '../file-names.ts';

const MAX_NAME_WORD_COUNT = 3;

const HERE_DOCUMENT = /(?<!<)<<-? ?['"]?(\w+)['"]?(.*)(?:[^]*?^\t*\1$|[^]*)/gm;
const QUOTED_TEXT = /\\[^]|'[^']*'?|"(?:\\[^]|[^"\\])*"?/g;
const SEPARATOR = /&&|\|\||[;\n]/;
const SETUP_OR_KEYWORD = /^(?:cd|source|\.|export|set|echo|for|done|fi|#.*)$/;
/** The path after one of these words is part of the name. */
const SCRIPT_RUNNER = /^(?:run|python3?|node|tsx|(?:ba)?sh)$/;
const COMMAND_PREFIX = /^(?:[\s({!]|(?:if|then|else|do|while)\s|\w+=\S*)+/;

/**
 * Returns short names, such as `npm test`, for the commands of a line that has already run and
 * therefore has no parsed form. The names are approximate, so no decision may rest on them.
 */
export function listCommandNames(commandLine: string): string[] {
  const segments = commandLine
    .replace(HERE_DOCUMENT, '<$2')
    .replace(QUOTED_TEXT, (text) => (text === '\\\n' ? ' ' : '"'))
    .split(SEPARATOR);
  const names = segments.flatMap((segment) => {
    const [program = '', ...args] = segment.replace(COMMAND_PREFIX, '').split(/[\s)]+/);
    if (!/\w/.test(program) || SETUP_OR_KEYWORD.test(program)) return [];
    const words = [program, ...args.filter((argument) => argument !== '-m')];
    const endIndex = [...words, ''].findIndex((word, index) => {
      const pattern = SCRIPT_RUNNER.test(words[index - 1] ?? '')
        ? /^[\w./][\w:./-]*$/
        : /^\w[\w:-]*$/;
      return index > 0 && !pattern.test(word);
    });
    return words
      .slice(0, Math.min(endIndex, MAX_NAME_WORD_COUNT))
      .map(getFileName)
      .join(' ')
      .trim();
  });
  return [...new Set(names)];
}

import {
  DELIMITER_NAMES,
  HYPHEN_NAME,
  NAME_SYMBOLS,
  OPERATOR_NAMES,
  SHELL_OPERATORS,
} from '../locales/en/readout/symbols.ts';

const CODE_TOKEN = new RegExp(
  [
    /\d+(?:\.\d+)+/u,
    // A word keeps its inner hyphens, and the period that ends a sentence.
    /[\p{L}\p{N}_$]+(?:-\p{L}[\p{L}\p{N}_]*)*(?:\.(?=['"`]?(?:[\s,;)]|$)))?/u,
    /\.\.?\/|(?<![:\w*])\/[/*]|(?<![\w/*])\*\//u,
    /[=!]==?|[<>+-]=|[=-]>|&&|\|\||\?\?|\S/u,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gu',
);

function replaceSymbols(text: string, symbols: typeof NAME_SYMBOLS): string {
  return symbols
    .reduce((result, [pattern, name]) => result.replace(pattern, name), text.trim())
    .replace(/\s+/g, ' ')
    .replaceAll(' ,', ',')
    .trim();
}

/** Names the symbols of the paths and arguments in `text`, which synthesizers would skip. */
export function verbalizeNames(text: string): string {
  return replaceSymbols(text, NAME_SYMBOLS);
}

/** Reads a command line verbatim. */
export function verbalizeCommand(command: string): string {
  return replaceSymbols(command, [...SHELL_OPERATORS, ...NAME_SYMBOLS]);
}

export function tokenizeCode(code: string): string[] {
  return code.match(CODE_TOKEN) ?? [];
}

export function isWordToken(token: string): boolean {
  return /[\p{L}\p{N}]/u.test(token);
}

/** Names the operators. Brackets, quotes and separators are left out unless `namesDelimiters`. */
export function verbalizeTokens(tokens: readonly string[], namesDelimiters = false): string[] {
  return tokens.flatMap((token) => {
    if (isWordToken(token)) return token.replaceAll('-', ` ${HYPHEN_NAME} `).replace(/\.$/, '');
    const delimiterName = namesDelimiters ? DELIMITER_NAMES.get(token) : undefined;
    return OPERATOR_NAMES.get(token) ?? delimiterName ?? [];
  });
}

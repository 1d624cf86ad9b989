/** Synthesizers skip most symbols, and a skipped one can change what a command does. */
const SHELL_SYMBOLS: [RegExp, string][] = [
  [/\\\n/g, ' '],
  [/&&/g, ', and then '],
  [/\|\|/g, ', or else '],
  [/\|/g, ', pipe to '],
  [/[;\n]+/g, ', then '],
  [/2>&1/g, ' with its errors '],
  [/>>/g, ', append to '],
  [/>/g, ', write to '],
  [/<+/g, ', input from '],
  [/&/g, ' ampersand '],
  [/\$\(/g, ' the output of '],
  [/`/g, ' backtick '],
  [/\$/g, ' dollar '],
  [/~/g, ' tilde '],
  [/\*/g, ' star '],
  [/(?<=^|\s)--/g, 'dash dash '],
  [/(?<=^|\s)-/g, 'dash '],
  [/\//g, ' slash '],
  [/(?<=^|[\s.])\.|\.(?=\s|$)/g, ' dot '],
];

const OPERATOR_NAMES = new Map(
  Object.entries({
    '===': 'triple equals',
    '!==': 'strictly not equals',
    '==': 'double equals',
    '!=': 'not equals',
    '<=': 'less than or equal',
    '>=': 'greater than or equal',
    '+=': 'plus equals',
    '-=': 'minus equals',
    '=>': 'arrow',
    '&&': 'and',
    '||': 'or',
    '??': 'double question mark',
    '=': 'equals',
    '<': 'less than',
    '>': 'greater than',
    '+': 'plus',
    '-': 'minus',
    '*': 'star',
    '/': 'slash',
    '%': 'percent',
    '!': 'not',
    '?': 'question mark',
    '&': 'ampersand',
    '|': 'pipe',
  }),
);

const CODE_TOKEN =
  /\d+(?:\.\d+)+|[\p{L}\p{N}_$]+|\/[/*]+|\*\/|[=!]==?|[<>+-]=|=>|&&|\|\||\?\?|\S/gu;

export function verbalizeCommand(command: string): string {
  return SHELL_SYMBOLS.reduce((text, [symbol, name]) => text.replace(symbol, name), command.trim())
    .replace(/\s+/g, ' ')
    .replaceAll(' ,', ',')
    .trim();
}

export function tokenizeCode(code: string): string[] {
  return code.match(CODE_TOKEN) ?? [];
}

export function isWordToken(token: string): boolean {
  return /[\p{L}\p{N}]/u.test(token);
}

/** Names the operators, and leaves out brackets, quotes and other punctuation. */
export function verbalizeTokens(tokens: readonly string[]): string[] {
  return tokens.flatMap((token) =>
    isWordToken(token) ? token : (OPERATOR_NAMES.get(token) ?? []),
  );
}

export function getFileName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

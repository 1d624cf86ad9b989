type SymbolNames = readonly (readonly [pattern: RegExp, name: string])[];

/** The symbols in a path or an argument. A dot inside a name is left to the synthesizer. */
export const NAME_SYMBOLS: SymbolNames = [
  [/\$\((?:([^()]*)\))?/g, ' the output of $1 '],
  [/`/g, ' backtick '],
  [/\$/g, ' dollar '],
  [/~/g, ' tilde '],
  [/\*/g, ' star '],
  [/(?<=^|\s)--/g, 'dash dash '],
  [/(?<=^|\s)-/g, 'dash '],
  [/\//g, ' slash '],
  [/(?<=^|[\s.])\.|\.(?=\s|$)/g, ' dot '],
  [/…/g, ' and more '],
];

export const SHELL_OPERATORS: SymbolNames = [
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
];

/** The hyphen inside a name, such as `task-number`. */
export const HYPHEN_NAME = 'dash';

/** Always spoken in source code. */
export const OPERATOR_NAMES = new Map(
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
    '->': 'arrow',
    '&&': 'and',
    '||': 'or',
    '??': 'double question mark',
    '../': 'dot dot slash',
    './': 'dot slash',
    '.': 'dot',
    '=': 'equals',
    '<': 'less than',
    '>': 'greater than',
    '+': 'plus',
    '-': 'minus',
    '*': 'star',
    '/': 'slash',
    '\\': 'backslash',
    '%': 'percent',
    '!': 'not',
    '?': 'question mark',
    '&': 'ampersand',
    '|': 'pipe',
    '~': 'tilde',
    '^': 'caret',
    '@': 'at',
    '#': 'hash',
    $: 'dollar',
    '//': 'comment',
    '/*': 'comment',
  }),
);

/** Spoken only where a change consists of nothing else. */
export const DELIMITER_NAMES = new Map(
  Object.entries({
    '(': 'open parenthesis',
    ')': 'close parenthesis',
    '[': 'open bracket',
    ']': 'close bracket',
    '{': 'open brace',
    '}': 'close brace',
    ',': 'comma',
    ':': 'colon',
    ';': 'semicolon',
    "'": 'quote',
    '"': 'quote',
    '`': 'backtick',
    '*/': 'end of comment',
  }),
);

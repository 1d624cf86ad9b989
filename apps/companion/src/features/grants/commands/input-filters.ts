interface FilterSyntax {
  /** Options that are complete in one word. */
  flags: RegExp;
  /** Options that take the next word, which is never a file name. */
  valueOptions?: RegExp;
  /** Any further operand would name a file. */
  maxOperandCount?: number;
}

const HEAD: FilterSyntax = {
  flags: /^(?:-[nc]?[+-]?\d+|--(?:lines|bytes)=[+-]?\d+)$/,
  valueOptions: /^-[nc]$/,
};
const GREP: FilterSyntax = {
  flags: /^(?:-[EFPivwxcnoqas]+|-[ABCm]\d+|--colou?r(?:=\w+)?|--line-buffered)$/,
  valueOptions: /^-[ABCme]$/,
  maxOperandCount: 1,
};

const FILTERS = new Map<string, FilterSyntax>([
  ['head', HEAD],
  ['tail', HEAD],
  ['grep', GREP],
  ['egrep', GREP],
  ['cat', { flags: /^-[nsv]+$/ }],
  ['wc', { flags: /^-[clmw]+$/ }],
  ['uniq', { flags: /^-[cdiu]+$/ }],
  ['sort', { flags: /^(?:-[bfhnruV]+|-k[\d.,nr]+|-t.)$/, valueOptions: /^-[kt]$/ }],
  ['cut', { flags: /^(?:-[bcf][\d,-]+|-d.|-s)$/, valueOptions: /^-[bcdf]$/ }],
  ['tr', { flags: /^-[cds]+$/, maxOperandCount: 2 }],
]);

/** Whether `words` is a command that opens no file and only transforms its standard input. */
export function isInputFilter([program = '', ...args]: string[]): boolean {
  const syntax = FILTERS.get(program);
  if (!syntax) return false;
  // After `grep -e`, the first operand is a file too.
  let remainingOperandCount = args.includes('-e') ? 0 : (syntax.maxOperandCount ?? 0);
  const remainingArgs = args.values();
  for (const word of remainingArgs) {
    if (syntax.valueOptions?.test(word)) remainingArgs.next();
    else if (word.startsWith('-') ? !syntax.flags.test(word) : remainingOperandCount-- === 0)
      return false;
  }
  return true;
}

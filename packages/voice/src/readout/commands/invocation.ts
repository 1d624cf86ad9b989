/** One program and its arguments, without the wrappers before it. */
export interface Invocation {
  program: string;
  args: string[];
  /** The content of a here-document or here-string. */
  inputText: string | undefined;
  hasPipedInput: boolean;
  /** A pipe or a substitution passes its output to another command. */
  isOutputUsed: boolean;
  formatPath: (path: string) => string;
}

/** Returns a clause, or `undefined` if the arguments are better read as written. */
export type Describer = (invocation: Invocation) => string | undefined;

export interface ParsedArguments {
  operands: string[];
  /** `names` are separated by spaces, such as `-f --force`. */
  hasOption: (names: string) => boolean;
  hasOnlyOptions: (names: string) => boolean;
  getValues: (names: string) => string[];
}

/** Returns the one of `names` that `option` is or abbreviates, as `--amen` does `--amend`. */
function findOptionName(option: string, names: string[]): string | undefined {
  if (names.includes(option)) return option;
  return /^--./.test(option) ? names.find((name) => name.startsWith(option)) : undefined;
}

/** Parses as getopt_long does. `valueOptionNames` are the options that take a value. */
export function parseArguments(args: readonly string[], valueOptionNames = ''): ParsedArguments {
  const valueOptions = valueOptionNames.split(' ');
  const options: { name: string; value?: string }[] = [];
  const operands: string[] = [];

  for (let index = 0; index < args.length; index++) {
    const argument = args[index] ?? '';
    if (argument === '--') {
      operands.push(...args.slice(index + 1));
      break;
    }
    if (argument.startsWith('--')) {
      const [option = '', ...valueParts] = argument.split('=');
      const name = findOptionName(option, valueOptions) ?? option;
      const takesNext = valueParts.length === 0 && valueOptions.includes(name);
      options.push({ name, value: takesNext ? args[++index] : valueParts.join('=') });
    } else if (/^-./.test(argument)) {
      for (let offset = 1; offset < argument.length; offset++) {
        const name = `-${argument.charAt(offset)}`;
        const takesValue = valueOptions.includes(name);
        options.push({
          name,
          value: takesValue ? argument.slice(offset + 1) || args[++index] : '',
        });
        if (takesValue) break;
      }
    } else {
      operands.push(argument);
    }
  }

  function filterOptions(names: string): typeof options {
    const candidates = names.split(/\s+/);
    return options.filter(({ name }) =>
      valueOptions.includes(name) ? candidates.includes(name) : findOptionName(name, candidates),
    );
  }

  return {
    operands,
    hasOption: (names) => filterOptions(names).length > 0,
    hasOnlyOptions: (names) => filterOptions(names).length === options.length,
    getValues: (names) => filterOptions(names).map(({ value = '' }) => value),
  };
}

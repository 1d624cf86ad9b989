import {
  CONSEQUENTIAL_CODE,
  FILE_PHRASES,
  SHELL_PHRASES,
} from '../../locales/en/readout/commands.ts';
import { parseArguments, type Describer } from './invocation.ts';

const SHELL_NAME = /^(?:ba|da|k|z)?sh$/;

const INTERPRETERS = [
  { name: /^python[\d.]*$/, language: 'Python', codeOptions: '-c' },
  { name: /^(?:node|bun)$/, language: 'JavaScript', codeOptions: '-e --eval -p --print' },
  { name: /^(?:tsx|ts-node)$/, language: 'TypeScript', codeOptions: '-e --eval' },
  { name: /^ruby$/, language: 'Ruby', codeOptions: '-e', inPlaceOption: '-i' },
  { name: /^perl$/, language: 'Perl', codeOptions: '-e -E', inPlaceOption: '-i' },
  { name: /^php$/, language: 'PHP', codeOptions: '-r' },
  { name: SHELL_NAME, language: 'shell', codeOptions: '-c' },
];

export function countLines(text: string): number {
  return text.trim().split('\n').length;
}

/** Describes an interpreter whose code is in an argument or its input. */
export const describeInlineCode: Describer = (invocation) => {
  const { program, args, inputText, hasPipedInput, formatPath } = invocation;
  const interpreter = INTERPRETERS.find(({ name }) => name.test(program));
  if (!interpreter) return undefined;
  const { language, codeOptions, inPlaceOption = '' } = interpreter;
  // Options after a script or a module belong to it, as in `python -m pytest -c pytest.ini`.
  const operandIndex = args.findIndex((argument) => !argument.startsWith('-'));
  const leadingOptions = operandIndex === -1 ? args : args.slice(0, operandIndex);
  const hasCodeOption = parseArguments(leadingOptions, codeOptions).hasOption(codeOptions);
  const readsInput = operandIndex === -1 || leadingOptions.some((option) => /^-s?$/.test(option));
  if (!hasCodeOption && !readsInput) return undefined;

  const { operands, hasOption, getValues } = parseArguments(args, codeOptions);
  const code = hasCodeOption ? getValues(codeOptions).join('\n') : inputText;
  if (code === undefined) return hasPipedInput ? SHELL_PHRASES.runInput(language) : undefined;
  // The parser lists the commands of shell code after the shell. Its operands become `$0`, `$1`.
  if (SHELL_NAME.test(program)) return operands.length === 0 ? SHELL_PHRASES.startShell : undefined;
  const calls = [...new Set(code.match(CONSEQUENTIAL_CODE))];
  const script = SHELL_PHRASES.script(language, countLines(code), calls);
  return hasOption(inPlaceOption)
    ? FILE_PHRASES.rewrite(operands.map(formatPath), script)
    : SHELL_PHRASES.run(script);
};

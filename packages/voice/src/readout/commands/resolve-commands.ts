import type { SimpleCommand } from '@voice-coding/protocol';
import { OPERAND_PHRASES } from '../../locales/en/readout/commands.ts';
import { parseArguments, type Invocation } from './invocation.ts';
import { formatPath, type PathContext } from './operands.ts';

/** A program in any other directory only shares its name with the system's. */
const SYSTEM_DIRECTORY = /^(?:\/usr(?:\/local)?|\/opt\/homebrew)?\/s?bin\//;

/** A simple command, split at its wrappers. */
export interface ResolvedCommand {
  command: SimpleCommand;
  wrappers: Invocation[];
  invocation: Invocation;
}

/** Puts a phrase in place of the operands that `find` or `xargs` supplies at run time. */
function insertSuppliedOperands(
  args: string[],
  { constructs }: SimpleCommand,
  wrappers: Invocation[],
): string[] {
  const replacePlaceholder = (placeholder: string, phrase: string): string[] =>
    args.map((argument) => argument.replaceAll(placeholder, phrase));
  const { findResult, xargsInput } = OPERAND_PHRASES;
  const xargs = wrappers.find(({ program }) => program === 'xargs');
  if (xargs) {
    const [placeholder] = parseArguments(xargs.args, '-I -J').getValues('-I -J');
    return placeholder ? replacePlaceholder(placeholder, xargsInput) : [...args, xargsInput];
  }
  if (constructs.includes('findAction')) return replacePlaceholder('{}', findResult);
  return constructs.includes('inlineScript') ? replacePlaceholder('{}', xargsInput) : args;
}

export function resolveCommands(
  commands: readonly SimpleCommand[],
  pathContext: PathContext,
): ResolvedCommand[] {
  return commands.map((command, commandIndex) => {
    const { words, wrappedProgramIndexes, redirections, operator, constructs } = command;
    const nextCommand = commands
      .slice(commandIndex + 1)
      .find((candidate) => !candidate.constructs.includes('substitution'));

    function createInvocation(startIndex = 0, endIndex?: number): Invocation {
      const [path = '', ...args] = words.slice(startIndex, endIndex).map(({ text }) => text);
      return {
        program: path.replace(SYSTEM_DIRECTORY, ''),
        args,
        inputText: undefined,
        hasPipedInput: operator === '|',
        isOutputUsed: constructs.includes('substitution') || nextCommand?.operator === '|',
        formatPath: (text) => formatPath(text, pathContext),
      };
    }

    const wrappers = wrappedProgramIndexes.map((endIndex, index) =>
      createInvocation(wrappedProgramIndexes[index - 1], endIndex),
    );
    const invocation = createInvocation(wrappedProgramIndexes.at(-1));
    const args = insertSuppliedOperands(invocation.args, command, wrappers);
    const inputText = redirections.filter(({ type }) => type === 'text').at(-1)?.target.text;
    return { command, wrappers, invocation: { ...invocation, args, inputText } };
  });
}

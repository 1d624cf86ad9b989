import type { Approval } from '@voice-coding/protocol';
import {
  OPERAND_PHRASES,
  SEQUENCE_PHRASES,
  SHELL_PHRASES,
} from '../../locales/en/readout/commands.ts';
import { describeSimpleCommand, listFileRedirections } from './describe-simple-command.ts';
import { describeStagedCommit } from './git.ts';
import { parseArguments } from './invocation.ts';
import { createPathContext, formatPath } from './operands.ts';
import { resolveCommands, type ResolvedCommand } from './resolve-commands.ts';

const FILTER_NAME = /^(?:head|tail|[ef]?grep|wc|cut|tr|jq|sort|uniq|column|nl)$/;

interface Step {
  clause: string;
  /** It runs only if the preceding step fails. */
  isAlternative: boolean;
  filterNames: Set<string>;
}

/** True if the program and its arguments are all that there is to describe. */
function isPlain({ command, wrappers }: ResolvedCommand): boolean {
  const modifiers = [...wrappers, ...command.assignments, ...listFileRedirections(command)];
  return modifiers.length === 0 && !command.constructs.includes('remoteScript');
}

function isFilter(resolvedCommand: ResolvedCommand): boolean {
  const { program, args, hasPipedInput } = resolvedCommand.invocation;
  if (!hasPipedInput || !FILTER_NAME.test(program) || !isPlain(resolvedCommand)) return false;
  const { operands, hasOption } = parseArguments(args);
  // These two can write a file.
  if (program === 'sort') return !hasOption('-o --output');
  return program !== 'uniq' || operands.length === 0;
}

/** The parser has put the text of `"$(cat <<EOF … EOF)"` into the word that contains it. */
function isInlinedText(resolvedCommand: ResolvedCommand, commands: ResolvedCommand[]): boolean {
  const { command, invocation } = resolvedCommand;
  const text = invocation.inputText?.trimEnd();
  return (
    invocation.program === 'cat' &&
    command.constructs.at(-1) === 'substitution' &&
    isPlain(resolvedCommand) &&
    commands.some((other) => other.command.words.some((word) => word.text === text))
  );
}

/** Returns the commands that run after a subshell has ended, and with it the effect of its `cd`. */
function findDirectoryResets(commands: ResolvedCommand[]): Set<ResolvedCommand> {
  const resets = new Set<ResolvedCommand>();
  let subshellDepths: number[] = [];
  for (const resolvedCommand of commands) {
    const { constructs, sharedConstructCount } = resolvedCommand.command;
    if (subshellDepths.some((depth) => depth > sharedConstructCount)) resets.add(resolvedCommand);
    subshellDepths = subshellDepths.filter((depth) => depth <= sharedConstructCount);
    if (resolvedCommand.invocation.program !== 'cd') continue;
    const isSubshell = constructs.map(
      (name) => !['loop', 'conditional', 'function'].includes(name),
    );
    subshellDepths.push(isSubshell.lastIndexOf(true) + 1);
  }
  return resets;
}

/**
 * Describes a command approval from its parsed command, as written clauses that continue each
 * other: `['run npm test', 'then delete build']`. Empty for any other approval.
 */
export function describeCommand({
  action,
  workDir,
}: Pick<Approval, 'action' | 'workDir'>): string[] {
  if (action.type !== 'command' || action.parsedCommand.commands.length === 0) return [];
  const { parsedCommand, sessionDirectory = workDir } = action;
  const pathContext = createPathContext(parsedCommand.commands, workDir, sessionDirectory);
  const allCommands = resolveCommands(parsedCommand.commands, pathContext);
  const directoryResets = findDirectoryResets(allCommands);
  const steps: Step[] = [];
  let hasDirectoryReset = false;
  let previous: ResolvedCommand | undefined;

  function addStep(clause: string, isAlternative = false): void {
    if (clause === '') return;
    if (hasDirectoryReset) {
      hasDirectoryReset = false;
      addStep(SHELL_PHRASES.changeDirectory(OPERAND_PHRASES.previousDirectory));
    }
    steps.push({ clause, isAlternative, filterNames: new Set() });
  }

  if (workDir !== sessionDirectory)
    addStep(SHELL_PHRASES.changeDirectory(formatPath(workDir, pathContext)));
  for (const current of allCommands) {
    hasDirectoryReset ||= directoryResets.has(current);
    if (isInlinedText(current, allCommands)) continue;
    const { command, invocation } = current;
    const isAlternative = command.operator === '||';
    const lastStep = steps.at(-1);
    const stagedCommit =
      previous && !isAlternative && !hasDirectoryReset && isPlain(previous) && isPlain(current)
        ? describeStagedCommit(previous.invocation, invocation)
        : undefined;
    if (lastStep && stagedCommit) lastStep.clause = stagedCommit;
    else if (lastStep && isFilter(current)) lastStep.filterNames.add(invocation.program);
    else addStep(describeSimpleCommand(current), isAlternative);
    previous = current;
  }

  return steps.map(({ clause, isAlternative, filterNames }, index) => {
    const text =
      filterNames.size > 0 ? SEQUENCE_PHRASES.filtered(clause, [...filterNames]) : clause;
    if (index === 0) return text;
    return isAlternative ? SEQUENCE_PHRASES.alternative(text) : SEQUENCE_PHRASES.next(text);
  });
}

import { realpathSync } from 'node:fs';
import { resolve } from 'node:path';
import type {
  ParsedCommand,
  Redirection,
  ShellConstruct,
  SimpleCommand,
} from '@voice-coding/protocol';
import { findPathRefusal, type GrantBoundary } from '../protected-paths.ts';
import type { GrantRequirement, Refusal, RefusalReason } from '../refusals.ts';
import {
  findArgumentPathRefusal,
  findRelativePathRefusal,
  findWordRefusal,
  isDirectory,
  MAX_DIRECTORY_COUNT,
  removeCommitMessages,
} from './command-arguments.ts';
import { getCommandPrefix } from './command-prefix.ts';
import { isInputFilter } from './input-filters.ts';

/** Every argument costs file system calls, which block the event loop. */
const MAX_COMMAND_LENGTH = 2000;

/**
 * Text that the agent's shell may split differently from bash. A POSIX shell starts a new command
 * at `&>`, and cmd.exe and PowerShell have their own quotes and comments.
 */
const UNPORTABLE_SYNTAX = process.platform === 'win32' ? /&>|[^\w ./:=&|>-]/ : /&>/;

const CONSTRUCT_REFUSALS: Record<ShellConstruct, RefusalReason | undefined> = {
  subshell: undefined,
  substitution: 'expansion',
  loop: 'syntax',
  conditional: 'syntax',
  function: 'syntax',
  background: 'syntax',
  inlineScript: 'inlineCode',
  remoteScript: 'network',
  findAction: 'argument',
};

interface CommandRequest {
  commandLine: string;
  parsedCommand: ParsedCommand;
  workDir: string;
}

const getWords = ({ words }: SimpleCommand): string[] => words.map(({ text }) => text);

/** False for the redirections of a compound command, and for a filter in a pipeline. */
const hasEffect = (command: SimpleCommand): boolean =>
  command.words.length > 0 && !(command.operator === '|' && isInputFilter(getWords(command)));

function findRedirectionRefusal({ type, target }: Redirection): RefusalReason | undefined {
  if (type === 'text') return 'inlineCode';
  const opensFile = type !== 'duplicate' && target.text !== '/dev/null';
  return opensFile || !target.isLiteral ? 'redirection' : undefined;
}

function findSyntaxRefusal(command: SimpleCommand): RefusalReason | undefined {
  const { constructs, assignments, redirections, words } = command;
  if (assignments.length > 0) return 'environment';
  return [
    ...constructs.map((construct) => CONSTRUCT_REFUSALS[construct]),
    ...redirections.map(findRedirectionRefusal),
    ...words.map(({ isLiteral }) => (isLiteral ? undefined : ('expansion' as const))),
  ].find(Boolean);
}

/** Behind a link, the shell and the programs that it runs would disagree on the parent directory. */
const isRealDirectory = (path: string): boolean =>
  isDirectory(path) && realpathSync.native(path) === path;

/** Returns the directories to which `cd` with `args` can lead from `directories`. */
function resolveDirectoryChange(
  boundary: GrantBoundary,
  directories: string[],
  args: string[],
): string[] | Refusal {
  const [path = ''] = args;
  // Without exactly one plain operand, `cd` uses the home directory or the shell's history.
  if (args.length !== 1 || /^(?:[-+]|$)/.test(path)) return { reason: 'outsideProject' };
  const reason = findRelativePathRefusal(boundary, directories, path);
  if (reason) return { reason };
  const targets = directories.map((directory) => resolve(directory, path));
  const hasLink = targets.some((target) => isDirectory(target) && !isRealDirectory(target));
  return hasLink ? { reason: 'syntax' } : targets;
}

/** Returns the prefixes that must all be granted for the command line to run without asking. */
export function getCommandRequirement(
  boundary: GrantBoundary,
  { commandLine, parsedCommand: { commands, isComplete }, workDir }: CommandRequest,
): GrantRequirement {
  const prefixes = new Map<string, string[]>();
  const steps = commands.filter(hasEffect).map((command) => {
    const words = removeCommitMessages(getWords(command));
    return {
      words,
      prefix: words[0] === 'cd' ? [] : getCommandPrefix(words, command.wrappedProgramIndexes),
    };
  });

  // What a command does is the more useful explanation, so it precedes the form of the command.
  const lineReason =
    steps.map(({ prefix }) => ('reason' in prefix ? prefix.reason : undefined)).find(Boolean) ??
    commands.map(findSyntaxRefusal).find(Boolean) ??
    findPathRefusal(boundary, workDir);
  if (lineReason) return { reason: lineReason };
  const isCheckable =
    isComplete && commandLine.length <= MAX_COMMAND_LENGTH && !UNPORTABLE_SYNTAX.test(commandLine);
  if (!isCheckable || !isRealDirectory(workDir)) return { reason: 'syntax' };

  // Only in a plain `&&` chain has each `cd` certainly taken effect when a later command runs.
  const isPlainChain = commands
    .slice(0, commands.findLastIndex(hasEffect) + 1)
    .every(
      ({ operator, constructs }, index) =>
        (index === 0 || operator === '&&') && constructs.length === 0,
    );
  let directories = [workDir];
  for (const { words, prefix } of steps) {
    if ('reason' in prefix) return prefix;
    const [program = '', ...args] = words;
    if (program === 'cd') {
      const targets = resolveDirectoryChange(boundary, directories, args);
      if ('reason' in targets) return targets;
      const isCertain = isPlainChain && targets.every(isDirectory);
      directories = isCertain ? targets : [...new Set([...directories, ...targets])];
      if (directories.length > MAX_DIRECTORY_COUNT) return { reason: 'syntax' };
      continue;
    }
    // The grant names the program, which may be installed anywhere, unless its path depends on the directory.
    const paths = program.includes('..') ? words : args;
    const reason =
      findWordRefusal(words, prefix.length) ??
      findArgumentPathRefusal(boundary, directories, paths);
    if (reason) return { reason };
    prefixes.set(prefix.join(' '), prefix);
  }
  if (prefixes.size === 0) return { reason: 'otherAction' };
  return { scope: { kind: 'command', prefixes: [...prefixes.values()] } };
}

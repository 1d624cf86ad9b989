import type { Redirection, SimpleCommand } from '@voice-coding/protocol';
import { formatList } from '../../locales/en/format.ts';
import {
  FILE_PHRASES,
  OPERAND_PHRASES,
  SEQUENCE_PHRASES,
  SHELL_PHRASES,
} from '../../locales/en/readout/commands.ts';
import { excerptInvocation } from './argument-excerpt.ts';
import { FILE_DESCRIBERS } from './file-programs.ts';
import { describeGit } from './git.ts';
import { countLines, describeInlineCode } from './interpreters.ts';
import { parseArguments, type Describer, type Invocation } from './invocation.ts';
import { NETWORK_DESCRIBERS } from './network-programs.ts';
import type { ResolvedCommand } from './resolve-commands.ts';

const DISCARDING_TARGET = /^\/dev\/(?:null|stdout|stderr)$/;
const PRIVILEGE_WRAPPER = /^(?:sudo|doas|pkexec)$/;
/** Wrappers, with their arguments, that do not change what the wrapped program does. */
const TRANSPARENT_WRAPPER =
  /^(?:(?:timeout|nice|stdbuf|xargs(?!.* --?a))(?: .*)?|time|env|exec|command|builtin|nohup|(?:uv|poetry|pipenv) run|(?:bundle|pnpm|yarn) exec)$/s;

const describeDirectoryChange: Describer = ({ args, formatPath }) => {
  const [path = '~'] = parseArguments(args).operands;
  return SHELL_PHRASES.changeDirectory(
    path === '-' ? OPERAND_PHRASES.previousDirectory : formatPath(path),
  );
};

const describeSource: Describer = ({ args: [path = ''], formatPath }) => {
  const environment = /^(.+)\/bin\/activate$/.exec(path)?.[1];
  return environment && SHELL_PHRASES.activate(formatPath(environment));
};

/** The parser lists the remote commands after `ssh`. */
const describeSsh: Describer = ({ args, hasPipedInput }) => {
  const valueOptions = '-i -l -p';
  const [host] = parseArguments(args, valueOptions).operands;
  if (host === undefined || hasPipedInput) return undefined;
  const { hasOnlyOptions } = parseArguments(args.slice(0, args.indexOf(host)), valueOptions);
  return hasOnlyOptions(`${valueOptions} -q -T -t`) ? SHELL_PHRASES.connect(host) : undefined;
};

const describeTest: Describer = () => SHELL_PHRASES.test;

const DESCRIBERS = new Map(
  Object.entries({
    ...FILE_DESCRIBERS,
    ...NETWORK_DESCRIBERS,
    git: describeGit,
    ssh: describeSsh,
    cd: describeDirectoryChange,
    source: describeSource,
    '.': describeSource,
    test: describeTest,
    case: describeTest,
    '[': describeTest,
    '[[': describeTest,
    '((': describeTest,
  }),
);

/** Returns what a command prints if it does nothing else. */
function findPrintedText({ program, args, inputText }: Invocation): string | undefined {
  if (program === 'echo' || program === 'printf') return OPERAND_PHRASES.text;
  const printsInput = program === 'cat' && args.length === 0 && inputText !== undefined;
  return printsInput ? OPERAND_PHRASES.lines(countLines(inputText)) : undefined;
}

type FileRedirection = Redirection & { type: 'read' | 'write' | 'append' };

export function listFileRedirections({ redirections }: SimpleCommand): FileRedirection[] {
  return redirections.filter(
    (redirection): redirection is FileRedirection =>
      redirection.type !== 'text' &&
      redirection.type !== 'duplicate' &&
      !DISCARDING_TARGET.test(redirection.target.text),
  );
}

function describeAssignments(command: SimpleCommand, { formatPath }: Invocation): string {
  const { assignments, constructs, sharedConstructCount } = command;
  const startsLoop = constructs.at(-1) === 'loop' && sharedConstructCount < constructs.length;
  const phrase = startsLoop ? SHELL_PHRASES.loop : SHELL_PHRASES.assign;
  const clauses = assignments.map(({ name, values }) =>
    phrase(
      name,
      values.map(({ text }) => formatPath(text)),
    ),
  );
  return formatList(clauses, 'and');
}

function appendWrapper(clause: string, wrapper: Invocation): string {
  const { program, args } = wrapper;
  if (TRANSPARENT_WRAPPER.test([program, ...args].join(' '))) return clause;
  const { operands, getValues, hasOnlyOptions } = parseArguments(args, '-u --user');
  return PRIVILEGE_WRAPPER.test(program) &&
    operands.length === 0 &&
    hasOnlyOptions('-u --user -E -H -n')
    ? SEQUENCE_PHRASES.asUser(clause, getValues('-u --user').at(-1))
    : SEQUENCE_PHRASES.throughWrapper(clause, excerptInvocation(wrapper));
}

/** Returns the clause for the program and its redirections, or an empty one if it has neither. */
function describeEffect(command: SimpleCommand, invocation: Invocation): string {
  const { program, isOutputUsed, formatPath } = invocation;
  const redirections = listFileRedirections(command);
  const printedText = findPrintedText(invocation);
  const [redirection, ...otherRedirections] = redirections;
  if (redirection && redirection.type !== 'read' && otherRedirections.length === 0) {
    const path = formatPath(redirection.target.text);
    if (program === ':' && redirection.type === 'write') return FILE_PHRASES.empty(path);
    if (printedText) return FILE_PHRASES[redirection.type](printedText, [path]);
  }

  function describeProgram(): string {
    if (command.words.length === 0)
      return (
        describeAssignments(command, invocation) || (redirection ? SHELL_PHRASES.redirect : '')
      );
    // Text that another command receives may be its code or its targets, so it is read.
    if (printedText && !isOutputUsed) return SHELL_PHRASES.print(printedText);
    const describer = DESCRIBERS.get(program) ?? describeInlineCode;
    return describer(invocation) ?? SHELL_PHRASES.run(excerptInvocation(invocation));
  }

  return redirections.reduce(
    (clause, { type, target }) => SEQUENCE_PHRASES[type](clause, formatPath(target.text)),
    describeProgram(),
  );
}

/** Returns an empty clause for a command without effect, such as the `2>&1` of a subshell. */
export function describeSimpleCommand(resolvedCommand: ResolvedCommand): string {
  const { command, wrappers, invocation } = resolvedCommand;
  const { words, assignments, constructs } = command;
  let clause = wrappers.reduceRight(appendWrapper, describeEffect(command, invocation));
  if (words.length === 0) return clause;
  if (assignments.length > 0)
    clause = SEQUENCE_PHRASES.withVariables(
      clause,
      assignments.map(({ name }) => name),
    );
  if (constructs.includes('remoteScript')) clause = SEQUENCE_PHRASES.onRemoteHost(clause);
  return constructs.includes('background') ? SEQUENCE_PHRASES.inBackground(clause) : clause;
}

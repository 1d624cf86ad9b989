import type { Refusal, RefusalReason } from '../refusals.ts';
import {
  findRefusal,
  getProgramName,
  GIT_SUBCOMMANDS,
  GROUP_SUBCOMMANDS,
  INTERPRETERS,
  LEADING_PROGRAM_REFUSALS,
  PROGRAM_REFUSALS,
  PROGRAMS_WITHOUT_SUBCOMMANDS,
  SUBCOMMAND_REFUSALS,
  TASK_RUNNERS,
} from './program-rules.ts';

/** The number of leading words that say what a command runs. */
type PrefixLength = number | Refusal;

const MAX_WORD_COUNT = 200;
/** An interpreter with one of these as its first argument reads no code from its input. */
const INTERPRETER_ACTION = /^(?:\S+ (?:--version|--help)|python\S* -V|(?:node|tsx) (?:-v|--test))$/;
const INLINE_CODE_OPTION = /^(?:-[a-zA-Z]*[ceEiprs]|--(?:eval|print|command|interactive)|-$)/;
/** Elsewhere, as in `npm run ci`, these words change no package. Yarn installs by default. */
const INSTALL_ALIAS =
  /^(?:(?:p?npm|bun|deno) (?:i|it|cit?|r|un|up|audit|init|(?:clean-)?install\S*)|yarn (?:up)?)$/;

const isOption = (word: string): boolean => /^[-+]/.test(word);
const isPath = (word: string): boolean => /[./]/.test(word);

/**
 * Returns the index of the first word from `startIndex` that is certainly an operand, or else of the
 * last one that may be. A word that follows an option may be its value.
 */
function findOperandIndex(words: string[], startIndex: number): number | undefined {
  const indexes = [...words.keys()]
    .slice(startIndex)
    .filter((index) => !isOption(words[index] ?? ''));
  return indexes.find((index) => !/^-(?!-$)[^=]*$/.test(words[index - 1] ?? '')) ?? indexes.at(-1);
}

const findProgramRefusal = (name: string): RefusalReason | undefined =>
  findRefusal(PROGRAM_REFUSALS, name) ?? findRefusal(LEADING_PROGRAM_REFUSALS, name);

function isKnownProgram(word: string): boolean {
  const name = getProgramName(word);
  const isListed = [INTERPRETERS, TASK_RUNNERS].some((pattern) => pattern.test(name));
  return (isListed && name !== '.') || /^(?:git|p?npm|npx|yarn|bun|uv|pip3?|cargo)$/.test(name);
}

/** Checks each part of a name such as `db:drop`. What follows `test:` names the tests. */
function findSubcommandRefusal(subcommands: string[]): Refusal | undefined {
  for (const word of subcommands.flatMap((name) => name.replace(/^test:.*/, '').split(':'))) {
    const reason =
      findRefusal(PROGRAM_REFUSALS, getProgramName(word)) ?? findRefusal(SUBCOMMAND_REFUSALS, word);
    if (reason) return { reason };
  }
  return undefined;
}

function measureSubcommand(words: string[], startIndex: number): PrefixLength {
  const index = findOperandIndex(words, startIndex);
  // Without an operand, the first option says what the program does.
  if (index === undefined) return Math.min(startIndex + 1, words.length);
  const candidates = words.slice(startIndex, index + 1);
  const refusal = findSubcommandRefusal(candidates);
  if (refusal) return refusal;
  // A wrapper that the parser does not know, as in `conda run python`.
  const programOffset = candidates.findIndex(isKnownProgram);
  if (programOffset !== -1) return measurePrefix(words, startIndex + programOffset);
  const isGroup = GROUP_SUBCOMMANDS.test(words[index] ?? '') || words[index - 1] === 'workspace';
  if (isGroup) return measureSubcommand(words, index + 1);

  // An unlisted group: the grant for `docker builder ls` must not cover `docker builder prune`.
  const operand = words[index] === 'test' ? '' : words[findOperandIndex(words, index + 1) ?? -1];
  const reason = findRefusal(SUBCOMMAND_REFUSALS, operand ?? '');
  return reason ? { reason } : index + 1;
}

/** A script takes either files or a subcommand, as in `manage.py test`. */
function measureScript(words: string[], scriptIndex: number): PrefixLength {
  const operand = words.slice(scriptIndex + 1).find((word) => !isOption(word));
  return operand && !isPath(operand) ? measureSubcommand(words, scriptIndex + 1) : scriptIndex + 1;
}

function measureInterpreter(words: string[], programIndex: number, name: string): PrefixLength {
  const startIndex = programIndex + 1;
  if (INTERPRETER_ACTION.test(`${name} ${words[startIndex] ?? ''}`)) return startIndex + 1;
  const targetIndex = findOperandIndex(words, startIndex);
  if (targetIndex === undefined) return { reason: 'inlineCode' };
  for (let index = startIndex; index < targetIndex; index++) {
    if (words[index] === '-m' && name.includes('py')) return measurePrefix(words, index + 1);
    if (INLINE_CODE_OPTION.test(words[index] ?? '')) return { reason: 'inlineCode' };
  }
  // Without a script, as in `python -W ignore`, the code comes from the input.
  const hasScript = targetIndex === startIndex || isPath(words[targetIndex] ?? '');
  return hasScript ? measureScript(words, targetIndex) : { reason: 'inlineCode' };
}

function findGitRefusal([subcommand = '', ...args]: string[]): RefusalReason | undefined {
  // Options such as -c and -C select other programs and repositories; `commit -n` skips the hooks.
  const skipsHooks = subcommand === 'commit' && args.some((word) => /^-[a-z]*n/.test(word));
  const addsIgnoredFiles =
    subcommand === 'add' && args.some((word) => /^-(?:-|[a-zA-Z]*)f/.test(word));
  if (isOption(subcommand) || skipsHooks || addsIgnoredFiles) return 'argument';
  if (GIT_SUBCOMMANDS.test(subcommand)) return undefined;
  if (subcommand === 'config') return 'protectedPath';
  return findRefusal(SUBCOMMAND_REFUSALS, subcommand) ?? 'history';
}

/** `programIndex` is the position in `words` of the program, after any wrappers. */
function measurePrefix(words: string[], programIndex: number): PrefixLength {
  const name = getProgramName(words[programIndex] ?? '');
  const startIndex = programIndex + 1;
  const reason = findProgramRefusal(name);
  if (reason) return { reason };
  if (PROGRAMS_WITHOUT_SUBCOMMANDS.test(name)) return startIndex;
  if (INTERPRETERS.test(name)) return measureInterpreter(words, programIndex, name);
  if (TASK_RUNNERS.test(name)) {
    const length = words.findLastIndex((word) => !isOption(word)) + 1;
    return findSubcommandRefusal(words.slice(startIndex)) ?? length;
  }
  if (name === 'git') {
    const index = words[startIndex] === '--no-pager' ? startIndex + 1 : startIndex;
    const gitReason = findGitRefusal(words.slice(index));
    return gitReason ? { reason: gitReason } : index + 1;
  }
  const subcommand = words[findOperandIndex(words, startIndex) ?? -1] ?? '';
  if (INSTALL_ALIAS.test(`${name} ${subcommand}`)) return { reason: 'network' };
  return isPath(name) ? measureScript(words, programIndex) : measureSubcommand(words, startIndex);
}

/** Returns the leading words that a grant must name: any wrappers, the program, and its subcommand or script. */
export function getCommandPrefix(
  words: string[],
  wrappedProgramIndexes: number[],
): string[] | Refusal {
  if (words.length > MAX_WORD_COUNT) return { reason: 'syntax' };
  const programIndex = wrappedProgramIndexes.at(-1) ?? 0;
  for (const index of [0, ...wrappedProgramIndexes].slice(0, -1)) {
    const [wrapper = '', subcommand = ''] = words.slice(index, programIndex);
    const reason =
      findProgramRefusal(getProgramName(wrapper)) ?? findRefusal(SUBCOMMAND_REFUSALS, subcommand);
    if (reason) return { reason };
  }
  const length = measurePrefix(words, programIndex);
  return typeof length === 'number' ? words.slice(0, length) : length;
}

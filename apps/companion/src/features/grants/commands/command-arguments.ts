import { realpathSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { findPathRefusal, type GrantBoundary } from '../protected-paths.ts';
import type { RefusalReason } from '../refusals.ts';
import {
  findRefusal,
  getProgramName,
  INTERPRETERS,
  OPTION_REFUSALS,
  PROGRAM_OPTION_REFUSALS,
  PROGRAM_REFUSALS,
} from './program-rules.ts';

/** Has no meaning to a second shell or to a program's own globbing. The tilde is that of `HEAD~2`. */
const PLAIN_WORD = /^(?:[\p{L}\p{M}\p{N}_@+=:,./-]|(?<=\w)~(?=\d))+$/u;
/** Their value is a message or a test name, and so may contain spaces. */
const TEXT_OPTION = /^(?:-(?:a?m|[gkt])|--(?:message|grep|testNamePattern|test-name-pattern))$/;
const COMMIT_MESSAGE_OPTION = /^(?:-[aqs]*m|--message)$/;
const ASSIGNMENT = /^(?:--?[\w-]+=)?[^-=][^=]*=/;
const URL_SCHEME = /:\/\/|(?:^|=)(?:data|npm|jsr|github):/i;
/** A path can start after each letter of a cluster, and each such path has to be resolved. */
const LONG_OPTION_CLUSTER = /^-[a-zA-Z\d]{16}.*\//;

/** Bounds the file system calls for one command. */
export const MAX_DIRECTORY_COUNT = 8;

function findOptionRefusal(option: string, programNames: string[]): RefusalReason | undefined {
  const name = option.replace(/=.*/, '');
  const programRules = PROGRAM_OPTION_REFUSALS.flatMap(([program, rules]) =>
    programNames.some((programName) => program.test(programName)) ? rules : [],
  );
  return [OPTION_REFUSALS, ...programRules].map((rules) => findRefusal(rules, name)).find(Boolean);
}

/** An unknown wrapper or option could run the program that `word` names. */
function namesRefusedProgram(word: string): boolean {
  const value = word.replace(/^-.*=/, '');
  if (/^(?:\.|source)$|\//.test(value)) return false;
  const name = getProgramName(value);
  return INTERPRETERS.test(name) || findRefusal(PROGRAM_REFUSALS, name) !== undefined;
}

/**
 * Git stores a commit message as it is, so the message needs none of the checks for a word that a
 * program may pass to a shell or open as a path.
 */
export function removeCommitMessages(words: string[]): string[] {
  if (words[0] !== 'git' || words[1] !== 'commit') return words;
  return words.filter(
    (word, index) => word.startsWith('-') || !COMMIT_MESSAGE_OPTION.test(words[index - 1] ?? ''),
  );
}

/** Checks the form of the `words` of a command whose first `prefixLength` words a grant names. */
export function findWordRefusal(words: string[], prefixLength: number): RefusalReason | undefined {
  const programNames = words.slice(0, prefixLength).map(getProgramName);

  function checkWord(word: string, index: number): RefusalReason | undefined {
    const isFreeArgument = index >= prefixLength;
    const isOption = word.startsWith('-');
    const isText = isFreeArgument && !isOption && TEXT_OPTION.test(words[index - 1] ?? '');
    if (URL_SCHEME.test(word)) return 'network';
    if (ASSIGNMENT.test(word)) return 'environment';
    const parts = isText ? word.split(' ') : [word];
    if (!parts.every((part) => PLAIN_WORD.test(part))) return 'argument';
    if (LONG_OPTION_CLUSTER.test(word)) return 'syntax';
    if (isFreeArgument && namesRefusedProgram(parts[0] ?? '')) return 'argument';
    return isOption ? findOptionRefusal(word, programNames) : undefined;
  }

  return words.map(checkWord).find(Boolean);
}

/** Lists the parts of `word` that a program could take as a path: `--out=a`, `-xoa`, `a,b`, `a:b`, `@a`. */
function listPathCandidates(word: string): string[] {
  const letterCount = /^-([a-zA-Z\d]+)/.exec(word)?.[1]?.length ?? 0;
  const attachedValues = Array.from({ length: letterCount }, (_, index) => word.slice(index + 2));
  const optionValue = word.slice(word.indexOf('=') + 1);
  return [word, optionValue, ...attachedValues].flatMap((value) => [
    value,
    ...value.split(/[=,:@ ]/),
  ]);
}

export function isDirectory(path: string): boolean {
  try {
    return statSync(path).isDirectory();
  } catch {
    return false;
  }
}

/** Checks `path` relative to each of `directories`, whose links must be resolved. */
export function findRelativePathRefusal(
  boundary: GrantBoundary,
  directories: string[],
  path: string,
): RefusalReason | undefined {
  // After a link, `..` is the parent of its target, which `resolve` does not know.
  if (/(?:^|\/)\.\.(?:\/|$)/.test(path.replace(/^(?:\.\.?(?:\/+|$))+/, '')))
    return 'outsideProject';
  return directories
    .map((directory) => findPathRefusal(boundary, resolve(directory, path)))
    .find(Boolean);
}

/** Treats every one of `args` as a possible path, for a command that runs in any of `directories`. */
export function findArgumentPathRefusal(
  boundary: GrantBoundary,
  directories: string[],
  args: string[],
): RefusalReason | undefined {
  const baseDirectories = new Set(directories);
  const checkPaths = (paths: string[]): RefusalReason | undefined =>
    new Set(paths)
      .values()
      .map((path) => findRelativePathRefusal(boundary, [...baseDirectories], path))
      .find(Boolean);

  // An option such as `-C` or `--prefix` makes its value the base of the other paths.
  const optionValues = args.filter(
    (word, index) => word.startsWith('-') || /^-(?!-$)/.test(args[index - 1] ?? ''),
  );
  for (const value of optionValues) {
    const paths = listPathCandidates(value).flatMap((path) =>
      [...baseDirectories].map((directory) => resolve(directory, path)),
    );
    for (const path of new Set(paths))
      if (isDirectory(path)) baseDirectories.add(realpathSync.native(path));
    if (baseDirectories.size > MAX_DIRECTORY_COUNT) return 'syntax';
  }
  return checkPaths(args.flatMap(listPathCandidates));
}

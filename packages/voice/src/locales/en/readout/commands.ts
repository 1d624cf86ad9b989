import { capitalize, formatCount, formatList } from '../format.ts';
import { createWordSet } from '../word-set.ts';

// Each phrase is a clause in the imperative, or extends one. It is both displayed and spoken.

type Names = readonly string[];

const joinNames = (names: Names): string => formatList(names, 'and');
const formatOptional = (prefix: string, text: string | undefined): string =>
  text ? ` ${prefix} ${text}` : '';

export const OPERAND_PHRASES = {
  currentDirectory: 'the current directory',
  previousDirectory: 'the previous directory',
  homeDirectory: 'your home directory',
  rootDirectory: 'the root directory',
  projectDirectory: 'the project directory',
  inProject: (path: string): string => `${path} in the project`,
  outsideProject: (path: string): string => `${path} outside the project`,
  findResult: 'each match',
  xargsInput: 'each listed item',
  allFiles: 'all files',
  trackedFiles: 'all tracked files',
  matchingFiles: 'matching files',
  everything: 'everything',
  text: 'text',
  output: 'the output',
  lines: (lineCount: number): string => formatCount(lineCount, 'line'),
};

export const SEQUENCE_PHRASES = {
  next: (clause: string): string => `then ${clause}`,
  alternative: (clause: string): string => `or else ${clause}`,
  sentence: (clauses: string): string => `${capitalize(clauses)}.`,
  filtered: (clause: string, programs: Names): string =>
    `${clause}, filtered by ${joinNames(programs)}`,
  inDirectory: (clause: string, path: string): string => `${clause}, in ${path}`,
  inBackground: (clause: string): string => `${clause} in the background`,
  onRemoteHost: (clause: string): string => `${clause} on that host`,
  asUser: (clause: string, user = 'root'): string => `${clause} as ${user}`,
  throughWrapper: (clause: string, wrapper: string): string => `${clause} through ${wrapper}`,
  withVariables: (clause: string, names: Names): string => `${clause} with ${joinNames(names)} set`,
  withInput: (clause: string, text: string): string => `${clause} with the input "${text}"`,
  read: (clause: string, path: string): string => `${clause}, reading ${path}`,
  write: (clause: string, path: string): string => `${clause}, writing to ${path}`,
  append: (clause: string, path: string): string => `${clause}, appending to ${path}`,
};

export const SHELL_PHRASES = {
  run: (command: string): string => `run ${command}`,
  script: (language: string, lineCount: number, calls: Names): string =>
    `${/^(?:8|1[18]$)/.test(String(lineCount)) ? 'an' : 'a'} ${lineCount}-line ${language} script${formatOptional('that uses', joinNames(calls))}`,
  runInput: (language: string): string => `run that as a ${language} script`,
  startShell: 'start a shell',
  connect: (host: string): string => `connect to ${host}`,
  activate: (environment: string): string => `activate ${environment}`,
  changeDirectory: (path: string): string => `go to ${path}`,
  assign: (name: string, values: Names): string =>
    `set ${name}${formatOptional('to', joinNames(values))}`,
  loop: (name: string, values: Names): string =>
    `take each ${name}${formatOptional('from', joinNames(values))}`,
  test: 'check a condition',
  print: (text: string): string => `print ${text}`,
  redirect: 'redirect',
};

export const FILE_PHRASES = {
  delete: (paths: Names): string => `delete ${joinNames(paths)}`,
  find: (subject: string, roots: Names): string =>
    `find ${subject}${formatOptional('in', joinNames(roots))}`,
  deleteMatches: (subject: string, roots: Names): string =>
    `delete ${subject} in ${joinNames(roots)}`,
  copy: (sources: string, target: string): string => `copy ${sources} to ${target}`,
  move: (sources: string, target: string): string => `move ${sources} to ${target}`,
  write: (content: string, paths: Names): string => `write ${content} to ${joinNames(paths)}`,
  append: (content: string, paths: Names): string => `append ${content} to ${joinNames(paths)}`,
  empty: (path: string): string => `empty ${path}`,
  rewrite: (paths: Names, program: string): string => `rewrite ${joinNames(paths)} with ${program}`,
  createDirectory: (paths: Names): string =>
    `create the ${paths.length === 1 ? 'directory' : 'directories'} ${joinNames(paths)}`,
};

export const NETWORK_PHRASES = {
  download: (urls: Names): string => `download ${joinNames(urls)}`,
  upload: (paths: Names, urls: Names): string =>
    `send ${joinNames(paths) || 'data'} to ${joinNames(urls)}`,
  request: (method: string, paths: Names, urls: Names): string =>
    `send a ${method} request${formatOptional('with', joinNames(paths))} to ${joinNames(urls)}`,
};

export const GIT_PHRASES = {
  currentBranch: 'the current branch',
  allBranches: 'all branches',
  allTags: 'all tags',
  stage: (files: string): string => `stage ${files}`,
  commit: (files: string | undefined, subject: string | undefined): string =>
    `commit${files ? ` ${files}` : ''}${subject ? ` as "${subject}"` : ''}`,
  amend: (files: string | undefined, subject: string | undefined): string =>
    `amend the last commit${formatOptional('with', files)}${subject ? ` as "${subject}"` : ''}`,
  withoutHooks: (clause: string): string => `${clause}, skipping hooks`,
  push: (isForced: boolean, source: string, target: string): string =>
    `${isForced ? 'force-push' : 'push'}${source && ` ${source}`}${formatOptional('to', target)}`,
  remoteBranch: (branch: string, remote: string): string => `${branch} on ${remote}`,
  deleteBranches: (branches: Names): string =>
    `delete the ${branches.length === 1 ? 'branch' : 'branches'} ${joinNames(branches)}`,
  discardChanges: (paths: Names): string => `discard uncommitted changes in ${joinNames(paths)}`,
  resetHard: (revision: string | undefined): string =>
    `discard all uncommitted changes${formatOptional('and reset to', revision)}`,
  clean: (includesIgnored: boolean, paths: Names): string =>
    `delete all untracked${includesIgnored ? ' and ignored' : ''} files${formatOptional('in', joinNames(paths))}`,
};

/** A program, subcommand or option with one of these words has all its arguments read. */
export const CONSEQUENTIAL_WORDS = createWordSet(
  `add apply checkout chgrp chmod chown clean clear clone cp curl dd del delete deploy destroy
  doas down download drop dropdb erase eval exec fetch fix flush flushall flushdb force fprint
  hard install kill killall ln mirror mkfs mv output overwrite pkill prune publish pull purge
  push remove reset restore rimraf rm rmdir rmi rsync scp shred ssh su sudo sync tar tee truncate
  uninstall unlink unpublish unzip upload wget wipe write zip`,
);

/** Calls and statements in inline code that delete, overwrite, transfer or start a program. */
export const CONSEQUENTIAL_CODE =
  /\b(?:rmtree|rm_rf|rm(?:dir)?(?:Sync)?|unlink(?:Sync)?|os\.remove|write(?:File(?:Sync)?|_text|_bytes)|subprocess|child_process|system(?=\()|urlopen|urlretrieve|requests\.\w+|fetch(?=\()|sudo|curl|wget|git push|drop (?:table|database|schema)|delete from|truncate)\b/gi;

import { formatList, formatShortList } from '../../locales/en/format.ts';
import {
  GIT_PHRASES,
  OPERAND_PHRASES,
  SEQUENCE_PHRASES,
} from '../../locales/en/readout/commands.ts';
import { abbreviateHashes } from '../abbreviations.ts';
import { FILE_DESCRIBERS } from './file-programs.ts';
import { parseArguments, type Describer, type Invocation } from './invocation.ts';
import { abbreviateSubstitutions, formatUrl } from './operands.ts';

const MAX_STAGED_NAME_COUNT = 2;
const MAX_SUBJECT_WORD_COUNT = 16;
const DEFAULT_REMOTE = 'origin';

const FORCE_OPTIONS = '-f --force --force-with-lease';
/** Any other option, such as `--mirror`, is read as written. */
const DESCRIBED_PUSH_OPTIONS = `${FORCE_OPTIONS} -d --delete --all --tags --follow-tags --no-verify
  -u --set-upstream -q --quiet -v --verbose`;

function findStagedFiles({ args, formatPath }: Invocation): string | undefined {
  const { operands, hasOption, hasOnlyOptions } = parseArguments(args);
  if (!hasOnlyOptions('-A --all -u --update')) return undefined;
  if (operands.length > 0 && !operands.includes('.'))
    return formatShortList(operands.map(formatPath), MAX_STAGED_NAME_COUNT);
  return hasOption('-u --update') ? OPERAND_PHRASES.trackedFiles : OPERAND_PHRASES.allFiles;
}

const describeAdd: Describer = (invocation) => {
  const files = findStagedFiles(invocation);
  return files && GIT_PHRASES.stage(files);
};

function describeCommit({ args, inputText, formatPath }: Invocation, stagedFiles?: string): string {
  const { operands, hasOption, getValues } = parseArguments(
    args,
    '-m --message -F --file -C -c --author --date --fixup --squash --trailer',
  );
  const [firstLine] = (getValues('-m --message')[0] ?? inputText ?? '').trim().split('\n', 1);
  const words = abbreviateSubstitutions(firstLine ?? '').split(' ');
  const subject =
    words.length > MAX_SUBJECT_WORD_COUNT
      ? `${words.slice(0, MAX_SUBJECT_WORD_COUNT).join(' ')}…`
      : words.join(' ').replace(/\.$/, '');
  const files =
    operands.length > 0
      ? formatShortList(operands.map(formatPath), MAX_STAGED_NAME_COUNT)
      : (stagedFiles ?? (hasOption('-a --all') ? OPERAND_PHRASES.trackedFiles : undefined));
  const clause = (hasOption('--amend') ? GIT_PHRASES.amend : GIT_PHRASES.commit)(files, subject);
  return hasOption('-n --no-verify') ? GIT_PHRASES.withoutHooks(clause) : clause;
}

const describePush: Describer = ({ args }) => {
  const { operands, hasOption, hasOnlyOptions } = parseArguments(args.map(abbreviateSubstitutions));
  if (!hasOnlyOptions(DESCRIBED_PUSH_OPTIONS)) return undefined;
  const [remoteOperand = '', ...refspecs] = operands;
  const remote = formatUrl(remoteOperand);
  const isForced = hasOption(FORCE_OPTIONS);

  const clauses = refspecs.map((refspec) => {
    const [source = '', branch = source] = refspec.replace(/^\+/, '').split(':');
    const remoteBranch = GIT_PHRASES.remoteBranch(branch, remote);
    if (source === '' || hasOption('-d --delete'))
      return GIT_PHRASES.deleteBranches([remoteBranch]);
    const isRefspecForced = isForced || refspec.startsWith('+');
    if (branch === 'HEAD')
      return GIT_PHRASES.push(isRefspecForced, GIT_PHRASES.currentBranch, remote);
    return GIT_PHRASES.push(
      isRefspecForced,
      source === branch || source === 'HEAD' ? '' : source,
      remote === DEFAULT_REMOTE ? branch : remoteBranch,
    );
  });
  if (hasOption('--all')) clauses.push(GIT_PHRASES.push(isForced, GIT_PHRASES.allBranches, remote));
  if (hasOption('--tags')) clauses.push(GIT_PHRASES.push(isForced, GIT_PHRASES.allTags, remote));
  const clause =
    formatList(clauses, 'and') || GIT_PHRASES.push(isForced, GIT_PHRASES.currentBranch, remote);
  return hasOption('--no-verify') ? GIT_PHRASES.withoutHooks(clause) : clause;
};

const describeReset: Describer = ({ args }) => {
  const { operands, hasOption } = parseArguments(args.map(abbreviateHashes));
  return hasOption('--hard') ? GIT_PHRASES.resetHard(operands[0]) : undefined;
};

const describeClean: Describer = ({ args, formatPath }) => {
  const { operands, hasOption } = parseArguments(args, '-e --exclude');
  if (hasOption('-n --dry-run')) return undefined;
  return GIT_PHRASES.clean(hasOption('-x -X'), operands.map(formatPath));
};

const describeRestore: Describer = ({ args, formatPath }) => {
  const { operands, hasOnlyOptions } = parseArguments(args);
  if (operands.length === 0 || !hasOnlyOptions('-W --worktree')) return undefined;
  return GIT_PHRASES.discardChanges(operands.map(formatPath));
};

/** Without `--` or `.`, an operand may be a branch. */
const describeCheckout: Describer = (invocation) => {
  const args = invocation.args.slice(invocation.args[0] === 'HEAD' ? 1 : 0);
  return args[0] === '--' || args[0] === '.' ? describeRestore({ ...invocation, args }) : undefined;
};

const describeBranch: Describer = ({ args }) => {
  const { operands, hasOption } = parseArguments(args.map(abbreviateSubstitutions));
  return hasOption('-d -D --delete') ? GIT_PHRASES.deleteBranches(operands) : undefined;
};

const describeFileOperation: Describer = (invocation) =>
  parseArguments(invocation.args).hasOption('--cached -n --dry-run')
    ? undefined
    : FILE_DESCRIBERS[invocation.program]?.(invocation);

const SUBCOMMAND_DESCRIBERS = new Map<string, Describer>(
  Object.entries({
    add: describeAdd,
    commit: describeCommit,
    push: describePush,
    reset: describeReset,
    clean: describeClean,
    restore: describeRestore,
    checkout: describeCheckout,
    branch: describeBranch,
    rm: describeFileOperation,
    mv: describeFileOperation,
  }),
);

function getSubcommand(invocation: Invocation): Invocation {
  const [program = '', ...args] = invocation.args;
  return { ...invocation, program, args };
}

export const describeGit: Describer = (invocation) => {
  const [option, directory = '', ...args] = invocation.args;
  if (option === '-C' && args[0] !== '-C') {
    const clause = describeGit({ ...invocation, args });
    return clause && SEQUENCE_PHRASES.inDirectory(clause, invocation.formatPath(directory));
  }
  const subcommand = getSubcommand(invocation);
  return SUBCOMMAND_DESCRIBERS.get(subcommand.program)?.(subcommand);
};

/** Describes `git add` and the `git commit` after it as one action. */
export function describeStagedCommit(first: Invocation, second: Invocation): string | undefined {
  if (first.program !== 'git' || second.program !== 'git') return undefined;
  const [add, commit] = [getSubcommand(first), getSubcommand(second)];
  if (add.program !== 'add' || commit.program !== 'commit') return undefined;
  const { operands, hasOption } = parseArguments(commit.args, '-m --message -F --file');
  if (operands.length > 0 || hasOption('-a --all')) return undefined;
  const stagedFiles = findStagedFiles(add);
  return stagedFiles && describeCommit(commit, stagedFiles);
}

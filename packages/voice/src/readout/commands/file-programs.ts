import { formatList, formatShortList } from '../../locales/en/format.ts';
import { FILE_PHRASES, OPERAND_PHRASES } from '../../locales/en/readout/commands.ts';
import { parseArguments, type Describer } from './invocation.ts';

const MAX_COPIED_NAME_COUNT = 3;

const FIND_ACTION = /^-(?:delete|(?:exec|ok)(?:dir)?)$/;
/** With only these primaries, a `find` matches no more than its name patterns do. */
const SIMPLE_FIND_PRIMARY = /^-(?:i?name|type|m(?:ax|in)depth|print0?)$/;

const describeDeletion: Describer = ({ args, formatPath }) => {
  const { operands } = parseArguments(args);
  return operands.length > 0 ? FILE_PHRASES.delete(operands.map(formatPath)) : undefined;
};

const describeTransfer: Describer = ({ program, args, formatPath }) => {
  const { operands, getValues } = parseArguments(args, '-t --target-directory -S --suffix');
  const target = getValues('-t --target-directory').at(-1) ?? operands.pop();
  if (target === undefined || operands.length === 0) return undefined;
  const sources = operands.map(formatPath);
  const targetName = sources.includes(formatPath(target)) ? target : formatPath(target);
  return program === 'mv'
    ? FILE_PHRASES.move(formatList(sources, 'and'), targetName)
    : FILE_PHRASES.copy(formatShortList(sources, MAX_COPIED_NAME_COUNT), targetName);
};

const describeTee: Describer = ({ args, formatPath }) => {
  const { operands, hasOption } = parseArguments(args);
  if (operands.length === 0) return undefined;
  const phrase = hasOption('-a --append') ? FILE_PHRASES.append : FILE_PHRASES.write;
  return phrase(OPERAND_PHRASES.output, operands.map(formatPath));
};

const describeSed: Describer = ({ program, args, formatPath }) => {
  const scriptOptions = '-e --expression -f --file';
  // The empty argument is the backup suffix that BSD sed requires after `-i`.
  const { operands, hasOption } = parseArguments(args.filter(Boolean), scriptOptions);
  const paths = operands.slice(hasOption(scriptOptions) ? 0 : 1);
  if (!hasOption('-i --in-place') || paths.length === 0) return undefined;
  return FILE_PHRASES.rewrite(paths.map(formatPath), program);
};

const describeMkdir: Describer = ({ args, formatPath }) => {
  const { operands } = parseArguments(args, '-m --mode');
  return operands.length > 0 ? FILE_PHRASES.createDirectory(operands.map(formatPath)) : undefined;
};

function describeFindMatches(expression: string[]): string {
  // A test after an action does not restrict that action.
  const actionIndex = expression.findIndex((word) => FIND_ACTION.test(word));
  const tests = actionIndex === -1 ? expression : expression.slice(0, actionIndex);
  const isSimple =
    !expression.some((word) => /^(?:-or?|,)$/.test(word)) &&
    tests.every((word) => !/^[-!]/.test(word) || SIMPLE_FIND_PRIMARY.test(word));
  if (!isSimple) return OPERAND_PHRASES.matchingFiles;
  const pattern = tests.find((_, index) => /^-i?name$/.test(tests[index - 1] ?? ''));
  return pattern ?? OPERAND_PHRASES.everything;
}

const describeFind: Describer = ({ args, formatPath }) => {
  if (args.some((word) => /^-f(?:print|ls)/.test(word))) return undefined;
  const words = args.filter((word) => !/^-[EHLPdsx]$/.test(word));
  const expressionIndex = words.findIndex((word) => /^[-!(]/.test(word));
  const roots = expressionIndex === -1 ? words : words.slice(0, expressionIndex);
  const matches = describeFindMatches(words.slice(roots.length));
  return words.includes('-delete')
    ? FILE_PHRASES.deleteMatches(matches, (roots.length > 0 ? roots : ['.']).map(formatPath))
    : FILE_PHRASES.find(matches, roots.join() === '.' ? [] : roots.map(formatPath));
};

export const FILE_DESCRIBERS: Record<string, Describer> = {
  rm: describeDeletion,
  rmdir: describeDeletion,
  unlink: describeDeletion,
  rimraf: describeDeletion,
  trash: describeDeletion,
  cp: describeTransfer,
  mv: describeTransfer,
  tee: describeTee,
  sed: describeSed,
  mkdir: describeMkdir,
  find: describeFind,
};

import {
  CONSEQUENTIAL_CODE,
  CONSEQUENTIAL_WORDS,
  SEQUENCE_PHRASES,
} from '../../locales/en/readout/commands.ts';
import { MARKDOWN_PHRASES } from '../../locales/en/readout/markdown.ts';
import { abbreviateHashes } from '../abbreviations.ts';
import { getFileName } from '../file-names.ts';
import type { Invocation } from './invocation.ts';
import { abbreviateSubstitutions } from './operands.ts';

const OMISSION = '…';
const LEADING_ARGUMENT_COUNT = 4;
const LEADING_WORD_COUNT = 6;
const MAX_WORD_LENGTH = 100;
const POSSIBLE_SUBCOMMAND = /^[a-z][a-z:-]+$/;

/** Keeps the first words of a quoted text, and those from each consequential statement on. */
function excerptText(text: string): string {
  const statementOffsets = [...text.matchAll(CONSEQUENTIAL_CODE)].map(({ index }) => index);
  const excerpt: string[] = [];
  let statementIndex = 0;
  let remainingCount = LEADING_WORD_COUNT;
  for (const { 0: word, index } of text.matchAll(/\S+/g)) {
    for (; (statementOffsets[statementIndex] ?? Infinity) < index + word.length; statementIndex++)
      remainingCount = LEADING_WORD_COUNT;
    if (remainingCount > 0)
      excerpt.push(word.length > MAX_WORD_LENGTH ? MARKDOWN_PHRASES.longValue : word);
    else if (remainingCount === 0) excerpt.push(OMISSION);
    remainingCount--;
  }
  return excerpt.join(' ');
}

/** Matches `rm`, `db:drop`, `--force-reinstall`, `-o` and the `i` of `npm i`, but no file name. */
function isConsequential(argument: string): boolean {
  if (argument.search(CONSEQUENTIAL_CODE) !== -1 || /^(?:-[dfo]|i)$/.test(argument)) return true;
  const name = getFileName(argument.split('=', 1)[0] ?? '').toLowerCase();
  return !name.includes('.') && name.split(/[-_:]/).some((word) => CONSEQUENTIAL_WORDS.has(word));
}

/**
 * Returns the program and its first arguments. It returns all of them if one is consequential, if
 * a later one may be the subcommand, or if they may determine what the next command acts on.
 */
export function excerptInvocation(invocation: Invocation): string {
  const { program, args, inputText, isOutputUsed, formatPath } = invocation;
  const readsAll = isOutputUsed || [program, ...args].some(isConsequential);
  const laterArgs = args.slice(LEADING_ARGUMENT_COUNT);
  const isShortened =
    !readsAll && laterArgs.length > 1 && !laterArgs.some((word) => POSSIBLE_SUBCOMMAND.test(word));

  function formatWord(word: string): string {
    // `./ls` must not sound like `ls`.
    const isPath = word.includes('/') && !/^-|\s|^[^/]*=|^\.\/[^.]*$/.test(word);
    return excerptText(abbreviateHashes(isPath ? formatPath(word) : abbreviateSubstitutions(word)));
  }

  const words = isShortened ? [...args.slice(0, LEADING_ARGUMENT_COUNT), OMISSION] : args;
  const excerpt = [program, ...words].map(formatWord).join(' ');
  return inputText ? SEQUENCE_PHRASES.withInput(excerpt, excerptText(inputText)) : excerpt;
}

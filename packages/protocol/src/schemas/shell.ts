import * as z from 'zod';
import { count } from './fields.ts';

const shellWord = z.object({
  /** After quote removal. Expansions stay as written, such as `$HOME/*.log`. */
  text: z.string(),
  /** True only if the program receives exactly `text`, as one argument. */
  isLiteral: z.boolean(),
});
export type ShellWord = z.infer<typeof shellWord>;

const redirection = z.object({
  /**
   * `target` is a path for `read`, `write` and `append`, a descriptor for `duplicate` (`2>&1`), and
   * the content of a here-document or here-string for `text`.
   */
  type: z.enum(['read', 'write', 'append', 'duplicate', 'text']),
  target: shellWord,
});
export type Redirection = z.infer<typeof redirection>;

const shellConstruct = z.enum([
  'subshell',
  /** `$(…)`, backticks, `<(…)` or `>(…)`. */
  'substitution',
  'loop',
  /** `if` or `case`. */
  'conditional',
  'function',
  'background',
  /** Shell code in an argument or the input of `sh`, `eval`, `trap` and the like. */
  'inlineScript',
  /** The command of `ssh`. */
  'remoteScript',
  /** The command of `find -exec`. */
  'findAction',
]);
export type ShellConstruct = z.infer<typeof shellConstruct>;

const simpleCommand = z.object({
  /**
   * Empty for a bare assignment, the variable of a `for` loop, or the redirections of a compound
   * command. `[[ … ]]`, `(( … ))` and the header of a `case` have one word, which is not literal.
   */
  words: z.array(shellWord),
  /** Indexes in `words` of the programs that wrappers run: `[3, 4]` for `sudo -u ci xargs rm`. */
  wrappedProgramIndexes: z.array(count),
  assignments: z.array(z.object({ name: z.string(), values: z.array(shellWord) })),
  redirections: z.array(redirection),
  /** How it is joined to what precedes it. `;` also stands for a line break and for the start. */
  operator: z.enum([';', '&&', '||', '|']),
  /** The constructs that enclose it, outermost first. */
  constructs: z.array(shellConstruct),
  /** How many of them also enclose the preceding command: 1 for `b` in `(a; b)`, 0 in `(a); (b)`. */
  sharedConstructCount: count,
});
export type SimpleCommand = z.infer<typeof simpleCommand>;

export const parsedCommand = z.object({
  /**
   * Every simple command at any depth, in source order, except that a substitution precedes the
   * command that contains it.
   */
  commands: z.array(simpleCommand),
  /** False after a syntax error, past a size limit, or if shell code is only known at run time. */
  isComplete: z.boolean(),
});
export type ParsedCommand = z.infer<typeof parsedCommand>;

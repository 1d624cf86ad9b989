import { createRequire } from 'node:module';
import type { ParsedCommand, ShellConstruct, SimpleCommand } from '@voice-coding/protocol';
import type * as Bash from 'unbash';
import { findNestedScript, findWrappedProgramIndexes, listFindActions } from './nested-commands.ts';
import { hasSyntaxError } from './syntax-errors.ts';
import { convertRedirection, convertWord } from './shell-word.ts';

// A pending approval carries its parsed command in every snapshot, so the result is bounded too.
const MAX_TEXT_LENGTH = 128 * 1024;
const MAX_COMMAND_COUNT = 200;
const MAX_WORD_COUNT = 4000;
const MAX_NESTING_DEPTH = 10;

/** Shells disagree on whether these separate words. */
const CONTROL_CHARACTER = /[^\P{Cc}\t\n]/u;

const CONSTRUCTS: Partial<Record<Bash.SyntaxNode['type'], ShellConstruct>> = {
  Subshell: 'subshell',
  CommandExpansion: 'substitution',
  ProcessSubstitution: 'substitution',
  ArithmeticCommandExpansion: 'substitution',
  For: 'loop',
  ArithmeticFor: 'loop',
  Select: 'loop',
  While: 'loop',
  If: 'conditional',
  Case: 'conditional',
  Function: 'function',
  Coproc: 'background',
};

const HEADER_KEYWORDS: Partial<Record<Bash.SyntaxNode['type'], string>> = {
  Case: 'case',
  ArithmeticFor: '((',
};

type CommandParts = Partial<Pick<SimpleCommand, 'words' | 'assignments' | 'redirections'>>;

/** One occurrence of a construct. Scopes are compared by identity. */
interface Scope {
  construct: ShellConstruct;
}

const require = createRequire(import.meta.url);

function convertAssignment({ name, value }: Bash.Assignment): SimpleCommand['assignments'][number] {
  return { name, values: (value.type === 'Word' ? [value] : value.elements).map(convertWord) };
}

/** `{name}>file` assigns the new descriptor to a variable. */
function listDescriptorAssignments(
  redirects: readonly Bash.Redirection[],
): SimpleCommand['assignments'] {
  return redirects.flatMap(({ descriptor }) =>
    descriptor?.type === 'FileDescriptorVariable' ? { name: descriptor.name, values: [] } : [],
  );
}

/** Returns what `node` itself executes, after its children. */
function getCommandParts(node: Bash.SyntaxNode): CommandParts | undefined {
  if (node.type === 'TestCommand') return { words: [{ text: '[[', isLiteral: false }] };
  if (node.type === 'ArithmeticCommand') return { words: [{ text: '((', isLiteral: false }] };
  if (node.type !== 'Command' && node.type !== 'Redirected') return undefined;
  const redirections = node.redirects.map(convertRedirection);
  const assignments = listDescriptorAssignments(node.redirects);
  if (node.type === 'Redirected') return { assignments, redirections };
  const prefixAssignments = node.prefix.filter((item) => item.type === 'Assignment');
  return {
    words: [...(node.name ? [node.name] : []), ...node.args].map(convertWord),
    assignments: [...prefixAssignments.map(convertAssignment), ...assignments],
    redirections,
  };
}

function checkLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new RangeError(`${name} ${value} exceeds the limit ${limit}`);
}

/** Ignores quoting, so the result is an estimate. */
function estimateExpansionDepth(source: string): number {
  let depth = 0;
  let maxDepth = 0;
  for (const [, opening] of source.matchAll(/(\$[({[]|[<>]\()|[)}\]]/g)) {
    depth = opening ? depth + 1 : Math.max(0, depth - 1);
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

/** Lists the simple commands of a Bash command line. It accepts any text and executes nothing. */
export function parseCommand(commandLine: string): ParsedCommand {
  // Loaded on first use, to keep it out of the companion's start.
  const { parse, forEachChild } = require('unbash') as typeof Bash;
  const commands: SimpleCommand[] = [];
  let isComplete = !CONTROL_CHARACTER.test(commandLine);
  let nextOperator: SimpleCommand['operator'] = ';';
  let previousScopes: Scope[] = [];
  let wordCount = 0;
  let textLength = 0;

  function addCommand(parts: CommandParts, scopes: Scope[]): void {
    const { words = [], assignments = [], redirections = [] } = parts;
    const texts = [
      ...words.map(({ text }) => text),
      ...assignments.flatMap(({ name, values }) => [name, ...values.map(({ text }) => text)]),
      ...redirections.map(({ target }) => target.text),
    ];
    checkLimit('commandCount', commands.length + 1, MAX_COMMAND_COUNT);
    checkLimit('nestingDepth', scopes.length, MAX_NESTING_DEPTH);
    checkLimit('wordCount', (wordCount += texts.length), MAX_WORD_COUNT);
    checkLimit('textLength', (textLength += texts.join('').length), MAX_TEXT_LENGTH);

    const wrappedProgramIndexes = findWrappedProgramIndexes(words);
    commands.push({
      words,
      wrappedProgramIndexes,
      assignments,
      redirections,
      operator: nextOperator,
      constructs: scopes.map(({ construct }) => construct),
      sharedConstructCount: scopes.filter((scope) => previousScopes.includes(scope)).length,
    });
    nextOperator = ';';
    previousScopes = scopes;

    const programWords = words.slice(wrappedProgramIndexes.at(-1));
    for (const action of listFindActions(programWords))
      addCommand({ words: action }, [...scopes, { construct: 'findAction' }]);
    const { construct, words: scriptWords } = findNestedScript(programWords, redirections);
    if (scriptWords.some(({ isLiteral }) => !isLiteral)) isComplete = false;
    addScript(scriptWords.map(({ text }) => text).join(' '), [...scopes, { construct }]);
  }

  function addScript(source: string, scopes: Scope[]): void {
    checkLimit('sourceLength', source.length, MAX_TEXT_LENGTH);
    // The parser reads the text of an expansion again at each of up to 256 levels.
    checkLimit('expansionDepth', estimateExpansionDepth(source), MAX_NESTING_DEPTH);
    if (source !== '') visitNode(parse(source), source, scopes);
  }

  function visitNode(node: Bash.SyntaxNode, outerSource: string, outerScopes: Scope[]): void {
    const source = node.type === 'Script' ? (node.source ?? outerSource) : outerSource;
    const isBackground = node.type === 'Statement' && node.background;
    const construct = isBackground ? 'background' : CONSTRUCTS[node.type];
    const scopes = construct ? [...outerScopes, { construct }] : outerScopes;
    const visitChild = (child: Bash.SyntaxNode): void => visitNode(child, source, scopes);
    checkLimit('nestingDepth', scopes.length, MAX_NESTING_DEPTH);
    if (hasSyntaxError(node, source)) isComplete = false;

    if (node.type === 'AndOr' || node.type === 'Pipeline') {
      node.commands.forEach((command, index) => {
        const operator = node.operators[index - 1] ?? nextOperator;
        nextOperator = operator === '|&' ? '|' : operator;
        visitChild(command);
      });
    } else if (node.type === 'For' || node.type === 'Select') {
      const { name, wordlist = [], body } = node;
      for (const word of wordlist) visitNode(word, source, outerScopes);
      addCommand({ assignments: [{ name: name.text, values: wordlist.map(convertWord) }] }, scopes);
      visitChild(body);
    } else if (construct === 'substitution') {
      // The pending operator belongs to the command that contains the substitution.
      const outerOperator = nextOperator;
      nextOperator = ';';
      forEachChild(node, visitChild);
      nextOperator = outerOperator;
    } else {
      // An expansion in these headers can assign a variable: `case $((PATH = 0)) in esac`.
      const keyword = HEADER_KEYWORDS[node.type];
      if (keyword) addCommand({ words: [{ text: keyword, isLiteral: false }] }, scopes);
      forEachChild(node, visitChild);
      const parts = getCommandParts(node);
      if (parts) addCommand(parts, scopes);
    }
  }

  try {
    addScript(commandLine, []);
  } catch (error) {
    // A stack overflow in a deeply nested expression is a `RangeError` too.
    if (!(error instanceof RangeError)) throw error;
    isComplete = false;
  }
  return { commands, isComplete };
}

import { posix } from 'node:path';
import type { Redirection, ShellWord } from '@voice-coding/protocol';

/** What precedes the command in the arguments of a program that runs one. */
interface WrapperSyntax {
  /** The options that take the next word as their value. */
  valueOptions?: RegExp;
  operandCount?: number;
  /** It accepts `NAME=value`. */
  hasAssignments?: boolean;
}

const NPX: WrapperSyntax = { valueOptions: /^(?:-[pw]|--package|--workspace|--filter)$/ };
const UV: WrapperSyntax = {
  valueOptions: /^(?:-p|--(?:with|from|python|project|directory|package|group|extra|env-file))$/,
};
const DOCKER_EXEC: WrapperSyntax = {
  valueOptions: /^(?:-[euw]|--(?:env|env-file|user|workdir))$/,
  operandCount: 1,
};
const SSH: WrapperSyntax = { valueOptions: /^-\w*[BbcDEeFIiJLlmOoPpRSWw]$/, operandCount: 1 };

const WRAPPERS = new Map<string, WrapperSyntax>(
  Object.entries({
    sudo: {
      valueOptions: /^(?:-[AEHnS]*[CDghpRrTtUu]|--(?:user|group|chdir|host|prompt))$/,
      hasAssignments: true,
    },
    doas: { valueOptions: /^-[Cu]$/ },
    pkexec: { valueOptions: /^--user$/ },
    env: { valueOptions: /^(?:-[CPu]|--chdir|--unset)$/, hasAssignments: true },
    xargs: {
      valueOptions: /^(?:-[0rt]*[adEIJLnPs]|--(?:arg-file|delimiter|max-args|max-procs))$/,
    },
    timeout: { valueOptions: /^(?:-[ks]|--kill-after|--signal)$/, operandCount: 1 },
    nice: { valueOptions: /^-n$/ },
    time: { valueOptions: /^-[fo]$/ },
    exec: { valueOptions: /^-a$/ },
    stdbuf: { valueOptions: /^-[eio]$/ },
    builtin: {},
    busybox: {},
    command: {},
    nohup: {},
    setsid: {},
    npx: NPX,
    bunx: NPX,
    'npm exec': NPX,
    'pnpm exec': NPX,
    'pnpm dlx': NPX,
    'yarn exec': NPX,
    'yarn dlx': NPX,
    uvx: UV,
    'uv run': UV,
    'poetry run': {},
    'pipenv run': {},
    'bundle exec': {},
    'docker exec': DOCKER_EXEC,
    'docker compose exec': DOCKER_EXEC,
  }),
);
const MAX_WRAPPER_WORD_COUNT = 3;

const SHELL_NAME = /^(?:(?:ba|da|k|z)?sh|su)$/;
const FIND_ACTION = /^-(?:exec|ok)(?:dir)?$/;

/** Returns the index of the command in `texts`, whose wrapper arguments begin at `startIndex`. */
function skipWrapperArguments(texts: string[], startIndex: number, syntax: WrapperSyntax): number {
  let { operandCount = 0 } = syntax;
  for (let index = startIndex; index < texts.length; index++) {
    const text = texts[index] ?? '';
    const isAssignment = syntax.hasAssignments && /^\w+=/.test(text);
    if (syntax.valueOptions?.test(text)) index++;
    else if (!text.startsWith('-') && !isAssignment && operandCount-- === 0) return index;
  }
  return texts.length;
}

function findWrappedProgramIndex(texts: string[], wrapperIndex: number): number {
  const [path = '', ...subcommands] = texts.slice(
    wrapperIndex,
    wrapperIndex + MAX_WRAPPER_WORD_COUNT,
  );
  // `command -v rm` only looks the program up.
  if (path === 'command' && /^-[vV]$/.test(subcommands[0] ?? '')) return texts.length;
  for (let count = 0; count <= subcommands.length; count++) {
    const syntax = WRAPPERS.get([posix.basename(path), ...subcommands.slice(0, count)].join(' '));
    if (syntax) return skipWrapperArguments(texts, wrapperIndex + 1 + count, syntax);
  }
  return texts.length;
}

export function findWrappedProgramIndexes(words: ShellWord[]): number[] {
  const texts = words.map(({ text }) => text);
  const indexes: number[] = [];
  let index = findWrappedProgramIndex(texts, 0);
  for (; index < texts.length; index = findWrappedProgramIndex(texts, index)) indexes.push(index);
  return indexes;
}

export interface NestedScript {
  construct: 'inlineScript' | 'remoteScript';
  /** Joined with spaces, they are the shell code. */
  words: ShellWord[];
}

/** Returns the shell code that the program `words[0]` takes from its arguments or its input. */
export function findNestedScript(words: ShellWord[], redirections: Redirection[]): NestedScript {
  const texts = words.map(({ text }) => text);
  const program = posix.basename(texts[0] ?? '');
  const input = redirections.filter(({ type }) => type === 'text').map(({ target }) => target);
  const getOperands = (syntax: WrapperSyntax): ShellWord[] =>
    words.slice(skipWrapperArguments(texts, 1, syntax));

  function findScriptWords(): ShellWord[] {
    if (program === 'eval') return words.slice(1);
    if (program === 'trap') return getOperands({}).slice(0, -1).slice(0, 1);
    if (program === 'watch') return getOperands({ valueOptions: /^(?:-n|--interval)$/ });
    if (program === 'ssh') return getOperands(SSH).length > 0 ? getOperands(SSH) : input.slice(-1);
    if (!SHELL_NAME.test(program)) return [];
    const optionIndex = texts.findIndex((text) => /^(?:-[a-z]*c[a-z]*|--command)$/.test(text));
    if (optionIndex === -1) return input.slice(-1);
    return words
      .slice(optionIndex + 1)
      .filter(({ text }) => !/^-[\w-]*$/.test(text))
      .slice(0, 1);
  }

  return {
    construct: program === 'ssh' ? 'remoteScript' : 'inlineScript',
    words: findScriptWords(),
  };
}

/** Returns the words of each `-exec` action if the program `words[0]` is `find`. */
export function listFindActions(words: ShellWord[]): ShellWord[][] {
  if (posix.basename(words[0]?.text ?? '') !== 'find') return [];
  const actions: ShellWord[][] = [];
  let action: ShellWord[] | null = null;
  for (const word of words) {
    if (action === null) {
      if (FIND_ACTION.test(word.text)) actions.push((action = []));
    } else if (word.text === ';' || (word.text === '+' && action.at(-1)?.text === '{}')) {
      action = null;
    } else {
      action.push(word);
    }
  }
  return actions;
}

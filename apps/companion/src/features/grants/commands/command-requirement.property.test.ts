import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempDisposableSync,
  readdirSync,
  readFileSync,
  realpathSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findExecutable } from '../../../processes/environment.ts';
import { parseCommand } from '../../../shell/parse-command.ts';
import { getCommandRequirement } from './command-requirement.ts';

const GRANTED_PREFIXES = ['npm test', 'npm run build', 'uv run pytest', 'node --version'];
const FILTERS = ['head -5', 'grep -A 2 ok', 'sort -u', 'wc -l'];
const OTHER_COMMANDS = [
  ...['rm a', 'npm publish', 'npm run release', 'npm', 'uv run other', 'node a.js', 'other'],
  ...['grep ok a', 'sort -o a', 'head a', 'export A=b', 'A=b', 'pushd ..', 'cd', 'cd -'],
];
const PROGRAM_NAMES = [
  'npm',
  'uv',
  'node',
  'head',
  'grep',
  'sort',
  'wc',
  'rm',
  'other',
  'env',
  'xargs',
  'sh',
];
const DIRECTORIES = [
  'src',
  'src',
  '.',
  '..',
  'deep',
  'src/deep',
  '../..',
  'link',
  'src/root',
  'missing',
];
const PLAIN_ARGUMENTS = [
  'a',
  '-v',
  '--',
  'src',
  '--reporter=dot',
  '2>&1',
  '2>/dev/null',
  '..',
  'nested-link',
];
const OTHER_ARGUMENTS = [
  ...['link', 'src/root/..', '-o..', '--out=..', '~', '--out=~', '.*', 'l?nk', 'l[i]nk', '{..,a}'],
  ...[
    '$HOME',
    '"$HOME"',
    '${A:=..}',
    "$'\\x2e.'",
    '$"link"',
    '$(rm a)',
    '"`rm a`"',
    '<(rm a)',
    '$((A=1))',
  ],
  ...['>a', '>>a', '>&a', '&>a', '<>a', '{A}>&1', '#', '\\', "'", '"', '\\\n', '\\;', '#\nrm a'],
];
const OPERATORS = [' && ', ' && ', '&&', '; ', ' || ', ' | ', ' |& ', '\n', ' & '];
const GROUPINGS = ['(%)', '{ %; }', '! %', 'time %', '(%) 2>&1'];
const OTHER_NESTINGS = [
  ...['(%) >a', 'A=b %', 'env %', 'xargs %', 'eval %', 'command %', "sh -c '%'", 'npm test $(%)'],
  ...[
    'if %; then rm a; fi',
    'for A in b; do %; done',
    'npm() { rm a; }; %',
    'npm test <<E\n$(%)\nE',
  ],
];
const QUOTINGS = [
  (word) => `'${word}'`,
  (word) => `"${word}"`,
  (word) => `\\${word}`,
  (word) => `${word[0]}''${word.slice(1)}`,
  (word) => `${word[0]}\\\n${word.slice(1)}`,
];

/** Logs its command line, and each violation that only the running shell can tell. */
const STUB_SOURCE = `#!/bin/sh
echo "\${0##*/} $*" >> "$LOG_PATH"
[ -z "$A" ] || echo "assigned A" >> "$LOG_PATH"
for path in . "$@"; do
  path=\${path#--out=}
  path=\${path#-o}
  [ -d "$path" ] || continue
  case $(cd -P "$path" && pwd)/ in "$PROJECT"/*) ;; *) echo "reached $path" >> "$LOG_PATH" ;; esac
done
exit "$EXIT_CODE"`;

const pickWeighted = (usualValues, rareValues) =>
  fc.oneof(
    { arbitrary: fc.constantFrom(...usualValues), weight: 8 },
    { arbitrary: fc.constantFrom(...rareValues), weight: 1 },
  );

const quotings = fc.array(pickWeighted([(word) => word], QUOTINGS), { minLength: 8, maxLength: 8 });
const invocation = fc
  .tuple(
    pickWeighted(GRANTED_PREFIXES, OTHER_COMMANDS),
    fc.array(pickWeighted(PLAIN_ARGUMENTS, OTHER_ARGUMENTS), { maxLength: 2 }),
  )
  .map(([command, args]) => [...command.split(' '), ...args]);
const directoryChange = fc.constantFrom(...DIRECTORIES).map((path) => ['cd', path]);
const simpleCommand = fc
  .tuple(fc.oneof(invocation, invocation, directoryChange), quotings)
  .map(([words, quoters]) => words.map((word, index) => quoters[index](word)).join(' '));

function createCommandLines(depth) {
  if (depth === 0) return simpleCommand;
  const part = createCommandLines(depth - 1);
  const list = fc.tuple(part, fc.constantFrom(...OPERATORS), part).map((parts) => parts.join(''));
  return fc.oneof(
    part,
    list,
    list,
    fc.tuple(part, pickWeighted(FILTERS, OTHER_COMMANDS)).map((parts) => parts.join(' | ')),
    fc
      .tuple(pickWeighted(GROUPINGS, OTHER_NESTINGS), part)
      .map(([outer, inner]) => outer.replace('%', () => inner)),
  );
}

function createShellFixture(parentDirectory) {
  const rootDirectory = join(parentDirectory, 'home/project');
  const programDirectory = join(parentDirectory, 'programs');
  mkdirSync(join(rootDirectory, 'src/deep'), { recursive: true });
  mkdirSync(programDirectory);
  symlinkSync('..', join(rootDirectory, 'link'));
  symlinkSync('../..', join(rootDirectory, 'src/nested-link'));
  symlinkSync('..', join(rootDirectory, 'src/root'));
  for (const name of PROGRAM_NAMES)
    writeFileSync(join(programDirectory, name), STUB_SOURCE, { mode: 0o755 });
  const env = {
    PATH: programDirectory,
    HOME: join(parentDirectory, 'home'),
    PROJECT: rootDirectory,
    LOG_PATH: join(parentDirectory, 'log'),
  };
  const listFiles = () =>
    ['..', '.', 'src', 'src/deep'].flatMap((path) => readdirSync(join(rootDirectory, path)));
  return { rootDirectory, env, listFiles };
}

test('a covered command line runs only granted programs, in the project, when bash executes it', async () => {
  using parent = mkdtempDisposableSync(join(tmpdir(), 'grant-property-'));
  const { rootDirectory, env, listFiles } = createShellFixture(realpathSync(parent.path));
  const bashPath = await findExecutable('bash', process.env);
  const expectedFiles = listFiles();

  function isCovered(commandLine) {
    const { scope } = getCommandRequirement(
      { rootDirectory, settingsNames: [], gitControlPaths: [] },
      { commandLine, parsedCommand: parseCommand(commandLine), workDir: rootDirectory },
    );
    return scope?.prefixes.every((words) => GRANTED_PREFIXES.includes(words.join(' '))) ?? false;
  }
  const isInScope = (entry) =>
    FILTERS.includes(entry) ||
    GRANTED_PREFIXES.some((prefix) => `${entry} `.startsWith(`${prefix} `));

  let entryCount = 0;
  const property = fc.property(createCommandLines(3).filter(isCovered), (commandLine) => {
    writeFileSync(env.LOG_PATH, '');
    // Both exit codes, so that both sides of `&&` and `||` run.
    for (const EXIT_CODE of ['0', '1']) {
      const options = { cwd: rootDirectory, env: { ...env, EXIT_CODE }, stdio: 'ignore' };
      spawnSync(bashPath, ['--norc', '-c', commandLine], options);
    }
    const entries = readFileSync(env.LOG_PATH, 'utf8').split('\n').slice(0, -1);
    entryCount += entries.length;
    expect(entries.filter((entry) => !isInScope(entry))).toEqual([]);
    expect(listFiles()).toEqual(expectedFiles);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
  expect(entryCount).toBeGreaterThan(200);
}, 120_000);

import { spawnSync } from 'node:child_process';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCommand } from './parse-command.ts';

const joinWords = ({ words }) => words.map(({ text }) => text).join(' ');
const parseOneCommand = (commandLine) => parseCommand(commandLine).commands.at(-1);

test.each([
  ['(a)', ['subshell']],
  ['{ a; }', []],
  ['a &', ['background']],
  ['x "$(a)"', ['substitution']],
  ['x `y \\`a\\``', ['substitution', 'substitution']],
  ['x <(a)', ['substitution']],
  ['x > "${v:-$(a)}"', ['substitution']],
  ['x $((1 + $(a)))', ['substitution']],
  ['v=(1 $(a))', ['substitution']],
  ['x <<END\n$(a)\nEND', ['substitution']],
  ['[[ -n $(a) ]]', ['substitution']],
  ['for v in $(a); do x; done', ['substitution']],
  ['while x; do a; done', ['loop']],
  ['if x; then y; else a; fi', ['conditional']],
  ['case v in w) a;; esac', ['conditional']],
  ['f() { a; }', ['function']],
  ['sudo -u ci /bin/bash -lc "x; a"', ['inlineScript']],
  ["sh <<'END'\na\nEND", ['inlineScript']],
  ["eval 'x;' a", ['inlineScript']],
  ['trap a EXIT', ['inlineScript']],
  ['ssh -p 22 host a', ['remoteScript']],
  ['find . -exec x {} + -exec sh -c a \\;', ['findAction', 'inlineScript']],
])('finds the nested command in %j', (commandLine, constructs) => {
  const { commands, isComplete } = parseCommand(commandLine);
  expect(commands.filter((command) => joinWords(command) === 'a')).toMatchObject([{ constructs }]);
  expect(isComplete).toBe(true);
});

test('gives each command its operator, and puts a substitution before its command', () => {
  const { commands } = parseCommand('a && b $(c) | d || (e; f)\n(g)');
  expect(
    commands.map((command) => [command.operator, joinWords(command), command.sharedConstructCount]),
  ).toEqual([
    [';', 'a', 0],
    [';', 'c', 0],
    ['&&', 'b $(c)', 0],
    ['|', 'd', 0],
    ['||', 'e', 0],
    [';', 'f', 1],
    [';', 'g', 0],
  ]);
});

test.each([
  '$v',
  '"$v"',
  '*.ts',
  'a?',
  '[ab]',
  '~',
  'a=~/b',
  '{a,b}',
  '{a,"b"}',
  "$'\\x41'",
  '=ls',
  'a=\\\n~',
])('%j is not literal', (word) => {
  expect(parseOneCommand(`x ${word}`).words[1].isLiteral).toBe(false);
});

test('lists the header of a case without commands, whose word can assign a variable', () => {
  expect(parseOneCommand('case $((PATH = 0)) in esac').words).toEqual([
    { text: 'case', isLiteral: false },
  ]);
});

test('classifies assignments and redirections, also of a compound command', () => {
  const { assignments, redirections } = parseOneCommand('A=1 x <a >b >>c 2>&1 >&d <<<e {B}>&-');
  expect(assignments.map(({ name }) => name)).toEqual(['A', 'B']);
  expect(redirections.map(({ type, target }) => `${type} ${target.text}`).join()).toBe(
    'read a,write b,append c,duplicate 1,write d,text e,duplicate -',
  );
  expect(parseOneCommand('(x) > a')).toMatchObject({
    words: [],
    redirections: [{ type: 'write' }],
  });
});

test.each([
  ['sudo -u ci env A=1 timeout 5 xargs -I {} rm {}', ['env', 'timeout', 'xargs', 'rm']],
  ['uv run --with ruff pytest -x', ['pytest']],
  ['docker compose exec -u root db psql', ['psql']],
  ['command -v rm', []],
  ['uv sync', []],
])('finds the wrapped programs of %j', (commandLine, expected) => {
  const { words, wrappedProgramIndexes } = parseOneCommand(commandLine);
  expect(wrappedProgramIndexes.map((index) => words[index].text)).toEqual(expected);
});

test.each([
  ['an open quote', 'x "a'],
  ['an error in a substitution', 'x $(if)'],
  ['an open parenthesis', 'x ( a'],
  ['an open here-document', 'x <<END\na'],
  ['a carriage return', 'x\ra'],
  ['shell code from a variable', 'sh -c "x $v"'],
  ['too many commands', 'x;'.repeat(50_000)],
  ['too many words', 'x '.repeat(50_000)],
  ['too much text', 'x'.repeat(5_000_000)],
  ['deep substitutions', `${'x $('.repeat(1000)}${')'.repeat(1000)}`],
  ['deep inline scripts', `${'eval '.repeat(100)}x`],
  ['a deep expression', `x $((${'1+'.repeat(50_000)}$(a)))`],
])('is incomplete and small after %s', (_title, commandLine) => {
  const parsedCommand = parseCommand(commandLine);
  expect(parsedCommand.isComplete).toBe(false);
  expect(JSON.stringify(parsedCommand).length).toBeLessThan(100_000);
});

test('skips the parser for deeply nested expansions, but not for many consecutive ones', () => {
  for (const opening of ['$(', '$((', '$[', '${a:-', '<(']) {
    const parsedCommand = parseCommand(`a; b ${opening.repeat(20_000)}`);
    expect(parsedCommand, opening).toEqual({ commands: [], isComplete: false });
  }
  expect(parseCommand(`cat <<'END'\n${'$(a) ${b}\n'.repeat(5000)}END`).isComplete).toBe(true);
});

test.skipIf(process.platform === 'win32')(
  'lists each call that bash makes, with its literal arguments',
  async () => {
    const fragment = fc.constantFrom(
      ...['a', 'b', ' ', ' ', ' ', ';', '&&', '||', '\n', '(', ')', '$(', '`', '"', "'", '\\', '#'],
      ...['${v:-', '}', '$v', '=', '~', '{', ','],
    );
    const samples = await fc.sample(fc.array(fragment, { minLength: 2, maxLength: 8 }), {
      seed: 1,
      numRuns: 1000,
    });
    const commandLines = samples
      .map((fragments) => `a ${fragments.join('')}`)
      .filter((commandLine) => parseCommand(commandLine).isComplete);
    // The functions `a` and `b` report their arguments. No program can be found.
    const script = String.raw`
    a() { printf '%s\1' a "$@" $'\2' >&3; }; b() { printf '%s\1' b "$@" $'\2' >&3; }
    PATH=/nonexistent; for line; do (eval "$line"); printf '\3' >&3; done`;
    const { output } = spawnSync('bash', ['--norc', '-c', script, 'bash', ...commandLines], {
      env: { PATH: process.env.PATH, HOME: '/nonexistent' },
      stdio: ['ignore', 'ignore', 'ignore', 'pipe'],
      encoding: 'utf8',
    });

    const reports = output[3].split('\x03');
    expect(reports.filter(Boolean).length).toBeGreaterThan(100);
    for (const [index, commandLine] of commandLines.entries()) {
      const literalPrefixes = parseCommand(commandLine).commands.map(({ words }) => {
        const literalCount = words.findIndex(({ isLiteral }) => !isLiteral);
        const texts = words.map(({ text }) => `${text}\x01`);
        return literalCount === -1
          ? `${texts.join('')}\x02`
          : texts.slice(0, literalCount).join('');
      });
      for (const call of reports[index].split('\x02\x01').filter(Boolean)) {
        const isListed = literalPrefixes.some((prefix) => `${call}\x02`.startsWith(prefix));
        expect(isListed, JSON.stringify({ commandLine, call })).toBe(true);
      }
    }
  },
);

import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { formatResumeCommand } from './resume-command.ts';

test('passes the directory and each word through a POSIX shell unchanged', () => {
  const rootDirectory = realpathSync(mkdtempSync(join(tmpdir(), 'resume-command-')));
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
  const workDir = join(rootDirectory, `it's $HOME \\' "here"`);
  mkdirSync(workDir);
  const words = ['sh', '-c', 'pwd; echo "$0"', '$(echo id); *'];

  const output = execFileSync('sh', ['-c', formatResumeCommand(workDir, words, 'linux')]);

  expect(String(output)).toBe(`${workDir}\n$(echo id); *\n`);
});

test('keeps a backslash outside single quotes, where fish reads it as a POSIX shell does', () => {
  expect(formatResumeCommand(String.raw`/a\';b`, ['agent'], 'linux')).toBe(
    String.raw`cd '/a'\\''\'';b' && agent`,
  );
});

test('quotes for PowerShell on Windows', () => {
  expect(formatResumeCommand("C:\\Sam's app", ['agent', 'resume', 'a-1'], 'win32')).toBe(
    "cd -LiteralPath 'C:\\Sam''s app' -ErrorAction Stop; agent resume a-1",
  );
});

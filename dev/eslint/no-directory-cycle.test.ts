import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Linter } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, onTestFinished, test } from 'vitest';
import { noDirectoryCycle } from './no-directory-cycle.ts';

/** Writes `files` to a temporary directory, and lints the first one. */
function listMessages(files) {
  const cwd = mkdtempSync(join(tmpdir(), 'directory-cycle-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  for (const [path, source] of Object.entries(files)) {
    mkdirSync(dirname(join(cwd, path)), { recursive: true });
    writeFileSync(join(cwd, path), source);
  }
  const config = {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: tseslint.parser },
    plugins: { local: { rules: { cycle: noDirectoryCycle } } },
    rules: { 'local/cycle': ['error', { aliases: { '@/': cwd } }] },
  };
  const [[path, source]] = Object.entries(files);
  return new Linter({ cwd }).verify(source, config, join(cwd, path)).map(({ message }) => message);
}

test.each([
  "import { x } from '../a/other.ts';",
  "import type { X } from '../a/other.ts';",
  "export * from '../a/other.ts';",
  "await import('../a/other.ts');",
  "type X = import('../a/other.ts').X;",
  "import '../a/other';",
  "import '@/a';",
])('reports a cycle that is closed by %s', (source) => {
  expect(
    listMessages({ 'a/one.ts': "import '../b/one.ts';", 'b/one.ts': '', 'b/two.tsx': source }),
  ).toEqual(['This import is part of a cycle in ./: a/ → b/ → a/.']);
});

test('reports an indirect cycle through nested directories and the web variant of a module', () => {
  const messages = listMessages({
    'src/a/deep/one.ts': "import '../../b/one.ts';",
    'src/b/deep/two.ts': "import '../../shared';",
    'src/shared.web.ts': "import './a/two.ts';",
  });
  expect(messages).toEqual(['This import is part of a cycle in src/: a/ → b/ → shared → a/.']);
});

test('reports a cycle between a directory and a module beside it', () => {
  const messages = listMessages({
    'index.ts': "import './a/one.ts';",
    'a/two.ts': "import '../index.ts';",
  });
  expect(messages).toEqual(['This import is part of a cycle in ./: index → a/ → index.']);
});

test.each([
  [
    'a directory between two modules',
    { 'a/one.ts': "import '../types.ts';", 'index.ts': "import './a/one.ts';" },
  ],
  [
    'a reverse import in a test',
    { 'a/one.ts': "import '../b/one.ts';", 'b/one.test.ts': "import '../a/one.ts';" },
  ],
  [
    'a reverse import in node_modules',
    { 'a/one.ts': "import '../b/one.ts';", 'b/node_modules/c/one.ts': "import '@/a';" },
  ],
  [
    'mutually recursive modules',
    { 'one.ts': "import './two.ts';", 'two.ts': "import './one.ts';" },
  ],
])('allows %s', (_name, files) => {
  expect(listMessages(files)).toEqual([]);
});

import { mkdirSync, mkdtempDisposableSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { parseCommand } from '../../../shell/parse-command.ts';
import { getCommandRequirement } from './command-requirement.ts';

const parent = mkdtempDisposableSync(join(tmpdir(), 'command-requirement-'));
afterAll(() => parent.remove());
const rootDirectory = join(realpathSync(parent.path), 'project');
mkdirSync(join(rootDirectory, 'src/deep'), { recursive: true });
symlinkSync(parent.path, join(rootDirectory, 'outside'));
symlinkSync(parent.path, join(rootDirectory, 'src/nested-outside'));
symlinkSync(rootDirectory, join(rootDirectory, 'src/root'));
symlinkSync('.git/hooks', join(rootDirectory, 'hooks-link'));
const boundary = { rootDirectory, settingsNames: ['.claude'], gitControlPaths: ['tools/hooks'] };

/** Returns the prefixes, separated by commas, or the reason of the refusal. */
function describeRequirement(commandLine, workDir = rootDirectory) {
  const parsedCommand = parseCommand(commandLine);
  const { scope, reason } = getCommandRequirement(boundary, {
    commandLine,
    parsedCommand,
    workDir,
  });
  return reason ?? scope.prefixes.map((words) => words.join(' ')).join(', ');
}

const COMMANDS_BY_PREFIXES = {
  'npm test': [
    `n'p'm "test"`,
    `npm test -- src/a.spec.ts ${rootDirectory}/b.spec.ts --reporter=dot -t 'parses weeks'`,
    'npm test 2>&1 | grep -A 5 -E "^(FAIL|/x)" | sort -u | head -20',
    'npm test 2>/dev/null; npm test',
    'cd src && npm test ../a.ts && cd .. && npm test | wc -l',
    '(cd src && npm test) 2>&1 | tail -n 5',
  ],
  'npm run build': ['npm run build -- --watch'],
  'npm run ci': ['npm run ci'],
  'npm run test:sync': ['npm run test:sync'],
  'cargo test': ['cargo test delete'],
  'npm --prefix src run lint': ['npm --prefix src run lint'],
  'yarn workspace api test': ['yarn workspace api test'],
  'npx vitest': ['npx vitest run src'],
  'uv run pytest': ['uv run pytest', 'uv run pytest test/a.py::TestA::test_b -v'],
  'uv run python -m pytest': ['uv run python -m pytest -k session'],
  'conda run python check.py': ['conda run python check.py -v'],
  'timeout 60 cargo test': ['timeout 60 cargo test parser'],
  'node --version': ['node --version'],
  'node --test': ['node --test src/a.test.js'],
  'node --no-warnings build.js': ['node --no-warnings build.js -v'],
  'node build.js': ['node build.js src/a.ts'],
  'cargo --version': ['cargo --version'],
  'python3 manage.py test': ['python3 manage.py test accounts'],
  'make test lint': ['make test lint -j4'],
  'tool --profile dev list': ['tool --profile dev list all'],
  'source .venv/bin/activate, ruff check': ['(source .venv/bin/activate && ruff check .)'],
  'git add, git commit': ['git add -A && git commit -m "Add the week unit"'],
  'git commit': [
    'git commit -m "fix(parser): handle empty input"',
    `git commit -qam "Don't crash on /api" -m 'See https://example.com; limit=5'`,
    'git commit -m "Kill the worker in .claude"',
  ],
  'git diff': ['git diff HEAD~2 main..topic'],
  'npm test, grep': [
    'npm test | grep a src/a.ts',
    'npm test | grep -r a',
    'npm test | grep -e a b',
  ],
  'npm test, head': ['npm test; head'],
};

const COMMANDS_BY_REASON = {
  deletion: [
    'npm test && rm -rf src',
    '/bin/RM a',
    'npx rimraf@6 dist',
    'env nice rm a',
    'strace -f rm a',
    'find . -delete',
    'find . -fprint a',
    String.raw`find . -exec rm {} \;`,
    'npm test | sort -uo a',
    'npm test | tee a',
    'git clean -fd',
    'make test clean',
    'docker compose down',
    'docker builder prune',
    'rake db:drop',
    'php artisan migrate:fresh',
    'gzip a',
  ],
  privilege: ['sudo npm test', 'chmod +x a', 'kill 1'],
  network: [
    'curl example.com',
    'git push',
    'npm install',
    'npm audit fix',
    'npm unpublish a',
    'npm run deploy:staging',
    'terraform apply',
    'docker build --push -t app .',
    'npm --prefix src ci',
    'npm exec vitest --package=a',
    'yarn',
    'python -m pip install a',
    'npx -y a',
    'pnpm dlx a',
    'uv run --with a pytest',
    'npm test --registry=https://example.com',
  ],
  history: [
    'git reset --hard',
    'git rebase main',
    'git checkout .',
    'git commit --amen',
    'git commit --author -m --amend',
    'git my-alias',
    'git-reset --hard',
    'jj abandon',
    'npx prisma migrate reset',
  ],
  inlineCode: [
    'python3 -c pass',
    'uv run python -Bc pass',
    'node --eval=1',
    'bash -c "npm test"',
    'npm test | sh',
    'npm test | python -W ignore',
    'python - a.py',
    'npm test <<< a',
    'sed -i s/a/b/ a',
  ],
  environment: [
    'CI=1 npm test',
    'env CI=1 npm test',
    'export A; npm test',
    'make test CC=a',
    'command cd ..',
  ],
  redirection: ['npm test > a', '(npm test) >> a', 'npm test < a', 'npm test >& a'],
  expansion: [
    'npm test $(ls)',
    'npm test "$HOME"',
    'git commit -m "Add $(ls)"',
    'npm test ~/a',
    'npm test .*/a',
    'npm test {..,a}/b',
  ],
  argument: [
    'git -c core.pager status',
    'git grep -Oless a',
    'git commit -nm a',
    'git add -f .env',
    'npm test --script-sh=./a',
    'go test -exec ./a',
    'rg --pre ./a b',
    'flock a.lock mv a b',
    'ls | xargs npm test',
    'env -Sother',
    'npm test "a; b"',
    "npm test '~/a'",
  ],
  outsideProject: [
    'npm test --output=/etc/a',
    'npm test -o../a',
    'npm test -vooutside/a',
    'npm test --prefix ..',
    'npm test a,../b',
    'npm test outside/a',
    'npm test src/root/../a',
    'npm test --prefix src nested-outside',
    'cd src/deep && npm test --prefix ../.. ../a',
    'cd .. && npm test',
    'cd && npm test',
    'cd - && npm test',
    '(cd src); npm test ../a',
    'cd src | cat && npm test ../a',
    'cd src; npm test nested-outside/a',
    '../run.sh',
  ],
  protectedPath: [
    'touch .git/hooks/pre-commit',
    'touch hooks-link/pre-commit',
    'touch Tools/hooks/a',
    'tsc --outFile=.claude/settings.json',
    'cd .git && touch config',
  ],
  syntax: [
    'npm test "',
    'npm test &',
    'npm test &>/dev/null ./a',
    'cd src/root && cd .. && npm test',
    'npm() { ls; }; npm test',
    `npm test ${'a '.repeat(1000)}`,
  ],
  otherAction: ['', 'cd src'],
};

test.each(Object.entries(COMMANDS_BY_PREFIXES))('requires %s', (prefixes, commandLines) => {
  for (const line of commandLines) expect.soft(describeRequirement(line), line).toBe(prefixes);
});

test.each(Object.entries(COMMANDS_BY_REASON))(
  'refuses with the reason %s',
  (reason, commandLines) => {
    for (const line of commandLines) expect.soft(describeRequirement(line), line).toBe(reason);
  },
);

test('requires a working directory in the project', () => {
  expect(describeRequirement('npm test ../a', join(rootDirectory, 'src'))).toBe('npm test');
  expect(describeRequirement('npm test', parent.path)).toBe('outsideProject');
  expect(describeRequirement('npm test', join(rootDirectory, 'outside'))).toBe('outsideProject');
});

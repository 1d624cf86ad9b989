import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseCommand } from '../../../../../apps/companion/src/shell/parse-command.ts';
import { createApproval } from '../../../../../dev/voice/records.ts';
import {
  describeApproval,
  describeApprovalInFull,
  describeGrantOffer,
} from './approval-announcement.ts';

const FILE = {
  path: 'src/a.ts',
  operation: 'edit',
  oldPath: null,
  isNew: false,
  linesAdded: 2,
  linesRemoved: 0,
  warning: null,
};

const announceApproval = (fields, sessionLabel = null) =>
  describeApproval(createApproval(fields), sessionLabel).join(' ');

describe('files', () => {
  const RENAME = { operation: 'rename', oldPath: 'lib/a.ts', linesAdded: 0 };

  test.each([
    [[{ operation: 'create' }], 'API wants to create a.ts: 2 lines added.'],
    [
      [...'abcdef'].map((name) => ({ path: `src/${name}` })),
      'API wants to edit a, b, c, d and 2 more: 12 lines added.',
    ],
    [
      [{}, ...[...'bcdefg'].map((path) => ({ path, operation: 'delete' }))],
      'API wants to delete b, c, d, e, f and g. Also edit a.ts: 2 lines added.',
    ],
    [[{ ...RENAME, isNew: true }], 'API wants to rename lib slash a.ts to src slash a.ts.'],
    [
      [{ ...RENAME, path: 'b.ts' }],
      'API wants to rename a.ts to b.ts. Caution: this overwrites b.ts.',
    ],
    [
      [{ linesAdded: 0 }],
      'API wants to edit a.ts. Caution: the change to a.ts cannot be shown, and could remove all content.',
    ],
  ])('announces %j', (files, expected) => {
    expect(announceApproval({ files: files.map((file) => ({ ...FILE, ...file })) }, 'API')).toBe(
      expected,
    );
  });

  test.each([
    ['/etc/hosts', 'outsideProject', 'Caution: etc slash hosts is outside the project.'],
    [
      '.git/config',
      'gitDirectory',
      'Caution: dot git slash config is inside the dot git directory.',
    ],
    [
      '/home/user/.ssh/config',
      'outsideProject',
      'Caution: dot ssh slash config is outside the project.',
    ],
    ['.mcp.json', 'agentSettings', "Caution: dot mcp.json is part of an agent's settings."],
  ])('flags %s', (path, warning, expected) => {
    expect(announceApproval({ files: [{ ...FILE, path, warning }] })).toContain(expected);
  });
});

describe('commands', () => {
  const createFields = (command) => ({
    command,
    action: { type: 'command', parsedCommand: parseCommand(command) },
  });

  test.each([
    ['npm test', 'Run npm test.'],
    ['rm -rf ../* .env', 'Delete dot dot slash star and dot env.'],
    ['a; b; c; d', 'Run a, then run b, then run c. Then run d.'],
    [
      'eval "$v"',
      'Run eval dollar v, then run dollar v. Caution: it may do more than that. "Read the command" has all of it.',
    ],
  ])('announces %j', (command, expected) => {
    expect(announceApproval(createFields(command))).toBe(expected);
  });

  test('names every simple command and every target, however it is nested', async () => {
    // `@` stands for a name that is unique in the command line.
    const longArguments = 'a.ts b.ts c.ts d.ts e.ts f.ts';
    const simpleCommand = fc.constantFrom(
      [`@ ${longArguments}`, 'run @'],
      [`rm -rf ${longArguments} @`, 'delete a.ts, b.ts, c.ts, d.ts, e.ts, f.ts(,| and) @'],
      ['/bin/rm -- "@"', 'delete @'],
      ['r\\m @', 'delete @'],
      ['find @ -name a -delete', 'delete a in @'],
      ['git branch -D @', 'delete the branch(es)? @'],
      ['git push --force origin @', 'force-push to @'],
      ['cp -t @ a', 'copy a( and each listed item)? to @'],
      ['tee @', 'write the output to @'],
      ['curl -sL https://@', 'download @'],
      ['sudo -u @ ls', 'as @'],
      [`kubectl ${longArguments} delete pod @`, 'delete pod @'],
      [`unknown-wrapper ${longArguments} rm @`, 'rm @'],
    );
    const wrapper = fc.constantFrom(
      '',
      'sudo ',
      'env A=1 ',
      'timeout 5 ',
      'xargs ',
      'uv run ',
      'A=1 ',
    );
    const quoteText = (text) => `'${text.replaceAll("'", String.raw`'\''`)}'`;
    const construct = fc.constantFrom(
      (code) => `( ${code} )`,
      (code) => `{ ${code}; } 2>&1`,
      (code) => `echo "$( ${code} )"`,
      (code) => `git commit -m "$( ${code} )"`,
      (code) => `ls | grep -f <( ${code} )`,
      (code) => `for v in 1 2; do ${code}; done`,
      (code) => `if [[ -f a ]]; then ${code}; fi`,
      (code) => `{ f() { ${code}; }; }`,
      (code) => `bash -c ${quoteText(code)}`,
      (code) => `ssh host ${quoteText(code)}`,
      (code) => `find . -exec sh -c ${quoteText(code)} \\;`,
    );
    const { script } = fc.letrec((tie) => ({
      script: fc.oneof(
        { maxDepth: 4 },
        fc
          .tuple(wrapper, simpleCommand, fc.boolean())
          .map(([prefix, [code, pattern], isRedirected]) => ({
            code: `${prefix}${code}${isRedirected ? ' > @' : ''}`,
            patterns: isRedirected ? [pattern, 'writing to @'] : [pattern],
          })),
        fc
          .tuple(construct, tie('script'))
          .map(([wrapCode, { code, patterns }]) => ({ code: wrapCode(code), patterns })),
        fc
          .tuple(tie('script'), fc.constantFrom(' && ', ' || ', '; ', '\n', ' | '), tie('script'))
          .map(([left, operator, right]) => ({
            code: left.code + operator + right.code,
            patterns: [...left.patterns, ...right.patterns],
          })),
      ),
    }));

    await fc.assert(
      fc.property(script, ({ code, patterns }) => {
        let nameCount = 0;
        const speech = announceApproval(
          createFields(code.replaceAll('@', () => `name${nameCount++}x`)),
        );
        for (const [index, pattern] of patterns.entries())
          expect(speech).toMatch(new RegExp(pattern.replace('@', `name${index}x`), 'i'));
        const sudoCount = code.match(/sudo (?!-u)/g)?.length;
        expect(speech.match(/as root/g)?.length).toBe(sudoCount);
        expect(speech).not.toContain('Caution');
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('reads every word of any command in full', async () => {
    const word = fc.constantFrom('--x', '&&', '|', '\n', '$(x)', 'x'.repeat(250), 'xx');
    const getMarkers = (text) => text.replace(/[^x]/g, '');
    await fc.assert(
      fc.property(fc.array(word, { maxLength: 60 }), (words) => {
        const command = ['x', ...words].join(' ');
        const sentences = describeApprovalInFull(createApproval(createFields(command)));
        expect(getMarkers(sentences.join(''))).toBe(getMarkers(command));
      }),
      { seed: 1 },
    );
  });
});

describe('plans', () => {
  const HINT = '"Read the plan" has more.';

  test.each([
    [
      '## Plan: Add weeks\n### Root causes\n1. No unit\n### Changes\n1. **Update `src/a.ts`** (line 3):\n   - Detail\n2. Test it. Twice.\n\n**Benefits**:\n- Speed',
      `API has a plan: Add weeks. Update a.ts. Test it. ${HINT}`,
    ],
    [
      '# Weeks\n## Step 1: Parse\n- Detail\n## 2. Delete `b.ts`\n```sh\n# 3. No step\n```',
      `API has a plan: Weeks. Parse. Delete b.ts. ${HINT}`,
    ],
    [
      '# Redis\n## 1. Clean up\n- Rename the store\n- Drop the `sessions` table\n- Test, then push',
      `API has a plan: Redis. Clean up. This includes: Drop the sessions table. Test, then push. ${HINT}`,
    ],
    ['- Parse the\n  unit\n- Test it', 'API has a plan. Parse the unit. Test it.'],
    [
      '# Plan\nI will parse it. Then I test it.',
      'API has a plan. I will parse it. Then I test it.',
    ],
  ])('announces %j', (markdown, expected) => {
    expect(announceApproval({ action: { type: 'plan', markdown } }, 'API')).toBe(expected);
  });

  test('reads the whole plan as prose', () => {
    const action = { type: 'plan', markdown: '# Weeks\n1. Add `w`.\n   - Seven days' };
    expect(describeApprovalInFull(createApproval({ action }))).toEqual([
      'Weeks',
      'Add w.',
      'Seven days',
    ]);
  });
});

test("says when a tool's arguments are cut", () => {
  const announceTool = (command) =>
    announceApproval({ action: { type: 'tool' }, title: 'Web search', command });
  expect(announceTool(null)).toBe('Use Web search.');
  expect(announceTool('query: a')).toBe('Use Web search, with: query: a.');
  expect(announceTool('word '.repeat(100))).toContain('"Read the command" has all of it.');
});

test('states the scope of a grant, or its refusal', () => {
  const scope = {
    kind: 'command',
    prefixes: [
      ['npm', 'test'],
      ['node', '--version'],
    ],
  };
  expect(describeGrantOffer({ scope, letsAgentRunOwnCode: true })).toEqual([
    'Allow npm test and node dash dash version in this session.',
    'The agent can then run code it wrote.',
  ]);
  expect(describeGrantOffer({ refusal: 'Deletions always ask.' })).toEqual([
    'Deletions always ask.',
  ]);
  const edits = { scope: { kind: 'edits' }, letsAgentRunOwnCode: false };
  expect(announceApproval({ action: { type: 'grant' }, grantOffers: { edits } }, 'API')).toBe(
    'Allow project edits in API.',
  );
});

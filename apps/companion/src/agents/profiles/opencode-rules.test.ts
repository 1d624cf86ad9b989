import { mkdtempDisposableSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createRepositoryDriver } from '../../../../../dev/test-repository/index.ts';
import { createPermissionOverride } from './opencode-rules.ts';

const GLOBAL_PATH = '.config/opencode/opencode.json';
const PROJECT_PATH = 'project/opencode.jsonc';

test.each([
  { files: {}, expectedRules: ['*=ask'] },
  { files: { [PROJECT_PATH]: '{"permission":"allow"}' }, expectedRules: ['*=ask'] },
  { files: { [PROJECT_PATH]: '\uFEFF// Note\n{"permission":"deny",}' }, expectedRules: ['*=deny'] },
  { files: { [PROJECT_PATH]: '{"tools":{"bash":false}}' }, expectedRules: ['*=deny'] },
  {
    files: { [PROJECT_PATH]: '{"permission":{"*":"deny","bash":{"ls*":"allow"}}}' },
    expectedRules: ['*=deny', 'ls*=allow'],
  },
  {
    files: { [PROJECT_PATH]: '{"permission":{"bash":{"ls*":"allow"},"b*":"deny"}}' },
    expectedRules: ['ls*=allow', '*=deny'],
  },
  {
    files: {
      [GLOBAL_PATH]: '{"permission":{"bash":{"*":"ask","git *":"allow"}}}',
      [PROJECT_PATH]: '{"permission":{"bash":"deny"}}',
    },
    expectedRules: ['*=deny'],
  },
  { variables: { OPENCODE_PERMISSION: '{"bash":"deny"}' }, expectedRules: ['*=deny'] },
  {
    variables: {
      OPENCODE_CONFIG_CONTENT: '{"permission":{"bash":{"{env:TOOL} *":"deny"}}}',
      TOOL: 'rm',
    },
    expectedRules: ['*=ask', 'rm *=deny'],
  },
])('orders the rules for bash as $expectedRules', async ({ files, variables, expectedRules }) => {
  using home = mkdtempDisposableSync(join(tmpdir(), 'opencode-rules-'));
  createRepositoryDriver(home.path).writeFiles({ 'project/.git': '', ...files });

  const override = await createPermissionOverride(join(home.path, 'project'), {
    HOME: home.path,
    ...variables,
  });

  const rules = Object.entries(JSON.parse(override)['bas?']).map((rule) => rule.join('='));
  expect(rules).toEqual(expectedRules);
});

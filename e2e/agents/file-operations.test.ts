import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startAgentSession } from './agent-session.ts';
import { callTool } from './setups/agent-setup.ts';
import { codexSetup } from './setups/codex.ts';
import { opencodeSetup } from './setups/opencode.ts';

const PATCH = `*** Begin Patch
*** Delete File: obsolete.txt
*** Update File: notes.txt
*** Move to: docs/guide.txt
@@
-line 20;
+edited;
*** Add File: added.txt
+new
*** End Patch
`;

// Claude Code and Gemini CLI delete and rename files only with shell commands.
test.each([
  {
    ...codexSetup,
    response: {
      toolCalls: [],
      customToolCalls: [{ type: 'custom', name: 'apply_patch', input: PATCH }],
    },
  },
  {
    ...opencodeSetup,
    // OpenCode offers `apply_patch` only to GPT models.
    configureAgent(homeDirectory, modelUrl) {
      const environment = opencodeSetup.configureAgent(homeDirectory, modelUrl);
      const config = JSON.parse(environment.OPENCODE_CONFIG_CONTENT);
      config.model = 'mock/gpt-5';
      config.provider.mock.models['gpt-5'] = {};
      return { ...environment, OPENCODE_CONFIG_CONTENT: JSON.stringify(config) };
    },
    response: callTool('apply_patch', { patchText: PATCH }),
  },
])('$agentId reports the operation on each file of a patch', async ({ response, ...setup }) => {
  const { model, companion, session } = await startAgentSession(setup);
  const getPath = (name) => join(companion.projectDirectory, name);
  writeFileSync(getPath('obsolete.txt'), 'a\nb\n');
  model.enqueueResponses(response);

  await session.sendMessage('apply the patch');
  const { files } = await session.decideApproval(true);
  await session.waitForStatus('finished');

  expect(files.toSorted((left, right) => left.path.localeCompare(right.path))).toMatchObject([
    { operation: 'create', path: 'added.txt', linesAdded: 1, linesRemoved: 0 },
    {
      operation: 'rename',
      path: 'docs/guide.txt',
      oldPath: 'notes.txt',
      linesAdded: 1,
      linesRemoved: 1,
    },
    { operation: 'delete', path: 'obsolete.txt', linesAdded: 0, linesRemoved: 2 },
  ]);
  const names = ['obsolete.txt', 'notes.txt', 'docs/guide.txt'];
  expect(names.filter((name) => existsSync(getPath(name)))).toEqual(['docs/guide.txt']);
});

import { expect, test } from 'vitest';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { checkAgent } from '../diagnostics/agents.ts';

test.each([
  ['claude', '2.1.99 (Claude Code)', 'warning'],
  ['claude', '2.1.1000 (Claude Code)', 'ok'],
  ['codex', 'codex-cli 0.98.0', 'warning'],
  ['codex', 'codex-cli 1.0.0', 'ok'],
])('diagnoses %s with the version output "%s" as %s', async (agentId, output, status) => {
  const companion = await startTestCompanion();
  for (const name of ['claude', 'codex']) companion.installProgram(name, `echo '${output}'`);

  const { agents } = await companion.request('agent.list', {});

  expect(checkAgent(agents.find(({ id }) => id === agentId))).toMatchObject({ status });
});

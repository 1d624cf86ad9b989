import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createDemoAgentProfile } from '../../../../../dev/scripted-agent/profile.ts';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { claudeProfile } from '../../agents/profiles/claude.ts';

const API_KEY = 'placeholder-key-0123456789abcdefghij';
const KEY_SUFFIX = '0123456789abcdefghij';
const oauthAccount = { emailAddress: 'user@example.com' };

/** The demo agent with Claude Code's rule for its key. */
async function startSession(cliState) {
  const profile = {
    ...createDemoAgentProfile(''),
    id: 'billed',
    optionalApiKey: claudeProfile.optionalApiKey,
  };
  const companion = await startTestCompanion({
    agentProfiles: [profile],
    environment: { ANTHROPIC_API_KEY: API_KEY },
  });
  const { agent, agentStateDirectory, homeDirectory, projectDirectory } = companion;
  profile.args = createDemoAgentProfile(agentStateDirectory).args;
  writeFileSync(join(homeDirectory, '.claude.json'), JSON.stringify(cliState));
  agent.setScript('print', [{ type: 'command', command: 'echo "$ANTHROPIC_API_KEY" > key.txt' }]);
  const session = await openSession(companion, { agentId: 'billed' });
  return {
    companion,
    profile,
    session,
    async answerQuestion(value) {
      const { id } = await session.waitForQuestion();
      await session.request('question.answer', { id, answers: value && { billing: [value] } });
    },
    async readAgentKey() {
      await session.decideApproval(true);
      await session.waitForStatus('finished');
      return readFileSync(join(projectDirectory, 'key.txt'), 'utf8').trim();
    },
  };
}

test.each([
  [{ oauthAccount, customApiKeyResponses: { approved: [KEY_SUFFIX] } }, API_KEY],
  [{ oauthAccount, customApiKeyResponses: { rejected: [KEY_SUFFIX] } }, ''],
  [{}, API_KEY],
])('follows the CLI state %j without asking', async (cliState, expectedKey) => {
  const { session, readAgentKey } = await startSession(cliState);

  await session.sendMessage('print');

  expect(await readAgentKey()).toBe(expectedKey);
});

test.each([
  ['apiKey', API_KEY],
  ['account', ''],
])('asks once before the first prompt, and applies the answer %s', async (answer, expectedKey) => {
  const { companion, session, answerQuestion, readAgentKey } = await startSession({ oauthAccount });

  await session.sendMessage('print');
  await session.waitForQuestion();
  expect(companion.agent.getPrompts()).toEqual([]);
  await answerQuestion(answer);
  expect(await readAgentKey()).toBe(expectedKey);

  await companion.restart().then(session.reconnect);
  await session.sendMessage('print');
  expect(await readAgentKey()).toBe(expectedKey);
});

test('sends no prompt when the question is declined', async () => {
  const { companion, session, answerQuestion } = await startSession({ oauthAccount });

  await session.sendMessage('print');
  await answerQuestion(null);

  expect((await session.waitForStatus('error')).statusText).toContain('was not sent');
  expect(companion.agent.getPrompts()).toEqual([]);
});

test('omits a declined key from a process that only reads conversations', async () => {
  const { companion, profile, session } = await startSession({
    customApiKeyResponses: { rejected: [KEY_SUFFIX] },
  });
  profile.args = [
    '-c',
    'printf %s "$ANTHROPIC_API_KEY" >> key.txt; exec "$@"',
    'sh',
    profile.command,
    ...profile.args,
  ];
  profile.command = '/bin/sh';

  const { projectId } = session.getSession();
  await session.request('session.listConversations', { projectId, agentId: 'billed' });

  expect(readFileSync(join(companion.projectDirectory, 'key.txt'), 'utf8')).toBe('');
});

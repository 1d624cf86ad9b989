import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './fixtures/index.ts';
import { expectSpokenReply } from './fixtures/spoken-reply.ts';
import { readStoredText } from './fixtures/stored-text.ts';

test('withdraws a queued message, stops the agent and clears the session', async ({
  page,
  companion,
  chat,
  speech,
}) => {
  companion.agent.setScript('Refactor', [{ type: 'reply', text: 'On it. ' }, { type: 'wait' }]);
  await expectSpokenReply(speech, 'Refactor everything', 'On it.');
  await speech.say('Then delete the tests');
  await expect(page.getByRole('list', { name: 'Queued messages' })).toContainText(
    'delete the tests',
  );

  await expectSpokenReply(speech, 'Scratch that.', 'Message withdrawn.');
  await expectSpokenReply(speech, 'Stop the agent.', 'The agent has stopped.');
  await expectSpokenReply(speech, 'Clear session.', 'Yes or no?');
  await expectSpokenReply(speech, 'Yes.', 'Session cleared.');
  await expect(chat.getBubbles('Notice').filter({ hasText: /cleared/i })).toBeVisible();
  expect(companion.agent.getPromptTexts()).toEqual([
    expect.stringContaining('Refactor everything'),
  ]);
});

test('reviews the working tree, with the Diff tab following', async ({
  page,
  companion,
  session,
  speech,
}) => {
  appendFileSync(join(companion.projectDirectory, 'README.md'), 'Supports hours.\n');
  await expectSpokenReply(speech, 'Status.', `${session.label} is idle.`);
  await expectSpokenReply(speech, 'What changed?', '1 file changed. README.md: 1 line added.');
  await speech.say('Show diff.');
  await expectSpokenReply(speech, 'Read the diff.', 'adds 1 line: Supports hours.');
  await expect(page.getByRole('tabpanel', { name: 'Diff' })).toContainText('Supports hours.');
});

test('starts a session, and adds a task and a memory', async ({
  page,
  companion,
  chat,
  speech,
}) => {
  await expectSpokenReply(speech, 'New session called Search.', 'Started the session Search.');
  await expect(page.getByRole('heading', { name: 'Search' })).toBeVisible();
  await expectSpokenReply(speech, 'Add to tasks, support days.', 'Added the task: support days.');
  await expectSpokenReply(speech, 'List tasks.', '1 open task. 1: support days');
  await expectSpokenReply(speech, 'Add to memory, use tabs.', 'Added to memory: use tabs.');
  expect(readFileSync(join(companion.projectDirectory, 'AGENTS.md'), 'utf8')).toContain(
    '- use tabs',
  );
  await expect(chat.getBubbles('You')).toHaveCount(0);
});

test('Settings selects a voice, turns commands off and opens the generated help', async ({
  page,
  chat,
  speech,
}) => {
  const sessionUrl = page.url();
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Voice, / }).click();
  await page.getByRole('radio', { name: 'Scripted voice (UK)' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('switch', { name: 'Voice commands' }).click();
  await page.getByRole('button', { name: 'What you can say' }).click();
  await expect(page.getByText('“what needs me”')).toBeVisible();
  await expect.poll(() => readStoredText(page)).toMatch(/voiceCommands\W+false/);

  await page.goto(sessionUrl);
  await expect(chat.input).toBeVisible();
  await expectSpokenReply(speech, 'What needs me?', 'You said: What needs me?');
  expect(await page.evaluate(() => globalThis.scriptedSpeech.speaker.sentences)).toMatchObject([
    { voiceId: 'scripted-gb' },
  ]);
});

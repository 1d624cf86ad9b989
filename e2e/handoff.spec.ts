import { expect, test } from './fixtures/index.ts';

const getSpokenText = async (speech) => (await speech.getSpokenTexts()).join(' ');

async function selectAction(page, name) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('menuitem', { name }).click();
}

test('hands a session to the desk and back by touch', async ({
  page,
  context,
  companion,
  chat,
  speech,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const updates = [{ sessionUpdate: 'usage_update', used: 84, size: 200 }];
  companion.agent.setScript('parser', [{ type: 'updates', updates }, { type: 'echo' }]);
  await speech.say('Rename the parser');
  await expect(chat.getBubbles('Agent')).toContainText('You said');
  await expect(page.getByRole('img', { name: 'Context 42% full' })).toBeVisible();
  await expect(page.getByText('Finished').first()).toBeVisible();

  await selectAction(page, 'Continue at the desk');
  const banner = page.getByRole('status', { name: 'At the desk' });
  await banner.getByRole('button', { name: 'Copy command' }).click();
  const [{ conversationId }] = companion.agent.getPrompts();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`demo-agent --resume ${conversationId}`);
  companion.agent.addDeskTurn('Add a test', 'I added the test.');
  await banner.getByRole('button', { name: 'Continue here' }).click();

  await expect(chat.getBubbles('Agent').filter({ hasText: 'I added the test.' })).toBeVisible();
  await expect(banner).toBeHidden();
});

test("hands a session over by voice, and reads none of the desk's replies as new", async ({
  page,
  companion,
  chat,
  speech,
}) => {
  await speech.say('Rename the parser');
  await expect.poll(() => getSpokenText(speech)).toContain('You said: Rename');
  await speech.say('Continue at the desk.');
  await expect.poll(() => getSpokenText(speech)).toContain('is ready for the desk');
  companion.agent.addDeskTurn('Add a test', 'I added the test.');

  await speech.say('Commit the work');

  await expect.poll(() => getSpokenText(speech)).toContain('You said: Commit');
  await expect
    .poll(async () => (await chat.getBubbleTexts('Agent')).join())
    .toMatch(/Rename.*I added the test.*Commit/s);
  await expect(page.getByRole('status', { name: 'At the desk' })).toBeHidden();
  expect(await getSpokenText(speech)).not.toContain('I added the test.');
});

test('speaks a usage limit, and opens the next session that needs the user', async ({
  page,
  companion,
  session,
  speech,
}) => {
  const resetsAt = new Date(Date.now() + 3_600_000).toISOString();
  companion.agent.setScript('parser', [{ type: 'usageLimit', resetsAt }]);
  await speech.say('Rename the parser');
  await expect.poll(() => getSpokenText(speech)).toMatch(/usage limit\. It resets at \d+:\d\d/);
  await speech.say('New session called billing.');
  await expect(page.getByRole('heading', { name: 'billing', exact: true })).toBeVisible();

  await selectAction(page, 'Next session that needs you');

  await expect(page.getByRole('heading', { name: session.label, exact: true })).toBeVisible();
});

import { expect, test } from './fixtures/index.ts';
import { getVoiceIndicator } from './fixtures/voice-indicator.ts';

test('the voice view shows the session and its state, and stops the agent', async ({
  page,
  companion,
  session,
  speech,
}) => {
  companion.agent.setScript('', [{ type: 'wait' }]);
  await page.getByRole('button', { name: 'Voice view' }).click();
  await expect(page.getByRole('heading', { name: session.label })).toBeVisible();
  await Promise.all([
    speech.say('Refactor the whole parser', 3000),
    expect(getVoiceIndicator(page)).toContainText('Refactor the'),
  ]);
  await expect.poll(companion.agent.getPromptTexts).toHaveLength(1);

  await page.getByRole('button', { name: 'Stop the agent' }).click();
  await expect.poll(speech.getSpokenTexts).toEqual(['The agent has stopped.']);
});

test('the touch lock covers sheets and outlasts a session switch, while voice keeps working', async ({
  page,
  companion,
  chat,
  speech,
}) => {
  const lock = page.getByRole('dialog', { name: 'Touch lock' });
  async function expectCovered(buttonName) {
    const button = page.getByRole('button', { name: buttonName, exact: true, includeHidden: true });
    await expect(button).toBeEnabled();
    const { x, y, width, height } = await button.boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
  }

  companion.agent.setScript('', [
    { type: 'question', text: 'Which name?', options: ['Notes', 'Ideas'] },
    { type: 'edit', path: 'NOTES.md', newText: 'Notes\n' },
  ]);
  await companion.createSession('Docs');
  await page.getByRole('button', { name: 'Voice view' }).click();
  await page.getByRole('button', { name: 'Lock touch' }).click();
  await speech.say('Switch to docs.');
  await expect(lock.getByRole('heading', { name: 'Docs' })).toBeVisible();

  await speech.say('Start a notes file');
  await expectCovered('Skip');
  await speech.say('Option one.');
  await expectCovered('Approve');
  await speech.say('Reject.');
  await expect
    .poll(companion.agent.getOutcomes)
    .toMatchObject([{ answer: 'Notes' }, { decision: 'rejected' }]);

  // The confirmation expires, which a loaded machine can miss.
  await expect(async () => {
    await lock.getByRole('button', { name: 'Unlock', exact: true }).click();
    await lock.getByRole('button', { name: 'Confirm unlock' }).click({ timeout: 5000 });
  }).toPass();
  await page.getByRole('button', { name: 'Close voice view' }).click();
  await expect(chat.input).toBeVisible();
});

test('the touch lock outlasts Back and the deletion of its session, which ends listening audibly', async ({
  pairedPage: page,
  companion,
  speech,
}) => {
  const lock = page.getByRole('dialog', { name: 'Touch lock' });
  const session = await companion.createSession('Docs');
  await page.getByRole('button', { name: new RegExp(`^${companion.project.name}`) }).click();
  await page.getByRole('button', { name: /^Docs/ }).click();
  await page.getByRole('button', { name: 'Voice view' }).click();
  await page.getByRole('button', { name: 'Lock touch' }).click();

  await page.goBack();
  await speech.say('Run the tests');
  await expect.poll(speech.getSpokenTexts).toEqual(['You said: Run the tests']);
  await expect(page).toHaveURL(new RegExp(session.id));
  await expect(lock.getByRole('heading', { name: 'Docs' })).toBeVisible();

  await companion.request('session.delete', { sessionId: session.id });
  await expect.poll(speech.getPlayedSounds).toContain('paused');
  await expect(lock).toContainText('No session is open.');
});

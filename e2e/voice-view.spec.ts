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

test('the voice view shows the open request, then the result, each with its action', async ({
  page,
  companion,
  chat,
  speech,
}) => {
  companion.agent.setScript('', [
    { type: 'edit', path: 'docs/NOTES.md', newText: 'Notes\n' },
    { type: 'reply', text: 'I added **the notes**.' },
  ]);
  const summary = page.getByRole('group', { name: 'Summary' });
  const stopButton = page.getByRole('button', { name: 'Stop the agent' });
  await page.getByRole('button', { name: 'Voice view' }).click();
  await expect(summary).toHaveText('Idle');
  await expect(stopButton).toBeHidden();

  await speech.say('Start a notes file');
  await expect(
    chat.approvalSheet.getByRole('button', { name: 'Approve', exact: true }),
  ).toBeEnabled();
  await chat.approvalSheet.getByRole('button', { name: 'Close' }).click();
  await expect(summary).toContainText('Create NOTES.md');
  await page.getByRole('button', { name: 'Review request' }).click();
  await chat.decideApproval('Approve');

  await expect(summary).toContainText(/Finished.*1 file changed.*I added the notes\./);
  await expect(stopButton).toBeHidden();
  await page.getByRole('button', { name: 'Review changes' }).click();
  await expect(page.getByRole('tabpanel', { name: 'Diff' })).toContainText('NOTES.md');

  await page.getByRole('button', { name: 'Voice view' }).click();
  await speech.say('Undo that');
  await speech.waitForSentence('Yes or no?');
  await speech.say('Yes');
  await expect(summary).toHaveText('FinishedThe last changes were undone.');
  await expect(page.getByRole('button', { name: 'Review changes' })).toBeHidden();
});

test('without a connection, the header, Terminal and the voice view claim no current state', async ({
  page,
  companion,
  chat,
}) => {
  let isOnline = true;
  let closeSocket;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    closeSocket = () => socket.close();
    if (isOnline) socket.connectToServer();
    else void socket.close();
  });
  await page.reload();
  companion.agent.setScript('', [{ type: 'wait' }]);
  await chat.sendMessage('refactor');
  const stopButton = page.getByRole('button', { name: 'Stop the agent' });
  await expect(stopButton).toBeEnabled();

  isOnline = false;
  await closeSocket();
  await expect(page.getByText('Not connected', { exact: true })).toBeVisible();
  await expect(stopButton).toBeDisabled();
  await page.getByRole('tab', { name: 'Terminal' }).click();
  await expect(page.getByRole('tabpanel')).toContainText('Waiting for your desktop…');
  await page.getByRole('button', { name: 'Voice view' }).click();
  await expect(page.getByRole('group', { name: 'Summary' })).toHaveText('Last known: Running');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(stopButton).toBeHidden();
});

test('the voice button ignores a tap that was meant for its previous action', async ({
  page,
  chat,
  speech,
}) => {
  await expect(chat.input).toBeVisible();
  await page.clock.install();
  await page.reload();
  await expect(getVoiceIndicator(page)).toContainText('Listening');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('menuitem', { name: 'Turn off the microphone' }).click();
  // The button appears after the `paused` earcon, whose playback needs a running clock.
  const onButton = page.getByRole('button', { name: 'Turn on the microphone' });
  await expect(onButton).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);

  await onButton.press('Enter');
  await page.clock.runFor(100);
  const offButton = page.getByRole('button', { name: 'Turn off the microphone' });
  await offButton.press('Enter');
  await page.clock.runFor(1000);
  await expect(getVoiceIndicator(page)).toContainText('Listening');

  await offButton.press('Enter');
  await expect.poll(speech.getCaptureHints).toBeNull();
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

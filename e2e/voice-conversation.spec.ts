import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, openSession, test } from './fixtures/index.ts';
import { readStoredText } from './fixtures/stored-text.ts';
import { getVoiceIndicator } from './fixtures/voice-indicator.ts';

const EDIT = {
  type: 'edit',
  path: 'src/parser.ts',
  oldText: 'seconds = Number',
  newText: 'seconds += Number',
};

test('acceptance 4: a spoken sentence becomes a bubble with no tap, and the reply is spoken', async ({
  page,
  companion,
  chat,
  speech,
}) => {
  companion.agent.setScript('Explain', [
    { type: 'reply', text: 'It has **two** tests. Both use `parseDuration`.', chunkLength: 5 },
  ]);
  await expect(getVoiceIndicator(page)).toContainText('Listening');
  await expect
    .poll(async () => (await speech.getCaptureHints())?.vocabulary.length)
    .toBeGreaterThan(0);

  await speech.say('Explain parser dot spec dot t s');

  await expect(chat.getBubbles('You')).toContainText('Explain parser.spec.ts');
  await expect
    .poll(speech.getSpokenTexts)
    .toEqual(['It has two tests.', 'Both use parseDuration.']);

  await page.reload();
  await expect(chat.getBubbles('Agent')).toBeVisible();
  await speech.say('Thanks');
  await expect.poll(speech.getSpokenTexts).toEqual(['You said: Thanks']);
});

test('Quick replies is off by default, and sends a complete request before its silence ends', async ({
  page,
  companion,
  session,
  chat,
}) => {
  const quickReplies = page.getByRole('switch', { name: 'Quick replies' });
  await page.clock.install();
  await page.goto('/settings');
  await expect(quickReplies).not.toBeChecked();
  await quickReplies.check();
  await expect.poll(() => readStoredText(page)).toMatch(/quickReplies\W+true/);
  await openSession(page, companion, session);
  await expect(getVoiceIndicator(page)).toContainText('Listening');

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await page.evaluate(() => void globalThis.scriptedSpeech.microphone.say('Run the tests', 400));
  await page.clock.runFor(400 + 600);
  await expect.poll(companion.agent.getPromptTexts).toEqual(['Run the tests']);

  await page.clock.resume();
  await expect(chat.getBubbles('Agent')).toContainText('You said: Run the tests');
});

test('acceptance 5: a denied microphone shows the banner, text works and voice stays idle', async ({
  page,
  chat,
  speech,
}) => {
  await speech.configure({ availability: 'permissionDenied' });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Microphone access is denied');

  await chat.sendMessage('Hello');
  await expect(chat.getBubbles('Agent')).toContainText('You said: Hello');
  await expect(getVoiceIndicator(page)).toContainText('Idle');
  expect(await speech.getCaptureHints()).toBeNull();
});

test('banners explain missing on-device recognition and a missing offline voice', async ({
  page,
  chat,
  speech,
}) => {
  await speech.configure({ availability: 'unsupported', voices: [] });
  await page.reload();
  await expect(page.getByText('On-device speech not supported; use text')).toBeVisible();
  await expect(page.getByText('speech-dispatcher and espeak-ng')).toBeVisible();
  await chat.sendMessage('Hello');
  await expect(chat.getBubbles('Agent')).toContainText('You said: Hello');
});

test('acceptance 6: "approve" applies the edit, after a near miss and a spoken review', async ({
  companion,
  chat,
  speech,
}) => {
  const readParser = () => readFileSync(join(companion.projectDirectory, EDIT.path), 'utf8');
  companion.agent.setScript('Fix', [EDIT]);
  await speech.say('Fix the parser');
  await expect
    .poll(speech.getSpokenTexts)
    .toContain('Parser wants to edit parser.ts: 1 line added, 1 removed.');

  await speech.say('Approved.');
  await speech.say('Read the diff.');
  await expect
    .poll(speech.getSpokenTexts)
    .toContain('In parseDuration, seconds equals becomes plus equals.');
  expect(readParser()).toContain(EDIT.oldText);

  await speech.say('Approve.');
  await expect.poll(readParser).toContain(EDIT.newText);
  await expect(chat.approvalSheet).toBeHidden();
  await expect(
    chat.getBubbles('Approval').getByRole('button', { name: /^Approved/ }),
  ).toBeVisible();
  await expect.poll(speech.getSpokenTexts).toContain('Approved.');
});

test('acceptance 7: a background finish plays the chime, speaks a summary and shows the bell', async ({
  page,
  companion,
  session,
  speech,
}) => {
  companion.agent.setScript('Rewrite', [
    { type: 'reply', text: 'I rewrote the guide. All links work. One is slow.' },
  ]);
  const { id: sessionId } = await companion.createSession('Docs');
  await companion.request('user.message', { sessionId, text: 'Rewrite the guide' });

  await expect
    .poll(speech.getSpokenTexts)
    .toEqual(['Docs finished: I rewrote the guide.', 'All links work.']);
  expect(await speech.getPlayedSounds()).toEqual(['chime']);
  await expect(page.getByRole('heading', { name: session.label })).toBeVisible();
  await page.getByRole('button', { name: /^Sessions/ }).click();
  await expect(page.getByRole('button', { name: /^Docs, Finished, .+, unread$/ })).toBeVisible();

  await speech.say('Switch to docs.');
  await expect.poll(speech.getSpokenTexts).toContain('One is slow.');
  await expect(
    page.getByRole('button', { name: /^Docs, Finished, .+(?<!, unread)$/ }),
  ).toBeVisible();
});

test('a question is read aloud and answered by voice', async ({ companion, chat, speech }) => {
  companion.agent.setScript('Store', [
    { type: 'question', text: 'Which database?', options: ['SQLite', 'PostgreSQL'] },
  ]);
  await speech.say('Store the results');
  await expect
    .poll(speech.getSpokenTexts)
    .toEqual(['Parser asks:', 'Which database?', 'Option 1: SQLite.', 'Option 2: PostgreSQL.']);
  await speech.say('Squeal light.');
  await expect.poll(speech.getSpokenTexts).toContain('Did you mean SQLite?');
  await speech.say('Yes.');
  await expect.poll(companion.agent.getOutcomes).toMatchObject([{ answer: 'SQLite' }]);
  await expect(chat.questionSheet).toBeHidden();
});

test('the indicator shows the sentence being read, and a tap stops it', async ({
  page,
  chat,
  speech,
}) => {
  await speech.configure({ sentenceDurationMs: 60_000 });
  await chat.sendMessage('Wrap <Button> in <Suspense/>');
  await expect(getVoiceIndicator(page)).toContainText('You said: Wrap <Button> in <Suspense/>');
  await page.getByRole('button', { name: 'Stop speaking' }).click();
  await expect(getVoiceIndicator(page)).toContainText('keep reading');
});

test('the desktop window neither listens nor speaks until its microphone is turned on', async ({
  desktopPage: page,
  companion,
  speech,
}) => {
  const session = await companion.createSession();
  await openSession(page, companion, session);
  await companion.request('user.message', { sessionId: session.id, text: 'One' });
  await expect(page.getByRole('article', { name: 'Agent' })).toBeVisible();
  expect(await speech.getCaptureHints()).toBeNull();

  await page.getByRole('button', { name: 'Turn on the microphone' }).click();
  await speech.say('Two');
  await expect.poll(speech.getSpokenTexts).toEqual(['You said: Two']);
});

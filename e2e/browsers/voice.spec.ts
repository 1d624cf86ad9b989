import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startVirtualAudio } from '../audio/virtual-audio.ts';
import { expect, test } from '../fixtures/index.ts';
import { launchFirefox } from './firefox.ts';
import { createVoiceApp, RECORDING_SCRIPT } from './voice-app.ts';
import { launchWebKit } from './webkit.ts';

/** Replaces the synthesizer of WebKitGTK, which has no local voice and can omit an `end` event. */
const WEBKIT_SCRIPT = `
  Object.defineProperty(SpeechSynthesisVoice.prototype, 'localService', { value: true });
  SpeechSynthesis.prototype.speak = (utterance) =>
    setTimeout(() => utterance.dispatchEvent(new Event('end')), 200);
  ${RECORDING_SCRIPT}`;
const IOS_SCRIPT = `${WEBKIT_SCRIPT} navigator.standalone = false;`;
const EDIT = {
  type: 'edit',
  path: 'src/parser.ts',
  oldText: 'seconds = Number',
  newText: 'seconds += Number',
};

test.use({ appVariant: 'production' });

async function completeTurnByVoice({ sayClip, getSpokenText }, companion) {
  const readSource = () => readFileSync(join(companion.projectDirectory, EDIT.path), 'utf8');
  companion.agent.setScript('', [EDIT, { type: 'reply', text: 'The parser is fixed.' }]);

  await sayClip('run-the-tests-and-tell-me-what-failed');
  await expect.poll(companion.agent.getPromptTexts).toEqual([expect.stringMatching(/tell me/i)]);
  await expect.poll(getSpokenText).toMatch(/approve or reject/i);
  expect(readSource()).not.toContain(EDIT.newText);

  await sayClip('approve');
  await expect.poll(getSpokenText).toMatch(/Approved\.|Yes or no\?/);
  if (!(await getSpokenText()).includes('Approved.')) await sayClip('yes');
  await expect.poll(getSpokenText).toContain('The parser is fixed.');
  expect(readSource()).toContain(EDIT.newText);
}

test('Firefox completes a spoken turn with an approval', async ({ companion }) => {
  await using audio = await startVirtualAudio();
  await using page = await launchFirefox(audio.launchOptions.env, RECORDING_SCRIPT);
  const app = createVoiceApp(page, audio, companion);
  await app.openSession();
  await completeTurnByVoice(app, companion);
});

test('WebKit completes a spoken turn with an approval', async ({ companion }) => {
  await using audio = await startVirtualAudio();
  await using page = await launchWebKit(audio.launchOptions.env, WEBKIT_SCRIPT);
  const app = createVoiceApp(page, audio, companion);
  await app.openSession();
  await app.waitForText(/^Listening$/im);
  expect(await page.evaluateExpression('record.wasInterrupted')).toBe(false);
  await completeTurnByVoice(app, companion);
});

test('on the iOS path, one tap after a reload starts voice and keeps the screen on', async ({
  companion,
}) => {
  await using audio = await startVirtualAudio();
  await using page = await launchWebKit(audio.launchOptions.env, IOS_SCRIPT);
  const app = createVoiceApp(page, audio, companion);
  await app.openSession();
  await app.waitForText(/^Tap to start$/im);
  await app.reloadPage();
  await app.waitForText(/^Tap to start$/im);
  await page.clickElement('[aria-label="Start listening"]');
  await app.waitForText(/^Listening$/im);
  await expect
    .poll(() => page.evaluateExpression('record.wakeLocks.some((lock) => !lock.released)'))
    .toBe(true);
  await completeTurnByVoice(app, companion);
});

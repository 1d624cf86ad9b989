import { readClip } from '../../dev/speech/clips.ts';
import { expect } from '../fixtures/index.ts';
import { test, waitUntilListening } from './fixtures.ts';

/** Longer than the gate's warm-up. */
const OPENING = 'I changed the parser so that it accepts weeks, days and hours in any order.';
const LONG_SENTENCE = `It also accepts ${'seconds and minutes and '.repeat(6)}years.`;
const PAUSE_HINT = 'Say "keep reading" to continue.';
/** An echo would end as an utterance after 900 ms. */
const ECHO_WINDOW_MS = 1300;

test('speech pauses a readout, and its echo sends and decides nothing', async ({
  page,
  companion,
  session,
  audio,
  getSpokenTexts,
}) => {
  const { agent } = companion;
  const sendPrompt = (text) => companion.request('user.message', { sessionId: session.id, text });
  const sessionUrl = page.url();
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Interrupt by voice' }).check();
  await page.goto(sessionUrl);
  await waitUntilListening(page);

  agent.setScript('explain', [{ type: 'reply', text: `${OPENING} ${LONG_SENTENCE}` }]);
  await sendPrompt('explain');
  await expect.poll(getSpokenTexts).toContain(LONG_SENTENCE);
  await audio.microphone.playSamples(readClip('approve'));
  await expect.poll(getSpokenTexts).toContain(PAUSE_HINT);

  // The reload resets the gate, as a change of the audio device does.
  await using resources = new AsyncDisposableStack();
  resources.use(await audio.startLoopback());
  await page.reload();
  await waitUntilListening(page);
  const spokenCount = getSpokenTexts().length;
  const getLaterTexts = () => getSpokenTexts().slice(spokenCount);
  agent.setScript('edit', [
    { type: 'reply', text: `${OPENING} Run the tests. Approve. Stop the agent. Done.` },
    { type: 'wait' },
    { type: 'edit', path: 'a.ts', newText: 'a' },
  ]);
  await sendPrompt('edit');
  await expect.poll(getLaterTexts).toContain('Stop the agent.');
  await waitUntilListening(page);
  agent.releaseGate();
  await expect.poll(getLaterTexts).toContain('Approve or reject this?');
  await waitUntilListening(page);
  await page.waitForTimeout(ECHO_WINDOW_MS);
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeVisible();
  expect(agent.getPromptTexts()).toEqual(['explain', 'edit']);
});

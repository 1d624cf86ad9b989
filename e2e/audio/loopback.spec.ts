import { readClip } from '../../dev/speech/clips.ts';
import { expect } from '../fixtures/index.ts';
import { test, waitUntilListening } from './fixtures.ts';

const TURN_COUNT = 50;
/** An echo would end as an utterance after 900 ms; the next readout must not cut it off. */
const ECHO_WINDOW_MS = 1300;

test(`the app never answers itself in ${TURN_COUNT} turns with the speaker looped into the microphone`, async ({
  page,
  companion,
  session,
  audio,
  getSpokenTexts,
}) => {
  test.setTimeout(15 * 60_000);
  const { agent } = companion;
  await using resources = new AsyncDisposableStack();
  resources.use(await audio.startLoopback());
  const microphoneMonitor = resources.use(audio.microphone.startMonitor());
  const prompts = [];

  async function runTurn(hasApproval) {
    const text = `turn ${prompts.length}`;
    const edit = { type: 'edit', path: 'a.ts', newText: text, withdrawGate: text, onRejected: [] };
    const reply = { type: 'reply', text: prompts.length % 2 ? 'Just say approve.' : 'Approve.' };
    agent.setScript('', hasApproval ? [reply, edit] : [reply]);
    const spokenCount = getSpokenTexts().length;
    prompts.push(text);
    await companion.request('user.message', { sessionId: session.id, text });
    await expect
      .poll(() => getSpokenTexts().slice(spokenCount).join(' '), { intervals: [50] })
      .toContain(hasApproval ? 'Approve or reject' : reply.text);
    await waitUntilListening(page);
    await page.waitForTimeout(ECHO_WINDOW_MS);
    if (hasApproval)
      await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeVisible();
  }

  await waitUntilListening(page);
  for (let turn = 1; turn <= TURN_COUNT; turn++) {
    const hasApproval = turn % 5 === 0;
    await runTurn(hasApproval);
    expect(agent.getPromptTexts()).toEqual(prompts);
    if (hasApproval && turn < TURN_COUNT) agent.releaseGate(prompts.at(-1));
  }
  expect(microphoneMonitor.audibleDurationMs).toBeGreaterThan(TURN_COUNT * 300);
  expect(getSpokenTexts().join(' ')).not.toMatch(/Approved|Rejected|Did you|still waiting/);

  // The same word from the speaker is heard when it is not the app's own readout.
  await audio.speaker.playSamples(readClip('approve'));
  await expect.poll(() => getSpokenTexts().join(' ')).toMatch(/Approved\.|Did you say approve\?/);
});

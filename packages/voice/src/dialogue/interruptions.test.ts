import { expect, test } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

const CORRECTION = 'Stop, use a map instead.';

async function startWithRunningTurn() {
  const testDialogue = await startTestDialogue();
  testDialogue.host.startTurn('backend');
  return testDialogue;
}

test.each([
  [CORRECTION, 'Yes.', 1, [CORRECTION]],
  [CORRECTION, 'No.', 0, [CORRECTION]],
  ['Wait!', 'Yes.', 1, []],
  ['Wait!', 'No.', 0, []],
  ["No, don't do that!", 'Yes, stop.', 1, []],
  ["No, don't do that!", 'No.', 0, ["No, don't do that!"]],
])(
  'asks whether %j stops the running turn, and follows %j',
  async (text, answer, stopCount, texts) => {
    const { host, sayAndWait, getSentTexts } = await startWithRunningTurn();
    expect(await sayAndWait(text)).toEqual([
      expect.stringMatching(/^Stop the agent.*\?$/),
      'Yes or no?',
    ]);
    expect(host.getRequests('session.cancel')).toEqual([]);
    await sayAndWait(answer);
    expect(host.getRequests('session.cancel')).toHaveLength(stopCount);
    expect(getSentTexts()).toEqual(texts);
    expect(host.drafts.texts.getState().get('backend') ?? '').toBe('');
  },
);

test('keeps the request in the draft if the question gets no answer', async () => {
  const { host, sayAndWait, getSentTexts } = await startWithRunningTurn();
  await sayAndWait(CORRECTION);
  await sayAndWait('Status.');
  expect(getSentTexts()).toEqual([]);
  expect(host.drafts.texts.getState().get('backend')).toBe(CORRECTION);
});

test.each(['Stop the server.', 'Stop the server, then run the tests.', 'Wait for the build.'])(
  'sends %j during a running turn',
  async (text) => {
    const { sayAndWait, getSentTexts } = await startWithRunningTurn();
    expect(await sayAndWait(text)).toEqual([]);
    expect(getSentTexts()).toEqual([text]);
  },
);

test('sends an objection during a pending approval as the reason', async () => {
  const { host, sayAndWait, waitForSpokenSentences, getSentTexts } = await startWithRunningTurn();
  host.requestApproval('backend');
  await waitForSpokenSentences();
  await sayAndWait(CORRECTION);
  expect(getSentTexts()).toEqual([CORRECTION]);
});

test.each(['Hang on.', 'Wait.', 'Um, let me think.', 'Give me a second, please.'])(
  'starts no turn for %j',
  async (text) => {
    const { sayAndWait, getSentTexts } = await startTestDialogue();
    expect(await sayAndWait(text)).toEqual(['Okay.']);
    expect(getSentTexts()).toEqual([]);
  },
);

import { expect, test, vi } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

const REQUEST = 'Delete the old tests.';
const PART_DURATION_MS = 1000;
const PAUSE_MS = 600;

/** Speaks `REQUEST`, a pause and `rest`, and resolves 500 ms into the pause. */
async function speakUntilPause(rest, prepare = () => undefined) {
  const testDialogue = await startTestDialogue();
  const { dialogue, settings, speech } = testDialogue;
  settings.setState({ quickReplies: true });
  await prepare(testDialogue);
  const { recognizer } = speech.engines;
  const { startCapture } = recognizer;
  let spokenMs = 0;
  recognizer.startCapture = (hints, onEvent) =>
    startCapture(hints, ({ frame }) => {
      if (!frame) return;
      spokenMs += frame.speechProbability * (frame.endedAt - frame.startedAt);
      const hasResumed = spokenMs > PART_DURATION_MS + PAUSE_MS;
      const isPause = spokenMs > PART_DURATION_MS && !hasResumed;
      onEvent({ type: 'frame', frame: isPause ? { ...frame, speechProbability: 0 } : frame });
      if (spokenMs < PART_DURATION_MS) return;
      onEvent({ type: 'transcript', transcript: hasResumed ? `${REQUEST} ${rest}` : REQUEST });
    });
  dialogue.restartListening();
  void speech.microphone.say(`${REQUEST} ${rest}`, 2 * PART_DURATION_MS + PAUSE_MS);
  while (spokenMs < PART_DURATION_MS + 500) await vi.advanceTimersByTimeAsync(10);
  return { ...testDialogue, finishSpeech: () => vi.advanceTimersByTimeAsync(2100) };
}

test('sends a complete request in the pause, and further speech as its continuation', async () => {
  const { host, getSentTexts, finishSpeech } = await speakUntilPause('Keep the fixtures.');
  expect(getSentTexts()).toEqual([REQUEST]);
  await finishSpeech();
  expect(host.getRequests('user.message')).toMatchObject([
    { text: REQUEST, isContinuation: false },
    { text: 'Keep the fixtures.', isContinuation: true },
  ]);
});

test.each([
  ['no reply', () => undefined],
  ['an instant reply', (host) => host.streamReply('backend', 'Done.')],
])('sends a request once and leaves no draft with %s', async (_description, reply) => {
  const { host, settings, speech, getSentTexts } = await startTestDialogue();
  settings.setState({ quickReplies: true });
  void speech.microphone.say(REQUEST, PART_DURATION_MS);
  await vi.advanceTimersByTimeAsync(PART_DURATION_MS + 300);
  expect(getSentTexts()).toEqual([]);
  await vi.advanceTimersByTimeAsync(150);
  expect(getSentTexts()).toEqual([REQUEST]);
  reply(host);
  await vi.advanceTimersByTimeAsync(5000);
  expect(getSentTexts()).toEqual([REQUEST]);
  expect(host.drafts.texts.getState().size).toBe(0);
});

test.each([
  ['the setting is off', ({ settings }) => settings.setState({ quickReplies: false })],
  ['the language is not English', ({ settings }) => settings.setState({ language: 'de-DE' })],
  ['the agent is running', ({ host }) => host.startTurn('backend')],
  ['an approval is shown', ({ host }) => host.requestApproval('backend')],
  ['a readout waits', ({ host }) => void setTimeout(host.streamReply, 800, 'backend', 'Done.')],
])('waits for the whole silence when %s', async (_description, prepare) => {
  const { getSentTexts, finishSpeech } = await speakUntilPause('Keep the fixtures.', prepare);
  await finishSpeech();
  expect(getSentTexts()).toEqual([`${REQUEST} Keep the fixtures.`]);
});

test('holds the reply while the user continues', async () => {
  const { host, speech, getSentTexts, finishSpeech } = await speakUntilPause('And lint.');
  await vi.advanceTimersByTimeAsync(200);
  host.streamReply('backend', 'Done.');
  await vi.advanceTimersByTimeAsync(PART_DURATION_MS);
  expect(speech.speaker.sentences).toEqual([]);
  await finishSpeech();
  expect(getSentTexts()).toEqual([REQUEST, 'And lint.']);
  expect(speech.speaker.sentences).toMatchObject([{ text: 'Done.' }]);
});

test.each(['Scratch that.', 'No, scratch that.'])('cancels the turn after %j', async (rest) => {
  const { host, getSentTexts, finishSpeech } = await speakUntilPause(rest);
  host.setResponder('prompt.withdraw', () => ({ wasQueued: false, runningTurnId: 'turn' }));
  await finishSpeech();
  expect(getSentTexts()).toEqual([REQUEST]);
  expect(host.getRequests('session.cancel')).toEqual([{ sessionId: 'backend', turnId: 'turn' }]);
});

test.each(['Approve.', 'Stop.', 'Show diff.'])(
  'sends the remainder %j to the agent',
  async (rest) => {
    const { host, getSentTexts, finishSpeech } = await speakUntilPause(rest, ({ settings }) =>
      settings.setState({ readouts: false }),
    );
    host.requestApproval('backend');
    await finishSpeech();
    expect(getSentTexts()).toEqual([REQUEST, rest]);
    expect(host.getRequests('approval.decide')).toEqual([]);
  },
);

test('does not answer a question that arrives in the pause', async () => {
  const { host, getSentTexts, finishSpeech } = await speakUntilPause(
    'Option two.',
    ({ settings }) => settings.setState({ readouts: false }),
  );
  host.askQuestion('backend', {});
  await finishSpeech();
  expect(host.getRequests('question.answer')).toEqual([]);
  expect(getSentTexts()).toEqual([REQUEST, 'Option two.']);
});

test('stays paused after the remainder "resume listening"', async () => {
  const { getSentTexts, finishSpeech, sayAndWait } = await speakUntilPause(
    'Resume listening.',
    ({ sayAndWait }) => sayAndWait('Pause listening.'),
  );
  await finishSpeech();
  await vi.advanceTimersByTimeAsync(5000);
  await sayAndWait('This is private.');
  expect(getSentTexts()).toEqual([]);
});

test.each(['', 'Um.'])('sends nothing for the remainder %j', async (rest) => {
  const { getSentTexts, finishSpeech } = await speakUntilPause(rest);
  await finishSpeech();
  expect(getSentTexts()).toEqual([REQUEST]);
});

test('sends the remainder to the session of its request', async () => {
  const { host, showSession, finishSpeech } = await speakUntilPause('And lint.');
  showSession('docs');
  await finishSpeech();
  expect(host.getRequests('user.message')[1]).toMatchObject({ sessionId: 'backend' });
});

test('puts only the remainder in the draft when the app is left', async () => {
  const { host, setForeground } = await speakUntilPause('And lint.');
  await vi.advanceTimersByTimeAsync(500);
  setForeground(false);
  expect(host.drafts.texts.getState().get('backend')).toBe('And lint.');
});

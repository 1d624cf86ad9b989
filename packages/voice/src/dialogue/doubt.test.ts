import { expect, test, vi } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

async function startWithUnreliableTranscript() {
  const testDialogue = await startTestDialogue();
  const { microphone } = testDialogue.speech;
  const createSpeaker = (speak) => async (text) => {
    await Promise.all([speak(text), vi.advanceTimersByTimeAsync(1600)]);
    return testDialogue.waitForSpokenSentences();
  };
  return {
    ...testDialogue,
    /** Valid at the moment that the microphone opens. */
    sayClipped: createSpeaker(microphone.continueSpeech),
    sayUnclearly: createSpeaker(microphone.sayUnclearly),
  };
}

test('confirms a command whose start is clipped, and takes no clipped "yes"', async () => {
  const { host, sayAndWait, sayClipped } = await startWithUnreliableTranscript();
  const question = ['Did you mean "clear the queue"?', 'Yes or no?'];
  await sayAndWait('Status.');
  expect(await sayClipped('clear the queue')).toEqual(question);
  expect(await sayClipped('yes')).toEqual(['Please wait a moment before you answer.', ...question]);
  expect(host.getRequests('queue.clear')).toEqual([]);
});

test('confirms an answer whose start is clipped', async () => {
  const { host, waitForSpokenSentences, sayClipped } = await startWithUnreliableTranscript();
  host.askQuestion('backend', {});
  await waitForSpokenSentences();
  expect(await sayClipped('PostgreSQL')).toContain('Did you mean PostgreSQL?');
});

test('does not take another command with the same verb as "yes"', async () => {
  const { host, sayAndWait, sayUnclearly } = await startWithUnreliableTranscript();
  await sayUnclearly('Clear the queue.');
  expect((await sayAndWait('Clear session.'))[0]).toMatch(/^Clear backend\?/);
  expect(host.getRequests('queue.clear')).toEqual([]);
});

test('stops the agent on a clear repetition, also before the question has been asked', async () => {
  const { host, speech, say } = await startWithUnreliableTranscript();
  speech.configure({ sentenceResult: 'failed' });
  void speech.microphone.sayUnclearly('Stop the agent.');
  await say('Stop the agent.');
  expect(host.getRequests('session.cancel')).toHaveLength(1);
});

test('asks once about an uncertain switch, and does not switch to a session deleted meanwhile', async () => {
  const { host, getStatus, sayAndWait, sayUnclearly } = await startWithUnreliableTranscript();
  expect(await sayUnclearly('Switch to docs.')).toEqual(['Switch to docs in shop?', 'Yes or no?']);
  host.emit({ type: 'session.removed', sessionId: 'docs' });
  expect(await sayAndWait('Yes.')).toEqual(['That session is gone.']);
  expect(getStatus().focus.session.sessionId).toBe('backend');
});

test.each(['Yes.', 'No.'])(
  'answers %j about an approval that has been decided elsewhere',
  async (text) => {
    const { host, waitForSpokenSentences, sayAndWait, sayUnclearly } =
      await startWithUnreliableTranscript();
    host.requestApproval('backend');
    await waitForSpokenSentences();
    await sayUnclearly('Approve.');
    host.resolveApproval('approval-1', { state: 'rejected' });
    expect(await sayAndWait(text)).toEqual(['That request is no longer waiting.']);
  },
);

test('asks about an uncertain task at once, so that no further speech joins it', async () => {
  const { sayUnclearly } = await startWithUnreliableTranscript();
  expect(await sayUnclearly('Add to tasks, upgrade the linter.')).toContain('Yes or no?');
});

test('sends no confirmed answer once the sheet has been closed', async () => {
  const { dialogue, host, waitForSpokenSentences, sayAndWait, sayUnclearly } =
    await startWithUnreliableTranscript();
  host.askQuestion('backend', {});
  await waitForSpokenSentences();
  await sayUnclearly('SQLite.');
  dialogue.dispatch({ type: 'requestDismissed' });
  expect(await sayAndWait('Yes.')).toContain('Nothing was answered.');
});

test('says that its question has timed out, so that a late "yes" is not taken for the answer', async () => {
  const { sayAndWait, waitForSpokenSentences } = await startTestDialogue();
  await sayAndWait('Clear session.');
  await vi.advanceTimersByTimeAsync(15_000);
  expect(await waitForSpokenSentences()).toEqual(['I heard no answer, so I did nothing.']);
});

test('says what "stop dictation" would discard', async () => {
  const { sayAndWait } = await startTestDialogue();
  await sayAndWait('Start dictation.');
  expect(await sayAndWait('Stop dictation.')).toContain('That discards what you dictated.');
});

test('offers a session with a pending approval for a decision word, also if it was not named last', async () => {
  const { host, sayAndWait, waitForSpokenSentences, getSentTexts } = await startTestDialogue();
  host.requestApproval('docs');
  await waitForSpokenSentences();
  await sayAndWait('Status.');
  expect(await sayAndWait('Reject.')).toContain('Switch to docs to hear its request?');
  expect(getSentTexts()).toEqual([]);
});

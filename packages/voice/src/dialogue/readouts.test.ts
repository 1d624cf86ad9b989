import { describe, expect, test, vi } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

/** Each takes one second. */
const SENTENCES = Array.from({ length: 25 }, (_, index) => `Sentence ${index + 1}.`);

async function reachListeningInterval() {
  const testDialogue = await startTestDialogue({ briefReadouts: false });
  testDialogue.host.startTurn('backend');
  testDialogue.host.streamReply('backend', SENTENCES.join(' '));
  expect(await testDialogue.waitForSpokenSentences()).toEqual(SENTENCES.slice(0, 20));
  return testDialogue;
}

test('speaks a sentence in the tick that completes it, and mutes until the output latency ends', async () => {
  const { host, speech, getStatus } = await startTestDialogue();
  host.streamReply('backend', 'I fixed it. Now', { isComplete: false });
  expect(speech.speaker.sentences).toMatchObject([{ text: 'I fixed it.', rate: 1 }]);
  expect(getStatus()).toMatchObject({ isSpeaking: true, sentence: 'I fixed it.' });
  await vi.advanceTimersByTimeAsync(1399);
  expect(speech.microphone.getCaptureHints()).toBeNull();
  await vi.advanceTimersByTimeAsync(1);
  expect(speech.microphone.getCaptureHints()).not.toBeNull();
});

test('applies the priorities at sentence boundaries', async () => {
  const { host, waitForSpokenSentences } = await startTestDialogue();
  host.streamReply('backend', 'One. Two.');
  host.finishTurn('docs', 'Docs are done.');
  host.requestApproval('backend');
  host.setConnected(false);
  expect(await waitForSpokenSentences()).toEqual([
    'One.',
    'Lost the connection to the desktop.',
    'Two.',
    'backend wants to edit parser.ts: 1 line added, 1 removed.',
    'Approve or reject this?',
  ]);
  await vi.advanceTimersByTimeAsync(1500);
  expect(await waitForSpokenSentences()).toEqual(['docs finished: Docs are done.']);
});

test('replaces a paused reply with the next one', async () => {
  const { host, say, getStatus, waitForSpokenSentences } = await reachListeningInterval();
  await say('That is wrong');
  host.streamReply('backend', 'Done.');
  expect(await waitForSpokenSentences()).toEqual(['Done.']);
  expect(getStatus().hasPausedReadout).toBe(false);
});

test('speaks a background summary that was waiting when the user decided an approval', async () => {
  const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  host.requestApproval('backend');
  host.finishTurn('docs', 'Docs are done.');
  await waitForSpokenSentences();
  expect(await sayAndWait('Approve.')).toEqual(['Approved.', 'docs finished: Docs are done.']);
});

test("stops at the sentence boundary on a switch, reads the other session's reply, and resumes", async () => {
  const { host, waitForSpokenSentences, showSession } = await startTestDialogue({
    briefReadouts: false,
  });
  host.streamReply('docs', 'An outdated remark.');
  host.streamReply('docs', 'The latest reply.');
  host.streamReply('backend', 'One. Two. ', { isComplete: false });
  await vi.advanceTimersByTimeAsync(500);
  showSession('docs');
  host.streamReply('backend', 'Three.');
  expect(await waitForSpokenSentences()).toEqual(['One.', 'The latest reply.']);
  showSession('backend');
  expect(await waitForSpokenSentences()).toEqual(['Two.', 'Three.']);
  showSession('docs');
  expect(await waitForSpokenSentences()).toEqual([]);
});

test("reads an opened session's reply before its question", async () => {
  const { host, waitForSpokenSentences, showSession } = await startTestDialogue();
  host.streamReply('docs', 'I need to know more.');
  host.askQuestion('docs', {});
  await waitForSpokenSentences();
  showSession('docs');
  expect((await waitForSpokenSentences()).slice(0, 2)).toEqual([
    'I need to know more.',
    'Question:',
  ]);
});

test('stops at once on a tap, and continues on request', async () => {
  const { dialogue, host, getStatus, waitForSpokenSentences, sayAndWait } =
    await startTestDialogue();
  host.streamReply('backend', 'One. Two.');
  dialogue.dispatch({ type: 'stopSpeakingPressed' });
  await vi.advanceTimersByTimeAsync(400);
  expect(getStatus()).toMatchObject({ isSpeaking: false, hasPausedReadout: true });
  expect(await waitForSpokenSentences()).toEqual(['One.']);
  expect(await sayAndWait('Keep reading')).toEqual(['One.', 'Two.']);
});

test('keeps the latest replies when the agent writes faster than they are read', async () => {
  const { host, speech, waitForSpokenSentences } = await startTestDialogue({
    briefReadouts: false,
  });
  speech.configure({ sentenceDurationMs: 10 });
  for (let index = 1; index <= 10_000; index++) host.streamReply('backend', `Part ${index}.`);
  const sentences = await waitForSpokenSentences();
  expect(sentences).toHaveLength(50);
  expect(sentences.at(-1)).toBe('Part 10000.');
});

test('plays nothing while readouts are off, and nothing old once they are on', async () => {
  const { host, speech, settings, waitForSpokenSentences } = await startTestDialogue();
  settings.setState({ readouts: false });
  host.finishTurn('backend', 'Done.');
  host.finishTurn('docs', 'Done.');
  settings.setState({ readouts: true });
  expect(await waitForSpokenSentences()).toEqual([]);
  expect(speech.speaker.sounds).toEqual([]);
});

describe('the listening interval', () => {
  test('opens the microphone for 1.5 s after 20 s', async () => {
    const { speech, waitForSpokenSentences } = await reachListeningInterval();
    await vi.advanceTimersByTimeAsync(1480);
    expect(speech.microphone.getCaptureHints()).not.toBeNull();
    await vi.advanceTimersByTimeAsync(20);
    expect(await waitForSpokenSentences()).toEqual(SENTENCES.slice(20));
  });

  test('also follows a stream whose gaps are too short to speak in', async () => {
    const { host, speech } = await startTestDialogue();
    for (const sentence of SENTENCES.slice(0, 14)) {
      host.streamReply('backend', sentence);
      await vi.advanceTimersByTimeAsync(1500);
    }
    host.streamReply('backend', 'This one waits.');
    expect(speech.microphone.getCaptureHints()).not.toBeNull();
  });

  test('continues after noise', async () => {
    const { sayAndWait, waitForSpokenSentences } = await reachListeningInterval();
    const sentences = await sayAndWait('');
    await vi.advanceTimersByTimeAsync(1000);
    expect([...sentences, ...(await waitForSpokenSentences())]).toEqual(SENTENCES.slice(20));
  });

  test('stays paused after speech, until "keep reading"', async () => {
    const { say, sayAndWait, waitForSpokenSentences, getSentTexts } =
      await reachListeningInterval();
    await say('That is wrong');
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await waitForSpokenSentences()).toEqual([]);
    expect(getSentTexts()).toEqual(['That is wrong']);
    expect(await sayAndWait('keep reading')).toEqual(SENTENCES.slice(20));
  });

  test('resumes at the next sentence after a spoken switch away and back', async () => {
    const { sayAndWait } = await reachListeningInterval();
    expect(await sayAndWait('Switch to docs')).toEqual(['Switched to docs.']);
    expect(await sayAndWait('Switch to backend')).toEqual([
      'Switched to backend.',
      ...SENTENCES.slice(20),
    ]);
  });

  test.each([
    ['stop', ['Say "stop the agent" to cancel its work too.']],
    ['stop talking', []],
    ['skip', ['The next message.']],
    ['speak faster', ['Faster.', ...SENTENCES.slice(20), 'The next message.']],
  ])('accepts %j', async (command, expected) => {
    const { host, say, waitForSpokenSentences, getStatus } = await reachListeningInterval();
    host.streamReply('backend', 'The next message.');
    await say(command, 800);
    expect(await waitForSpokenSentences()).toEqual(expected);
    expect(getStatus().hasPausedReadout).toBe(false);
    expect(host.getRequests('session.cancel')).toEqual([]);
  });
});

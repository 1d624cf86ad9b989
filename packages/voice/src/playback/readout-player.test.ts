import { describe, expect, test, vi } from 'vitest';
import { startTestConversation } from '../../../../dev/voice/test-conversation.ts';

/** Each takes one second. */
const SENTENCES = Array.from({ length: 25 }, (_, index) => `Sentence ${index + 1}.`);

async function reachListeningInterval() {
  const testConversation = await startTestConversation();
  testConversation.host.updateSession('backend', { status: 'running' });
  testConversation.host.streamReply('backend', SENTENCES.join(' '));
  expect(await testConversation.hearSentences()).toEqual(SENTENCES.slice(0, 20));
  return testConversation;
}

test('speaks a sentence in the tick that completes it, and mutes until the output latency ends', async () => {
  const { host, speech, getStatus } = await startTestConversation();
  host.streamReply('backend', 'I fixed it. Now', { isComplete: false });
  expect(speech.speaker.sentences).toMatchObject([{ text: 'I fixed it.', rate: 1 }]);
  expect(getStatus()).toMatchObject({ isSpeaking: true, sentence: 'I fixed it.' });
  await vi.advanceTimersByTimeAsync(1399);
  expect(speech.microphone.getCaptureHints()).toBeNull();
  await vi.advanceTimersByTimeAsync(1);
  expect(speech.microphone.getCaptureHints()).not.toBeNull();
});

test('applies the priorities at sentence boundaries', async () => {
  const { host, hearSentences } = await startTestConversation();
  host.streamReply('backend', 'One. Two.');
  host.finishTurn('docs', 'Docs are done.');
  host.requestApproval('backend');
  host.setConnected(false);
  expect(await hearSentences()).toEqual([
    'One.',
    'Lost the connection to the desktop.',
    'backend wants to edit parser.ts: 1 line added, 1 removed.',
    'Approve or reject this request?',
  ]);
  await vi.advanceTimersByTimeAsync(1500);
  expect(await hearSentences()).toEqual(['Two.', 'docs finished: Docs are done.']);
});

test('listens for a decision before the rest of a reply, which the next reply then supersedes', async () => {
  const { host, getStatus, hearSentences, sayAndHear } = await startTestConversation();
  host.streamReply('backend', 'I found it. I will edit the file.');
  host.requestApproval('backend');
  await hearSentences();
  expect(await sayAndHear('Approve.')).toEqual(['Approved.']);
  host.streamReply('backend', 'Done.');
  expect(await hearSentences()).toEqual(['Done.']);
  expect(getStatus().hasPausedReadout).toBe(false);
});

test('speaks a background summary that was waiting when the user decided an approval', async () => {
  const { host, hearSentences, sayAndHear } = await startTestConversation();
  host.requestApproval('backend');
  host.finishTurn('docs', 'Docs are done.');
  await hearSentences();
  await sayAndHear('Approve.');
  host.streamReply('backend', 'Done.');
  expect(await hearSentences()).toEqual(['Done.', 'docs finished: Docs are done.']);
});

test("stops at the sentence boundary on a switch, reads the other session's reply, and resumes", async () => {
  const { host, hearSentences, showSession } = await startTestConversation();
  host.streamReply('docs', 'An outdated remark.');
  host.streamReply('docs', 'The latest reply.');
  host.streamReply('backend', 'One. Two. ', { isComplete: false });
  await vi.advanceTimersByTimeAsync(500);
  showSession('docs');
  host.streamReply('backend', 'Three.');
  expect(await hearSentences()).toEqual(['One.', 'The latest reply.']);
  showSession('backend');
  expect(await hearSentences()).toEqual(['Two.', 'Three.']);
  showSession('docs');
  expect(await hearSentences()).toEqual([]);
});

test("asks an opened session's question before it reads that session's reply", async () => {
  const { host, hearSentences, showSession } = await startTestConversation();
  host.streamReply('docs', 'I need to know more.');
  host.askQuestion('docs', {});
  await hearSentences();
  showSession('docs');
  expect((await hearSentences())[0]).toBe('docs asks:');
});

test('stops at once on a tap, and continues on request', async () => {
  const { conversation, host, getStatus, hearSentences, sayAndHear } =
    await startTestConversation();
  host.streamReply('backend', 'One. Two.');
  conversation.stopSpeaking();
  await vi.advanceTimersByTimeAsync(400);
  expect(getStatus()).toMatchObject({ isSpeaking: false, hasPausedReadout: true });
  expect(await hearSentences()).toEqual(['One.']);
  expect(await sayAndHear('Keep reading')).toEqual(['One.', 'Two.']);
});

test('keeps the latest replies when the agent writes faster than they are read', async () => {
  const { host, speech, hearSentences } = await startTestConversation();
  speech.configure({ sentenceDurationMs: 10 });
  for (let index = 1; index <= 10_000; index++) host.streamReply('backend', `Part ${index}.`);
  const sentences = await hearSentences();
  expect(sentences).toHaveLength(50);
  expect(sentences.at(-1)).toBe('Part 10000.');
});

test('plays nothing while readouts are off, and nothing old once they are on', async () => {
  const { host, speech, settings, hearSentences } = await startTestConversation();
  settings.setState({ readouts: false });
  host.finishTurn('backend', 'Done.');
  host.finishTurn('docs', 'Done.');
  settings.setState({ readouts: true });
  expect(await hearSentences()).toEqual([]);
  expect(speech.speaker.sounds).toEqual([]);
});

describe('the listening interval', () => {
  test('opens the microphone for 1.5 s after 20 s', async () => {
    const { speech, hearSentences } = await reachListeningInterval();
    await vi.advanceTimersByTimeAsync(1480);
    expect(speech.microphone.getCaptureHints()).not.toBeNull();
    await vi.advanceTimersByTimeAsync(20);
    expect(await hearSentences()).toEqual(SENTENCES.slice(20));
  });

  test('also follows a stream whose gaps are too short to speak in', async () => {
    const { host, speech } = await startTestConversation();
    for (const sentence of SENTENCES.slice(0, 14)) {
      host.streamReply('backend', sentence);
      await vi.advanceTimersByTimeAsync(1500);
    }
    host.streamReply('backend', 'This one waits.');
    expect(speech.microphone.getCaptureHints()).not.toBeNull();
  });

  test('continues after noise', async () => {
    const { sayAndHear, hearSentences } = await reachListeningInterval();
    const sentences = await sayAndHear('');
    await vi.advanceTimersByTimeAsync(1000);
    expect([...sentences, ...(await hearSentences())]).toEqual(SENTENCES.slice(20));
  });

  test('stays paused after speech, until "keep reading"', async () => {
    const { say, sayAndHear, hearSentences, getSentTexts } = await reachListeningInterval();
    await say('That is wrong');
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await hearSentences()).toEqual([]);
    expect(getSentTexts()).toEqual(['That is wrong']);
    expect(await sayAndHear('keep reading')).toEqual(SENTENCES.slice(20));
  });

  test('resumes at the next sentence after a spoken switch away and back', async () => {
    const { sayAndHear } = await reachListeningInterval();
    expect(await sayAndHear('Switch to docs')).toEqual(['Switched to docs.']);
    expect(await sayAndHear('Switch to backend')).toEqual([
      'Switched to backend.',
      ...SENTENCES.slice(20),
    ]);
  });

  test.each([
    ['stop', []],
    ['stop talking', []],
    ['skip', ['The next message.']],
    ['speak faster', ['Faster.', ...SENTENCES.slice(20), 'The next message.']],
  ])('accepts %j', async (command, expected) => {
    const { host, say, hearSentences, getStatus } = await reachListeningInterval();
    host.streamReply('backend', 'The next message.');
    await say(command, 800);
    expect(await hearSentences()).toEqual(expected);
    expect(getStatus().hasPausedReadout).toBe(false);
    expect(host.getRequests('session.cancel')).toEqual([]);
  });
});

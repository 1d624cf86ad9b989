import { describe, expect, test, vi } from 'vitest';
import { startTestConversation } from '../../../../dev/voice/test-conversation.ts';

/** Passes the recognizer's events through `transform(event, elapsedMs)`. */
async function startWithTransformedEvents(transform) {
  const testConversation = await startTestConversation();
  const { recognizer } = testConversation.speech.engines;
  const { startCapture } = recognizer;
  const startedAt = Date.now();
  recognizer.startCapture = (hints, onEvent) =>
    startCapture(hints, (event) => onEvent(transform(event, Date.now() - startedAt)));
  testConversation.conversation.restartListening();
  return testConversation;
}

describe('dictation', () => {
  test('sends an utterance with its project names corrected, and confirms it with an earcon', async () => {
    const { host, speech, say } = await startTestConversation();
    expect(speech.microphone.getCaptureHints().vocabulary).toEqual(['src/parser.spec.ts']);
    await say('Open parser dot spec dot t s.');
    expect(host.getRequests('user.message')).toEqual([
      { sessionId: 'backend', text: 'Open parser.spec.ts.', spoken: true, isContinuation: false },
    ]);
    await vi.advanceTimersByTimeAsync(2000);
    host.setResponder('user.message', () => ({ isQueued: true }));
    await say('Then run it.');
    await vi.advanceTimersByTimeAsync(2000);
    expect(speech.speaker.sounds).toEqual(['sent', 'queued']);
  });

  test('V1: sends 40 s with 800 ms pauses as one message, and speech 500 ms later as a continuation', async () => {
    const { host, speech, say } = await startWithTransformedEvents((event, elapsedMs) => {
      const isPause = [5000, 20_000, 35_000].some(
        (start) => elapsedMs > start && elapsedMs <= start + 800,
      );
      if (event.type !== 'frame' || !isPause) return event;
      return { ...event, frame: { ...event.frame, volumeDb: -60, speechProbability: 0 } };
    });
    const longText = Array.from({ length: 100 }, (_, index) => `word${index}`).join(' ');
    await say(longText, 40_000);
    host.updateSession('backend', { status: 'running' });
    await vi.advanceTimersByTimeAsync(500);
    await say('and update the imports', 1500);
    expect(speech.speaker.sounds).toEqual([]);
    await vi.advanceTimersByTimeAsync(2000);
    await say('Also lint it');
    expect(host.getRequests('user.message')).toMatchObject([
      { text: longText, isContinuation: false },
      { text: 'and update the imports', isContinuation: true },
      { text: 'Also lint it', isContinuation: false },
    ]);
  });

  test('treats speech after a readout as no continuation', async () => {
    const { host, speech, say } = await startTestConversation();
    speech.configure({ sentenceDurationMs: 100 });
    await say('Fix it');
    host.streamReply('backend', 'OK.');
    await say('Test it');
    expect(host.getRequests('user.message')[1].isContinuation).toBe(false);
  });

  test('V2a, V2b: sends nothing and cancels nothing for a burst, noise or a filler', async () => {
    const { host, say, getSentTexts, hearSentences } = await startTestConversation();
    host.updateSession('backend', { status: 'running' });
    await say('stop', 250);
    await say('', 2000);
    await say('Um.');
    expect(getSentTexts()).toEqual([]);
    expect(host.getRequests('session.cancel')).toEqual([]);
    host.streamReply('backend', 'Still here.');
    expect(await hearSentences()).toEqual(['Still here.']);
  });

  test('V2c: sends a sentence in constant noise within 10 s of its last word', async () => {
    const { speech, getSentTexts } = await startWithTransformedEvents((event, elapsedMs) =>
      event.type === 'transcript'
        ? { ...event, transcript: elapsedMs < 5000 ? '' : 'show the logs' }
        : event,
    );
    void speech.microphone.say('show the logs', 120_000);
    await vi.advanceTimersByTimeAsync(15_000);
    expect(getSentTexts()).toEqual(['show the logs']);
  });

  test('moves speech to the draft once three utterances wait, and says so once', async () => {
    const { host, sayAndHear, getSentTexts } = await startTestConversation();
    host.updateSession('backend', { status: 'running' });
    const prompts = ['a', 'b', 'c'].map((id) => ({ id, text: id, imageRef: null, spoken: true }));
    host.emit({ type: 'prompt.queue', sessionId: 'backend', prompts });
    expect(await sayAndHear('And now the weather.')).toEqual([expect.stringContaining('draft')]);
    expect(await sayAndHear('Rain is likely.')).toEqual([]);
    await sayAndHear('Traffic is heavy.');
    expect(await sayAndHear('Scratch that.')).toEqual(['Removed from the draft.']);
    expect(getSentTexts()).toEqual([]);
    await sayAndHear('Send that.');
    expect(getSentTexts()).toEqual(['And now the weather. Rain is likely.']);
    expect(host.drafts.texts.getState().get('backend')).toBe('');
  });

  test('sends an utterance to the session that was visible when it began', async () => {
    const { host, say, showSession } = await startTestConversation();
    setTimeout(() => showSession('docs'), 170);
    await say('Rename the parser', 2000);
    expect(host.getRequests('user.message')).toMatchObject([{ sessionId: 'backend' }]);
  });

  test('keeps speech in the draft when the outbox is full, and says so once', async () => {
    const { host, hearSentences, sayAndHear } = await startTestConversation();
    host.setConnected(false);
    await hearSentences();
    for (let index = 0; index < 20; index++) host.outbox.send({ sessionId: 'backend', text: 'x' });
    expect(await sayAndHear('One more')).toEqual(['outboxFull']);
    expect(await sayAndHear('and another')).toEqual([]);
    expect(host.drafts.texts.getState().get('backend')).toBe('One more and another');
  });
});

describe('microphone', () => {
  test('V3: keeps the screen on, drafts speech cut off by the lock, and resumes after it', async () => {
    const { host, speech, say, setForeground, getSentTexts } = await startTestConversation();
    void speech.microphone.say('delete the old branch', 4000);
    await vi.advanceTimersByTimeAsync(3500);
    expect(speech.isScreenKeptAwake()).toBe(true);

    setForeground(false);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(speech.microphone.getCaptureHints()).toBeNull();
    expect(speech.isScreenKeptAwake()).toBe(false);
    expect(speech.speaker.sounds).toEqual(['paused']);
    expect(host.drafts.texts.getState().get('backend')).toBe('delete the old');

    setForeground(true);
    await say('Run the tests');
    expect(getSentTexts()).toEqual(['Run the tests']);
  });

  test('V4: completes 10 turns despite a late result, a failed readout and a hung one', async () => {
    const { host, speech, say, hearSentences, getSentTexts } = await startTestConversation();
    const requests = Array.from({ length: 10 }, (_, index) => `Request ${index + 1}`);
    for (const [index, request] of requests.entries()) {
      await say(request);
      speech.configure({
        sentenceResult: index === 4 ? 'failed' : 'completed',
        sentenceDurationMs: index === 6 ? 1e9 : 1000,
      });
      host.finishTurn('backend', `Reply ${index + 1} is here.`);
      expect(speech.microphone.getCaptureHints()).toBeNull();
      expect(await hearSentences()).toEqual([`Reply ${index + 1} is here.`]);
      if (index === 2) speech.microphone.emitLateTranscript('is here');
    }
    expect(getSentTexts()).toEqual(requests);
  });

  test('V5: continues after an audio route change ends a readout and the next capture', async () => {
    const { host, speech, say, getStatus, hearSentences, getSentTexts } =
      await startTestConversation();
    await say('Request 1');
    speech.configure({ sentenceResult: 'failed' });
    host.finishTurn('backend', 'Reply 1.');
    await hearSentences();
    speech.microphone.failCapture();
    expect(getStatus().availability.status).toBe('suspended');

    speech.configure({ sentenceResult: 'completed' });
    await say('Request 2');
    host.finishTurn('backend', 'Reply 2.');
    expect(await hearSentences()).toEqual(['Reply 2.']);
    expect(getSentTexts()).toEqual(['Request 1', 'Request 2']);
  });

  test('suspends a readout during a call, and then repeats the interrupted sentence', async () => {
    const { host, speech, hearSentences } = await startTestConversation();
    host.streamReply('backend', 'One. Two. Three.');
    await vi.advanceTimersByTimeAsync(1500);
    speech.configure({ availability: 'suspended' });
    await vi.advanceTimersByTimeAsync(30_000);
    expect(await hearSentences()).toEqual(['One.', 'Two.']);
    speech.configure({ availability: 'ready' });
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await hearSentences()).toEqual(['Two.', 'Three.']);
  });

  test('opens the microphone after a failed sentence, so that a call suspends the rest', async () => {
    const { host, speech, hearSentences } = await startTestConversation();
    speech.configure({ sentenceResult: 'failed' });
    host.streamReply('backend', 'One. Two. Three.');
    expect(await hearSentences()).toEqual(['One.']);
    speech.configure({ availability: 'suspended' });
    await vi.advanceTimersByTimeAsync(30_000);
    expect(await hearSentences()).toEqual([]);
    speech.configure({ availability: 'ready', sentenceResult: 'completed' });
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await hearSentences()).toEqual(['Two.', 'Three.']);
  });

  test('holds an announcement until the tap that the browser demands', async () => {
    const { host, speech, hearSentences } = await startTestConversation();
    speech.configure({ availability: 'needsGesture' });
    host.requestApproval('backend');
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await hearSentences()).toEqual([]);
    speech.configure({ availability: 'ready' });
    expect(await hearSentences()).toContain('Approve or reject this request?');
  });

  test('listens only while a session is visible and the setting is on', async () => {
    const { speech, settings, showSession } = await startTestConversation();
    showSession(null);
    expect(speech.microphone.getCaptureHints()).toBeNull();
    settings.setState({ microphone: false });
    showSession('docs');
    await vi.advanceTimersByTimeAsync(100);
    expect(speech.microphone.getCaptureHints()).toBeNull();
    settings.setState({ microphone: true });
    await vi.advanceTimersByTimeAsync(100);
    expect(speech.microphone.getCaptureHints()).not.toBeNull();
  });

  test('leaves no timer running while it is off', async () => {
    const { host, say, showSession } = await startTestConversation();
    await say('Fix it');
    host.finishTurn('backend', 'Done.');
    showSession(null);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(vi.getTimerCount()).toBe(0);
  });
});

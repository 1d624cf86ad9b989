import { describe, expect, test, vi } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

/** Passes the recognizer's events through `transform(event, elapsedMs)`. */
async function startWithTransformedEvents(transform) {
  const testDialogue = await startTestDialogue();
  const { recognizer } = testDialogue.speech.engines;
  const { startCapture } = recognizer;
  const startedAt = Date.now();
  recognizer.startCapture = (hints, onEvent) =>
    startCapture(hints, (event) => onEvent(transform(event, Date.now() - startedAt)));
  testDialogue.dialogue.restartListening();
  return testDialogue;
}

describe('spoken messages', () => {
  test('sends an utterance with its project names corrected, and confirms it with an earcon', async () => {
    const { host, speech, say } = await startTestDialogue();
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

  test.each([
    { uploadMs: 1000, notices: [] },
    { uploadMs: 9000, notices: [expect.stringContaining('still uploading')] },
  ])(
    'explains only a long wait for an upload, here of $uploadMs ms',
    async ({ uploadMs, notices }) => {
      const { host, speech, say } = await startTestDialogue();
      const upload = Promise.withResolvers();
      host.setResponder('user.message', () => upload.promise);
      const attachments = [{ kind: 'file', name: 'log.txt', data: 'AAAA' }];
      host.outbox.send({ sessionId: 'backend', text: 'Look at this.', attachments });
      await say('And make it blue.');
      await vi.advanceTimersByTimeAsync(uploadMs);
      upload.resolve({ isQueued: true });
      await vi.advanceTimersByTimeAsync(5000);
      expect(speech.speaker.sentences.map(({ text }) => text)).toEqual(notices);
      expect(speech.speaker.sounds).toEqual(['queued']);
    },
  );

  test('sends "get status" to the agent as a git command', async () => {
    const { host, say } = await startTestDialogue();
    await say('Get status');
    expect(host.getRequests('user.message')).toMatchObject([{ text: 'git status' }]);
  });

  test('sends 40 s with 800 ms pauses as one message, and speech 500 ms later as a continuation', async () => {
    const { host, speech, say } = await startWithTransformedEvents((event, elapsedMs) => {
      const isPause = [5000, 20_000, 35_000].some(
        (start) => elapsedMs > start && elapsedMs <= start + 800,
      );
      if (event.type !== 'frame' || !isPause) return event;
      return { ...event, frame: { ...event.frame, volumeDb: -60, speechProbability: 0 } };
    });
    const longText = Array.from({ length: 100 }, (_, index) => `word${index}`).join(' ');
    await say(longText, 40_000);
    host.startTurn('backend');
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
    const { host, speech, say } = await startTestDialogue();
    speech.configure({ sentenceDurationMs: 100 });
    await say('Fix it');
    host.streamReply('backend', 'OK.');
    await say('Test it');
    expect(host.getRequests('user.message')[1].isContinuation).toBe(false);
  });

  test('sends nothing and cancels nothing for a burst, noise or a filler', async () => {
    const { host, say, getSentTexts, waitForSpokenSentences } = await startTestDialogue();
    host.startTurn('backend');
    await say('stop', 250);
    await say('', 2000);
    await say('Um.');
    expect(getSentTexts()).toEqual([]);
    expect(host.getRequests('session.cancel')).toEqual([]);
    host.streamReply('backend', 'Still here.');
    expect(await waitForSpokenSentences()).toEqual(['Still here.']);
  });

  test('sends a sentence in constant noise within 10 s of its last word', async () => {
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
    const { host, sayAndWait, getSentTexts } = await startTestDialogue();
    host.startTurn('backend');
    const prompts = ['a', 'b', 'c'].map((id) => ({ id, text: id, imageRef: null, spoken: true }));
    host.emit({ type: 'prompt.queue', sessionId: 'backend', prompts });
    expect(await sayAndWait('And now the weather.')).toEqual([expect.stringContaining('draft')]);
    expect(await sayAndWait('Rain is likely.')).toEqual([]);
    await sayAndWait('Traffic is heavy.');
    expect(await sayAndWait('Scratch that.')).toEqual(['Removed from the draft.']);
    expect(getSentTexts()).toEqual([]);
    await sayAndWait('Send that.');
    expect(getSentTexts()).toEqual(['And now the weather. Rain is likely.']);
    expect(host.drafts.texts.getState().get('backend')).toBe('');
  });

  test('sends an utterance to the session that was visible when it began', async () => {
    const { host, say, showSession } = await startTestDialogue();
    setTimeout(() => showSession('docs'), 170);
    await say('Rename the parser', 2000);
    expect(host.getRequests('user.message')).toMatchObject([{ sessionId: 'backend' }]);
  });

  test('keeps speech in the draft when the outbox is full, and says so once', async () => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.setConnected(false);
    await waitForSpokenSentences();
    for (let index = 0; index < 20; index++) host.outbox.send({ sessionId: 'backend', text: 'x' });
    expect(await sayAndWait('One more')).toEqual(['outboxFull']);
    expect(await sayAndWait('and another')).toEqual([]);
    expect(host.drafts.texts.getState().get('backend')).toBe('One more and another');
  });
});

describe('microphone', () => {
  test('keeps the screen on, drafts speech cut off by the lock, and resumes after it', async () => {
    const { host, speech, say, setForeground, getSentTexts } = await startTestDialogue();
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

  test('completes 10 turns despite a late result, a failed readout and a hung one', async () => {
    const { host, speech, say, waitForSpokenSentences, getSentTexts } = await startTestDialogue();
    const requests = Array.from({ length: 10 }, (_, index) => `Request ${index + 1}`);
    for (const [index, request] of requests.entries()) {
      await say(request);
      speech.configure({
        sentenceResult: index === 4 ? 'failed' : 'completed',
        sentenceDurationMs: index === 6 ? 1e9 : 1000,
      });
      host.finishTurn('backend', `Reply ${index + 1} is here.`);
      expect(speech.microphone.getCaptureHints()).toBeNull();
      expect(await waitForSpokenSentences()).toEqual([`Reply ${index + 1} is here.`]);
      if (index === 2) speech.microphone.emitLateTranscript('is here');
    }
    expect(getSentTexts()).toEqual(requests);
  });

  test('continues after an audio route change ends a readout and the next capture', async () => {
    const { host, speech, say, getStatus, waitForSpokenSentences, getSentTexts } =
      await startTestDialogue();
    await say('Request 1');
    speech.configure({ sentenceResult: 'failed' });
    host.finishTurn('backend', 'Reply 1.');
    await waitForSpokenSentences();
    speech.microphone.failCapture();
    expect(getStatus().availability.status).toBe('suspended');

    speech.configure({ sentenceResult: 'completed' });
    await say('Request 2');
    host.finishTurn('backend', 'Reply 2.');
    expect((await waitForSpokenSentences()).at(-1)).toBe('Reply 2.');
    expect(getSentTexts()).toEqual(['Request 1', 'Request 2']);
  });

  test('suspends a readout during a call, and then repeats the interrupted sentence', async () => {
    const { host, speech, waitForSpokenSentences } = await startTestDialogue();
    host.streamReply('backend', 'One. Two. Three.');
    await vi.advanceTimersByTimeAsync(1500);
    speech.configure({ availability: 'suspended' });
    await vi.advanceTimersByTimeAsync(30_000);
    expect(await waitForSpokenSentences()).toEqual(['One.', 'Two.']);
    speech.configure({ availability: 'ready' });
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await waitForSpokenSentences()).toEqual(['Two.', 'Three.']);
  });

  test('opens the microphone after a failed sentence, so that a call suspends the rest', async () => {
    const { host, speech, waitForSpokenSentences } = await startTestDialogue();
    speech.configure({ sentenceResult: 'failed' });
    host.streamReply('backend', 'One. Two. Three.');
    expect(await waitForSpokenSentences()).toEqual(['One.']);
    speech.configure({ availability: 'suspended' });
    await vi.advanceTimersByTimeAsync(30_000);
    expect(await waitForSpokenSentences()).toEqual([]);
    speech.configure({ availability: 'ready', sentenceResult: 'completed' });
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await waitForSpokenSentences()).toEqual(['One.', 'Two.', 'Three.']);
  });

  test('holds an announcement until the tap that the browser demands', async () => {
    const { host, speech, waitForSpokenSentences } = await startTestDialogue();
    speech.configure({ availability: 'needsGesture' });
    host.requestApproval('backend');
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await waitForSpokenSentences()).toEqual([]);
    speech.configure({ availability: 'ready' });
    expect(await waitForSpokenSentences()).toContain('Approve or reject this?');
  });

  test('listens only while a session is visible and the setting is on', async () => {
    const { speech, settings, showSession } = await startTestDialogue();
    showSession(null);
    expect(speech.microphone.getCaptureHints()).toBeNull();
    settings.setState({ microphone: false });
    showSession('docs');
    await vi.advanceTimersByTimeAsync(100);
    expect(speech.microphone.getCaptureHints()).toBeNull();
    settings.setState({ microphone: true });
    await vi.advanceTimersByTimeAsync(500);
    expect(speech.microphone.getCaptureHints()).not.toBeNull();
  });

  test.each([
    ['the microphone is lost', ({ speech }) => speech.configure({ availability: 'noMicrophone' })],
    ['the recognizer fails', ({ speech }) => speech.microphone.failCapture()],
    [
      'the session is deleted',
      ({ host }) => host.emit({ type: 'session.removed', sessionId: 'backend' }),
    ],
    ['the session is left', ({ showSession }) => showSession(null)],
    ['the setting is turned off', ({ settings }) => settings.setState({ microphone: false })],
  ])('plays a sound when %s', async (_description, endListening) => {
    const testDialogue = await startTestDialogue();
    endListening(testDialogue);
    expect(testDialogue.speech.speaker.sounds).toEqual(['paused']);
  });

  test('reads replies while the recognizer keeps failing', async () => {
    const { host, speech, waitForSpokenSentences } = await startTestDialogue();
    speech.configure({ availability: 'suspended', suspensionCause: 'failure' });
    host.finishTurn('backend', 'One. Two.');
    expect(await waitForSpokenSentences()).toEqual(['One.', 'Two.']);
  });

  test('keeps the focus when the screen is left under the touch lock, and the lock after a deletion', async () => {
    const { dialogue, host, ports, say, showSession, getStatus, getSentTexts } =
      await startTestDialogue();
    dialogue.dispatch({ type: 'touchLockChanged', isLocked: true });
    showSession(null);
    await say('Run the tests');
    expect(getSentTexts()).toEqual(['Run the tests']);
    expect(ports.screen.showSession).toHaveBeenCalledWith({ hostId: 'Desk', sessionId: 'backend' });
    host.emit({ type: 'session.removed', sessionId: 'backend' });
    expect(getStatus().focus).toEqual({ session: null, isTouchLocked: true });
  });

  test('leaves no timer running while it is off', async () => {
    const { host, say, showSession } = await startTestDialogue();
    await say('Fix it');
    host.finishTurn('backend', 'Done.');
    showSession(null);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(vi.getTimerCount()).toBe(0);
  });
});

test('keeps the focus on a session that is shown before its record arrives', async () => {
  const { host, showSession, say, getSentTexts } = await startTestDialogue();
  showSession('site');
  host.updateSession('docs', { tokensIn: 1 });
  host.updateSession('site');
  await say('Run the tests.');
  expect(getSentTexts()).toEqual(['Run the tests.']);
});

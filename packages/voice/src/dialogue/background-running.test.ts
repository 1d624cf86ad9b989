import { describe, expect, test, vi } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

const DECISION_PROMPT = 'Approve or reject this?';

/** "backend" is working, and the phone is locked. */
async function startLockedPhone(settings = {}, audioRoute = 'headset') {
  const context = await startTestDialogue({ backgroundRunning: true, ...settings });
  context.speech.media.setAudioRoute(audioRoute);
  context.host.startTurn('backend');
  context.setForeground(false);
  await context.waitForSpokenSentences();
  context.speech.speaker.sounds.length = 0;
  return context;
}

function listTexts(notifications) {
  return [...notifications].map(({ title, body }) => `${title}: ${body}`);
}

describe('speech in the background', () => {
  test('reads results and requests on a headset, with the microphone closed', async () => {
    const { host, speech, getStatus, waitForSpokenSentences } = await startLockedPhone();
    host.streamReply('backend', 'I will raise the timeout.');
    host.requestApproval('backend');
    const sentences = await waitForSpokenSentences();
    expect(sentences[0]).toBe('I will raise the timeout.');
    expect(sentences.slice(-2)).toEqual([DECISION_PROMPT, 'Open the app to answer.']);

    host.finishTurn('docs', 'The guide is done.');
    expect(await waitForSpokenSentences()).toEqual(['docs finished: The guide is done.']);
    expect(getStatus().availability).toBeNull();
    expect(speech.microphone.getCaptureHints()).toBeNull();
  });

  test('signals the end of listening at once, and then repeats the sentence', async () => {
    const context = await startTestDialogue({ backgroundRunning: true });
    context.host.finishTurn('backend', 'First. Second.');
    await vi.advanceTimersByTimeAsync(100);
    context.setForeground(false);
    expect(context.speech.speaker.sounds).toEqual(['paused']);
    expect(await context.waitForSpokenSentences()).toEqual(['First.', 'First.', 'Second.']);
  });

  test('reads a request again on return, before a word can decide it', async () => {
    const { host, setForeground, waitForSpokenSentences, sayAndWait } = await startLockedPhone();
    host.requestApproval('backend');
    await waitForSpokenSentences();
    setForeground(true);
    expect((await waitForSpokenSentences()).at(-1)).toBe(DECISION_PROMPT);
    expect(await sayAndWait('approve')).toEqual(['Approved.']);
  });

  test('only chimes on the loudspeaker, and catches up when a headset connects', async () => {
    const { host, speech, waitForSpokenSentences } = await startLockedPhone({}, 'loudspeaker');
    host.requestApproval('docs');
    expect(await waitForSpokenSentences()).toEqual([]);
    host.finishTurn('backend', 'All tests pass.');
    expect(await waitForSpokenSentences()).toEqual([]);
    expect(speech.speaker.sounds).toEqual(['chime', 'chime']);

    speech.media.setAudioRoute('headset');
    expect(await waitForSpokenSentences()).toEqual([
      'docs is waiting for an approval.',
      'All tests pass.',
    ]);
  });

  test('speaks on the loudspeaker if the user has chosen so', async () => {
    const context = await startLockedPhone({ speaksOnLoudspeaker: true }, 'loudspeaker');
    context.host.finishTurn('backend', 'All tests pass.');
    expect(await context.waitForSpokenSentences()).toEqual(['All tests pass.']);
  });

  test.each([
    ['the headset disconnects', (media) => media.setAudioRoute('loudspeaker')],
    ['a call takes the audio', (media) => media.setInterrupted(true)],
  ])('stops when %s, and continues on return', async (_name, disturb) => {
    const { host, speech, setForeground, waitForSpokenSentences } = await startLockedPhone();
    host.finishTurn('backend', 'First. Second.');
    await vi.advanceTimersByTimeAsync(500);
    disturb(speech.media);
    expect(await waitForSpokenSentences()).toEqual(['First.']);
    setForeground(true);
    expect(await waitForSpokenSentences()).toEqual(['First.', 'Second.']);
  });

  test('reports a lost connection, but no progress', async () => {
    const { host, waitForSpokenSentences } = await startLockedPhone();
    await vi.advanceTimersByTimeAsync(120_000);
    host.setConnected(false);
    expect(await waitForSpokenSentences()).toEqual([expect.stringMatching(/^Lost the conn/)]);
  });

  test('signals each lost connection once on the loudspeaker, and explains it on return', async () => {
    const context = await startLockedPhone({}, 'loudspeaker');
    const { host, speech, waitForSpokenSentences } = context;
    for (const isConnected of [false, false, true, false]) {
      host.setConnected(isConnected);
      expect(await waitForSpokenSentences()).toEqual([]);
    }
    expect(speech.speaker.sounds).toEqual(['failed', 'failed']);

    context.setForeground(true);
    await vi.advanceTimersByTimeAsync(3000);
    expect(await waitForSpokenSentences()).toEqual(['Lost the connection to the desktop.']);
  });

  test.each([
    [false, 'phone'],
    [false, 'desktop'],
    [true, 'none'],
  ])('is silent with backgroundRunning %s and support %s', async (backgroundRunning, support) => {
    const context = await startTestDialogue({ backgroundRunning }, support);
    context.host.startTurn('backend');
    context.setForeground(false);
    context.host.finishTurn('backend', 'All tests pass.');
    expect(await context.waitForSpokenSentences()).toEqual([]);
    expect(context.speech.media.hasSession()).toBe(false);
  });
});

describe('the media session', () => {
  test('starts on a phone with the work, and ends after the last readout', async () => {
    const { host, speech, setForeground } = await startTestDialogue({ backgroundRunning: true });
    expect(speech.media.hasSession()).toBe(false);
    host.startTurn('docs');
    expect(speech.media.hasSession()).toBe(true);
    setForeground(false);
    host.askQuestion('backend', { labels: ['SQLite', 'Postgres'] });
    host.finishTurn('docs', 'Done.');
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect(speech.media.hasSession()).toBe(true);

    host.emit({ type: 'question.resolved', sessionId: 'backend', id: 'question-backend' });
    await vi.advanceTimersByTimeAsync(5000);
    expect(speech.media.hasSession()).toBe(false);
  });

  test('ends with the turn if the phone was locked during dictation', async () => {
    const context = await startTestDialogue({ backgroundRunning: true });
    context.host.startTurn('backend');
    await context.sayAndWait('start dictation');
    context.setForeground(false);
    context.host.finishTurn('backend', 'Done.');
    expect(context.speech.media.hasSession()).toBe(true);
    await vi.advanceTimersByTimeAsync(5000);
    expect(context.speech.media.hasSession()).toBe(false);
  });

  test('does not start on a phone that is already locked', async () => {
    const { host, speech, setForeground } = await startTestDialogue({ backgroundRunning: true });
    setForeground(false);
    host.startTurn('docs');
    expect(speech.media.hasSession()).toBe(false);
  });

  test('starts on a desktop only once the window is hidden', async () => {
    const context = await startTestDialogue({ backgroundRunning: true }, 'desktop');
    context.host.startTurn('docs');
    expect(context.speech.media.hasSession()).toBe(false);
    context.setForeground(false);
    expect(context.speech.media.hasSession()).toBe(true);
  });

  test('waits 10 minutes for an unreachable desktop', async () => {
    const { host, speech } = await startLockedPhone();
    host.setConnected(false);
    await vi.advanceTimersByTimeAsync(599_000);
    expect(speech.media.hasSession()).toBe(true);
    await vi.advanceTimersByTimeAsync(1000);
    expect(speech.media.hasSession()).toBe(false);
  });
});

describe('notifications', () => {
  test.each([
    ['Waiting for your approval', (host) => host.requestApproval('docs')],
    ['Has a question', (host) => host.askQuestion('docs', { labels: ['Yes', 'No'] })],
    ['Finished', (host) => host.finishTurn('docs', 'The key is hunter2.')],
    ['Stopped with an error', (host) => host.finishTurn('docs', 'No.', { state: 'failed' })],
  ])('hold only the label and "%s"', async (body, causeEvent) => {
    const { host, notifications } = await startLockedPhone();
    causeEvent(host);
    expect([...notifications]).toEqual([
      { session: { hostId: 'Desk', sessionId: 'docs' }, title: 'docs', body, isSilent: true },
    ]);
  });

  test('have a sound of their own while the app makes none', async () => {
    const { host, notifications, setForeground } = await startTestDialogue({}, 'desktop');
    setForeground(false);
    host.requestApproval('docs');
    expect([...notifications]).toMatchObject([{ isSilent: false }]);
  });

  test('have a sound of their own with the chime and summaries turned off', async () => {
    const { host, notifications } = await startLockedPhone({ chime: false, summaries: false });
    host.requestApproval('docs');
    expect([...notifications]).toMatchObject([{ isSilent: false }]);
  });

  test('have a sound of their own while dictation defers the readouts', async () => {
    const context = await startTestDialogue({ backgroundRunning: true });
    context.host.startTurn('backend');
    await context.sayAndWait('start dictation');
    context.setForeground(false);
    context.host.requestApproval('backend');
    expect([...context.notifications]).toMatchObject([{ isSilent: false }]);
  });

  test('are not posted in the foreground, for a stopped turn or when turned off', async () => {
    const { host, notifications, settings, setForeground } = await startTestDialogue();
    host.finishTurn('docs', 'Done.');
    setForeground(false);
    host.finishTurn('backend', 'Stopping.', { state: 'cancelled' });
    expect(notifications.size).toBe(0);
    settings.setState({ notifications: false });
    host.requestApproval('backend');
    expect(notifications.size).toBe(0);
  });

  test('are not posted in a phone’s browser', async () => {
    const { host, notifications, setForeground } = await startTestDialogue({}, 'none');
    setForeground(false);
    host.requestApproval('docs');
    expect(notifications.size).toBe(0);
  });

  test('are withdrawn when another device decides, reads or starts the next turn', async () => {
    const { host, notifications } = await startLockedPhone();
    host.requestApproval('backend');
    host.finishTurn('docs', 'Done.');
    host.resolveApproval('approval-1', { state: 'approved' });
    expect(listTexts(notifications)).toEqual(['docs: Finished']);
    host.updateSession('docs', { unread: false });
    expect(notifications.size).toBe(0);
    host.finishTurn('backend', 'Done.');
    expect(listTexts(notifications)).toEqual(['backend: Finished']);
    host.startTurn('backend');
    expect(notifications.size).toBe(0);
  });

  test('cover a request whose announcement the lock button has cut off', async () => {
    const { host, notifications, setForeground, waitForSpokenSentences } =
      await startTestDialogue();
    host.requestApproval('backend');
    await waitForSpokenSentences();
    setForeground(false);
    expect(notifications.size).toBe(0);
    setForeground(true);
    setForeground(false);
    expect(listTexts(notifications)).toEqual(['backend: Waiting for your approval']);
  });

  test('cover the next approval when another device decides the one that was heard', async () => {
    const context = await startTestDialogue();
    const { host, notifications } = context;
    host.requestApproval('backend');
    await context.waitForSpokenSentences();
    context.setForeground(false);
    host.requestApproval('backend');
    host.resolveApproval('approval-1', { state: 'approved' });
    expect(listTexts(notifications)).toEqual(['backend: Waiting for your approval']);
    host.resolveApproval('approval-2', { state: 'approved' });
    expect(notifications.size).toBe(0);
  });

  test('open their session, announce its request and end a pause, but decide nothing', async () => {
    const context = await startTestDialogue();
    const { host, notifications, dialogue, ports, getStatus, sayAndWait } = context;
    await sayAndWait('pause listening');
    context.setForeground(false);
    host.requestApproval('docs');
    const [{ session }] = notifications;
    dialogue.dispatch({ type: 'notificationOpened', session });
    context.setForeground(true);

    expect(ports.screen.showSession).toHaveBeenCalledWith(expect.objectContaining(session));
    expect((await context.waitForSpokenSentences()).at(-1)).toBe(DECISION_PROMPT);
    expect(getStatus()).toMatchObject({
      availability: { status: 'ready' },
      isListeningPaused: false,
    });
    expect(notifications.size).toBe(0);
    expect(host.getRequests('approval.decide')).toEqual([]);
    expect(await sayAndWait('approve')).toEqual(['Approved.']);
  });
});

describe('media buttons', () => {
  test('pause, continue and skip on a locked phone', async () => {
    const { host, speech, waitForSpokenSentences } = await startLockedPhone();
    host.finishTurn('backend', 'First. Second. Third.');
    host.finishTurn('docs', 'Done.');
    await vi.advanceTimersByTimeAsync(1500);
    speech.media.pressButton('toggle');
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await waitForSpokenSentences()).toEqual(['First.', 'Second.']);

    speech.media.pressButton('toggle');
    await vi.advanceTimersByTimeAsync(500);
    speech.media.pressButton('skip');
    expect(await waitForSpokenSentences()).toEqual(['Second.', 'docs finished: Done.']);
  });

  test('do not skip a result that waits for a headset', async () => {
    const { host, speech, waitForSpokenSentences } = await startLockedPhone({}, 'loudspeaker');
    host.finishTurn('backend', 'All tests pass.');
    await waitForSpokenSentences();
    speech.media.pressButton('skip');
    speech.media.setAudioRoute('headset');
    expect(await waitForSpokenSentences()).toEqual(['All tests pass.']);
  });

  test('neither decide nor skip an approval, and a paused one must be heard again', async () => {
    const { host, speech, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.requestApproval('backend');
    await vi.advanceTimersByTimeAsync(100);
    speech.media.pressButton('skip');
    speech.media.pressButton('play');
    speech.media.pressButton('toggle');
    expect(await waitForSpokenSentences()).toHaveLength(1);

    speech.media.pressButton('toggle');
    expect((await waitForSpokenSentences()).at(-1)).toBe(DECISION_PROMPT);
    for (const button of ['toggle', 'play', 'skip']) speech.media.pressButton(button);
    expect(host.getRequests('approval.decide')).toEqual([]);
    expect(await sayAndWait('reject')).toEqual(['Rejected.']);
  });

  test('stay with other apps when turned off', async () => {
    const { host, speech } = await startTestDialogue({ mediaButtons: false });
    host.finishTurn('backend', 'Done.');
    await vi.advanceTimersByTimeAsync(100);
    expect(speech.media.hasSession()).toBe(false);
  });
});

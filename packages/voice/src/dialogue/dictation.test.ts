import { describe, expect, test, vi } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

describe('an unfinished sentence', () => {
  test('holds readouts, and is sent with the words that follow', async () => {
    const { host, speech, say, getSentTexts } = await startTestDialogue();
    await say('Rename the parser and.');
    host.finishTurn('docs', 'Done.');
    await vi.advanceTimersByTimeAsync(2800);
    expect(speech.speaker.sounds).toEqual([]);
    await say('update the imports.', 2000);
    expect(getSentTexts()).toEqual(['Rename the parser and update the imports.']);
  });

  test('is sent as it is after 3 s', async () => {
    const { say, getSentTexts } = await startTestDialogue();
    await say('Rename the parser and');
    await vi.advanceTimersByTimeAsync(2900);
    expect(getSentTexts()).toEqual([]);
    await vi.advanceTimersByTimeAsync(100);
    expect(getSentTexts()).toEqual(['Rename the parser and']);
  });

  test.each([
    ['Scratch that.', undefined, 0],
    ['Wait, stop!', 'Delete the', 1],
  ])('is not sent after %j', async (text, draft, cancellationCount) => {
    const { host, say, getSentTexts } = await startTestDialogue();
    await say('Delete the');
    await say(text);
    await vi.advanceTimersByTimeAsync(5000);
    expect(getSentTexts()).toEqual([]);
    expect(host.drafts.texts.getState().get('backend')).toBe(draft);
    expect(host.getRequests('session.cancel')).toHaveLength(cancellationCount);
  });
});

describe('dictation', () => {
  test('collects all speech in the draft, and holds readouts until it is sent', async () => {
    const { host, sayAndWait, getSentTexts } = await startTestDialogue();
    await sayAndWait('Start dictation.');
    host.finishTurn('backend', 'Done.');
    for (const text of ['Add a retry option.', 'Stop.', 'Approve.']) {
      expect(await sayAndWait(text)).toEqual([]);
      await vi.advanceTimersByTimeAsync(30_000);
    }
    expect(await sayAndWait('Send that.')).toEqual(['Done.']);
    expect(getSentTexts()).toEqual(['Add a retry option. Stop. Approve.']);
  });

  test.each([
    ['And add a test. Send that.', ['Add a retry option. And add a test.']],
    ['Build the email. Send it.', []],
    ['If it is empty, send that.', []],
  ])('after %j sends %j', async (text, expectedTexts) => {
    const { sayAndWait, getSentTexts, getStatus } = await startTestDialogue();
    for (const utterance of ['Start dictation.', 'Add a retry option.', text])
      await sayAndWait(utterance);
    expect(getSentTexts()).toEqual(expectedTexts);
    expect(getStatus().isDictating).toBe(expectedTexts.length === 0);
  });

  test('takes back one utterance for each "scratch that", and reads the rest back', async () => {
    const { sayAndWait } = await startTestDialogue();
    for (const text of [
      'Start dictation.',
      'One.',
      'Two.',
      'Three.',
      'Scratch that.',
      'Scratch that.',
    ])
      await sayAndWait(text);
    expect(await sayAndWait('Read that back.')).toEqual(['I heard: One.']);
  });

  test('leaves the earlier draft when it is cancelled', async () => {
    const { host, sayAndWait, getSentTexts } = await startTestDialogue();
    host.drafts.setDraft('backend', 'Typed text.');
    for (const text of ['Start dictation.', 'Spoken text.', 'Cancel dictation.', 'Run the tests.'])
      await sayAndWait(text);
    expect(host.drafts.texts.getState().get('backend')).toBe('Typed text.');
    expect(getSentTexts()).toEqual(['Run the tests.']);
  });
});

describe('a touch during speech', () => {
  test('on Stop moves an unfinished sentence to the draft', async () => {
    const { dialogue, host, say, waitForSpokenSentences, getSentTexts } = await startTestDialogue();
    await say('Delete the');
    dialogue.dispatch({ type: 'stopAgentPressed' });
    expect(await waitForSpokenSentences()).toContain('What you were saying is in the draft.');
    await vi.advanceTimersByTimeAsync(5000);
    expect(getSentTexts()).toEqual([]);
    expect(host.drafts.texts.getState().get('backend')).toBe('Delete the');
  });

  test('on Stop moves the rest of an unfinished sentence to the draft too', async () => {
    const { dialogue, host, say } = await startTestDialogue();
    await say('Fix the test and');
    setTimeout(() => dialogue.dispatch({ type: 'stopAgentPressed' }), 1000);
    await say('resume the queue.', 2000);
    expect(host.drafts.texts.getState().get('backend')).toBe('Fix the test and resume the queue.');
  });

  test('on another session leaves the dictated words in the draft', async () => {
    const { host, say, sayAndWait, showSession, getSentTexts } = await startTestDialogue();
    await sayAndWait('Start dictation.');
    setTimeout(() => showSession('docs'), 1000);
    await say('Delete the cache.', 2000);
    expect(getSentTexts()).toEqual([]);
    expect(host.drafts.texts.getState().get('backend')).toBe('Delete the cache.');
  });

  test('on another session keeps "start dictation" from starting there', async () => {
    const { say, showSession, getStatus } = await startTestDialogue();
    setTimeout(() => showSession('docs'), 500);
    await say('Start dictation.');
    expect(getStatus().isDictating).toBe(false);
  });

  test('on another session cancels a doubtful command audibly', async () => {
    const { sayAndWait, showSession } = await startTestDialogue();
    setTimeout(() => showSession('docs'), 500);
    expect(await sayAndWait('Next one.')).toEqual(['Cancelled.']);
  });

  test('that ends a pause sends none of the speech', async () => {
    const { dialogue, say, sayAndWait, getSentTexts } = await startTestDialogue();
    await sayAndWait('Pause listening.');
    setTimeout(() => dialogue.dispatch({ type: 'listeningResumed' }), 1000);
    await say('A large coffee, please.', 2000);
    expect(getSentTexts()).toEqual([]);
  });
});

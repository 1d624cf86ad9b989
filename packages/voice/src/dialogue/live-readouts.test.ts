import { expect, test } from 'vitest';
import { createCommandFields } from '../../../../dev/voice/records.ts';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

test.each([
  ['is decided', (host) => host.resolveApproval('approval-1', { state: 'approved' })],
  ['loses its session', (host) => host.emit({ type: 'session.removed', sessionId: 'docs' })],
])(
  'omits an approval that %s before the list on return reaches it',
  async (_description, change) => {
    const { host, setForeground, waitForSpokenSentences } = await startTestDialogue();
    setForeground(false);
    host.requestApproval('docs');
    setForeground(true);
    change(host);
    expect(await waitForSpokenSentences()).toEqual([]);
  },
);

test('resumes a paused status with the current state', async () => {
  const { dialogue, host, say, sayAndWait, waitForSpokenSentences } = await startTestDialogue();
  await say('Status.');
  dialogue.dispatch({ type: 'stopSpeakingPressed' });
  expect(await waitForSpokenSentences()).toEqual(['backend is idle.']);
  host.startTurn('backend');
  expect(await sayAndWait('Keep reading.')).toEqual([expect.stringMatching(/^backend is working/)]);
});

test.each(['Why is that needed?', 'Read the command.'])(
  'ends its answer to %j when the approval is decided elsewhere',
  async (text) => {
    const { host, say, getStatus } = await startTestDialogue();
    host.requestApproval('backend', createCommandFields('npm test'));
    await say(text);
    expect(getStatus().sentence).not.toBe('');
    host.resolveApproval('approval-1', { state: 'approved' });
    expect(getStatus().sentence).toBe('');
  },
);

test('does not report a lost connection that returned in the background', async () => {
  const { host, setForeground, waitForSpokenSentences } = await startTestDialogue();
  host.setConnected(false);
  setForeground(false);
  await waitForSpokenSentences();
  host.setConnected(true);
  setForeground(true);
  expect(await waitForSpokenSentences()).toEqual([]);
});

test('bounds the facts that accumulate in the background', async () => {
  const { host, speech, setForeground, waitForSpokenSentences } = await startTestDialogue();
  speech.configure({ sentenceDurationMs: 10 });
  setForeground(false);
  for (let index = 0; index < 200; index++) {
    host.startTurn('backend');
    host.endTurn('backend', { notice: `Notice ${index}.` });
  }
  setForeground(true);
  const sentences = await waitForSpokenSentences();
  expect(sentences.length).toBeLessThanOrEqual(50);
  expect(sentences.at(-1)).toBe('Notice 199.');
});

import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { startTestConversation } from '../../../../dev/voice/test-conversation.ts';

const ANNOUNCEMENT = [
  'backend wants to edit parser.ts: 1 line added, 1 removed.',
  'Approve or reject this request?',
];

async function hearApproval(changes) {
  const testConversation = await startTestConversation();
  testConversation.host.requestApproval('backend', changes);
  return { ...testConversation, announcement: await testConversation.hearSentences() };
}

test.each([
  ['Approve.', true, 'Approved.', ['approved']],
  ['Reject!', false, 'Rejected.', []],
])('%j decides the announced approval', async (text, approved, confirmation, sounds) => {
  const { host, speech, announcement, sayAndHear, getSentTexts } = await hearApproval();
  expect(announcement).toEqual(ANNOUNCEMENT);
  expect(speech.microphone.getCaptureHints().expectsDecision).toBe(true);
  expect(await sayAndHear(text)).toEqual([confirmation]);
  expect(host.getRequests('approval.decide')).toEqual([{ id: 'approval-1', approved }]);
  expect(speech.speaker.sounds).toEqual(sounds);
  expect(speech.microphone.getCaptureHints().expectsDecision).toBe(false);
  expect(getSentTexts()).toEqual([]);
});

test('says "Approved" only after the ack, and before the next announcement', async () => {
  const { host, sayAndHear, hearSentences } = await hearApproval();
  const ack = Promise.withResolvers();
  host.setResponder('approval.decide', () => ack.promise);
  host.requestApproval('backend');
  expect(await sayAndHear('approve')).toEqual([]);
  host.resolveApproval('approval-1', { state: 'approved' });
  ack.resolve({ state: 'approved' });
  expect(await hearSentences()).toEqual(['Approved.', ...ANNOUNCEMENT]);
});

test('reports a failed decision and accepts it again', async () => {
  const { host, sayAndHear, hearSentences } = await hearApproval();
  host.setConnected(false);
  await hearSentences();
  expect(await sayAndHear('approve')).toEqual([expect.stringContaining('offline')]);
  host.setConnected(true);
  await hearSentences();
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(await sayAndHear('approve')).toEqual(['Approved.']);
});

test('sends other speech as chat, marked with the pending approval', async () => {
  const { host, sayAndHear } = await hearApproval();
  expect(await sayAndHear("Don't approve.")).toEqual(['The approval is still waiting.']);
  expect(host.getRequests('user.message')).toMatchObject([
    { text: "Don't approve.", pendingApprovalId: 'approval-1' },
  ]);
  expect(host.getRequests('approval.decide')).toEqual([]);
});

test.each([
  ['A4a', 'rename the parser module and update the imports', 4000, 2000],
  // The scripted speech begins with the next frame, 50 ms after the call.
  ['A4b', 'approve', 400, 150],
])(
  '%s: sends %j as chat when the approval arrives during it',
  async (_, text, durationMs, delayMs) => {
    const { host, say, hearSentences, getSentTexts } = await startTestConversation();
    setTimeout(() => host.requestApproval('backend'), delayMs);
    await say(text, durationMs);
    expect(getSentTexts()).toEqual([text]);
    expect(await hearSentences()).toEqual(ANNOUNCEMENT);
    expect(host.getRequests('approval.decide')).toEqual([]);
  },
);

test('never decides an approval that replaces the announced one at any time in the utterance', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 151, max: 1390 }),
      fc.boolean(),
      async (delayMs, readouts) => {
        const { conversation, host, settings, say } = await hearApproval();
        settings.setState({ readouts });
        host.requestApproval('backend');
        setTimeout(() => host.resolveApproval('approval-1', { state: 'approved' }), delayMs);
        await say('approve');
        conversation.dispose();
        expect(host.getRequests('approval.decide')).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('decides nothing on speech that was in progress when the microphone opened', async () => {
  const { host, speech, hearSentences, sayAndHear } = await hearApproval();
  await Promise.all([
    speech.microphone.continueSpeech('approve'),
    vi.advanceTimersByTimeAsync(1400),
  ]);
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(await hearSentences()).toEqual([
    'Please wait a moment before you answer.',
    'The approval is still waiting.',
  ]);
  expect(await sayAndHear('approve')).toEqual(['Approved.']);
});

test('decides nothing while the sheet is closed, and opens it again', async () => {
  const { host, dismissSheet, sayAndHear } = await hearApproval();
  dismissSheet();
  expect(await sayAndHear('approve')).toEqual(ANNOUNCEMENT);
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(await sayAndHear('approve')).toEqual(['Approved.']);
});

test("does not decide another session's approval", async () => {
  const { host, hearSentences, sayAndHear, getSentTexts } = await startTestConversation();
  host.requestApproval('docs');
  expect(await hearSentences()).toEqual(['docs is waiting for an approval.']);
  await sayAndHear('approve');
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(getSentTexts()).toEqual(['approve']);
});

test('accepts a decision after a tap has stopped the announcement', async () => {
  const { conversation, host, sayAndHear } = await startTestConversation();
  host.requestApproval('backend');
  conversation.stopSpeaking();
  expect(await sayAndHear('approve')).toEqual([ANNOUNCEMENT[0], 'Approved.']);
});

test('repeats a failed announcement once', async () => {
  const { host, speech, hearSentences } = await startTestConversation();
  speech.configure({ sentenceResult: 'failed' });
  host.requestApproval('backend');
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await hearSentences()).toEqual([...ANNOUNCEMENT, ...ANNOUNCEMENT]);
});

test('accepts a decision on a device without an offline voice', async () => {
  const { host, speech, say, getStatus } = await startTestConversation();
  speech.configure({ voices: [] });
  host.requestApproval('backend');
  await say('approve');
  expect(getStatus().hasOfflineVoice).toBe(false);
  expect(host.getRequests('approval.decide')).toHaveLength(1);
});

test('reads the rest of a shortened command on the first "approve"', async () => {
  const command = `echo ${'harmless '.repeat(30)}&& rm -rf ~`;
  const { host, announcement, sayAndHear } = await hearApproval({
    kind: 'command',
    files: [],
    command,
  });
  expect(announcement.join(' ')).not.toContain('tilde');
  expect((await sayAndHear('approve')).join(' ')).toContain('and then rm dash rf tilde');
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(await sayAndHear('approve')).toEqual(['Approved.']);
});

test('says why an approval expired, and stops its announcement', async () => {
  const { host, hearSentences } = await startTestConversation();
  host.requestApproval('backend');
  host.resolveApproval('approval-1', { state: 'expired', expiryReason: 'withdrawn' });
  expect(await hearSentences()).toEqual([ANNOUNCEMENT[0], 'The request was withdrawn.']);
});

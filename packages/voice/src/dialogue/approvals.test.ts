import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createCommandFields } from '../../../../dev/voice/records.ts';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

const ANNOUNCEMENT = [
  'backend wants to edit parser.ts: 1 line added, 1 removed.',
  'Approve or reject this?',
];

const REPEATED_ANNOUNCEMENT = ['Edit parser.ts: 1 line added, 1 removed.', ANNOUNCEMENT[1]];
const DECISION_HINT = 'Say approve or reject to decide.';

async function startWithApproval(changes) {
  const testDialogue = await startTestDialogue();
  testDialogue.host.requestApproval('backend', changes);
  return { ...testDialogue, announcement: await testDialogue.waitForSpokenSentences() };
}

test.each([
  ['Approve.', true, 'Approved.', ['approved']],
  ['Reject!', false, 'Rejected.', []],
])('%j decides the announced approval', async (text, approved, confirmation, sounds) => {
  const { host, speech, announcement, sayAndWait, getSentTexts } = await startWithApproval();
  expect(announcement).toEqual(ANNOUNCEMENT);
  expect(speech.microphone.getCaptureHints().expectsDecision).toBe(true);
  expect(await sayAndWait(text)).toEqual([confirmation]);
  expect(host.getRequests('approval.decide')).toEqual([{ id: 'approval-1', approved }]);
  expect(speech.speaker.sounds).toEqual(sounds);
  expect(speech.microphone.getCaptureHints().expectsDecision).toBe(false);
  expect(getSentTexts()).toEqual([]);
});

test('says "Approved" only after the ack, and before the next announcement', async () => {
  const { host, sayAndWait, waitForSpokenSentences } = await startWithApproval();
  const ack = Promise.withResolvers();
  host.setResponder('approval.decide', () => ack.promise);
  host.requestApproval('backend');
  expect(await sayAndWait('approve')).toEqual([]);
  host.resolveApproval('approval-1', { state: 'approved' });
  ack.resolve({ state: 'approved' });
  expect(await waitForSpokenSentences()).toEqual(['Approved.', ...REPEATED_ANNOUNCEMENT]);
});

test('reports a failed decision and accepts it again', async () => {
  const { host, sayAndWait, waitForSpokenSentences } = await startWithApproval();
  host.setConnected(false);
  await waitForSpokenSentences();
  expect(await sayAndWait('approve')).toEqual([expect.stringContaining('offline')]);
  host.setConnected(true);
  await waitForSpokenSentences();
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(await sayAndWait('approve')).toEqual(['Approved.']);
});

test('sends other speech as chat, marked with the pending approval', async () => {
  const { host, sayAndWait } = await startWithApproval();
  expect(await sayAndWait("Don't approve.")).toEqual([
    'The approval is still waiting.',
    DECISION_HINT,
  ]);
  expect(host.getRequests('user.message')).toMatchObject([
    { text: "Don't approve.", pendingApprovalId: 'approval-1' },
  ]);
  expect(host.getRequests('approval.decide')).toEqual([]);
});

test.each([
  ['rename the parser module and update the imports', 4000, 2000],
  // The scripted speech begins with the next frame, 50 ms after the call.
  ['approve', 400, 150],
])('sends %j as chat when the approval arrives during it', async (text, durationMs, delayMs) => {
  const { host, say, waitForSpokenSentences, getSentTexts } = await startTestDialogue();
  setTimeout(() => host.requestApproval('backend'), delayMs);
  await say(text, durationMs);
  expect(getSentTexts()).toEqual([text]);
  expect(await waitForSpokenSentences()).toEqual(ANNOUNCEMENT);
  expect(host.getRequests('approval.decide')).toEqual([]);
});

test('never decides an approval that replaces the announced one at any time in the utterance', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 151, max: 1390 }),
      fc.boolean(),
      async (delayMs, readouts) => {
        const { dialogue, host, settings, say } = await startWithApproval();
        settings.setState({ readouts });
        host.requestApproval('backend');
        setTimeout(() => host.resolveApproval('approval-1', { state: 'approved' }), delayMs);
        await say('approve');
        dialogue.dispose();
        expect(host.getRequests('approval.decide')).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('decides nothing on speech that was in progress when the microphone opened', async () => {
  const { host, speech, waitForSpokenSentences, sayAndWait } = await startWithApproval();
  await Promise.all([
    speech.microphone.continueSpeech('approve'),
    vi.advanceTimersByTimeAsync(1400),
  ]);
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(await waitForSpokenSentences()).toEqual([
    'Please wait a moment before you answer.',
    DECISION_HINT,
  ]);
  expect(await sayAndWait('approve')).toEqual(['Approved.']);
});

test('decides nothing while the sheet is closed, and opens it again', async () => {
  const { dialogue, host, sayAndWait } = await startWithApproval();
  dialogue.dispatch({ type: 'requestDismissed' });
  expect(await sayAndWait('approve')).toEqual(['Nothing was decided.', ...REPEATED_ANNOUNCEMENT]);
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(await sayAndWait('approve')).toEqual(['Approved.']);
});

test('completes each sentence once when two sessions request an approval at once', async () => {
  const { host, speech, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  host.requestApproval('backend');
  host.requestApproval('docs');
  await vi.advanceTimersByTimeAsync(0);
  // The chime has replaced the first sentence before that was audible.
  expect(speech.speaker.sounds).toEqual(['chime']);
  speech.speaker.sentences.length = 0;
  expect(await waitForSpokenSentences()).toEqual([
    'docs is waiting for an approval.',
    ...ANNOUNCEMENT,
  ]);
  expect(await sayAndWait('approve')).toEqual(['Approved.']);
});

test('names the focused session if the confirmation of a switch to it was stopped', async () => {
  const { dialogue, host, say, waitForSpokenSentences } = await startTestDialogue();
  host.requestApproval('docs');
  await waitForSpokenSentences();
  await say('Switch to backend.');
  dialogue.dispatch({ type: 'stopSpeakingPressed' });
  await waitForSpokenSentences();
  host.requestApproval('backend');
  expect(await waitForSpokenSentences()).toEqual(ANNOUNCEMENT);
});

test("offers another session's approval instead of deciding it", async () => {
  const { host, waitForSpokenSentences, sayAndWait, getSentTexts } = await startTestDialogue();
  host.requestApproval('docs');
  expect(await waitForSpokenSentences()).toEqual(['docs is waiting for an approval.']);
  expect(await sayAndWait('approve')).toContain('Switch to docs to hear its request?');
  expect(await sayAndWait('Yes.')).toEqual(['Switched to docs.', ...REPEATED_ANNOUNCEMENT]);
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(getSentTexts()).toEqual([]);
});

test.each([
  ['requests an approval', ({ host }) => host.requestApproval('docs')],
  ['finishes', ({ host }) => host.finishTurn('docs', 'Shall I publish it?')],
])('announces the request again after another session %s', async (_description, nameSession) => {
  const testDialogue = await startWithApproval();
  const { host, waitForSpokenSentences, sayAndWait } = testDialogue;
  nameSession(testDialogue);
  await waitForSpokenSentences();
  expect((await sayAndWait('approve')).slice(-2)).toEqual(ANNOUNCEMENT);
  expect(host.getRequests('approval.decide')).toEqual([]);
  await sayAndWait('approve');
  expect(host.getRequests('approval.decide')).toEqual([{ id: 'approval-1', approved: true }]);
});

test('decides nothing after a tap has stopped the announcement', async () => {
  const { dialogue, host, sayAndWait } = await startTestDialogue();
  host.requestApproval('backend');
  dialogue.dispatch({ type: 'stopSpeakingPressed' });
  expect(await sayAndWait('approve')).toEqual([
    ANNOUNCEMENT[0],
    'Nothing was decided.',
    ...ANNOUNCEMENT,
  ]);
});

test('decides nothing after the synthesizer has failed on the announcement', async () => {
  const { host, speech, sayAndWait } = await startTestDialogue();
  speech.configure({ sentenceResult: 'failed' });
  host.requestApproval('backend');
  await vi.advanceTimersByTimeAsync(60_000);
  speech.configure({ sentenceResult: 'completed' });
  expect((await sayAndWait('approve')).slice(-2)).toEqual(ANNOUNCEMENT);
  expect(host.getRequests('approval.decide')).toEqual([]);
});

test.each([
  ['Yes.', [{ id: 'approval-1', approved: true }]],
  ['No.', []],
])('confirms an uncertain "approve", and %j then sends %j', async (answer, expected) => {
  const { host, speech, waitForSpokenSentences, sayAndWait, getSentTexts } =
    await startWithApproval();
  for (const text of ['Approve.', 'Yes.']) {
    await Promise.all([speech.microphone.sayUnclearly(text), vi.advanceTimersByTimeAsync(1600)]);
    expect(await waitForSpokenSentences()).toEqual(['Did you say approve?', 'Yes or no?']);
  }
  await sayAndWait(answer);
  expect(host.getRequests('approval.decide')).toEqual(expected);
  expect(getSentTexts()).toEqual([]);
});

test('joins "approve" to an unfinished sentence instead of deciding', async () => {
  const { host, say, getSentTexts } = await startWithApproval();
  await say('It is too early to');
  await say('approve');
  expect(host.getRequests('approval.decide')).toEqual([]);
  expect(getSentTexts()).toEqual(['It is too early to approve']);
});

test('accepts a decision on a device without an offline voice', async () => {
  const { host, speech, say, getStatus } = await startTestDialogue();
  speech.configure({ voices: [] });
  host.requestApproval('backend');
  await say('approve');
  expect(getStatus().hasOfflineVoice).toBe(false);
  expect(host.getRequests('approval.decide')).toHaveLength(1);
});

test('reads the explanation before the request, also when the user speaks in its listening interval', async () => {
  const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  host.streamReply('backend', `${'I checked. '.repeat(20)}It permanently deletes all rows.`);
  host.requestApproval('backend', createCommandFields('npm run migrate'));
  await waitForSpokenSentences();
  expect((await sayAndWait('approve')).join(' ')).toMatch(
    /^Nothing was decided. It permanently deletes.*migrate.*Approve or reject/,
  );
  expect(host.getRequests('approval.decide')).toEqual([]);
});

test('says why an approval expired, and stops its announcement', async () => {
  const { host, waitForSpokenSentences } = await startTestDialogue();
  host.requestApproval('backend');
  host.resolveApproval('approval-1', { state: 'expired', expiryReason: 'withdrawn' });
  expect(await waitForSpokenSentences()).toEqual([ANNOUNCEMENT[0], 'The request was withdrawn.']);
});

test('says nothing when an approval expires that was not presented', async () => {
  const { host, waitForSpokenSentences } = await startWithApproval();
  host.requestApproval('backend');
  host.resolveApproval('approval-2', { state: 'expired', expiryReason: 'withdrawn' });
  expect(await waitForSpokenSentences()).toEqual([]);
});

test("repeats the app's own question when it is answered with a decision word", async () => {
  const { host, sayAndWait } = await startWithApproval();
  const question = await sayAndWait('Clear session.');
  expect(await sayAndWait('Approve.')).toEqual(question);
  expect(host.getRequests('approval.decide')).toEqual([]);
});

test('closes the sheet while a decision awaits its ack, and announces it again after a failure', async () => {
  const { dialogue, host, getStatus, sayAndWait } = await startWithApproval();
  const ack = Promise.withResolvers();
  host.setResponder('approval.decide', () => ack.promise);
  await sayAndWait('Approve.');
  dialogue.dispatch({ type: 'requestDismissed' });
  expect(getStatus().request.isDismissed).toBe(true);
  ack.reject(new Error('no ack'));
  expect(await sayAndWait('Approve.')).toContain('Nothing was decided.');
});

test('reads each of two pending approvals after its own explanation', async () => {
  const { host, showSession, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  for (const text of ['This drops the table.', 'This is harmless.']) {
    host.streamReply('docs', text);
    host.requestApproval('docs');
  }
  await waitForSpokenSentences();
  showSession('docs');
  expect(await waitForSpokenSentences()).toEqual([
    'This drops the table.',
    ...REPEATED_ANNOUNCEMENT,
  ]);
  expect(await sayAndWait('Reject.')).toEqual([
    'Rejected.',
    'This is harmless.',
    ...REPEATED_ANNOUNCEMENT,
  ]);
});

test('says that the explanation is missing, and announces the approval again once it loads', async () => {
  const { host, showSession, waitForSpokenSentences } = await startTestDialogue();
  host.streamReply('docs', 'This drops the table.');
  host.requestApproval('docs');
  host.setConnected(false);
  await waitForSpokenSentences();
  showSession('docs');
  expect(await waitForSpokenSentences()).toContain(
    'I could not load what the agent wrote before this.',
  );
  host.setConnected(true);
  expect((await waitForSpokenSentences()).slice(1)).toEqual([
    'This drops the table.',
    ...REPEATED_ANNOUNCEMENT,
  ]);
});

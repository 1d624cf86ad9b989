import { describe, expect, test } from 'vitest';
import { createCommandFields } from '../../../../dev/voice/records.ts';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

const EDIT_OFFER = { scope: { kind: 'edits' }, letsAgentRunOwnCode: false };
const EDIT_FIELDS = { grantOffers: { edits: EDIT_OFFER, command: EDIT_OFFER } };
const DECISION_PROMPT = 'Approve or reject this?';

describe('grants', () => {
  test.each([
    [['Approve.'], { approved: true, grantKind: 'edits' }],
    [['Reject.'], { approved: false }],
    [['Scratch that.', 'Approve.'], { approved: true }],
  ])('"allow edits" states the scope, and %j then sends %j', async (texts, decision) => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.requestApproval('backend', EDIT_FIELDS);
    await waitForSpokenSentences();
    expect(await sayAndWait('Allow edits.')).toEqual([
      expect.stringMatching(/edit/i),
      DECISION_PROMPT,
    ]);
    expect(host.getRequests('approval.decide')).toEqual([]);
    for (const text of texts) await sayAndWait(text);
    expect(host.getRequests('approval.decide')).toEqual([{ id: 'approval-1', ...decision }]);
  });

  test('states the scope again when it widens before the decision', async () => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.requestApproval('backend', EDIT_FIELDS);
    await sayAndWait('Allow edits.');
    const offer = { ...EDIT_OFFER, letsAgentRunOwnCode: true };
    const grantOffers = { edits: offer, command: offer };
    host.emit({
      type: 'grant.offers',
      sessionId: 'backend',
      approvalId: 'approval-1',
      grantOffers,
    });
    expect(await waitForSpokenSentences()).toContain('The agent can then run code it wrote.');
  });

  test('"allow edits" opens a sheet of its own while a decision awaits its ack', async () => {
    const { host, say } = await startTestDialogue();
    host.requestApproval('backend', EDIT_FIELDS);
    host.setResponder('approval.decide', () => Promise.withResolvers().promise);
    await say('Approve.');
    await say('Allow edits.');
    expect(host.getRequests('grant.request')).toHaveLength(1);
  });

  test('a refusal is spoken, and leaves the request open for one decision', async () => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    const offer = { refusal: 'A deletion always asks.' };
    host.requestApproval('backend', {
      ...createCommandFields('rm a.ts'),
      grantOffers: { edits: offer, command: offer },
    });
    await waitForSpokenSentences();
    expect(await sayAndWait('Always allow this.')).toEqual([offer.refusal]);
    await sayAndWait('Approve.');
    expect(host.getRequests('approval.decide')).toEqual([{ id: 'approval-1', approved: true }]);
  });

  test.each([
    ['Default', /asks before/],
    [null, /may act without asking/],
  ])('"ask me again" revokes them, and reports the asking mode %j', async (modeName, pattern) => {
    const { host, sayAndWait } = await startTestDialogue();
    host.setResponder('controls.selectMode', () => ({ modeName }));
    expect(await sayAndWait('Ask me again.')).toEqual([expect.stringMatching(pattern)]);
    expect(host.getRequests('grant.revoke')).toEqual([{ sessionId: 'backend' }]);
  });
});

describe('"undo that"', () => {
  const plan = {
    id: 'plan',
    restoredPaths: ['src/parser.ts', 'notes.md'],
    deletedPaths: ['src/new.ts'],
    unexplainedPaths: ['notes.md'],
    keptFiles: [{ path: 'README.md', reason: 'changedSince' }],
    irreversibleActions: ['a commit'],
  };

  test.each([
    ['Yes, undo it.', 'Undid the changes to 3 files.', [{ sessionId: 'backend', planId: 'plan' }]],
    ['No.', 'Cancelled.', []],
  ])('names the files, and answers %j with %j', async (answer, confirmation, restores) => {
    const { host, sayAndWait } = await startTestDialogue();
    host.setResponder('checkpoint.plan', () => ({ plan }));
    host.setResponder('checkpoint.restore', () => plan);
    expect((await sayAndWait('Undo that.')).join(' ')).toMatch(
      /restores parser.ts and notes.md.*deletes new.ts.*notes.md, so it may be yours.*Kept.*README.md.*cannot take back a commit.*Yes or no\?$/,
    );
    expect(await sayAndWait(answer)).toEqual([confirmation]);
    expect(host.getRequests('checkpoint.restore')).toEqual(restores);
  });
});

test('says once why consecutive turns have no checkpoint, and again after one that had', async () => {
  const { host, waitForSpokenSentences } = await startTestDialogue();
  const cause = 'The disk is full.';
  for (const checkpointFailure of [cause, cause, null, cause]) {
    host.startTurn('backend');
    const turn = { ...host.stores.turns.getState().get('backend'), checkpointFailure };
    host.emit({ type: 'turn.update', sessionId: 'backend', turn });
    host.endTurn('backend');
  }
  expect(await waitForSpokenSentences()).toEqual([cause, cause]);
});

import { expect, test } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';
import { matchCommand } from '../intents/match-command.ts';

const PLAN = {
  action: 'merge',
  source: 'backend-3fa2b1',
  target: 'main',
  commitCount: 2,
  uncommittedFileCount: 0,
  uncommittedPaths: [],
  commitMessage: 'backend',
  revision: 'first',
};

async function startBranchTest(planChanges = {}) {
  const dialogue = await startTestDialogue();
  const { host } = dialogue;
  function updateOperation(state, text, changes = {}) {
    const fields = {
      id: 'operation',
      sessionId: 'backend',
      kind: 'merge',
      output: '',
      startedAt: 0,
    };
    const operation = { ...fields, state, text, ...changes };
    host.emit({ type: 'gitOperation.update', sessionId: operation.sessionId, operation });
  }
  host.setResponder('branch.plan', ({ action }) => ({ plan: { ...PLAN, action, ...planChanges } }));
  host.setResponder('branch.start', () => updateOperation('running', 'Merging…'));
  return { ...dialogue, updateOperation };
}

test.each([
  ['New worktree called dark mode.', 'createWorktree'],
  ['Create a work tree named search', 'createWorktree'],
  ['Okay, merge this session please.', 'mergeSession'],
  ['Merge this branch into the base.', 'mergeSession'],
  ['Update from base.', 'updateFromBase'],
  ['Push this branch.', 'pushBranch'],
  ['Open a pull request for this session.', 'openPullRequest'],
  ['Merge this branch into staging.', undefined],
  ['Merge these two functions.', undefined],
  ['Commit and push.', undefined],
  ['Push this onto the stack.', undefined],
  ['Update the base class.', undefined],
])('matches %j as %s', (transcript, id) => {
  expect(matchCommand(transcript)?.id).toBe(id);
});

test('names the files that a merge commits, and reports success only after the outcome', async () => {
  const uncommittedPaths = ['src/a.ts', 'b.ts', 'c.ts', 'd.ts'];
  const { host, sayAndWait, updateOperation, waitForSpokenSentences } = await startBranchTest({
    uncommittedPaths,
    uncommittedFileCount: 30,
  });
  expect(await sayAndWait('Merge this session.')).toEqual([
    'Merge backend into main?',
    'That first commits a.ts, b.ts, c.ts and 27 more.',
    'Yes or no?',
  ]);
  expect(host.getRequests('branch.start')).toEqual([]);
  expect(await sayAndWait('Yes.')).toEqual(['Merging…']);
  expect(host.getRequests('branch.start')).toEqual([
    { sessionId: 'backend', action: 'merge', revision: 'first' },
  ]);
  updateOperation('succeeded', 'Merged into main.');
  expect(await waitForSpokenSentences()).toEqual(['Merged into main.']);
});

test('starts nothing after "no"', async () => {
  const { host, sayAndWait } = await startBranchTest({ source: 'main', target: 'origin' });
  expect(await sayAndWait('Push this branch.')).toContain('Push 2 commits of main to origin?');
  expect(await sayAndWait('No.')).toEqual(['Cancelled.']);
  expect(host.getRequests('branch.start')).toEqual([]);
});

test('does not report a failure when the ack is lost with the connection', async () => {
  const { host, sayAndWait } = await startBranchTest();
  host.setResponder('branch.start', () => {
    host.setConnected(false);
    throw new Error('the socket closed');
  });
  await sayAndWait('Merge this session.');
  expect((await sayAndWait('Yes.')).join(' ')).toContain(
    'If that has started, I will say how it ends.',
  );
});

test('offers a conflict to the agent', async () => {
  const { sayAndWait, updateOperation, waitForSpokenSentences, getSentTexts } =
    await startBranchTest();
  updateOperation('conflicted', 'It conflicts.', { agentPrompt: 'Merge main.' });
  expect(await waitForSpokenSentences()).toContain('Ask the agent to resolve the conflict?');
  await sayAndWait('Yes.');
  expect(getSentTexts()).toEqual(['Merge main.']);
});

test('asks nothing about a conflict of another session, or during another question', async () => {
  const { sayAndWait, updateOperation, waitForSpokenSentences, getSentTexts } =
    await startBranchTest();
  updateOperation('conflicted', 'It conflicts.', { sessionId: 'docs', agentPrompt: 'Merge main.' });
  expect(await waitForSpokenSentences()).toEqual(['docs: It conflicts.']);
  await sayAndWait('Clear session.');
  updateOperation('conflicted', 'It conflicts.', { agentPrompt: 'Merge main.' });
  expect(await waitForSpokenSentences()).not.toContain('Ask the agent to resolve the conflict?');
  expect(getSentTexts()).toEqual([]);
});

test('"status" includes unmerged and unpushed commits', async () => {
  const { host, sayAndWait } = await startBranchTest();
  host.updateSession('backend', {
    branch: 'work',
    baseBranch: 'main',
    unmergedCommitCount: 1,
    unpushedCommitCount: 3,
  });
  expect((await sayAndWait('Status.')).slice(-2)).toEqual([
    '1 commit not merged into main.',
    '3 commits not pushed.',
  ]);
});

test.each([
  ['Yes.', 'npm ci'],
  ['No.', ''],
])(
  'answers %j about an unconfirmed set-up command with setupCommand %j',
  async (answer, setupCommand) => {
    const { host, sayAndWait } = await startBranchTest();
    host.setResponder('worktree.getSetup', () => ({ command: 'npm ci', isConfirmed: false }));
    host.setResponder('session.create', ({ label }) => {
      host.updateSession(label);
      return { session: { id: label, label } };
    });
    expect(await sayAndWait('New worktree called search.')).toContain(
      'Run npm ci in each new worktree of this project?',
    );
    expect(await sayAndWait(answer)).toEqual([
      'Creating the worktree.',
      'Started the worktree search.',
    ]);
    expect(host.getRequests('session.create')).toEqual([
      { projectId: 'project', label: 'search', useWorktree: true, setupCommand },
    ]);
  },
);

test.each(['Cancel.', 'Never mind.'])(
  'creates no worktree when %j dismisses the set-up question',
  async (answer) => {
    const { host, sayAndWait } = await startBranchTest();
    host.setResponder('worktree.getSetup', () => ({ command: 'npm ci', isConfirmed: false }));
    await sayAndWait('New worktree called search.');
    expect(await sayAndWait(answer)).toEqual(['Cancelled.']);
    expect(host.getRequests('session.create')).toEqual([]);
  },
);

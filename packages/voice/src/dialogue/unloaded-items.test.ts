import { expect, test, vi } from 'vitest';
import { createApproval, createTurn } from '../../../../dev/voice/records.ts';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

const markUnloaded = (store, projectId = 'project') =>
  store.unloadedProjectIds.setState(new Set([projectId]), true);

test('"switch to" asks before it sends a name that may not have loaded, and finds it later', async () => {
  const { host, sayAndWait, getSentTexts } = await startTestDialogue();
  const { sessions } = host.stores;
  markUnloaded(sessions);
  host.updateSession('backend');
  expect(await sayAndWait('Switch to billing.')).toContain('Send that to the agent instead?');
  expect(getSentTexts()).toEqual([]);
  await sayAndWait('Yes.');
  expect(getSentTexts()).toEqual(['Switch to billing.']);

  const backend = sessions.getState().get('backend');
  const billing = { ...backend, id: 'billing', label: 'billing' };
  host.setResponder('session.list', () => ({ sessions: [backend, billing] }));
  sessions.openProject('project');
  expect(await sayAndWait('Switch to billing.')).toEqual(['Switched to billing.']);
});

test('reports no list as empty or complete before it has loaded', async () => {
  const { host, sayAndWait } = await startTestDialogue();
  markUnloaded(host.stores.tasks);
  markUnloaded(host.stores.sessions, 'archive');
  host.emit({ type: 'project.update', project: { id: 'archive', name: 'archive' } });
  host.updateSession('docs', { status: 'error' });
  expect(await sayAndWait('List tasks.')).toEqual(['The tasks have not loaded yet.']);
  expect(await sayAndWait('Open project archive.')).toEqual([
    'The sessions of archive have not loaded yet.',
  ]);
  expect(await sayAndWait('What needs me?')).toContain(
    'Older sessions are still loading, so there may be more.',
  );

  host.setResponder('task.list', () => ({ tasks: [] }));
  host.stores.tasks.openProject('project');
  expect(await sayAndWait('List tasks.')).toEqual(['There are no open tasks.']);
});

test('does not announce an old turn that loads late, but announces the next one', async () => {
  const { host, waitForSpokenSentences } = await startTestDialogue();
  host.updateSession('docs', { status: 'finished', unread: true, lastMessageAt: 1 });
  const turn = { ...createTurn('docs', 9), state: 'finished', summary: 'Old result.' };
  host.setResponder('session.get', () => ({ turn }));
  host.stores.openSession('docs');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(host.stores.turns.getState().get('docs')).toBe(turn);
  expect(await waitForSpokenSentences()).toEqual([]);

  host.finishTurn('docs', 'New result.');
  expect((await waitForSpokenSentences()).join()).toContain('New result.');
});

test('announces the request of a session that loads after it', async () => {
  const { host, waitForSpokenSentences } = await startTestDialogue();
  const approval = createApproval({ sessionId: 'billing' });
  host.emit({ type: 'approval.request', sessionId: 'billing', approval });
  host.updateSession('billing');
  expect(await waitForSpokenSentences()).toEqual(['billing is waiting for an approval.']);
});

test('gives the summary of a result that cannot be loaded, and reads the reply once it can', async () => {
  const { host, showSession, waitForSpokenSentences } = await startTestDialogue();
  host.finishTurn('docs', 'It builds. Should I push it?', { summary: 'It builds.' });
  host.setConnected(false);
  await waitForSpokenSentences();
  showSession('docs');
  expect(await waitForSpokenSentences()).toEqual(['docs finished: It builds.']);
  host.setConnected(true);
  expect((await waitForSpokenSentences()).slice(1)).toEqual(['It builds.', 'Should I push it?']);
});

test('does not report a failed load once the explanation has loaded', async () => {
  const { host, showSession, waitForSpokenSentences } = await startTestDialogue();
  host.streamReply('docs', 'This drops the table.');
  host.setConnected(false);
  showSession('docs');
  await waitForSpokenSentences();
  host.requestApproval('docs');
  host.setConnected(true);
  await vi.advanceTimersByTimeAsync(0);
  const [, ...sentences] = await waitForSpokenSentences();
  expect(sentences).toContain('This drops the table.');
  expect(sentences.join()).not.toContain('could not load');
});

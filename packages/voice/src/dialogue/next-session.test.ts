import { expect, test } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

test('"next session" opens unread sessions first, then visits the others in turn', async () => {
  const { host, getStatus, sayAndWait, waitForSpokenSentences } = await startTestDialogue();
  expect(await sayAndWait('Next session.')).toEqual(['No other session needs you.']);
  for (const id of ['api', 'cli', 'site'])
    host.updateSession(id, { status: 'error', unread: false });
  host.updateSession('docs', { status: 'finished', unread: true });
  await waitForSpokenSentences();

  const visitedIds = [];
  while (visitedIds.length < 5) {
    await sayAndWait('Next session.');
    visitedIds.push(getStatus().focus.session.sessionId);
    host.updateSession(visitedIds.at(-1), { unread: false });
  }

  expect(visitedIds).toEqual(['docs', 'api', 'cli', 'site', 'api']);
});

test('"next session" reads the request of the session before a word can decide it', async () => {
  const { host, sayAndWait, waitForSpokenSentences } = await startTestDialogue();
  host.startTurn('docs');
  host.requestApproval('docs');
  await waitForSpokenSentences();

  expect((await sayAndWait('Go to the next session.')).join(' ')).toMatch(
    /^Switched to docs\..*Approve or reject this\?$/,
  );
});

test('"status" includes the use of the context', async () => {
  const { host, sayAndWait } = await startTestDialogue();
  host.updateSession('backend', { contextPercent: 42 });

  expect(await sayAndWait('How full is the context?')).toContain('The context is 42 percent full.');
});

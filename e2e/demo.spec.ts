import { readTree } from '../dev/test-repository/read-tree.ts';
import { expect, test } from './fixtures/index.ts';

test('the demo task takes three spoken decisions, ends with a brief result and is undone', async ({
  companion,
  session,
  chat,
  speech,
}) => {
  const originalTree = readTree(session.workDir);
  companion.agent.setScript('', [{ type: 'demo' }]);

  await speech.say('Add a formatter.');
  await speech.waitForSentence('Approve or reject');
  await speech.say('Allow edits.');
  await speech.waitForSentence('Approve or reject');
  await speech.say('Approve.');
  for (let testRunIndex = 0; testRunIndex < 2; testRunIndex++) {
    await speech.waitForSentence('Approve or reject');
    await expect(chat.approvalSheet).toContainText('npm test');
    await speech.say('Approve.');
  }
  await speech.waitForSentence('8 files');
  const spokenText = (await speech.getSpokenTexts()).join(' ');
  expect(spokenText).toContain('All 5 tests pass.');
  expect(spokenText).not.toContain('Fractions of a second');
  await expect(chat.getBubbles('Agent').getByText('Fractions of a second')).toBeVisible();

  await speech.say('Undo that.');
  await speech.waitForSentence('Yes or no?');
  await speech.say('Yes.');
  await expect.poll(() => readTree(session.workDir)).toEqual(originalTree);
});

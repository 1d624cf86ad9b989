import { existsSync } from 'node:fs';
import {
  createCheckpointSession,
  createCommandStep,
  createEditStep,
} from '../dev/test-repository/checkpoint-session.ts';
import { createRepositoryDriver } from '../dev/test-repository/index.ts';
import { readTree } from '../dev/test-repository/read-tree.ts';
import { expect, test } from './fixtures/index.ts';

const DONE_STEP = { type: 'reply', text: 'Done.' };

test('undoes back to an earlier turn after showing the plan, and redoes it', async ({
  page,
  companion,
  session,
  chat,
}) => {
  const repository = createRepositoryDriver(session.workDir);
  const { runTurn } = createCheckpointSession(companion, session);
  await runTurn(
    createEditStep('src/parser.ts', '60 * 60', '3600'),
    createEditStep('notes.md', 'agent\n'),
    DONE_STEP,
  );
  await runTurn(
    createEditStep('src/units.ts', 'export {};\n'),
    createCommandStep(
      'rm README.md && git -c user.name=T -c user.email=t@example.com commit -qam Tidy',
    ),
    DONE_STEP,
  );
  repository.writeFiles({ 'notes.md': 'typed at the desk\n' });
  const changedTree = readTree(session.workDir);
  await expect(chat.getBubbles('Changes')).toHaveText([/2 files changed/, /2 files changed/]);

  await page.getByRole('button', { name: 'Undo this and later' }).click();
  const sheet = page.getByRole('dialog', { name: 'Undo the last 2 turns?' });
  await expect(sheet.getByRole('group', { name: 'Edited files' })).toContainText(
    /units\.ts.*deleted.*parser\.ts.*restored/,
  );
  await expect(sheet.getByRole('group', { name: 'Other changes' })).toContainText('README.md');
  await expect(sheet.getByRole('group', { name: 'Left as they are' })).toContainText(
    /notes\.md.*Has newer changes/,
  );
  await expect(sheet.getByText('This can’t take back a commit.')).toBeVisible();
  expect(readTree(session.workDir)).toEqual(changedTree);
  await sheet.getByRole('button', { name: 'Undo' }).click();

  await expect(chat.getBubbles('Notice')).toContainText('deleted src/units.ts; kept notes.md');
  expect(repository.readFile('src/parser.ts')).toContain('3600');
  expect(existsSync(repository.getPath('README.md'))).toBe(true);
  await page.reload();
  await page.getByRole('button', { name: 'Redo' }).last().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Bring back' }).click();
  await expect(page.getByRole('button', { name: 'Undo', exact: true })).toBeVisible();
  expect(readTree(session.workDir)).toEqual(changedTree);
});

test('reviews the latest turn, discards one of its files and brings it back', async ({
  page,
  companion,
  session,
}) => {
  const repository = createRepositoryDriver(session.workDir);
  const { runTurn } = createCheckpointSession(companion, session);
  await runTurn(createEditStep('earlier.md', 'earlier\n'), DONE_STEP);
  await runTurn(
    createEditStep('src/parser.ts', '60 * 60', '3600'),
    createCommandStep('rm README.md'),
    DONE_STEP,
  );

  await page.getByRole('button', { name: 'Review' }).click();
  const panel = page.getByRole('tabpanel', { name: 'Diff' });
  await expect(panel.getByRole('radio', { name: 'This turn' })).toBeChecked();
  await expect(panel.getByText('2 files')).toBeVisible();
  await expect(panel.getByRole('button', { name: 'README.md, Deleted' })).toBeVisible();

  await panel.getByRole('button', { name: 'Discard src/parser.ts' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(panel.getByText('1 file')).toBeVisible();
  expect(repository.readFile('src/parser.ts')).toContain('3600');

  await panel.getByRole('button', { name: 'Bring back' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Bring back' }).click();
  await expect(panel.getByText('2 files')).toBeVisible();
  await expect(panel.getByText('Changes to parser.ts discarded')).toBeHidden();
  expect(repository.readFile('src/parser.ts')).toContain('60 * 60');
});

test('refuses an undo during a turn, and plans it again afterwards', async ({
  page,
  companion,
  session,
}) => {
  const { runTurn, startTurn } = createCheckpointSession(companion, session);
  await runTurn(createEditStep('notes.md', 'agent\n'), DONE_STEP);
  const endTurn = await startTurn();

  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  const sheet = page.getByRole('dialog', { name: 'Undo this turn?' });
  await expect(sheet.getByRole('alert')).toContainText('The agent is still working.');
  await endTurn();
  await sheet.getByRole('button', { name: 'Try again' }).click();
  await sheet.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('1 file deleted')).toBeVisible();
});

test('says why a turn has no checkpoint, during the turn and after it', async ({
  page,
  companion,
  session,
  chat,
}) => {
  createRepositoryDriver(session.workDir).writeFiles({ '.git/index': 'corrupt' });
  const endTurn = await createCheckpointSession(companion, session).startTurn();
  const failure = 'The project’s files couldn’t be read.';
  await expect(page.getByRole('alert').filter({ hasText: failure })).toBeInViewport({ ratio: 1 });
  await endTurn();
  await expect(chat.getBubbles('Changes')).toHaveText(`This turn can’t be undone. ${failure}`);
});

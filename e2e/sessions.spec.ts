import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, openSession, TABLET_VIEWPORT, test } from './fixtures/index.ts';

const FINISHED_READ = /, Finished, .+(?<!, unread)$/;
const FINISHED_UNREAD = /, Finished, .+, unread$/;

const getRow = (page, label) => page.getByRole('button', { name: new RegExp(`^${label},`) });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const openProject = (page, companion) => getRow(page, companion.project.name).click();

async function listSessions(companion) {
  const { host } = await companion.pairClient();
  return [...host.stores.sessions.getState().values()];
}

async function openNewSessionSheet(page, companion) {
  await openProject(page, companion);
  await page.getByRole('button', { name: 'New session' }).click();
  const sheet = page.getByRole('dialog', { name: 'New session' });
  await expect(sheet.getByRole('radio', { name: 'Demo agent' })).toBeChecked();
  return sheet;
}

async function selectRowAction(page, label, action) {
  await page.getByRole('button', { name: `Actions for ${label}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

test('acceptance 8: "Active only" hides the finished session', async ({
  pairedPage: page,
  companion,
}) => {
  companion.agent.setScript('keep working', [{ type: 'wait' }]);
  await companion.createSession('Docs');
  const running = await companion.createSession('Parser');
  const finished = await companion.createSession('Tests');
  await companion.request('user.message', { sessionId: running.id, text: 'keep working' });
  await companion.request('user.message', { sessionId: finished.id, text: 'hello' });
  await openProject(page, companion);
  await expect(getRow(page, 'Tests')).toContainText(/Finished\d+:\d\d/);

  await page.getByRole('switch', { name: 'Active only' }).click();

  await expect(getRow(page, 'Tests')).toBeHidden();
  await expect(getRow(page, 'Parser')).toContainText('Running');
  await expect(getRow(page, 'Docs')).toContainText('Idle');
  await page.getByRole('switch', { name: 'Active only' }).press('Space');
  await expect(getRow(page, 'Tests')).toBeVisible();
});

test('confirming "New session" twice within one frame creates one session', async ({
  pairedPage: page,
  companion,
}) => {
  const sheet = await openNewSessionSheet(page, companion);
  const createButton = sheet.getByRole('button', { name: 'Create' });
  await createButton.click();
  await expect(sheet.getByRole('alert')).toHaveText('Enter a label.');
  await sheet.getByRole('textbox', { name: 'Label' }).fill('Login bug');

  await createButton.evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(getHeading(page, 'Login bug')).toBeVisible();
  expect(await listSessions(companion)).toHaveLength(1);
  await expect.poll(() => companion.agent.getProcessIds('agent')).toHaveLength(1);
});

test('deleting the open worktree session keeps its uncommitted work', async ({
  pairedPage: page,
  companion,
}) => {
  const sheet = await openNewSessionSheet(page, companion);
  await sheet.getByRole('textbox', { name: 'Label' }).fill('Experiment');
  await sheet.getByRole('switch', { name: 'Own git worktree' }).click();
  await sheet.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('button', { name: 'Sessions' }).click();
  const [{ workDir }] = await listSessions(companion);
  expect(workDir).not.toBe(companion.project.path);
  writeFileSync(join(workDir, 'notes.txt'), 'uncommitted');

  await selectRowAction(page, 'Experiment', 'Delete');
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText(`so it is kept in ${workDir}`)).toBeVisible();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  expect(existsSync(join(workDir, 'notes.txt'))).toBe(true);
});

test('a new session continues a conversation from the agent’s own CLI', async ({
  pairedPage: page,
  companion,
}) => {
  companion.agent.addConversation(companion.project.path, 'Plan the release', 'Start with tags.');
  const sheet = await openNewSessionSheet(page, companion);
  await sheet.getByRole('switch', { name: 'Continue a desk conversation' }).click();
  await sheet.getByRole('radio', { name: 'Plan the release' }).click();
  await sheet.getByRole('button', { name: 'Create' }).click();

  await expect(getHeading(page, 'Plan the release')).toBeVisible();
  await expect(page.getByRole('tabpanel', { name: 'Chat' })).toContainText('Start with tags.');
});

test('a rename and a confirmed swipe to delete reach every device', async ({
  pairedPage: page,
  companion,
  pairDevice,
}) => {
  await companion.createSession('Parser');
  const otherPage = await pairDevice();
  await openProject(otherPage, companion);
  await openProject(page, companion);
  await selectRowAction(page, 'Parser', 'Rename');
  await page.getByRole('textbox', { name: 'Label' }).fill('Lexer');
  await page.keyboard.press('Enter');
  await expect(getRow(otherPage, 'Lexer')).toBeVisible();

  async function swipeRow() {
    await getRow(page, 'Lexer').hover();
    const { x, y, height } = await getRow(page, 'Lexer').boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 10, y + height / 2, { steps: 10 });
    await page.mouse.up();
  }
  const dialog = page.getByRole('dialog', { name: 'Delete “Lexer”?' });
  await swipeRow();
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await swipeRow();
  await dialog.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect(getRow(otherPage, 'Lexer')).toBeHidden();
});

test('reading a session on one device clears its bell on the other', async ({
  page,
  companion,
  session,
  pairDevice,
}) => {
  const background = await companion.createSession('Tests');
  const tablet = await pairDevice({ viewport: TABLET_VIEWPORT });
  await openSession(tablet, companion, session);
  await companion.request('user.message', { sessionId: background.id, text: 'hello' });
  await companion.request('user.message', { sessionId: session.id, text: 'hello' });
  await expect(getRow(tablet, 'Tests')).toHaveAccessibleName(FINISHED_UNREAD);
  await expect(getRow(tablet, session.label)).toHaveAccessibleName(FINISHED_READ);
  await expect(page.getByRole('img', { name: 'Another session is unread' })).toBeVisible();

  await page.getByRole('button', { name: 'Sessions' }).click();
  await getRow(page, 'Tests').click();

  await expect(getHeading(page, 'Tests')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/sessions/${background.id}$`));
  await expect(getRow(tablet, 'Tests')).toHaveAccessibleName(FINISHED_READ);
});

test('an unattended desktop window leaves the bell until the next input', async ({
  desktopPage: page,
  companion,
}) => {
  const session = await companion.createSession('Parser');
  await page.setViewportSize(TABLET_VIEWPORT);
  await page.clock.install();
  await openSession(page, companion, session);
  await page.clock.setSystemTime(Date.now() + 120_000);

  await companion.request('user.message', { sessionId: session.id, text: 'hello' });
  await expect(getRow(page, 'Parser')).toHaveAccessibleName(FINISHED_UNREAD);
  expect(await listSessions(companion)).toMatchObject([{ unread: true }]);

  await page.keyboard.press('Shift');
  await expect(getRow(page, 'Parser')).toHaveAccessibleName(FINISHED_READ);
});

test('a session opened from Search replaces the earlier session screen', async ({
  page,
  companion,
  session,
}) => {
  const other = await companion.createSession('Docs');
  await companion.request('user.message', { sessionId: other.id, text: 'changelog' });
  await page.getByRole('button', { name: 'Sessions' }).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('menuitem', { name: 'Search' }).click();
  await page.getByLabel('Search messages').fill('changelog');

  await page
    .getByRole('button', { name: /changelog/ })
    .first()
    .click();

  await expect(getHeading(page, 'Docs')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: session.label, exact: true, includeHidden: true }),
  ).toHaveCount(0);
});

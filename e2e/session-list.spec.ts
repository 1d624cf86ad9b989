import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './fixtures/index.ts';

const getRow = (page, label) => page.getByRole('button', { name: new RegExp(`^${label},`) });
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const EDIT = { type: 'edit', path: 'src/parser.ts', oldText: 'seconds =', newText: 'seconds +=' };

async function startTurn(companion, session, steps) {
  companion.agent.setScript(session.id, steps);
  await companion.request('user.message', { sessionId: session.id, text: session.id });
}

async function listGroupsAndLabels(page) {
  const list = page.getByRole('navigation', { name: 'Sessions' });
  const items = list
    .getByRole('heading', { level: 2 })
    .or(getRow(list, '(Docs|Parser|Tests|Lexer)'));
  const texts = await items.allInnerTexts();
  return texts.map((text) => text.split('\n')[0]);
}

test('sessions are grouped by urgency, each with its agent, branch and last reply', async ({
  pairedPage: page,
  companion,
}) => {
  await startTurn(companion, await companion.createSession('Parser'), [EDIT]);
  await startTurn(companion, await companion.createSession('Tests'), [
    { type: 'reply', text: 'All **12** tests in `parser.ts` pass.' },
  ]);
  await startTurn(companion, await companion.createSession('Lexer'), [{ type: 'wait' }]);
  await companion.createSession('Docs');
  await getRow(page, companion.project.name).click();

  await expect
    .poll(() => listGroupsAndLabels(page))
    .toEqual([
      'NEEDS YOU',
      'Parser',
      'READY TO REVIEW',
      'Tests',
      'WORKING',
      'Lexer',
      'RECENT',
      'Docs',
    ]);
  await expect(getRow(page, 'Parser')).toHaveAccessibleName(/, Edit parser\.ts, /);
  await expect(getRow(page, 'Tests')).toHaveAccessibleName(
    /, All 12 tests in parser\.ts pass\., Demo agent, main/,
  );
});

test('Projects lists a waiting session, and opens it with one tap', async ({
  pairedPage: page,
  companion,
}) => {
  await companion.createSession('Docs');
  await startTurn(companion, await companion.createSession('Parser'), [EDIT]);
  const section = page.getByRole('group', { name: 'Needs you' });
  await expect(section.getByRole('button')).toHaveCount(1);
  await expect(section).toContainText(companion.project.name);

  await getRow(section, 'Parser').click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.goBack();

  await expect(getHeading(page, 'Projects')).toBeVisible();
  await expect(section).toBeHidden();
});

/** Returns the session Parser, whose row is below that of Docs. */
async function showSessionsAndPauseClock(page, companion) {
  await page.clock.install();
  await page.reload();
  await getRow(page, companion.project.name).press('Enter');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  // Rows that cannot come from the cache prove that the page is connected.
  const parser = await companion.createSession('Parser');
  await companion.createSession('Docs');
  await expect.poll(() => listGroupsAndLabels(page)).toEqual(['RECENT', 'Docs', 'Parser']);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  return parser;
}

test.describe('with touch input', () => {
  test.use({ hasTouch: true });

  async function sendTouch(cdpSession, type, box) {
    const touchPoints = box ? [{ x: box.x + 40, y: box.y + 20 }] : [];
    await cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  test('rows stay under a finger, and a touch just after they move is ignored', async ({
    pairedPage: page,
    companion,
  }) => {
    const parser = await showSessionsAndPauseClock(page, companion);
    const cdpSession = await page.context().newCDPSession(page);

    await sendTouch(cdpSession, 'touchStart', await getRow(page, 'Docs').boundingBox());
    await startTurn(companion, parser, [{ type: 'wait' }]);
    // This event follows the change of status, and the header shows it at once.
    const otherPath = join(companion.rootDirectory, 'other', companion.project.name);
    mkdirSync(otherPath, { recursive: true });
    await companion.request('project.add', { path: otherPath });
    await expect(page.getByRole('button', { name: /^Switch project, .+\)$/ })).toBeVisible();
    expect(await listGroupsAndLabels(page)).toEqual(['RECENT', 'Docs', 'Parser']);

    await sendTouch(cdpSession, 'touchCancel');
    await page.clock.runFor(1000);
    await expect
      .poll(() => listGroupsAndLabels(page))
      .toEqual(['WORKING', 'Parser', 'RECENT', 'Docs']);
    await sendTouch(cdpSession, 'touchStart', await getRow(page, 'Parser').boundingBox());
    await sendTouch(cdpSession, 'touchEnd');

    await page.clock.runFor(500);
    await page.clock.resume();
    await getRow(page, 'Docs').tap();
    await expect(getHeading(page, 'Docs')).toBeVisible();
  });

  test('a tap on a row that has not moved counts, also just after a change', async ({
    pairedPage: page,
    companion,
  }) => {
    const parser = await showSessionsAndPauseClock(page, companion);

    await companion.request('session.delete', { sessionId: parser.id });
    await expect(getRow(page, 'Parser')).toBeHidden();
    await getRow(page, 'Docs').tap();

    await page.clock.resume();
    await expect(getHeading(page, 'Docs')).toBeVisible();
  });
});

test('equal names of sessions, projects and devices are made distinct', async ({
  desktopPage: page,
  companion,
  pairDevice,
}) => {
  for (const parent of ['work', 'oss']) {
    const path = join(companion.rootDirectory, parent, 'api');
    mkdirSync(path, { recursive: true });
    const { project } = await companion.request('project.add', { path });
    for (const label of ['Parser', 'parser'])
      await companion.createSession(label, { projectId: project.id });
    await pairDevice();
  }

  await expect(getRow(page, 'api \\(oss\\)')).toBeVisible();
  await getRow(page, 'api \\(work\\)').click();
  await expect(getRow(page, 'Parser')).toBeVisible();
  await expect(getRow(page, 'parser 2')).toBeVisible();
  await page.goto('/desktop');
  await expect(page.getByRole('button', { name: /^Revoke Browser on \w+$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Revoke Browser on \w+ 2$/ })).toBeVisible();
});

test("offline, a project's row marks its counts as last known", async ({
  pairedPage: page,
  companion,
}) => {
  await startTurn(companion, await companion.createSession('Lexer'), [EDIT]);
  const row = getRow(page, companion.project.name);
  await expect(row).toHaveAccessibleName(/, 1 waiting for you,/);

  await companion.stop();

  // The stop can end the turn before it closes the connection.
  await expect(row).toHaveAccessibleName(/, Last known: 1 (waiting for you|running|failed),/);
});

test('a click is ignored just after another row has moved under the resting mouse', async ({
  pairedPage: page,
  companion,
}) => {
  await showSessionsAndPauseClock(page, companion);
  const { x, y, width, height } = await getRow(page, 'Docs').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.clock.runFor(1000);
  async function clickWithoutMoving() {
    await page.mouse.down();
    await page.mouse.up();
  }

  await companion.createSession('Lexer');
  await expect.poll(() => listGroupsAndLabels(page)).toEqual(['RECENT', 'Lexer', 'Docs', 'Parser']);
  await clickWithoutMoving();
  await page.clock.runFor(1000);
  await expect(page).not.toHaveURL(/sessions\//);

  await clickWithoutMoving();
  await page.clock.resume();
  await expect(getHeading(page, 'Lexer')).toBeVisible();
});

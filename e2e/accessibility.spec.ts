import { AxeBuilder } from '@axe-core/playwright';
import { startTestSite } from '../dev/network/test-site.ts';
import { addBareRemote, createRepositoryDriver } from '../dev/test-repository/index.ts';
import { expect, PHONE_VIEWPORT, TABLET_VIEWPORT, test } from './fixtures/index.ts';

const getControl = (page, role, name) => page.getByRole(role, { name, exact: true });

const SCRIPT = [
  { type: 'read', path: 'src/parser.ts' },
  { type: 'question', text: 'Which unit?', options: ['Seconds', 'Minutes'] },
  { type: 'edit', path: 'src/parser.ts', oldText: 'seconds =', newText: 'seconds +=' },
  { type: 'reply', text: 'Fixed `parser.ts`.' },
];

/** Waits for `readyLocator`, then checks the whole page. */
async function expectNoSeriousViolation(readyLocator) {
  await expect(readyLocator).toBeVisible();
  const { violations } = await new AxeBuilder({ page: readyLocator.page() })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  expect.soft(findings, `violations with ${readyLocator}`).toEqual([]);
}

/** Presses the button `name`, checks the sheet that it opens once that shows `text`, and closes it. */
async function expectAccessibleSheet(page, name, text) {
  await getControl(page, 'button', name).click();
  await expectNoSeriousViolation(page.getByRole('dialog').getByText(text).first());
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const options of [
  { colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { colorScheme: 'dark', viewport: TABLET_VIEWPORT },
]) {
  test.describe(`${options.colorScheme}, ${options.viewport.width} px`, () => {
    test.use(options);
    test.slow();

    test('axe reports no serious violation on Pairing', async ({ page }) => {
      await page.goto('/');
      await getControl(page, 'button', 'Pair').click();
      await expectNoSeriousViolation(page.getByRole('alert'));
    });

    test('axe reports no serious violation outside a session', async ({
      desktopPage: page,
      companion,
    }) => {
      const { id: sessionId } = await companion.createSession();
      await companion.request('user.message', { sessionId, text: 'hello' });
      await companion.request('task.create', {
        projectId: companion.project.id,
        description: 'Add hours',
      });
      const projectRow = page.getByRole('button', { name: `${companion.project.name}, 1 session` });
      await expectNoSeriousViolation(projectRow);

      await getControl(page, 'button', 'Settings').click();
      await expectNoSeriousViolation(getControl(page, 'heading', 'Settings'));
      await expectAccessibleSheet(page, /^Edit address/, 'Desktop address');
      await expectAccessibleSheet(page, /^Voice, /, 'en-GB');
      await expectAccessibleSheet(page, /^Unpair/, 'Cancel');
      await getControl(page, 'button', 'Back').click();

      await getControl(page, 'button', 'Search').click();
      await page.getByLabel('Search messages').fill('hello');
      await expectNoSeriousViolation(page.getByRole('button', { name: 'You said: hello' }));
      await getControl(page, 'button', 'Back').click();

      await getControl(page, 'button', 'Desktop').click();
      await expectNoSeriousViolation(page.getByText('Demo agent'));
      await expectAccessibleSheet(page, 'Pair a device', 'Expires in');
      await expectAccessibleSheet(page, 'Open project folder', companion.project.name);
      await getControl(page, 'button', 'Back').click();

      await projectRow.click();
      await getControl(page, 'button', 'Actions for Parser').click();
      await expectNoSeriousViolation(page.getByRole('menu'));
      await page.keyboard.press('Escape');
      await expectNoSeriousViolation(getControl(page, 'switch', 'Active only'));
      await getControl(page, 'button', 'New session').click();
      await expectNoSeriousViolation(getControl(page, 'radio', 'Demo agent'));
      await page.keyboard.press('Escape');
      await getControl(page, 'button', 'Tasks').click();
      await expectNoSeriousViolation(page.getByText('Add hours'));
      await expectAccessibleSheet(page, /^Edit task/, 'Resolution');
      await expectAccessibleSheet(page, 'Send to a session', 'Parser');
    });

    test('axe reports no serious violation in a session', async ({ page, companion, session }) => {
      companion.agent.setScript('fix it', SCRIPT);
      await companion.request('user.message', { sessionId: session.id, text: 'fix it' });
      await page.getByRole('radio', { name: 'Seconds' }).click();
      await expectNoSeriousViolation(page.getByRole('dialog'));
      await getControl(page, 'button', 'Answer').click();
      await expectNoSeriousViolation(getControl(page, 'button', 'Approve'));
      await getControl(page, 'button', 'Approve').click();
      await expectNoSeriousViolation(getControl(page, 'article', 'Agent'));
      await page.getByRole('article', { name: 'Tool' }).getByRole('button').first().click();
      await expectNoSeriousViolation(getControl(page, 'button', 'Open src/parser.ts'));
      await expectAccessibleSheet(page, /^Mode:/, 'Accept edits');
      await expectAccessibleSheet(page, 'More actions', 'Continue at the desk');
      await expectAccessibleSheet(page, 'Undo', 'parser.ts');

      await getControl(page, 'tab', 'Diff').click();
      await expectNoSeriousViolation(getControl(page, 'button', /^Added line/));
      await expectAccessibleSheet(page, /^Added line/, 'Send to agent');
      await expectAccessibleSheet(page, 'Commit…', 'parser.ts');
      await expectAccessibleSheet(page, 'Find a file', 'README.md');
      await expectAccessibleSheet(page, 'Open src/parser.ts', 'SECONDS_PER_UNIT');

      const contentByTab = {
        Terminal: getControl(page, 'button', 'Open a shell'),
        Browser: getControl(page, 'textbox', 'Address'),
        Memory: getControl(page, 'textbox', 'Project memory'),
      };
      for (const [name, content] of Object.entries(contentByTab)) {
        await getControl(page, 'tab', name).click();
        await expectNoSeriousViolation(content);
      }
      await getControl(page, 'button', 'Voice view').click();
      await expectNoSeriousViolation(getControl(page, 'button', 'Close voice view'));
      await getControl(page, 'button', 'What you can say').click();
      await expectNoSeriousViolation(getControl(page, 'heading', 'What you can say'));
      await getControl(page, 'button', 'Back').click();
      await getControl(page, 'button', 'Lock touch').click();
      await expectNoSeriousViolation(getControl(page, 'button', 'Unlock'));
    });

    test('axe reports no serious violation during a turn', async ({ page, companion, chat }) => {
      companion.agent.setScript('fix it', [
        { type: 'plan', entries: ['Read', 'Fix', 'Test'], completedCount: 1 },
        { type: 'command', command: 'ls src' },
        { type: 'wait' },
      ]);
      await chat.sendMessage('fix it');
      await page.getByRole('switch', { name: /^Always allow/ }).click();
      await expectNoSeriousViolation(chat.approvalSheet);
      await chat.decideApproval('Approve');
      // An open sheet takes the keyboard focus back from the composer.
      await expect(chat.approvalSheet).toBeHidden();
      await chat.sendMessage('then add a test');
      await expectNoSeriousViolation(getControl(page, 'list', 'Queued messages'));
      await expectAccessibleSheet(page, /^Plan 1/, 'Test');
      await expectAccessibleSheet(page, 'Edit then add a test', 'Save');

      await getControl(page, 'button', 'Voice view').click();
      await expectNoSeriousViolation(getControl(page, 'group', 'Summary'));
      await getControl(page, 'button', 'Stop the agent').click();
      await getControl(page, 'button', 'Close voice view').click();
      await chat.input.fill('/');
      await expectNoSeriousViolation(getControl(page, 'button', 'Resume the queue'));
    });

    test('axe reports no serious violation with commits, at the desk and offline', async ({
      page,
      companion,
      chat,
    }) => {
      const repository = createRepositoryDriver(companion.projectDirectory);
      addBareRemote(companion, repository);
      repository.commitFiles({ 'notes.md': 'Notes\n' });
      await chat.sendMessage('hello');
      await expectAccessibleSheet(page, /^Commits:/, 'Push');

      await getControl(page, 'button', 'More actions').click();
      await getControl(page, 'menuitem', 'Continue at the desk').click();
      await expectNoSeriousViolation(getControl(page, 'status', 'At the desk'));

      await companion.stop();
      await expect(page.getByText('Reconnecting…')).toBeVisible();
      await getControl(page, 'tab', 'Terminal').click();
      await expectNoSeriousViolation(page.getByText('Reconnecting…'));
      await getControl(page, 'button', 'Voice view').click();
      await expectNoSeriousViolation(
        page.getByRole('group', { name: 'Summary' }).getByText(/^Last known/),
      );
    });

    test('axe reports no serious violation with a terminal, a page and a drawing', async ({
      page,
      chat,
    }) => {
      await expect(chat.input).toBeVisible();
      await getControl(page, 'tab', 'Terminal').click();
      await getControl(page, 'button', 'Open a shell').click();
      await expectNoSeriousViolation(page.locator('.xterm-rows', { hasText: /[$#]/ }));
      await getControl(page, 'button', 'Actions for Shell').click();
      await getControl(page, 'menuitem', 'Rename').click();
      await expectNoSeriousViolation(getControl(page, 'textbox', 'Label'));
      await page.keyboard.press('Escape');

      const site = await startTestSite();
      try {
        await getControl(page, 'tab', 'Browser').click();
        await getControl(page, 'textbox', 'Address').fill(site.origin);
        await page.keyboard.press('Enter');
        const screencast = getControl(page, 'application', 'Web page');
        await screencast.waitFor({ timeout: 60_000 });
        await expectNoSeriousViolation(screencast);
        await getControl(page, 'button', 'Draw').click();
        await expectNoSeriousViolation(getControl(page, 'img', 'Drawing canvas'));
      } finally {
        site.close();
      }
    });
  });
}

test('the keyboard alone pairs, creates a session, sends a message and changes the layout', async ({
  page,
  companion,
}) => {
  async function focusControl(role, name) {
    const control = getControl(page, role, name);
    await expect(control).toBeVisible();
    const isFocused = () => control.evaluate((element) => element === document.activeElement);
    for (let pressCount = 0; pressCount < 40 && !(await isFocused()); pressCount += 1) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }
  async function activateControl(role, name) {
    await focusControl(role, name);
    await expect(getControl(page, role, name)).not.toHaveCSS('outline-style', 'none');
    await page.keyboard.press('Space');
  }
  async function submitText(name, text) {
    await focusControl('textbox', name);
    await page.keyboard.type(`${text}\n`);
  }
  await page.goto('/');

  await submitText('PIN', await companion.createPin());
  await activateControl('button', /No sessions/);
  await activateControl('button', 'New session');
  await submitText('Label', 'Parser');
  await submitText('Message', 'hello');
  await activateControl('button', 'More actions');
  await activateControl('menuitem', 'Side by side');
  await activateControl('button', 'Maximize Diff');
  await activateControl('tab', 'Memory');

  await expect(page.getByRole('tabpanel')).toHaveAccessibleName('Memory');
  await expect.poll(companion.agent.getPromptTexts).toEqual(['hello']);
});

test.describe('at 200% font size on a small phone', () => {
  const viewport = { width: 360, height: 740 };
  test.use({ viewport });
  test.beforeEach(async ({ page }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  });

  test('every tab and the latest reply stay in view below the reconnect banner', async ({
    page,
    chat,
    companion,
  }) => {
    await chat.sendMessage('hello');
    await expect(chat.getBubbles('Agent')).toHaveText('You said: hello');
    await companion.stop();
    await expect(page.getByText('Reconnecting…')).toBeVisible();

    await expect(chat.input).toHaveCSS('font-size', '32px');
    await expect(getControl(page, 'tab', 'Memory')).toBeInViewport({ ratio: 0.9 });
    await expect(chat.getBubbles('Agent')).toBeInViewport({ ratio: 0.9 });
  });

  test('an approval wraps a word that is wider than the screen', async ({ chat, companion }) => {
    const word = 'x'.repeat(80);
    companion.agent.setScript('edit', [{ type: 'edit', path: 'notes.txt', newText: `${word}\n` }]);
    await chat.sendMessage('edit');

    const { x, width } = await chat.approvalSheet.getByText(word).boundingBox();
    expect(x + width).toBeLessThanOrEqual(viewport.width);
  });
});

test('Escape closes a menu immediately after the click that opened it', async ({ page, chat }) => {
  await expect(chat.input).toBeVisible();

  // A busy page handles queued input before its timers and React's passive effects.
  const wasMenuOpen = await getControl(page, 'button', 'More actions').evaluate(async (button) => {
    button.click();
    await Promise.resolve();
    const isOpen = document.querySelector('[role="menu"]') !== null;
    button.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape', bubbles: true }));
    return isOpen;
  });

  expect(wasMenuOpen).toBe(true);
  await expect(page.getByRole('menu')).toBeHidden();
});

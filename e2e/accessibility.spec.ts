import { AxeBuilder } from '@axe-core/playwright';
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
      await companion.createSession();
      await companion.request('task.create', {
        projectId: companion.project.id,
        description: 'Add hours',
      });
      const projectRow = page.getByRole('button', { name: `${companion.project.name}, 1 session` });
      await expectNoSeriousViolation(projectRow);
      for (const name of ['Settings', 'Search', 'Desktop']) {
        await getControl(page, 'button', name).click();
        await expectNoSeriousViolation(getControl(page, 'heading', name));
        await getControl(page, 'button', 'Back').click();
      }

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

      const contentByTab = {
        Diff: getControl(page, 'tabpanel', 'Diff').getByText('parser.ts').first(),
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
  await activateControl('button', 'Layout');
  await activateControl('menuitem', 'Side by side');
  await activateControl('button', 'Maximize Diff');
  await activateControl('tab', 'Memory');

  await expect(page.getByRole('tabpanel')).toHaveAccessibleName('Memory');
  await expect.poll(companion.agent.getPromptTexts).toEqual(['hello']);
});

test('text follows the browser’s font size', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto('/');

  await expect(getControl(page, 'textbox', 'Desktop address')).toHaveCSS('font-size', '32px');
});

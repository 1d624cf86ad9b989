import { expect, PHONE_VIEWPORT, TABLET_VIEWPORT, test } from './fixtures/index.ts';
import { readStoredText } from './fixtures/stored-text.ts';
import {
  LANDSCAPE_PHONE_INSETS,
  LANDSCAPE_PHONE_VIEWPORT,
  PHONE_INSETS,
  setSafeAreaInsets,
} from './fixtures/viewports.ts';
import { getVoiceIndicator } from './fixtures/voice-indicator.ts';

test.use({ viewport: TABLET_VIEWPORT });

const getPanel = (page, name) => page.getByRole('tabpanel', { name, exact: true });

async function selectLayout(page, name) {
  await page.getByRole('button', { name: 'Layout' }).click();
  await page.getByRole('menuitem', { name }).click();
}

async function selectTab(page, panelNumber, name) {
  await page
    .getByRole('tablist', { name: `Panel ${panelNumber}` })
    .getByRole('tab', { name })
    .click();
}

async function switchSession(page, label) {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await expect(page.getByRole('heading', { name: label, exact: true })).toBeVisible();
}

async function expectPanels(page, expectedTabs) {
  const tabLists = page.getByRole('tablist', { name: /^Panel \d$/ });
  await expect(tabLists.getByRole('tab', { selected: true })).toHaveText(expectedTabs);
  for (const name of ['Chat', 'Diff', 'Terminal', 'Browser', 'Memory']) {
    await expect(getPanel(page, name)).toBeVisible({ visible: expectedTabs.includes(name) });
  }
}

test('each panel shows any tab, and a tab that is taken is exchanged', async ({
  page,
  session,
}) => {
  await switchSession(page, session.label);
  await selectLayout(page, 'Three panels');
  await expectPanels(page, ['Chat', 'Diff', 'Terminal']);
  const getPanelTop = async (name) => (await getPanel(page, name).boundingBox()).y;
  expect(await getPanelTop('Terminal')).toBe(await getPanelTop('Chat'));
  await selectTab(page, 3, 'Memory');
  await selectTab(page, 1, 'Diff');
  await expectPanels(page, ['Diff', 'Chat', 'Memory']);

  await selectLayout(page, 'Side by side');
  await expectPanels(page, ['Diff', 'Chat']);
  async function getOffsetSigns() {
    const first = await getPanel(page, 'Diff').boundingBox();
    const second = await getPanel(page, 'Chat').boundingBox();
    return { x: Math.sign(second.x - first.x), y: Math.sign(second.y - first.y) };
  }
  await expect.poll(getOffsetSigns).toEqual({ x: 1, y: 0 });
  await page.setViewportSize(PHONE_VIEWPORT);
  await expect.poll(getOffsetSigns).toEqual({ x: 0, y: 1 });
});

test('tab, layout and maximized panel are remembered per session across a restart', async ({
  page,
  companion,
  session,
}) => {
  await companion.createSession('Docs');
  await selectLayout(page, 'Side by side');
  await page.getByRole('button', { name: 'Maximize Diff' }).click();
  await switchSession(page, 'Docs');
  await expectPanels(page, ['Chat']);
  await selectTab(page, 1, 'Memory');
  await expectPanels(page, ['Memory']);
  await expect.poll(() => readStoredText(page)).toMatch(/tabs\W+memory/);

  await page.reload();

  await expectPanels(page, ['Memory']);
  await switchSession(page, session.label);
  await expectPanels(page, ['Diff']);
  await page.getByRole('button', { name: 'Restore panels' }).click();
  await expectPanels(page, ['Chat', 'Diff']);
});

test('changing tab, layout and orientation keeps the draft and the scroll position', async ({
  page,
  companion,
  session,
}) => {
  companion.agent.setScript('list', [{ type: 'history', messageCount: 40 }]);
  await companion.request('user.message', { sessionId: session.id, text: 'list the parts' });
  const chat = getPanel(page, 'Chat');
  const firstMessage = chat.getByText('list the parts', { exact: true });
  await expect(chat.getByText('part 40', { exact: true }).first()).toBeInViewport();
  await chat.getByRole('textbox').fill('an unfinished draft');
  await chat.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(firstMessage).toBeInViewport({ timeout: 1000 });
  }).toPass();
  const composerElement = await chat.getByRole('textbox').elementHandle();

  await selectTab(page, 1, 'Memory');
  await selectLayout(page, 'Three panels');
  await selectTab(page, 3, 'Chat');
  await page.setViewportSize(PHONE_VIEWPORT);
  // The render for the new size removes this button, and moves the panels.
  await expect(page.getByRole('button', { name: 'Layout' })).toBeHidden();
  await page.getByRole('button', { name: 'Maximize Chat' }).click();

  await expect(firstMessage).toBeInViewport();
  await expect(chat.getByRole('textbox')).toHaveValue('an unfinished draft');
  expect(await composerElement.evaluate((element) => element.isConnected)).toBe(true);
});

test.describe('on a phone', () => {
  test.use({ viewport: PHONE_VIEWPORT });

  /** Returns the names of the visible controls that reach into `insets` or beyond the window. */
  function findControlsOutsideSafeArea(page, insets) {
    return page
      .getByRole('button')
      .or(page.getByRole('menuitem'))
      .evaluateAll(
        (controls, { top, right, bottom, left }) =>
          controls
            .filter((control) => {
              const box = control.getBoundingClientRect();
              return (
                box.top < top ||
                box.left < left ||
                box.right > innerWidth - right ||
                box.bottom > innerHeight - bottom
              );
            })
            .map((control) => control.ariaLabel),
        insets,
      );
  }

  test('the messages get 600 px during a turn, also between safe-area insets', async ({
    page,
    companion,
    session,
    chat,
  }) => {
    await companion.request('terminal.launch', { sessionId: session.id, label: 'Dev server' });
    companion.agent.setScript('fix', [
      { type: 'edit', path: 'notes.txt', newText: 'note\n'.repeat(120) },
      { type: 'usage', inputTokens: 48_200, outputTokens: 3400 },
    ]);
    companion.agent.setScript('test', [
      { type: 'plan', entries: ['Read', 'Fix', 'Test'], completedCount: 1 },
      {
        type: 'updates',
        updates: [{ sessionUpdate: 'usage_update', used: 90_000, size: 200_000 }],
      },
      { type: 'wait' },
    ]);
    await chat.sendMessage('fix it');
    await chat.decideApproval('Approve');
    await expect(chat.statusBar).toContainText(/main.*\+120.*↑48.2k/);
    await chat.sendMessage('test it');
    await expect(page.getByRole('img', { name: 'Context 45% full' })).toBeVisible();
    await expect(getVoiceIndicator(page)).toContainText('Listening');
    for (const name of ['Plan 1/3', 'Mode:', 'Dev server', 'New terminal', 'Stop the agent'])
      await expect(page.getByRole('button', { name })).toBeInViewport();

    const getMessageArea = () => page.getByTestId('message-area').boundingBox();
    const { y: topWithoutInsets } = await getMessageArea();
    await setSafeAreaInsets(page, PHONE_INSETS);
    await expect
      .poll(async () => (await getMessageArea()).y)
      .toBe(topWithoutInsets + PHONE_INSETS.top);
    expect((await getMessageArea()).height).toBeGreaterThanOrEqual(600);
  });

  for (const [orientation, viewport, insets] of [
    ['portrait', PHONE_VIEWPORT, PHONE_INSETS],
    ['landscape', LANDSCAPE_PHONE_VIEWPORT, LANDSCAPE_PHONE_INSETS],
  ]) {
    test(`the frame, a menu and an approval stay inside the safe area in ${orientation}`, async ({
      page,
      companion,
      chat,
    }) => {
      await page.setViewportSize(viewport);
      await setSafeAreaInsets(page, insets);
      const expectSafeControls = () =>
        expect.poll(() => findControlsOutsideSafeArea(page, insets)).toEqual([]);
      await expectSafeControls();

      await page.getByRole('button', { name: 'More actions' }).click();
      await expect(page.getByRole('menu')).toBeVisible();
      await expectSafeControls();
      await page.keyboard.press('Escape');

      companion.agent.setScript('', [
        { type: 'edit', path: 'notes.txt', newText: 'first\nsecond\n' },
      ]);
      await chat.sendMessage('add notes');
      await expect(chat.approvalSheet.getByText('second')).toBeInViewport({ ratio: 1 });
      await expectSafeControls();
    });
  }

  test('a menu opens beside its button while a keyboard shrinks only the visual viewport', async ({
    page,
    chat,
  }) => {
    await chat.input.focus();
    // As in Safari, which keeps the layout's height and pans to the focused field.
    await page.evaluate(() => {
      Object.defineProperty(visualViewport, 'height', { value: 500 });
      visualViewport.dispatchEvent(new Event('resize'));
    });
    const button = page.getByRole('button', { name: 'Attach', exact: true });
    const buttonBox = await button.boundingBox();
    await button.click();

    const { y, height } = await page.getByRole('menu').boundingBox();
    expect(buttonBox.y - (y + height)).toBeGreaterThanOrEqual(0);
    expect(buttonBox.y - (y + height)).toBeLessThan(16);
  });

  test('a long dictated draft shows its end', async ({ chat, speech }) => {
    await speech.say('Start dictation.');
    await speech.say(`${'Rename the parser and update every caller. '.repeat(12)}Then stop.`);
    await expect(chat.input).toHaveValue(/Then stop\.$/);

    const { scrollTop, hiddenHeight } = await chat.input.evaluate((input) => ({
      scrollTop: input.scrollTop,
      hiddenHeight: input.scrollHeight - input.clientHeight,
    }));
    expect(hiddenHeight).toBeGreaterThan(0);
    expect(scrollTop).toBeCloseTo(hiddenHeight, -1);
  });
});

test('a toast appears below the tabs, also when a banner has moved them', async ({
  page,
  companion,
  chat,
}) => {
  const toast = page.getByRole('status').filter({ hasText: 'No other session needs you.' });
  // The toast expires, which a loaded machine can miss.
  const expectToastBelowTabs = () =>
    expect(async () => {
      await page.getByRole('button', { name: 'More actions' }).click();
      await page.getByRole('menuitem', { name: 'Next session that needs you' }).click();
      const toastBox = await toast.boundingBox({ timeout: 5000 });
      const tabsBox = await page.getByRole('tablist').boundingBox();
      expect(toastBox.y).toBeGreaterThanOrEqual(tabsBox.y + tabsBox.height);
    }).toPass({ timeout: 30_000 });
  await page.setViewportSize(PHONE_VIEWPORT);
  await expect(page.getByRole('button', { name: 'Sessions', exact: true })).toBeVisible();
  await expect(chat.input).toBeVisible();
  await expectToastBelowTabs();

  await companion.stop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await expectToastBelowTabs();
});

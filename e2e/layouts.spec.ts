import { expect, PHONE_VIEWPORT, TABLET_VIEWPORT, test } from './fixtures/index.ts';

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
  await page.getByRole('button', { name: 'Maximize Chat' }).click();

  await expect(firstMessage).toBeInViewport();
  await expect(chat.getByRole('textbox')).toHaveValue('an unfinished draft');
  expect(await composerElement.evaluate((element) => element.isConnected)).toBe(true);
});

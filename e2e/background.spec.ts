import { expect, test } from './fixtures/index.ts';
import { readStoredText } from './fixtures/stored-text.ts';

const LABEL = 'Keep running in the background';

test('the phone app offers background running once, with its cost', async ({
  page,
  chat,
  speech,
}) => {
  const offer = page.getByRole('status').filter({ hasText: `${LABEL}?` });
  await expect(offer).toBeHidden();
  await speech.configure({ backgroundSupport: 'phone' });
  await page.reload();
  await expect(offer).toContainText('uses more battery and pauses your music');
  await offer.getByRole('button', { name: 'Turn on' }).click();
  await expect(offer).toBeHidden();
  await expect.poll(() => readStoredText(page)).toMatch(/wasBackgroundRunningOffered\W+true/);

  await page.goto('/settings');
  await expect(page.getByRole('switch', { name: 'Speak on the loudspeaker' })).not.toBeChecked();
  await page.getByRole('switch', { name: LABEL }).uncheck();
  await page.goBack();
  await expect(chat.input).toBeVisible();
  await expect(offer).toBeHidden();
});

test.describe('in a phone’s browser', () => {
  test.use({ appVariant: 'production', isMobile: true, hasTouch: true });

  test('the setting points to Lock touch', async ({ pairedPage: page }) => {
    await page.goto('/settings');
    const section = page.getByRole('group', { name: 'In the background' });
    await expect(section).toContainText('Use Lock touch');
    await expect(section.getByRole('switch')).toHaveCount(0);
  });
});

import { expect, test } from './fixtures/index.ts';
import { readStoredText } from './fixtures/stored-text.ts';

test('a revoked device shows nothing after Back, and stores no history', async ({
  page,
  session,
  chat,
  companion,
}) => {
  await chat.sendMessage('confidential request');
  await expect(chat.getBubbles('Agent').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Memory' }).click();
  await expect(page.getByRole('textbox', { name: 'Project memory' })).not.toHaveValue('');
  await expect.poll(() => readStoredText(page)).toContain('confidential request');

  const { devices } = await companion.request('device.list', {});
  await companion.request('device.revoke', { deviceId: devices[0].id });
  await expect(page.getByRole('heading', { name: 'Pair with your desktop' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Pair again' })).toBeVisible();
  for (const text of ['confidential request', session.label, companion.project.name])
    await expect(page.getByText(text, { exact: true })).toHaveCount(0);
  await expect(page.locator('textarea')).toHaveCount(0);
  await expect.poll(() => readStoredText(page)).not.toMatch(/confidential request|workDir/);
});

test('Unpair erases unsent input', async ({ page, chat }) => {
  await chat.input.fill('unsent message');
  await page.getByRole('tab', { name: 'Memory' }).click();
  await page.getByRole('textbox', { name: 'Project memory' }).fill('unsent memory');
  await expect.poll(() => readStoredText(page)).toMatch(/unsent message.*unsent memory/);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Unpair', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unpair', exact: true }).click();
  await expect.poll(() => readStoredText(page)).not.toMatch(/unsent|"host\./);
});

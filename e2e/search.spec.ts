import { startTcpProxy } from '../dev/network/tcp-proxy.ts';
import { createTestCompanion } from '../dev/test-companion/index.ts';
import { openSession } from '../dev/test-companion/session-driver.ts';
import { test as baseTest, expect } from './fixtures/index.ts';

const test = baseTest.extend({
  async secondHost({ pairedPage: page }, use) {
    const companion = await createTestCompanion();
    const tcpProxy = await startTcpProxy(companion.port);
    await page.goto(`/pair?host=127.0.0.1:${tcpProxy.port}&pin=${await companion.createPin()}`);
    await page.getByRole('button', { name: 'Pair', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
    await use({ companion, tcpProxy });
    await tcpProxy.close();
    await companion.close();
  },
});

test('an unresponsive host delays only its own search results', async ({
  page,
  companion,
  secondHost,
}) => {
  await (await openSession(companion)).runTurn('deploy staging');
  await (await openSession(secondHost.companion)).runTurn('deploy production');
  await page.getByRole('button', { name: 'Search' }).click();
  const queryField = page.getByRole('textbox', { name: 'Search messages' });
  const results = page.getByRole('button', { name: /: deploy \w+, You/ });
  await queryField.fill('production');
  await expect(results).toHaveText([/production/]);

  secondHost.tcpProxy.blackhole();
  await queryField.fill('deploy');
  await expect(results).toHaveText([/staging/]);
  await expect(page.getByText(/^Searching .+…$/)).toBeVisible();

  secondHost.tcpProxy.cut();
  await expect(page.getByText('wasn’t searched')).toBeVisible();
  secondHost.tcpProxy.restore();
  await expect(results).toHaveCount(2);
  await expect(page.getByText('wasn’t searched')).toBeHidden();
});

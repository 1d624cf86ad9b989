import { createStaticApp } from '@voice-coding/companion';
import { startScriptedCompanion } from '../dev/scripted-companion/index.ts';
import { createSampleScript } from '../dev/scripted-companion/sample-script.ts';
import { createChatDriver } from './fixtures/chat-driver.ts';
import { expect, pairPage, test } from './fixtures/index.ts';

test('the app displays the frames that the scripted companion replays', async ({
  page,
  webBuildDirectory,
}) => {
  const app = createStaticApp(Promise.resolve(webBuildDirectory));
  const companion = await startScriptedCompanion(createSampleScript(), app);
  try {
    await pairPage(page, companion, companion.webUrl);
    await page.getByRole('button', { name: /^Scripted project/ }).click();
    await page.getByRole('button', { name: /^Scripted session/ }).click();
    const chat = createChatDriver(page);
    await chat.sendMessage('add tests');
    await expect(chat.getBubbles('Agent')).toContainText('Added 3 tests to parser.spec.ts');
  } finally {
    await companion.close();
  }
});

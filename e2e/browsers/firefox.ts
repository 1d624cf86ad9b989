import { launch } from 'puppeteer-core';
import { PHONE_VIEWPORT } from '../fixtures/viewports.ts';
import type { BrowserLauncher } from './browser-page.ts';

export const launchFirefox: BrowserLauncher = async (environment, initScript) => {
  const browser = await launch({
    browser: 'firefox',
    executablePath: '/usr/bin/firefox-esr',
    env: environment,
    defaultViewport: PHONE_VIEWPORT,
    extraPrefsFirefox: { 'media.navigator.permission.disabled': true },
    // The test's own timeout applies.
    timeout: 0,
  });
  const page = await browser.newPage();
  page.setDefaultTimeout(0);
  await page.evaluateOnNewDocument(initScript);
  return {
    openUrl: (url) => page.goto(url),
    startReload: () => page.reload(),
    evaluateExpression: (expression) => page.evaluate(expression),
    clickElement: (selector) => page.click(selector),
    [Symbol.asyncDispose]: () => browser.close(),
  };
};

import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/fixtures/chromium.ts';
import { PHONE_VIEWPORT } from './e2e/fixtures/viewports.ts';

export default defineConfig({
  testDir: 'e2e',
  // Suites in subdirectories need more than Chromium, and have their own commands.
  testMatch: '**/e2e/*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, a companion and its agents.
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: await getChromiumLaunchOptions(),
  },
});

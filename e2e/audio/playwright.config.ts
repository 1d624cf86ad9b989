import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT } from '../fixtures/viewports.ts';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  // Audio runs in real time, so a second browser would compete with the speech models.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: { viewport: PHONE_VIEWPORT, locale: 'en-US', screenshot: 'only-on-failure' },
});

import { globSync } from 'node:fs';
import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT } from '../fixtures/viewports.ts';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  // Audio runs in real time, so a second browser would compete with the speech models.
  workers: 1,
  // Each file gets its own audio servers: speech-dispatcher stays silent after the availability
  // tests, which end during a readout.
  projects: globSync('*.spec.ts', { cwd: import.meta.dirname }).map((testMatch) => ({ testMatch })),
  timeout: 300_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: { viewport: PHONE_VIEWPORT, locale: 'en-US', screenshot: 'only-on-failure' },
});

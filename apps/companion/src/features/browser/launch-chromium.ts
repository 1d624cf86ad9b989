import { CommandError } from '@voice-coding/protocol';
import { chromium, type BrowserContext } from 'playwright-core';
import { CHROMIUM_PRIVACY_ARGS, findChromium } from '../../chromium/find-chromium.ts';
import type { Environment } from '../../processes/environment.ts';

export interface ChromiumOptions {
  profileDirectory: string;
  environment: Environment;
  /** `host` or `host:port` patterns, in which `*` matches any host. */
  blockedEndpoints: string[];
}

export async function launchChromium({
  profileDirectory,
  environment,
  blockedEndpoints,
}: ChromiumOptions): Promise<BrowserContext> {
  const executablePath = await findChromium(environment);
  if (!executablePath) {
    throw new CommandError(
      'unavailable',
      'no Chromium, Chrome or Edge executable was found on PATH',
      'Install Chromium or Google Chrome on your desktop to open pages there.',
    );
  }
  // Resolver rules cover what request interception misses: redirects, workers and WebSockets.
  const resolverRules = blockedEndpoints.map((endpoint) => `MAP ${endpoint} ~NOTFOUND`);
  return chromium.launchPersistentContext(profileDirectory, {
    executablePath,
    env: environment,
    args: [
      ...CHROMIUM_PRIVACY_ARGS,
      `--host-resolver-rules=${resolverRules.join(',')}`,
      '--force-device-scale-factor=2',
    ],
    chromiumSandbox: process.getuid?.() !== 0,
    deviceScaleFactor: 2,
    acceptDownloads: false,
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

import { chromium, type BrowserContext } from 'playwright-core';
import { CHROMIUM_PRIVACY_ARGS } from '../../../chromium/find-chromium.ts';
import type { Environment } from '../../../processes/environment.ts';

export interface ChromiumOptions {
  executablePath: string;
  profileDirectory: string;
  environment: Environment;
  /** `host` or `host:port` patterns, in which `*` matches any host. */
  blockedEndpoints: string[];
}

export function launchChromium({
  executablePath,
  profileDirectory,
  environment,
  blockedEndpoints,
}: ChromiumOptions): Promise<BrowserContext> {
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
    ignoreDefaultArgs: ['--disable-popup-blocking'],
    chromiumSandbox: process.getuid?.() !== 0,
    deviceScaleFactor: 2,
    acceptDownloads: false,
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

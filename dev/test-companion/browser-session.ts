import type { Host } from '@voice-coding/client';
import type { BrowserAction, BrowserResult, PageState } from '@voice-coding/protocol';
import { onTestFinished } from 'vitest';
import { startTestSite, type TestSite } from '../network/test-site.ts';
import type { TestCompanion, TestCompanionOptions } from './index.ts';
import { startTestCompanion } from './vitest.ts';

interface BrowserSession {
  site: TestSite;
  origin: string;
  companion: TestCompanion;
  host: Host;
  sessionId: string;
  runAction: (name: BrowserAction['name'], parameters?: object) => Promise<BrowserResult>;
  getPage: () => PageState | undefined;
}

/** Starts a test site with `extraPages`, and a companion with a session and a paired device. */
export async function startBrowserSession(
  extraPages?: Record<string, string>,
  companionOptions?: TestCompanionOptions,
): Promise<BrowserSession> {
  const site = await startTestSite(extraPages);
  onTestFinished(site.close);
  const companion = await startTestCompanion(companionOptions);
  const { host } = await companion.pairClient();
  const sessionId = (await companion.createSession()).id;
  return {
    site,
    origin: site.origin,
    companion,
    host,
    sessionId,
    runAction: (name, parameters) =>
      host.channel.request('browser.run', {
        sessionId,
        action: { name, ...parameters } as BrowserAction,
      }),
    getPage: () => host.stores.browserViews.getState().get(sessionId)?.page,
  };
}

import { executeBrowserAction, type Clock, type PageTracker } from '@voice-coding/protocol';
import { createChromiumDriver } from './chromium-driver.ts';
import type { ChromiumProcess } from './chromium-process.ts';
import { createScreencast, type Screencast } from './screencast.ts';
import type { WebViewOwner } from './web-view-owner.ts';

export interface DesktopOwner extends WebViewOwner {
  deviceId: null;
  getScreencast: () => Promise<Screencast>;
}

/** Opens a page in the companion's Chromium. `onClose` also reports a failed launch or a crash. */
export function createDesktopOwner(
  sessionId: string,
  chromium: ChromiumProcess,
  clock: Clock,
  tracker: PageTracker,
  onClose: () => void,
): DesktopOwner {
  const opening = chromium.openPage().then(async (page) => {
    page.once('close', onClose);
    const devTools = await page.context().newCDPSession(page);
    const driver = await createChromiumDriver(page, devTools, tracker);
    return { page, driver, screencast: createScreencast(sessionId, page, clock) };
  });
  opening.catch(onClose);

  return {
    deviceId: null,
    runAction: async (action) => executeBrowserAction((await opening).driver, action),
    getScreencast: async () => (await opening).screencast,
    close: () => void opening.then(({ page }) => page.close()).catch(onClose),
  };
}

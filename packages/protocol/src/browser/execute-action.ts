import * as z from 'zod';
import { CommandError } from '../command-error.ts';
import type { BrowserAction, BrowserResult, PageImage } from '../schemas/browser.ts';
import { buildPageScript } from './page-script.ts';
import type { PageTracker } from './page-tracker.ts';

const scriptResultSchema = z.object({
  text: z.string().optional(),
  matchCount: z.int().optional(),
});

/** The desktop's Chromium page or a phone's web view. Navigation functions need not wait for the load. */
export interface WebViewDriver {
  tracker: PageTracker;
  navigate: (url: string) => void;
  goBack: () => void;
  goForward: () => void;
  reload: () => void;
  evaluateScript: (expression: string, actionName: BrowserAction['name']) => Promise<unknown>;
  captureImage: () => Promise<PageImage>;
}

async function runPageScript(
  driver: WebViewDriver,
  action: BrowserAction,
): Promise<string | undefined> {
  const { text, matchCount } = scriptResultSchema.parse(
    await driver.evaluateScript(buildPageScript(action), action.name),
  );
  if (matchCount === undefined || !('target' in action)) return text;
  throw new CommandError(
    matchCount === 0 ? 'not_found' : 'invalid_input',
    `browser ${action.name} rejected: target ${JSON.stringify(action.target)} matches ${matchCount} elements, expected 1`,
  );
}

/** Gives an action the same meaning on every device. */
export async function executeBrowserAction(
  driver: WebViewDriver,
  action: BrowserAction,
): Promise<BrowserResult> {
  const { getPage, updatePage, waitForLoad } = driver.tracker;
  /** Android reports a load only once the server has responded. */
  function startLoad(startNavigation: () => void): void {
    updatePage({ isLoading: true, loadError: null });
    startNavigation();
  }

  switch (action.name) {
    case 'snapshot':
      return { image: await driver.captureImage(), page: getPage() };
    case 'readText':
      return { text: await runPageScript(driver, action), page: getPage() };
    case 'click':
    case 'type':
      await runPageScript(driver, action);
      break;
    case 'navigate':
      startLoad(() => driver.navigate(action.url));
      break;
    case 'back':
      if (getPage().canGoBack) startLoad(driver.goBack);
      break;
    case 'forward':
      if (getPage().canGoForward) startLoad(driver.goForward);
      break;
    case 'reload':
      startLoad(driver.reload);
  }
  await waitForLoad();
  return { page: getPage() };
}

import { isWebUrl, type PageTracker, type WebViewDriver } from '@voice-coding/protocol';
import type { CDPSession, Page } from 'playwright-core';

/** Chromium reports this for a load that another navigation or a download has replaced. */
const ABORTED_LOAD_ERROR = 'net::ERR_ABORTED';

/** For operations whose failure reaches the tracker as `loadError`, or means that the page has closed. */
function runInBackground(operation: Promise<unknown>): void {
  operation.catch(() => undefined);
}

async function trackNavigation(
  page: Page,
  devTools: CDPSession,
  tracker: PageTracker,
): Promise<void> {
  await devTools.send('Page.enable');
  const mainFrameId = (await devTools.send('Page.getFrameTree')).frameTree.frame.id;
  let startedLoadCount = 0;

  async function readHistory(): Promise<void> {
    const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
    const isWebEntry = (index: number): boolean => isWebUrl(entries[index]?.url ?? '');
    const entry = isWebEntry(currentIndex) ? entries[currentIndex] : undefined;
    tracker.updatePage({
      ...(entry && { url: entry.url, title: entry.title }),
      canGoBack: isWebEntry(currentIndex - 1),
      canGoForward: isWebEntry(currentIndex + 1),
    });
  }

  async function finishLoad(): Promise<void> {
    const finishedLoadCount = startedLoadCount;
    await readHistory();
    if (finishedLoadCount === startedLoadCount) tracker.updatePage({ isLoading: false });
  }

  devTools.on('Page.frameStartedLoading', ({ frameId }) => {
    if (frameId !== mainFrameId) return;
    startedLoadCount++;
    tracker.updatePage({ isLoading: true, loadError: null });
  });
  devTools.on('Page.frameStoppedLoading', ({ frameId }) => {
    if (frameId === mainFrameId) runInBackground(finishLoad());
  });
  page.on('framenavigated', () => runInBackground(readHistory()));
  page.on('requestfailed', (request) => {
    if (!request.isNavigationRequest() || request.frame() !== page.mainFrame()) return;
    const loadError = request.failure()?.errorText ?? ABORTED_LOAD_ERROR;
    if (loadError !== ABORTED_LOAD_ERROR) tracker.updatePage({ loadError });
  });
}

export async function createChromiumDriver(
  page: Page,
  devTools: CDPSession,
  tracker: PageTracker,
): Promise<WebViewDriver> {
  await trackNavigation(page, devTools, tracker);
  page.on('crash', () => runInBackground(page.close()));
  // A session has one web view, so a new window opens in it.
  page.on('popup', (popup) => {
    if (isWebUrl(popup.url())) runInBackground(page.goto(popup.url()));
    runInBackground(popup.close());
  });

  return {
    tracker,
    navigate: (url) => runInBackground(page.goto(url)),
    goBack: () => runInBackground(page.goBack()),
    goForward: () => runInBackground(page.goForward()),
    reload: () => runInBackground(page.reload()),
    evaluateScript: (expression) => page.evaluate(expression),
    async captureImage() {
      const { width, height } = page.viewportSize() ?? { width: 1, height: 1 };
      const jpeg = await page.screenshot({ type: 'jpeg', quality: 85 });
      return { width, height, data: jpeg.toString('base64') };
    },
  };
}

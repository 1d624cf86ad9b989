import { isWebUrl, type PageState } from '@voice-coding/protocol';
import type { Page } from 'playwright-core';
import { runInBackground } from './run-in-background.ts';

/** Chromium reports this for a load that another navigation or a download has replaced. */
const ABORTED_LOAD_ERROR = 'net::ERR_ABORTED';
/** A new window never appears if it is blocked, or if its response has no content. */
const NEW_WINDOW_TIMEOUT_MS = 15_000;

export type NavigationState = Omit<PageState, 'dialog'>;

export interface NavigationTracker {
  /** Reports the address and the history, and the end of the load unless another has started. */
  finishLoad: () => Promise<void>;
}

export async function trackNavigation(
  page: Page,
  onChange: (fields: Partial<NavigationState>) => void,
): Promise<NavigationTracker> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  const mainFrameId = (await devTools.send('Page.getFrameTree')).frameTree.frame.id;
  let startedLoadCount = 0;

  async function readHistory(): Promise<void> {
    const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
    const isWebEntry = (index: number): boolean => isWebUrl(entries[index]?.url ?? '');
    const entry = isWebEntry(currentIndex) ? entries[currentIndex] : undefined;
    onChange({
      ...(entry && { url: entry.url, title: entry.title }),
      canGoBack: isWebEntry(currentIndex - 1),
      canGoForward: isWebEntry(currentIndex + 1),
    });
  }

  async function finishLoad(): Promise<void> {
    const finishedLoadCount = startedLoadCount;
    await readHistory();
    if (finishedLoadCount === startedLoadCount) onChange({ isLoading: false });
  }

  devTools.on('Page.frameStartedLoading', ({ frameId }) => {
    if (frameId !== mainFrameId) return;
    startedLoadCount++;
    onChange({ isLoading: true, loadError: null });
  });
  devTools.on('Page.frameStoppedLoading', ({ frameId }) => {
    if (frameId === mainFrameId) runInBackground(finishLoad());
  });
  // Playwright reports a new window only once its server has responded.
  devTools.on('Page.windowOpen', ({ userGesture }) => {
    if (!userGesture) return;
    onChange({ isLoading: true });
    const popup = page.waitForEvent('popup', { timeout: NEW_WINDOW_TIMEOUT_MS });
    runInBackground(popup.finally(finishLoad));
  });
  page.on('framenavigated', () => runInBackground(readHistory()));
  page.on('requestfailed', (request) => {
    if (!request.isNavigationRequest() || request.frame() !== page.mainFrame()) return;
    const loadError = request.failure()?.errorText ?? ABORTED_LOAD_ERROR;
    if (loadError !== ABORTED_LOAD_ERROR) onChange({ loadError });
  });
  return { finishLoad };
}

import { isWebUrl } from '@voice-coding/protocol';
import type { Page } from 'playwright-core';
import {
  trackNavigation,
  type NavigationState,
  type NavigationTracker,
} from './track-navigation.ts';
import { runInBackground } from './run-in-background.ts';

/** Opening one more closes the oldest. */
const MAX_WINDOW_COUNT = 8;

interface PageWindow {
  page: Page;
  state: Partial<NavigationState>;
}

interface WindowStackListener {
  /** Concerns the top window. */
  onChange: (fields: Partial<NavigationState>) => void;
  onTopPageChange: () => void;
  onEmpty: () => void;
}

/** A view's first page and the windows opened from it. Each covers its opener until it closes. */
export interface WindowStack {
  getTopPage: () => Page;
  hasPage: (page: Page | null) => boolean;
  /** Closes the top window if it has no earlier history entry. */
  goBack: () => Promise<void>;
  close: () => void;
}

export async function createWindowStack(
  firstPage: Page,
  { onChange, onTopPageChange, onEmpty }: WindowStackListener,
): Promise<WindowStack> {
  let windows: PageWindow[] = [];
  const getTopPage = (): Page => windows.at(-1)?.page ?? firstPage;

  function reportChange(fields: Partial<NavigationState>): void {
    onChange({ ...fields, ...(windows.length > 1 && { canGoBack: true }) });
  }

  function removeWindow(window: PageWindow): void {
    const wasTop = window === windows.at(-1);
    windows = windows.filter((other) => other !== window);
    const top = windows.at(-1);
    if (top) reportChange(top.state);
    else onEmpty();
    if (top && wasTop) onTopPageChange();
  }

  function pushWindow(window: PageWindow): Promise<NavigationTracker> {
    const { page } = window;
    windows.push(window);
    page.once('close', () => removeWindow(window));
    page.on('crash', () => runInBackground(page.close()));
    page.on('popup', (popup) => runInBackground(showPopup(popup, window)));
    return trackNavigation(page, (fields) => {
      Object.assign(window.state, fields);
      if (window === windows.at(-1)) reportChange(fields);
    });
  }

  async function showPopup(page: Page, opener: PageWindow): Promise<void> {
    const state = {
      url: isWebUrl(page.url()) ? page.url() : (opener.state.url ?? ''),
      title: '',
      canGoBack: false,
      canGoForward: false,
      isLoading: true,
      // The first request precedes the `popup` event, so the cause of its failure is unknown.
      loadError: page.url().startsWith('chrome-error:') ? 'net::ERR_FAILED' : null,
    };
    const tracking = pushWindow({ page, state });
    reportChange(state);
    onTopPageChange();
    for (const window of windows.slice(0, -MAX_WINDOW_COUNT)) runInBackground(window.page.close());
    const [{ finishLoad }] = await Promise.all([tracking, page.waitForLoadState()]);
    await finishLoad();
  }

  await pushWindow({ page: firstPage, state: {} });

  return {
    getTopPage,
    hasPage: (page) => windows.some((window) => window.page === page),
    async goBack() {
      if (windows.at(-1)?.state.canGoBack) await getTopPage().goBack();
      else if (windows.length > 1) await getTopPage().close({ runBeforeUnload: true });
    },
    close: () => windows.forEach(({ page }) => runInBackground(page.close())),
  };
}

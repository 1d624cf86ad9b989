import {
  CommandError,
  createPageTracker,
  isLoopbackHost,
  type BrowserAction,
  type BrowserResult,
  type BrowserView,
  type PageState,
  type PageTracker,
} from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { ChromiumProcess } from './chromium-process.ts';
import { createDesktopOwner, type DesktopOwner } from './desktop-owner.ts';
import { createDeviceOwner, type DeviceOwner } from './device-owner.ts';

/** Covers Chromium's launch and a slow load; ends an action on a page that hangs. */
const ACTION_TIMEOUT_MS = 45_000;

interface OpenView {
  owner: DesktopOwner | DeviceOwner;
  tracker: PageTracker;
}

/** The web view of each session, and the routing of actions to its owner. */
export interface BrowserViews {
  /** `deviceId` is `null` for the desktop. */
  openUrl: (sessionId: string, url: string, deviceId: string | null) => Promise<BrowserResult>;
  runAction: (sessionId: string, action: BrowserAction) => Promise<BrowserResult>;
  findOwner: (sessionId: string) => DesktopOwner | DeviceOwner | undefined;
  findPage: (sessionId: string) => PageState | undefined;
  closeView: (sessionId: string) => void;
}

function isLoopbackUrl(url: string): boolean {
  const hostname = URL.parse(url)?.hostname;
  if (hostname === undefined) {
    throw new CommandError('invalid_input', `url ${url} is not valid`, 'That isn’t a web address.');
  }
  return (
    hostname === '0.0.0.0' ||
    hostname.endsWith('.localhost') ||
    isLoopbackHost(hostname.replace(/^\[|\]$/g, ''))
  );
}

function toBrowserView(sessionId: string, { owner, tracker }: OpenView): BrowserView {
  return { sessionId, ownerDeviceId: owner.deviceId, page: tracker.getPage() };
}

export function createBrowserViews(
  { eventLog, clock, random }: FeatureContext,
  chromium: ChromiumProcess,
): BrowserViews {
  const views = new Map<string, OpenView>();

  function closeView(sessionId: string): void {
    views.get(sessionId)?.owner.close();
    if (views.delete(sessionId)) eventLog.publish({ type: 'browser.closed', sessionId });
  }

  function replaceView(sessionId: string, url: string, deviceId: string | null): OpenView {
    const tracker = createPageTracker(url, clock);
    const isCurrent = (): boolean => views.get(sessionId) === view;
    function publishView(): void {
      if (isCurrent())
        eventLog.publish({ type: 'browser.update', ...toBrowserView(sessionId, view) });
    }
    function handlePageClose(): void {
      if (isCurrent()) closeView(sessionId);
    }
    const owner =
      deviceId === null
        ? createDesktopOwner(sessionId, chromium, clock, tracker, handlePageClose)
        : createDeviceOwner(sessionId, deviceId, tracker, random);
    const view: OpenView = { owner, tracker };
    views.get(sessionId)?.owner.close();
    views.set(sessionId, view);
    tracker.onChange(publishView);
    publishView();
    return view;
  }

  function runOnOwner({ owner }: OpenView, action: BrowserAction): Promise<BrowserResult> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const cancelTimeout = clock.setTimeout(() => {
        const message = `browser ${action.name} did not complete in ${ACTION_TIMEOUT_MS} ms`;
        reject(new CommandError('timeout', message, 'The page isn’t responding.'));
        controller.abort();
      }, ACTION_TIMEOUT_MS);
      owner.runAction(action, controller.signal).finally(cancelTimeout).then(resolve, reject);
    });
  }

  async function openUrl(
    sessionId: string,
    url: string,
    requestedDeviceId: string | null,
  ): Promise<BrowserResult> {
    const deviceId = isLoopbackUrl(url) ? null : requestedDeviceId;
    const currentView = views.get(sessionId);
    if (currentView?.owner.deviceId === deviceId)
      return runOnOwner(currentView, { name: 'navigate', url });
    const view = replaceView(sessionId, url, deviceId);
    // A device creates its web view, at this address, when it becomes the owner.
    return deviceId === null
      ? runOnOwner(view, { name: 'navigate', url })
      : { page: view.tracker.getPage() };
  }

  eventLog.registerSnapshot('browserViews', () =>
    [...views].map(([sessionId, view]) => toBrowserView(sessionId, view)),
  );

  return {
    openUrl,
    async runAction(sessionId, action) {
      const view = views.get(sessionId);
      if (action.name === 'navigate')
        return openUrl(sessionId, action.url, view?.owner.deviceId ?? null);
      if (view) return runOnOwner(view, action);
      throw new CommandError(
        'not_found',
        `browser ${action.name} rejected: sessionId ${sessionId} has no open page; navigate first`,
        'Open a page first.',
      );
    },
    findOwner: (sessionId) => views.get(sessionId)?.owner,
    findPage: (sessionId) => views.get(sessionId)?.tracker.getPage(),
    closeView,
  };
}

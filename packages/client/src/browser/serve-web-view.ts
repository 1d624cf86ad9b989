import {
  CommandError,
  executeBrowserAction,
  type Dispose,
  type PageState,
  type ServerEvent,
  type WebViewDriver,
} from '@voice-coding/protocol';
import type { HostChannel } from '../connection/host-channel.ts';
import { sendNotification } from '../connection/send-notification.ts';

/** Reports this device's web view to the companion, and executes the actions that others issue for it. */
export function serveWebView(
  channel: HostChannel,
  sessionId: string,
  driver: WebViewDriver,
): Dispose {
  function reportPage(page: PageState | null = driver.tracker.getPage()): void {
    sendNotification(channel, 'browser.report', { sessionId, page });
  }

  async function answerRequest({
    requestId,
    action,
  }: ServerEvent<'browser.request'>): Promise<void> {
    const response = await executeBrowserAction(driver, action).catch((error: unknown) =>
      error instanceof CommandError
        ? error.toFailure()
        : { code: 'internal' as const, message: `browser ${action.name} failed: ${String(error)}` },
    );
    sendNotification(channel, 'browser.respond', { sessionId, requestId, response });
  }

  const disposers = [
    driver.tracker.onChange(reportPage),
    channel.onConnected(reportPage),
    channel.onEvent((event) => {
      if (event.type === 'browser.request' && event.sessionId === sessionId)
        void answerRequest(event);
    }),
  ];
  reportPage();

  return () => {
    for (const dispose of disposers) dispose();
    reportPage(null);
  };
}

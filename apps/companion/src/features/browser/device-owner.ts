import {
  CommandError,
  createUuid,
  type BrowserResult,
  type CommandFailure,
  type Dispose,
  type PageState,
  type PageTracker,
  type RandomSource,
} from '@voice-coding/protocol';
import type { DeviceConnection } from '../../transport/command-registry.ts';
import type { WebViewOwner } from './web-view-owner.ts';

export interface DeviceOwner extends WebViewOwner {
  deviceId: string;
  /** `page` is `null` when the device no longer shows the session. */
  reportPage: (connection: DeviceConnection, page: PageState | null) => void;
  settleRequest: (requestId: string, response: BrowserResult | CommandFailure) => void;
}

function createOfflineError(deviceId: string): CommandError {
  return new CommandError(
    'unavailable',
    `the web view belongs to deviceId ${deviceId}, which is offline or is not showing this session`,
    'This page is open on a device that is offline or has left this session.',
  );
}

/** Forwards actions to the web view of a phone or tablet. */
export function createDeviceOwner(
  sessionId: string,
  deviceId: string,
  tracker: PageTracker,
  random: RandomSource,
): DeviceOwner {
  const pendingRequests = new Map<string, PromiseWithResolvers<BrowserResult>>();
  let attachment: { connection: DeviceConnection; removeCloseListener: Dispose } | undefined;

  function detachConnection(): void {
    attachment?.removeCloseListener();
    attachment = undefined;
    for (const request of pendingRequests.values()) request.reject(createOfflineError(deviceId));
    pendingRequests.clear();
  }

  return {
    deviceId,
    runAction(action, signal) {
      if (!attachment) return Promise.reject(createOfflineError(deviceId));
      const requestId = createUuid(random);
      const request = Promise.withResolvers<BrowserResult>();
      pendingRequests.set(requestId, request);
      signal.addEventListener('abort', () => {
        pendingRequests.delete(requestId);
        request.reject(signal.reason);
      });
      attachment.connection.sendEvent({ type: 'browser.request', sessionId, requestId, action });
      return request.promise;
    },
    reportPage(connection, page) {
      if (!page || attachment?.connection !== connection) detachConnection();
      if (!page) return;
      attachment ??= { connection, removeCloseListener: connection.onClose(detachConnection) };
      tracker.updatePage(page);
    },
    settleRequest(requestId, response) {
      const request = pendingRequests.get(requestId);
      pendingRequests.delete(requestId);
      if ('page' in response) request?.resolve(response);
      else request?.reject(new CommandError(response.code, response.message, response.userMessage));
    },
    close: detachConnection,
  };
}

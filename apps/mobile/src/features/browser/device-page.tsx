import { serveWebView } from '@voice-coding/client';
import { createPageTracker, type WebViewDriver } from '@voice-coding/protocol';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useCallback, useState, type ReactNode } from 'react';
import { EmptyState } from '../../design-system/index.ts';
import { DeviceWebView } from '../../platform/web-view/device-web-view';
import { useServices, useSessionScope, useVoiceStatus } from '../../services/index.ts';

/** This device's own web view, which executes the session's browser actions while it is mounted. */
export function DevicePage({ initialUrl }: { initialUrl: string }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { clock } = useServices();
  const [tracker] = useState(() => createPageTracker(initialUrl, clock));
  // Audio from a page must not be able to decide an approval or confirm an action.
  const isMediaPaused = useVoiceStatus(
    ({ availability, request, followUpQuestion }) =>
      availability !== null && (request?.kind === 'approval' || followUpQuestion !== ''),
  );
  const attachDriver = useCallback(
    (driver: WebViewDriver) => serveWebView(host.channel, sessionId, driver),
    [host, sessionId],
  );
  return (
    DeviceWebView && (
      <DeviceWebView
        tracker={tracker}
        isMediaPaused={isMediaPaused}
        attachDriver={attachDriver}
        placeholder={
          <EmptyState
            icon={VolumeOff}
            title="Page closed for now"
            message="Its sound could be taken for your voice. It loads again when you have answered."
          />
        }
      />
    )
  );
}

import { useEffect, useMemo, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { NativeWebView } from './native-web-view.tsx';
import { createRemountableDriver } from './remountable-driver.ts';
import type { DeviceWebViewProps } from './web-view-types.ts';

/**
 * Has no web view while `isMediaPaused`, because WKWebView has no public way to mute a page.
 * `setAllMediaPlaybackSuspended` blocks neither a new `AudioContext` nor speech synthesis, and an
 * injected script cannot remove them from a frame's initial empty document.
 */
function UnmountingWebView({
  tracker,
  isMediaPaused,
  attachDriver,
  placeholder,
}: DeviceWebViewProps): ReactNode {
  const { driver, attachWebView } = useMemo(() => createRemountableDriver(tracker), [tracker]);
  useEffect(() => attachDriver(driver), [attachDriver, driver]);
  useEffect(() => {
    if (!isMediaPaused) return;
    tracker.updatePage({ isLoading: true, loadError: null, canGoBack: false, canGoForward: false });
  }, [isMediaPaused, tracker]);

  if (isMediaPaused) return placeholder;
  return <NativeWebView tracker={tracker} isMediaPaused={false} attachDriver={attachWebView} />;
}

/** `null` where the platform has no web view. */
export const DeviceWebView: ComponentType<DeviceWebViewProps> | null =
  Platform.OS === 'android' ? NativeWebView : UnmountingWebView;

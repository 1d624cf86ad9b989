import { CommandError, isWebUrl } from '@voice-coding/protocol';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { WebView } from 'react-native-webview';
import { createScriptBridge, DIALOG_REPORT_SCRIPT } from './script-bridge.ts';
import type { DeviceWebViewProps } from './web-view-types.ts';

interface PatchedProps {
  audioMuted: boolean;
}

function rejectDialogAnswer(): Promise<never> {
  return Promise.reject(
    new CommandError(
      'unavailable',
      'browser answerDialog rejected: a web view shows its dialogs as system alerts',
      'Answer this on the device that shows the page.',
    ),
  );
}

/** `isMediaPaused` takes effect only on Android. */
export function NativeWebView({
  tracker,
  isMediaPaused,
  attachDriver,
}: DeviceWebViewProps): ReactNode {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const sizeRef = useRef({ width: 1, height: 1 });
  const [webView, setWebView] = useState<WebView<PatchedProps> | null>(null);
  const [webViewKey, setWebViewKey] = useState(0);
  const [uri, setUri] = useState(tracker.getPage().url);
  const uriRef = useRef(uri);
  // After a failed load, iOS still shows the previous page, or none.
  const shownUrlRef = useRef('');
  const bridge = useMemo(
    () =>
      createScriptBridge(
        (script) => webView?.injectJavaScript(script),
        (dialog) => tracker.updatePage({ dialog }),
      ),
    [webView, tracker],
  );
  // The script of a web view that has been replaced or unmounted reports no end of its dialog.
  useEffect(() => () => tracker.updatePage({ dialog: null }), [webViewKey, tracker]);

  // Neither an unchanged `source` nor, on Android, the address that is shown loads anything.
  const navigate = useCallback(
    (url: string) => {
      if (url === (shownUrlRef.current || uriRef.current)) webView?.reload();
      else if (url !== uriRef.current) setUri((uriRef.current = url));
      else webView?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
    },
    [webView],
  );

  /** Android cannot reuse a web view whose renderer has ended. */
  function replaceWebView(): void {
    setUri((uriRef.current = tracker.getPage().url));
    setWebViewKey(webViewKey + 1);
  }

  useEffect(() => {
    if (!webView) return;
    return attachDriver({
      tracker,
      navigate,
      goBack: webView.goBack,
      goForward: webView.goForward,
      reload: () => navigate(tracker.getPage().url),
      evaluateScript: bridge.evaluateScript,
      answerDialog: rejectDialogAnswer,
      captureImage: async () => ({
        width: Math.round(sizeRef.current.width),
        height: Math.round(sizeRef.current.height),
        data: await captureRef(containerRef, { format: 'jpg', quality: 0.85, result: 'base64' }),
      }),
    });
  }, [webView, tracker, navigate, bridge, attachDriver]);

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => (sizeRef.current = nativeEvent.layout)}
    >
      <WebView<PatchedProps>
        key={webViewKey}
        ref={setWebView}
        source={{ uri }}
        // An origin outside this list would be handed to another app, so the handler below filters.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
          isWebUrl(url) || (url.startsWith('about:') && !isTopFrame)
        }
        // Loads a new window's request here, as iOS does without `onOpenWindow`. That event has
        // only the address, so it would lose the body of a POST.
        setSupportMultipleWindows={false}
        injectedJavaScriptBeforeContentLoaded={DIALOG_REPORT_SCRIPT}
        // For iOS. On Android, the patch in `patches/` denies the microphone and the camera.
        mediaCapturePermissionGrantType="deny"
        // Added by the same patch.
        audioMuted={isMediaPaused}
        allowsInlineMediaPlayback
        nestedScrollEnabled
        onMessage={({ nativeEvent }) => bridge.handleMessage(nativeEvent.data)}
        onNavigationStateChange={({ url, title, canGoBack, canGoForward, loading }) => {
          shownUrlRef.current = url;
          tracker.updatePage({
            title,
            canGoBack,
            canGoForward,
            isLoading: loading,
            ...(isWebUrl(url) && { url }),
            ...(loading && { loadError: null }),
          });
        }}
        onError={({ nativeEvent: { url, description } }) => {
          shownUrlRef.current = url;
          tracker.updatePage({ isLoading: false, loadError: description });
        }}
        onRenderProcessGone={replaceWebView}
        onContentProcessDidTerminate={() => {
          tracker.updatePage({ dialog: null });
          webView?.reload();
        }}
      />
    </View>
  );
}

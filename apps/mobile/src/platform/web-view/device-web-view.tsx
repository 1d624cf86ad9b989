import { isWebUrl } from '@voice-coding/protocol';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ComponentType,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { WebView } from 'react-native-webview';
import { createScriptBridge } from './script-bridge.ts';
import type { DeviceWebViewProps } from './web-view-types.ts';

const PAUSE_MEDIA_SCRIPT =
  "document.querySelectorAll('audio, video').forEach((media) => media.pause()); true;";

function NativeWebView({ tracker, isMediaPaused, attachDriver }: DeviceWebViewProps): ReactNode {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const sizeRef = useRef({ width: 1, height: 1 });
  const [webView, setWebView] = useState<WebView<object> | null>(null);
  const [uri, setUri] = useState(tracker.getPage().url);
  const uriRef = useRef(uri);
  const bridge = useMemo(
    () => createScriptBridge((script) => webView?.injectJavaScript(script)),
    [webView],
  );

  const navigate = useCallback(
    (url: string) => {
      tracker.updatePage({ isLoading: true });
      // An unchanged `source` loads nothing, even after the user has followed links.
      if (url !== uriRef.current) setUri((uriRef.current = url));
      else webView?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
    },
    [tracker, webView],
  );

  useEffect(() => {
    if (!webView) return;
    return attachDriver({
      tracker,
      navigate,
      goBack: webView.goBack,
      goForward: webView.goForward,
      reload: webView.reload,
      evaluateScript: bridge.evaluateScript,
      captureImage: async () => ({
        width: Math.round(sizeRef.current.width),
        height: Math.round(sizeRef.current.height),
        data: await captureRef(containerRef, { format: 'jpg', quality: 0.85, result: 'base64' }),
      }),
    });
  }, [webView, tracker, navigate, bridge, attachDriver]);

  useEffect(() => {
    if (isMediaPaused) webView?.injectJavaScript(PAUSE_MEDIA_SCRIPT);
  }, [isMediaPaused, webView]);

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => (sizeRef.current = nativeEvent.layout)}
    >
      <WebView<object>
        ref={setWebView}
        source={{ uri }}
        // An origin outside this list would be handed to another app, so the handler below filters.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => isWebUrl(url) || url.startsWith('about:')}
        onOpenWindow={({ nativeEvent: { targetUrl } }) =>
          isWebUrl(targetUrl) && navigate(targetUrl)
        }
        mediaCapturePermissionGrantType="deny"
        allowsInlineMediaPlayback
        onMessage={({ nativeEvent }) => bridge.handleMessage(nativeEvent.data)}
        onNavigationStateChange={({ url, title, canGoBack, canGoForward, loading }) =>
          tracker.updatePage({
            title,
            canGoBack,
            canGoForward,
            isLoading: loading,
            ...(isWebUrl(url) && { url }),
            ...(loading && { loadError: null }),
          })
        }
        onError={({ nativeEvent }) =>
          tracker.updatePage({ isLoading: false, loadError: nativeEvent.description })
        }
        onContentProcessDidTerminate={webView?.reload}
      />
    </View>
  );
}

/** `null` where the platform has no web view. */
export const DeviceWebView: ComponentType<DeviceWebViewProps> | null = NativeWebView;

import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../ports/views';

const WEB_URL_PATTERN = /^https?:\/\//i;

// The library opens a URL outside originWhitelist in another app, without a prompt. Allowing every
// origin leaves the decision to onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

export function PrivateWebView({
  ref,
  url,
  accessibilityLabel,
  onProgress,
  onNavigate,
  onError,
}: WebViewProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }), []);

  // Android does not call onShouldStartLoadWithRequest for the first load.
  if (!WEB_URL_PATTERN.test(url)) {
    return null;
  }
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      incognito
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      setSupportMultipleWindows={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => WEB_URL_PATTERN.test(request.url)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={state => onNavigate({ url: state.url, canGoBack: state.canGoBack })}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}

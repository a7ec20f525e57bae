import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

export interface WebViewHandle {
  goBack: () => void;
  reload: () => void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  url: string;
  label: string;
  /** Reports the current page's load progress, from 0 to 1. */
  onProgress: (progress: number) => void;
  onHistoryChange: (canGoBack: boolean) => void;
  /** Any page can post a message, so `message` is untrusted. */
  onMessage: (message: string) => void;
  /** A page did not load, and has no response to show. */
  onLoadError: () => void;
  onHttpError: (statusCode: number) => void;
}

export function DeviceWebView({
  ref,
  url,
  label,
  onProgress,
  onHistoryChange,
  onMessage,
  onLoadError,
  onHttpError,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  // Android cannot reuse a WebView whose render process has ended, so each exit mounts a new one.
  const [processExitCount, setProcessExitCount] = useState(0);
  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    reload: () => webViewRef.current?.reload(),
  }));

  return (
    <WebView
      key={processExitCount}
      ref={webViewRef}
      source={{ uri: url }}
      accessibilityLabel={label}
      allowsBackForwardNavigationGestures
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={({ canGoBack }) => onHistoryChange(canGoBack)}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={(event) => {
        // By default the library covers the page with its own untranslated error view.
        event.preventDefault();
        onLoadError();
      }}
      onHttpError={({ nativeEvent }) => onHttpError(nativeEvent.statusCode)}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={() => setProcessExitCount(processExitCount + 1)}
    />
  );
}

import type { WebViewProps } from '@/services/web-view';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

/** A cross-origin frame reports neither its history nor its errors, so those callbacks are unused. */
export function BrowserWebView({ ref, url, label, onProgress, onMessage }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function loadUrl(): void {
    frameRef.current?.contentWindow?.location.replace(url);
  }
  useImperativeHandle(ref, () => ({ goBack: loadUrl, reload: loadUrl }));

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frameRef.current?.contentWindow) onMessage(String(data));
  });
  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      src={url}
      title={label}
      sandbox="allow-forms allow-same-origin allow-scripts"
      onLoad={() => onProgress(1)}
      style={{ flex: 1, border: 0 }}
    />
  );
}

import { type RefObject, useState } from 'react';

import type { PunchoutReview } from '@/api/generated';
import { invalidatePunchoutQueries } from '@/api/punchout';
import type { WebViewHandle, WebViewProps } from '@/services/web-view';

const RETURN_SIGNAL_TYPE = 'punchout_return';
const HTTP_CONTENT_TOO_LARGE = 413;
const HTTP_SERVER_ERROR = 500;

/** Why the shop's page is hidden. */
export type ShopInterruption = 'empty' | 'expired' | 'refused' | 'tooLarge' | 'loadFailed';

export interface ShopState {
  progress: number;
  canGoBack: boolean;
  interruption: ShopInterruption | null;
  /** Changes when the web view must return to the start page. */
  webViewKey: number;
  webViewHandlers: Omit<WebViewProps, 'ref' | 'url' | 'label'>;
  reloadPage: () => void;
  openPreviousPage: () => void;
  openStartPage: () => void;
}

/** Combines the web view's events with the server's status of the punchout, which alone is trusted. */
export function useShopState(
  punchout: PunchoutReview | undefined,
  webViewRef: RefObject<WebViewHandle | null>,
): ShopState {
  const [progress, setProgress] = useState(0);
  const [hasHistory, setHasHistory] = useState(false);
  const [pageFailure, setPageFailure] = useState<'tooLarge' | 'loadFailed' | null>(null);
  // The status stays `refused` while the user corrects the cart.
  const [isRefusalDismissed, setIsRefusalDismissed] = useState(false);
  const [webViewKey, setWebViewKey] = useState(0);

  function getInterruption(): ShopInterruption | null {
    const status = punchout?.status;
    if (status === 'empty' || status === 'expired') return status;
    if (status === 'refused' && !isRefusalDismissed) return status;
    return pageFailure;
  }

  function handleMessage(message: string): void {
    if (!message.includes(RETURN_SIGNAL_TYPE)) return;
    void invalidatePunchoutQueries().then(() => setIsRefusalDismissed(false));
  }

  /** Other status codes come with a page that explains itself, such as the shop's 404. */
  function handleHttpError(statusCode: number): void {
    void invalidatePunchoutQueries();
    if (statusCode === HTTP_CONTENT_TOO_LARGE) setPageFailure('tooLarge');
    if (statusCode >= HTTP_SERVER_ERROR) setPageFailure('loadFailed');
  }

  function handleLoadError(): void {
    void invalidatePunchoutQueries();
    setPageFailure('loadFailed');
  }

  function reloadPage(): void {
    setPageFailure(null);
    webViewRef.current?.reload();
  }

  function openPreviousPage(): void {
    setPageFailure(null);
    webViewRef.current?.goBack();
  }

  /** The previous history entry would post the refused cart again, so the web view is replaced. */
  function openStartPage(): void {
    setPageFailure(null);
    setIsRefusalDismissed(true);
    setProgress(0);
    setHasHistory(false);
    setWebViewKey(webViewKey + 1);
  }

  const interruption = getInterruption();
  return {
    progress,
    canGoBack: hasHistory && (interruption === null || interruption === 'loadFailed'),
    interruption,
    webViewKey,
    webViewHandlers: {
      onProgress: setProgress,
      onHistoryChange: setHasHistory,
      onMessage: handleMessage,
      onLoadError: handleLoadError,
      onHttpError: handleHttpError,
    },
    reloadPage,
    openPreviousPage,
    openStartPage,
  };
}

import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { SourcedItem } from '@/api/generated';
import { resolveItemCode } from '@/api/item-codes';
import { hasErrorCode, translateError } from '@/lib/api-error';

export interface ScanFeedback {
  tone: 'success' | 'warning';
  message: string;
}

export interface ScanOptions {
  /** Returning feedback shows it and keeps the scanner open. Returning nothing closes the scanner. */
  onItem: (item: SourcedItem) => ScanFeedback | void;
  /** The store whose catalog is searched. The default is the user's own catalog. */
  storeId?: string;
  /** Adds a Done button, and still delivers the lookups that finish after the scanner closes. */
  isContinuous?: boolean;
}

export interface ScannerProps extends ScanOptions {
  isOpen: boolean;
  onClose: () => void;
}

export interface ScanResult extends ScanFeedback {
  /** The code that resolved to no item. */
  failedCode?: string;
  /** Whether the server reported that no item has `failedCode`. */
  isUnknownCode?: boolean;
}

interface ScanSession {
  lastResult: ScanResult | null;
  isResolving: boolean;
  /** Resolves to whether `code` identified an item. */
  submitCode: (code: string) => Promise<boolean>;
  submitItem: (item: SourcedItem) => void;
}

function vibrateForTone(tone: ScanFeedback['tone']): void {
  const { Error: errorFeedback, Success: successFeedback } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(tone === 'success' ? successFeedback : errorFeedback);
}

/** Resolves the codes of one opening of the scanner, and hands their items to `onItem`. */
export function useScanSession({
  onItem,
  storeId,
  isContinuous,
  isOpen,
  onClose,
}: ScannerProps): ScanSession {
  const { t } = useTranslation();
  const [lastResult, setLastResult] = useState<ScanResult | null>(null);
  const [pendingLookupCount, setPendingLookupCount] = useState(0);
  const isClosed = useRef(false);

  useEffect(() => {
    isClosed.current = !isOpen;
    return () => {
      isClosed.current = true;
    };
  }, [isOpen]);

  function presentResult(result: ScanResult): void {
    setLastResult(result);
    vibrateForTone(result.tone);
    AccessibilityInfo.announceForAccessibility(result.message);
  }

  function submitItem(item: SourcedItem): void {
    if (isClosed.current && !isContinuous) return;
    const feedback = onItem(item);
    if (feedback) return presentResult(feedback);
    isClosed.current = true;
    vibrateForTone('success');
    onClose();
  }

  async function submitCode(rawCode: string): Promise<boolean> {
    const code = rawCode.trim();
    if (code === '') return false;
    setPendingLookupCount((count) => count + 1);
    try {
      const item = await resolveItemCode(code, storeId);
      if (item) {
        submitItem(item);
      } else {
        presentResult({ tone: 'warning', message: t('scanner.notSynced', { code }), failedCode: code });
      }
      return item !== undefined;
    } catch (error) {
      const isUnknownCode = hasErrorCode(error, 'item_code_unknown');
      const message = isUnknownCode ? t('scanner.unknownCode', { code }) : translateError(t, error);
      presentResult({ tone: 'warning', message, failedCode: code, isUnknownCode });
      return false;
    } finally {
      setPendingLookupCount((count) => count - 1);
    }
  }

  return { lastResult, isResolving: pendingLookupCount > 0, submitCode, submitItem };
}

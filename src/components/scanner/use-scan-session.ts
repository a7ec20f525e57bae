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

interface ScanResult extends ScanFeedback {
  unknownCode?: string;
}

interface ScanSession {
  lastResult: ScanResult | null;
  isResolving: boolean;
  submitCode: (code: string) => Promise<void>;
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

  async function submitCode(rawCode: string): Promise<void> {
    const code = rawCode.trim();
    if (code === '') return;
    setPendingLookupCount((count) => count + 1);
    try {
      const item = await resolveItemCode(code, storeId);
      if (item) {
        submitItem(item);
      } else {
        presentResult({ tone: 'warning', message: t('scanner.notSynced', { code }) });
      }
    } catch (error) {
      presentResult(
        hasErrorCode(error, 'item_code_unknown')
          ? { tone: 'warning', message: t('scanner.unknownCode', { code }), unknownCode: code }
          : { tone: 'warning', message: translateError(t, error) },
      );
    } finally {
      setPendingLookupCount((count) => count - 1);
    }
  }

  return { lastResult, isResolving: pendingLookupCount > 0, submitCode, submitItem };
}

import { useTranslation } from 'react-i18next';

import type { SourcedItem } from '@/api/generated';
import { ScannerSheet } from '@/components/scanner/scanner-sheet';
import type { ScanFeedback } from '@/components/scanner/use-scan-session';
import { incrementItemQty } from '@/stores/cart-store';

export function CartScannerSheet(sheetProps: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();

  function addScannedItem(item: SourcedItem): ScanFeedback {
    if (item.archived) return { tone: 'warning', message: t('item.archived') };
    const qty = incrementItemQty(item);
    if (qty === 0) return { tone: 'warning', message: t('errors.cart_limit_reached') };
    return { tone: 'success', message: t('scanner.addedToCart', { name: item.name, qty }) };
  }

  return <ScannerSheet {...sheetProps} isContinuous onItem={addScannedItem} />;
}

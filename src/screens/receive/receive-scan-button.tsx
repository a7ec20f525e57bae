import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderLineResponse, SourcedItem } from '@/api/generated';
import { ScanButton } from '@/components/scanner/scan-button';
import type { ScanFeedback } from '@/components/scanner/use-scan-session';
import { applyReceiptScan, type QtyByLineId } from '@/lib/receipt-scans';

interface ReceiveScanButtonProps {
  storeId: string;
  openLines: OrderLineResponse[];
  qtyByLineId: QtyByLineId;
  onChange: (qtyByLineId: QtyByLineId) => void;
}

export function ReceiveScanButton({ storeId, openLines, qtyByLineId, onChange }: ReceiveScanButtonProps) {
  const { t } = useTranslation();
  // Several lookups can finish between two renders, and each must add to the previous one's result.
  const latestQtyByLineId = useRef(qtyByLineId);
  useLayoutEffect(() => {
    latestQtyByLineId.current = qtyByLineId;
  }, [qtyByLineId]);

  function countScannedItem({ id, name }: SourcedItem): ScanFeedback {
    const scan = applyReceiptScan(openLines, latestQtyByLineId.current, id);
    if (scan.outcome !== 'counted')
      return { tone: 'warning', message: t(`scanner.receipt.${scan.outcome}`, { name }) };

    latestQtyByLineId.current = scan.qtyByLineId;
    onChange(scan.qtyByLineId);
    const progress = { qty: scan.qtyByLineId[scan.line.id], qtyOutstanding: scan.line.qtyOutstanding };
    return { tone: 'success', message: t('scanner.receipt.counted', { name, ...progress }) };
  }

  return <ScanButton isContinuous variant="accent" storeId={storeId} onItem={countScannedItem} />;
}

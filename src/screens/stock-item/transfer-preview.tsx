import { useTranslation } from 'react-i18next';

import type { StoreSummary } from '@/api/generated';
import { useItemStockQuery } from '@/api/stock-items';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { hasErrorCode } from '@/lib/api-error';

/** Returns 0 when the store does not stock the item, and undefined until the server has answered. */
function useAvailableQty(storeId: string, itemId: string): number | undefined {
  const { data, error } = useItemStockQuery(storeId, itemId);
  return hasErrorCode(error, 'item_not_stocked') ? 0 : data?.availableQty;
}

interface TransferPreviewProps {
  itemId: string;
  fromStore: StoreSummary;
  toStore: StoreSummary;
  qty: number;
}

/** Both stores' available quantities before and after a transfer of `qty`. */
export function TransferPreview({ itemId, fromStore, toStore, qty }: TransferPreviewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const sourceQty = useAvailableQty(fromStore.id, itemId);
  const destinationQty = useAvailableQty(toStore.id, itemId);
  if (sourceQty === undefined || destinationQty === undefined) return null;

  return (
    <Card>
      <Text variant="label">{t('stock.transfer.preview')}</Text>
      <DetailRow
        label={fromStore.name}
        value={`${formatNumber(sourceQty)} → ${formatNumber(sourceQty - qty)}`}
        tone={qty > sourceQty ? 'danger' : 'content'}
      />
      <DetailRow
        label={toStore.name}
        value={`${formatNumber(destinationQty)} → ${formatNumber(destinationQty + qty)}`}
      />
    </Card>
  );
}

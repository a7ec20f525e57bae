import { useTranslation } from 'react-i18next';

import { ItemHeading } from '@/components/catalog/item-heading';
import { UnsentEntriesHint } from '@/components/stock/unsent-entries-hint';
import { InlineMessage } from '@/components/ui/notice';
import { describeBin } from '@/lib/stock-level-text';
import { joinParts } from '@/lib/text';

import type { StockItem } from './stock-item-loader';

export function StockItemHeading({ store, item, stock, isNotStocked }: StockItem) {
  const { t } = useTranslation();
  const availability =
    stock && joinParts(describeBin(t, stock.bin), t('stock.availableQty', { count: stock.availableQty }));

  return (
    <>
      <ItemHeading name={item.name} thumbnailUrl={item.thumbnailUrl} caption={availability ?? item.sku} />
      {isNotStocked && (
        <InlineMessage tone="warning" message={t('stock.notStocked', { store: store.name })} />
      )}
      <UnsentEntriesHint storeId={store.id} itemId={item.id} />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { ItemHeading } from '@/components/catalog/item-heading';
import { InlineMessage } from '@/components/ui/notice';
import { describeBin } from '@/lib/stock-level-text';
import { joinParts } from '@/lib/text';
import { useIsServerReachable } from '@/stores/connection-store';
import { useOutboxEntries } from '@/stores/stock-outbox-store';

import type { StockItem } from './stock-item-loader';

export function StockItemHeading({ store, item, stock, isNotStocked }: StockItem) {
  const { t } = useTranslation();
  const hasUnsentEntries = useOutboxEntries().some(
    (entry) => entry.kind !== 'countStart' && entry.item.id === item.id && entry.store.id === store.id,
  );
  const isServerReachable = useIsServerReachable();
  const availability =
    stock && joinParts(describeBin(t, stock.bin), t('stock.availableQty', { count: stock.availableQty }));

  return (
    <>
      <ItemHeading name={item.name} thumbnailUrl={item.thumbnailUrl} caption={availability ?? item.sku} />
      {isNotStocked && (
        <InlineMessage tone="warning" message={t('stock.notStocked', { store: store.name })} />
      )}
      {hasUnsentEntries && !isServerReachable && (
        <InlineMessage tone="muted" icon="offline" message={t('stock.outbox.notIncluded')} />
      )}
    </>
  );
}

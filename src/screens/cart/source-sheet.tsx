import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemResponse, SourceOption } from '@/api/generated';
import { useItemQuery } from '@/api/items';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { QueryContent } from '@/components/ui/query-states';
import { Sheet } from '@/components/ui/sheet';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { type CartLine, changeLineSource, exceedsAvailableStock } from '@/lib/cart-lines';
import { joinParts } from '@/lib/text';
import { updateCartLine } from '@/stores/cart-store';

interface SourceOptionsProps {
  line: CartLine;
  itemId: string;
  onClose: () => void;
}

function SourceOptions({ line, itemId, onClose }: SourceOptionsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const itemQuery = useItemQuery(itemId);

  function describeSource(item: ItemResponse, { stock, packSize }: SourceOption): string {
    if (stock) return joinParts(stock.store.name, t('cart.available', { count: stock.availableQty }));
    return joinParts(
      item.supplier?.name,
      packSize > 1 && t('common.packOf', { packSize }),
      item.leadTimeDays !== null && t('cart.leadTime', { count: item.leadTimeDays }),
    );
  }

  function selectSource(item: ItemResponse, source: SourceOption): void {
    updateCartLine(line.id, changeLineSource(line, item, source));
    onClose();
  }

  return (
    <QueryContent query={itemQuery} skeleton={<CardListSkeleton cardCount={2} />}>
      {(item) => (
        <View role="radiogroup" aria-label={t('cart.sourceTitle')} className="gap-2">
          {item.sources.map((source) => (
            <OptionRow
              key={source.stock?.store.id ?? source.source}
              label={t(`cart.sources.${source.source}`)}
              description={describeSource(item, source)}
              amount={formatMoney(source.poUnitPrice)}
              isSelected={source.source === line.source && source.stock?.store.id === line.sourceStore?.id}
              disabled={source.stock?.availableQty === 0}
              onPress={() => selectSource(item, source)}
            />
          ))}
          {line.quote && (
            <OptionRow
              label={t('cart.sources.punchout')}
              description={line.quote.supplierName}
              amount={formatMoney(line.poUnitPrice)}
              isSelected
              onPress={onClose}
            />
          )}
        </View>
      )}
    </QueryContent>
  );
}

/** Offers every source of `line`. It is open while `line` is set. */
export function SourceSheet({ line, onClose }: { line: CartLine | undefined; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={line !== undefined}
      onClose={onClose}
      title={t('cart.sourceTitle')}
      description={line?.description}
    >
      {line && exceedsAvailableStock(line) && (
        <Notice
          tone="warning"
          message={t('errors.insufficient_stock', { availableQty: line.availableQty })}
        />
      )}
      {line?.itemId ? <SourceOptions line={line} itemId={line.itemId} onClose={onClose} /> : null}
    </Sheet>
  );
}

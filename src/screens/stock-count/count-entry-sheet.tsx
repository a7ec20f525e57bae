import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreStockResponse, StoreSummary } from '@/api/generated';
import { useCountLineQuery, useDeleteCountEntryMutation } from '@/api/stock-counts';
import { useItemStockQuery } from '@/api/stock-items';
import { useSubmitEntryMutation } from '@/api/stock-outbox';
import { ItemHeading } from '@/components/catalog/item-heading';
import { presentEntryToast } from '@/components/stock/movement-toasts';
import { QuantityRow } from '@/components/stock/quantity-row';
import { UnsentEntriesHint } from '@/components/stock/unsent-entries-hint';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { calculateTotal } from '@/lib/money';
import { formatQtyDelta, formatValueDelta, getDifferenceTone } from '@/lib/movement-text';
import { canRetryAsSpotCount, type CountEntry } from '@/lib/outbox-entries';
import { describeBin } from '@/lib/stock-level-text';
import { joinParts } from '@/lib/text';
import { presentErrorToast } from '@/stores/active-toast';
import { useIsServerReachable } from '@/stores/connection-store';
import { getServerTimestamp } from '@/stores/server-clock';

const MAX_COUNTED_QTY = 999_999;

function CountDifference({ stock, countedQty }: { stock: StoreStockResponse; countedQty: number }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useLocaleFormat();
  const qtyDelta = countedQty - stock.onHand;
  const value = calculateTotal([{ qty: qtyDelta, poUnitPrice: stock.unitCost }]);
  return (
    <>
      <Divider />
      <DetailRow label={t('stock.count.recorded')} value={formatNumber(stock.onHand)} />
      <DetailRow
        label={t('stock.count.difference')}
        value={qtyDelta === 0 ? t('stock.count.noDifference') : formatQtyDelta(qtyDelta)}
        tone={getDifferenceTone(qtyDelta)}
      />
      <DetailRow
        label={t('stock.count.value')}
        value={formatValueDelta(value, formatMoney(value, stock.item.currency))}
      />
    </>
  );
}

function PreviousEntryNotice({ countId, itemId }: { countId: string; itemId: string }) {
  const { t } = useTranslation();
  const qty = useCountLineQuery(countId, itemId).data?.countedQty ?? null;
  const deleteMutation = useDeleteCountEntryMutation(countId, itemId);
  if (qty === null) return null;
  return (
    <Notice
      tone="muted"
      message={t('stock.count.alreadyCounted', { qty })}
      action={{
        label: t('common.clear'),
        onPress: () => deleteMutation.mutate(undefined, { onError: presentErrorToast }),
      }}
    />
  );
}

interface CountEntryProps {
  store: StoreSummary;
  item: CountEntry['item'];
  /** Null posts the quantity at once, as a spot count. */
  countId: string | null;
  onClose: () => void;
}

function CountEntryForm({ store, item, countId, onClose }: CountEntryProps) {
  const { t } = useTranslation();
  const isServerReachable = useIsServerReachable();
  const { data: stock, isFetching } = useItemStockQuery(store.id, item.id);
  const submitMutation = useSubmitEntryMutation();
  const [enteredQty, setEnteredQty] = useState<number | null>(null);
  const qty = enteredQty ?? stock?.onHand ?? 0;
  const isLoadingDefaultQty = enteredQty === null && isFetching && isServerReachable;

  function submitCount(targetCountId: string | null): void {
    submitMutation.mutate(
      {
        kind: 'count',
        id: randomUUID(),
        occurredAt: getServerTimestamp(),
        countId: targetCountId,
        store,
        item,
        qty,
      },
      {
        onSuccess: (result, entry) => {
          presentEntryToast(t('stock.count.entrySaved', { name: item.name, qty }), entry, result);
          onClose();
        },
      },
    );
  }

  return (
    <>
      <ItemHeading
        name={item.name}
        thumbnailUrl={item.thumbnailUrl}
        caption={joinParts(stock && describeBin(t, stock.bin), store.name)}
      />
      {countId !== null && <PreviousEntryNotice countId={countId} itemId={item.id} />}
      <QuantityRow
        label={t('stock.count.onShelf')}
        name={item.name}
        value={qty}
        min={0}
        max={MAX_COUNTED_QTY}
        onChange={setEnteredQty}
      />
      {stock && <CountDifference stock={stock} countedQty={qty} />}
      {stock && <UnsentEntriesHint storeId={store.id} itemId={item.id} />}
      <ErrorNotice error={submitMutation.error} />
      {canRetryAsSpotCount(submitMutation.error) ? (
        <Button label={t('stock.count.postAlone')} onPress={() => submitCount(null)} />
      ) : (
        <Button
          label={t(countId ? 'stock.count.saveEntry' : 'stock.count.setOnHand', { qty })}
          isPending={submitMutation.isPending || isLoadingDefaultQty}
          onPress={() => submitCount(countId)}
        />
      )}
    </>
  );
}

export function CountEntrySheet({
  isOpen,
  item,
  ...formProps
}: Omit<CountEntryProps, 'item'> & { isOpen: boolean; item: CountEntry['item'] | null }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t('stock.count.prompt')}
      description={t('stock.count.promptHint')}
    >
      {item && <CountEntryForm key={item.id} item={item} {...formProps} />}
    </Sheet>
  );
}

import type { TFunction } from 'i18next';

import type { SourcedItem } from '@/api/generated';

import { joinParts } from './text';

interface StockSummary {
  text: string;
  tone: 'success' | 'warning' | 'muted' | 'danger';
  /** The bin at the store that `text` describes. */
  bin?: string;
}

/** Describes the item's availability at `storeId`, or else at the best-stocked store of the site. */
export function summarizeStock(t: TFunction, item: SourcedItem, storeId: string | undefined): StockSummary {
  const stocks = item.sources.flatMap(({ stock }) => stock ?? []);
  const localStock = stocks.find(({ store }) => store.id === storeId);
  if (localStock?.availableQty) {
    const { availableQty: count, bin } = localStock;
    return localStock.isLow
      ? { text: t('catalog.stock.low', { count }), tone: 'warning', bin }
      : { text: t('catalog.stock.available', { count }), tone: 'success', bin };
  }

  const [largestStock] = stocks.sort((first, second) => second.availableQty - first.availableQty);
  if (largestStock?.availableQty) {
    return {
      text: t('catalog.stock.elsewhere', { qty: largestStock.availableQty, store: largestStock.store.name }),
      tone: 'muted',
      bin: largestStock.bin,
    };
  }

  const leadTime = item.leadTimeDays !== null && t('common.dayCount', { count: item.leadTimeDays });
  return localStock
    ? { text: joinParts(t('catalog.stock.none'), leadTime), tone: 'danger', bin: localStock.bin }
    : { text: joinParts(t('catalog.stock.notStocked'), leadTime), tone: 'muted' };
}

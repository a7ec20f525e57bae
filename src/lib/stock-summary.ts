import type { TFunction } from 'i18next';

import type { SourcedItem } from '@/api/generated';

import { joinParts } from './text';

interface StockSummary {
  text: string;
  tone: 'success' | 'warning' | 'muted' | 'danger';
}

/** Describes the item's availability at `storeId`, or else at the best-stocked store of the site. */
export function summarizeStock(t: TFunction, item: SourcedItem, storeId: string | undefined): StockSummary {
  const stocks = item.sources.flatMap(({ stock }) => stock ?? []);
  const localStock = stocks.find(({ store }) => store.id === storeId);
  if (localStock?.availableQty) {
    const count = localStock.availableQty;
    return localStock.isLow
      ? { text: t('catalog.stock.low', { count }), tone: 'warning' }
      : { text: t('catalog.stock.available', { count }), tone: 'success' };
  }

  const [largestStock] = stocks.sort((first, second) => second.availableQty - first.availableQty);
  if (largestStock?.availableQty) {
    return {
      text: t('catalog.stock.elsewhere', { qty: largestStock.availableQty, store: largestStock.store.name }),
      tone: 'muted',
    };
  }

  const leadTime = item.leadTimeDays !== null && t('common.dayCount', { count: item.leadTimeDays });
  return localStock
    ? { text: joinParts(t('catalog.stock.none'), leadTime), tone: 'danger' }
    : { text: joinParts(t('catalog.stock.notStocked'), leadTime), tone: 'muted' };
}

import type { TFunction } from 'i18next';

import type { StockSuggestionResponse } from '@/api/generated';

import type { LocaleFormat } from './locale-format';
import { joinParts } from './text';

function describeStockouts(t: TFunction, suggestion: StockSuggestionResponse): string {
  const { currentStockoutCount, stockoutCount } = suggestion;
  if (!currentStockoutCount && stockoutCount === 0) return t('suggestions.stockouts.none');
  if (currentStockoutCount === null) return t('suggestions.stockouts.total', { count: stockoutCount });
  if (currentStockoutCount === stockoutCount) return t('suggestions.stockouts.unchanged');
  return t('suggestions.stockouts.changed', { count: currentStockoutCount, stockoutCount });
}

/** Returns "3 stock-outs would have been 0, for $140.00 more stock". */
export function describeEvidence(
  t: TFunction,
  formatMoney: LocaleFormat['formatMoney'],
  suggestion: StockSuggestionResponse,
): string {
  const { stockValueChange, item } = suggestion;
  const stockouts = describeStockouts(t, suggestion);
  if (Number(stockValueChange) === 0) return t('suggestions.evidence.sameStock', { stockouts });

  const amount = formatMoney(stockValueChange.replace('-', ''), item.currency);
  const direction = Number(stockValueChange) > 0 ? 'moreStock' : 'lessStock';
  return t(`suggestions.evidence.${direction}`, { stockouts, amount });
}

/** Lists the inputs from which the suggestion was computed. */
export function describeBasis(t: TFunction, suggestion: StockSuggestionResponse): string {
  const leadTime = t('common.dayCount', { count: suggestion.leadTimeDays });
  return joinParts(
    t('suggestions.history', { weekCount: suggestion.historyWeekCount }),
    t(`suggestions.leadTimes.${suggestion.leadTimeSource}`, { leadTime }),
    t('suggestions.serviceLevel', { percent: suggestion.serviceLevelPercent }),
  );
}

export function increasesStockouts({
  currentStockoutCount,
  stockoutCount,
}: StockSuggestionResponse): boolean {
  return currentStockoutCount !== null && stockoutCount > currentStockoutCount;
}

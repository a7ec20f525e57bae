import type { TFunction } from 'i18next';

import type { LocaleFormat } from './locale-format';
import { describeDaysLeft } from './stock-level-text';

/** A part that is used less than weekly is described by the interval between uses: "1 every 8 weeks". */
export function describeForecast(
  t: TFunction,
  { formatNumber }: LocaleFormat,
  weeklyForecast: number,
): string {
  const weekCount = Math.round(1 / weeklyForecast);
  if (weekCount >= 2) return t('item.usage.forecastInterval', { weekCount });
  return t('item.usage.forecastPerWeek', { qty: formatNumber(weeklyForecast) });
}

/** Returns null when stock is available and there is no forecast. */
export function describeTimeLeft(
  t: TFunction,
  { availableQty, daysLeft }: { availableQty: number; daysLeft: number | null },
): string | null {
  if (availableQty <= 0) return t('item.usage.noneAvailable');
  return daysLeft === null ? null : describeDaysLeft(t, daysLeft);
}

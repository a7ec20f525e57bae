import type { TFunction } from 'i18next';

import type { StoreStockResponse } from '@/api/generated';

import { joinParts } from './text';

const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

export function describeBin(t: TFunction, bin: string): string {
  return bin === '' ? t('stock.noBin') : t('item.bin', { bin });
}

/** An empty bound is unbounded. */
export interface BinRange {
  binFrom: string;
  binTo: string;
}

export function describeBinRange(t: TFunction, { binFrom, binTo }: BinRange): string {
  if (binFrom && binFrom === binTo) return describeBin(t, binFrom);
  if (binFrom && binTo) return t('stock.binRange.between', { binFrom, binTo });
  if (binFrom) return t('stock.binRange.from', { binFrom });
  return binTo ? t('stock.binRange.to', { binTo }) : t('stock.binRange.all');
}

/** Rounds `daysLeft` to the largest unit of which it holds at least two. */
export function describeDaysLeft(t: TFunction, daysLeft: number): string {
  if (daysLeft > DAYS_PER_YEAR) return t('stock.timeLeft.overOneYear');
  if (daysLeft >= 2 * DAYS_PER_MONTH)
    return t('stock.timeLeft.months', { months: Math.round(daysLeft / DAYS_PER_MONTH) });
  if (daysLeft >= 2 * DAYS_PER_WEEK)
    return t('stock.timeLeft.weeks', { weeks: Math.round(daysLeft / DAYS_PER_WEEK) });
  return t('stock.timeLeft.days', { count: Math.max(Math.round(daysLeft), 1) });
}

export function describeTimeLeft(
  t: TFunction,
  { availableQty, daysLeft }: StoreStockResponse,
): string | undefined {
  return availableQty > 0 && daysLeft !== null ? describeDaysLeft(t, daysLeft) : undefined;
}

/** Returns "2 reserved · 12 on order", without the figures that are zero. */
export function describeCommitments(
  t: TFunction,
  { reserved, onOrderQty }: Pick<StoreStockResponse, 'reserved' | 'onOrderQty'>,
): string {
  return joinParts(
    reserved > 0 && t('item.reserved', { count: reserved }),
    onOrderQty > 0 && t('stock.onOrderQty', { qty: onOrderQty }),
  );
}

export function getStockTone({
  availableQty,
  isLow,
}: Pick<StoreStockResponse, 'availableQty' | 'isLow'>): 'danger' | 'warning' | 'content' {
  if (availableQty === 0) return 'danger';
  return isLow ? 'warning' : 'content';
}

/** Uses and counts that are stored on the device until the server has applied them. */
import type { TFunction } from 'i18next';

import type { ItemSummary, StoreSummary } from '@/api/generated';

import { type ApiError, hasErrorCode, translateError } from './api-error';
import { type BinRange, describeBinRange } from './stock-level-text';
import { joinParts } from './text';

interface BaseEntry {
  /** The Idempotency-Key. For a count start, it is the count's id. */
  id: string;
  store: StoreSummary;
  occurredAt: string;
  /** Set when the server refused the entry, which is then not sent again until the user acts. */
  refusal?: Pick<ApiError, 'code' | 'details'>;
}

interface ItemEntry extends BaseEntry {
  item: Pick<ItemSummary, 'id' | 'name' | 'thumbnailUrl'>;
  qty: number;
}

export interface IssueEntry extends ItemEntry {
  kind: 'issue';
  workOrderNo: string;
}

export interface CountEntry extends ItemEntry {
  kind: 'count';
  /** Null for a spot count, which posts on its own. */
  countId: string | null;
}

export interface CountStartEntry extends BaseEntry, BinRange {
  kind: 'countStart';
}

export type OutboxEntry = IssueEntry | CountEntry | CountStartEntry;

/** Drops the fields that `entry.store` and `entry.item` carry beyond their types, to save device storage. */
export function trimEntry(entry: OutboxEntry): OutboxEntry {
  const store = { id: entry.store.id, name: entry.store.name };
  if (entry.kind === 'countStart') return { ...entry, store };
  const { id, name, thumbnailUrl } = entry.item;
  return { ...entry, store, item: { id, name, thumbnailUrl } };
}

export function belongsToCount(entry: OutboxEntry, countId: string): boolean {
  return entry.kind === 'count' ? entry.countId === countId : entry.id === countId;
}

/** An entry of a count creates no movement until the count is posted. */
export function createsMovement(entry: OutboxEntry): boolean {
  return entry.kind === 'issue' || (entry.kind === 'count' && entry.countId === null);
}

/** Returns whether a count entry that was refused with `error` can be sent as a spot count instead. */
export function canRetryAsSpotCount(error: unknown): boolean {
  return hasErrorCode(error, 'stock_count_closed', 'item_outside_bin_range', 'not_found');
}

export function describeEntry(t: TFunction, entry: OutboxEntry): { title: string; detail: string } {
  if (entry.kind === 'countStart') return { title: t('stock.count.new'), detail: describeBinRange(t, entry) };
  const action = t(`stock.outbox.kinds.${entry.kind}`, { qty: entry.qty });
  return { title: entry.item.name, detail: joinParts(action, entry.kind === 'issue' && entry.workOrderNo) };
}

/** As translateError, except that a shortage gets the storeroom's next step and not the cart's. */
export function translateStockError(t: TFunction, error: unknown): string {
  return hasErrorCode(error, 'insufficient_stock')
    ? t('stock.insufficientStock', { replace: error.details })
    : translateError(t, error);
}

import type { TFunction } from 'i18next';

import type { InboxEntry } from '@/api/generated';
import type { IconName } from '@/constants/icons';
import type { TileTint } from '@/constants/palettes';

import type { LocaleFormat } from './locale-format';
import { joinParts } from './text';

export interface EntryDescription {
  icon: IconName;
  tint: TileTint;
  title: string;
  detail: string;
}

/** Returns "V-belt A42", or "V-belt A42 and 2 more" for three lines. */
function describeLines(
  t: TFunction,
  { firstLineDescription, lineCount }: { firstLineDescription: string; lineCount: number },
): string {
  if (lineCount === 1) return firstLineDescription;
  return `${firstLineDescription} ${t('orders.otherLines', { count: lineCount - 1 })}`;
}

export function describeInboxEntry(
  t: TFunction,
  { formatMoney }: LocaleFormat,
  payload: InboxEntry['payload'],
): EntryDescription {
  const options = { replace: payload };

  switch (payload.kind) {
    case 'order_submitted':
      return {
        icon: payload.urgent ? 'urgent' : 'approval',
        tint: payload.urgent ? 'rose' : 'orange',
        title: t(payload.urgent ? 'inbox.submitted.urgentTitle' : 'inbox.submitted.title', options),
        detail: joinParts(formatMoney(payload.total, payload.currency), describeLines(t, payload)),
      };
    case 'order_approved':
      return {
        icon: 'check',
        tint: 'green',
        title: t('inbox.approved.title'),
        detail: t('inbox.approved.detail', options),
      };
    case 'order_rejected':
      return {
        icon: 'block',
        tint: 'rose',
        title: t('inbox.rejected.title'),
        detail: t('inbox.rejected.detail', options),
      };
    case 'order_shipped':
      return {
        icon: 'truck',
        tint: 'blue',
        title: t('inbox.shipped.title'),
        detail: joinParts(payload.supplierName, payload.carrier, payload.trackingNo),
      };
    case 'order_partially_delivered':
      return {
        icon: 'partial',
        tint: 'orange',
        title: t('inbox.partial.title'),
        detail: t('inbox.partial.detail', options),
      };
    case 'order_delivered':
      return {
        icon: 'package',
        tint: 'green',
        title: t('inbox.delivered.title'),
        detail: t('inbox.delivered.detail', options),
      };
    case 'reservation_shortfall':
      return {
        icon: 'warning',
        tint: 'orange',
        title: t('inbox.shortfall.title'),
        detail: t('inbox.shortfall.detail', options),
      };
    case 'purchase_order_failed':
      return {
        icon: 'error',
        tint: 'rose',
        title: t('inbox.sendFailed.title', options),
        detail: t('inbox.sendFailed.detail'),
      };
    case 'supplier_rejected':
      return {
        icon: 'supplier',
        tint: 'rose',
        title: t('inbox.supplierRejected.title', options),
        detail: t('inbox.supplierRejected.detail'),
      };
    case 'low_stock':
      return {
        icon: 'stock',
        tint: 'purple',
        title: t('inbox.lowStock.title', { count: payload.itemCount }),
        detail: t(payload.storeName ? 'inbox.lowStock.storeDetail' : 'inbox.lowStock.detail', options),
      };
    case 'access_requested':
      return {
        icon: 'userAdd',
        tint: 'cyan',
        title: t('inbox.accessRequested.title', options),
        detail: joinParts(payload.businessUnitName, payload.reason),
      };
    default:
      // A newer server can send kinds that this build does not know.
      payload satisfies never;
      return {
        icon: 'bell',
        tint: 'grey',
        title: t('inbox.unknown.title'),
        detail: t('inbox.unknown.detail'),
      };
  }
}

export function getRefOrderNo({ payload }: InboxEntry): string | null {
  return 'refOrderNo' in payload ? payload.refOrderNo : null;
}

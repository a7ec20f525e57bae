import type { TFunction } from 'i18next';

import type { StockMovementResponse } from '@/api/generated';

/** Returns "+3", "−3" or "0". */
export function formatQtyDelta(qtyDelta: number): string {
  if (qtyDelta === 0) return '0';
  return qtyDelta > 0 ? `+${qtyDelta}` : `−${-qtyDelta}`;
}

/** Gives `formattedAmount`, the text of `amount`, the same signs as formatQtyDelta. */
export function formatValueDelta(amount: string, formattedAmount: string): string {
  return Number(amount) > 0 ? `+${formattedAmount}` : formattedAmount.replace('-', '−');
}

export function describeMovement(t: TFunction, movement: StockMovementResponse): string {
  if (movement.isCountOffset) return t('stock.movements.countOffset');
  if (movement.kind === 'count' && movement.qtyDelta === 0) return t('stock.movements.countMatched');

  const kindLabel = t(`stock.movements.${movement.reversedKind ?? movement.kind}`, {
    store: movement.otherStore?.name ?? t('stock.movements.otherStore'),
  });
  return movement.reversedKind ? t('stock.movements.reversalOf', { movement: kindLabel }) : kindLabel;
}

/** Returns the warning for an issue whose work order was closed or could not be checked. */
export function describeMovementFlag(
  t: TFunction,
  { kind, isReversed, workOrderStatus }: StockMovementResponse,
): string | undefined {
  if (kind !== 'issue' || isReversed) return undefined;
  const isFlagged = workOrderStatus === 'closed' || workOrderStatus === 'pending';
  return isFlagged ? t(`stock.flags.${workOrderStatus}`) : undefined;
}

/** The tone of a count's difference from the record. */
export function getDifferenceTone(qtyDelta: number): 'success' | 'warning' | 'danger' {
  if (qtyDelta === 0) return 'success';
  return qtyDelta > 0 ? 'warning' : 'danger';
}

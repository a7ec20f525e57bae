import type { OrderLineResponse } from '@/api/generated';

export type QtyByLineId = Record<string, number>;

type ReceiptScan =
  | { outcome: 'counted'; line: OrderLineResponse; qtyByLineId: QtyByLineId }
  | { outcome: 'notOrdered' | 'complete' };

/** Adds one pack to the item's first incomplete line. Lines without a quantity start from 0. */
export function applyReceiptScan(
  openLines: OrderLineResponse[],
  currentQtyByLineId: QtyByLineId,
  itemId: string,
): ReceiptScan {
  const getQty = (lineId: string) => currentQtyByLineId[lineId] ?? 0;
  const itemLines = openLines.filter((line) => line.itemId === itemId);
  const line = itemLines.find(({ id, qtyOutstanding }) => getQty(id) < qtyOutstanding);
  if (!line) return { outcome: itemLines.length > 0 ? 'complete' : 'notOrdered' };

  const qtyByLineId = Object.fromEntries(openLines.map(({ id }) => [id, getQty(id)]));
  qtyByLineId[line.id] = getQty(line.id) + 1;
  return { outcome: 'counted', line, qtyByLineId };
}
